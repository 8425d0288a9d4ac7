import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished } from 'vitest';
import { startSmtpSink } from '../../../dev/mail/smtpSink.js';
import { sendNotices } from '../../../server/src/notifications/commands.js';
import { tryLockCursor } from '../../../server/src/notifications/digestCursors.js';
import { MAX_DIGEST_ITEM_COUNT } from '../../../server/src/notifications/digests.js';
import { requireSuccess } from '../../support/apiClient.js';
import { test } from '../../support/apiTest.js';
import { MINUTE_MS } from '../../support/clock.js';
import { listNotifications } from '../../support/notifications.js';
import { createTask } from '../../support/tasks.js';

function sweepAfterMinutes(server, minutes) {
    server.clock.advance(minutes * MINUTE_MS);
    return server.runSweep('sendDigests');
}

function listMails(server, user) {
    return server.mailbox.messages.filter(({ to }) => to.value[0].address === user.email);
}

function buildNotice(user, overrides) {
    return {
        userId: user.id,
        type: 'status_changed',
        targetId: randomUUID(),
        title: 'Title',
        body: 'Body',
        ...overrides,
    };
}

/** Replaces the SMTP sink with one on the same port that keeps the received messages. */
async function restartMailbox({ mailbox }, options) {
    await mailbox.stop();
    Object.assign(mailbox, await startSmtpSink({ port: mailbox.port, messages: mailbox.messages, ...options }));
}

describe('which notifications are mailed', () => {
    test('one that is still unread after 10 minutes', async ({ server, organization }) => {
        await createTask(organization);

        await sweepAfterMinutes(server, 8);
        expect(listMails(server, organization.staff)).toHaveLength(0);

        await sweepAfterMinutes(server, 2);
        expect(listMails(server, organization.staff)).toHaveLength(1);
    });

    test('not one that was read in time, even if it is marked unread later', async ({ server, organization }) => {
        const { staff } = organization;
        await createTask(organization);
        const [{ id }] = await listNotifications(staff);
        await staff.api.patch(`/notifications/${id}`, { read: true });
        await sweepAfterMinutes(server, 10);

        await staff.api.patch(`/notifications/${id}`, { read: false });
        await sweepAfterMinutes(server, 10);

        expect(listMails(server, staff)).toEqual([]);
    });

    test('not one that an earlier mail held', async ({ server, organization }) => {
        const firstTask = await createTask(organization);
        await sweepAfterMinutes(server, 10);
        const secondTask = await createTask(organization);

        await sweepAfterMinutes(server, 10);

        const [, secondMail] = listMails(server, organization.staff);
        expect(secondMail.text).toContain(secondTask.id);
        expect(secondMail.text).not.toContain(firstTask.id);
    });

    test('not one of a deleted task', async ({ server, organization }) => {
        const task = await createTask(organization);
        await requireSuccess(organization.manager.api.delete(`/tasks/${task.id}`));

        await sweepAfterMinutes(server, 10);

        expect(listMails(server, organization.staff)).toEqual([]);
    });

    test('none from the time when notifications were turned off', async ({ server, organization }) => {
        await requireSuccess(organization.staff.api.patch('/me', { pushEnabled: false }));
        await createTask(organization);
        await sweepAfterMinutes(server, 10);

        await requireSuccess(organization.staff.api.patch('/me', { pushEnabled: true }));
        await sweepAfterMinutes(server, 10);

        expect(listMails(server, organization.staff)).toEqual([]);
    });

    test('none of a deactivated user', async ({ server, organization }) => {
        await createTask(organization);
        await requireSuccess(organization.admin.api.patch(`/users/${organization.staff.id}`, { active: false }));

        await sweepAfterMinutes(server, 10);

        expect(listMails(server, organization.staff)).toEqual([]);
    });

    test('a later one only 10 minutes after the previous mail', async ({ server, organization }) => {
        await createTask(organization);
        server.clock.advance(3 * MINUTE_MS);
        await createTask(organization);
        await sweepAfterMinutes(server, 7);

        await sweepAfterMinutes(server, 3);
        expect(listMails(server, organization.staff)).toHaveLength(1);

        await sweepAfterMinutes(server, 7);
        expect(listMails(server, organization.staff)).toHaveLength(2);
    });
});

describe('the mail', () => {
    test('names a single notification in its subject and links to its task', async ({ server, organization }) => {
        const task = await createTask(organization);

        await sweepAfterMinutes(server, 10);

        const [mail] = listMails(server, organization.staff);
        expect(mail.subject).toContain('New task for you: Spring exam timetable');
        expect(mail.html).toContain(`href="http://countersign.example/tasks/${task.id}"`);
    });

    test('gathers several notifications, each with its link', async ({ server, organization: { staff } }) => {
        const taskNotice = buildNotice(staff);
        const eventNotice = buildNotice(staff, { type: 'event' });
        await sendNotices(server.context, [taskNotice, eventNotice]);

        await sweepAfterMinutes(server, 10);

        const mails = listMails(server, staff);
        expect(mails).toMatchObject([{ subject: '2 new notifications in Countersign' }]);
        expect(mails[0].text).toContain(`http://countersign.example/tasks/${taskNotice.targetId}`);
        expect(mails[0].text).toContain(`http://countersign.example/events/${eventNotice.targetId}`);
    });

    test('counts the notifications that it has no room to list', async ({ server, organization: { staff } }) => {
        await sendNotices(server.context, Array(MAX_DIGEST_ITEM_COUNT + 5).fill(buildNotice(staff)));

        await sweepAfterMinutes(server, 10);

        const [mail] = listMails(server, staff);
        expect(mail.subject).toContain(`${MAX_DIGEST_ITEM_COUNT + 5} new notifications`);
        expect(mail.text.match(/\/tasks\//g)).toHaveLength(MAX_DIGEST_ITEM_COUNT);
    });

    test("escapes users' text", async ({ server, organization }) => {
        await createTask(organization, { title: '<b>Отчёт</b> & more' });

        await sweepAfterMinutes(server, 10);

        const [mail] = listMails(server, organization.staff);
        expect(mail.html).toContain('&lt;b&gt;Отчёт&lt;/b&gt; &amp; more');
        expect(mail.html).not.toContain('<b>');
    });
});

describe('delivery', () => {
    test('happens once from two servers that sweep repeatedly', async ({ server, organization }) => {
        const secondServer = await server.startInstance();
        await createTask(organization);
        server.clock.advance(10 * MINUTE_MS);

        await Promise.all([server, secondServer].map((instance) => instance.runSweep('sendDigests')));
        await secondServer.stop();
        await sweepAfterMinutes(server, 60);

        expect(listMails(server, organization.staff)).toHaveLength(1);
    });

    test('resumes when the lock of a crashed server expires', async ({ server, organization }) => {
        await createTask(organization);
        await tryLockCursor(server.context, organization.staff.id, server.clock.getTimeIn(15 * MINUTE_MS));

        await sweepAfterMinutes(server, 10);
        expect(listMails(server, organization.staff)).toHaveLength(0);

        await sweepAfterMinutes(server, 5);
        expect(listMails(server, organization.staff)).toHaveLength(1);
    });

    test('resumes at the first sweep after an SMTP outage', async ({ server, organization }) => {
        await createTask(organization);
        await server.mailbox.stop();
        await expect(sweepAfterMinutes(server, 10)).rejects.toThrow('ECONNREFUSED');

        await restartMailbox(server);
        await sweepAfterMinutes(server, 0);

        expect(listMails(server, organization.staff)).toHaveLength(1);
    });

    test('continues after an address that the SMTP server rejects', async ({ server, organization }) => {
        const { staff, colleague } = organization;
        await restartMailbox(server, { rejectedAddresses: [staff.email] });
        onTestFinished(() => restartMailbox(server));
        await createTask(organization, { assigneeIds: [staff.id, colleague.id] });

        await sweepAfterMinutes(server, 10);

        expect(listMails(server, staff)).toHaveLength(0);
        expect(listMails(server, colleague)).toHaveLength(1);
    });

    test('is retried for a rejected address after six hours', async ({ server, organization }) => {
        await restartMailbox(server, { rejectedAddresses: [organization.staff.email] });
        await createTask(organization);
        await sweepAfterMinutes(server, 10);
        await restartMailbox(server);

        await sweepAfterMinutes(server, 5 * 60);
        expect(listMails(server, organization.staff)).toHaveLength(0);

        await sweepAfterMinutes(server, 60);
        expect(listMails(server, organization.staff)).toHaveLength(1);
    });
});
