import { DomainError } from '@countersign/domain/errors.js';
import { NOTIFICATION_REFUSALS } from '@countersign/domain/notifications/refusals.js';
import { buildTimePage, decodeTimeCursor } from '@countersign/domain/timeCursor.js';
import { buildColumnsSql, buildJsonArraySql } from '../db/modelSql.js';
import { markPrepared } from '../db/preparedStatements.js';

/** The index keeps a user's read and unread notifications apart, so a page merges the newest of both ranges. */
function buildPageSql(models, hasCursor) {
    const itemsSql = `
        SELECT ${buildColumnsSql(models.Notification, 'n')}
        FROM (VALUES (false), (true)) state(is_read), LATERAL (
            SELECT * FROM notifications
            WHERE user_id = $userId AND read = state.is_read
                ${hasCursor ? 'AND (created_at, id) <= ($cursorTime, $cursorId)' : ''}
            ORDER BY created_at DESC, id DESC LIMIT $rowCount
        ) n
        ORDER BY n.created_at DESC, n.id DESC LIMIT $rowCount`;
    return markPrepared(`
        SELECT ${buildJsonArraySql(itemsSql)} AS rows,
            (SELECT count(*)::int FROM notifications WHERE user_id = $userId AND NOT read) AS "unreadCount"`);
}

export async function listNotifications({ database, models }, actor, { limit, cursor }) {
    const { rows, unreadCount } = await database.queryRow(buildPageSql(models, Boolean(cursor)), {
        userId: actor.id,
        rowCount: limit + 1,
        ...(cursor && decodeTimeCursor(cursor)),
    });
    return { ...buildTimePage(rows, limit, 'createdAt'), unreadCount };
}

export async function getNotification({ models }, actor, notificationId) {
    const where = { id: notificationId, userId: actor.id };
    const notification = await models.Notification.findOne({ where, raw: true });
    if (!notification) {
        throw new DomainError(NOTIFICATION_REFUSALS.notFound);
    }
    return notification;
}
