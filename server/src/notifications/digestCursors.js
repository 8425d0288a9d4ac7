// Each user has one cursor over their notifications, so the digest needs no column or index on that table.

// `read IN (false, true)` lets the index on (user_id, read, created_at) seek to the cursor.
const DUE_USERS_SQL = `
    SELECT u.id FROM users u
    LEFT JOIN digest_cursors c ON c.user_id = u.id
    CROSS JOIN LATERAL (
        SELECT FROM notifications
        WHERE user_id = u.id AND read IN (false, true)
            AND created_at > coalesce(c.processed_until, '-infinity') AND created_at <= $cutoff
        LIMIT 1
    ) unprocessed
    WHERE c.locked_until IS NULL OR c.locked_until <= $now
    ORDER BY c.locked_until NULLS FIRST, u.id`;

const LOCK_CURSOR_SQL = `
    INSERT INTO digest_cursors AS c (user_id, locked_until) VALUES ($userId, $lockedUntil)
    ON CONFLICT (user_id) DO UPDATE SET locked_until = $lockedUntil WHERE c.locked_until <= $now
    RETURNING user_id`;

const UNREAD_NOTIFICATIONS_SQL = `
    SELECT n.type, n.target_id AS "targetId", n.title, n.body, count(*) OVER ()::int AS "totalCount"
    FROM digest_cursors c JOIN notifications n ON n.user_id = c.user_id
    WHERE c.user_id = $userId AND NOT n.read AND n.created_at > c.processed_until AND n.created_at <= $cutoff
    ORDER BY n.created_at DESC, n.id DESC LIMIT $limit`;

const UPDATE_CURSOR_SQL = `
    UPDATE digest_cursors SET processed_until = greatest(processed_until, $processedUntil), locked_until = $lockedUntil
    WHERE user_id = $userId`;

/** The users with unprocessed notifications created by `cutoff`. The least recently attempted come first. */
export async function listDueUserIds({ database, getNow }, cutoff) {
    const rows = await database.queryRows(DUE_USERS_SQL, { cutoff, now: getNow() });
    return rows.map(({ id }) => id);
}

/** Returns false if the cursor is locked. The lock expires, so a crashed server does not keep it. */
export async function tryLockCursor({ database, getNow }, userId, lockedUntil) {
    return Boolean(await database.queryRow(LOCK_CURSOR_SQL, { userId, lockedUntil, now: getNow() }));
}

/** The newest `limit` unread notifications between the user's cursor and `cutoff`, and the count of all of them. */
export async function loadDigest({ database }, userId, { cutoff, limit }) {
    const notifications = await database.queryRows(UNREAD_NOTIFICATIONS_SQL, { userId, cutoff, limit });
    return { notifications, totalCount: notifications[0]?.totalCount ?? 0 };
}

/** Without `processedUntil`, the cursor keeps its position. */
export async function updateCursor({ database }, userId, { processedUntil = null, lockedUntil }) {
    await database.queryRows(UPDATE_CURSOR_SQL, { userId, processedUntil, lockedUntil });
}
