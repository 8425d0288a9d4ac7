import { assertAllowed, createFieldError, DomainError } from '../errors.js';
import { logActivity } from './activity.js';
import { checkDecideExtension, checkRequestExtension } from './guards.js';
import { TASK_REFUSALS } from './refusals.js';

export function checkFutureDeadline(deadline, now) {
    if (new Date(deadline) > new Date(now)) {
        return null;
    }
    const message = 'Choose a deadline in the future.';
    return { kind: 'invalid', code: 'deadline_in_past', message, fields: { deadline: message } };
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
