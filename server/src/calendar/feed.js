import { getZonedDate, shiftDate } from '@countersign/domain/periods.js';
import { isOpen } from '@countersign/domain/tasks/state.js';
import { getCalendar } from './calendarQueries.js';

const PAST_MONTH_COUNT = 3;
const FUTURE_MONTH_COUNT = 24;
const REFRESH_INTERVAL_SECONDS = 60 * 60;

function buildDeadlineEntry(task, publicUrl) {
    const url = `${publicUrl}/tasks/${task.id}`;
    return {
        id: task.id,
        sequence: task.version,
        start: task.deadline,
        summary: `Due: ${task.title}`,
        // Several calendar programs do not show the URL property.
        description: `Assigned to ${task.assignees.map(({ fullName }) => fullName).join(', ')}\n${url}`,
        url,
        // A deadline does not make its owner busy.
        transparency: 'TRANSPARENT',
    };
}

function buildEventEntry(event, publicUrl) {
    return {
        id: event.id,
        sequence: event.version,
        start: event.startsAt,
        end: event.endsAt,
        summary: event.title,
        location: event.location,
        url: `${publicUrl}/events/${event.id}`,
    };
}

/** The deadlines of the user's open tasks and all events as an iCalendar document, with times in UTC. */
export async function renderCalendarFeed(context, user) {
    const { organizationName, publicUrl, timeZone } = context.config;
    const now = context.getNow();
    const today = getZonedDate(now, timeZone);
    const { tasks, events } = await getCalendar(context, user.id, {
        from: shiftDate(today, 'month', -PAST_MONTH_COUNT),
        to: shiftDate(today, 'month', FUTURE_MONTH_COUNT),
    });
    const entries = [
        ...tasks.filter(isOpen).map((task) => buildDeadlineEntry(task, publicUrl)),
        ...events.map((event) => buildEventEntry(event, publicUrl)),
    ];
    const { ICalCalendar } = await import('ical-generator');
    return new ICalCalendar({
        name: `${organizationName} deadlines and events`,
        prodId: { company: 'Countersign', product: 'Calendar' },
        ttl: REFRESH_INTERVAL_SECONDS,
        events: entries.map((entry) => ({ ...entry, stamp: now })),
    }).toString();
}
