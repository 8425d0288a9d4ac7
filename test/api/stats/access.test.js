import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createApprovedTask, createSubmittedTask, rejectStage, sendEdit, startTask } from '../../support/tasks.js';

const RANGE = 'from=2027-03-01&to=2027-03-31';
const USER_NAMES = ['staff', 'colleague', 'outsider', 'manager', 'approver', 'admin'];

// `:staff` and `:department` stand for the ids of the staff member and of that person's department.
const ACCESS_RULES = [
    { path: '/stats/me', allowedNames: USER_NAMES },
    { path: '/stats/people/:staff', allowedNames: ['staff', 'manager', 'admin'], refusalStatus: 404 },
    {
        path: '/stats/people/:staff/tasks?figure=assigned',
        allowedNames: ['staff', 'manager', 'admin'],
        refusalStatus: 404,
    },
    {
        path: '/stats/people/:staff/tasks?figure=decided',
        allowedNames: ['staff', 'admin'],
        refusalStatus: 404,
        exceptions: { manager: 403 },
    },
    { path: '/stats/team', allowedNames: ['manager', 'approver', 'admin'] },
    { path: '/stats/team?departmentId=:department', allowedNames: ['manager', 'admin'] },
    { path: '/stats/team/tasks?figure=workload&departmentId=:department', allowedNames: ['manager', 'admin'] },
    { path: `/stats/organization?${RANGE}`, allowedNames: ['admin'] },
    { path: `/stats/organization/tasks?figure=assigned&${RANGE}`, allowedNames: ['admin'] },
    { path: `/stats/report?${RANGE}`, allowedNames: ['admin'] },
];

describe('access to figures', () => {
    test.for(ACCESS_RULES)('GET $path is open to $allowedNames only', async (rule, { server, organization }) => {
        const { allowedNames, refusalStatus = 403, exceptions } = rule;
        const path = rule.path
            .replace(':staff', organization.staff.id)
            .replace(':department', organization.department.id);
        const statuses = { signedOut: (await server.api.get(path)).status };
        const expectedStatuses = { signedOut: 401 };

        for (const name of USER_NAMES) {
            statuses[name] = (await organization[name].api.get(path)).status;
            expectedStatuses[name] = allowedNames.includes(name) ? 200 : refusalStatus;
        }

        expect(statuses).toEqual({ ...expectedStatuses, ...exceptions });
    });

    test('an unknown person is indistinguishable from a hidden one', async ({ organization }) => {
        const { manager, outsider } = organization;

        const unknownResponse = await manager.api.get(`/stats/people/${randomUUID()}`);
        const hiddenResponse = await manager.api.get(`/stats/people/${outsider.id}`);

        expect(unknownResponse).toMatchObject({ status: 404, body: hiddenResponse.body });
    });

    test('a manager loses the figures of a person who changes department', async ({ server, organization }) => {
        const { manager, staff, otherDepartment } = organization;
        await server.context.models.User.update({ departmentId: otherDepartment.id }, { where: { id: staff.id } });

        expect(await manager.api.get(`/stats/people/${staff.id}`)).toMatchObject(buildRefusal(404, 'person_not_found'));
    });

    test("a manager does not get a fellow manager's decisions", async ({ organization }) => {
        const { approver, deputy } = organization;
        await createApprovedTask(organization);

        const stats = await requireSuccess(deputy.api.get(`/stats/people/${approver.id}`));

        expect(stats).toMatchObject({ decisions: null, current: { awaitingDecision: null } });
        expect(stats.trend.filter(({ decisions }) => decisions !== null)).toEqual([]);
    });

    test("a replaced approver's figures omit the task that they can no longer see", async ({ organization }) => {
        const { manager, staff, approver, deputy } = organization;
        const task = await createSubmittedTask(organization, { approverIds: [approver.id] });
        const restartedTask = await startTask(staff, await rejectStage(approver, task));
        await requireSuccess(sendEdit(manager, restartedTask, { approverIds: [deputy.id] }));

        const stats = await requireSuccess(approver.api.get('/stats/me'));
        const list = await requireSuccess(
            approver.api.get(`/stats/people/${approver.id}/tasks`, { figure: 'decided' }),
        );

        expect(stats.decisions.decided).toBe(0);
        expect(list.items).toEqual([]);
    });
});
