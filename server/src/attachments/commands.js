import { stat } from 'node:fs/promises';
import { checkFileSize, FILE_REFUSALS } from '@countersign/domain/attachments/guards.js';
import { assertAllowed, DomainError } from '@countersign/domain/errors.js';
import { addAttachment, removeAttachment } from '@countersign/domain/tasks/attachments.js';
import { checkAddAttachment } from '@countersign/domain/tasks/guards.js';
import { isConnectionFailure } from '../db/database.js';
import { deriveRecordId } from '../http/idempotency.js';
import { serializeError } from '../http/logging.js';
import { runTaskAction } from '../tasks/commands.js';
import { getParentTaskId, getTask } from '../tasks/queries.js';
import { detectFileType } from './contentDetection.js';

function findAttachment(task, attachmentId) {
    return task.attachments.find(({ id }) => id === attachmentId);
}

/** Returns the `{ sizeBytes, mimeType }` of the file at `filePath`, or throws if either is not allowed. */
export async function inspectFile(filePath, fileName) {
    const { size: sizeBytes } = await stat(filePath);
    assertAllowed(checkFileSize(sizeBytes));
    const fileType = await detectFileType(filePath, fileName);
    if (!fileType) {
        throw new DomainError(FILE_REFUSALS.typeNotAllowed);
    }
    return { sizeBytes, mimeType: fileType.mimeType };
}

/** A failure here must not change the outcome of the request. The sweep finishes what is left pending. */
async function finishUpload({ storage, logger }, upload, isReferenced) {
    try {
        await storage.finishUpload(upload, { isReferenced });
    } catch (error) {
        logger.warn({ error: serializeError(error), storageKey: upload.storageKey }, 'Upload left pending');
    }
}

/**
 * Stores a file and adds its record to the task. `receiveFile({ filePath, checkKind })` writes the file and resolves
 * to `{ kind, fileName }`. It is not called if the task is hidden from `actor`, or if `idempotencyKey` was used before.
 */
export async function createAttachment(context, { taskId, actor, idempotencyKey, receiveFile }) {
    const id = deriveRecordId(idempotencyKey, 'attachment', actor.id, taskId);
    const task = await getTask(context, actor, taskId);
    const existingAttachment = findAttachment(task, id);
    if (existingAttachment) {
        return existingAttachment;
    }

    const upload = await context.storage.beginUpload(context.getNow());
    const { storageKey } = upload;
    try {
        const filePath = context.storage.getFilePath(storageKey);
        const fields = await receiveFile({ filePath, checkKind: (kind) => checkAddAttachment(task, actor, kind) });
        const input = { id, storageKey, ...fields, ...(await inspectFile(filePath, fields.fileName)) };
        await context.storage.syncFile(storageKey);
        const updatedTask = await runTaskAction(context, { taskId, actor, action: addAttachment, input });
        const attachment = findAttachment(updatedTask, id);
        // The keys differ if a concurrent attempt with the same `idempotencyKey` committed first.
        await finishUpload(context, upload, attachment.storageKey === storageKey);
        return attachment;
    } catch (error) {
        // After a connection failure the commit may have succeeded, so the sweep decides on the file.
        if (!isConnectionFailure(error)) {
            await finishUpload(context, upload, false);
        }
        throw error;
    }
}

export async function deleteAttachment(context, { attachmentId, actor }) {
    const taskId = await getParentTaskId(context.models.Attachment, attachmentId);
    await runTaskAction(context, { taskId, actor, action: removeAttachment, input: { attachmentId } });
}
