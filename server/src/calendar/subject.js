import { sendEventReminders } from './eventCommands.js';
import { defineCalendarModels } from './models.js';
import { calendarRoutes, eventRoutes } from './routes.js';

export const calendarSubject = {
    defineModels: defineCalendarModels,
    routes: [...eventRoutes, ...calendarRoutes],
    sweeps: { sendEventReminders },
};
