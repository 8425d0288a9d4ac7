import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import { createTask, listNoticeTitles, sendEdit } from '../../support/tasks.js';

function shiftDeadline(task, dayCount) {
    return new Date(Date.parse(task.deadline) + dayCount * DAY_MS).toISOString();
}

function sendRequest(user, task, dayCount = 2) {
    const body = { deadline: shiftDeadline(task, dayCount), reason: 'The figures are late' };
    return user.api.post(`/tasks/${task.id}/extension`, body);
}

function sendAnswer(user, task, decision) {
    return user.api.post(`/tasks/${task.id}/extension/decision`, { requestId: task.extensionRequest.id, decision });
}

async function createTaskWithRequest(organization) {
    return requireSuccess(sendRequest(organization.staff, await createTask(organization)));
}

describe('a request for more time', () => {
    test('notifies the creator', async ({ organization }) => {
        const task = await createTaskWithRequest(organization);

        expect(await listNoticeTitles(organization.manager, task)).toEqual(['More time requested']);
    });

    test('moves the deadline when granted, on the record', async ({ organization }) => {
        const task = await createTaskWithRequest(organization);

        const { body } = await sendAnswer(organization.manager, task, 'granted');

        expect(body).toMatchObject({ deadline: shiftDeadline(task, 2), extensionRequest: null, version: 2 });
        expect(body.activity.map(({ action }) => action)).toEqual([
            'created',
            'extension_requested',
            'extension_granted',
        ]);
    });

    test('leaves the deadline when declined, on the record', async ({ organization }) => {
        const task = await createTaskWithRequest(organization);

        const { body } = await sendAnswer(organization.manager, task, 'declined');

        expect(body).toMatchObject({ deadline: task.deadline, extensionRequest: null });
        expect(body.activity.at(-1).action).toBe('extension_declined');
    });

    test('must be for a later time', async ({ organization }) => {
        const response = await sendRequest(organization.staff, await createTask(organization), -1);

        expect(response).toMatchObject(buildRefusal(422, 'deadline_not_later'));
    });

    test('is refused while another one waits', async ({ organization }) => {
        const response = await sendRequest(organization.staff, await createTaskWithRequest(organization), 5);

        expect(response).toMatchObject(buildRefusal(409, 'extension_pending'));
    });

    test('is not granted by an answer to an earlier one', async ({ organization }) => {
        const task = await createTaskWithRequest(organization);
        await sendAnswer(organization.manager, task, 'declined');
        await sendRequest(organization.staff, task, 30);

        const response = await sendAnswer(organization.manager, task, 'granted');

        expect(response).toMatchObject(buildRefusal(409, 'extension_decided'));
    });

    test('is settled by an edit that gives at least as much time', async ({ organization }) => {
        const task = await createTaskWithRequest(organization);

        const { body } = await sendEdit(organization.manager, task, { deadline: shiftDeadline(task, 3) });

        expect(body.extensionRequest).toBeNull();
    });
});

describe('a creator who is an assignee', () => {
    function createOwnTask(organization) {
        const { manager, approver } = organization;
        return createTask(organization, { assigneeIds: [manager.id], approverIds: [approver.id] });
    }

    test('cannot postpone the deadline by editing', async ({ organization }) => {
        const task = await createOwnTask(organization);

        const response = await sendEdit(organization.manager, task, { deadline: shiftDeadline(task, 1) });

        expect(response).toMatchObject(buildRefusal(422, 'own_deadline'));
    });

    test('can bring the deadline forward', async ({ organization }) => {
        const task = await createOwnTask(organization);

        expect((await sendEdit(organization.manager, task, { deadline: shiftDeadline(task, -1) })).status).toBe(200);
    });

    test('cannot grant their own request', async ({ organization }) => {
        const { body: task } = await sendRequest(organization.manager, await createOwnTask(organization));

        const response = await sendAnswer(organization.manager, task, 'granted');

        expect(response).toMatchObject(buildRefusal(403, 'not_extension_decider'));
    });

    test('gets more time from the first approver', async ({ organization }) => {
        const { body: task } = await sendRequest(organization.manager, await createOwnTask(organization));

        const { body } = await sendAnswer(organization.approver, task, 'granted');

        expect(body.deadline).toBe(shiftDeadline(task, 2));
    });

    test('cannot return to a task that they left and postponed', async ({ organization }) => {
        const { manager, staff } = organization;
        const { body: task } = await sendEdit(manager, await createOwnTask(organization), { assigneeIds: [staff.id] });
        const postponedTask = await requireSuccess(sendEdit(manager, task, { deadline: shiftDeadline(task, 7) }));

        const response = await sendEdit(manager, postponedTask, { assigneeIds: [manager.id] });

        expect(response).toMatchObject(buildRefusal(422, 'own_deadline'));
    });

    test('cannot return to a task that they left to grant their own request', async ({ organization }) => {
        const { manager, staff } = organization;
        const { body: task } = await sendRequest(manager, await createOwnTask(organization));
        await sendEdit(manager, task, { assigneeIds: [staff.id] });
        const postponedTask = await requireSuccess(sendAnswer(manager, task, 'granted'));

        const response = await sendEdit(manager, postponedTask, { assigneeIds: [manager.id] });

        expect(response).toMatchObject(buildRefusal(422, 'own_deadline'));
    });

    test('can return to a task whose deadline they did not postpone', async ({ organization }) => {
        const { manager, staff } = organization;
        const { body: task } = await sendEdit(manager, await createOwnTask(organization), { assigneeIds: [staff.id] });

        expect((await sendEdit(manager, task, { assigneeIds: [manager.id] })).status).toBe(200);
    });

    test('has a waiting request announced to a new first approver', async ({ organization }) => {
        const { manager, deputy } = organization;
        const { body: task } = await sendRequest(manager, await createOwnTask(organization));

        await sendEdit(manager, task, { approverIds: [deputy.id] });

        expect(await listNoticeTitles(deputy, task)).toEqual(['More time requested']);
    });
});
