// Each guard returns a refusal or null. The server throws the refusal; the app uses it to choose buttons and hints.
import { canManage } from '../roles.js';
import { formatCount } from '../text.js';
import { canActAsCreator, canDecideExtension, getReplaceableAssigneeIds, isAssignee } from './access.js';
import { TASK_LIMITS } from './constants.js';
import { TASK_REFUSALS } from './refusals.js';
import { countRemainingSteps, getCurrentStage, isOpen, isPending } from './state.js';

const REFUSAL_BY_STATUS = {
    assigned: TASK_REFUSALS.notStarted,
    rejected: TASK_REFUSALS.notStarted,
    in_progress: TASK_REFUSALS.alreadyStarted,
    submitted: TASK_REFUSALS.underReview,
    approved: TASK_REFUSALS.approved,
    cancelled: TASK_REFUSALS.cancelled,
};

function checkOpen(task) {
    return isOpen(task) ? null : REFUSAL_BY_STATUS[task.status];
}

function checkAssigneeAction(task, actor, allowedStatuses) {
    if (!isAssignee(task, actor)) return TASK_REFUSALS.notAssignee;
    return allowedStatuses.includes(task.status) ? null : REFUSAL_BY_STATUS[task.status];
}

function checkCreatorAction(task, actor) {
    return canActAsCreator(task, actor) ? checkOpen(task) : TASK_REFUSALS.notCreator;
}

/** A request without a `version` passes. */
export function checkVersion(task, version) {
    return (version ?? task.version) === task.version ? null : TASK_REFUSALS.staleVersion;
}

export function checkStart(task, actor) {
    return checkAssigneeAction(task, actor, ['assigned', 'rejected']);
}

export function checkTick(task, actor) {
    return checkAssigneeAction(task, actor, ['in_progress']);
}

function checkWorkComplete(task) {
    const remainingCount = countRemainingSteps(task);
    if (remainingCount > 0) {
        const message = `Steps are incomplete: ${formatCount(remainingCount, 'step')} left before you can submit.`;
        return { kind: 'invalid', code: 'steps_incomplete', message };
    }
    return task.attachments.some(({ kind }) => kind === 'result') ? null : TASK_REFUSALS.resultMissing;
}

export function checkSubmit(task, actor) {
    return checkAssigneeAction(task, actor, ['in_progress']) ?? checkWorkComplete(task);
}

export function checkCancel(task, actor) {
    return checkCreatorAction(task, actor);
}

export function checkEdit(task, actor) {
    return checkCreatorAction(task, actor);
}

export function checkReplaceAssignee(task, actor) {
    return getReplaceableAssigneeIds(task, actor).length > 0 ? checkOpen(task) : TASK_REFUSALS.notCreator;
}

export function checkDelete(task, actor) {
    if (task.createdBy !== actor.id || !canManage(actor)) return TASK_REFUSALS.notCreator;
    return task.decisions.some(({ decision }) => decision === 'approved') ? TASK_REFUSALS.approvalRecorded : null;
}

export function checkDecide(task, actor, stage = getCurrentStage(task)) {
    if (!canManage(actor) || (stage && stage.approverId !== actor.id)) return TASK_REFUSALS.notCurrentApprover;
    if (task.status !== 'submitted') return checkOpen(task) ?? TASK_REFUSALS.notSubmitted;
    if (!isPending(stage)) return TASK_REFUSALS.stageDecided;
    return stage.order === task.currentStage ? null : TASK_REFUSALS.notCurrentApprover;
}

export function checkRemoveAttachment(task, actor, kind) {
    return kind === 'result' ? checkAssigneeAction(task, actor, ['in_progress']) : checkCreatorAction(task, actor);
}

export function checkAddAttachment(task, actor, kind) {
    const isFull = task.attachments.length >= TASK_LIMITS.maxAttachmentCount;
    return checkRemoveAttachment(task, actor, kind) ?? (isFull ? TASK_REFUSALS.tooManyAttachments : null);
}

export function checkComment(task) {
    const commentCount = task.activity.filter(({ action }) => action === 'commented').length;
    return commentCount >= TASK_LIMITS.maxCommentCount ? TASK_REFUSALS.tooManyComments : null;
}

export function checkRequestExtension(task, actor) {
    if (!isAssignee(task, actor)) return TASK_REFUSALS.notAssignee;
    return checkOpen(task) ?? (task.extensionRequest ? TASK_REFUSALS.extensionPending : null);
}

export function checkDecideExtension(task, actor) {
    if (!canDecideExtension(task, actor)) return TASK_REFUSALS.notExtensionDecider;
    return checkOpen(task) ?? (task.extensionRequest ? null : TASK_REFUSALS.extensionDecided);
}
