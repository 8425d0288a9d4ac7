import { getZonedDate } from '@countersign/domain/periods.js';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import * as tasks from '../../support/tasks.js';

function buildCoverInput({ clock, context }, deputy, { firstDay = 0, lastDay = 2 } = {}) {
    const getDate = (dayOffset) => getZonedDate(clock.getTimeIn(dayOffset * DAY_MS), context.config.timeZone);
    return { deputyId: deputy.id, from: getDate(firstDay), to: getDate(lastDay) };
}

function setCover(server, user, deputy, days) {
    return requireSuccess(user.api.put('/me/cover', buildCoverInput(server, deputy, days)));
}

function submitToApprover(organization) {
    return tasks.createSubmittedTask(organization, { approverIds: [organization.approver.id, organization.admin.id] });
}

describe('/me/cover', () => {
    test('gives back the dates that were set', async ({ server, organization }) => {
        const { approver, deputy } = organization;
        const input = buildCoverInput(server, deputy);
        await approver.api.put('/me/cover', input);

        expect((await approver.api.get('/me/cover')).body).toEqual({ cover: { ...input, deputyName: 'Priya Nair' } });
    });

    test.for(['staff', 'approver'])('refuses %s as the deputy of approver', async (name, { server, organization }) => {
        const response = await organization.approver.api.put('/me/cover', buildCoverInput(server, organization[name]));

        expect(response).toMatchObject(buildRefusal(422, 'deputy_ineligible'));
    });

    test('refuses dates that have passed', async ({ server, organization }) => {
        const input = buildCoverInput(server, organization.deputy, { firstDay: -5, lastDay: -2 });

        expect(await organization.approver.api.put('/me/cover', input)).toMatchObject(
            buildRefusal(422, 'cover_in_past'),
        );
    });
});

describe('a stage under cover', () => {
    test('passes to the deputy if it is current when the cover begins', async ({ server, organization }) => {
        const { approver, deputy } = organization;
        const task = await submitToApprover(organization);

        await setCover(server, approver, deputy);

        const { body } = await deputy.api.get('/tasks', { scope: 'approvals' });
        expect(body.items).toMatchObject([{ id: task.id, stage: { coveringForName: 'Daniel Okafor' } }]);
        expect(await tasks.listTaskIds(approver, { scope: 'approvals' })).toEqual([]);
    });

    test('notifies only the deputy if it becomes current during the cover', async ({ server, organization }) => {
        const { approver, deputy } = organization;
        await setCover(server, approver, deputy);

        const task = await submitToApprover(organization);

        expect(await tasks.listNoticeTitles(deputy, task)).toEqual(['Your approval is needed']);
        expect(await tasks.listNoticeTitles(approver, task)).toEqual([]);
    });

    test('cannot be decided by the approver who is away', async ({ server, organization }) => {
        await setCover(server, organization.approver, organization.deputy);

        const response = await tasks.sendDecision(
            organization.approver,
            await submitToApprover(organization),
            'approved',
        );

        expect(response).toMatchObject(buildRefusal(403, 'not_current_approver'));
    });

    test("keeps the deputy's decision on the record after the cover", async ({ server, organization }) => {
        const { approver, deputy } = organization;
        await setCover(server, approver, deputy);
        const task = await tasks.approveStage(deputy, await submitToApprover(organization));

        await approver.api.delete('/me/cover');

        const { stages } = await tasks.getTask(approver, task);
        expect(stages[0]).toMatchObject({ decision: 'approved', approverId: deputy.id, coveringForId: approver.id });
    });

    test('moves out and back as the dates pass', async ({ server, organization }) => {
        const { approver, deputy } = organization;
        const task = await submitToApprover(organization);
        await setCover(server, approver, deputy, { firstDay: 2, lastDay: 4 });
        const getHolderAfter = async (dayCount) => {
            server.clock.advance(dayCount * DAY_MS);
            await server.runSweep('applyDueCovers');
            return (await tasks.getTask(approver, task)).stages[0].approverId;
        };

        expect(await getHolderAfter(0)).toBe(approver.id);
        expect(await getHolderAfter(3)).toBe(deputy.id);
        expect(await getHolderAfter(3)).toBe(approver.id);
    });

    test('returns to its approver for the next round', async ({ server, organization }) => {
        const { approver, deputy, staff } = organization;
        await setCover(server, approver, deputy);
        const task = await tasks.rejectStage(deputy, await submitToApprover(organization));

        const { stages } = await tasks.startTask(staff, task);

        expect(stages[0]).toMatchObject({ approverId: approver.id, coveringForId: null });
    });
});

describe('a stage stays, and its task is flagged, when the deputy', () => {
    async function expectUncovered({ approver }, task) {
        const { stages, flags } = await tasks.getTask(approver, task);
        expect(stages[0]).toMatchObject({ approverId: approver.id, coveringForId: null, decision: 'pending' });
        expect(flags).toEqual([{ reason: 'approver_away', userId: approver.id }]);
    }

    test('goes away too', async ({ server, organization }) => {
        await setCover(server, organization.approver, organization.deputy);
        const task = await submitToApprover(organization);

        await setCover(server, organization.deputy, organization.manager);

        await expectUncovered(organization, task);
    });

    test('is deactivated', async ({ server, organization }) => {
        await setCover(server, organization.approver, organization.deputy);
        const task = await submitToApprover(organization);

        await organization.admin.api.patch(`/users/${organization.deputy.id}`, { active: false });

        await expectUncovered(organization, task);
    });

    test('is in the chain already', async ({ server, organization }) => {
        await setCover(server, organization.approver, organization.admin);

        await expectUncovered(organization, await submitToApprover(organization));
    });

    test('was once an assignee', async ({ server, organization }) => {
        const { manager, approver, staff } = organization;
        const task = await tasks.createTask(organization, { assigneeIds: [manager.id], approverIds: [approver.id] });
        await tasks.sendEdit(manager, task, { assigneeIds: [staff.id] });
        await tasks.completeWork(staff, task);

        await setCover(server, approver, manager);

        await expectUncovered(organization, task);
    });
});

test('a stage passes on, and the flag clears, when its deputy comes back', async ({ server, organization }) => {
    const { approver, deputy, manager } = organization;
    await setCover(server, approver, deputy);
    await setCover(server, deputy, manager);
    const task = await submitToApprover(organization);

    await deputy.api.delete('/me/cover');

    expect(await tasks.listTaskIds(deputy, { scope: 'approvals', flagged: false })).toEqual([task.id]);
});

test('an admin acts as creator while the creator is away', async ({ server, organization }) => {
    const task = await tasks.createTask(organization);
    await setCover(server, organization.manager, organization.deputy);

    expect((await tasks.sendEdit(organization.admin, task, { title: 'Edited by the admin' })).status).toBe(200);
});

test('an editor who holds a stage as deputy cannot add themselves to the chain', async ({ server, organization }) => {
    const { manager, approver, admin, deputy } = organization;
    await setCover(server, approver, manager);
    const task = await submitToApprover(organization);

    const response = await tasks.sendEdit(manager, task, { approverIds: [deputy.id, admin.id, manager.id] });

    expect(response).toMatchObject(buildRefusal(422, 'approver_is_editor'));
});
