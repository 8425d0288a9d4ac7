import {
    notificationPageSchema,
    notificationQuerySchema,
    notificationSchema,
    notificationUpdateSchema,
} from '@countersign/domain/notifications/schemas.js';
import { markAllNotificationsRead, setNotificationRead } from './commands.js';
import { getNotification, listNotifications } from './queries.js';

export const notificationRoutes = [
    {
        method: 'get',
        path: '/notifications',
        summary: 'List your notifications, newest first',
        query: notificationQuerySchema,
        response: notificationPageSchema,
        handle: (context, { actor, query }) => listNotifications(context, actor, query),
    },
    {
        method: 'post',
        path: '/notifications/read-all',
        summary: 'Mark all your notifications as read',
        handle: (context, { actor }) => markAllNotificationsRead(context, actor),
    },
    {
        method: 'get',
        path: '/notifications/:id',
        summary: 'Read one of your notifications',
        response: notificationSchema,
        handle: (context, { actor, params }) => getNotification(context, actor, params.id),
    },
    {
        method: 'patch',
        path: '/notifications/:id',
        summary: 'Mark one of your notifications as read or unread',
        body: notificationUpdateSchema,
        response: notificationSchema,
        handle: (context, { actor, params, body }) =>
            setNotificationRead(context, actor, { notificationId: params.id, read: body.read }),
    },
];
