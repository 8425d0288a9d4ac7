// Values derived from a task, for the server and the screens.
import { CLOSED_STATUSES } from './constants.js';

export function isOpen(task) {
    return !CLOSED_STATUSES.includes(task.status);
}

/** `now` is a Date, a timestamp or epoch milliseconds. */
export function isOverdue(task, now) {
    return isOpen(task) && new Date(task.deadline) < new Date(now);
}

export function wasEverSubmitted(task) {
    return task.submittedAt !== null;
}

/** The stage that awaits a decision, or null if the task is not submitted. */
export function getCurrentStage(task) {
    return task.status === 'submitted' ? task.stages[task.currentStage - 1] : null;
}

export function isPending(stage) {
    return stage.decision === 'pending';
}

/** The approver named in the chain, also while a deputy holds the stage. */
export function getNamedApproverId(stage) {
    return stage.coveringForId ?? stage.approverId;
}

/** Everyone in the chain: named approvers and the deputies who hold their stages. */
export function getChainUserIds(stages) {
    return stages.flatMap((stage) => [stage.approverId, stage.coveringForId]).filter(Boolean);
}

export function countRemainingSteps(task) {
    return task.steps.filter((step) => !step.done).length;
}

/** The rejection that the assignees are reworking, or null. */
export function getActiveRejection(task) {
    const isInRework = task.status === 'rejected' || (task.status === 'in_progress' && task.round > 1);
    return isInRework ? task.decisions.at(-1) : null;
}

export function isNewSinceLastRound(task, attachment) {
    return task.round > 1 && attachment.round === task.round;
}
