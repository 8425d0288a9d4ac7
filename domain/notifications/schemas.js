import * as z from 'zod';
import { createPageQuerySchema, createPageSchema } from '../schemas.js';
import { TIME_CURSOR_PATTERN } from '../timeCursor.js';

const NOTIFICATION_TYPES = ['task_assigned', 'deadline_soon', 'status_changed', 'approval_needed', 'event'];

export const notificationQuerySchema = createPageQuerySchema(TIME_CURSOR_PATTERN);

export const notificationUpdateSchema = z.object({ read: z.boolean('Say whether the notification has been read.') });

export const notificationSchema = z.object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(NOTIFICATION_TYPES),
    // An event id where `type` is 'event', otherwise a task id.
    targetId: z.string(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: z.iso.datetime(),
});

export const notificationPageSchema = createPageSchema(notificationSchema).extend({ unreadCount: z.int() });
