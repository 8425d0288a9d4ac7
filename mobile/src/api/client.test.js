import * as z from 'zod';

import { createDeferred } from '../../test/deferred';
import { createErrorResponse, CREDENTIALS, stubApi, throwNetworkError } from '../../test/mockApi';
import { apiClient } from './client';
import { clearCredentials, getCredentials, saveCredentials } from './credentials';
import { REQUEST_TIMEOUT_MS } from './http';
import { useSessionStore } from './sessionStore';

jest.mock('./connectivity');
jest.mock('../utils/feedback');

const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

/** Rejects the initial access token and answers POST /auth/refresh with `handleRefresh`. */
function stubExpiredToken(handleRefresh = () => ({ body: ROTATED_TOKENS })) {
    return stubApi(({ url, accessToken }) => {
        if (url === '/auth/refresh') {
            return handleRefresh();
        }
        return accessToken === ROTATED_TOKENS.accessToken ? { body: { url } } : createErrorResponse(401);
    });
}

function countRefreshes(requests) {
    return requests.filter(({ url }) => url === '/auth/refresh').length;
}

beforeEach(async () => {
    useSessionStore.setState({ status: 'signedIn' });
    await saveCredentials(CREDENTIALS);
});

afterEach(() => jest.useRealTimers());

describe('requests', () => {
    test('sends the access token', async () => {
        const requests = stubApi(() => ({}));
        await apiClient.get('/tasks');
        expect(requests[0].accessToken).toBe('access-1');
    });

    test('sends the idempotency key as a header', async () => {
        const requests = stubApi(() => ({}));
        await apiClient.post('/tasks', {}, { idempotencyKey: 'key-1' });
        expect(requests[0].config.headers['Idempotency-Key']).toBe('key-1');
    });

    test('discards a response that arrives after another user has signed in', async () => {
        const response = createDeferred();
        stubApi(() => response.promise);
        const request = apiClient.get('/tasks');

        await saveCredentials({ ...ROTATED_TOKENS, sessionId: 'session-2' });
        response.resolve({ body: { items: [] } });

        await expect(request).rejects.toMatchObject({ code: 'session_ended' });
    });
});

describe('errors', () => {
    test("passes on the server's error body", async () => {
        const error = { code: 'invalid', message: 'Check the title.', fields: { title: 'Too short.' } };
        stubApi(() => ({ status: 422, body: { error } }));
        await expect(apiClient.post('/tasks', {})).rejects.toMatchObject({ status: 422, ...error });
    });

    test("replaces a proxy's error page with a readable message", async () => {
        stubApi(() => ({ status: 502, body: '<h1>502 Bad Gateway</h1>' }));
        await expect(apiClient.get('/tasks')).rejects.toThrow('Something went wrong on our side.');
    });

    test('reports an unreachable server', async () => {
        stubApi(throwNetworkError);
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ status: 0, code: 'network' });
    });

    test('reports a timeout without relying on the platform to detect it', async () => {
        jest.useFakeTimers();
        stubApi(() => createDeferred().promise);
        const failure = apiClient.get('/tasks').catch((error) => error);

        await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

        expect(await failure).toMatchObject({ status: 0, code: 'timeout' });
    });

    test('rejects a body that does not match the schema', async () => {
        stubApi(() => ({ body: '<h1>Wi-Fi sign-in</h1>' }));
        const request = apiClient.get('/me', { schema: z.object({ id: z.string() }) });
        await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
    });

    test.each([
        ['account_deactivated', 'deactivated'],
        ['forbidden', 'signedIn'],
    ])('a 403 with code %s leaves the session %s', async (code, expectedStatus) => {
        stubApi(() => createErrorResponse(403, 'Refused.', { code }));
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ status: 403 });
        expect(useSessionStore.getState().status).toBe(expectedStatus);
    });
});

describe('token refresh', () => {
    test('parallel 401s share one refresh', async () => {
        const requests = stubExpiredToken();
        const bodies = await Promise.all([apiClient.get('/tasks'), apiClient.get('/me')]);
        expect(bodies).toEqual([{ url: '/tasks' }, { url: '/me' }]);
        expect(countRefreshes(requests)).toBe(1);
    });

    test('a 401 that arrives after the refresh reuses its tokens', async () => {
        const lateResponse = createDeferred();
        const requests = stubApi(({ url, accessToken }) => {
            if (accessToken !== CREDENTIALS.accessToken) {
                return { body: ROTATED_TOKENS };
            }
            return url === '/slow' ? lateResponse.promise : createErrorResponse(401);
        });

        const slowRequest = apiClient.get('/slow');
        await apiClient.get('/fast');
        lateResponse.resolve(createErrorResponse(401));
        await slowRequest;

        expect(countRefreshes(requests)).toBe(1);
    });

    test('a second 401 is returned without another refresh', async () => {
        const requests = stubApi(({ url }) =>
            url === '/auth/refresh' ? { body: ROTATED_TOKENS } : createErrorResponse(401),
        );
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ status: 401 });
        expect(countRefreshes(requests)).toBe(1);
    });

    test('a refused refresh clears the credentials', async () => {
        stubExpiredToken(() => createErrorResponse(401));
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ code: 'session_ended' });
        expect(getCredentials()).toBeNull();
    });

    test.each([
        ['a lost response', throwNetworkError, 0],
        ['a 429', () => createErrorResponse(429), 429],
        ['a 503', () => createErrorResponse(503), 503],
    ])('%s keeps the credentials', async (_description, handleRefresh, expectedStatus) => {
        stubExpiredToken(handleRefresh);
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ status: expectedStatus });
        expect(getCredentials()).toEqual(CREDENTIALS);
    });

    test('a failed refresh is attempted again by the next request', async () => {
        stubExpiredToken(throwNetworkError);
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ code: 'network' });

        stubExpiredToken();
        await expect(apiClient.get('/tasks')).resolves.toEqual({ url: '/tasks' });
    });

    test('a refresh that completes after sign-out stores no tokens', async () => {
        stubExpiredToken(async () => {
            await clearCredentials();
            return { body: ROTATED_TOKENS };
        });
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ code: 'session_ended' });
        expect(getCredentials()).toBeNull();
    });
});
