import { invalidateAffectedQueries } from '../api/invalidation';
import { markNotificationRead } from '../api/notifications';
import { navigationRef } from '../navigation/navigationRef';

function navigateToTarget({ type, targetId }) {
    if (type === 'event') {
        navigationRef.navigate('EventDetail', { eventId: targetId });
    } else {
        navigationRef.navigate('TaskDetail', { taskId: targetId });
    }
}

/** Opens the notification's task or event and marks the notification read. */
export function openNotification(notification) {
    if (navigationRef.isReady()) {
        navigateToTarget(notification);
    } else {
        // A tap that launches the app arrives before the navigator mounts.
        const unsubscribe = navigationRef.addListener('ready', () => {
            unsubscribe();
            navigateToTarget(notification);
        });
    }

    if (!notification.read) {
        markNotificationRead(notification.id)
            .then(() => invalidateAffectedQueries('notification'))
            // On failure the notification stays unread in the list, which needs no further message.
            .catch(() => {});
    }
}
