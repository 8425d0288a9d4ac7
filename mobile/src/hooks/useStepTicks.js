import { useMemo } from 'react';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { enqueueTick, useTickStore } from '../api/tickQueue';

function applyTick(step, tick) {
    if (!tick) {
        return step;
    }
    const { done, userId, tickedAt } = tick;
    return { ...step, done, doneBy: done ? userId : null, doneAt: done ? tickedAt : null, isUnsent: true };
}

/**
 * Overlays the unsent ticks on `serverTask` (undefined while loading). The query cache holds only server data, so a
 * refetch cannot undo a tick and a refused tick needs no rollback.
 */
export function useStepTicks(serverTask) {
    const ticks = useTickStore((state) => state.ticks);

    const task = useMemo(() => {
        if (!serverTask) {
            return serverTask;
        }
        const ticksByStepId = new Map(ticks.map((tick) => [tick.stepId, tick]));
        return { ...serverTask, steps: serverTask.steps.map((step) => applyTick(step, ticksByStepId.get(step.id))) };
    }, [serverTask, ticks]);

    return {
        task,
        setStepDone: (step, done) => enqueueTick({ taskId: task.id, step, done }),
    };
}

/** The `stepsDone` of a list row, with unsent ticks. Ticks are made on the task screen, so their task is cached. */
export function useStepsDoneCount({ id, stepsDone }) {
    const hasUnsentTicks = useTickStore((state) => state.ticks.some(({ taskId }) => taskId === id));
    const { task } = useStepTicks(hasUnsentTicks ? queryClient.getQueryData(queryKeys.task(id)) : undefined);
    return task ? task.steps.filter(({ done }) => done).length : stepsDone;
}

export function useUnsentTickCount() {
    return useTickStore((state) => state.ticks.length);
}
