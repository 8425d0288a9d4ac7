import {
    CURRENT_FIGURES,
    OUTCOME_FIGURES,
    PERSON_FIGURES,
    RANKING_FIGURES,
    TEAM_FIGURES,
} from '@countersign/domain/stats/constants.js';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { DAY_MS } from '../../support/clock.js';
import { createOrganization } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';
import { insertTaskHistory } from '../../support/taskHistories.js';
import { createHistoryArbitrary } from './randomHistories.js';
import {
    countFigures,
    getLocalDate,
    getMedian,
    getMedianDurations,
    isInRange,
    listWaits,
    selectTasks,
    sumValues,
} from './recount.js';

const SEED = Number(process.env.TEST_SEED ?? 20270108);
const TASK_COUNT = 200;
const HISTORY_DAY_COUNT = 18;
const PAGE_SIZE = 25;

// The histories of each scenario surround the transition that it names.
const SCENARIOS = [
    { transition: 'the start of summer time', timeZone: 'Europe/Berlin', now: '2027-04-07T10:00:00.000Z' },
    { transition: 'the end of summer time', timeZone: 'America/New_York', now: '2026-11-11T05:00:00.000Z' },
    { transition: 'a skipped midnight', timeZone: 'America/Santiago', now: '2026-09-15T15:00:00.000Z' },
    { transition: 'a repeated midnight', timeZone: 'America/Havana', now: '2026-11-11T17:00:00.000Z' },
    { transition: 'a half-hour shift', timeZone: 'Australia/Lord_Howe', now: '2026-10-13T01:00:00.000Z' },
    { transition: 'the end of the year', timeZone: 'Pacific/Kiritimati', now: '2027-01-10T10:00:00.000Z' },
    { transition: 'a leap day', timeZone: 'Asia/Kathmandu', now: '2028-03-09T18:15:00.000Z' },
];

async function listTaskIds(user, path, query) {
    const { items, nextCursor } = await requireSuccess(user.api.get(path, { ...query, limit: PAGE_SIZE }));
    const remainingIds = nextCursor ? await listTaskIds(user, path, { ...query, cursor: nextCursor }) : [];
    return [...items.map(({ id }) => id), ...remainingIds].sort();
}

describe.each(SCENARIOS)(`random histories around $transition in $timeZone (seed ${SEED})`, (scenario) => {
    const { timeZone, now } = scenario;
    const nowMs = Date.parse(now);
    const seed = SEED + SCENARIOS.indexOf(scenario);
    const dates = Array.from({ length: HISTORY_DAY_COUNT + 3 }, (_, age) =>
        getLocalDate(nowMs - age * DAY_MS, timeZone),
    );
    const rangeArbitrary = fc.subarray(dates, { minLength: 2, maxLength: 2 }).map(([to, from]) => ({ from, to }));
    const randomRanges = fc.sample(rangeArbitrary, { seed, numRuns: 3 });
    const ranges = [...randomRanges, ...dates.map((date) => ({ from: date, to: date }))];
    let server, organization, assignees, approvers, tasks;

    const getTasksOf = (...users) => tasks.filter((task) => users.some(({ id }) => task.assigneeIds.includes(id)));
    const filterByRange = (rows, range, field = 'createdAt') =>
        rows.filter((row) => isInRange(row[field], range, timeZone));
    const selectTaskIds = (rows, figure) =>
        selectTasks(rows, figure, nowMs)
            .map(({ id }) => id)
            .sort();
    const getOrganizationStats = (range) => requireSuccess(organization.admin.api.get('/stats/organization', range));

    beforeAll(async () => {
        server = await startTestServer({ settings: { ORG_TIME_ZONE: timeZone }, getNow: () => now });
        organization = await createOrganization(server);
        assignees = [organization.staff, organization.colleague, organization.outsider, organization.admin];
        approvers = [organization.manager, organization.approver];
        const historyArbitrary = createHistoryArbitrary({
            assignees,
            approvers,
            timeZone,
            nowMs,
            dayCount: HISTORY_DAY_COUNT,
        });
        tasks = fc.sample(historyArbitrary, { seed, numRuns: TASK_COUNT, unbiased: true });
        await Promise.all(tasks.map((task) => insertTaskHistory(server, task)));
    });

    afterAll(() => server.destroy());

    test('contain tasks of every figure', () => {
        const counts = countFigures(tasks, [...PERSON_FIGURES, ...TEAM_FIGURES], nowMs);

        expect(Object.keys(counts).filter((figure) => counts[figure] === 0)).toEqual([]);
    });

    test.each(['week', 'month'])("each assignee's trend by %s equals the recount", async (period) => {
        for (const user of assignees) {
            const { trend } = await requireSuccess(user.api.get('/stats/me', { period }));

            const tasksByPeriod = trend.map((range) => filterByRange(getTasksOf(user), range));
            expect(tasksByPeriod.flat()).toHaveLength(getTasksOf(user).length);
            expect(trend).toMatchObject(
                tasksByPeriod.map((rows) => ({
                    ...countFigures(rows, PERSON_FIGURES, nowMs),
                    ...getMedianDurations(rows),
                })),
            );
        }
    });

    test("each person's current figures equal the recount", async () => {
        for (const user of [...assignees, ...approvers]) {
            const { current } = await requireSuccess(user.api.get('/stats/me'));

            expect(current).toMatchObject({
                ...countFigures(getTasksOf(user), CURRENT_FIGURES, nowMs),
                awaitingDecision: listWaits(tasks, user.id, nowMs).filter((wait) => !wait.isDecided).length,
            });
        }
    });

    test("each approver's decisions equal the recount", async () => {
        for (const user of approvers) {
            const { trend } = await requireSuccess(user.api.get('/stats/me'));

            const decidedWaits = listWaits(tasks, user.id, nowMs).filter((wait) => wait.isDecided);
            const waitsByPeriod = trend.map((range) => filterByRange(decidedWaits, range, 'endedAt'));
            expect(trend.map(({ decisions }) => decisions)).toEqual(
                waitsByPeriod.map((waits) => ({
                    decided: new Set(waits.map(({ taskId }) => taskId)).size,
                    medianDecisionMs: getMedian(waits.map(({ durationMs }) => durationMs)),
                })),
            );
        }
    });

    test('the team workload equals the recount', async () => {
        const { manager, staff, colleague } = organization;

        const team = await requireSuccess(manager.api.get('/stats/team'));

        expect(team).toMatchObject({
            totals: countFigures(getTasksOf(staff, colleague), TEAM_FIGURES, nowMs),
            items: [staff, manager, colleague].map((user) => countFigures(getTasksOf(user), TEAM_FIGURES, nowMs)),
        });
    });

    test('the totals and departments of each range equal the recount', async () => {
        for (const range of ranges) {
            const { totals, departments } = await getOrganizationStats(range);

            const rangeTasks = filterByRange(tasks, range);
            expect(totals, range.from).toMatchObject(countFigures(rangeTasks, OUTCOME_FIGURES, nowMs));
            for (const department of departments) {
                const departmentTasks = rangeTasks.filter((task) => task.departmentId === department.departmentId);
                expect(department).toMatchObject(countFigures(departmentTasks, OUTCOME_FIGURES, nowMs));
            }
        }
    });

    test('the ranking of each range equals the recount', async () => {
        for (const range of ranges) {
            const { ranking } = await getOrganizationStats(range);

            const expectedRanking = assignees
                .toSorted((first, second) => first.fullName.localeCompare(second.fullName))
                .map((user) => ({
                    userId: user.id,
                    ...countFigures(filterByRange(getTasksOf(user), range), RANKING_FIGURES, nowMs),
                }))
                .filter(({ assigned }) => assigned >= 3)
                .sort((first, second) => second.onTime - first.onTime || first.overdue - second.overdue);
            expect(ranking, range.from).toMatchObject(expectedRanking);
        }
    });

    test('the approval waits of each range equal the recount', async () => {
        for (const range of ranges) {
            const { approvalWaits } = await getOrganizationStats(range);

            const expectedWaits = approvers
                .map(({ id }) => ({ id, waits: filterByRange(listWaits(tasks, id, nowMs), range, 'endedAt') }))
                .filter(({ waits }) => waits.length > 0)
                .map(({ id, waits }) => ({
                    userId: id,
                    decisionCount: waits.filter((wait) => wait.isDecided).length,
                    awaitingDecision: waits.filter((wait) => !wait.isDecided).length,
                    averageWaitMs: Math.round(sumValues(waits.map((wait) => wait.durationMs)) / waits.length),
                }))
                .sort((first, second) => second.averageWaitMs - first.averageWaitMs);
            expect(approvalWaits, range.from).toMatchObject(expectedWaits);
        }
    });

    test("the list behind each of a person's figures holds the recounted tasks", async () => {
        const { staff } = organization;
        for (const range of randomRanges) {
            for (const figure of PERSON_FIGURES) {
                const taskIds = await listTaskIds(staff, `/stats/people/${staff.id}/tasks`, { figure, ...range });

                expect(taskIds, figure).toEqual(selectTaskIds(filterByRange(getTasksOf(staff), range), figure));
            }
        }
    });

    test("the list behind an approver's waits holds the recounted tasks", async () => {
        const { admin, approver } = organization;
        for (const range of ranges) {
            const taskIds = await listTaskIds(admin, `/stats/people/${approver.id}/tasks`, {
                figure: 'received',
                ...range,
            });

            const waits = filterByRange(listWaits(tasks, approver.id, nowMs), range, 'endedAt');
            expect(taskIds).toEqual([...new Set(waits.map(({ taskId }) => taskId))].sort());
        }
    });

    test("the list behind each of the team's figures holds the recounted tasks", async () => {
        const { manager, staff, colleague } = organization;
        for (const figure of TEAM_FIGURES) {
            const taskIds = await listTaskIds(manager, '/stats/team/tasks', { figure });

            expect(taskIds, figure).toEqual(selectTaskIds(getTasksOf(staff, colleague), figure));
        }
    });

    test("the list behind each of the organization's figures holds the recounted tasks", async () => {
        const [range] = randomRanges;
        for (const figure of OUTCOME_FIGURES) {
            const taskIds = await listTaskIds(organization.admin, '/stats/organization/tasks', { figure, ...range });

            expect(taskIds, figure).toEqual(selectTaskIds(filterByRange(tasks, range), figure));
        }
    });
});
