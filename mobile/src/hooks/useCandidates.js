import { keepPreviousData } from '@tanstack/react-query';
import { fetchCandidatePage } from '../api/candidates';
import { queryKeys } from '../api/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useCandidates(purpose, searchText) {
    const params = { purpose, q: searchText.trim() || undefined };
    return usePagedQuery({
        queryKey: queryKeys.users('candidates', params),
        fetchPage: (pageOptions) => fetchCandidatePage(params, pageOptions),
        placeholderData: keepPreviousData,
        // Task events change the workloads, but do not invalidate user queries.
        staleTime: 0,
    });
}
