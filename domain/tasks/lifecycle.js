import { assertAllowed, DomainError } from '../errors.js';
import { moveToStatus } from './activity.js';
import { checkCancel, checkStart, checkSubmit, checkTick, checkVersion } from './guards.js';
import { TASK_REFUSALS } from './refusals.js';
import { advanceToStage, resetStage } from './stages.js';

function beginNextRound(task) {
    return { ...task, round: task.round + 1, currentStage: 0, stages: task.stages.map(resetStage) };
}

export function startTask(task, command) {
    assertAllowed(checkStart(task, command.actor) ?? checkVersion(task, command.input.version));
    const currentRound = task.status === 'rejected' ? beginNextRound(task) : task;
    const startedTask = { ...currentRound, startedAt: task.startedAt ?? command.now };
    return moveToStatus(startedTask, command, { action: 'started', status: 'in_progress' });
}

export function tickStep(task, { actor, input, now }) {
    const targetStep = task.steps.find((step) => step.id === input.stepId);
    if (!targetStep) {
        throw new DomainError(TASK_REFUSALS.notFound);
    }
    assertAllowed(checkTick(task, actor));
    if (targetStep.done === input.done) {
        return task;
    }
    const tick = input.done
        ? { done: true, doneBy: actor.id, doneAt: now }
        : { done: false, doneBy: null, doneAt: null };
    return { ...task, steps: task.steps.map((step) => (step === targetStep ? { ...step, ...tick } : step)) };
}

export function submitTask(task, command) {
    assertAllowed(checkSubmit(task, command.actor) ?? checkVersion(task, command.input.version));
    const submittedTask = advanceToStage({ ...task, submittedAt: command.now }, 1, command.now);
    return moveToStatus(submittedTask, command, { action: 'submitted', status: 'submitted' });
}

export function cancelTask(task, command) {
    assertAllowed(checkCancel(task, command.actor) ?? checkVersion(task, command.input.version));
    return moveToStatus({ ...task, extensionRequest: null }, command, { action: 'cancelled', status: 'cancelled' });
}
