import { buildCalendarDays, getMonthGridRange } from '@countersign/domain/calendar/days.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { CALENDAR_LINK_KEY, fetchCalendar, fetchCalendarLink } from '../api/calendar';
import { fetchEvent } from '../api/events';
import { queryKeys } from '../api/queryKeys';
import { useCurrentUser } from './useSession';

const EMPTY_CALENDAR = { tasks: [], events: [] };

/**
 * The `days` of the month grid that contains `date`, without entries until `query` has data.
 * The grid also contains the date's week, so one request serves all three views.
 */
export function useCalendarMonth(date) {
    const { timeZone } = useCurrentUser().organization;
    const { from, to } = getMonthGridRange(date);
    const query = useQuery({
        queryKey: queryKeys.calendar('range', from, to),
        queryFn: ({ signal }) => fetchCalendar({ from, to }, { signal }),
    });
    const calendar = query.data ?? EMPTY_CALENDAR;
    const days = useMemo(() => buildCalendarDays(calendar, { from, to }, timeZone), [calendar, from, to, timeZone]);
    return { query, days };
}

export function useEvent(eventId) {
    return useQuery({ queryKey: queryKeys.events(eventId), queryFn: ({ signal }) => fetchEvent(eventId, { signal }) });
}

export function useCalendarLink() {
    return useQuery({ queryKey: CALENDAR_LINK_KEY, queryFn: fetchCalendarLink });
}
