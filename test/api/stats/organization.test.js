import { organizationStatsSchema } from '@countersign/domain/stats/responseSchemas.js';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { test } from '../../support/apiTest.js';
import { DAY_MS, HOUR_MS } from '../../support/clock.js';
import { createUser } from '../../support/people.js';
import { insertPastTask, insertPastTasks } from '../../support/taskHistories.js';
import { approveStage, createApprovedTask, createSubmittedTask } from '../../support/tasks.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const createdAt = '2027-03-02T10:00:00.000Z';
const THREE_ON_TIME = ['onTime', 'onTime', 'onTime'];

function getMarchStats({ admin }) {
    return requireSuccess(admin.api.get('/stats/organization', MARCH));
}

test.beforeEach(async ({ server }) => {
    server.clock.setTime('2027-03-15T08:00:00.000Z');
    await server.context.models.Task.destroy({ where: {} });
});

describe('GET /stats/organization', () => {
    test('matches its response schema exactly', async ({ server, organization }) => {
        await insertPastTasks(server, organization, { createdAt, outcomes: THREE_ON_TIME });
        await createApprovedTask(organization);

        const stats = await getMarchStats(organization);

        expect(organizationStatsSchema.parse(stats)).toEqual(stats);
    });

    test("counts a shared task once, in its first assignee's department", async ({ server, organization }) => {
        const { staff, outsider, otherDepartment } = organization;
        await insertPastTask(server, organization, { createdAt, outcome: 'onTime', assignees: [outsider, staff] });

        const { totals, departments } = await getMarchStats(organization);

        expect(totals.assigned).toBe(1);
        expect(departments.filter(({ assigned }) => assigned > 0)).toMatchObject([
            { departmentId: otherDepartment.id },
        ]);
    });

    test('lists a department without tasks', async ({ organization }) => {
        const { id, name } = organization.department;

        const { departments } = await getMarchStats(organization);

        expect(departments).toContainEqual(expect.objectContaining({ departmentId: id, name, completionPct: null }));
    });

    test('keeps a deactivated person in the totals but not in the ranking', async ({ server, organization }) => {
        await insertPastTasks(server, organization, { createdAt, outcomes: THREE_ON_TIME });
        await server.context.models.User.update({ active: false }, { where: { id: organization.staff.id } });

        expect(await getMarchStats(organization)).toMatchObject({ totals: { approved: 3 }, ranking: [] });
    });

    test('ranks at most ten people', async ({ server, organization }) => {
        const departmentId = organization.department.id;
        const assignees = await Promise.all(Array.from({ length: 11 }, () => createUser(server, { departmentId })));
        await insertPastTasks(server, organization, { createdAt, outcomes: THREE_ON_TIME, assignees });

        expect((await getMarchStats(organization)).ranking).toHaveLength(10);
    });

    test('puts an approver who has not decided for days above one who took hours', async ({ organization }) => {
        const { clock, manager, approver } = organization;
        const task = await createSubmittedTask(organization);
        clock.advance(3 * HOUR_MS);
        await approveStage(manager, task);
        clock.advance(2 * DAY_MS);

        expect((await getMarchStats(organization)).approvalWaits).toMatchObject([
            { userId: approver.id, decisionCount: 0, awaitingDecision: 1 },
            { userId: manager.id, decisionCount: 1, awaitingDecision: 0 },
        ]);
    });

    test('drops the wait of a task that was cancelled while submitted', async ({ organization }) => {
        const task = await createSubmittedTask(organization);
        await requireSuccess(organization.manager.api.post(`/tasks/${task.id}/cancel`));

        expect((await getMarchStats(organization)).approvalWaits).toEqual([]);
    });
});

describe('GET /stats/organization/tasks', () => {
    async function listDepartmentTaskTitles(server, organization, departmentId) {
        const { admin, staff, outsider } = organization;
        for (const user of [admin, staff, outsider]) {
            await insertPastTask(server, organization, {
                createdAt,
                outcome: 'onTime',
                title: user.fullName,
                assignees: [user],
            });
        }
        const query = { ...MARCH, figure: 'assigned', departmentId };
        const { items } = await requireSuccess(admin.api.get('/stats/organization/tasks', query));
        return items.map(({ title }) => title);
    }

    test('narrows the list to one department', async ({ server, organization }) => {
        expect(await listDepartmentTaskTitles(server, organization, organization.department.id)).toEqual([
            'Lena Fischer',
        ]);
    });

    test('narrows the list to the tasks without a department', async ({ server, organization }) => {
        expect(await listDepartmentTaskTitles(server, organization, 'none')).toEqual(['Helen Brandt']);
    });
});

describe.each(['/stats/organization', '/stats/report'])('the range of GET %s', (path) => {
    test.for([
        ['2027-03-02', '2027-03-01', 'The last day is before the first day.'],
        ['2027-02-01', '2027-02-30', 'Choose a date that exists, written as year-month-day.'],
        ['2000-01-01', '2199-12-31', 'Choose at most 3660 days.'],
    ])('is refused from %s to %s', async ([from, to, message], { organization }) => {
        const response = await organization.admin.api.get(path, { from, to });

        expect(response).toMatchObject({ status: 422, body: { error: { message, fields: { to: message } } } });
    });
});
