// Tasks assigned and approved today, so that the demo logins have figures even as a week or month begins.
import { getDayStart, getZonedDate } from '@countersign/domain/periods.js';
import { millisecondsInHour } from 'date-fns/constants';

const MAX_DURATION_MS = 3 * millisecondsInHour;
const ACTION_TYPES = ['create', 'start', 'upload', 'submit', 'approve'];
const TASKS = [
    { title: 'Guest speaker invitation', fileName: 'invitation.pdf', creator: 'maria', assignee: 'lena' },
    { title: 'Letter of support', fileName: 'letter.pdf', creator: 'helen', assignee: 'maria' },
    { title: 'Reply to the ministry', fileName: 'reply.pdf', creator: 'helen', assignee: 'daniel' },
    { title: 'Press statement', fileName: 'statement.pdf', creator: 'johan', assignee: 'helen' },
];

/** Returns task scripts whose actions have a timestamp `at` instead of an hour offset. */
export function buildSameDayTasks(now, timeZone) {
    const dayStart = getDayStart(getZonedDate(now, timeZone), timeZone);
    const durationMs = Math.min(Date.parse(now) - Date.parse(dayStart), MAX_DURATION_MS);
    const intervalMs = durationMs / ACTION_TYPES.length;
    return TASKS.map(({ title, fileName, creator, assignee }, taskIndex) => {
        const startMs = Date.parse(now) - durationMs + (intervalMs * taskIndex) / TASKS.length;
        return {
            title,
            description: 'One page. It needs to go out today.',
            creator,
            assignees: [assignee],
            approvers: [creator],
            steps: [],
            deadlineDay: 1,
            actions: ACTION_TYPES.map((type, index) => ({
                type,
                fileName,
                at: new Date(startMs + index * intervalMs).toISOString(),
            })),
        };
    });
}
