import { openFile, shareFile } from '../utils/deviceFiles';
import { createWatchdog } from '../utils/watchdog';
import { runWithAccessToken } from './accessToken';
import { ApiError } from './ApiError';
import { reportRequestFailure } from './connectivity';
import { REQUEST_TIMEOUT_MS, sendRequest } from './http';

/** A transfer may take any time in total. It times out after REQUEST_TIMEOUT_MS without progress. */
function transferFile({ signal, onProgress, ...request }) {
    return runWithAccessToken(async ({ accessToken }) => {
        const watchdog = createWatchdog(REQUEST_TIMEOUT_MS, signal);
        const handleProgress = ({ progress = 0 }) => {
            watchdog.reset();
            onProgress?.(progress);
        };
        const progressOptions = request.data
            ? { onUploadProgress: handleProgress }
            : { onDownloadProgress: handleProgress };

        try {
            return await sendRequest({
                ...request,
                ...progressOptions,
                accessToken,
                timeout: 0,
                signal: watchdog.signal,
            });
        } catch (error) {
            if (error.code === 'cancelled' && !signal?.aborted) {
                reportRequestFailure();
                throw new ApiError({ code: 'timeout' });
            }
            throw error;
        } finally {
            watchdog.stop();
        }
    });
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
