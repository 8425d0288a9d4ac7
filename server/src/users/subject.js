import { importRoutes } from './import/routes.js';
import { defineUserModels } from './models.js';
import { userRoutes } from './routes.js';

export const usersSubject = { defineModels: defineUserModels, routes: [...userRoutes, ...importRoutes] };
