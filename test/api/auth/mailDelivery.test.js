import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startSmtpSink } from '../../../dev/mail/smtpSink.js';
import { createUniqueEmail, sendCode, waitForCode } from '../../support/accounts.js';
import { requireSuccess } from '../../support/apiClient.js';
import { HOUR_MS } from '../../support/clock.js';
import { createUser } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

let server;
let admin;

beforeEach(async () => {
    server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
    admin = await createUser(server, { role: 'admin' });
    await server.mailbox.stop();
});
afterEach(() => server.destroy());

function createInvitee() {
    return requireSuccess(admin.api.post('/users', { fullName: 'Nora Lindqvist', email: createUniqueEmail() }));
}

async function getInvitationState({ id }) {
    return (await admin.api.get(`/users/${id}`)).body.invitation.state;
}

async function waitForFailedAttempt() {
    const findFailedJob = () =>
        server.context.database.queryRow('SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL');
    await expect.poll(findFailedJob).not.toBeNull();
}

async function restartSmtpSink() {
    const sink = await startSmtpSink(server.mailbox);
    onTestFinished(sink.stop);
}

describe('during an SMTP outage', () => {
    test('an invitation is reported as queued', async () => {
        const invitee = await createInvitee();

        await waitForFailedAttempt();

        expect(await getInvitationState(invitee)).toBe('queued');
    });

    test('an invitation is delayed and not lost', async () => {
        const { email } = await createInvitee();
        await waitForFailedAttempt();

        await restartSmtpSink();

        expect((await sendCode(server, { email, code: await waitForCode(server, email) })).status).toBe(200);
    });

    test("a reset code's lifetime does not start", async () => {
        const { email } = admin;
        await requireSuccess(server.api.post('/auth/forgot', { email }));
        await waitForFailedAttempt();

        server.clock.advance(HOUR_MS);
        await restartSmtpSink();

        expect((await sendCode(server, { email, code: await waitForCode(server, email) })).status).toBe(200);
    });
});

test('an invitation to an address that the SMTP server rejects is reported as undeliverable', async () => {
    const smtpServer = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo: (_address, _session, callback) =>
            callback(Object.assign(new Error('No such user'), { responseCode: 550 })),
    });
    smtpServer.on('error', () => {});
    await once(smtpServer.listen(server.mailbox.port, '127.0.0.1'), 'listening');
    onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

    const invitee = await createInvitee();

    await expect.poll(() => getInvitationState(invitee)).toBe('undeliverable');
});
