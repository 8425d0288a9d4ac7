import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from './constants.js';
import { getExtension } from './fileNames.js';
import { findTypeByExtension, findTypeByMimeType } from './fileTypes.js';

export const FILE_REFUSALS = {
    missing: { kind: 'invalid', code: 'file_missing', message: 'Choose one file to upload.' },
    empty: { kind: 'invalid', code: 'file_empty', message: 'This file is empty.' },
    tooLarge: {
        kind: 'tooLarge',
        code: 'file_too_large',
        message: `This file is too large. The size limit is ${MAX_FILE_SIZE_MB} MB.`,
    },
    typeNotAllowed: {
        kind: 'invalid',
        code: 'file_type_not_allowed',
        message: "This type of file isn't allowed. Choose an image, a PDF or an office document.",
    },
    noThumbnail: { kind: 'notFound', code: 'no_thumbnail', message: 'There is no preview of this file.' },
    storageUnavailable: {
        kind: 'unavailable',
        code: 'storage_unavailable',
        message: 'File storage is unavailable. Try again shortly, and contact support if this continues.',
    },
};

export function checkFileSize(sizeBytes) {
    if (sizeBytes === 0) return FILE_REFUSALS.empty;
    return sizeBytes > MAX_FILE_SIZE_BYTES ? FILE_REFUSALS.tooLarge : null;
}

function checkClaimedType({ fileName, mimeType }) {
    const extension = getExtension(fileName);
    const isUnknown = !extension && (!mimeType || mimeType === 'application/octet-stream');
    const isAllowed = findTypeByExtension(extension) ?? findTypeByMimeType(mimeType);
    return isAllowed || isUnknown ? null : FILE_REFUSALS.typeNotAllowed;
}

/** The check before sending. It knows only the name and claimed type, and leaves a file with neither to the server. */
export function checkPickedFile({ fileName, mimeType, sizeBytes }) {
    return checkFileSize(sizeBytes) ?? checkClaimedType({ fileName, mimeType });
}
