import { assertAllowed, DomainError } from '../errors.js';
import { logActivity } from './activity.js';
import { checkAddAttachment, checkRemoveAttachment } from './guards.js';
import { TASK_REFUSALS } from './refusals.js';

/** `input` is `{ id, kind, fileName, mimeType, sizeBytes, storageKey }`. A repeated id is a retry, and changes nothing. */
export function addAttachment(task, command) {
    const { actor, input, now } = command;
    if (task.attachments.some(({ id }) => id === input.id)) {
        return task;
    }
    assertAllowed(checkAddAttachment(task, actor, input.kind));
    // A reference added after a rejection is first reviewed in the next round.
    const round = task.status === 'rejected' ? task.round + 1 : task.round;
    const attachment = { ...input, taskId: task.id, uploaderId: actor.id, round, createdAt: now };
    const entry = { action: 'attachment_added', details: { fileName: input.fileName, kind: input.kind } };
    return logActivity({ ...task, attachments: [...task.attachments, attachment] }, command, entry);
}

export function removeAttachment(task, command) {
    const attachment = task.attachments.find(({ id }) => id === command.input.attachmentId);
    if (!attachment) {
        throw new DomainError(TASK_REFUSALS.notFound);
    }
    assertAllowed(checkRemoveAttachment(task, command.actor, attachment.kind));
    const attachments = task.attachments.filter(({ id }) => id !== attachment.id);
    const entry = { action: 'attachment_removed', details: { fileName: attachment.fileName, kind: attachment.kind } };
    return logActivity({ ...task, attachments }, command, entry);
}
