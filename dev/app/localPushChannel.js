import { notificationSchema } from '@countersign/domain/notifications/schemas.js';
import { apiClient } from '@countersign/mobile/src/api/client';
import { subscribeToStreamEvents } from '@countersign/mobile/src/api/liveUpdates';

function fetchNotification(notificationId) {
    return apiClient.get(`/notifications/${notificationId}`, { schema: notificationSchema });
}

/**
 * A PushChannel fed by the server's event stream, so it delivers only while the app is open.
 * `record` lists the delivered notifications, oldest first.
 */
export function createLocalPushChannel(systemNotifications) {
    const handlers = new Set();
    const record = [];
    let isEnabled = false;

    async function deliverNotification(notificationId) {
        // Push is best-effort, and a notification is deleted together with its task.
        const notification = await fetchNotification(notificationId).catch(() => null);
        // Marking a notification read or unread emits the same event as creating it.
        if (!notification || notification.read || record.some(({ id }) => id === notificationId)) {
            return;
        }
        record.push(notification);
        handlers.forEach((handler) => handler({ notification, isTapped: false }));
        await systemNotifications.showNotification(notification);
    }

    subscribeToStreamEvents(({ name, id }) => {
        if (isEnabled && name === 'notification' && id) {
            deliverNotification(id);
        }
    });

    return {
        record,
        register: () => systemNotifications.requestPermission(),
        onReceive(handler) {
            handlers.add(handler);
            const unsubscribeFromTaps = systemNotifications.subscribeToTaps((notification) =>
                handler({ notification, isTapped: true }),
            );
            return () => {
                handlers.delete(handler);
                unsubscribeFromTaps();
            };
        },
        setEnabled(value) {
            isEnabled = value;
        },
    };
}
