import { countDays, getDayStart, getPeriodRange, shiftDate } from '../periods.js';

/** The inclusive `{ from, to }` of the Monday-to-Sunday weeks that cover the month of `date`. */
export function getMonthGridRange(date) {
    const month = getPeriodRange('month', date);
    return { from: getPeriodRange('week', month.from).from, to: getPeriodRange('week', month.to).to };
}

function listEventEntries(events, day) {
    return events
        .filter((event) => event.startsAt < day.endsAt && event.endsAt > day.startsAt)
        .map((event) => ({
            id: `${day.date}/${event.id}`,
            type: 'event',
            event,
            startsAt: event.startsAt > day.startsAt ? event.startsAt : day.startsAt,
            isAllDay: event.startsAt <= day.startsAt && event.endsAt >= day.endsAt,
            continuesNextDay: event.endsAt > day.endsAt,
        }));
}

function listTaskEntries(tasks, day) {
    return tasks
        .filter(({ deadline }) => deadline >= day.startsAt && deadline < day.endsAt)
        .map((task) => ({
            id: `${day.date}/${task.id}`,
            type: 'task',
            task,
            startsAt: task.deadline,
            isAllDay: false,
        }));
}

function compareEntries(first, second) {
    if (first.isAllDay !== second.isAllDay) {
        return first.isAllDay ? -1 : 1;
    }
    return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

/** Returns `{ date, entries }` for each date of `range`. An event has an entry on every day that it overlaps. */
export function buildCalendarDays({ tasks, events }, range, timeZone) {
    // A day ends where the next starts, so the list runs one date past the range.
    const dates = Array.from({ length: countDays(range) + 1 }, (_, index) => shiftDate(range.from, 'day', index));
    const dayStarts = dates.map((date) => getDayStart(date, timeZone));
    return dates.slice(0, -1).map((date, index) => {
        const day = { date, startsAt: dayStarts[index], endsAt: dayStarts[index + 1] };
        const entries = [...listEventEntries(events, day), ...listTaskEntries(tasks, day)];
        return { date, entries: entries.sort(compareEntries) };
    });
}

export function selectDays(days, { from, to }) {
    return days.filter(({ date }) => from <= date && date <= to);
}
