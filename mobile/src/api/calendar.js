import { calendarLinkResponseSchema, calendarSchema } from '@countersign/domain/calendar/schemas.js';
import { apiClient } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

export const CALENDAR_LINK_KEY = queryKeys.calendar('link');

export function fetchCalendar(range, { signal }) {
    return apiClient.get('/calendar', { params: range, schema: calendarSchema, signal });
}

export function fetchCalendarLink({ signal }) {
    return apiClient.get('/me/calendar-link', { schema: calendarLinkResponseSchema, signal });
}

export async function createCalendarLink() {
    const body = await apiClient.put('/me/calendar-link', undefined, { schema: calendarLinkResponseSchema });
    queryClient.setQueryData(CALENDAR_LINK_KEY, body);
}

export async function revokeCalendarLink() {
    await apiClient.delete('/me/calendar-link');
    queryClient.setQueryData(CALENDAR_LINK_KEY, { link: null });
}
