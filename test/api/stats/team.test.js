import { randomUUID } from 'node:crypto';
import { teamStatsSchema } from '@countersign/domain/stats/responseSchemas.js';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createUser } from '../../support/people.js';
import { createSubmittedTask, createTask } from '../../support/tasks.js';

function getTeamStats(user, query) {
    return requireSuccess(user.api.get('/stats/team', query));
}

describe('GET /stats/team', () => {
    test('lists every member by name, also those without tasks', async ({ organization }) => {
        await createTask(organization);

        const { items } = await getTeamStats(organization.manager);

        expect(items).toMatchObject([
            { userId: organization.staff.id, fullName: 'Lena Fischer', workload: 1, overdue: 0 },
            { fullName: 'Maria Costa', workload: 0 },
            { fullName: 'Tom Becker', workload: 0 },
        ]);
    });

    test('matches its response schema exactly', async ({ organization }) => {
        await createTask(organization);

        const stats = await getTeamStats(organization.manager);

        expect(teamStatsSchema.parse(stats)).toEqual(stats);
    });

    test('does not count a submitted task as workload', async ({ organization }) => {
        await createSubmittedTask(organization);

        expect((await getTeamStats(organization.manager)).items[0]).toMatchObject({ workload: 0, submitted: 1 });
    });

    test('counts a shared task once for each assignee and once in the totals', async ({ organization }) => {
        const { manager, staff, colleague } = organization;
        await createTask(organization, { assigneeIds: [staff.id, colleague.id] });

        expect(await getTeamStats(manager)).toMatchObject({
            totals: { workload: 1 },
            items: [{ workload: 1 }, { workload: 0 }, { workload: 1 }],
        });
    });

    test('lists a deactivated member only while they have open tasks', async ({ server, organization }) => {
        const { manager, staff, colleague } = organization;
        await createTask(organization);
        await server.context.models.User.update({ active: false }, { where: { id: [staff.id, colleague.id] } });

        const { items } = await getTeamStats(manager);

        expect(items).toMatchObject([{ userId: staff.id, active: false }, { userId: manager.id }]);
    });

    test('leaves out an invitee who has no role yet', async ({ server, organization }) => {
        const invitee = await createUser(server, { role: null, departmentId: organization.department.id });

        const { items } = await getTeamStats(organization.manager);

        expect(items.map(({ userId }) => userId)).not.toContain(invitee.id);
    });

    test('covers all departments for an admin who has none', async ({ organization }) => {
        const { admin, staff, outsider } = organization;

        const { items } = await getTeamStats(admin);

        expect(items.map(({ userId }) => userId)).toEqual(expect.arrayContaining([admin.id, staff.id, outsider.id]));
    });

    test('answers 404 for an unknown department', async ({ organization }) => {
        const response = await organization.admin.api.get('/stats/team', { departmentId: randomUUID() });

        expect(response).toMatchObject(buildRefusal(404, 'department_not_found'));
    });
});
