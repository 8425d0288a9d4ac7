import { buildDeadlineNotice } from '@countersign/domain/notifications/reminders.js';
import { REMINDER_LEAD_HOURS } from '@countersign/domain/people/userSchemas.js';
import { addHours } from 'date-fns/addHours';
import { lockPeopleShared } from '../tasks/locks.js';
import { sendNotices } from './commands.js';

export const REMINDER_BATCH_SIZE = 500;
const MAX_LEAD_HOURS = Math.max(...REMINDER_LEAD_HOURS);

// The sort key of an open task is its deadline in milliseconds, so its index yields just the open tasks due soon.
// The row lock keeps a task from being edited or deleted before its reminder commits. A task that is being written
// is left to the next sweep.
const CLAIM_REMINDERS_SQL = `
    WITH due AS (
        SELECT t.id, t.title, t.deadline, u.id AS "userId"
        FROM tasks t JOIN users u ON u.id = ANY(t.assignee_ids)
        WHERE t.sort_key > $nowMs AND t.sort_key <= $latestDeadlineMs
            AND u.active AND t.deadline <= $now::timestamptz + make_interval(hours => u.reminder_lead_hours)
            AND NOT EXISTS (SELECT FROM deadline_reminders WHERE task_id = t.id AND user_id = u.id)
        ORDER BY t.sort_key LIMIT ${REMINDER_BATCH_SIZE}
        FOR SHARE OF t SKIP LOCKED
    ), claimed AS (
        INSERT INTO deadline_reminders (task_id, user_id) SELECT id, "userId" FROM due
    )
    SELECT * FROM due`;

/** Returns the number of reminders sent. */
function sendReminderBatch(context) {
    const { config, database, getNow } = context;
    return database.runInTransaction(async () => {
        await database.acquireLock('deadlineReminders');
        await lockPeopleShared(context);
        const now = getNow();
        const reminders = await database.queryRows(CLAIM_REMINDERS_SQL, {
            now,
            nowMs: Date.parse(now),
            latestDeadlineMs: addHours(now, MAX_LEAD_HOURS).getTime(),
        });
        const notices = reminders.map(({ userId, ...task }) => buildDeadlineNotice(task, userId, config.timeZone));
        await sendNotices(context, notices);
        return notices.length;
    });
}

export async function sendDeadlineReminders(context) {
    let sentCount;
    do {
        sentCount = await sendReminderBatch(context);
    } while (sentCount === REMINDER_BATCH_SIZE);
}
