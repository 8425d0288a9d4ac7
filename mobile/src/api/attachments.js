import { getDownloadName } from '@countersign/domain/attachments/fileNames.js';
import { hasThumbnail } from '@countersign/domain/attachments/fileTypes.js';
import { attachmentResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';

import { apiClient } from './client';
import { openRemoteFile, uploadFile } from './files';
import { invalidateAffectedQueries } from './invalidation';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

function updateCachedAttachments(taskId, update) {
    queryClient.setQueryData(
        queryKeys.task(taskId),
        (task) => task && { ...task, attachments: update(task.attachments) },
    );
    invalidateAffectedQueries('task', taskId);
}

/** `file` is a result of utils/filePicker. `options` are those of uploadFile. */
export async function uploadAttachment({ taskId, kind, file }, options) {
    const form = new FormData();
    // The kind goes first, so that the server can refuse the file without storing it.
    form.append('kind', kind);
    form.append('fileName', file.fileName);
    form.append('file', file.formPart);

    const schema = attachmentResponseSchema;
    const attachment = await uploadFile(`/tasks/${taskId}/attachments`, form, { ...options, schema });
    // A live update may have added the record already.
    updateCachedAttachments(taskId, (attachments) => [
        ...attachments.filter(({ id }) => id !== attachment.id),
        attachment,
    ]);
}

export async function removeAttachment({ taskId, attachmentId }) {
    await apiClient.delete(`/attachments/${attachmentId}`);
    updateCachedAttachments(taskId, (attachments) => attachments.filter(({ id }) => id !== attachmentId));
}

export function openAttachment(attachment) {
    const options = { fileName: getDownloadName(attachment), mimeType: attachment.mimeType };
    return openRemoteFile(`/attachments/${attachment.id}/content`, options);
}

/** The API path of a scaled copy in one of THUMBNAIL_SIZES, or null if the file's type has none. */
export function getThumbnailUrl(attachment, size) {
    return hasThumbnail(attachment) ? `/attachments/${attachment.id}/thumbnail?size=${size}` : null;
}
