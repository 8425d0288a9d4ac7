import { rename, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSmtpSink } from '../../dev/mail/smtpSink.js';
import { queryServer } from '../../dev/postgres.js';
import { createUniqueEmail, inviteUser, waitForMails } from '../support/accounts.js';
import { startDeployment } from './setup.js';
import { expectNoWriteLostOrPartial, startWriteLoad } from './writeLoad.js';

async function startUnderLoad() {
    const { deployment, organization } = await startDeployment();
    const load = startWriteLoad(organization);
    await load.waitForProgress();
    return { deployment, organization, load };
}

async function expectRecovery({ deployment, organization, load }, allowedFailureStatus) {
    await load.waitForProgress();
    await load.stop();
    expect(load.failureStatuses.filter((status) => status !== allowedFailureStatus)).toEqual([]);
    await expectNoWriteLostOrPartial(deployment, organization, load);
}

function terminateConnections({ databaseName }) {
    return queryServer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user', [
        databaseName,
    ]);
}

describe('under write load', { timeout: 180_000 }, () => {
    test('killing the server loses no acknowledged write', async () => {
        const system = await startUnderLoad();

        for (let killCount = 0; killCount < 3; killCount++) {
            await system.load.waitForProgress();
            await system.deployment.serverProcess.stop('SIGKILL');
            await system.deployment.startProcess();
        }

        await expectRecovery(system, 'no response');
    });

    test('cut database connections give 503 until the server recovers by itself', async () => {
        const system = await startUnderLoad();

        for (let cutCount = 0; cutCount < 5; cutCount++) {
            await system.load.waitForProgress();
            await terminateConnections(system.deployment);
        }

        await expectRecovery(system, 503);
    });

    test('an SMTP outage fails no request, and its mail arrives once afterwards', async () => {
        const system = await startUnderLoad();
        const { deployment, organization } = system;
        const email = createUniqueEmail();
        await deployment.mailbox.stop();

        const response = await organization.admin.api.post('/users', { fullName: 'Nora Lindqvist', email });
        await expect.poll(deployment.serverProcess.readLog).toContain('ECONNREFUSED');
        const mailbox = await startSmtpSink(deployment.mailbox);
        onTestFinished(mailbox.stop);

        expect(response.status).toBe(201);
        await expectRecovery(system, null);
        expect(await waitForMails(deployment, email)).toHaveLength(1);
    });

    test('unwritable storage refuses uploads with 503 until it is back', async () => {
        const { deployment, organization } = await startDeployment();
        // Permissions don't stop root, so the server writes through a link that can be pointed at a non-directory.
        const storageDirectory = deployment.settings.STORAGE_DIR;
        const linkPath = path.join(tmpdir(), `countersign-${crypto.randomUUID()}`);
        const pointLinkAt = (target) =>
            symlink(target, `${linkPath}.new`).then(() => rename(`${linkPath}.new`, linkPath));
        await pointLinkAt(storageDirectory);
        onTestFinished(() => rm(linkPath));
        await deployment.serverProcess.stop();
        await deployment.startProcess({ STORAGE_DIR: linkPath });
        const load = startWriteLoad(organization);
        await load.waitForProgress();

        await pointLinkAt('/dev/null');
        await expect.poll(() => load.failureStatuses.length).toBeGreaterThan(5);
        await pointLinkAt(storageDirectory);

        await expectRecovery({ deployment, organization, load }, 503);
    });

    test('SIGTERM answers every write that it applies, ends the streams and exits with 0', async () => {
        const { deployment, organization, load } = await startUnderLoad();
        const stream = await organization.staff.api.openStream();

        const exitCode = await deployment.serverProcess.stop('SIGTERM');

        await load.stop();
        const { ActivityEntry, TaskStep } = deployment.context.models;
        const appliedCount = (await ActivityEntry.count()) + (await TaskStep.count({ where: { done: true } }));
        expect(appliedCount).toBe([...load.acknowledgedCounts.values()].reduce((sum, count) => sum + count));
        expect(exitCode).toBe(0);
        await expect.poll(() => stream.isClosed).toBe(true);
    });
});

test('queued mail goes out again after the database connections were cut', async () => {
    const { deployment, organization } = await startDeployment();

    await terminateConnections(deployment);
    await expect.poll(deployment.serverProcess.readLog).toContain('LISTEN connection lost');
    await expect.poll(async () => (await deployment.api.get('/health')).status).toBe(200);

    expect((await inviteUser(deployment, organization)).code).toMatch(/^\w{8}$/);
});
