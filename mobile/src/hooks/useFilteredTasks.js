import { keepPreviousData } from '@tanstack/react-query';
import { buildListParams, listActiveFilters } from '../utils/taskFilters';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { useTaskList } from './useTaskList';

/** Returns the list `query` for `filters` and the debounced `searchText`, and whether either narrows it. */
export function useFilteredTasks(scope, filters, searchText) {
    const isOnline = useIsOnline();
    const params = buildListParams(scope, filters, useDebouncedValue(searchText));
    // Offline, the query stays paused, so placeholder rows would be mistaken for the filter's result.
    const query = useTaskList(params, { placeholderData: isOnline ? keepPreviousData : undefined });
    return { query, isFiltered: Boolean(params.q) || listActiveFilters(filters).length > 0 };
}
