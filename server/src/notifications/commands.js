import { saveChanges } from '../db/saveChanges.js';
import { publishMessages } from '../live/messages.js';
import { getNotification } from './queries.js';
import { buildNotification, buildNotificationMessage } from './records.js';

// Waiting for a locked row could deadlock with the deletion of a task, which locks several of the same rows.
const MARK_ALL_READ_SQL = `
    UPDATE notifications SET read = true
    WHERE id IN (SELECT id FROM notifications WHERE user_id = $userId AND NOT read FOR UPDATE SKIP LOCKED)`;

/** Stores and publishes any number of `notices` in one statement. */
export async function sendNotices(context, notices) {
    const now = context.getNow();
    const records = notices.map((notice) => buildNotification(notice, now));
    await saveChanges(context, {
        upserts: [{ model: context.models.Notification, records }],
        messages: records.map(buildNotificationMessage),
    });
}

export function setNotificationRead(context, actor, { notificationId, read }) {
    return context.database.runInTransaction(async () => {
        await context.models.Notification.update({ read }, { where: { id: notificationId, userId: actor.id } });
        const notification = await getNotification(context, actor, notificationId);
        await publishMessages(context, [buildNotificationMessage(notification)]);
        return notification;
    });
}

export function markAllNotificationsRead(context, actor) {
    return context.database.runInTransaction(async () => {
        await context.database.queryRows(MARK_ALL_READ_SQL, { userId: actor.id });
        await publishMessages(context, [buildNotificationMessage({ id: null, userId: actor.id })]);
    });
}
