import { assertAllowed, createFieldError, DomainError } from '../errors.js';
import { isAssignee } from './access.js';
import { logActivity } from './activity.js';
import { checkDecideExtension, checkRequestExtension } from './guards.js';
import { TASK_REFUSALS } from './refusals.js';

export function checkFutureDeadline(deadline, now) {
    return new Date(deadline) > new Date(now) ? null : TASK_REFUSALS.deadlineInPast;
}

function isPostponement({ action, details }) {
    if (action === 'edited') {
        return details.changes.some(({ field, from, to }) => field === 'deadline' && to > from);
    }
    return action === 'extension_granted';
}

/** Throws if the edit gives `actor` more time, directly or by returning them to a task that they left and postponed. */
export function assertOwnDeadlineKept(task, editedTask, actor) {
    if (editedTask.deadline > task.deadline && (isAssignee(task, actor) || isAssignee(editedTask, actor))) {
        const message = "You can't postpone your own deadline. Ask for more time instead.";
        throw createFieldError('deadline', 'own_deadline', message);
    }
    const isReturning =
        task.formerAssigneeIds.includes(actor.id) && !isAssignee(task, actor) && isAssignee(editedTask, actor);
    if (isReturning && task.activity.some((entry) => entry.actorId === actor.id && isPostponement(entry))) {
        const message = "You postponed this deadline, so you can't take the task back.";
        throw createFieldError('assigneeIds', 'own_deadline', message);
    }
}

export function requestExtension(task, command) {
    const { actor, input, now, createId } = command;
    const { deadline, reason } = input;
    assertAllowed(checkRequestExtension(task, actor) ?? checkFutureDeadline(deadline, now));
    if (deadline <= task.deadline) {
        throw createFieldError('deadline', 'deadline_not_later', 'Choose a time after the current deadline.');
    }
    const extensionRequest = { id: createId(), requestedBy: actor.id, requestedAt: now, deadline, reason };
    const entry = { action: 'extension_requested', details: { deadline, reason } };
    return logActivity({ ...task, extensionRequest }, command, entry);
}

export function decideExtension(task, command) {
    const { actor, input, now } = command;
    assertAllowed(checkDecideExtension(task, actor));
    if (input.requestId !== task.extensionRequest.id) {
        throw new DomainError(TASK_REFUSALS.extensionDecided);
    }
    const { deadline } = task.extensionRequest;
    const details = { deadline, previousDeadline: task.deadline };
    if (input.decision === 'declined') {
        return logActivity({ ...task, extensionRequest: null }, command, { action: 'extension_declined', details });
    }
    if (deadline <= now) {
        throw createFieldError('decision', 'extension_expired', 'The requested time has passed. Decline the request.');
    }
    return logActivity({ ...task, deadline, extensionRequest: null }, command, {
        action: 'extension_granted',
        details,
    });
}
