import { QueryClient } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';

/** A timeout is not retried, so that its error appears after 15 s. While offline, the retry waits for a connection. */
function shouldRetryQuery(failureCount, error) {
    return failureCount < 1 && (error.code === 'network' || error.status >= 500);
}

export const queryClient = new QueryClient({
    defaultOptions: {
        // The long gcTime keeps opened screens available offline.
        queries: { staleTime: 30_000, gcTime: millisecondsInWeek, retry: shouldRetryQuery },
        // An offline write fails immediately instead of running later unnoticed. Only step ticks are queued.
        mutations: { networkMode: 'always' },
    },
});
