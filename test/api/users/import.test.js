import { IMPORT_LIMITS, importPlanSchema } from '@countersign/domain/people/importSchemas.js';
import { describe, expect } from 'vitest';
import { createUniqueEmail, sendCode, waitForCode, waitForMails } from '../../support/accounts.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createUser } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

function sendRows(user, rows, path = '/users/import') {
    const form = new FormData();
    form.append('file', new Blob([['Name,Email,Role,Department', ...rows].join('\n')]), 'people.csv');
    return user.api.post(path, form);
}

async function findUsers(admin, email) {
    return (await admin.api.get('/users', { q: email })).body.items;
}

describe('POST /users/import/preview', () => {
    test("gives each row's outcome", async ({ organization: { admin, staff } }) => {
        const rows = [`Nora,${createUniqueEmail()},,`, `Lena,${staff.email},,`, 'Omar,omar,,'];

        const { body } = await sendRows(admin, rows, '/users/import/preview');

        expect(importPlanSchema.parse(body).rows.map(({ outcome }) => outcome)).toEqual(['new', 'existing', 'invalid']);
    });

    test('ignores a text field beside the file', async ({ organization: { admin } }) => {
        const form = new FormData();
        form.append('fileName', 'people.csv');
        form.append('file', new Blob([`Name,Email,Role,Department\nNora,${createUniqueEmail()},,`]), 'people.csv');

        expect((await admin.api.post('/users/import/preview', form)).status).toBe(200);
    });

    test('invites nobody', async ({ organization: { admin } }) => {
        const email = createUniqueEmail();

        await sendRows(admin, [`Nora,${email},,`], '/users/import/preview');

        expect(await findUsers(admin, email)).toEqual([]);
    });
});

describe('POST /users/import', () => {
    test('invites the valid rows and skips the rest', async ({ organization: { admin, department } }) => {
        const email = createUniqueEmail();

        const { body } = await sendRows(admin, [`Ирина Соколова,${email},Manager,${department.name}`, 'Omar,omar,,']);

        expect(body.counts).toEqual({ new: 1, existing: 0, invalid: 1 });
        expect(await findUsers(admin, email)).toMatchObject([
            { fullName: 'Ирина Соколова', role: 'manager', departmentId: department.id, status: 'invited' },
        ]);
    });

    test('mails a code that activates the account', async ({ server, organization: { admin } }) => {
        const email = createUniqueEmail();

        await sendRows(admin, [`Omar,${createUniqueEmail()},,`, `Nora,${email},,`]);
        await server.runSweep('sendDueCodeMails');

        expect((await sendCode(server, { email, code: await waitForCode(server, email) })).status).toBe(200);
    });

    test('invites nobody twice, even in parallel imports', async ({ server, organization: { admin } }) => {
        const email = createUniqueEmail();

        const responses = await Promise.all([1, 2, 3].map(() => sendRows(admin, [`Nora,${email},,`])));
        await server.runSweep('sendDueCodeMails');

        expect(responses.map(({ body }) => body.counts.new).sort()).toEqual([0, 0, 1]);
        expect(await waitForMails(server, email)).toHaveLength(1);
    });

    test('leaves an existing user unchanged', async ({ organization: { admin, staff } }) => {
        await sendRows(admin, [`Someone Else,${staff.email},Administrator,`]);

        expect((await staff.api.get('/me')).body).toMatchObject({ fullName: 'Lena Fischer', role: 'staff' });
    });

    test('creates unknown departments on request', async ({ organization: { admin } }) => {
        const email = createUniqueEmail();

        await sendRows(admin, [`Nora,${email},Staff,Astronomy`], '/users/import?createDepartments=true');

        expect(await findUsers(admin, email)).toMatchObject([{ departmentName: 'Astronomy' }]);
    });

    test.for([1, 1024 * 1024])(
        'refuses a file whose rows exceed 5 MB by %i bytes',
        async (excessBytes, { organization }) => {
            const response = await sendRows(organization.admin, [
                'x'.repeat(IMPORT_LIMITS.maxFileSizeBytes + excessBytes),
            ]);

            expect(response).toMatchObject(buildRefusal(413, 'file_too_large'));
        },
    );

    test('refuses a request without a file', async ({ organization: { admin } }) => {
        expect(await admin.api.post('/users/import', {})).toMatchObject(buildRefusal(422, 'file_missing'));
    });

    test('is closed to managers', async ({ organization: { manager } }) => {
        expect(await sendRows(manager, [])).toMatchObject(buildRefusal(403, 'admins_only'));
    });

    test('mails a password reset while 10,000 invitations go out', async ({ onTestFinished }) => {
        const server = await startTestServer({ sweepIntervalMs: 1000 });
        onTestFinished(() => server.destroy());
        const admin = await createUser(server, { role: 'admin' });
        const rows = Array.from(
            { length: 10_000 },
            (_, index) => `Invitee ${index},invitee${index}@university.example,,`,
        );

        const { body } = await sendRows(admin, rows);
        await expect.poll(() => server.mailbox.messages).not.toEqual([]);
        await server.api.post('/auth/forgot', { email: admin.email });

        expect(body.counts.new).toBe(10_000);
        await expect
            .poll(() => server.mailbox.messages.map(({ subject }) => subject))
            .toContain('Reset your Countersign password');
    });
});
