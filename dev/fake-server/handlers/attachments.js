import { addAttachment, removeAttachment } from '@countersign/domain/tasks/attachments.js';
import { checkAddAttachment } from '@countersign/domain/tasks/guards.js';
import { inspectFile } from '@countersign/server/src/attachments/commands.js';
import { sendContent, sendThumbnail } from '@countersign/server/src/attachments/downloads.js';
import { readUploadForm } from '@countersign/server/src/attachments/multipart.js';
import { deriveRecordId, getIdempotencyKey } from '@countersign/server/src/http/idempotency.js';
import { findParentTaskId, getVisibleTask, runTaskAction } from '../taskCommands.js';

function getAttachment(context, actor, attachmentId) {
    const task = getVisibleTask(context, actor, findParentTaskId(context, 'attachments', attachmentId));
    return task.attachments.find(({ id }) => id === attachmentId);
}

export const attachmentHandlers = {
    'POST /tasks/:id/attachments': async (context, { actor, params, request, response }) => {
        const task = getVisibleTask(context, actor, params.id);
        const id = deriveRecordId(getIdempotencyKey(request), 'attachment', actor.id, task.id);
        const { storageKey } = await context.storage.beginUpload(context.getNow());
        const filePath = context.storage.getFilePath(storageKey);
        const checkKind = (kind) => checkAddAttachment(task, actor, kind);
        const fields = await readUploadForm(request, response, { filePath, checkKind });
        const input = { id, storageKey, ...fields, ...(await inspectFile(filePath, fields.fileName)) };
        runTaskAction(context, { taskId: task.id, actor, action: addAttachment, input });
        return getAttachment(context, actor, id);
    },

    'GET /attachments/:id/content': (context, { actor, params, response }) =>
        sendContent(context, getAttachment(context, actor, params.id), response),

    'GET /attachments/:id/thumbnail': (context, { actor, params, query, response }) =>
        sendThumbnail(context, { attachment: getAttachment(context, actor, params.id), size: query.size }, response),

    'DELETE /attachments/:id': (context, { actor, params }) => {
        const taskId = findParentTaskId(context, 'attachments', params.id);
        runTaskAction(context, { taskId, actor, action: removeAttachment, input: { attachmentId: params.id } });
    },
};
