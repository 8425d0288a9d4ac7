import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { getApiUrl } from '../constants/config';
import { createWatchdog } from '../utils/watchdog';
import { ApiError, createResponseError } from './ApiError';
import { markServerReachable, reportRequestFailure } from './connectivity';

export const REQUEST_TIMEOUT_MS = 15_000;

export const axiosInstance = createAxios({ validateStatus: null });

function createTransportError(error, callerSignal) {
    if (callerSignal?.aborted) {
        return new ApiError({ code: 'cancelled' });
    }
    if (!isAxiosError(error)) {
        return error;
    }
    reportRequestFailure();
    // The axios error is not attached as `cause`: it holds the request's token and body.
    return new ApiError({ code: isCancel(error) ? 'timeout' : 'network' });
}

/** A failed download delivers its JSON error body as bytes. */
function readErrorBody({ data, config }) {
    if (config.responseType !== 'arraybuffer') {
        return data;
    }
    try {
        return JSON.parse(new TextDecoder().decode(data));
    } catch {
        return null;
    }
}

function parseResponseBody(schema, body) {
    const result = schema.safeParse(body);
    if (!result.success) {
        throw new ApiError({ code: 'invalid_response', cause: result.error });
    }
    return result.data;
}

/**
 * Sends one request and resolves with the response body, validated by `schema` if given. Rejects with ApiError.
 * With `onProgress(fraction)`, each progress event restarts the timeout, so a transfer may take any time in total.
 */
export async function sendRequest({ schema, accessToken, idempotencyKey, signal, onProgress, ...axiosConfig }) {
    // Android reports an expired XMLHttpRequest timeout as a network error, so axios's `timeout` is not used.
    const watchdog = createWatchdog(REQUEST_TIMEOUT_MS, signal);
    const progressOptionName = axiosConfig.data ? 'onUploadProgress' : 'onDownloadProgress';

    function handleProgress({ progress = 0 }) {
        watchdog.reset();
        onProgress(progress);
    }

    let response;
    try {
        response = await axiosInstance.request({
            ...axiosConfig,
            [progressOptionName]: onProgress && handleProgress,
            signal: watchdog.signal,
            baseURL: getApiUrl(),
            headers: {
                Authorization: accessToken && `Bearer ${accessToken}`,
                'Idempotency-Key': idempotencyKey,
            },
        });
    } catch (error) {
        throw createTransportError(error, signal);
    } finally {
        watchdog.stop();
    }

    if (response.status >= 500) {
        reportRequestFailure();
    } else {
        markServerReachable();
    }
    if (response.status >= 400) {
        throw createResponseError(response.status, readErrorBody(response));
    }
    return schema ? parseResponseBody(schema, response.data) : response.data;
}
