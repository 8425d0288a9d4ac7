import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createDeferred } from '../../test/deferred';
import { createErrorResponse, CREDENTIALS, stubApi, throwNetworkError } from '../../test/mockApi';
import { useStepTicks } from '../hooks/useStepTicks';
import { showToast } from '../utils/feedback';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { useSessionStore } from './sessionStore';
import { enqueueTick, flushTicks, RETRY_INTERVAL_MS, startTickSync, useTickStore } from './tickQueue';

jest.mock('./connectivity');
jest.mock('../utils/feedback');
jest.useFakeTimers();

const TASK = { id: 'task-1', steps: [{ id: 'a', text: 'Step a', done: false }] };

let stopTickSync;

function acceptTick({ url, body }) {
    const id = url.replace('/steps/', '');
    return { body: { id, taskId: TASK.id, order: 1, text: `Step ${id}`, done: body.done, doneBy: null, doneAt: null } };
}

function tickStep(stepId, done = true) {
    enqueueTick({ taskId: TASK.id, step: { id: stepId, text: `Step ${stepId}` }, done });
}

function getQueuedStepIds() {
    return useTickStore.getState().ticks.map(({ stepId }) => stepId);
}

async function restartAs(userId) {
    stopTickSync?.();
    useSessionStore.setState({ status: 'signedIn', user: { id: userId }, credentials: CREDENTIALS });
    stopTickSync = startTickSync();
    await jest.advanceTimersByTimeAsync(0);
}

async function restoreConnection() {
    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
    showToast.mockClear();
    queryClient.clear();
    await AsyncStorage.clear();
    onlineManager.setOnline(false);
    await restartAs('user-1');
});

test('sends offline ticks in order after reconnecting', async () => {
    const requests = stubApi(acceptTick);
    ['c', 'a', 'b'].forEach((stepId) => tickStep(stepId));
    await restoreConnection();
    expect(requests.map(({ url }) => url)).toEqual(['/steps/c', '/steps/a', '/steps/b']);
});

test('sends only the last value of a step that was toggled offline', async () => {
    const requests = stubApi(acceptTick);
    tickStep('a', true);
    tickStep('a', false);
    await restoreConnection();
    expect(requests.map(({ body }) => body)).toEqual([{ done: false }]);
});

test('sends a change made while the previous tick of that step is in flight', async () => {
    const responseGate = createDeferred();
    const requests = stubApi((request) => responseGate.promise.then(() => acceptTick(request)));
    tickStep('a', true);
    await restoreConnection();

    tickStep('a', false);
    responseGate.resolve();
    await flushTicks();

    expect(requests.map(({ body }) => body.done)).toEqual([true, false]);
});

test('keeps ticks across a restart', async () => {
    tickStep('a');
    await restartAs('user-1');
    expect(getQueuedStepIds()).toEqual(['a']);
});

test("never sends the previous user's ticks", async () => {
    const requests = stubApi(acceptTick);
    tickStep('a');
    await restartAs('user-2');
    await restoreConnection();
    expect(requests).toEqual([]);
});

test("deletes the previous user's ticks from the device", async () => {
    tickStep('a');
    await restartAs('user-2');
    await restartAs('user-1');
    expect(getQueuedStepIds()).toEqual([]);
});

test('drops a refused tick and shows the reason', async () => {
    stubApi(() => createErrorResponse(409, 'This task was cancelled.'));
    tickStep('a');
    await restoreConnection();
    expect(getQueuedStepIds()).toEqual([]);
    expect(showToast.mock.calls).toEqual([["“Step a” wasn't saved. This task was cancelled."]]);
});

test.each([
    [404, []],
    [500, ['a']],
])('a %i for one tick does not block the next', async (status, expectedStepIds) => {
    stubApi((request) => (request.url === '/steps/a' ? createErrorResponse(status) : acceptTick(request)));
    tickStep('a');
    tickStep('b');
    await restoreConnection();
    expect(getQueuedStepIds()).toEqual(expectedStepIds);
});

test('retries a tick whose response was lost', async () => {
    stubApi(throwNetworkError);
    tickStep('a');
    await restoreConnection();
    expect(getQueuedStepIds()).toEqual(['a']);

    stubApi(acceptTick);
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    expect(getQueuedStepIds()).toEqual([]);
});

test('writes an accepted tick to the cached task', async () => {
    stubApi(acceptTick);
    queryClient.setQueryData(queryKeys.task(TASK.id), TASK);
    tickStep('a');
    await restoreConnection();
    expect(queryClient.getQueryData(queryKeys.task(TASK.id)).steps).toMatchObject([
        { id: 'a', text: 'Step a', done: true },
    ]);
});

test('useStepTicks shows an unsent tick over refetched data', async () => {
    const { result, rerender } = renderHook(useStepTicks, { initialProps: TASK });
    await act(async () => result.current.setStepDone(TASK.steps[0], true));

    rerender({ ...TASK, title: 'Refetched' });

    expect(result.current.task.steps[0]).toMatchObject({ done: true, doneBy: 'user-1', isUnsent: true });
});
