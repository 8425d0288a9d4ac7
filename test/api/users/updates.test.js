import { describe, expect, onTestFinished } from 'vitest';
import { lockPeopleShared } from '../../../server/src/tasks/locks.js';
import { createUniqueEmail, inviteUser, sendLogin } from '../../support/accounts.js';
import { createApiClient, requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createUser } from '../../support/people.js';
import { createApprovedTask, createTask, getTask } from '../../support/tasks.js';

function sendUpdate(admin, user, fields) {
    return admin.api.patch(`/users/${user.id}`, fields);
}

async function openStream(user) {
    const stream = await user.api.openStream();
    onTestFinished(stream.close);
    return stream;
}

/** Deactivates the admins that earlier tests created. */
async function deactivateOtherAdmins({ context }, admin) {
    await context.database.queryRows(`UPDATE users SET active = false WHERE role = 'admin' AND id <> $id`, {
        id: admin.id,
    });
}

describe('PATCH /users/:id', () => {
    test('changes a name without waiting for task writes', async ({ server: { context }, organization }) => {
        const { admin, staff } = organization;

        const response = await context.database.runInTransaction(async () => {
            await lockPeopleShared(context);
            return sendUpdate(admin, staff, { fullName: 'Lena Berg', role: staff.role });
        });

        expect(response.status).toBe(200);
    });

    test('makes a new name searchable', async ({ organization: { admin, staff } }) => {
        await sendUpdate(admin, staff, { fullName: 'Lena  Østergaard' });

        const { body } = await admin.api.get('/users', { q: 'østergaard' });
        expect(body.items).toMatchObject([{ id: staff.id, fullName: 'Lena Østergaard' }]);
    });

    test('moves the sign-in to a new address', async ({ server, organization: { admin, staff } }) => {
        const email = createUniqueEmail();

        await sendUpdate(admin, staff, { email });

        expect((await sendLogin(server, staff)).status).toBe(401);
        expect((await sendLogin(server, { email })).status).toBe(200);
    });

    test("refuses another user's address", async ({ organization: { admin, staff, colleague } }) => {
        expect(await sendUpdate(admin, staff, { email: colleague.email })).toMatchObject(
            buildRefusal(422, 'email_taken'),
        );
    });

    test.for([
        [{ role: null }, 'role_required'],
        [{ departmentId: null }, 'department_required'],
    ])('refuses to remove a profile with %o', async ([fields, expectedCode], { organization: { admin, staff } }) => {
        expect(await sendUpdate(admin, staff, fields)).toMatchObject(buildRefusal(422, expectedCode));
    });

    test('answers 404 for an unknown user', async ({ organization: { admin } }) => {
        expect((await sendUpdate(admin, { id: crypto.randomUUID() }, { active: false })).status).toBe(404);
    });

    test('is closed to managers', async ({ organization: { manager } }) => {
        expect(await sendUpdate(manager, manager, { role: 'admin' })).toMatchObject(buildRefusal(403, 'admins_only'));
    });
});

describe('a role change', () => {
    test('applies to tokens that are out', async ({ organization: { admin, manager } }) => {
        await sendUpdate(admin, manager, { role: 'staff' });

        expect(await manager.api.get('/users')).toMatchObject(buildRefusal(403, 'managers_only'));
    });

    test('sends the user an event and then ends their stream', async ({ organization: { admin, manager } }) => {
        const stream = await openStream(manager);

        await sendUpdate(admin, manager, { role: 'staff' });

        await expect.poll(() => stream.isClosed).toBe(true);
        expect(stream.events).toEqual([{ name: 'user', id: manager.id }]);
    });

    test('flags the tasks that a demoted manager has to approve', async ({ organization }) => {
        const task = await createTask(organization);

        await sendUpdate(organization.admin, organization.approver, { role: 'staff' });

        expect((await getTask(organization.manager, task)).flags).toMatchObject([{ reason: 'approver_demoted' }]);
    });
});

describe('a department move', () => {
    test("tells both departments' managers to resync", async ({ organization }) => {
        const { admin, staff, manager, approver, otherDepartment } = organization;
        const streams = [await openStream(manager), await openStream(approver)];

        await sendUpdate(admin, staff, { departmentId: otherDepartment.id });

        for (const stream of streams) {
            await expect.poll(() => stream.events.map(({ name }) => name)).toContain('resync');
        }
    });

    test("ends the moved user's stream", async ({ organization: { admin, manager, otherDepartment } }) => {
        const stream = await openStream(manager);

        await sendUpdate(admin, manager, { departmentId: otherDepartment.id });

        await expect.poll(() => stream.isClosed).toBe(true);
    });
});

describe('a deactivation', () => {
    test('applies to tokens that are out', async ({ organization: { admin, staff } }) => {
        await sendUpdate(admin, staff, { active: false });

        expect(await staff.api.get('/me')).toMatchObject(buildRefusal(403, 'account_deactivated'));
    });

    test('ends a stream on another server', async ({ server, organization: { admin, staff } }) => {
        const secondServer = await server.startInstance();
        onTestFinished(() => secondServer.stop());
        const stream = await createApiClient(secondServer.apiUrl, staff.accessToken).openStream();

        await sendUpdate(admin, staff, { active: false });

        await expect.poll(() => stream.isClosed).toBe(true);
    });

    test('can be undone', async ({ server, organization: { admin, staff } }) => {
        await sendUpdate(admin, staff, { active: false });

        await sendUpdate(admin, staff, { active: true });

        expect((await sendLogin(server, staff)).status).toBe(200);
    });

    test('flags as many tasks as announced', async ({ organization }) => {
        const { admin, manager, approver } = organization;
        const tasks = [
            await createTask(organization),
            await createTask(organization, { assigneeIds: [manager.id], approverIds: [approver.id] }),
            await createApprovedTask(organization),
        ];
        const counts = await requireSuccess(admin.api.get(`/users/${manager.id}/open-task-counts`));

        await sendUpdate(admin, manager, { active: false });

        const updatedTasks = await Promise.all(tasks.map((task) => getTask(admin, task)));
        expect(counts).toEqual({ assigned: 1, created: 2, approving: 1, total: 2 });
        expect(updatedTasks.filter(({ flags }) => flags.length > 0)).toHaveLength(counts.total);
    });
});

describe('the last active admin', () => {
    test.for([{ active: false }, { role: 'manager' }])(
        'cannot be given %o',
        async (fields, { server, organization }) => {
            const { admin, department } = organization;
            await deactivateOtherAdmins(server, admin);

            const response = await sendUpdate(admin, admin, { ...fields, departmentId: department.id });

            expect(response).toMatchObject(buildRefusal(422, 'last_admin'));
        },
    );

    test('is not replaced by an admin who has no password yet', async ({ server, organization }) => {
        const { admin } = organization;
        await deactivateOtherAdmins(server, admin);
        await inviteUser(server, organization, { role: 'admin' });

        expect(await sendUpdate(admin, admin, { active: false })).toMatchObject(buildRefusal(422, 'last_admin'));
    });

    test('can leave after promoting someone', async ({ server, organization: { admin, manager } }) => {
        await deactivateOtherAdmins(server, admin);
        await sendUpdate(admin, manager, { role: 'admin' });

        expect((await sendUpdate(admin, admin, { active: false })).status).toBe(200);
    });

    test('remains when two admins demote each other in parallel', async ({
        server,
        organization: { admin, department },
    }) => {
        await deactivateOtherAdmins(server, admin);
        const secondAdmin = await createUser(server, { role: 'admin' });
        const demotion = { role: 'staff', departmentId: department.id };

        const responses = await Promise.all([
            sendUpdate(admin, secondAdmin, demotion),
            sendUpdate(secondAdmin, admin, demotion),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
    });

    test('remains when two admins deactivate themselves in parallel', async ({ server, organization: { admin } }) => {
        await deactivateOtherAdmins(server, admin);
        const admins = [admin, await createUser(server, { role: 'admin' })];

        const responses = await Promise.all(admins.map((user) => sendUpdate(user, user, { active: false })));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    });
});
