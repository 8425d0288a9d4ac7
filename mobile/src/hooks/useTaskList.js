import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { fetchTaskCounts, fetchTaskPage } from '../api/tasks';
import { usePagedQuery } from './usePagedQuery';

/** `params` are the query parameters of GET /tasks. */
export function useTaskList(params, queryOptions) {
    return usePagedQuery({
        queryKey: queryKeys.tasks('list', params),
        fetchPage: (pageOptions) => fetchTaskPage(params, pageOptions),
        ...queryOptions,
    });
}

export function useTaskCounts(scope) {
    return useQuery({
        queryKey: queryKeys.tasks('counts', scope),
        queryFn: ({ signal }) => fetchTaskCounts(scope, { signal }),
    });
}
