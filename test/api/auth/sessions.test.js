import { describe, expect } from 'vitest';
import { REFRESH_TOKEN_LIFETIME_DAYS } from '../../../server/src/auth/sessions.js';
import { createSession, dumpDatabase, sendRefresh } from '../../support/accounts.js';
import { createApiClient, requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import { TEST_PASSWORD } from '../../support/people.js';

const LIFETIME_MS = REFRESH_TOKEN_LIFETIME_DAYS * DAY_MS;

function sendLogout(server, { refreshToken }) {
    return server.api.post('/auth/logout', { refreshToken });
}

describe('POST /auth/refresh', () => {
    test('gives a new working pair', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);

        const tokens = await requireSuccess(sendRefresh(server, session));

        expect(tokens.refreshToken).not.toBe(session.refreshToken);
        expect((await createApiClient(server.apiUrl, tokens.accessToken).get('/me')).body.id).toBe(staff.id);
    });

    test('stores neither the token nor the password', async ({ server, organization: { staff } }) => {
        const { refreshToken } = await createSession(server, staff);

        const dump = await dumpDatabase(server);

        expect(dump).toContain(staff.email);
        expect(dump).not.toContain(refreshToken);
        expect(dump).not.toContain(TEST_PASSWORD);
    });

    test('refuses a token once its successor was used', async ({ server, organization: { staff } }) => {
        const first = await createSession(server, staff);
        const second = await requireSuccess(sendRefresh(server, first));
        await requireSuccess(sendRefresh(server, second));

        expect(await sendRefresh(server, first)).toMatchObject(buildRefusal(401, 'unauthenticated'));
    });

    test('accepts a token again days after its response was lost', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);
        await requireSuccess(sendRefresh(server, session));

        server.clock.advance(3 * DAY_MS);

        expect((await sendRefresh(server, session)).status).toBe(200);
    });

    test('gives each of 20 parallel requests a token that works', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);
        const pairs = await Promise.all(Array.from({ length: 20 }, () => requireSuccess(sendRefresh(server, session))));

        const responses = await Promise.all(pairs.map((pair) => sendRefresh(server, pair)));

        expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(200));
    });

    test('refuses an unknown token', async ({ server }) => {
        expect((await sendRefresh(server, { refreshToken: 'unknown' })).status).toBe(401);
    });

    test('refuses an expired token', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);

        server.clock.advance(LIFETIME_MS + DAY_MS);

        expect((await sendRefresh(server, session)).status).toBe(401);
    });

    test('tells a deactivated user so', async ({ server, organization: { admin, staff } }) => {
        const session = await createSession(server, staff);

        await admin.api.patch(`/users/${staff.id}`, { active: false });

        expect(await sendRefresh(server, session)).toMatchObject(buildRefusal(403, 'account_deactivated'));
    });
});

describe('POST /auth/logout', () => {
    test('revokes both tokens at once', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);

        expect((await sendLogout(server, session)).status).toBe(204);

        expect((await session.api.get('/me')).status).toBe(401);
        expect((await sendRefresh(server, session)).status).toBe(401);
    });

    test('leaves the other sessions signed in', async ({ server, organization: { staff } }) => {
        await sendLogout(server, await createSession(server, staff));

        expect((await staff.api.get('/me')).status).toBe(200);
    });

    test('ends the stream', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);
        const stream = await session.api.openStream();

        await sendLogout(server, session);

        await expect.poll(() => stream.isClosed).toBe(true);
    });

    test('revokes the tokens of a parallel refresh', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);

        const [refresh] = await Promise.all([
            sendRefresh(server, session),
            requireSuccess(sendLogout(server, session)),
        ]);

        expect([200, 401]).toContain(refresh.status);
        expect((await sendRefresh(server, { ...session, ...refresh.body })).status).toBe(401);
    });

    test('answers 204 for an unknown token', async ({ server }) => {
        expect((await sendLogout(server, { refreshToken: 'unknown' })).status).toBe(204);
    });
});

describe('the session sweep', () => {
    test('deletes a session whose tokens have expired', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);

        server.clock.advance(LIFETIME_MS + DAY_MS);
        await server.runSweep('deleteExpiredSessions');

        expect((await session.api.get('/me')).status).toBe(401);
        expect(await server.context.models.RefreshToken.count()).toBe(0);
    });

    test('keeps a session that was refreshed in time', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);
        server.clock.advance(LIFETIME_MS - DAY_MS);
        const tokens = await requireSuccess(sendRefresh(server, session));

        server.clock.advance(2 * DAY_MS);
        await server.runSweep('deleteExpiredSessions');

        expect((await sendRefresh(server, tokens)).status).toBe(200);
    });
});
