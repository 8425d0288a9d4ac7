import { createId } from '../db/ids.js';
import { getUserTopic } from '../live/messages.js';

/** `notice` is `{ userId, type, targetId, title, body }`. */
export function buildNotification(notice, now) {
    return { ...notice, id: createId(), read: false, createdAt: now };
}

export function buildNotificationMessage({ id, userId }) {
    return { name: 'notification', id, topics: [getUserTopic(userId)] };
}
