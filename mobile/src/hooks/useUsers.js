import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { fetchOpenTaskCounts, fetchUser, fetchUserCounts, fetchUserPage, getUserKey } from '../api/users';
import { usePagedQuery } from './usePagedQuery';

const QUEUED_INVITATION_POLL_INTERVAL_MS = 3000;

export function useUserList(params) {
    return usePagedQuery({
        queryKey: queryKeys.users('list', params),
        fetchPage: (pageOptions) => fetchUserPage(params, pageOptions),
        placeholderData: keepPreviousData,
    });
}

export function useUser(userId) {
    return useQuery({
        queryKey: getUserKey(userId),
        queryFn: ({ signal }) => fetchUser(userId, { signal }),
        // Mail delivery emits no stream event, because an import would emit thousands.
        refetchInterval: ({ state }) =>
            state.data?.invitation?.state === 'queued' && QUEUED_INVITATION_POLL_INTERVAL_MS,
    });
}

export function useUserCounts() {
    return useQuery({ queryKey: queryKeys.users('counts'), queryFn: fetchUserCounts });
}

export function useOpenTaskCounts(userId) {
    return useQuery({
        queryKey: queryKeys.tasks('openCountsOfUser', userId),
        queryFn: ({ signal }) => fetchOpenTaskCounts(userId, { signal }),
    });
}
