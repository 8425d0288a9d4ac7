import { AxiosError, CanceledError } from 'axios';

import { axiosInstance } from '../src/api/http';

export const CREDENTIALS = { sessionId: 'session-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

/**
 * Replaces the network below axios. `handleRequest({ method, url, body, accessToken, config })` returns or resolves with
 * `{ status?, body? }`. Returns the list of received requests.
 */
export function stubApi(handleRequest) {
    const requests = [];
    axiosInstance.defaults.adapter = async (config) => {
        const request = {
            method: config.method,
            url: config.url,
            body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
            accessToken: config.headers.Authorization?.replace('Bearer ', ''),
            config,
        };
        requests.push(request);
        const cancellation = new Promise((_resolve, reject) => {
            config.signal?.addEventListener('abort', () => reject(new CanceledError()));
        });
        const { status = 200, body } = await Promise.race([handleRequest(request), cancellation]);
        return { status, data: body, headers: {}, config };
    };
    return requests;
}

export function createErrorResponse(status, code = 'error', message = 'Refused.') {
    return { status, body: { error: { code, message } } };
}

export function throwNetworkError() {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createDeferred() {
    const deferred = {};
    deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
    return deferred;
}
