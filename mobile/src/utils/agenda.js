// An agenda is a flat list of rows: the entries of domain/calendar/days.js, and rows of type 'heading' and 'section'.
import { selectDays } from '@countersign/domain/calendar/days.js';
import { getPeriodRange, shiftDate } from '@countersign/domain/periods.js';

const AFTERNOON_START_TIME = '12:00';
const EVENING_START_TIME = '18:00';

function createHeadingRow(title) {
    return { id: `heading/${title}`, type: 'heading', title };
}

function getDayPart(entry, { formatTime }) {
    if (entry.isAllDay) {
        return 'All day';
    }
    const time = formatTime(entry.startsAt);
    if (time < AFTERNOON_START_TIME) {
        return 'Morning';
    }
    return time < EVENING_START_TIME ? 'Afternoon' : 'Evening';
}

function groupByDayPart(entries, dateFormat) {
    const dayParts = entries.map((entry) => getDayPart(entry, dateFormat));
    return entries.flatMap((entry, index) =>
        dayParts[index] === dayParts[index - 1] ? [entry] : [createHeadingRow(dayParts[index]), entry],
    );
}

function groupByDate(days, { today, formatLongDate }) {
    return days
        .filter(({ entries }) => entries.length > 0)
        .flatMap(({ date, entries }) => [
            { ...createHeadingRow(formatLongDate(date)), isToday: date === today },
            ...entries,
        ]);
}

/** The selected day, followed by the rest of its month. */
function buildMonthAgenda({ days, date }, dateFormat) {
    const entries = listEntries(days, 'day', date);
    const laterDays = selectDays(days, { from: shiftDate(date, 'day', 1), to: getPeriodRange('month', date).to });
    const laterRows = groupByDate(laterDays, dateFormat);
    if (laterRows.length === 0) {
        return entries;
    }
    const title = `Later in ${dateFormat.formatPattern(date, 'MMMM')}`;
    return [...entries, { id: 'later', type: 'section', title }, ...laterRows];
}

/** The entries of the `period` that contains `date`. An event appears once for each of its days. */
export function listEntries(days, period, date) {
    return selectDays(days, getPeriodRange(period, date)).flatMap(({ entries }) => entries);
}

export function buildAgenda({ days, view, date, isWide }, dateFormat) {
    if (view === 'day') {
        return groupByDayPart(listEntries(days, 'day', date), dateFormat);
    }
    if (view === 'week') {
        return groupByDate(selectDays(days, getPeriodRange('week', date)), dateFormat);
    }
    return isWide ? buildMonthAgenda({ days, date }, dateFormat) : listEntries(days, 'day', date);
}
