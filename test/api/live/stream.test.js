import { describe, expect, onTestFinished } from 'vitest';
import { queryServer } from '../../../dev/postgres.js';
import { createApiClient } from '../../support/apiClient.js';
import { test } from '../../support/apiTest.js';
import { createDepartment, createOrganization, createUser } from '../../support/people.js';
import { startServerProcess } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';
import { buildTaskInput, createTask, listNotices, sendEdit } from '../../support/tasks.js';

async function openStream(api) {
    const stream = await api.openStream();
    onTestFinished(stream.close);
    await expect.poll(() => stream.comments).toContain('connected');
    return stream;
}

function listTaskEventIds(stream) {
    return stream.events.filter(({ name }) => name === 'task').map(({ id }) => id);
}

function terminateListener({ databaseName }) {
    return queryServer(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND application_name = 'countersign-listener'",
        [databaseName],
    );
}

describe('GET /events/stream', () => {
    test('refuses a token in the URL', async ({ server, organization }) => {
        const response = await server.api.get('/events/stream', { access_token: organization.staff.accessToken });

        expect(response.status).toBe(401);
    });

    test('tells an assignee of the task and of its notification', async ({ organization }) => {
        const stream = await openStream(organization.staff.api);

        const task = await createTask(organization);

        const [notice] = await listNotices(organization.staff, task);
        await expect
            .poll(() => stream.events)
            .toEqual([
                { name: 'task', id: task.id },
                { name: 'notification', id: notice.id },
            ]);
    });

    test('tells approvers, department managers and admins', async ({ server, organization }) => {
        const secondManager = await createUser(server, { role: 'manager', departmentId: organization.department.id });
        const users = [organization.approver, secondManager, organization.admin];
        const streams = await Promise.all(users.map(({ api }) => openStream(api)));

        const task = await createTask(organization);

        await expect.poll(() => streams.map(listTaskEventIds)).toEqual([[task.id], [task.id], [task.id]]);
    });

    test('tells nothing of a task that the user may not see', async ({ organization }) => {
        const stream = await openStream(organization.colleague.api);

        await createTask(organization);
        const ownTask = await createTask(organization, { assigneeIds: [organization.colleague.id] });

        await expect.poll(() => listTaskEventIds(stream)).toEqual([ownTask.id]);
    });

    test('tells someone who was just removed from the task', async ({ organization }) => {
        const stream = await openStream(organization.staff.api);
        const task = await createTask(organization);

        await sendEdit(organization.manager, task, { assigneeIds: [organization.colleague.id] });

        await expect.poll(() => listTaskEventIds(stream)).toEqual([task.id, task.id]);
    });

    test('reaches an audience that is too large for one NOTIFY payload', async ({ server, organization }) => {
        const users = [];
        for (let index = 0; index < 100; index++) {
            users.push(await createUser(server, { departmentId: (await createDepartment(server)).id }));
        }
        const userIds = users.map(({ id }) => id);
        const stream = await openStream(users[49].api);
        const input = buildTaskInput(organization, { assigneeIds: userIds.slice(0, 50) });
        const { body: task } = await organization.admin.api.post('/tasks', input);

        await sendEdit(organization.admin, task, { assigneeIds: userIds.slice(50) });

        await expect.poll(() => listTaskEventIds(stream)).toEqual([task.id, task.id]);
    });

    test('carries a write from one server process to another', async ({ server, organization }) => {
        const otherProcess = await startServerProcess(server.settings);
        onTestFinished(() => otherProcess.stop());
        const stream = await openStream(createApiClient(otherProcess.apiUrl, organization.staff.accessToken));

        const task = await createTask(organization);

        await expect.poll(() => listTaskEventIds(stream)).toEqual([task.id]);
    });

    test('outlives its access token', async () => {
        const server = await startTestServer({ accessTokenTtlSeconds: 5 });
        onTestFinished(() => server.destroy());
        const organization = await createOrganization(server);
        const staff = await createUser(server, { departmentId: organization.department.id });
        const stream = await openStream(staff.api);
        await expect.poll(async () => (await staff.api.get('/tasks')).status).toBe(401);

        const task = await createTask({ ...organization, staff, manager: await createUser(server, { role: 'admin' }) });

        await expect.poll(() => listTaskEventIds(stream)).toEqual([task.id]);
    });
});

describe('after the LISTEN connection is cut', () => {
    test('a stream is told to refetch, and gets later events', async ({ server, organization }) => {
        const stream = await openStream(organization.staff.api);

        await terminateListener(server);
        await expect.poll(() => stream.events).toContainEqual({ name: 'resync', id: null });
        const task = await createTask(organization);

        await expect.poll(() => listTaskEventIds(stream)).toEqual([task.id]);
    });

    test('the stream of someone whose deactivation went unheard is closed', async ({ server, organization }) => {
        const stream = await openStream(organization.staff.api);
        await server.context.models.User.update({ active: false }, { where: { id: organization.staff.id } });

        await terminateListener(server);

        await expect.poll(() => stream.isClosed).toBe(true);
    });
});
