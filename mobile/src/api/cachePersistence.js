import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';

import { millisecondsInDay } from 'date-fns/constants';
import { APP_VERSION } from '../constants/config';
import { isAccessError } from './ApiError';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

// Android cannot read an AsyncStorage value over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
export const MAX_CACHE_LENGTH = 650_000;
export const MAX_PERSISTED_PAGES = 2;
const MAX_CACHE_AGE_MS = 30 * millisecondsInDay;

function shouldDehydrateQuery({ queryKey, state }) {
    return state.data !== undefined && !isAccessError(state.error) && !partialMatchKey(queryKey, queryKeys.image());
}

function truncatePages(data) {
    if (!data?.pageParams) {
        return data;
    }
    return {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
    };
}

/** A restored query shows its last data, also after a failed refetch, and refetches on first use. */
function createStoredQuery(query) {
    const state = {
        ...query.state,
        data: truncatePages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
    };
    return { ...query, state };
}

/** The profile ranks first, because an offline start requires it. Other queries rank by recency. */
function getPriority({ queryKey, state }) {
    return partialMatchKey(queryKey, queryKeys.me()) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function serializeCache(persistedClient) {
    const candidates = persistedClient.clientState.queries.map(createStoredQuery);
    candidates.sort((first, second) => getPriority(second) - getPriority(first));

    const queries = [];
    let remainingLength = MAX_CACHE_LENGTH;
    for (const query of candidates) {
        const { length } = JSON.stringify(query);
        if (length <= remainingLength) {
            queries.push(query);
            remainingLength -= length;
        }
    }
    return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'countersign.cache',
    serialize: serializeCache,
    retry: removeOldestQuery,
});

/** Restores the cache that `sessionId` stored, discards any other, and saves changes until `stop` is called. */
export function startCachePersistence(sessionId) {
    const [stop, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: `${APP_VERSION}:${sessionId}`,
        maxAge: MAX_CACHE_AGE_MS,
        dehydrateOptions: { shouldDehydrateQuery },
    });
    // The library deletes an unreadable cache and rejects. The app then starts with an empty one.
    return { stop, restoration: restoration.catch(() => {}) };
}

export async function clearCache() {
    queryClient.clear();
    await persister.removeClient();
}
