import { buildNotification, buildNotificationMessage } from '@countersign/server/src/notifications/records.js';
import { deleteRecords } from './store.js';

export function saveNotification({ store, streamHub }, notification) {
    store.notifications.set(notification.id, notification);
    streamHub.dispatch(buildNotificationMessage(notification));
    return notification;
}

export function sendNotices(context, notices) {
    notices.forEach((notice) => saveNotification(context, buildNotification(notice, context.getNow())));
}

export function deleteNotifications({ store }, targetId) {
    deleteRecords(store.notifications, (notification) => notification.targetId === targetId);
}
