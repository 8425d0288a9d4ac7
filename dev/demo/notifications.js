import { IS_OPEN_SQL } from '@countersign/server/src/tasks/conditions.js';
import { DEMO_LOGINS } from './logins.js';

const UNREAD_COUNT = 3;

// A notification is still news if its task is open and has not changed since.
const MARK_READ_SQL = `
    UPDATE notifications SET read = true WHERE id NOT IN (
        SELECT news.id FROM users u, LATERAL (
            SELECT n.id FROM notifications n JOIN tasks t ON t.id = n.target_id
            WHERE n.user_id = u.id AND n.created_at >= t.updated_at AND ${IS_OPEN_SQL}
            ORDER BY n.created_at DESC LIMIT ${UNREAD_COUNT}
        ) news
        WHERE u.email = ANY($emails))`;

/** Leaves a few notifications unread for each demo login, and none for anyone else. */
export async function markOldNotificationsRead({ database }) {
    await database.queryRows(MARK_READ_SQL, { emails: DEMO_LOGINS.map(({ email }) => email) });
}
