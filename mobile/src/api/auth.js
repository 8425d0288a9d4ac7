import * as z from 'zod';

import { sendRequest } from './http';

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

function postAuthRequest(action, data, schema) {
    return sendRequest({ method: 'post', url: `/auth/${action}`, data, schema });
}

export function exchangePassword({ email, password }) {
    return postAuthRequest('login', { email, password }, tokenPairSchema);
}

export function exchangeCode({ email, code, password }) {
    return postAuthRequest('password', { email, code, password }, tokenPairSchema);
}

export function exchangeRefreshToken(refreshToken) {
    return postAuthRequest('refresh', { refreshToken }, tokenPairSchema);
}

export function revokeRefreshToken(refreshToken) {
    return postAuthRequest('logout', { refreshToken });
}

export function requestPasswordReset({ email }) {
    return postAuthRequest('forgot', { email });
}
