import { expect } from 'vitest';
import { createSession, createUniqueEmail, sendCode, sendLogin, sendRefresh } from '../support/accounts.js';
import { requireSuccess } from '../support/apiClient.js';
import { buildRefusal } from '../support/apiTest.js';
import { TEST_PASSWORD } from '../support/people.js';
import { describeContract } from './contractTest.js';

const NEW_PASSWORD = 'a different password';

function sendInvitation({ admin }, fields) {
    return admin.api.post('/users', { fullName: 'Nora Lindqvist', email: createUniqueEmail(), ...fields });
}

describeContract('sessions', (test) => {
    test('a request without a token is 401', async ({ server }) => {
        expect(await server.api.get('/me')).toMatchObject(buildRefusal(401, 'unauthenticated'));
    });

    test('a wrong password is 401', async ({ server, organization: { staff } }) => {
        const response = await sendLogin(server, { email: staff.email, password: NEW_PASSWORD });

        expect(response).toMatchObject(buildRefusal(401, 'wrong_credentials'));
    });

    test('a refresh token works until its successor is used', async ({ server, organization: { staff } }) => {
        const session = await createSession(server, staff);
        await requireSuccess(sendRefresh(server, session));
        const successor = await requireSuccess(sendRefresh(server, session));

        await requireSuccess(sendRefresh(server, successor));

        expect(await sendRefresh(server, session)).toMatchObject({ status: 401 });
    });

    test('signing out revokes the access token', async ({ server, organization: { staff } }) => {
        const { api, refreshToken } = await createSession(server, staff);

        await requireSuccess(server.api.post('/auth/logout', { refreshToken }));

        expect(await api.get('/me')).toMatchObject({ status: 401 });
    });

    test('a reset code works once', async ({ server, readCode, organization: { staff } }) => {
        const { email } = staff;
        await requireSuccess(server.api.post('/auth/forgot', { email }));
        const reset = { email, code: await readCode(email), password: NEW_PASSWORD };

        expect(await sendCode(server, reset)).toMatchObject({ status: 200 });
        expect(await sendCode(server, reset)).toMatchObject(buildRefusal(422, 'wrong_code'));
    });

    test('a new password ends only the other sessions', async ({ server, organization: { staff } }) => {
        const { api } = await createSession(server, staff);

        await requireSuccess(api.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD }));

        expect(await api.get('/me')).toMatchObject({ status: 200 });
        expect(await staff.api.get('/me')).toMatchObject({ status: 401 });
    });
});

describeContract('users and departments', (test) => {
    test('/me is 404 for an account without a profile', async ({ server, organization, readCode }) => {
        const { email } = await requireSuccess(sendInvitation(organization));
        await requireSuccess(sendCode(server, { email, code: await readCode(email) }));
        const { api } = await createSession(server, { email });

        expect(await api.get('/me')).toMatchObject(buildRefusal(404, 'account_not_activated'));
    });

    test('/me is 403 for a deactivated user', async ({ organization: { admin, staff } }) => {
        await requireSuccess(admin.api.patch(`/users/${staff.id}`, { active: false }));

        expect(await staff.api.get('/me')).toMatchObject(buildRefusal(403, 'account_deactivated'));
    });

    test('a new invitation revokes the earlier code', async ({ server, organization, readCode }) => {
        const { id, email } = await requireSuccess(sendInvitation(organization));
        const code = await readCode(email);

        await requireSuccess(organization.admin.api.post(`/users/${id}/invitation`));

        expect(await sendCode(server, { email, code })).toMatchObject(buildRefusal(422, 'wrong_code'));
    });

    test('an email address is unique in any letter case', async ({ organization }) => {
        const response = await sendInvitation(organization, { email: organization.staff.email.toUpperCase() });

        expect(response).toMatchObject(buildRefusal(422, 'email_taken'));
    });

    test('a department name is unique', async ({ organization: { admin, department } }) => {
        const response = await admin.api.post('/departments', { name: department.name });

        expect(response).toMatchObject(buildRefusal(422, 'department_name_taken'));
    });

    test('a department with members cannot be deleted', async ({ organization: { admin, department } }) => {
        const response = await admin.api.delete(`/departments/${department.id}`);

        expect(response).toMatchObject(buildRefusal(422, 'department_not_empty'));
    });
});
