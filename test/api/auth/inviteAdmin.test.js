import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished } from 'vitest';
import { createSession, createUniqueEmail, sendCode, waitForCode, waitForMails } from '../../support/accounts.js';
import { test } from '../../support/apiTest.js';
import { createTestEnvironment } from '../../support/environment.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../../server/src/inviteAdmin.js', import.meta.url));

function runCommand({ settings }, email) {
    const cliArguments = [SCRIPT_PATH, '--email', email, '--name', 'Helen Brandt'];
    return new Promise((resolve) => {
        execFile(process.execPath, cliArguments, { env: { ...process.env, ...settings } }, (error, stdout, stderr) =>
            resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
        );
    });
}

async function createEnvironment() {
    const environment = await createTestEnvironment();
    onTestFinished(() => environment.destroy());
    return environment;
}

describe('npm run admin:invite', () => {
    test('sends the mail on an empty database with no server running', async () => {
        const environment = await createEnvironment();

        const result = await runCommand(environment, 'helen@university.example');

        expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Invitation sent') });
        expect(environment.mailbox.messages).toMatchObject([{ subject: 'Your invitation to Countersign' }]);
    });

    test('says why the mail was not sent', async () => {
        const environment = await createEnvironment();
        await environment.mailbox.stop();

        const result = await runCommand(environment, 'helen@university.example');

        expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/SMTP_URL.*ECONNREFUSED/) });
    });

    test('creates an admin who needs no department', async ({ server }) => {
        const email = createUniqueEmail();

        await runCommand(server, email);

        await sendCode(server, { email, code: await waitForCode(server, email) });
        const { api } = await createSession(server, { email });
        expect((await api.get('/me')).body).toMatchObject({ role: 'admin', departmentId: null });
    });

    test('sends one new invitation when repeated', async ({ server }) => {
        const email = createUniqueEmail();
        await runCommand(server, email);

        await runCommand(server, email);

        expect(await waitForMails(server, email)).toHaveLength(2);
    });

    test('refuses the address of an existing user', async ({ server, organization: { staff } }) => {
        const result = await runCommand(server, staff.email);

        expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('has an account already') });
    });

    test('prints its usage for an invalid address', async ({ server }) => {
        expect(await runCommand(server, 'helen')).toMatchObject({
            exitCode: 1,
            stderr: expect.stringContaining('Usage:'),
        });
    });
});
