import { once } from 'node:events';
import net from 'node:net';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startSmtpSink } from '../../../dev/mail/smtpSink.js';
import { MAX_REJECTION_COUNT } from '../../../server/src/auth/codeDelivery.js';
import { MAIL_LOCK_MINUTES } from '../../../server/src/mail/sendMail.js';
import { createUniqueEmail, sendCode, waitForCode } from '../../support/accounts.js';
import { createApiClient, requireSuccess } from '../../support/apiClient.js';
import { HOUR_MS, MINUTE_MS } from '../../support/clock.js';
import { createUser } from '../../support/people.js';
import { startServerProcess, waitUntil } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';

let server;
let admin;

beforeEach(async () => {
    server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
    admin = await createUser(server, { role: 'admin' });
    await server.mailbox.stop();
});
afterEach(() => server.destroy());

function createInvitee(email = createUniqueEmail()) {
    return requireSuccess(admin.api.post('/users', { fullName: 'Nora Lindqvist', email }));
}

async function getInvitationState({ id }) {
    return (await admin.api.get(`/users/${id}`)).body.invitation.state;
}

async function waitForFailedAttempt() {
    const findFailedJob = () =>
        server.context.database.queryRow('SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL');
    await expect.poll(findFailedJob).not.toBeNull();
}

/** Leaves the retry to the sweep, as the job queue's backoff does after a longer outage. */
async function discardFailedJob() {
    const deleteJob = () =>
        server.context.database.queryRow(
            'SELECT id FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
        );
    await waitForFailedAttempt();
    await expect.poll(deleteJob).not.toBeNull();
}

async function restartSmtpSink(options) {
    const sink = await startSmtpSink({ ...server.mailbox, ...options });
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

describe('after an SMTP outage', () => {
    test('concurrent sweeps send a waiting mail once', async () => {
        await createInvitee();
        await discardFailedJob();
        await restartSmtpSink();

        await Promise.all([server.runSweep('sendDueCodeMails'), server.runSweep('sendDueCodeMails')]);

        expect(server.mailbox.messages).toHaveLength(1);
    });

    test("a reset that waited longer than a code's lifetime is still sent", async () => {
        await requireSuccess(server.api.post('/auth/forgot', { email: admin.email }));
        await discardFailedJob();
        server.clock.advance(HOUR_MS);
        await server.runSweep('deleteExpiredCodes');
        await restartSmtpSink();

        await server.runSweep('sendDueCodeMails');

        expect(server.mailbox.messages).toMatchObject([{ subject: 'Reset your Countersign password' }]);
    });
});

describe('an invitation to an address that the SMTP server rejects', () => {
    let invitee;
    let rejectedAddresses;

    beforeEach(async () => {
        rejectedAddresses = [createUniqueEmail()];
        await restartSmtpSink({ rejectedAddresses });
        invitee = await createInvitee(rejectedAddresses[0]);
        await waitUntil(async () => (await getInvitationState(invitee)) !== 'queued', 'the mail is rejected');
    });

    async function sweepAfter(durationMs) {
        server.clock.advance(durationMs);
        await server.runSweep('sendDueCodeMails');
    }

    test('is reported as undeliverable', async () => {
        expect(await getInvitationState(invitee)).toBe('undeliverable');
    });

    test('is retried after a minute', async () => {
        rejectedAddresses.pop();

        await sweepAfter(MINUTE_MS);

        expect(await getInvitationState(invitee)).toBe('sent');
    });

    test('is given up after the last rejection', async () => {
        await server.context.models.AccountCode.update({ rejectionCount: MAX_REJECTION_COUNT - 1 }, { where: {} });
        await sweepAfter(HOUR_MS);
        rejectedAddresses.pop();

        await sweepAfter(2 * HOUR_MS);

        expect(server.mailbox.messages).toEqual([]);
    });
});

test('a mail whose server is killed while sending goes out when its lock expires', async () => {
    await server.stop();
    // A listener that never sends the SMTP greeting keeps the sender waiting.
    const unresponsiveSmtpServer = net.createServer().listen(0, '127.0.0.1');
    onTestFinished(() => unresponsiveSmtpServer.close());
    await once(unresponsiveSmtpServer, 'listening');
    const smtpUrl = `smtp://127.0.0.1:${unresponsiveSmtpServer.address().port}`;
    const serverProcess = await startServerProcess({ ...server.settings, SMTP_URL: smtpUrl });
    onTestFinished(() => serverProcess.stop('SIGKILL'));
    const smtpConnection = once(unresponsiveSmtpServer, 'connection');
    await createApiClient(serverProcess.apiUrl).post('/auth/forgot', { email: admin.email });
    await smtpConnection;

    await serverProcess.stop('SIGKILL');
    await restartSmtpSink();
    server.clock.advance(MAIL_LOCK_MINUTES * MINUTE_MS);
    await server.startInstance();

    await expect.poll(() => server.mailbox.messages).toMatchObject([{ subject: 'Reset your Countersign password' }]);
});
