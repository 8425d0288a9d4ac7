import { userResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { describe, expect } from 'vitest';
import {
    createSession,
    createUniqueEmail,
    dumpDatabase,
    getActivationUrl,
    inviteUser,
    sendCode,
    sendLogin,
    waitForCode,
    waitForMails,
} from '../../support/accounts.js';
import { createApiClient } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS, HOUR_MS } from '../../support/clock.js';

const WRONG_CODE = buildRefusal(422, 'wrong_code');

function sendWrongCodes(server, { email }, attemptCount) {
    return Promise.all(Array.from({ length: attemptCount }, () => sendCode(server, { email, code: '00000000' })));
}

async function getInvitation({ admin }, user) {
    return (await admin.api.get(`/users/${user.id}`)).body.invitation;
}

describe('POST /users', () => {
    test('creates an invited user', async ({ organization: { admin, department } }) => {
        const input = {
            fullName: 'Nora Lindqvist',
            email: createUniqueEmail(),
            role: 'manager',
            departmentId: department.id,
        };

        const response = await admin.api.post('/users', input);

        expect(response.status).toBe(201);
        expect(userResponseSchema.strict().parse(response.body)).toMatchObject({
            ...input,
            departmentName: department.name,
            active: true,
            status: 'invited',
        });
    });

    test('mails the code and the activation link, as text and HTML', async ({ server, organization }) => {
        const { email, code } = await inviteUser(server, organization, { email: 'nora+exams@university.example' });

        const [mail] = await waitForMails(server, email);

        expect(getActivationUrl(mail).href).toBe(
            `http://countersign.example/activate?email=nora%2Bexams%40university.example&code=${code}`,
        );
        expect(mail.text).toContain(`Your code: ${code}`);
        expect(mail.html).toContain(`>${code}<`);
    });

    test('escapes the name in the HTML mail', async ({ server, organization }) => {
        const { email } = await inviteUser(server, organization, { fullName: '<b>Nora</b> & Co' });

        const [mail] = await waitForMails(server, email);

        expect(mail.html).toContain('&lt;b&gt;Nora&lt;/b&gt; &amp; Co');
    });

    test('refuses an address that differs from a known one only in case and spaces', async ({ organization }) => {
        const email = ` ${organization.staff.email.toUpperCase()} `;

        const response = await organization.admin.api.post('/users', { fullName: 'Lena', email });

        expect(response).toMatchObject(buildRefusal(422, 'email_taken'));
    });

    test('refuses an unknown department', async ({ organization: { admin } }) => {
        const input = { fullName: 'Nora', email: createUniqueEmail(), departmentId: crypto.randomUUID() };

        expect(await admin.api.post('/users', input)).toMatchObject(buildRefusal(422, 'unknown_department'));
    });

    test('is closed to managers', async ({ organization: { manager } }) => {
        const response = await manager.api.post('/users', { fullName: 'Nora', email: createUniqueEmail() });

        expect(response).toMatchObject(buildRefusal(403, 'admins_only'));
    });

    test('accepts one of several parallel invitations to an address', async ({ organization: { admin } }) => {
        const input = { fullName: 'Nora', email: createUniqueEmail() };

        const responses = await Promise.all([1, 2, 3].map(() => admin.api.post('/users', input)));

        expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
    });

    test('answers a retry with the same user and no second mail', async ({ server, organization: { admin } }) => {
        const input = { fullName: 'Nora', email: createUniqueEmail() };
        const headers = { 'Idempotency-Key': crypto.randomUUID() };
        const first = await admin.api.post('/users', input, headers);

        const retry = await admin.api.post('/users', input, headers);

        expect(retry).toMatchObject({ status: 201, body: { id: first.body.id } });
        expect(await waitForMails(server, input.email)).toHaveLength(1);
    });
});

describe('an invitation code', () => {
    test('sets the password and signs in', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        const { body: tokens } = await sendCode(server, invitee);

        const profile = await createApiClient(server.apiUrl, tokens.accessToken).get('/me');
        expect(profile.body).toMatchObject({ id: invitee.id, role: 'staff' });
    });

    test('is needed before the first sign-in', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        expect(await sendLogin(server, invitee)).toMatchObject(buildRefusal(401, 'wrong_credentials'));
    });

    test('may be typed in lower case and in groups', async ({ server, organization }) => {
        const { email, code } = await inviteUser(server, organization);
        const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();

        expect((await sendCode(server, { email, code: typedCode })).status).toBe(200);
    });

    test('is stored only as a hash', async ({ server, organization }) => {
        const { email, code } = await inviteUser(server, organization);

        const dump = await dumpDatabase(server);

        expect(dump).toContain(email);
        expect(dump).not.toContain(code);
    });

    test('works once, also in parallel requests', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        const responses = await Promise.all([1, 2, 3].map(() => sendCode(server, invitee)));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    });

    test('does not work for another account', async ({ server, organization }) => {
        const { code } = await inviteUser(server, organization);
        const { email } = await inviteUser(server, organization);

        expect(await sendCode(server, { email, code })).toMatchObject(WRONG_CODE);
    });

    test('is still valid after 4 wrong attempts', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        await sendWrongCodes(server, invitee, 4);

        expect((await sendCode(server, invitee)).status).toBe(200);
    });

    test('is invalid after 5 parallel wrong attempts', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        await sendWrongCodes(server, invitee, 5);

        expect(await sendCode(server, invitee)).toMatchObject(WRONG_CODE);
    });

    test('is not used up by a password that is too short', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        const refusal = await sendCode(server, { ...invitee, password: '123456789' });

        expect(refusal.body.error.fields).toEqual({ password: 'Use at least 10 characters.' });
        expect((await sendCode(server, invitee)).status).toBe(200);
    });

    test('is valid just before 7 days have passed', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        server.clock.advance(7 * DAY_MS - HOUR_MS);
        await server.runSweep('deleteExpiredCodes');

        expect((await sendCode(server, invitee)).status).toBe(200);
    });

    test('expires after 7 days', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        server.clock.advance(7 * DAY_MS);

        expect(await sendCode(server, invitee)).toMatchObject(WRONG_CODE);
        expect(await getInvitation(organization, invitee)).toEqual({ state: 'expired', expiresAt: null });
    });

    test('is deleted by the sweep once expired', async ({ server, organization }) => {
        await inviteUser(server, organization);

        server.clock.advance(7 * DAY_MS);
        await server.runSweep('deleteExpiredCodes');

        expect(await server.context.models.AccountCode.count()).toBe(0);
    });

    test('stays revoked after a deactivation is undone', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        await organization.admin.api.patch(`/users/${invitee.id}`, { active: false });
        await organization.admin.api.patch(`/users/${invitee.id}`, { active: true });

        expect(await sendCode(server, invitee)).toMatchObject(WRONG_CODE);
    });

    test('is replaced when the address is corrected', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);
        const email = createUniqueEmail();

        await organization.admin.api.patch(`/users/${invitee.id}`, { email });

        const newCode = await waitForCode(server, email);
        expect(await sendCode(server, { email, code: invitee.code })).toMatchObject(WRONG_CODE);
        expect((await sendCode(server, { email, code: newCode })).status).toBe(200);
    });
});

describe('POST /users/:id/invitation', () => {
    test('replaces the earlier code', async ({ server, organization }) => {
        const invitee = await inviteUser(server, organization);

        await organization.admin.api.post(`/users/${invitee.id}/invitation`);

        const newCode = await waitForCode(server, invitee.email);
        expect(await sendCode(server, invitee)).toMatchObject(WRONG_CODE);
        expect((await sendCode(server, { ...invitee, code: newCode })).status).toBe(200);
    });

    test('refuses a user who has a password', async ({ organization: { admin, staff } }) => {
        expect(await admin.api.post(`/users/${staff.id}/invitation`)).toMatchObject(
            buildRefusal(409, 'invitation_accepted'),
        );
    });

    test('refuses a deactivated invitee', async ({ server, organization }) => {
        const { id } = await inviteUser(server, organization);
        await organization.admin.api.patch(`/users/${id}`, { active: false });

        const response = await organization.admin.api.post(`/users/${id}/invitation`);

        expect(response).toMatchObject(buildRefusal(409, 'invitee_deactivated'));
    });
});

describe('an account without a profile', () => {
    async function activateInvitee(server, organization, overrides) {
        const invitee = await inviteUser(server, organization, overrides);
        await sendCode(server, invitee);
        return { ...invitee, ...(await createSession(server, invitee)) };
    }

    test.for([{ role: null }, { departmentId: null }])(
        'gets 404 from /me with %o',
        async (overrides, { server, organization }) => {
            const { api } = await activateInvitee(server, organization, overrides);

            expect(await api.get('/me')).toMatchObject(buildRefusal(404, 'account_not_activated'));
        },
    );

    test('is refused by the rest of the API', async ({ server, organization }) => {
        const { api } = await activateInvitee(server, organization, { role: null });

        expect(await api.get('/tasks')).toMatchObject(buildRefusal(403, 'account_not_activated'));
    });

    test('gets its profile once an admin sets role and department', async ({ server, organization }) => {
        const { id, api } = await activateInvitee(server, organization, { role: null, departmentId: null });

        await organization.admin.api.patch(`/users/${id}`, { role: 'staff', departmentId: organization.department.id });

        expect((await api.get('/me')).status).toBe(200);
    });
});
