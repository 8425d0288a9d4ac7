import { getPeriodRange } from '@countersign/domain/periods.js';
import { statusTones } from '../constants/theme';
import { formatCount } from './format';

const MAX_DOT_COUNT = 3;
const STATUSES_BY_URGENCY = ['rejected', 'assigned', 'in_progress', 'submitted', 'approved', 'cancelled'];
const TONES_BY_PRECEDENCE = ['event', ...STATUSES_BY_URGENCY.map((status) => statusTones[status])];

/** The tones of a day's dots. No tone gets a second dot before every tone of the day has one. */
export function listDotTones(entries) {
    const compareTones = (first, second) => TONES_BY_PRECEDENCE.indexOf(first) - TONES_BY_PRECEDENCE.indexOf(second);
    const entryTones = entries.map(({ task }) => (task ? statusTones[task.status] : 'event')).sort(compareTones);
    const repeatedTones = entryTones.filter((tone, index) => tone === entryTones[index - 1]);
    return [...new Set(entryTones), ...repeatedTones].slice(0, MAX_DOT_COUNT).sort(compareTones);
}

/** "Friday 8 January", "4 – 10 January" or "January 2027" */
export function formatPeriodTitle(period, date, { formatLongDate, formatDateRange, formatMonth }) {
    if (period === 'week') {
        const { from, to } = getPeriodRange(period, date);
        return formatDateRange(from, to);
    }
    return period === 'day' ? formatLongDate(date) : formatMonth(date);
}

/** "2 deadlines, 1 event", or "Nothing planned". An event of several days counts once. */
export function formatEntryCounts(entries) {
    const taskCount = entries.filter(({ task }) => task).length;
    const eventCount = new Set(entries.filter(({ event }) => event).map(({ event }) => event.id)).size;
    const counts = [
        taskCount > 0 && formatCount(taskCount, 'deadline'),
        eventCount > 0 && formatCount(eventCount, 'event'),
    ];
    return counts.filter(Boolean).join(', ') || 'Nothing planned';
}
