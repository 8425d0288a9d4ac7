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

test('an invitation to an address that the SMTP server rejects is reported as undeliverable', async () => {
    const email = createUniqueEmail();
    await restartSmtpSink({ rejectedAddresses: [email] });

    const invitee = await createInvitee(email);

    await expect.poll(() => getInvitationState(invitee)).toBe('undeliverable');
});
