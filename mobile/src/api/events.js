import { eventSchema } from '@countersign/domain/calendar/schemas.js';
import { apiClient } from './client';
import { invalidateAffectedQueries } from './invalidation';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

export function fetchEvent(eventId, { signal }) {
    // eventId can come from a link.
    return apiClient.get(`/events/${encodeURIComponent(eventId)}`, { schema: eventSchema, signal });
}

function cacheEvent(event) {
    queryClient.setQueryData(queryKeys.events(event.id), event);
    invalidateAffectedQueries('event', event.id);
    return event;
}

export async function createEvent(input, idempotencyKey) {
    return cacheEvent(await apiClient.post('/events', input, { schema: eventSchema, idempotencyKey }));
}

export async function editEvent(eventId, changes) {
    return cacheEvent(await apiClient.patch(`/events/${eventId}`, changes, { schema: eventSchema }));
}

export async function deleteEvent(eventId) {
    await apiClient.delete(`/events/${eventId}`);
    invalidateAffectedQueries('event', eventId);
}
