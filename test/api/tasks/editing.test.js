import { describe, expect } from 'vitest';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import * as tasks from '../../support/tasks.js';

describe('PATCH /tasks/:id', () => {
    test('keeps the fields that it omits', async ({ organization }) => {
        const task = await tasks.createTask(organization, { description: 'Details', priority: 'high' });

        await tasks.sendEdit(organization.manager, task, { title: 'New title' });

        expect(await tasks.getTask(organization.staff, task)).toMatchObject({
            title: 'New title',
            description: 'Details',
            priority: 'high',
            steps: task.steps,
            version: 2,
        });
    });

    test('logs what changed', async ({ organization }) => {
        const { manager, colleague } = organization;
        const task = await tasks.createTask(organization);

        const { body } = await tasks.sendEdit(manager, task, {
            priority: 'high',
            assigneeIds: [colleague.id],
            steps: [task.steps[0], { text: 'Print it' }],
            approverIds: [manager.id],
        });

        expect(body.activity.at(-1).details.changes).toEqual([
            { field: 'priority', from: 'normal', to: 'high' },
            { field: 'assignees', added: ['Tom Becker'], removed: ['Lena Fischer'] },
            { field: 'steps', added: ['Print it'], removed: ['Get the cover sheet signed'] },
            { field: 'approvers', from: ['Maria Costa', 'Daniel Okafor'], to: ['Maria Costa'] },
        ]);
    });

    test('records nothing if nothing changed', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        const { body } = await tasks.sendEdit(organization.manager, task, { title: task.title, steps: task.steps });

        expect(body).toEqual(task);
    });

    test('keeps the ticks of the steps that it keeps', async ({ organization }) => {
        const task = await tasks.createStartedTask(organization);
        const [tickedStep] = task.steps;
        await organization.staff.api.patch(`/steps/${tickedStep.id}`, { done: true });

        await tasks.sendEdit(organization.manager, task, {
            steps: [{ text: 'New' }, { id: tickedStep.id, text: 'Kept' }],
        });

        expect((await tasks.getTask(organization.staff, task)).steps).toMatchObject([
            { order: 1, text: 'New', done: false },
            { order: 2, text: 'Kept', done: true, id: tickedStep.id },
        ]);
    });

    test("refuses another task's step", async ({ organization }) => {
        const task = await tasks.createTask(organization);
        const otherTask = await tasks.createTask(organization);

        const response = await tasks.sendEdit(organization.manager, task, { steps: otherTask.steps });

        expect(response).toMatchObject(buildRefusal(422, 'step_unknown'));
    });

    test('needs a version', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        const response = await tasks.sendEdit(organization.manager, task, { title: 'New title', version: undefined });

        expect(response).toMatchObject(buildRefusal(422, 'invalid_input'));
    });

    test('accepts a past deadline that is unchanged', async ({ organization }) => {
        const task = await tasks.createTask(organization);
        organization.clock.advance(4 * DAY_MS);

        const response = await tasks.sendEdit(organization.manager, task, { title: 'Late', deadline: task.deadline });

        expect(response.body).toMatchObject({ title: 'Late', overdue: true });
    });

    test('refuses a former assignee as an approver', async ({ organization }) => {
        const { manager, approver, staff } = organization;
        const task = await tasks.createTask(organization, { assigneeIds: [manager.id], approverIds: [approver.id] });
        const { body: reassignedTask } = await tasks.sendEdit(manager, task, { assigneeIds: [staff.id] });

        const response = await tasks.sendEdit(manager, reassignedTask, { approverIds: [manager.id] });

        expect(response).toMatchObject(buildRefusal(422, 'approver_is_assignee'));
    });

    test('refuses to change the steps under review', async ({ organization }) => {
        const task = await tasks.createSubmittedTask(organization);

        expect(await tasks.sendEdit(organization.manager, task, { steps: [] })).toMatchObject(
            buildRefusal(409, 'steps_locked'),
        );
    });

    test('refuses to add an assignee under review', async ({ organization }) => {
        const { manager, staff, colleague } = organization;
        const task = await tasks.createSubmittedTask(organization);

        const response = await tasks.sendEdit(manager, task, { assigneeIds: [staff.id, colleague.id] });

        expect(response).toMatchObject(buildRefusal(409, 'assignees_locked'));
    });

    test('refuses an approved task', async ({ organization }) => {
        const task = await tasks.createApprovedTask(organization);

        const response = await tasks.sendEdit(organization.manager, task, { title: 'Too late' });

        expect(response).toMatchObject(buildRefusal(409, 'task_approved'));
    });

    test('takes null for the description as an empty one', async ({ organization }) => {
        const task = await tasks.createTask(organization, { description: 'Details' });

        const { body } = await tasks.sendEdit(organization.manager, task, { description: null });

        expect(body.description).toBe('');
    });

    test('takes null for the id of a step as a new step', async ({ organization }) => {
        const task = await tasks.createTask(organization);

        const { body } = await tasks.sendEdit(organization.manager, task, { steps: [{ id: null, text: 'Print it' }] });

        expect(body.steps).toMatchObject([{ text: 'Print it' }]);
    });
});
