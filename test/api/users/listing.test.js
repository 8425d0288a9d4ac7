import { currentUserResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { describe, expect } from 'vitest';
import { inviteUser } from '../../support/accounts.js';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createUser } from '../../support/people.js';
import { createSubmittedTask, createTask } from '../../support/tasks.js';

async function listUsers(user, query) {
    return (await requireSuccess(user.api.get('/users', query))).items;
}

async function listNames(user, query) {
    return (await listUsers(user, query)).map(({ fullName }) => fullName);
}

describe('/me', () => {
    test('gives the profile with its department and organization', async ({ organization: { staff, department } }) => {
        const { body } = await staff.api.get('/me');

        expect(currentUserResponseSchema.strict().parse(body)).toMatchObject({
            id: staff.id,
            departmentName: department.name,
            organization: { name: 'Test University', timeZone: 'Europe/Berlin' },
        });
    });

    test('saves the notification settings', async ({ organization: { staff } }) => {
        const settings = { pushEnabled: false, reminderLeadHours: 3 };

        await staff.api.patch('/me', settings);

        expect((await staff.api.get('/me')).body).toMatchObject(settings);
    });

    test('refuses another lead time', async ({ organization: { staff } }) => {
        expect((await staff.api.patch('/me', { reminderLeadHours: 2 })).status).toBe(422);
    });

    test('cannot change the role', async ({ organization: { staff } }) => {
        expect((await staff.api.patch('/me', { role: 'admin' })).body.role).toBe('staff');
    });
});

describe('GET /users', () => {
    test('gives an admin invitees and deactivated users too', async ({ server, organization }) => {
        const departmentId = organization.department.id;
        await inviteUser(server, organization, { fullName: 'A Invited' });
        await inviteUser(server, organization, { fullName: 'B Incomplete', role: null });
        await createUser(server, { fullName: 'C Deactivated', departmentId, active: false });

        const users = await listUsers(organization.admin, { departmentId, limit: 4 });

        expect(users.map(({ status }) => status)).toEqual(['invited', 'incomplete', 'deactivated', 'active']);
    });

    test('gives a manager their department only', async ({ organization: { manager } }) => {
        expect(await listNames(manager)).toEqual(['Lena Fischer', 'Maria Costa', 'Tom Becker']);
    });

    test("does not widen a manager's list through a filter", async ({ organization: { manager, otherDepartment } }) => {
        expect(await listNames(manager, { departmentId: otherDepartment.id })).toEqual([]);
    });

    test.for([{}, { purpose: 'assignee' }, { purpose: 'approver' }])(
        'refuses staff with %o',
        async (query, { organization }) => {
            expect(await organization.staff.api.get('/users', query)).toMatchObject(buildRefusal(403, 'managers_only'));
        },
    );

    test('filters by role', async ({ organization: { manager } }) => {
        expect(await listNames(manager, { role: 'manager' })).toEqual(['Maria Costa']);
    });

    test('filters by status', async ({ server, organization }) => {
        await inviteUser(server, organization);

        expect(await listNames(organization.manager, { status: 'invited' })).toEqual(['Nora Lindqvist']);
    });

    test.for([
        ['Ирина Соколова', 'СОКОЛ'],
        ['Zoë Müller', 'muller zoe'],
        ['100% Cotton', '%'],
        ['Snake_case', '_'],
        ['Back\\slash', '\\'],
    ])('finds only %s with the search %s', async ([fullName, q], { server, organization }) => {
        await createUser(server, { fullName, departmentId: organization.department.id });

        expect(await listNames(organization.manager, { q })).toEqual([fullName]);
    });

    test('searches email addresses', async ({ organization: { admin, staff } }) => {
        expect(await listUsers(admin, { q: staff.email.toUpperCase() })).toMatchObject([{ id: staff.id }]);
    });

    test('pages through equal names without gaps or repeats', async ({
        server,
        organization: { manager, department },
    }) => {
        await createUser(server, { fullName: 'Maria Costa', departmentId: department.id });

        const { body: firstPage } = await manager.api.get('/users', { limit: 2 });
        const { body: secondPage } = await manager.api.get('/users', { limit: 2, cursor: firstPage.nextCursor });

        expect([...firstPage.items, ...secondPage.items]).toEqual(await listUsers(manager));
        expect(secondPage.nextCursor).toBeNull();
    });
});

describe('GET /users?purpose=', () => {
    test('offers a manager the active assignees of their department', async ({ server, organization }) => {
        await createUser(server, { departmentId: organization.department.id, active: false });
        await createUser(server, { departmentId: organization.department.id, role: null });

        expect(await listNames(organization.manager, { purpose: 'assignee' })).toEqual([
            'Lena Fischer',
            'Maria Costa',
            'Tom Becker',
        ]);
    });

    test("counts an assignee's workload without submitted tasks", async ({ organization }) => {
        await createTask(organization);
        await createSubmittedTask(organization);

        expect(await listUsers(organization.manager, { purpose: 'assignee', q: 'lena' })).toMatchObject([
            { workload: 1 },
        ]);
    });

    test("offers other departments' managers as approvers, without their addresses", async ({ organization }) => {
        const { manager, approver, deputy, otherDepartment } = organization;

        const users = await listUsers(manager, { purpose: 'approver', departmentId: otherDepartment.id });

        const sharedFields = {
            role: 'manager',
            departmentId: otherDepartment.id,
            departmentName: otherDepartment.name,
        };
        expect(users).toEqual([approver, deputy].map(({ id, fullName }) => ({ id, fullName, ...sharedFields })));
    });

    test('does not search the addresses that it hides', async ({ organization: { manager, approver } }) => {
        expect(await listUsers(manager, { purpose: 'approver', q: approver.email })).toEqual([]);
    });
});

describe('GET /users/:id', () => {
    test.for([
        ['admin', 200],
        ['manager', 200],
        ['staff', 200],
        ['colleague', 404],
        ['approver', 404],
    ])('of a staff member answers %s with %i', async ([viewerName, expectedStatus], { organization }) => {
        const response = await organization[viewerName].api.get(`/users/${organization.staff.id}`);

        expect(response.status).toBe(expectedStatus);
    });
});

test('GET /users/counts counts a new invitee', async ({ server, organization }) => {
    const { body: initialCounts } = await organization.admin.api.get('/users/counts');

    await inviteUser(server, organization);

    const { body: counts } = await organization.admin.api.get('/users/counts');
    expect(counts).toEqual({ ...initialCounts, invited: initialCounts.invited + 1, total: initialCounts.total + 1 });
});
