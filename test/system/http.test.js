import { describe, expect } from 'vitest';
import { ROUTES } from '../../server/src/routes.js';
import { buildRefusal, test } from '../support/apiTest.js';

async function postRawBody(server, body, headers) {
    const response = await fetch(`${server.apiUrl}/auth/login`, {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json', ...headers },
    });
    return { status: response.status, body: await response.json() };
}

describe('a request body', () => {
    test('that is broken JSON is refused as unreadable', async ({ server }) => {
        expect(await postRawBody(server, '{"email":')).toMatchObject(buildRefusal(400, 'malformed_request'));
    });

    test('with a broken encoding is refused as unreadable', async ({ server }) => {
        const response = await postRawBody(server, '{}', { 'content-encoding': 'gzip' });

        expect(response).toMatchObject(buildRefusal(400, 'malformed_request'));
    });

    test('of another media type is refused with the type that is needed', async ({ server }) => {
        const response = await postRawBody(server, 'email=a', { 'content-type': 'application/x-www-form-urlencoded' });

        expect(response).toMatchObject(buildRefusal(400, 'not_json'));
    });

    test('over 256 kB is refused as too large', async ({ server }) => {
        const response = await postRawBody(server, JSON.stringify({ email: 'x'.repeat(256 * 1024) }));

        expect(response).toMatchObject(buildRefusal(413, 'request_too_large'));
    });
});

test('a broken percent-encoding in the path is refused as unreadable', async ({ organization }) => {
    expect(await organization.staff.api.get('/tasks/%E0%A4%A')).toMatchObject(buildRefusal(400, 'malformed_request'));
});

test('a query parameter without a value counts as absent', async ({ organization }) => {
    expect((await organization.staff.api.get('/tasks?cursor=&status=')).status).toBe(200);
});

test('an unknown route gets a JSON error', async ({ server }) => {
    expect(await server.api.get('/nothing')).toMatchObject(buildRefusal(404, 'not_found'));
});

test('the OpenAPI document has an operation for every route', async ({ server }) => {
    const { body } = await server.api.get('/openapi.json');

    expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
});
