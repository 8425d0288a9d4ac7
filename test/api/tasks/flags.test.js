import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createUser } from '../../support/people.js';
import * as tasks from '../../support/tasks.js';

const ATTENTION_TITLE = 'A task needs attention';

function updateUser({ admin }, user, fields) {
    return requireSuccess(admin.api.patch(`/users/${user.id}`, fields));
}

function createSecondManager(server, { department }) {
    return createUser(server, { role: 'manager', departmentId: department.id });
}

describe('flags', () => {
    test.for([
        ['assignee_deactivated', 'staff', { active: false }],
        ['creator_deactivated', 'manager', { active: false }],
        ['creator_demoted', 'manager', { role: 'staff' }],
        ['approver_deactivated', 'approver', { active: false }],
        ['approver_demoted', 'approver', { role: 'staff' }],
    ])('an open task gets %s', async ([reason, name, fields], { organization }) => {
        const task = await tasks.createTask(organization, { approverIds: [organization.approver.id] });

        await updateUser(organization, organization[name], fields);

        expect((await tasks.getTask(organization.admin, task)).flags).toEqual([
            { reason, userId: organization[name].id },
        ]);
    });

    test('reactivation clears the flag', async ({ organization }) => {
        await tasks.createTask(organization);
        await updateUser(organization, organization.staff, { active: false });

        await updateUser(organization, organization.staff, { active: true });

        expect(await tasks.listTaskIds(organization.manager, { scope: 'attention' })).toEqual([]);
    });

    test('a closed task is never flagged', async ({ organization }) => {
        const task = await tasks.createApprovedTask(organization);

        await updateUser(organization, organization.staff, { active: false });

        expect((await tasks.getTask(organization.manager, task)).flagged).toBe(false);
    });

    test('a deactivated approver who had decided counts again in the next round', async ({ organization }) => {
        const { approver, staff } = organization;
        const task = await tasks.createSubmittedTask(organization, { approverIds: [approver.id] });
        await tasks.rejectStage(approver, task);
        await updateUser(organization, approver, { active: false });

        expect((await tasks.getTask(staff, task)).flagged).toBe(false);
        expect((await tasks.startTask(staff, task)).flagged).toBe(true);
    });

    test('no task that is created during a deactivation misses its flag', async ({ organization }) => {
        const { manager, staff } = organization;
        const sendCreation = () => manager.api.post('/tasks', tasks.buildTaskInput(organization));
        const creations = Array.from({ length: 20 }, sendCreation);

        await Promise.race(creations);
        await Promise.all([updateUser(organization, staff, { active: false }), ...creations]);

        expect(await tasks.listTaskIds(manager, { scope: 'created', flagged: true })).not.toEqual([]);
        expect(await tasks.listTaskIds(manager, { scope: 'created', flagged: false })).toEqual([]);
    });
});

describe('needs attention', () => {
    test("is listed for the creator, the assignee's managers and admins", async ({ server, organization }) => {
        const { manager, admin, approver, staff } = organization;
        const secondManager = await createSecondManager(server, organization);
        const task = await tasks.createTask(organization);

        await updateUser(organization, staff, { active: false });

        for (const user of [manager, secondManager, admin]) {
            expect(await tasks.listTaskIds(user, { scope: 'attention' })).toContain(task.id);
        }
        expect(await tasks.listTaskIds(approver, { scope: 'attention' })).toEqual([]);
    });

    test("notifies the creator and the assignee's managers once, and no admin", async ({ server, organization }) => {
        const secondManager = await createSecondManager(server, organization);
        const secondAdmin = await createUser(server, { role: 'admin' });
        const task = await tasks.createTask(organization);

        await updateUser(organization, organization.staff, { active: false });
        await tasks.sendEdit(organization.manager, task, { title: 'Still flagged' });

        expect(await tasks.listNoticeTitles(organization.manager, task)).toEqual([ATTENTION_TITLE]);
        expect(await tasks.listNoticeTitles(secondManager, task)).toEqual([ATTENTION_TITLE]);
        expect(await tasks.listNoticeTitles(secondAdmin, task)).toEqual([]);
    });

    test('notifies the admins if no creator or manager is left', async ({ server, organization }) => {
        const secondAdmin = await createUser(server, { role: 'admin' });
        const task = await tasks.createTask(organization);

        await updateUser(organization, organization.manager, { active: false });

        expect(await tasks.listNoticeTitles(secondAdmin, task)).toEqual([ATTENTION_TITLE]);
    });
});

describe("a deactivated assignee's manager", () => {
    test('can replace that assignee, even under review', async ({ server, organization }) => {
        const secondManager = await createSecondManager(server, organization);
        const task = await tasks.createSubmittedTask(organization);
        await updateUser(organization, organization.staff, { active: false });

        const { body } = await tasks.sendEdit(secondManager, task, { assigneeIds: [organization.colleague.id] });

        expect(body).toMatchObject({ assigneeIds: [organization.colleague.id], flagged: false });
    });

    test('can change nothing else', async ({ server, organization }) => {
        const secondManager = await createSecondManager(server, organization);
        const task = await tasks.createTask(organization);
        await updateUser(organization, organization.staff, { active: false });

        const response = await tasks.sendEdit(secondManager, task, { title: 'Taken over' });

        expect(response).toMatchObject(buildRefusal(403, 'replacement_only'));
    });
});

describe('while the creator is deactivated', () => {
    async function createOrphanedTask(organization, overrides) {
        const task = await tasks.createTask(organization, overrides);
        await updateUser(organization, organization.manager, { active: false });
        return task;
    }

    test("the assignee's manager can cancel", async ({ server, organization }) => {
        const secondManager = await createSecondManager(server, organization);
        const task = await createOrphanedTask(organization);

        expect((await secondManager.api.post(`/tasks/${task.id}/cancel`)).body.status).toBe('cancelled');
    });

    test('a manager who is an assignee cannot', async ({ server, organization }) => {
        const secondManager = await createSecondManager(server, organization);
        const task = await createOrphanedTask(organization, { assigneeIds: [secondManager.id] });

        expect(await secondManager.api.post(`/tasks/${task.id}/cancel`)).toMatchObject(
            buildRefusal(403, 'not_creator'),
        );
    });

    test('nobody can delete', async ({ organization }) => {
        const task = await createOrphanedTask(organization);

        expect(await organization.admin.api.delete(`/tasks/${task.id}`)).toMatchObject(
            buildRefusal(403, 'not_creator'),
        );
    });
});

describe('an approver whose stage became current while they could not decide', () => {
    test('is not asked to approve as a staff member', async ({ organization }) => {
        const { approver, staff } = organization;
        const task = await tasks.createTask(organization, { approverIds: [approver.id] });
        await updateUser(organization, approver, { role: 'staff' });

        await tasks.completeWork(staff, task);

        expect(await tasks.listNoticeTitles(approver, task)).toEqual([]);
    });

    test('is asked to approve on reactivation', async ({ organization }) => {
        const { approver, staff } = organization;
        const task = await tasks.createTask(organization, { approverIds: [approver.id] });
        await updateUser(organization, approver, { active: false });
        await tasks.completeWork(staff, task);

        await updateUser(organization, approver, { active: true });

        expect(await tasks.listNoticeTitles(approver, task)).toEqual(['Your approval is needed']);
    });
});
