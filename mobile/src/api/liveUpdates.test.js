import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';

import { createDeferred } from '../../test/deferred';
import { CREDENTIALS, stubApi } from '../../test/mockApi';
import { saveCredentials } from './credentials';
import { MIN_BATCH_INTERVAL_MS } from './invalidation';
import { POLL_INTERVAL_MS, startLiveUpdates } from './liveUpdates';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { getReconnectDelay, HEARTBEAT_TIMEOUT_MS, MAX_RECONNECT_DELAY_MS } from './stream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('./connectivity');
jest.useFakeTimers();

let connections;
let cleanups;
let fetchTasks;

async function acceptConnection(_url, { headers, signal }) {
    const body = new ReadableStream({
        start(controller) {
            const write = (text) => controller.enqueue(new TextEncoder().encode(text));
            signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
            connections.push({ headers, signal, write, close: () => controller.close() });
            write(': connected\n\n');
        },
    });
    return { ok: true, body };
}

function emitEvent(name, id) {
    connections.at(-1).write(`event: ${name}\ndata: ${JSON.stringify({ id })}\n\n`);
}

/** Mounts a fresh query and returns its fetch function. */
function observeQuery(queryKey) {
    const queryFn = jest.fn(async () => ({}));
    cleanups.push(new QueryObserver(queryClient, { queryKey, queryFn, initialData: {} }).subscribe(() => {}));
    return queryFn;
}

function flushInvalidations() {
    return jest.advanceTimersByTimeAsync(3 * MIN_BATCH_INTERVAL_MS);
}

beforeEach(async () => {
    connections = [];
    fetch.mockReset().mockImplementation(acceptConnection);
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    await saveCredentials(CREDENTIALS);
    cleanups = [startLiveUpdates()];
    await flushInvalidations();
    fetchTasks = observeQuery(queryKeys.tasks('list'));
});

afterEach(() => {
    cleanups.forEach((cleanup) => cleanup());
    queryClient.clear();
});

describe('events', () => {
    test('a task event refetches that task and no other', async () => {
        const fetchChangedTask = observeQuery(queryKeys.task('task-1'));
        const fetchOtherTask = observeQuery(queryKeys.task('task-2'));
        emitEvent('task', 'task-1');
        await flushInvalidations();
        expect(fetchChangedTask).toHaveBeenCalledTimes(1);
        expect(fetchOtherTask).not.toHaveBeenCalled();
    });

    test('a resync event refetches every query', async () => {
        const fetchDepartments = observeQuery(queryKeys.departments());
        emitEvent('resync');
        await flushInvalidations();
        expect(fetchTasks).toHaveBeenCalledTimes(1);
        expect(fetchDepartments).toHaveBeenCalledTimes(1);
    });

    test('100 events within two seconds cause three refetches', async () => {
        for (let index = 0; index < 100; index += 1) {
            emitEvent('task', `task-${index}`);
            await jest.advanceTimersByTimeAsync(20);
        }
        await flushInvalidations();
        expect(fetchTasks).toHaveBeenCalledTimes(3);
    });

    test('an event during a fetch refetches after that fetch completes', async () => {
        const slowResponse = createDeferred();
        fetchTasks.mockReturnValueOnce(slowResponse.promise);
        emitEvent('task', 'task-1');
        await flushInvalidations();

        emitEvent('task', 'task-2');
        await flushInvalidations();
        expect(fetchTasks).toHaveBeenCalledTimes(1);

        slowResponse.resolve({});
        await flushInvalidations();
        expect(fetchTasks).toHaveBeenCalledTimes(2);
    });
});

describe('connection', () => {
    test('refetches after reconnecting', async () => {
        connections[0].close();
        await flushInvalidations();
        expect(connections).toHaveLength(2);
        expect(fetchTasks).toHaveBeenCalledTimes(1);
    });

    test('replaces a connection that misses its heartbeats', async () => {
        await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS);
        expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
    });

    test('neither reconnects nor polls while heartbeats arrive', async () => {
        for (let index = 0; index < 6; index += 1) {
            connections[0].write(': heartbeat\n\n');
            await jest.advanceTimersByTimeAsync(15_000);
        }
        expect(connections).toHaveLength(1);
        expect(fetchTasks).not.toHaveBeenCalled();
    });

    test('polls while the stream cannot connect', async () => {
        fetch.mockRejectedValue(new Error('Connection refused'));
        connections[0].close();
        await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
        expect(fetchTasks).toHaveBeenCalledTimes(3);
    });

    test('refreshes an expired access token to reconnect', async () => {
        stubApi(() => ({ body: { accessToken: 'access-2', refreshToken: 'refresh-2' } }));
        fetch.mockResolvedValueOnce({ ok: false, status: 401, json: async () => ({}) });
        connections[0].close();
        await flushInvalidations();
        expect(connections[1].headers.Authorization).toBe('Bearer access-2');
    });

    test('disconnects while offline', async () => {
        onlineManager.setOnline(false);
        await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);
        expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
    });

    test('refetches on a return to the foreground', async () => {
        focusManager.setFocused(false);
        focusManager.setFocused(true);
        await flushInvalidations();
        expect(fetchTasks).toHaveBeenCalledTimes(1);
    });

    test.each([
        [0, 1_000],
        [3, 8_000],
        [50, MAX_RECONNECT_DELAY_MS],
    ])('after %i failures the delay is between half of %i ms and all of it', (failureCount, maxDelayMs) => {
        const delayMs = getReconnectDelay(failureCount);
        expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
        expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
    });
});
