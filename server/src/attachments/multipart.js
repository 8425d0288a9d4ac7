import path from 'node:path';
import { promisify } from 'node:util';
import { MAX_FILE_SIZE_BYTES } from '@countersign/domain/attachments/constants.js';
import { FILE_REFUSALS } from '@countersign/domain/attachments/guards.js';
import { uploadFieldsSchema } from '@countersign/domain/attachments/schemas.js';
import { DomainError } from '@countersign/domain/errors.js';
import { parseInput } from '@countersign/domain/schemas.js';
import { ATTACHMENT_KINDS } from '@countersign/domain/tasks/constants.js';
import multer from 'multer';
import { HTTP_REFUSALS } from '../http/errors.js';
import { isStorageFailure } from '../storage/fileStorage.js';

const IDLE_TIMEOUT_MS = 15_000;
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
// Most clients read no response until they have sent the whole body, so a refused body is drained up to this size.
const MAX_DRAINED_BYTES = 3 * MAX_FILE_SIZE_BYTES;
const FORM_LIMITS = { fileSize: MAX_FILE_SIZE_BYTES, files: 1, fields: 8, fieldSize: 4096, fieldNestingDepth: 0 };

const REFUSAL_BY_MULTER_CODE = {
    LIMIT_FILE_SIZE: FILE_REFUSALS.tooLarge,
    LIMIT_FILE_COUNT: FILE_REFUSALS.missing,
    LIMIT_UNEXPECTED_FILE: FILE_REFUSALS.missing,
};

function assertDeclaredSize(request, response) {
    const declaredBytes = Number(request.get('Content-Length') ?? 0);
    if (declaredBytes > MAX_DRAINED_BYTES) {
        response.setHeader('Connection', 'close');
    }
    if (declaredBytes > MAX_FILE_SIZE_BYTES + MAX_FORM_OVERHEAD_BYTES) {
        throw new DomainError(FILE_REFUSALS.tooLarge);
    }
}

/** A chunked body declares no size, and multer would drain it without limit. */
function pipeWithSizeLimit(request, parser) {
    let receivedBytes = 0;
    request.on('data', (chunk) => {
        receivedBytes += chunk.length;
        if (receivedBytes > MAX_DRAINED_BYTES) {
            request.destroy();
        }
    });
    request.pipe(parser);
}

function createFormParser({ filePath, checkKind }) {
    const upload = multer({
        defParamCharset: 'utf8',
        limits: FORM_LIMITS,
        streamHandler: pipeWithSizeLimit,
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
    return promisify(upload.single('file'));
}

function convertParserError(error) {
    if (error instanceof DomainError || isStorageFailure(error)) {
        return error;
    }
    return new DomainError(REFUSAL_BY_MULTER_CODE[error.code] ?? HTTP_REFUSALS.malformed);
}

/** Writes the request's `file` part to `filePath` and returns `{ kind, fileName }`. `checkKind` is a guard. */
export async function readUploadForm(request, response, { filePath, checkKind }) {
    assertDeclaredSize(request, response);
    // multer never calls back for a request that was aborted before it started.
    if (request.destroyed) {
        throw new DomainError(HTTP_REFUSALS.malformed);
    }
    const { socket } = request;
    socket.setTimeout(IDLE_TIMEOUT_MS);
    try {
        await createFormParser({ filePath, checkKind })(request, response);
    } catch (error) {
        throw convertParserError(error);
    } finally {
        socket.setTimeout(0);
    }
    if (!request.file) {
        throw new DomainError(FILE_REFUSALS.missing);
    }
    return parseInput(uploadFieldsSchema, { fileName: request.file.originalname, ...request.body });
}
