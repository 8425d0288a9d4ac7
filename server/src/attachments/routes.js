import { FILE_REFUSALS } from '@countersign/domain/attachments/guards.js';
import { thumbnailQuerySchema, uploadFormSchema } from '@countersign/domain/attachments/schemas.js';
import { DomainError } from '@countersign/domain/errors.js';
import { attachmentResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { getIdempotencyKey } from '../http/idempotency.js';
import { serializeError } from '../http/logging.js';
import { isStorageFailure } from '../storage/fileStorage.js';
import { createAttachment, deleteAttachment } from './commands.js';
import { sendContent, sendThumbnail } from './downloads.js';
import { readUploadForm } from './multipart.js';
import { getAttachment } from './queries.js';

/** A route that answers 503 when the file system fails. */
function defineStorageRoute({ handle, ...route }) {
    return {
        ...route,
        async handle(context, input) {
            try {
                return await handle(context, input);
            } catch (error) {
                if (!isStorageFailure(error)) {
                    throw error;
                }
                context.logger.error({ error: serializeError(error) }, 'File operation in STORAGE_DIR failed');
                throw new DomainError(FILE_REFUSALS.storageUnavailable);
            }
        },
    };
}

export const attachmentRoutes = [
    defineStorageRoute({
        method: 'post',
        path: '/tasks/:id/attachments',
        summary: 'Upload a result or a reference',
        isIdempotent: true,
        multipart: uploadFormSchema,
        status: 201,
        response: attachmentResponseSchema,
        handle: (context, { actor, params, request, response }) =>
            createAttachment(context, {
                taskId: params.id,
                actor,
                idempotencyKey: getIdempotencyKey(request),
                receiveFile: (options) => readUploadForm(request, response, options),
            }),
    }),
    defineStorageRoute({
        method: 'get',
        path: '/attachments/:id/content',
        summary: 'Download a file',
        responseType: '*/*',
        async handle(context, { actor, params, response }) {
            await sendContent(context, await getAttachment(context, actor, params.id), response);
        },
    }),
    defineStorageRoute({
        method: 'get',
        path: '/attachments/:id/thumbnail',
        summary: 'Download a scaled copy of an image',
        query: thumbnailQuerySchema,
        responseType: 'image/jpeg',
        async handle(context, { actor, params, query, response }) {
            const attachment = await getAttachment(context, actor, params.id);
            await sendThumbnail(context, { attachment, size: query.size }, response);
        },
    }),
    {
        method: 'delete',
        path: '/attachments/:id',
        summary: 'Remove a file',
        handle: (context, { actor, params }) => deleteAttachment(context, { attachmentId: params.id, actor }),
    },
];
