import { sendDeadlineReminders } from './deadlineReminders.js';
import { sendDigests } from './digests.js';
import { defineNotificationModels } from './models.js';
import { notificationRoutes } from './routes.js';

export const notificationsSubject = {
    defineModels: defineNotificationModels,
    routes: notificationRoutes,
    sweeps: { sendDeadlineReminders, sendDigests },
};
