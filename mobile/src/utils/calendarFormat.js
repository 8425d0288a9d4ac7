import { getPeriodRange } from '@countersign/domain/periods.js';
import { formatCount } from './format';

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
