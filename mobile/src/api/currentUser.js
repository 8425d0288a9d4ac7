import { currentUserResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { partialMatchKey, QueryObserver } from '@tanstack/react-query';

import { apiClient } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { useSessionStore } from './sessionStore';

const BLOCKED_POLL_INTERVAL_MS = 30_000;
const BLOCKED_STATUS_BY_HTTP_STATUS = { 403: 'deactivated', 404: 'notActivated' };

function getBlockedStatus(error) {
    return BLOCKED_STATUS_BY_HTTP_STATUS[error?.status];
}

const profileQueryOptions = {
    queryKey: queryKeys.me(),
    queryFn: () => apiClient.get('/me', { schema: currentUserResponseSchema }),
    // The splash screen and the sign-in form wait for this query, so it must fail instead of pausing while offline.
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
};

function applyProfileResult({ data: user, error }) {
    const blockedStatus = getBlockedStatus(error);
    if (blockedStatus) {
        useSessionStore.setState({ status: blockedStatus });
        queryClient.removeQueries({ predicate: ({ queryKey }) => !partialMatchKey(queryKey, queryKeys.me()) });
    } else if (user && !error) {
        useSessionStore.setState({ status: 'signedIn', user });
    } else if (error && useSessionStore.getState().status === 'restoring') {
        // No profile is cached and the server is unreachable. The tokens are kept, and a later refetch signs in.
        useSessionStore.setState({ status: 'signedOut' });
    }
}

/** Derives the session's status and user from the `me` query. Returns the stop function. */
export function watchProfile() {
    const observer = new QueryObserver(queryClient, {
        ...profileQueryOptions,
        notifyOnChangeProps: ['data', 'dataUpdatedAt', 'error'],
        // A blocked account has no stream to announce its activation.
        refetchInterval: ({ state }) => (state.error ? BLOCKED_POLL_INTERVAL_MS : false),
    });
    applyProfileResult(observer.getCurrentResult());
    return observer.subscribe(applyProfileResult);
}

/** Fetches /me. A blocked account changes the session's status and does not reject. */
export async function reloadProfile() {
    try {
        await queryClient.fetchQuery({ ...profileQueryOptions, staleTime: 0 });
    } catch (error) {
        if (!getBlockedStatus(error)) {
            throw error;
        }
    }
}
