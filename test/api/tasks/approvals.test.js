import { taskPageSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { describe, expect } from 'vitest';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import * as tasks from '../../support/tasks.js';

async function createTaskAtSecondStage(organization) {
    return tasks.approveStage(organization.manager, await tasks.createSubmittedTask(organization), 'Looks right');
}

describe('deciding', () => {
    test('an approval moves to the next stage', async ({ organization }) => {
        const task = await createTaskAtSecondStage(organization);

        expect(task).toMatchObject({
            status: 'submitted',
            currentStage: 2,
            completedAt: null,
            stages: [{ decision: 'approved', comment: 'Looks right' }, { waitingSince: task.stages[0].decidedAt }],
        });
    });

    test('the last approval completes the task', async ({ organization }) => {
        const task = await tasks.createApprovedTask(organization);

        expect(task).toMatchObject({ status: 'approved', completedAt: task.stages[1].decidedAt });
    });

    test('a later approver cannot decide early', async ({ organization }) => {
        const task = await tasks.createSubmittedTask(organization);

        const response = await tasks.sendDecision(organization.approver, { ...task, currentStage: 2 }, 'approved');

        expect(response).toMatchObject(buildRefusal(403, 'not_current_approver'));
    });

    test.for([undefined, '', '  no  '])(
        'a rejection with the comment %j is refused',
        async (comment, { organization }) => {
            const task = await tasks.createSubmittedTask(organization);

            const response = await tasks.sendDecision(organization.manager, task, 'rejected', comment);

            expect(response).toMatchObject({
                status: 422,
                body: { error: { fields: { comment: expect.any(String) } } },
            });
        },
    );

    test('a decision on what was seen in an earlier round is refused', async ({ organization }) => {
        const { manager, staff } = organization;
        const firstRound = await tasks.createSubmittedTask(organization);
        await tasks.completeWork(staff, await tasks.rejectStage(manager, firstRound));

        const response = await tasks.sendDecision(manager, firstRound, 'approved');

        expect(response).toMatchObject(buildRefusal(409, 'stale_version'));
    });
});

describe('a new round', () => {
    async function restartRejectedTask(organization) {
        const task = await tasks.rejectStage(organization.approver, await createTaskAtSecondStage(organization));
        await tasks.startTask(organization.staff, task);
        return tasks.getTask(organization.staff, task);
    }

    test('resets the stages and keeps the ticks', async ({ organization }) => {
        const pendingStage = { decision: 'pending', comment: null, decidedAt: null };

        expect(await restartRejectedTask(organization)).toMatchObject({
            status: 'in_progress',
            round: 2,
            stages: [pendingStage, pendingStage],
            steps: [{ done: true }, { done: true }],
        });
    });

    test('keeps the earlier decisions', async ({ organization }) => {
        const { decisions } = await restartRejectedTask(organization);

        expect(decisions).toMatchObject([
            { round: 1, stageOrder: 1, decision: 'approved', comment: 'Looks right' },
            { round: 1, stageOrder: 2, decision: 'rejected', comment: 'Need signature' },
        ]);
    });

    test('tells new files from old ones', async ({ organization }) => {
        const task = await tasks.rejectStage(organization.manager, await tasks.createSubmittedTask(organization));

        const { attachments } = await tasks.completeWork(organization.staff, task);

        expect(attachments.map(({ round }) => round)).toEqual([1, 2]);
    });
});

describe('the inbox', () => {
    test('holds a task only for its current approver', async ({ organization }) => {
        const task = await createTaskAtSecondStage(organization);

        expect(await tasks.listTaskIds(organization.manager, { scope: 'approvals' })).toEqual([]);
        expect(await tasks.listTaskIds(organization.approver, { scope: 'approvals' })).toEqual([task.id]);
    });

    test('puts the longest wait first, whatever the deadlines', async ({ organization }) => {
        const first = await tasks.createSubmittedTask(organization);
        const second = await tasks.createSubmittedTask(organization, {
            deadline: organization.clock.getTimeIn(DAY_MS),
        });

        expect(await tasks.listTaskIds(organization.manager, { scope: 'approvals' })).toEqual([first.id, second.id]);
    });

    test('gives each row what a decision needs', async ({ organization }) => {
        const task = await tasks.createSubmittedTask(organization);

        const { body } = await organization.manager.api.get('/tasks', { scope: 'approvals' });

        expect(taskPageSchema.parse(body).items).toMatchObject([
            {
                version: task.version,
                stage: { id: task.stages[0].id, waitingSince: task.submittedAt },
                results: task.attachments,
            },
        ]);
    });

    test('lists a decided task once, with the latest decision first', async ({ organization }) => {
        const { manager, staff } = organization;
        const reworked = await tasks.rejectStage(manager, await tasks.createSubmittedTask(organization));
        const rejected = await tasks.rejectStage(manager, await tasks.createSubmittedTask(organization));
        await tasks.approveStage(manager, await tasks.completeWork(staff, reworked));

        const { body } = await manager.api.get('/tasks', { scope: 'decided' });

        expect(taskPageSchema.parse(body).items).toMatchObject([
            { id: reworked.id, ownDecision: { decision: 'approved', round: 2 } },
            { id: rejected.id, ownDecision: { decision: 'rejected', round: 1 } },
        ]);
    });
});

describe('editing the chain after submission', () => {
    test('replaces the current approver and keeps the waiting time', async ({ organization }) => {
        const { manager, deputy } = organization;
        const task = await createTaskAtSecondStage(organization);

        const { body } = await tasks.sendEdit(manager, task, { approverIds: [manager.id, deputy.id] });

        expect(body.stages[1]).toMatchObject({
            approverId: deputy.id,
            waitingSince: task.stages[1].waitingSince,
            receivedAt: body.updatedAt,
        });
    });

    test('adds a stage that must then approve too', async ({ organization }) => {
        const { manager, approver, admin } = organization;
        const task = await createTaskAtSecondStage(organization);
        const { body } = await tasks.sendEdit(manager, task, { approverIds: [manager.id, approver.id, admin.id] });

        expect(await tasks.approveStage(approver, body)).toMatchObject({ status: 'submitted', currentStage: 3 });
    });

    test('refuses to replace a decided stage', async ({ organization }) => {
        const { manager, approver, deputy } = organization;
        const task = await createTaskAtSecondStage(organization);

        const response = await tasks.sendEdit(manager, task, { approverIds: [deputy.id, approver.id] });

        expect(response).toMatchObject(buildRefusal(409, 'stage_decided'));
    });

    test('refuses to remove a stage, also during rework', async ({ organization }) => {
        const { manager, staff } = organization;
        const rejectedTask = await tasks.rejectStage(manager, await tasks.createSubmittedTask(organization));
        const task = await tasks.startTask(staff, rejectedTask);

        const response = await tasks.sendEdit(manager, task, { approverIds: [manager.id] });

        expect(response).toMatchObject(buildRefusal(422, 'stage_removed'));
    });

    test('refuses an editor who puts themselves in', async ({ organization }) => {
        const { manager, approver } = organization;
        const task = await tasks.createSubmittedTask(organization, { approverIds: [approver.id] });

        const response = await tasks.sendEdit(manager, task, { approverIds: [manager.id] });

        expect(response).toMatchObject(buildRefusal(422, 'approver_is_editor'));
    });
});
