// Tasks assigned and approved on the first morning of the current week or month, whichever began later, so that the
// demo logins have figures in both from the start.
import { getDayStart, getPeriodRange, getZonedDate } from '@countersign/domain/periods.js';
import { millisecondsInHour } from 'date-fns/constants';

const MAX_DURATION_MS = 3 * millisecondsInHour;
const END_OFFSET_MS = 11 * millisecondsInHour;
const ACTION_TYPES = ['create', 'start', 'upload', 'submit', 'approve'];
const TASKS = [
    { title: 'Guest speaker invitation', fileName: 'invitation.pdf', creator: 'maria', assignee: 'lena' },
    { title: 'Letter of support', fileName: 'letter.pdf', creator: 'helen', assignee: 'maria' },
    { title: 'Reply to the ministry', fileName: 'reply.pdf', creator: 'helen', assignee: 'daniel' },
    { title: 'Press statement', fileName: 'statement.pdf', creator: 'johan', assignee: 'helen' },
];

function getLatestPeriodStartMs(now, timeZone) {
    const today = getZonedDate(now, timeZone);
    const getStartMs = (period) => Date.parse(getDayStart(getPeriodRange(period, today).from, timeZone));
    return Math.max(getStartMs('week'), getStartMs('month'));
}

/** Returns task scripts whose actions have a timestamp `at` instead of an hour offset. */
export function buildSameDayTasks(now, timeZone) {
    const periodStartMs = getLatestPeriodStartMs(now, timeZone);
    const endMs = Math.min(Date.parse(now), periodStartMs + END_OFFSET_MS);
    const durationMs = Math.min(endMs - periodStartMs, MAX_DURATION_MS);
    const intervalMs = durationMs / ACTION_TYPES.length;
    return TASKS.map(({ title, fileName, creator, assignee }, taskIndex) => {
        const startMs = endMs - durationMs + (intervalMs * taskIndex) / TASKS.length;
        return {
            title,
            description: 'One page is enough.',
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
