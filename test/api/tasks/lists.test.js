import { describe, expect } from 'vitest';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import { createUser } from '../../support/people.js';
import {
    buildTaskInput,
    createApprovedTask,
    createStartedTask,
    createSubmittedTask,
    createTask,
    listTaskIds,
} from '../../support/tasks.js';

function createTaskDueIn(organization, dayCount) {
    return createTask(organization, { deadline: organization.clock.getTimeIn(dayCount * DAY_MS) });
}

describe('GET /tasks', () => {
    test('gives rows with assignees in order and progress', async ({ organization }) => {
        const { staff, colleague } = organization;
        const task = await createStartedTask(organization, { assigneeIds: [colleague.id, staff.id] });
        await staff.api.patch(`/steps/${task.steps[0].id}`, { done: true });

        const { body } = await staff.api.get('/tasks', { scope: 'assigned' });

        expect(body).toMatchObject({
            items: [
                {
                    id: task.id,
                    deadline: task.deadline,
                    assignees: task.assignees,
                    stepsDone: 1,
                    stepsTotal: 2,
                    stagesTotal: 2,
                    overdue: false,
                    flagged: false,
                },
            ],
            nextCursor: null,
        });
    });

    test('orders open tasks by earliest deadline, then closed ones by latest', async ({ organization }) => {
        const ids = {};
        for (const dayCount of [4, 1, 3, 2]) {
            ids[dayCount] = (await createTaskDueIn(organization, dayCount)).id;
        }
        await organization.manager.api.post(`/tasks/${ids[1]}/cancel`);
        await organization.manager.api.post(`/tasks/${ids[2]}/cancel`);

        expect(await listTaskIds(organization.staff, { scope: 'assigned' })).toEqual([ids[3], ids[4], ids[2], ids[1]]);
    });

    test.for(['created', 'team', 'visible'])('pages %s over equal deadlines', async (scope, { organization }) => {
        const { clock, manager, staff, colleague } = organization;
        const overrides = { deadline: clock.getTimeIn(DAY_MS), assigneeIds: [staff.id, colleague.id] };
        const tasks = await Promise.all(Array.from({ length: 4 }, () => createTask(organization, overrides)));

        const { body: firstPage } = await manager.api.get('/tasks', { scope, limit: 2 });
        const { body: lastPage } = await manager.api.get('/tasks', { scope, limit: 2, cursor: firstPage.nextCursor });

        expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(tasks.map(({ id }) => id).sort());
        expect(lastPage.nextCursor).toBeNull();
    });

    test('filters by status and priority together', async ({ organization }) => {
        await createTask(organization, { priority: 'high' });
        await createStartedTask(organization);
        const task = await createStartedTask(organization, { priority: 'high' });

        const query = { scope: 'assigned', status: 'in_progress,rejected', priority: 'high' };

        expect(await listTaskIds(organization.staff, query)).toEqual([task.id]);
    });

    test('counts only open tasks as overdue', async ({ organization }) => {
        const overdueTask = await createSubmittedTask(organization);
        await createApprovedTask(organization);
        await createTaskDueIn(organization, 9);
        organization.clock.advance(4 * DAY_MS);

        expect(await listTaskIds(organization.staff, { overdue: true })).toEqual([overdueTask.id]);
    });

    test.for([
        ['ОТЧЁТ', 'Годовой отчёт'],
        ['ΟΔΟΣ', 'Οδοστρωτήρας'],
        ['strasse', 'Straßenfest planen'],
        ['izmir', 'İzmir gezisi'],
        ['%', 'Raise by 5%'],
        ['_', 'Rename file_name'],
        ['\\', 'Check C:\\temp'],
    ])('finds %j only in %j', async ([q, title], { organization }) => {
        await createTask(organization);
        const task = await createTask(organization, { title });

        expect(await listTaskIds(organization.staff, { scope: 'assigned', q })).toEqual([task.id]);
    });

    test.for([
        { limit: 201 },
        { limit: 0 },
        { cursor: 'abc' },
        { scope: 'all' },
        { status: 'done' },
        { overdue: 'maybe' },
    ])('refuses %j', async (query, { organization }) => {
        expect(await organization.staff.api.get('/tasks', query)).toMatchObject(buildRefusal(422, 'invalid_input'));
    });
});

describe('visibility', () => {
    test('lists and detail agree for every kind of user', async ({ server, organization }) => {
        const { admin, manager, staff, approver, colleague, deputy, outsider, department } = organization;
        const secondManager = await createUser(server, { role: 'manager', departmentId: department.id });
        const task = await createTask(organization, { title: `Unique ${crypto.randomUUID()}` });
        const getAccess = async (user) => ({
            listedIds: await listTaskIds(user, { q: task.title }),
            status: (await user.api.get(`/tasks/${task.id}`)).status,
        });

        for (const user of [admin, manager, secondManager, staff, approver]) {
            expect(await getAccess(user)).toEqual({ listedIds: [task.id], status: 200 });
        }
        for (const user of [colleague, deputy, outsider]) {
            expect(await getAccess(user)).toEqual({ listedIds: [], status: 404 });
        }
    });

    test("the team scope follows any assignee's department", async ({ organization }) => {
        const { admin, staff, outsider, deputy } = organization;
        const input = buildTaskInput(organization, { assigneeIds: [staff.id, outsider.id] });
        const { body: task } = await admin.api.post('/tasks', input);

        expect(await listTaskIds(deputy, { scope: 'team' })).toEqual([task.id]);
    });

    test('a task names only the people that it mentions', async ({ organization }) => {
        const { manager, staff, approver } = organization;

        const { people } = await createStartedTask(organization);

        expect(Object.keys(people).sort()).toEqual([manager.id, staff.id, approver.id].sort());
    });
});

describe('GET /tasks/counts', () => {
    test('counts the scope by state', async ({ organization }) => {
        await createTaskDueIn(organization, 1);
        await createStartedTask(organization);
        await createSubmittedTask(organization);
        await createApprovedTask(organization);
        organization.clock.advance(2 * DAY_MS);

        const { body } = await organization.staff.api.get('/tasks/counts', { scope: 'assigned' });

        expect(body).toEqual({ open: 2, submitted: 1, overdue: 1, approved: 1, total: 4 });
    });
});

test('the status parameter may be repeated', async ({ organization }) => {
    const assignedTask = await createTask(organization);
    const cancelledTask = await createTask(organization);
    await organization.manager.api.post(`/tasks/${cancelledTask.id}/cancel`);

    expect(await listTaskIds(organization.staff, 'status=rejected&status=assigned')).toEqual([assignedTask.id]);
});
