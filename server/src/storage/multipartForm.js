import { promisify } from 'node:util';
import { DomainError } from '@countersign/domain/errors.js';
import multer from 'multer';
import { HTTP_REFUSALS } from '../http/errors.js';
import { isStorageFailure } from './fileStorage.js';

const IDLE_TIMEOUT_MS = 15_000;
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
// Most clients read no response until they have sent the whole body, so a refused body is drained up to this size.
const MAX_DRAINED_BYTES = 60 * 1024 * 1024;
const FORM_LIMITS = { files: 1, fields: 8, fieldSize: 4096, fieldNestingDepth: 0 };

function assertDeclaredSize(request, response, { maxFileSizeBytes, refusals }) {
    const declaredBytes = Number(request.get('Content-Length') ?? 0);
    if (declaredBytes > MAX_DRAINED_BYTES) {
        response.setHeader('Connection', 'close');
    }
    if (declaredBytes > maxFileSizeBytes + MAX_FORM_OVERHEAD_BYTES) {
        throw new DomainError(refusals.tooLarge);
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

function createFormParser({ maxFileSizeBytes, storage, fileFilter }) {
    const limits = { ...FORM_LIMITS, fileSize: maxFileSizeBytes };
    const upload = multer({ defParamCharset: 'utf8', limits, streamHandler: pipeWithSizeLimit, storage, fileFilter });
    return promisify(upload.single('file'));
}

function convertParserError(error, { tooLarge, missing }) {
    if (error instanceof DomainError || isStorageFailure(error)) {
        return error;
    }
    const refusalByCode = { LIMIT_FILE_SIZE: tooLarge, LIMIT_FILE_COUNT: missing, LIMIT_UNEXPECTED_FILE: missing };
    return new DomainError(refusalByCode[error.code] ?? HTTP_REFUSALS.malformed);
}

/**
 * Reads a form with one `file` part, and returns multer's `file` and the text `fields`. `options` holds
 * `maxFileSizeBytes`, `refusals` (`{ tooLarge, missing }`), and multer's `storage` and optional `fileFilter`.
 */
export async function readMultipartForm(request, response, options) {
    assertDeclaredSize(request, response, options);
    // multer never calls back for a request that was aborted before it started.
    if (request.destroyed) {
        throw new DomainError(HTTP_REFUSALS.malformed);
    }
    const { socket } = request;
    socket.setTimeout(IDLE_TIMEOUT_MS);
    try {
        await createFormParser(options)(request, response);
    } catch (error) {
        throw convertParserError(error, options.refusals);
    } finally {
        socket.setTimeout(0);
    }
    if (!request.file) {
        throw new DomainError(options.refusals.missing);
    }
    return { file: request.file, fields: request.body };
}
