import { describe, expect } from 'vitest';
import { buildRefusal, test } from '../../support/apiTest.js';
import * as tasks from '../../support/tasks.js';

function sendTick(user, step, done = true) {
    return user.api.patch(`/steps/${step.id}`, { done });
}

function sendMove(user, task, move, body) {
    return user.api.post(`/tasks/${task.id}/${move}`, body);
}

describe('starting', () => {
    test('takes null for the version as none', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        expect((await sendMove(organization.staff, task, 'start', { version: null })).status).toBe(200);
    });

    test('moves to in_progress and raises the version', async ({ organization }) => {
        const task = await tasks.createStartedTask(organization);

        expect(task).toMatchObject({ status: 'in_progress', version: 2, startedAt: expect.any(String) });
        expect(task.activity.at(-1)).toMatchObject({ fromStatus: 'assigned', toStatus: 'in_progress' });
    });

    test('is refused to the creator', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        expect(await sendMove(organization.manager, task, 'start')).toMatchObject(buildRefusal(403, 'not_assignee'));
    });

    test('is refused with a stale version', async ({ organization }) => {
        const task = await tasks.createTask(organization);
        await tasks.sendEdit(organization.manager, task, { title: 'Changed meanwhile' });

        const response = await sendMove(organization.staff, task, 'start', { version: task.version });

        expect(response).toMatchObject(buildRefusal(409, 'stale_version'));
    });
});

describe('ticking', () => {
    test('records who ticked, in any order, and leaves the version alone', async ({ organization }) => {
        const { staff } = organization;
        const task = await tasks.createStartedTask(organization);

        const response = await sendTick(staff, task.steps[1]);

        expect(response.body).toMatchObject({ id: task.steps[1].id, done: true, doneBy: staff.id });
        expect((await tasks.getTask(staff, task)).version).toBe(task.version);
    });

    test("keeps the first assignee's tick when another repeats it", async ({ organization }) => {
        const { staff, colleague } = organization;
        const task = await tasks.createStartedTask(organization, { assigneeIds: [staff.id, colleague.id] });
        const firstResponse = await sendTick(staff, task.steps[0]);

        expect((await sendTick(colleague, task.steps[0])).body).toEqual(firstResponse.body);
    });

    test('can be undone', async ({ organization }) => {
        const task = await tasks.createStartedTask(organization);
        await sendTick(organization.staff, task.steps[0]);

        const response = await sendTick(organization.staff, task.steps[0], false);

        expect(response.body).toMatchObject({ done: false, doneBy: null, doneAt: null });
    });

    test('is refused before the start', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        expect(await sendTick(organization.staff, task.steps[0])).toMatchObject(buildRefusal(409, 'task_not_started'));
    });

    test('is refused under review', async ({ organization }) => {
        const task = await tasks.createSubmittedTask(organization);

        const response = await sendTick(organization.staff, task.steps[0], false);

        expect(response).toMatchObject(buildRefusal(409, 'task_submitted'));
    });
});

describe('submitting', () => {
    test('needs every step done', async ({ organization }) => {
        const { staff } = organization;
        const task = await tasks.createStartedTask(organization);
        await sendTick(staff, task.steps[0]);
        await tasks.sendUpload(staff, task);

        expect(await sendMove(staff, task, 'submit')).toMatchObject(buildRefusal(422, 'steps_incomplete'));
    });

    test('needs a result, and a reference is none', async ({ organization }) => {
        const task = await tasks.createStartedTask(organization, { steps: [] });
        await tasks.sendUpload(organization.manager, task, { kind: 'reference' });

        expect(await sendMove(organization.staff, task, 'submit')).toMatchObject(buildRefusal(422, 'result_missing'));
    });

    test('opens the first stage', async ({ organization }) => {
        const task = await tasks.createSubmittedTask(organization);

        expect(task).toMatchObject({
            status: 'submitted',
            currentStage: 1,
            stages: [{ waitingSince: task.submittedAt }, { waitingSince: null }],
        });
    });
});

describe('cancelling', () => {
    test('takes a submitted task out of the inbox', async ({ organization }) => {
        const { manager } = organization;
        const task = await tasks.createSubmittedTask(organization);

        const response = await sendMove(manager, task, 'cancel');

        expect(response.body.status).toBe('cancelled');
        expect(await tasks.listTaskIds(manager, { scope: 'approvals' })).toEqual([]);
    });

    test('is final', async ({ organization }) => {
        const task = await tasks.createTask(organization);
        await sendMove(organization.manager, task, 'cancel');

        expect(await sendMove(organization.staff, task, 'start')).toMatchObject(buildRefusal(409, 'task_cancelled'));
    });

    test('is refused after approval', async ({ organization }) => {
        const task = await tasks.createApprovedTask(organization);

        expect(await sendMove(organization.manager, task, 'cancel')).toMatchObject(buildRefusal(409, 'task_approved'));
    });
});

describe('deleting', () => {
    test('removes the steps, stages, attachments and notifications', async ({ server, organization }) => {
        const { TaskStep, ApprovalStage, Attachment, ActivityEntry, Notification } = server.context.models;
        const task = await tasks.rejectStage(organization.manager, await tasks.createSubmittedTask(organization));

        const response = await organization.manager.api.delete(`/tasks/${task.id}`);

        expect(response.status).toBe(204);
        for (const model of [TaskStep, ApprovalStage, Attachment, ActivityEntry]) {
            expect(await model.count({ where: { taskId: task.id } })).toBe(0);
        }
        expect(await Notification.count({ where: { targetId: task.id } })).toBe(0);
    });

    test('is refused after an approval in an earlier round', async ({ organization }) => {
        const { manager, approver, staff } = organization;
        const task = await tasks.approveStage(manager, await tasks.createSubmittedTask(organization));
        await tasks.startTask(staff, await tasks.rejectStage(approver, task));

        expect(await manager.api.delete(`/tasks/${task.id}`)).toMatchObject(buildRefusal(409, 'approval_recorded'));
    });

    test('is refused with a stale version', async ({ organization }) => {
        const task = await tasks.createStartedTask(organization);

        const response = await organization.manager.api.delete(`/tasks/${task.id}`, { version: 1 });

        expect(response).toMatchObject(buildRefusal(409, 'stale_version'));
    });
});

describe('commenting', () => {
    const sendComment = (user, task, headers) => user.api.post(`/tasks/${task.id}/comments`, { text: 'Why?' }, headers);

    test('adds to the activity log and leaves the version alone', async ({ organization }) => {
        const { approver } = organization;
        const task = await tasks.createTask(organization);

        const { body } = await sendComment(approver, task);

        expect(body.activity.at(-1)).toMatchObject({
            action: 'commented',
            actorId: approver.id,
            details: { text: 'Why?' },
        });
        expect(body.version).toBe(task.version);
    });

    test('adds one entry for a retried request', async ({ organization }) => {
        const task = await tasks.createTask(organization);
        const headers = { 'Idempotency-Key': 'comment' };
        await sendComment(organization.staff, task, headers);

        const { body } = await sendComment(organization.staff, task, headers);

        expect(body.activity.map(({ action }) => action)).toEqual(['created', 'commented']);
    });

    test('is possible on an approved task, and changes nothing else in it', async ({ organization }) => {
        const task = await tasks.createApprovedTask(organization);

        const { body } = await sendComment(organization.manager, task);

        expect(body.activity).toHaveLength(task.activity.length + 1);
        expect({ ...body, activity: task.activity, updatedAt: task.updatedAt }).toEqual(task);
    });
});

test('a deletion is refused with a stale version in the query', async ({ organization }) => {
    const task = await tasks.createStartedTask(organization);

    const response = await organization.manager.api.delete(`/tasks/${task.id}?version=1`);

    expect(response).toMatchObject(buildRefusal(409, 'stale_version'));
});
