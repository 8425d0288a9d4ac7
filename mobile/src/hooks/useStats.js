import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { fetchFigureTasks, fetchOrganizationStats, fetchPersonStats, fetchTeamStats } from '../api/stats';
import { getTrendEndDate } from '../utils/statsPeriods';
import { useDateFormat } from './useDateFormat';
import { usePagedQuery } from './usePagedQuery';

// Limits polling while the device's clock is ahead of the server's.
const MIN_REFETCH_DELAY_MS = 5000;

/** A task becomes overdue without a stream event, so the figures are refetched as `nextDeadline` passes. */
function getRefetchDelay(nextDeadline) {
    if (!nextDeadline) {
        return false;
    }
    const remainingMs = new Date(nextDeadline) - Date.now();
    return Math.min(Math.max(remainingMs, MIN_REFETCH_DELAY_MS), millisecondsInHour);
}

/** A screen stays mounted behind others. Unsubscribing keeps it from refetching on every task event meanwhile. */
function useFocusedQuery(options) {
    return useQuery({ ...options, subscribed: useIsFocused() });
}

function findCachedStats(keyPrefix, range) {
    const cachedStats = queryClient.getQueriesData({ queryKey: keyPrefix }).map(([, stats]) => stats);
    return cachedStats.find((stats) => stats?.trend.some(({ from }) => from === range.from));
}

/** The figures of the user `userId`, with a `trend` that includes `range`. */
export function usePersonStats(userId, { period, range }) {
    const { today } = useDateFormat();
    const date = getTrendEndDate(period, range.from, today);
    const keyPrefix = queryKeys.stats('person', userId, period);
    return useFocusedQuery({
        queryKey: [...keyPrefix, date],
        queryFn: ({ signal }) => fetchPersonStats({ userId, period, date, signal }),
        // Every `date` changes when a new period begins. Trends that were cached before then stay readable offline.
        placeholderData: () => findCachedStats(keyPrefix, range),
        refetchInterval: ({ state }) => getRefetchDelay(state.data?.current.nextDeadline),
    });
}

export function useTeamStats(departmentId) {
    return useFocusedQuery({
        queryKey: queryKeys.stats('team', departmentId),
        queryFn: ({ signal }) => fetchTeamStats({ departmentId, signal }),
        refetchInterval: ({ state }) => getRefetchDelay(state.data?.totals.nextDeadline),
    });
}

/** Does not fetch while `range` is undefined. */
export function useOrganizationStats(range) {
    return useFocusedQuery({
        queryKey: queryKeys.stats('organization', range),
        queryFn: range ? ({ signal }) => fetchOrganizationStats({ ...range, signal }) : skipToken,
        refetchInterval: millisecondsInMinute,
    });
}

/** `params` are those of fetchFigureTasks. */
export function useFigureTasks(params) {
    return usePagedQuery({
        queryKey: queryKeys.stats('tasks', params),
        fetchPage: ({ cursor, signal }) => fetchFigureTasks({ ...params, cursor, signal }),
    });
}
