import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createDepartment, createUser } from '../../support/people.js';
import { createApprovedTask, getTask } from '../../support/tasks.js';

async function listDepartments(user) {
    return (await requireSuccess(user.api.get('/departments', { limit: 200 }))).items;
}

function sendUpdate({ admin, department }, fields) {
    return admin.api.patch(`/departments/${department.id}`, fields);
}

describe('POST /departments', () => {
    test('creates a department with its head', async ({ organization: { admin, manager } }) => {
        const response = await admin.api.post('/departments', { name: ' Кафедра  физики ', headUserId: manager.id });

        expect(response).toMatchObject({
            status: 201,
            body: { name: 'Кафедра физики', headName: 'Maria Costa', memberCount: 0 },
        });
    });

    test('accepts one of several parallel spellings of a name', async ({ organization: { admin } }) => {
        const responses = await Promise.all(
            ['Law', 'LAW', 'law'].map((name) => admin.api.post('/departments', { name })),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
    });

    test('is closed to managers', async ({ organization: { manager } }) => {
        expect(await manager.api.post('/departments', { name: 'Music' })).toMatchObject(
            buildRefusal(403, 'admins_only'),
        );
    });
});

describe('GET /departments', () => {
    test('counts the members', async ({ organization: { manager, department } }) => {
        expect(await listDepartments(manager)).toContainEqual(
            expect.objectContaining({ id: department.id, memberCount: 3 }),
        );
    });

    test('is closed to staff', async ({ organization: { staff } }) => {
        expect((await staff.api.get('/departments')).status).toBe(403);
    });
});

describe('PATCH /departments/:id', () => {
    test('changes only the letter case of a name', async ({ organization }) => {
        const name = organization.department.name.toUpperCase();

        expect((await sendUpdate(organization, { name })).body.name).toBe(name);
    });

    test("refuses another department's name", async ({ organization }) => {
        const response = await sendUpdate(organization, { name: organization.otherDepartment.name });

        expect(response).toMatchObject(buildRefusal(422, 'department_name_taken'));
    });

    test('tells the members to resync', async ({ organization, onTestFinished }) => {
        const stream = await organization.staff.api.openStream();
        onTestFinished(stream.close);

        await sendUpdate(organization, { name: 'Applied Physics' });

        await expect.poll(() => stream.events).toEqual([{ name: 'resync', id: null }]);
    });

    test('removes the head', async ({ organization }) => {
        await sendUpdate(organization, { headUserId: organization.manager.id });

        expect((await sendUpdate(organization, { headUserId: null })).body.headName).toBeNull();
    });

    test('refuses a deactivated head', async ({ server, organization }) => {
        const { id } = await createUser(server, { active: false });

        expect(await sendUpdate(organization, { headUserId: id })).toMatchObject(buildRefusal(422, 'invalid_head'));
    });
});

describe('DELETE /departments/:id', () => {
    test('deletes an empty department', async ({ server, organization: { admin } }) => {
        const { id } = await createDepartment(server);

        expect((await admin.api.delete(`/departments/${id}`)).status).toBe(204);

        expect((await listDepartments(admin)).map((department) => department.id)).not.toContain(id);
    });

    test('refuses a department with a deactivated member', async ({ server, organization: { admin } }) => {
        const { id } = await createDepartment(server);
        await createUser(server, { departmentId: id, active: false });

        expect(await admin.api.delete(`/departments/${id}`)).toMatchObject(buildRefusal(422, 'department_not_empty'));
    });

    test('keeps the closed tasks of its former members', async ({ organization }) => {
        const { admin, manager, staff, colleague, department, otherDepartment } = organization;
        const task = await createApprovedTask(organization);
        for (const { id } of [manager, staff, colleague]) {
            await requireSuccess(admin.api.patch(`/users/${id}`, { departmentId: otherDepartment.id }));
        }

        await requireSuccess(admin.api.delete(`/departments/${department.id}`));

        expect(await getTask(staff, task)).toMatchObject({ id: task.id, departmentId: null });
    });

    test('answers 404 for an unknown department', async ({ organization: { admin } }) => {
        expect((await admin.api.delete(`/departments/${crypto.randomUUID()}`)).status).toBe(404);
    });
});
