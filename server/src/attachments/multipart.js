import path from 'node:path';
import { MAX_FILE_SIZE_BYTES } from '@countersign/domain/attachments/constants.js';
import { FILE_REFUSALS } from '@countersign/domain/attachments/guards.js';
import { uploadFieldsSchema } from '@countersign/domain/attachments/schemas.js';
import { DomainError } from '@countersign/domain/errors.js';
import { parseInput } from '@countersign/domain/schemas.js';
import { ATTACHMENT_KINDS } from '@countersign/domain/tasks/constants.js';
import multer from 'multer';
import { readMultipartForm } from '../storage/multipartForm.js';

/** Writes the request's `file` part to `filePath` and returns `{ kind, fileName }`. `checkKind` is a guard. */
export async function readUploadForm(request, response, { filePath, checkKind }) {
    const { file, fields } = await readMultipartForm(request, response, {
        maxFileSizeBytes: MAX_FILE_SIZE_BYTES,
        refusals: FILE_REFUSALS,
        storage: multer.diskStorage({
            destination: (_request, _file, callback) => callback(null, path.dirname(filePath)),
            filename: (_request, _file, callback) => callback(null, path.basename(filePath)),
        }),
        // `body` holds the fields that came before the file.
        fileFilter({ body }, _file, callback) {
            const refusal = ATTACHMENT_KINDS.includes(body.kind) ? checkKind(body.kind) : null;
            callback(refusal && new DomainError(refusal), !refusal);
        },
    });
    return parseInput(uploadFieldsSchema, { fileName: file.originalname, ...fields });
}
