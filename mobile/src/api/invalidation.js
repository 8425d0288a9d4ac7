import { queryClient } from './queryClient';
import { getAffectedKeys } from './queryKeys';

// One write emits several events within a few milliseconds.
const BATCH_DELAY_MS = 30;
export const MIN_BATCH_INTERVAL_MS = 1_000;

/** Invalidates what a write by this device changed, without waiting for its stream event. */
export function invalidateAffectedQueries(eventName, id) {
    return Promise.all(getAffectedKeys(eventName, id).map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Merges invalidations, so that each query refetches at most once per MIN_BATCH_INTERVAL_MS. */
export function createInvalidationBatcher() {
    const staleQueries = new Set();
    let timer = null;

    function addQuery(query) {
        staleQueries.add(query);
        timer ??= setTimeout(flushBatch, BATCH_DELAY_MS);
    }

    function invalidateQuery(query) {
        if (query.state.fetchStatus === 'fetching') {
            // The response in flight may predate the event. Cancelling it could prevent any from completing.
            query.promise.then(
                () => addQuery(query),
                () => {},
            );
        } else {
            queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
        }
    }

    function flushBatch() {
        const queries = [...staleQueries];
        staleQueries.clear();
        timer = queries.length > 0 ? setTimeout(flushBatch, MIN_BATCH_INTERVAL_MS) : null;
        queries.forEach(invalidateQuery);
    }

    return function scheduleInvalidation(queryKey) {
        queryClient.getQueryCache().findAll({ queryKey }).forEach(addQuery);
    };
}
