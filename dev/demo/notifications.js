import { sendEventReminders } from '@countersign/server/src/calendar/eventCommands.js';
import { sendDeadlineReminders } from '@countersign/server/src/notifications/deadlineReminders.js';
import { IS_OPEN_SQL } from '@countersign/server/src/tasks/conditions.js';
import { DEMO_LOGINS } from './logins.js';

const UNREAD_COUNT = 3;
const REMINDER_DAYS = [-5, -4, -3, -2, -1];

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
async function markOldNotificationsRead({ database }) {
    await database.queryRows(MARK_READ_SQL, { emails: DEMO_LOGINS.map(({ email }) => email) });
}

async function sendReminders(context) {
    await sendDeadlineReminders(context);
    await sendEventReminders(context);
}

/** The reminders that are due at `now` are sent here too, or the starting server would send and mail them all. */
export function scheduleNotifications({ context, workingTime, now }) {
    const reminderTimes = [...REMINDER_DAYS.map((day) => workingTime.resolveDay(day)), now];
    return [
        ...reminderTimes.map((at) => ({ at, run: () => sendReminders(context) })),
        { at: now, run: () => markOldNotificationsRead(context) },
    ];
}
