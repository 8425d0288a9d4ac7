import { runWithAccessToken } from './accessToken';
import { sendRequest } from './http';

export function sendAuthorizedRequest(request) {
    return runWithAccessToken(({ accessToken }) => sendRequest({ ...request, accessToken }));
}

/**
 * Calls the API as the signed-in user. Each method resolves with the response body and rejects with ApiError.
 * `options` takes `schema` (zod, validates the body), `idempotencyKey`, and axios options such as `params` and `signal`.
 */
export const apiClient = {
    get: (url, options) => sendAuthorizedRequest({ ...options, method: 'get', url }),
    post: (url, data, options) => sendAuthorizedRequest({ ...options, method: 'post', url, data }),
    put: (url, data, options) => sendAuthorizedRequest({ ...options, method: 'put', url, data }),
    patch: (url, data, options) => sendAuthorizedRequest({ ...options, method: 'patch', url, data }),
    delete: (url, options) => sendAuthorizedRequest({ ...options, method: 'delete', url }),
};
