import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../../server/src/auth/rateLimits.js';
import { createUniqueEmail, requestResetCode, sendCode, sendLogin } from '../../support/accounts.js';
import { buildRefusal } from '../../support/apiTest.js';
import { MINUTE_MS } from '../../support/clock.js';
import { createUser, TEST_PASSWORD } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const MAX_FAILURE_COUNT = RATE_LIMITS.passwordFailures.maxCount;
const TOO_MANY_ATTEMPTS = buildRefusal(429, 'too_many_attempts');

let server;
let user;

beforeAll(async () => {
    server = await startTestServer({ settings: { TRUST_PROXY: 'loopback' } });
});
beforeEach(async () => {
    user = await createUser(server, { role: 'admin' });
});
afterAll(() => server.destroy());

function sendWrongPasswords({ email }, attemptCount) {
    return Promise.all(Array.from({ length: attemptCount }, () => sendLogin(server, { email, password: 'wrong' })));
}

describe('POST /auth/login', () => {
    test('gives an access token that names the user and the role', async () => {
        const { body } = await sendLogin(server, user);

        const claims = JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url'));
        expect(claims).toMatchObject({ sub: user.id, role: 'admin' });
    });

    test('trims the email and ignores its case', async () => {
        expect((await sendLogin(server, { email: `  ${user.email.toUpperCase()} ` })).status).toBe(200);
    });

    test('does not trim the password', async () => {
        expect((await sendLogin(server, { email: user.email, password: `${TEST_PASSWORD} ` })).status).toBe(401);
    });

    test('accepts the password in another Unicode normalization form', async () => {
        const newPassword = 'contraseña número uno';
        await user.api.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword });

        expect((await sendLogin(server, { email: user.email, password: newPassword.normalize('NFD') })).status).toBe(
            200,
        );
    });

    test('answers an unknown address like a wrong password', async () => {
        const [wrongPassword] = await sendWrongPasswords(user, 1);

        const unknownAddress = await sendLogin(server, { email: createUniqueEmail() });

        expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
    });

    test('blocks a deactivated user', async () => {
        const deactivatedUser = await createUser(server, { active: false });

        expect(await sendLogin(server, deactivatedUser)).toMatchObject(buildRefusal(403, 'account_deactivated'));
    });

    test('does not reveal a deactivation without the password', async () => {
        const [response] = await sendWrongPasswords(await createUser(server, { active: false }), 1);

        expect(response).toMatchObject(buildRefusal(401, 'wrong_credentials'));
    });
});

describe('the failure limit', () => {
    test('refuses even the right password, and says for how long', async () => {
        await sendWrongPasswords(user, MAX_FAILURE_COUNT);

        const response = await sendLogin(server, user);

        expect(response).toMatchObject(TOO_MANY_ATTEMPTS);
        expect(response.body.error.message).toMatch(/Try again in \d+ minutes/);
    });

    test('answers only the allowed number of parallel guesses', async () => {
        const responses = await sendWrongPasswords(user, 2 * MAX_FAILURE_COUNT);

        expect(responses.filter(({ status }) => status === 401)).toHaveLength(MAX_FAILURE_COUNT);
    });

    test('does not count successful sign-ins', async () => {
        const responses = await Promise.all(
            Array.from({ length: 2 * MAX_FAILURE_COUNT }, () => sendLogin(server, user)),
        );

        expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
    });

    test('leaves other accounts at the same address alone', async () => {
        await sendWrongPasswords(await createUser(server), MAX_FAILURE_COUNT);

        expect((await sendLogin(server, user)).status).toBe(200);
    });

    test('leaves the same account at another address alone', async () => {
        await sendWrongPasswords(user, MAX_FAILURE_COUNT);

        expect((await sendLogin(server, user, { 'X-Forwarded-For': '192.0.2.7' })).status).toBe(200);
    });

    test('applies to unknown email addresses too', async () => {
        const unknownUser = { email: createUniqueEmail() };
        await sendWrongPasswords(unknownUser, MAX_FAILURE_COUNT);

        expect(await sendLogin(server, unknownUser)).toMatchObject(TOO_MANY_ATTEMPTS);
    });

    test('is shared between servers', async ({ onTestFinished }) => {
        const secondServer = await server.startInstance();
        onTestFinished(() => secondServer.stop());

        await sendWrongPasswords(user, MAX_FAILURE_COUNT);

        expect(await sendLogin(secondServer, user)).toMatchObject(TOO_MANY_ATTEMPTS);
    });

    test('starts again after a successful sign-in', async () => {
        await sendWrongPasswords(user, MAX_FAILURE_COUNT - 1);
        await sendLogin(server, user);
        await sendWrongPasswords(user, 1);

        expect((await sendLogin(server, user)).status).toBe(200);
    });

    test('is lifted by a password reset', async () => {
        await sendWrongPasswords(user, MAX_FAILURE_COUNT);

        await sendCode(server, { email: user.email, code: await requestResetCode(server, user) });

        expect((await sendLogin(server, user)).status).toBe(200);
    });

    test('also guards the current password of a password change', async () => {
        await sendWrongPasswords(user, MAX_FAILURE_COUNT);

        const response = await user.api.post('/me/password', {
            currentPassword: TEST_PASSWORD,
            newPassword: 'another password',
        });

        expect(response).toMatchObject(TOO_MANY_ATTEMPTS);
    });

    test('is swept after 15 minutes', async () => {
        await sendWrongPasswords(user, MAX_FAILURE_COUNT);

        server.clock.advance(15 * MINUTE_MS);
        await server.runSweep('deleteExpiredRateLimits');

        expect((await sendLogin(server, user)).status).toBe(200);
    });
});
