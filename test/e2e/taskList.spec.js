import { requireSuccess } from '../support/apiClient.js';
import { MINUTE_MS } from '../support/clock.js';
import { createStartedTask, createSubmittedTask, createTask, startTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { TABLET_WIDTH } from './support/pages.js';
import { getSaveButton, getTaskCard, getTitleField } from './support/taskScreens.js';

/** Inserts the list rows "Report 1" to "Report <taskCount>" for `staff`, in deadline order. */
function insertTaskRows({ context }, { manager, staff }, taskCount) {
    return context.database.queryRows(
        `INSERT INTO tasks (id, title, search_title, description, priority, deadline, created_by, assignee_ids, status,
            created_at, updated_at, steps_done, steps_total, stages_total)
        SELECT gen_random_uuid(), 'Report ' || number, 'report ' || number, '', 'normal',
            $now::timestamptz + number * interval '1 hour', $managerId, ARRAY[$staffId::uuid], 'assigned',
            $now, $now, 0, 2, 1
        FROM generate_series(1, $taskCount::int) number`,
        { now: context.getNow(), managerId: manager.id, staffId: staff.id, taskCount },
    );
}

test('acceptance check 2: a manager without tasks is offered to create one', async ({ organization, openApp }) => {
    const page = await openApp(organization.manager);

    await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
    await page.getByRole('button', { name: 'Create task' }).click();

    await expect(page.getByRole('heading', { name: 'New task' })).toBeVisible();
});

test("acceptance check 4: an edited title reaches the assignee's open list", async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const staffPage = await openApp(organization.staff);
    await expect(getTaskCard(staffPage, task.title)).toBeVisible();
    const managerPage = await openApp(organization.manager, { path: `/task-form?taskId=${task.id}` });

    await getTitleField(managerPage).fill('Summer exam timetable');
    await getSaveButton(managerPage).click();

    await expect(getTaskCard(staffPage, 'Summer exam timetable')).toBeVisible();
    await expect(getTaskCard(staffPage, task.title)).toBeHidden();
});

test('a row and the count turn overdue as the deadline passes', async ({ organization, openApp }) => {
    const { clock, staff } = organization;
    const task = await createTask(organization, { deadline: clock.getTimeIn(5 * MINUTE_MS) });
    const page = await openApp(staff);
    await page.clock.install();
    await page.reload();
    await expect(page.getByRole('button', { name: 'Overdue: 0' })).toBeVisible();

    clock.advance(8 * MINUTE_MS);
    await page.clock.fastForward(8 * MINUTE_MS);

    await expect(getTaskCard(page, task.title)).toContainText(/\d minutes overdue/);
    await expect(page.getByRole('button', { name: 'Overdue: 1' })).toBeVisible();
});

test('the filters and the search narrow the list together', async ({ organization, openApp }) => {
    await createStartedTask(organization, { title: 'Годовой отчёт', priority: 'high' });
    await createStartedTask(organization, { title: 'Отчёт о практике', priority: 'low' });
    await createStartedTask(organization, { title: 'Room plan', priority: 'high' });
    await createSubmittedTask(organization, { title: 'Отчёт кафедры', priority: 'high' });
    const page = await openApp(organization.staff);

    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('radio', { name: 'In progress' }).click();
    await page.getByRole('radio', { name: 'High' }).click();
    await page.getByRole('button', { name: 'Show tasks' }).click();
    await page.getByRole('searchbox').pressSequentially('ОТЧЁТ');

    await expect(page.getByRole('button', { name: organization.staff.fullName })).toHaveText([/^Годовой отчёт/]);
});

test('a task appears under Needs attention when its assignee is deactivated', async ({ organization, openApp }) => {
    const { admin, manager, staff, colleague } = organization;
    const flaggedTask = await createTask(organization);
    const otherTask = await createTask(organization, { title: 'Room plan', assigneeIds: [colleague.id] });
    const page = await openApp(manager);

    await requireSuccess(admin.api.patch(`/users/${staff.id}`, { active: false }));
    await page.getByRole('button', { name: 'Needs attention: 1 task' }).click();

    await expect(getTaskCard(page, flaggedTask.title)).toContainText('Needs attention');
    await expect(getTaskCard(page, otherTask.title)).toBeHidden();
});

test('on a tablet the list stays live beside the selected task', async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.manager, { width: TABLET_WIDTH });
    await getTaskCard(page, task.title).click();
    await expect(page.getByRole('heading', { name: task.title })).toBeVisible();

    await startTask(organization.staff, task);

    await expect(getTaskCard(page, task.title)).toContainText('In progress');
    await expect(getTaskCard(page, task.title)).toHaveAttribute('aria-current', 'true');
});

test('a list of 5,000 tasks scrolls to its end with at most 40 rows mounted', async ({
    server,
    organization,
    openApp,
}) => {
    const taskCount = 5000;
    await insertTaskRows(server, organization, taskCount);
    const page = await openApp(organization.staff);
    const mountedTitles = page.getByText(/^Report \d+$/);
    const mountedRowCounts = [];
    await getTaskCard(page, 'Report 1').hover();

    async function scrollToLoadedEnd() {
        await page.mouse.wheel(0, 20_000);
        const titles = await mountedTitles.allTextContents();
        mountedRowCounts.push(titles.length);
        return titles;
    }
    await expect.poll(scrollToLoadedEnd, { intervals: [50], timeout: 150_000 }).toContain(`Report ${taskCount}`);

    expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(40);
});
