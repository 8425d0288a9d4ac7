import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { requireSuccess } from '../support/apiClient.js';
import { HOUR_MS } from '../support/clock.js';
import { insertPastTask, insertPastTasks } from '../support/taskHistories.js';
import { approveStage, createApprovedTask, createSubmittedTask, createTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { pickDate } from './support/datePicker.js';
import { getOfflineBanner, restartWithoutApi, STREAM_URL_PATTERN, waitUntilCached } from './support/network.js';
import { TABLET_WIDTH } from './support/pages.js';

// A Wednesday, so that no test runs across the end of a week or month.
const NOW = '2026-03-11T09:00:00.000Z';
const LAST_WEEK = '2026-03-03T09:00:00.000Z';

/** Sets the browser's clock before the app starts, because the app's timers do not expect time to go backwards. */
async function openStats(openApp, user, options) {
    const page = await openApp(user, { ...options, path: 'about:blank', waitForStream: false });
    await page.clock.setSystemTime(NOW);
    await Promise.all([page.waitForResponse(STREAM_URL_PATTERN), page.goto('/stats')]);
    return page;
}

function getRing(page, label) {
    return page.getByRole('button', { name: new RegExp(`^${label}:`) });
}

test.beforeEach(({ server }) => server.clock.setTime(NOW));

test('acceptance check 10: two on-time tasks, a late one and a cancelled one give 100% and 67%', async ({
    organization,
    openApp,
}) => {
    const { clock, manager, staff } = organization;
    await createApprovedTask(organization);
    await createApprovedTask(organization);
    const lateTask = await createSubmittedTask(organization, {
        deadline: clock.getTimeIn(HOUR_MS),
        approverIds: [manager.id],
    });
    clock.advance(2 * HOUR_MS);
    await approveStage(manager, lateTask);
    const cancelledTask = await createTask(organization);
    await requireSuccess(manager.api.post(`/tasks/${cancelledTask.id}/cancel`));

    const page = await openStats(openApp, staff);

    await expect(getRing(page, 'Completion')).toContainText('100%');
    await expect(getRing(page, 'On time')).toContainText('67%');
});

test('a tapped bar leads through a figure to its task', async ({ server, organization, openApp }) => {
    await insertPastTask(server, organization, { createdAt: LAST_WEEK, outcome: 'late', title: 'Late report' });
    await insertPastTask(server, organization, { createdAt: LAST_WEEK, outcome: 'onTime', title: 'Punctual report' });
    const page = await openStats(openApp, organization.staff, { hasTouch: true });

    await page.getByRole('radio', { name: '2 – 8 March: 2 assigned, 2 approved' }).tap();
    await page.getByRole('button', { name: 'Approved late: 1' }).tap();

    const taskCards = page.getByRole('button', { name: /^(Late|Punctual) report/ });
    await expect(taskCards).toHaveText([/Late report/]);
    await taskCards.tap();
    await expect(page.getByRole('heading', { name: 'Late report' })).toBeVisible();
});

test('an approval updates the figures without a refresh', async ({ organization, openApp }) => {
    const { manager, staff } = organization;
    const task = await createSubmittedTask(organization, { approverIds: [manager.id] });
    const page = await openStats(openApp, staff);
    await expect(getRing(page, 'Completion')).toContainText('0 of 1 task');

    await approveStage(manager, task);

    await expect(getRing(page, 'Completion')).toContainText('1 of 1 task');
});

test('a change made behind another tab shows on returning to Stats', async ({ organization, openApp }) => {
    const page = await openStats(openApp, organization.staff);
    await expect(getRing(page, 'Completion')).toContainText('—');
    await page.getByRole('tab', { name: 'Tasks' }).click();
    const task = await createTask(organization);
    await expect(page.getByRole('button', { name: task.title })).toBeVisible();

    await page.getByRole('tab', { name: 'Stats' }).click();

    await expect(getRing(page, 'Completion')).toContainText('0 of 1 task');
});

test('the cached figures show after a restart without a server', async ({ organization, openApp }) => {
    await createApprovedTask(organization);
    const page = await openStats(openApp, organization.staff);
    await waitUntilCached(page, 'completionPct');

    await restartWithoutApi(page);

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getRing(page, 'Completion')).toContainText('100%');
});

test("a workload row opens the person's figures and tasks", async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openStats(openApp, organization.manager, { width: TABLET_WIDTH });

    await page.getByRole('tablist', { name: 'View' }).getByRole('tab', { name: 'Team' }).click();
    await page.getByRole('button', { name: 'Lena Fischer: 1 open' }).click();

    await expect(getRing(page, 'Completion')).toContainText('0 of 1 task');
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await expect(page.getByRole('button', { name: task.title })).toBeVisible();
});

test("the downloaded report's numbers equal the screen's", async ({ server, organization, openApp }) => {
    const createdAt = LAST_WEEK;
    await insertPastTasks(server, organization, { createdAt, outcomes: ['onTime', 'onTime', 'late', 'cancelled'] });
    await insertPastTasks(server, organization, {
        createdAt,
        outcomes: ['onTime', 'late', 'assigned'],
        assignees: [organization.outsider],
    });
    await insertPastTask(server, organization, { createdAt: '2026-02-27T09:00:00.000Z', outcome: 'onTime' });
    const page = await openStats(openApp, organization.admin, { width: TABLET_WIDTH });

    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export CSV report' }).click();
    const download = await downloadPromise;

    const csv = await readFile(await download.path(), 'utf8');
    expect(csv).toMatch(/^\uFEFFName,/);
    const rows = parse(csv, { bom: true, columns: true, cast: true });
    const sumColumn = (column) => rows.reduce((sum, row) => sum + row[column], 0);
    await expect(getRing(page, 'Completion')).toContainText(
        `${sumColumn('Approved')} of ${sumColumn('Assigned')} tasks`,
    );
    await expect(getRing(page, 'On time')).toContainText(
        `${sumColumn('On time')} of ${sumColumn('Approved')} approved`,
    );
    await expect(page.getByRole('button', { name: `Overdue: ${sumColumn('Overdue')}` })).toBeVisible();
    const rankedRows = rows.filter((row) => row.Rank);
    expect(rankedRows).toHaveLength(2);
    for (const row of rankedRows) {
        const name = `${row.Rank}. ${row.Name}: score ${row.Score}, ${row.Approved} approved × ${row['On-time %']}%`;
        await expect(page.getByRole('button', { name })).toBeVisible();
    }
});

test('a reversed range gets an error in place of the report', async ({ organization, openApp }) => {
    const page = await openStats(openApp, organization.admin);
    await page.getByRole('tab', { name: 'Dates' }).click();

    await pickDate(page, 'Last day', '2026-02-20');

    await expect(page.getByText('The last day is before the first day.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Export CSV report' })).toBeHidden();
});
