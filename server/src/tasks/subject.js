import { applyDueCovers } from './cover.js';
import { coverRoutes } from './coverRoutes.js';
import { defineTaskModels } from './models.js';
import { taskRoutes } from './routes.js';

export const tasksSubject = {
    defineModels: defineTaskModels,
    routes: [...taskRoutes, ...coverRoutes],
    sweeps: { applyDueCovers },
};
