import { canJoinChain } from '@countersign/domain/tasks/chain.js';
import { TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { TASK_REFUSALS } from '@countersign/domain/tasks/refusals.js';
import { isPending, wasEverSubmitted } from '@countersign/domain/tasks/state.js';

/** What the task form restricts, by field name. `reason` is shown to the user, and is null without a lock. */
export const NO_LOCKS = {
    steps: { reason: null },
    assigneeIds: { reason: null, fixedIds: [], maxCount: TASK_LIMITS.maxAssigneeCount },
    approverIds: { reason: null, fixedCount: 0, minCount: 0, excludedIds: [] },
    isPerAssignee: { reason: null },
};

function getAssigneeLock(task) {
    if (task.status !== 'submitted') {
        return NO_LOCKS.assigneeIds;
    }
    return {
        reason: TASK_REFUSALS.assigneesLocked.message,
        fixedIds: task.assigneeIds.filter((id) => task.people[id].active),
        maxCount: task.assigneeIds.length,
    };
}

function getApproverLock(task, user) {
    const excludedIds = [...task.assigneeIds, ...task.formerAssigneeIds];
    if (!wasEverSubmitted(task)) {
        return { ...NO_LOCKS.approverIds, excludedIds };
    }
    return {
        reason: 'This task has been submitted, so you can only add approvers or replace those who have not decided.',
        fixedCount: task.stages.filter((stage) => !isPending(stage)).length,
        minCount: task.stages.length,
        excludedIds: canJoinChain(task, user) ? excludedIds : [...excludedIds, user.id],
    };
}

export function getEditLocks(task, user) {
    return {
        ...NO_LOCKS,
        steps: { reason: task.status === 'submitted' ? TASK_REFUSALS.stepsLocked.message : null },
        assigneeIds: getAssigneeLock(task),
        approverIds: getApproverLock(task, user),
    };
}

/**
 * `unconfirmedValues` were sent and the outcome is unknown, so their tasks may exist. A retry can edit those tasks and add
 * more, but would orphan them if the mode changed or one of their assignees were dropped.
 */
export function getRetryLocks(unconfirmedValues) {
    const reason = 'Your last try may have gone through, so this is fixed until you have saved.';
    const locks = { ...NO_LOCKS, isPerAssignee: { reason } };
    if (!unconfirmedValues.isPerAssignee) {
        return locks;
    }
    return { ...locks, assigneeIds: { ...NO_LOCKS.assigneeIds, fixedIds: unconfirmedValues.assigneeIds } };
}
