// Each `apply` function returns `{ event, notice }`. `notice` is null, or a notice without its `userId`.
import { subHours } from 'date-fns/subHours';
import { formatTimestamp } from '../periods.js';
import { parseInput } from '../schemas.js';
import { eventInputSchema } from './schemas.js';

export const EVENT_REMINDER_LEAD_HOURS = 24;

export function getEventReminderTime({ startsAt }) {
    return subHours(startsAt, EVENT_REMINDER_LEAD_HOURS).toISOString();
}

export function isEventReminderDue(event, now) {
    return event.reminderPending && getEventReminderTime(event) <= now;
}

export function formatEventNoticeBody(event, timeZone) {
    const details = [formatTimestamp(event.startsAt, timeZone), event.location].filter(Boolean).join(', ');
    return `${event.title} · ${details}`;
}

function buildEventNotice(event, title, timeZone) {
    return { type: 'event', targetId: event.id, title, body: formatEventNoticeBody(event, timeZone) };
}

function isReminderPending(before, after, now) {
    if (!after.important) {
        return false;
    }
    // Inside the lead time, only a reminder that was already waiting still goes out.
    return now < getEventReminderTime(after) || Boolean(before?.reminderPending);
}

function completeChange(before, after, { now, timeZone }) {
    const isNewlyImportant = after.important && !before?.important;
    return {
        event: { ...after, updatedAt: now, reminderPending: isReminderPending(before, after, now) },
        notice: isNewlyImportant ? buildEventNotice(after, 'Important event', timeZone) : null,
    };
}

/** `command` is `{ actor, input, now, timeZone }`. */
export function applyEventCreation(id, command) {
    const event = { id, ...command.input, createdBy: command.actor.id, createdAt: command.now, version: 1 };
    return completeChange(null, event, command);
}

export function applyEventEdit(event, command) {
    const fields = parseInput(eventInputSchema, { ...event, ...command.input });
    return completeChange(event, { ...event, ...fields, version: event.version + 1 }, command);
}

/** For an event whose pending reminder is due. There is no notice once the event has started. */
export function applyEventReminder(event, { now, timeZone }) {
    return {
        event: { ...event, reminderPending: false },
        notice: now < event.startsAt ? buildEventNotice(event, 'Event coming up', timeZone) : null,
    };
}
