import { describe, expect } from 'vitest';
import { RATE_LIMITS } from '../../../server/src/auth/rateLimits.js';
import {
    createSession,
    createUniqueEmail,
    inviteUser,
    requestResetCode,
    sendCode,
    sendLogin,
    sendRefresh,
    waitForMails,
} from '../../support/accounts.js';
import { createApiClient, requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { MINUTE_MS } from '../../support/clock.js';
import { createUser, TEST_PASSWORD } from '../../support/people.js';

const NEW_PASSWORD = '  a new password  ';
const WRONG_CODE = buildRefusal(422, 'wrong_code');

function sendResetRequest(server, { email }) {
    return server.api.post('/auth/forgot', { email });
}

async function resetPassword(server, user) {
    const code = await requestResetCode(server, user);
    await requireSuccess(sendCode(server, { email: user.email, code, password: NEW_PASSWORD }));
}

function sendPasswordChange(user, overrides) {
    return user.api.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...overrides });
}

describe('POST /auth/forgot', () => {
    test('answers 204 and mails nothing for an unknown address', async ({ server }) => {
        const email = createUniqueEmail();

        expect((await sendResetRequest(server, { email })).status).toBe(204);
        expect(await waitForMails(server, email)).toEqual([]);
    });

    test('answers 204 and mails nothing for a deactivated user', async ({ server }) => {
        const user = await createUser(server, { active: false });

        expect((await sendResetRequest(server, user)).status).toBe(204);
        expect(await waitForMails(server, user.email)).toEqual([]);
    });

    test('sends 3 mails an hour, and ignores further requests silently', async ({
        server,
        organization: { staff },
    }) => {
        for (let requestCount = 0; requestCount < 5; requestCount++) {
            await requestResetCode(server, staff);
        }

        expect(await waitForMails(server, staff.email)).toHaveLength(3);
    });

    test('limits the requests from one client address', async ({ server, onTestFinished }) => {
        const { resetRequests } = server.context.rateLimits;
        const limitKey = [server.context.config.host];
        onTestFinished(() => resetRequests.resetCount(limitKey));
        const email = createUniqueEmail();
        await Promise.all(
            Array.from({ length: RATE_LIMITS.resetRequests.maxCount }, () => sendResetRequest(server, { email })),
        );

        const response = await sendResetRequest(server, { email: createUniqueEmail() });

        expect(response).toMatchObject(buildRefusal(429, 'too_many_attempts'));
    });

    test('leaves the password working', async ({ server, organization: { staff } }) => {
        await requestResetCode(server, staff);

        expect((await sendLogin(server, staff)).status).toBe(200);
    });

    test('leaves a pending invitation working', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        await requestResetCode(server, invitee);

        expect((await sendCode(server, invitee)).status).toBe(200);
    });
});

describe('a reset code', () => {
    test('is valid before 30 minutes have passed', async ({ server, organization: { staff } }) => {
        const code = await requestResetCode(server, staff);

        server.clock.advance(28 * MINUTE_MS);

        expect((await sendCode(server, { email: staff.email, code })).status).toBe(200);
    });

    test('expires after 30 minutes', async ({ server, organization: { staff } }) => {
        const code = await requestResetCode(server, staff);

        server.clock.advance(30 * MINUTE_MS);

        expect(await sendCode(server, { email: staff.email, code })).toMatchObject(WRONG_CODE);
    });

    test('is replaced by the next one', async ({ server, organization: { staff } }) => {
        const code = await requestResetCode(server, staff);

        await requestResetCode(server, staff);

        expect(await sendCode(server, { email: staff.email, code })).toMatchObject(WRONG_CODE);
    });

    test('is revoked by a password change', async ({ server, organization: { staff } }) => {
        const code = await requestResetCode(server, staff);

        await sendPasswordChange(staff);

        expect(await sendCode(server, { email: staff.email, code })).toMatchObject(WRONG_CODE);
    });

    test('for an unknown address is refused like a wrong one', async ({ server }) => {
        expect(await sendCode(server, { email: createUniqueEmail(), code: '22222222' })).toMatchObject(WRONG_CODE);
    });
});

describe.for([
    ['a reset', resetPassword],
    ['a password change', (_server, user) => requireSuccess(sendPasswordChange(user))],
])('%s', ([, replacePassword]) => {
    test('replaces the password', async ({ server, organization: { staff } }) => {
        await replacePassword(server, staff);

        expect((await sendLogin(server, staff)).status).toBe(401);
        expect((await sendLogin(server, { email: staff.email, password: NEW_PASSWORD })).status).toBe(200);
    });

    test('ends the other sessions', async ({ server, organization: { staff } }) => {
        const otherSession = await createSession(server, staff);

        await replacePassword(server, staff);

        expect((await otherSession.api.get('/me')).status).toBe(401);
        expect((await sendRefresh(server, otherSession)).status).toBe(401);
    });

    test("ends the other sessions' streams", async ({ server, organization: { staff } }) => {
        const otherSession = await createSession(server, staff);
        const stream = await otherSession.api.openStream();

        await replacePassword(server, staff);

        await expect.poll(() => stream.isClosed).toBe(true);
    });
});

describe('POST /me/password', () => {
    test('keeps the calling session', async ({ organization: { staff } }) => {
        expect((await sendPasswordChange(staff)).status).toBe(204);

        expect((await staff.api.get('/me')).status).toBe(200);
    });

    test('reports a wrong current password on its field', async ({ organization: { staff } }) => {
        const response = await sendPasswordChange(staff, { currentPassword: 'not my password' });

        expect(response).toMatchObject(buildRefusal(422, 'wrong_password'));
        expect(response.body.error.fields).toHaveProperty('currentPassword');
    });

    test('leaves no session to parallel sign-ins with the old password', async ({
        server,
        organization: { staff },
    }) => {
        const change = requireSuccess(sendPasswordChange(staff));
        const logins = await Promise.all(Array.from({ length: 8 }, () => sendLogin(server, staff)));
        await change;

        const responses = await Promise.all(
            logins.map(({ body }) => createApiClient(server.apiUrl, body.accessToken).get('/me')),
        );

        expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(401));
    });
});
