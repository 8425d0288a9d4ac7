import { IMPORT_LIMITS, IMPORT_REFUSALS } from '@countersign/domain/people/importSchemas.js';
import multer from 'multer';
import { readMultipartForm } from '../../storage/multipartForm.js';

/** Parses the request's `file` part. */
export async function readUploadedRecords(request, response) {
    const { file } = await readMultipartForm(request, response, {
        maxFileSizeBytes: IMPORT_LIMITS.maxFileSizeBytes,
        refusals: { tooLarge: IMPORT_REFUSALS.fileTooLarge, missing: IMPORT_REFUSALS.missingFile },
        storage: multer.memoryStorage(),
    });
    // Imported on demand, so that a serving process doesn't hold the CSV parser in memory.
    const { parseUserCsv } = await import('./csvFile.js');
    return parseUserCsv(file.buffer);
}
