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

/** A response in the API's error format. */
export function createErrorResponse(status, message = 'Refused.', { code = 'error', fields } = {}) {
    return { status, body: { error: { code, message, fields } } };
}

export function throwNetworkError() {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Answers the app's HTTP requests from `responses`, keyed like 'GET /tasks/42'. A value is a body, the result of
 * createErrorResponse, or a function of `{ params, body, headers }` that returns either. Other requests get a 404.
 * Returns the array in which the requests are recorded as `{ route, params, body, headers }`.
 */
export function mockApi(responses) {
    const requests = [];

    stubApi(async ({ method, url, body, config }) => {
        const route = `${method.toUpperCase()} ${url}`;
        const request = { route, params: config.params, body, headers: config.headers };
        requests.push(request);

        const handler = route in responses ? responses[route] : createErrorResponse(404, `No mock for ${route}`);
        const result = typeof handler === 'function' ? await handler(request) : handler;
        return result?.body?.error ? result : { body: result };
    });

    return requests;
}
