import { defineNotificationModels } from './models.js';
import { notificationRoutes } from './routes.js';

export const notificationsSubject = { defineModels: defineNotificationModels, routes: notificationRoutes };
