import { notificationPageSchema, notificationSchema } from '@countersign/domain/notifications/schemas.js';
import { apiClient } from './client';

export function fetchNotifications({ cursor, signal }) {
    return apiClient.get('/notifications', { params: { cursor }, schema: notificationPageSchema, signal });
}

export function markNotificationRead(notificationId) {
    return apiClient.patch(`/notifications/${notificationId}`, { read: true }, { schema: notificationSchema });
}

export function markAllNotificationsRead() {
    return apiClient.post('/notifications/read-all');
}
