import { TASK_STATUSES } from '@countersign/domain/tasks/constants.js';
import { PDFDocument } from 'pdf-lib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSession } from '../../test/support/accounts.js';
import { requireSuccess } from '../../test/support/apiClient.js';
import { startTestServer } from '../../test/support/server.js';
import { listOrphanFiles } from '../../test/support/storage.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.js';
import { seedDemoUniversity } from './seed.js';

// Before working hours on a Monday that is the first of a month, when the current periods are at their emptiest.
const NOW = '2027-03-01T05:00:00.000Z';
const SEED_TIMEOUT_MS = 300_000;

async function startServerAtSeedTime() {
    const server = await startTestServer();
    server.clock.setTime(NOW);
    return server;
}

describe('a seeded database', () => {
    let server;
    let adminApi;

    async function signIn({ email }) {
        const { api } = await createSession(server, { email, password: DEMO_PASSWORD });
        return api;
    }

    async function findAttachment(fileName) {
        return server.context.models.Attachment.findOne({ where: { fileName } });
    }

    beforeAll(async () => {
        server = await startServerAtSeedTime();
        await seedDemoUniversity(server.context.config, { now: NOW });
        await server.runSweep('finishAbandonedUploads');
        adminApi = await signIn(DEMO_LOGINS.find(({ role }) => role === 'admin'));
    }, SEED_TIMEOUT_MS);

    afterAll(() => server.destroy());

    test('is not seeded again', async () => {
        expect(await seedDemoUniversity(server.context.config)).toBe(false);
    });

    test.each(TASK_STATUSES)('has a task that is %s', async (status) => {
        const { items } = await requireSuccess(adminApi.get('/tasks', { status }));

        expect(items).not.toEqual([]);
    });

    test('has an invitee and a deactivated user', async () => {
        expect(await requireSuccess(adminApi.get('/users/counts'))).toMatchObject({ invited: 1, deactivated: 1 });
    });

    test('has a stage that a deputy holds', async () => {
        const api = await signIn(DEMO_LOGINS.find(({ fullName }) => fullName === 'Maria Costa'));

        const { items } = await requireSuccess(api.get('/tasks', { scope: 'approvals' }));

        expect(items.map(({ stage }) => stage.coveringForName)).toContain('Ingrid Sørensen');
    });

    test('has no activity after the seed time', async () => {
        const latestTime = await server.context.models.ActivityEntry.max('at');

        expect(latestTime.getTime()).toBeLessThanOrEqual(Date.parse(NOW));
    });

    test('has no reminder left to send', async () => {
        const countBefore = await server.context.models.Notification.count();

        await server.runSweep('sendDeadlineReminders');
        await server.runSweep('sendEventReminders');

        expect(await server.context.models.Notification.count()).toBe(countBefore);
    });

    test('has PDFs that parse', async () => {
        const { id } = await findAttachment('self-study.pdf');

        const document = await PDFDocument.load(await requireSuccess(adminApi.get(`/attachments/${id}/content`)));

        expect(document.getTitle()).toBe('Accreditation self-study');
    });

    test.each(['enrolment-chart.png', 'floor-plan.png'])('has a thumbnail of %s', async (fileName) => {
        const { id } = await findAttachment(fileName);

        expect(await adminApi.get(`/attachments/${id}/thumbnail`)).toMatchObject({ status: 200 });
    });

    describe.each(DEMO_LOGINS)('for $fullName', (login) => {
        test.each(['week', 'month'])('has approved tasks in every %s of the trend', async (period) => {
            const api = await signIn(login);

            const { trend } = await requireSuccess(api.get('/stats/me', { period }));

            expect(trend.map(({ approved }) => approved)).not.toContain(0);
        });

        test('has one to three unread notifications', async () => {
            const api = await signIn(login);

            const { unreadCount } = await requireSuccess(api.get('/notifications'));

            expect([1, 2, 3]).toContain(unreadCount);
        });
    });
});

test('a failed seed leaves neither records nor files', { timeout: SEED_TIMEOUT_MS }, async ({ onTestFinished }) => {
    const server = await startServerAtSeedTime();
    onTestFinished(() => server.destroy());
    await server.context.database.queryRows('ALTER TABLE stage_decisions ADD CONSTRAINT refuse_all CHECK (false)');

    await expect(seedDemoUniversity(server.context.config, { now: NOW })).rejects.toThrow('refuse_all');
    await server.runSweep('finishAbandonedUploads');

    expect(await server.context.models.User.count()).toBe(0);
    expect(await listOrphanFiles(server)).toEqual([]);
});
