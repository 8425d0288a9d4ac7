import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { getApiUrl } from '../constants/config';
import { ApiError, createResponseError } from './ApiError';
import { markServerReachable, reportRequestFailure } from './connectivity';

export const REQUEST_TIMEOUT_MS = 15_000;

export const axiosInstance = createAxios({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
});

function createTransportError(error) {
    if (isCancel(error)) {
        return new ApiError({ code: 'cancelled' });
    }
    if (!isAxiosError(error)) {
        return error;
    }
    reportRequestFailure();
    // The axios error is not attached as `cause`: it holds the request's token and body.
    return new ApiError({ code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' });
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

/** Sends one request and resolves with the response body, validated by `schema` if given. Rejects with ApiError. */
export async function sendRequest({ schema, accessToken, idempotencyKey, headers, ...axiosConfig }) {
    let response;
    try {
        response = await axiosInstance.request({
            ...axiosConfig,
            baseURL: getApiUrl(),
            headers: {
                ...headers,
                Authorization: accessToken && `Bearer ${accessToken}`,
                'Idempotency-Key': idempotencyKey,
            },
        });
    } catch (error) {
        throw createTransportError(error);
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
