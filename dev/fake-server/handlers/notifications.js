import { DomainError } from '@countersign/domain/errors.js';
import { NOTIFICATION_REFUSALS } from '@countersign/domain/notifications/refusals.js';
import { saveNotification } from '../notifications.js';
import { buildPage, listRecords } from '../store.js';

function listOwnNotifications({ store }, actor) {
    return listRecords(store.notifications, ({ userId }) => userId === actor.id).reverse();
}

function getOwnNotification(context, actor, notificationId) {
    const notification = listOwnNotifications(context, actor).find(({ id }) => id === notificationId);
    if (!notification) {
        throw new DomainError(NOTIFICATION_REFUSALS.notFound);
    }
    return notification;
}

export const notificationHandlers = {
    'GET /notifications': (context, { actor, query }) => {
        const notifications = listOwnNotifications(context, actor);
        return { ...buildPage(notifications, query), unreadCount: notifications.filter(({ read }) => !read).length };
    },

    'GET /notifications/:id': (context, { actor, params }) => getOwnNotification(context, actor, params.id),

    'PATCH /notifications/:id': (context, { actor, params, body }) =>
        saveNotification(context, { ...getOwnNotification(context, actor, params.id), read: body.read }),

    'POST /notifications/read-all': (context, { actor }) => {
        for (const notification of listOwnNotifications(context, actor).filter(({ read }) => !read)) {
            saveNotification(context, { ...notification, read: true });
        }
    },
};
