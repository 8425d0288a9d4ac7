import { describe, expect } from 'vitest';
import { test } from '../../support/apiTest.js';
import * as tasks from '../../support/tasks.js';

const REQUEST_COUNT = 30;

async function sendSimultaneously(sendRequest) {
    const responses = await Promise.all(Array.from({ length: REQUEST_COUNT }, (_, index) => sendRequest(index)));
    const statusCounts = {};
    for (const { status } of responses) {
        statusCounts[status] = (statusCounts[status] ?? 0) + 1;
    }
    return { statusCounts, acceptedBody: responses.find(({ status }) => status < 300).body };
}

describe('30 simultaneous', () => {
    test('edits apply exactly one', async ({ organization }) => {
        const { manager } = organization;
        const task = await tasks.createTask(organization);

        const result = await sendSimultaneously((index) => tasks.sendEdit(manager, task, { title: `Title ${index}` }));

        expect(result.statusCounts).toEqual({ 200: 1, 409: 29 });
        expect(await tasks.getTask(manager, task)).toEqual(result.acceptedBody);
    });

    test('opposite decisions record and announce exactly one', async ({ organization }) => {
        const { manager, staff } = organization;
        const task = await tasks.createSubmittedTask(organization);

        const { statusCounts } = await sendSimultaneously((index) =>
            tasks.sendDecision(manager, task, index % 2 ? 'approved' : 'rejected', 'My reasons'),
        );

        expect(statusCounts).toEqual({ 200: 1, 409: 29 });
        expect((await tasks.getTask(manager, task)).decisions).toHaveLength(1);
        expect(await tasks.listNotices(staff, task)).toHaveLength(2);
    });

    test('final approvals and cancellations end the task one way', async ({ organization }) => {
        const { manager, approver } = organization;
        const task = await tasks.createSubmittedTask(organization, { approverIds: [approver.id] });

        const result = await sendSimultaneously((index) =>
            index % 2 ? tasks.sendDecision(approver, task, 'approved') : manager.api.post(`/tasks/${task.id}/cancel`),
        );

        expect(result.statusCounts).toEqual({ 200: 1, 409: 29 });
        expect(await tasks.getTask(manager, task)).toEqual(result.acceptedBody);
    });

    test('starts by two assignees start once', async ({ organization }) => {
        const assignees = [organization.staff, organization.colleague];
        const task = await tasks.createTask(organization, { assigneeIds: assignees.map(({ id }) => id) });

        const { statusCounts } = await sendSimultaneously((index) =>
            assignees[index % 2].api.post(`/tasks/${task.id}/start`),
        );

        expect(statusCounts).toEqual({ 200: 1, 409: 29 });
    });

    test('ticks of 20 steps lose none', async ({ organization }) => {
        const { staff } = organization;
        const steps = Array.from({ length: 20 }, (_, index) => ({ text: `Step ${index}` }));
        const task = await tasks.createStartedTask(organization, { steps });

        await sendSimultaneously((index) => staff.api.patch(`/steps/${task.steps[index % 20].id}`, { done: true }));

        expect((await staff.api.get('/tasks')).body.items).toMatchObject([{ stepsDone: 20 }]);
    });

    test('comments lose none', async ({ organization }) => {
        const { staff } = organization;
        const task = await tasks.createTask(organization);

        await sendSimultaneously((index) => staff.api.post(`/tasks/${task.id}/comments`, { text: `Comment ${index}` }));

        expect((await tasks.getTask(staff, task)).activity).toHaveLength(1 + REQUEST_COUNT);
    });
});
