import { promisify } from 'node:util';
import { DomainError } from '@countersign/domain/errors.js';
import { IMPORT_LIMITS, IMPORT_REFUSALS } from '@countersign/domain/people/importSchemas.js';
import multer from 'multer';
import { HTTP_REFUSALS } from '../../http/errors.js';

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
const FORM_LIMITS = { fileSize: IMPORT_LIMITS.maxFileSizeBytes, files: 1, fields: 0 };
const parseForm = promisify(multer({ storage: multer.memoryStorage(), limits: FORM_LIMITS }).single('file'));

async function readUploadedBytes(request, response) {
    if (Number(request.get('Content-Length')) > IMPORT_LIMITS.maxFileSizeBytes + MAX_FORM_OVERHEAD_BYTES) {
        throw new DomainError(IMPORT_REFUSALS.fileTooLarge);
    }
    try {
        await parseForm(request, response);
    } catch (error) {
        throw new DomainError(
            error.code === 'LIMIT_FILE_SIZE' ? IMPORT_REFUSALS.fileTooLarge : HTTP_REFUSALS.malformed,
        );
    }
    if (!request.file) {
        throw new DomainError(IMPORT_REFUSALS.missingFile);
    }
    return request.file.buffer;
}

/** Parses the request's `file` part. */
export async function readUploadedRecords(request, response) {
    const bytes = await readUploadedBytes(request, response);
    // Imported on demand, so that a serving process doesn't hold the CSV parser in memory.
    const { parseUserCsv } = await import('./csvFile.js');
    return parseUserCsv(bytes);
}
