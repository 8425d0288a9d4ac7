import { describe, expect } from 'vitest';
import { test } from '../../support/apiTest.js';
import * as tasks from '../../support/tasks.js';

async function listNoticeTypes(user, task) {
    return (await tasks.listNotices(user, task)).map(({ type }) => type);
}

describe('task notices', () => {
    test('creation notifies the assignees only', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        expect(await listNoticeTypes(organization.staff, task)).toEqual(['task_assigned']);
        expect(await listNoticeTypes(organization.manager, task)).toEqual([]);
        expect(await listNoticeTypes(organization.approver, task)).toEqual([]);
    });

    test("a deadline is told in the organization's zone", async ({ organization }) => {
        const task = await tasks.createTask(organization, { deadline: '2100-01-11T16:00:00Z' });

        const [notice] = await tasks.listNotices(organization.staff, task);

        expect(notice.body).toBe('Spring exam timetable · From Maria Costa, due Mon 11 Jan, 17:00.');
    });

    test('a start notifies the creator and the other assignees, but not the actor', async ({ organization }) => {
        const { staff, colleague, manager } = organization;

        const task = await tasks.createStartedTask(organization, { assigneeIds: [staff.id, colleague.id] });

        expect(await listNoticeTypes(manager, task)).toEqual(['status_changed']);
        expect(await listNoticeTypes(colleague, task)).toEqual(['status_changed', 'task_assigned']);
        expect(await listNoticeTypes(staff, task)).toEqual(['task_assigned']);
    });

    test('a creator who is the first approver hears of a submission once', async ({ organization }) => {
        const task = await tasks.createSubmittedTask(organization);

        expect(await tasks.listNoticeTitles(organization.manager, task)).toEqual([
            'Your approval is needed',
            'Task started',
        ]);
    });

    test('a stage approval notifies the next approver and the assignee', async ({ organization }) => {
        const task = await tasks.approveStage(organization.manager, await tasks.createSubmittedTask(organization));

        expect(await listNoticeTypes(organization.approver, task)).toEqual(['approval_needed']);
        expect(await listNoticeTypes(organization.staff, task)).toEqual(['status_changed', 'task_assigned']);
    });

    test('a changed title notifies nobody', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        await tasks.sendEdit(organization.manager, task, { title: 'New title' });

        expect(await listNoticeTypes(organization.staff, task)).toEqual(['task_assigned']);
    });

    test('one edit tells a new assignee of the task and the others of the deadline', async ({ organization }) => {
        const { manager, staff, colleague } = organization;
        const task = await tasks.createTask(organization);

        await tasks.sendEdit(manager, task, {
            assigneeIds: [staff.id, colleague.id],
            deadline: '2100-01-01T10:00:00Z',
        });

        expect(await listNoticeTypes(colleague, task)).toEqual(['task_assigned']);
        expect(await tasks.listNoticeTitles(staff, task)).toEqual(['Deadline changed', 'New task for you']);
    });

    test('replacing the current approver notifies the old and the new one', async ({ organization }) => {
        const { manager, approver, deputy } = organization;
        const task = await tasks.createSubmittedTask(organization, { approverIds: [approver.id] });

        await tasks.sendEdit(manager, task, { approverIds: [deputy.id] });

        expect((await tasks.listNoticeTitles(approver, task))[0]).toBe('Your approval is no longer needed');
        expect(await listNoticeTypes(deputy, task)).toEqual(['approval_needed']);
    });

    test('moving the current approver to a later stage notifies them', async ({ organization }) => {
        const { manager, approver, deputy } = organization;
        const task = await tasks.createSubmittedTask(organization, { approverIds: [approver.id] });

        await tasks.sendEdit(manager, task, { approverIds: [deputy.id, approver.id] });

        expect((await tasks.listNoticeTitles(approver, task))[0]).toBe('Your turn comes later');
    });

    test('a reply notifies a supervisor who commented earlier', async ({ organization }) => {
        const { admin, staff } = organization;
        const task = await tasks.createTask(organization);
        await admin.api.post(`/tasks/${task.id}/comments`, { text: 'Are the rooms booked?' });

        await staff.api.post(`/tasks/${task.id}/comments`, { text: 'Yes, all of them' });

        expect(await tasks.listNoticeTitles(admin, task)).toEqual(['New comment']);
    });

    test('a removed assignee is not told the title that the same edit sets', async ({ organization }) => {
        const { manager, staff, colleague } = organization;
        const task = await tasks.createTask(organization);

        await tasks.sendEdit(manager, task, { title: 'Confidential review', assigneeIds: [colleague.id] });

        const [notice] = await tasks.listNotices(staff, task);
        expect(notice.body).toBe('Spring exam timetable · Maria Costa took you off this task.');
    });
});
