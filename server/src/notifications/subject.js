import { defineNotificationModels } from './models.js';

export const notificationsSubject = { defineModels: defineNotificationModels };
