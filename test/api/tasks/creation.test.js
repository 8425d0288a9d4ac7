import { taskResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { describe, expect } from 'vitest';
import { buildRefusal, test } from '../../support/apiTest.js';
import { MINUTE_MS } from '../../support/clock.js';
import { createUser } from '../../support/people.js';
import { buildTaskInput, createTask, getTask } from '../../support/tasks.js';

function sendCreation(organization, overrides, { user = organization.manager, path = '/tasks', headers } = {}) {
    return user.api.post(path, buildTaskInput(organization, overrides), headers);
}

async function countCreatedTasks({ manager }) {
    return (await manager.api.get('/tasks/counts', { scope: 'created' })).body.total;
}

describe('POST /tasks', () => {
    test('creates an assigned task with ordered steps and stages', async ({ organization }) => {
        const { manager, approver, staff, department } = organization;

        const response = await sendCreation(organization);

        expect(response.status).toBe(201);
        expect(response.body).toMatchObject({
            status: 'assigned',
            priority: 'normal',
            version: 1,
            createdBy: manager.id,
            departmentId: department.id,
            assignees: [{ id: staff.id, fullName: 'Lena Fischer' }],
            steps: [
                { order: 1, text: 'Collect room availability', done: false },
                { order: 2, done: false },
            ],
            stages: [
                { order: 1, approverId: manager.id, decision: 'pending' },
                { order: 2, approverId: approver.id, decision: 'pending' },
            ],
            activity: [{ action: 'created', actorId: manager.id, toStatus: 'assigned' }],
        });
    });

    test('answers with exactly what a later read gives', async ({ organization }) => {
        const task = await createTask(organization, { description: 'Отчёт "№ 5" \\ $now 🎓\nSecond line' });

        expect(await getTask(organization.manager, task)).toEqual(task);
    });

    test('answers in the documented shape', async ({ organization }) => {
        const task = await createTask(organization);

        expect(taskResponseSchema.parse(task)).toEqual(task);
    });

    test.for([
        ['title', { title: ' ab ' }],
        ['title', { title: 'x'.repeat(121) }],
        ['title', { title: 'NUL\0inside' }],
        ['description', { description: 'x'.repeat(4001) }],
        ['priority', { priority: 'urgent' }],
        ['deadline', { deadline: '2030-02-30T10:00:00Z' }],
        ['deadline', { deadline: '2030-02-10T10:00:00' }],
        ['assigneeIds', { assigneeIds: [] }],
        ['approverIds', { approverIds: [] }],
        ['approverIds', { approverIds: Array.from({ length: 6 }, () => crypto.randomUUID()) }],
        ['assigneeIds', { assigneeIds: [crypto.randomUUID()] }],
        ['approverIds', { approverIds: [crypto.randomUUID()] }],
        ['steps', { steps: Array.from({ length: 21 }, () => ({ text: 'Step' })) }],
        ['steps.0.text', { steps: [{ text: ' ' }] }],
    ])('refuses an invalid %s (case %#)', async ([field, overrides], { organization }) => {
        const response = await sendCreation(organization, overrides);

        expect(response.status).toBe(422);
        expect(Object.keys(response.body.error.fields)).toEqual([field]);
        expect(await countCreatedTasks(organization)).toBe(0);
    });

    test('counts the title in characters, not UTF-16 units', async ({ organization }) => {
        expect((await sendCreation(organization, { title: '🎓'.repeat(120) })).status).toBe(201);
    });

    test('refuses a deadline in the past', async ({ organization }) => {
        const response = await sendCreation(organization, { deadline: organization.clock.getTimeIn(-MINUTE_MS) });

        expect(response).toMatchObject(buildRefusal(422, 'deadline_in_past'));
    });

    test('refuses staff', async ({ organization }) => {
        const response = await sendCreation(organization, {}, { user: organization.staff });

        expect(response).toMatchObject(buildRefusal(403, 'managers_only'));
    });

    test("refuses a manager's assignee from another department", async ({ organization }) => {
        const response = await sendCreation(organization, { assigneeIds: [organization.outsider.id] });

        expect(response).toMatchObject(buildRefusal(403, 'assignee_outside_department'));
    });

    test("lets an admin assign across departments, and takes the first assignee's", async ({ organization }) => {
        const { admin, outsider, staff, otherDepartment } = organization;

        const response = await sendCreation(organization, { assigneeIds: [outsider.id, staff.id] }, { user: admin });

        expect(response.body.departmentId).toBe(otherDepartment.id);
    });

    test('refuses a deactivated assignee', async ({ server, organization }) => {
        const { id } = await createUser(server, { departmentId: organization.department.id, active: false });

        const response = await sendCreation(organization, { assigneeIds: [id] });

        expect(response).toMatchObject(buildRefusal(422, 'assignee_inactive'));
    });

    test('refuses staff as an approver', async ({ organization }) => {
        const response = await sendCreation(organization, { approverIds: [organization.colleague.id] });

        expect(response).toMatchObject(buildRefusal(422, 'approver_ineligible'));
    });

    test('refuses an approver who is an assignee', async ({ organization }) => {
        const response = await sendCreation(organization, { assigneeIds: [organization.manager.id] });

        expect(response).toMatchObject(buildRefusal(422, 'approver_is_assignee'));
    });

    test('refuses the same approver twice, in any letter case', async ({ organization }) => {
        const { id } = organization.approver;

        const response = await sendCreation(organization, { approverIds: [id, id.toUpperCase()] });

        expect(response.body.error.fields).toEqual({ approverIds: 'Choose each approver only once.' });
    });

    test('creates one task for parallel retries with one idempotency key', async ({ organization }) => {
        const headers = { 'Idempotency-Key': 'first-attempt' };

        const responses = await Promise.all(
            Array.from({ length: 5 }, () => sendCreation(organization, {}, { headers })),
        );

        expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201, 201]);
        expect(await countCreatedTasks(organization)).toBe(1);
    });

    test("keeps different users' idempotency keys apart", async ({ organization }) => {
        const headers = { 'Idempotency-Key': 'same' };
        await sendCreation(organization, {}, { headers });

        const response = await sendCreation(organization, {}, { headers, user: organization.admin });

        expect(response.body.createdBy).toBe(organization.admin.id);
    });
});

describe('POST /tasks/batch', () => {
    const path = '/tasks/batch';

    test('creates a separate task for each assignee', async ({ organization }) => {
        const { staff, colleague } = organization;

        const { body } = await sendCreation(organization, { assigneeIds: [staff.id, colleague.id] }, { path });

        expect(body.items.map(({ assigneeIds }) => assigneeIds)).toEqual([[staff.id], [colleague.id]]);
    });

    test('creates nothing if one assignee is refused', async ({ organization }) => {
        const assigneeIds = [organization.staff.id, organization.outsider.id];

        const response = await sendCreation(organization, { assigneeIds }, { path });

        expect(response.status).toBe(403);
        expect(await countCreatedTasks(organization)).toBe(0);
    });

    test('creates nothing more on a retry', async ({ organization }) => {
        const assigneeIds = [organization.staff.id, organization.colleague.id];
        const options = { path, headers: { 'Idempotency-Key': 'batch' } };

        await sendCreation(organization, { assigneeIds }, options);
        await sendCreation(organization, { assigneeIds }, options);

        expect(await countCreatedTasks(organization)).toBe(2);
    });
});

test('null for an optional field gives its default', async ({ organization }) => {
    const { body } = await sendCreation(organization, { description: null, priority: null, steps: null });

    expect(body).toMatchObject({ description: '', priority: 'normal', steps: [] });
});

test('an ISO 8601 deadline may omit its seconds', async ({ organization }) => {
    const { body } = await sendCreation(organization, { deadline: '2100-01-11T17:00+01:00' });

    expect(body.deadline).toBe('2100-01-11T16:00:00.000Z');
});
