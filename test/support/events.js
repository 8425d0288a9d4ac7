// Event set-up over the API. `organization` is the result of `createOrganization`.
import { requireSuccess } from './apiClient.js';
import { DAY_MS, HOUR_MS } from './clock.js';

/** The `startsAt` and `endsAt` of a two-hour event that starts in `delayMs`. */
export function buildEventTimes(clock, delayMs) {
    return { startsAt: clock.getTimeIn(delayMs), endsAt: clock.getTimeIn(delayMs + 2 * HOUR_MS) };
}

export function buildEventInput({ clock }, overrides) {
    return { title: 'Faculty council', location: 'Main hall', ...buildEventTimes(clock, 3 * DAY_MS), ...overrides };
}

export function createEvent(organization, overrides) {
    return requireSuccess(organization.admin.api.post('/events', buildEventInput(organization, overrides)));
}

export function editEvent({ admin }, event, fields) {
    return requireSuccess(admin.api.patch(`/events/${event.id}`, fields));
}
