import { openFile, shareFile } from '../utils/deviceFiles';
import { ApiError } from './ApiError';
import { sendAuthorizedRequest } from './client';

/** Always passes `onProgress`, so that a transfer times out only when it makes no progress. */
function transferFile({ onProgress = () => {}, ...request }) {
    return sendAuthorizedRequest({ ...request, onProgress });
}

/** Posts `formData`. `options`: `schema`, `idempotencyKey`, `signal`, `onProgress(fraction)`. */
export function uploadFile(url, formData, options) {
    return transferFile({ ...options, method: 'post', url, data: formData });
}

/** Resolves with the response as a Uint8Array. `options`: `params`, `signal`, `onProgress(fraction)`. */
export async function downloadBytes(url, options) {
    return new Uint8Array(await transferFile({ ...options, method: 'get', url, responseType: 'arraybuffer' }));
}

async function deliverRemoteFile(deliverFile, url, { fileName, mimeType, ...options }) {
    const bytes = await downloadBytes(url, options);
    try {
        await deliverFile({ bytes, fileName, mimeType });
    } catch (error) {
        throw new ApiError({ code: 'file_not_opened', cause: error });
    }
}

/** Downloads a file and opens it for reading. `options`: `fileName`, `mimeType` and those of downloadBytes. */
export function openRemoteFile(url, options) {
    return deliverRemoteFile(openFile, url, options);
}

/** Downloads a file and offers it in the share sheet. Takes the options of openRemoteFile. */
export function shareRemoteFile(url, options) {
    return deliverRemoteFile(shareFile, url, options);
}
