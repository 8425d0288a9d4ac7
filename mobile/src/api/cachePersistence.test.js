import { ApiError } from './ApiError';
import { clearCache, MAX_CACHE_LENGTH, MAX_PERSISTED_PAGES, startCachePersistence } from './cachePersistence';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

jest.useFakeTimers();

const SAVE_DELAY_MS = 3_000;
const TASK_KEY = queryKeys.task('task-1');

let persistence;

async function restartApp(sessionId = 'session-1') {
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    persistence?.stop();
    queryClient.clear();
    persistence = startCachePersistence(sessionId);
    await persistence.restoration;
}

function failRefetch(queryKey, error) {
    return queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error), staleTime: 0, retry: false });
}

beforeEach(async () => {
    await clearCache();
    await restartApp();
    queryClient.setQueryData(TASK_KEY, { title: 'Budget' });
});

test('restores cached data and marks it stale', async () => {
    await restartApp();
    expect(queryClient.getQueryState(TASK_KEY)).toMatchObject({ data: { title: 'Budget' }, isInvalidated: true });
});

test("discards another session's cache", async () => {
    await restartApp('session-2');
    expect(queryClient.getQueryData(TASK_KEY)).toBeUndefined();
});

test('keeps data whose refetch timed out', async () => {
    await failRefetch(TASK_KEY, new ApiError({ code: 'timeout' }));
    await restartApp();
    expect(queryClient.getQueryState(TASK_KEY)).toMatchObject({ status: 'success', data: { title: 'Budget' } });
});

test('drops a record that the user may no longer read', async () => {
    await failRefetch(TASK_KEY, new ApiError({ status: 404, code: 'not_found', message: 'Not found.' }));
    await restartApp();
    expect(queryClient.getQueryData(TASK_KEY)).toBeUndefined();
});

test('stores only the first pages of a list', async () => {
    const pageParams = [null, 'b', 'c', 'd'];
    queryClient.setQueryData(queryKeys.tasks('list'), { pages: pageParams.map(() => ({ items: [] })), pageParams });
    await restartApp();
    expect(queryClient.getQueryData(queryKeys.tasks('list')).pages).toHaveLength(MAX_PERSISTED_PAGES);
});

test('keeps the profile and the newest queries when the size limit is exceeded', async () => {
    const largeData = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
    const keysByAge = [queryKeys.me(), queryKeys.task('older'), queryKeys.task('newer')];
    keysByAge.forEach((queryKey, index) => queryClient.setQueryData(queryKey, largeData, { updatedAt: index + 1 }));

    await restartApp();

    expect(keysByAge.filter((queryKey) => queryClient.getQueryData(queryKey))).toEqual([['me'], ['task', 'newer']]);
});
