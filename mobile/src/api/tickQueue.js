import { stepResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { subscribeToOtherTabs } from '../utils/browserTabs';
import { showToast } from '../utils/feedback';
import { createRandomId } from '../utils/randomId';
import { isDeactivationError } from './ApiError';
import { apiClient } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { selectSignedInUserId, useSessionStore } from './sessionStore';

const STORAGE_KEY = 'countersign.ticks';
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];
export const RETRY_INTERVAL_MS = 5_000;

/** `ticks` holds the unsent `{ id, userId, taskId, stepId, stepText, done, tickedAt }` records, oldest first. */
export const useTickStore = create(() => ({ ticks: [] }));

let pendingFlush = Promise.resolve();

function getSignedInUserId() {
    return selectSignedInUserId(useSessionStore.getState());
}

function getOwnTicks() {
    return useTickStore.getState().ticks.filter((tick) => tick.userId === getSignedInUserId());
}

function saveTicks(ticks) {
    useTickStore.setState({ ticks });
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(ticks)).catch(() => {
        showToast("Your ticks couldn't be stored on this device. Keep the app open until they are sent.");
    });
}

/** Ticks outlive an expired session, so that the same user can still send them. Another user's are deleted. */
async function loadTicks() {
    const storedTicks = await AsyncStorage.getItem(STORAGE_KEY)
        .then(JSON.parse)
        .catch(() => null);
    const ticks = storedTicks ?? [];
    const userId = getSignedInUserId();
    if (userId && ticks.some((tick) => tick.userId !== userId)) {
        clearTicks();
    } else {
        useTickStore.setState({ ticks });
    }
}

function removeTick({ id }) {
    saveTicks(useTickStore.getState().ticks.filter((tick) => tick.id !== id));
}

export function clearTicks() {
    saveTicks([]);
}

async function writeStepToCache(taskId, savedStep) {
    const queryKey = queryKeys.task(taskId);
    // A refetch that started before the write would restore the previous value.
    await queryClient.cancelQueries({ queryKey, exact: true });
    const replaceStep = (step) => (step.id === savedStep.id ? savedStep : step);
    queryClient.setQueryData(queryKey, (task) => task && { ...task, steps: task.steps.map(replaceStep) });
}

function isRefusal(error) {
    return REFUSAL_STATUSES.includes(error.status) && error.code !== 'unexpected_status' && !isDeactivationError(error);
}

/** Removes `tick` from the queue once the server accepts or refuses it. Rejects if it must be sent again. */
async function sendTick(tick) {
    try {
        const savedStep = await apiClient.patch(
            `/steps/${tick.stepId}`,
            { done: tick.done },
            { schema: stepResponseSchema },
        );
        await writeStepToCache(tick.taskId, savedStep);
    } catch (error) {
        if (!isRefusal(error)) {
            throw error;
        }
        showToast(`“${tick.stepText}” wasn't saved. ${error.message}`);
    }
    removeTick(tick);
    queryClient.invalidateQueries({ queryKey: queryKeys.task(tick.taskId) });
    queryClient.invalidateQueries({ queryKey: queryKeys.tasks() });
}

async function sendQueuedTicks() {
    const deferredTickIds = new Set();
    while (onlineManager.isOnline()) {
        const tick = getOwnTicks().find(({ id }) => !deferredTickIds.has(id));
        if (!tick) {
            return;
        }
        try {
            await sendTick(tick);
        } catch (error) {
            // A 500 can be specific to one tick and must not block the others. Any other failure affects them all.
            if (error.status !== 500) {
                return;
            }
            deferredTickIds.add(tick.id);
        }
    }
}

/** Sends the queued ticks in order. Never rejects: a tick that could not be sent stays queued. */
export function flushTicks() {
    pendingFlush = pendingFlush.then(sendQueuedTicks);
    return pendingFlush;
}

/** Queues a step's new value. It replaces an unsent value of the same step, so resending a tick is always harmless. */
export function enqueueTick({ taskId, step, done }) {
    const tick = {
        id: createRandomId(),
        userId: getSignedInUserId(),
        taskId,
        stepId: step.id,
        stepText: step.text,
        done,
        tickedAt: new Date().toISOString(),
    };
    saveTicks([...getOwnTicks().filter(({ stepId }) => stepId !== step.id), tick]);
    flushTicks();
}

/** Loads the signed-in user's stored ticks and sends them whenever the server is reachable. Returns the stop function. */
export function startTickSync() {
    let retryTimer;
    let isStopped = false;

    async function flushPeriodically() {
        await flushTicks();
        if (!isStopped) {
            retryTimer = setTimeout(flushPeriodically, RETRY_INTERVAL_MS);
        }
    }

    const unsubscribeFromOnline = onlineManager.subscribe(flushTicks);
    const unsubscribeFromTabs = subscribeToOtherTabs(STORAGE_KEY, loadTicks);
    loadTicks().then(flushPeriodically);

    return () => {
        isStopped = true;
        clearTimeout(retryTimer);
        unsubscribeFromOnline();
        unsubscribeFromTabs();
        useTickStore.setState({ ticks: [] });
    };
}
