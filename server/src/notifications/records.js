import { createId } from '../db/ids.js';
import { getUserTopic } from '../live/messages.js';

/** `notice` is `{ userId, type, targetId, title, body }`. */
export function buildNotification(notice, now) {
    return { id: createId(), read: false, createdAt: now, ...notice };
}

export function buildNotificationMessage({ id, userId }) {
    return { name: 'notification', id, topics: [getUserTopic(userId)] };
}
