import { createFieldError, DomainError } from '../errors.js';
import { isActiveManager } from '../roles.js';
import { wasEverAssignee } from './access.js';
import { TASK_REFUSALS } from './refusals.js';
import { createStage, reassignStage } from './stages.js';
import { getChainUserIds, getNamedApproverId, isPending, wasEverSubmitted } from './state.js';

function createChainError(code, message) {
    return createFieldError('approverIds', code, message);
}

/** Whether `editor` may name themselves as an approver. Holding a stage as deputy gives no such right. */
export function canJoinChain(task, editor) {
    return !wasEverSubmitted(task) || task.stages.map(getNamedApproverId).includes(editor.id);
}

function assertEligibleApprover(task, approverId, actor) {
    const person = task.people[approverId];
    if (!person || !isActiveManager(person)) {
        throw createChainError('approver_ineligible', 'Approvers must be active managers or administrators.');
    }
    if (approverId === actor.id && !canJoinChain(task, actor)) {
        throw createChainError('approver_is_editor', "You can't add yourself once the task has been submitted.");
    }
}

function buildStage(task, approverId, index, { actor, now, createId }) {
    const stage = task.stages[index];
    // A covered stage is unchanged whether the input names its approver or the deputy.
    if (stage && getChainUserIds([stage]).includes(approverId)) {
        return stage;
    }
    if (stage && !isPending(stage)) {
        throw new DomainError(TASK_REFUSALS.stageDecided);
    }
    assertEligibleApprover(task, approverId, actor);
    return stage
        ? reassignStage(stage, { approverId, now })
        : createStage({ id: createId(), taskId: task.id, order: index + 1, approverId });
}

export function setApprovers(task, approverIds, command) {
    if (wasEverSubmitted(task) && approverIds.length < task.stages.length) {
        throw createChainError(
            'stage_removed',
            'Once a task has been submitted, approvers can only be replaced or added.',
        );
    }
    const stages = approverIds.map((approverId, index) => buildStage(task, approverId, index, command));
    return { ...task, stages };
}

/** Checks what depends on both the assignees and the chain, after both are set. */
export function assertValidChain(task) {
    const chainUserIds = getChainUserIds(task.stages);
    const duplicateId = chainUserIds.find((id, index) => chainUserIds.indexOf(id) !== index);
    if (duplicateId) {
        throw createChainError('approver_repeated', `${task.people[duplicateId].fullName} is already in the chain.`);
    }
    const assigneeId = chainUserIds.find((id) => wasEverAssignee(task, id));
    if (assigneeId) {
        const { fullName } = task.people[assigneeId];
        throw createChainError('approver_is_assignee', `${fullName} can't both work on this task and approve it.`);
    }
}
