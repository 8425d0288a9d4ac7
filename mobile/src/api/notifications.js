import { notificationPageSchema, notificationSchema } from '@countersign/domain/notifications/schemas.js';
import { apiClient } from './client';

const unreadCountSchema = notificationPageSchema.pick({ unreadCount: true }).strip();

export function fetchNotifications({ cursor, signal }) {
    return apiClient.get('/notifications', { params: { cursor }, schema: notificationPageSchema, signal });
}

export function fetchUnreadCount({ signal }) {
    return apiClient.get('/notifications', { params: { limit: 1 }, schema: unreadCountSchema, signal });
}

export function markNotificationRead(notificationId) {
    return apiClient.patch(`/notifications/${notificationId}`, { read: true }, { schema: notificationSchema });
}

export function markAllNotificationsRead() {
    return apiClient.post('/notifications/read-all');
}
