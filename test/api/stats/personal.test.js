import { personStatsSchema } from '@countersign/domain/stats/responseSchemas.js';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS, HOUR_MS } from '../../support/clock.js';
import { insertPastTasks } from '../../support/taskHistories.js';
import {
    approveStage,
    completeWork,
    createApprovedTask,
    createStartedTask,
    createSubmittedTask,
    createTask,
    rejectStage,
    sendEdit,
    sendUpload,
} from '../../support/tasks.js';

const MONDAY_MORNING = '2027-03-08T08:00:00.000Z';

function getOwnStats(user, query) {
    return requireSuccess(user.api.get('/stats/me', query));
}

// The test clock keeps running, so measured durations are slightly longer than the simulated ones.
function roundToHours(durationMs) {
    return Math.round(durationMs / HOUR_MS);
}

async function createLateTask(organization) {
    const { clock, manager } = organization;
    const task = await createSubmittedTask(organization, {
        deadline: clock.getTimeIn(HOUR_MS),
        approverIds: [manager.id],
    });
    clock.advance(2 * HOUR_MS);
    return approveStage(manager, task);
}

test.beforeEach(({ server }) => server.clock.setTime(MONDAY_MORNING));

describe('GET /stats/me', () => {
    test('gives 100% and 67% for two on-time tasks, a late one and a cancelled one', async ({ organization }) => {
        await createApprovedTask(organization);
        await createApprovedTask(organization);
        await createLateTask(organization);
        const cancelledTask = await createTask(organization);
        await requireSuccess(organization.manager.api.post(`/tasks/${cancelledTask.id}/cancel`));

        const stats = await getOwnStats(organization.staff, { period: 'week' });

        expect(stats).toMatchObject({ assigned: 3, approved: 3, onTime: 2, completionPct: 100, onTimePct: 67 });
    });

    test('matches its response schema exactly', async ({ organization }) => {
        await createApprovedTask(organization);
        await createTask(organization);

        const stats = await getOwnStats(organization.staff);

        expect(personStatsSchema.parse(stats)).toEqual(stats);
    });

    test('gives null percentages and durations without tasks', async ({ organization }) => {
        const stats = await getOwnStats(organization.staff);

        expect(stats).toMatchObject({
            assigned: 0,
            completionPct: null,
            onTimePct: null,
            firstRoundPct: null,
            medianWorkingMs: null,
        });
    });

    test("defaults to the current period in the organization's zone", async ({ organization }) => {
        organization.clock.setTime('2027-03-31T22:30:00.000Z');

        const stats = await getOwnStats(organization.staff, { period: 'month' });

        expect(stats).toMatchObject({ from: '2027-04-01', to: '2027-04-30' });
    });

    test('gives the change from the period before the requested date', async ({ server, organization }) => {
        await insertPastTasks(server, organization, {
            createdAt: '2026-04-15T10:00:00Z',
            outcomes: ['onTime', 'late'],
        });
        await insertPastTasks(server, organization, {
            createdAt: '2026-05-15T10:00:00Z',
            outcomes: ['onTime', 'assigned', 'assigned'],
        });

        const stats = await getOwnStats(organization.staff, { period: 'month', date: '2026-05-31' });

        expect(stats).toMatchObject({ completionChange: -67, onTimeChange: 50 });
    });

    test('counts a late task that was submitted before its deadline', async ({ organization }) => {
        await createLateTask(organization);

        expect(await getOwnStats(organization.staff)).toMatchObject({ late: 1, lateSubmittedInTime: 1 });
    });

    test('splits the time of all rounds into working and waiting', async ({ organization }) => {
        const { clock, manager, staff } = organization;
        const task = await createStartedTask(organization, { steps: [], approverIds: [manager.id] });
        clock.advance(5 * HOUR_MS);
        await requireSuccess(sendUpload(staff, task));
        const firstSubmission = await requireSuccess(staff.api.post(`/tasks/${task.id}/submit`));
        clock.advance(2 * HOUR_MS);
        await rejectStage(manager, firstSubmission);
        clock.advance(4 * HOUR_MS);
        const secondSubmission = await completeWork(staff, task);
        clock.advance(HOUR_MS);
        await approveStage(manager, secondSubmission);

        const { medianWorkingMs, medianWaitingMs } = await getOwnStats(staff);

        expect([medianWorkingMs, medianWaitingMs].map(roundToHours)).toEqual([9, 3]);
    });

    test('keeps an open task of an old period in the current figures', async ({ organization }) => {
        await createTask(organization);
        organization.clock.advance(400 * DAY_MS);

        const stats = await getOwnStats(organization.staff);

        expect(stats).toMatchObject({ overdue: 0, current: { workload: 1, overdue: 1 } });
    });

    test('names the next deadline that will make a task overdue', async ({ organization }) => {
        const { clock, staff } = organization;
        await createTask(organization, { deadline: clock.getTimeIn(HOUR_MS) });
        const nextTask = await createTask(organization, { deadline: clock.getTimeIn(DAY_MS) });
        await createTask(organization, { deadline: clock.getTimeIn(2 * DAY_MS) });
        clock.advance(2 * HOUR_MS);

        expect((await getOwnStats(staff)).current.nextDeadline).toBe(nextTask.deadline);
    });

    test("starts a replacement approver's time when they receive the stage", async ({ organization }) => {
        const { clock, manager, approver, deputy } = organization;
        const task = await createSubmittedTask(organization, { approverIds: [approver.id] });
        clock.advance(10 * HOUR_MS);
        const reassignedTask = await requireSuccess(sendEdit(manager, task, { approverIds: [deputy.id] }));
        clock.advance(2 * HOUR_MS);
        await approveStage(deputy, reassignedTask);

        const { decisions } = await getOwnStats(deputy);

        expect(roundToHours(decisions.medianDecisionMs)).toBe(2);
    });

    test.for([{ period: 'year' }, { date: '2027-02-30' }, { date: '0001-01-01' }])(
        'refuses %o',
        async (query, { organization }) => {
            expect(await organization.staff.api.get('/stats/me', query)).toMatchObject(
                buildRefusal(422, 'invalid_input'),
            );
        },
    );

    test.for(['2000-01-01', '2199-12-31'])('accepts the boundary date %s', async (date, { organization }) => {
        expect((await organization.staff.api.get('/stats/me', { date })).status).toBe(200);
    });
});

describe('GET /stats/people/:id/tasks', () => {
    test.for([
        { figure: 'constructor' },
        { figure: 'approved', from: '2027-03-01' },
        { figure: 'approved', from: '2027-03-02', to: '2027-03-01' },
    ])('refuses %o', async (query, { organization }) => {
        const { staff } = organization;

        const response = await staff.api.get(`/stats/people/${staff.id}/tasks`, query);

        expect(response).toMatchObject(buildRefusal(422, 'invalid_input'));
    });
});
