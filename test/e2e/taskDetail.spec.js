import { requireSuccess } from '../support/apiClient.js';
import { DAY_MS } from '../support/clock.js';
import {
    approveStage,
    createStartedTask,
    createSubmittedTask,
    createTask,
    getTask,
    sendEdit,
} from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { pickDate } from './support/datePicker.js';
import { holdNextRequest } from './support/network.js';
import { getButton, getPushRecord, PHONE_WIDTH, TABLET_WIDTH } from './support/pages.js';
import { chooseMenuAction, getSection, submitDecision } from './support/taskDetail.js';
import { getTaskCard } from './support/taskScreens.js';

test('acceptance check 5: Submit is blocked while a step is open', async ({ organization, openApp }) => {
    const task = await createStartedTask(organization);
    const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    await page.getByRole('checkbox', { name: task.steps[0].text }).click();

    await getButton(page, 'Submit for approval').click();

    await expect(page.getByText('Steps are incomplete: 1 step left')).toBeVisible();
    expect((await getTask(organization.staff, task)).status).toBe('in_progress');
});

test.describe('with the local push channel', () => {
    test.use({ appEntry: 'dev' });

    test('acceptance check 7: an approval notifies the next approver and the assignee', async ({
        organization,
        openApp,
    }) => {
        const task = await createSubmittedTask(organization);
        const staffPage = await openApp(organization.staff);
        const approverPage = await openApp(organization.approver);
        const managerPage = await openApp(organization.manager, { path: `/tasks/${task.id}` });
        const matchNotice = (type) => expect.objectContaining({ type, targetId: task.id });

        await submitDecision(managerPage, 'Approve');

        await expect.poll(() => getPushRecord(approverPage)).toContainEqual(matchNotice('approval_needed'));
        await expect.poll(() => getPushRecord(staffPage)).toContainEqual(matchNotice('status_changed'));
    });
});

test('acceptance check 8: a rejection needs a comment', async ({ organization, openApp }) => {
    const task = await approveStage(organization.manager, await createSubmittedTask(organization));
    const page = await openApp(organization.approver, { path: `/tasks/${task.id}` });

    await submitDecision(page, 'Reject');
    await expect(page.getByText('Say what needs to change, in at least 5 characters.')).toBeVisible();
    expect((await getTask(organization.approver, task)).status).toBe('submitted');

    await page.getByRole('textbox', { name: 'Reason' }).fill('Need signature');
    await getButton(page.getByRole('dialog'), 'Reject').click();
    await expect(getSection(page, 'Status')).toHaveText('Rejected');
});

test('an edit behind the open dialog stops the decision and keeps its comment', async ({ organization, openApp }) => {
    const task = await approveStage(organization.manager, await createSubmittedTask(organization));
    const page = await openApp(organization.approver, { path: `/tasks/${task.id}` });
    await getButton(page, 'Approve').click();
    await page.getByRole('textbox').fill('Figures check out');
    await requireSuccess(sendEdit(organization.manager, task, { title: 'Autumn exam timetable' }));
    await expect(page.getByRole('dialog')).toContainText('Autumn exam timetable');

    await getButton(page.getByRole('dialog'), 'Approve').click();

    await expect(page.getByText('Someone else changed this task just now.')).toBeVisible();
    await expect(getSection(page, 'Status')).toHaveText('Submitted');
    await getButton(page, 'Approve').click();
    await expect(page.getByRole('textbox')).toHaveValue('Figures check out');
});

test('a call without an answer shows a spinner, then an error whose Retry succeeds', async ({
    organization,
    openApp,
}) => {
    const task = await createTask(organization);
    const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    await holdNextRequest(page, 'POST', '**/api/tasks/*/start');

    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Start')).toHaveAttribute('aria-busy', 'true');
    await expect(page.getByRole('alert')).toContainText('The server is taking too long');
    await getButton(page, 'Retry').click();

    await expect(getSection(page, 'Status')).toHaveText('In progress');
});

test("a comment appears live in another person's activity log", async ({ organization, openApp }) => {
    const path = `/tasks/${(await createStartedTask(organization)).id}`;
    const staffPage = await openApp(organization.staff, { path });
    const approverPage = await openApp(organization.approver, { path });

    await getButton(staffPage, 'Comment').click();
    await staffPage.getByRole('textbox', { name: 'Your comment' }).fill('Аудитория 12 занята');
    await getButton(staffPage, 'Send').click();

    const latestEntry = getSection(approverPage, 'Activity').getByRole('listitem').first();
    await expect(latestEntry).toContainText('Lena Fischer commented');
    await expect(latestEntry).toContainText('Аудитория 12 занята');
});

test('an assignee asks for more time and the creator grants it with one tap', async ({ organization, openApp }) => {
    const task = await createStartedTask(organization);
    const staffPage = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    const managerPage = await openApp(organization.manager, { path: `/tasks/${task.id}` });
    const requestedDate = organization.clock.getTimeIn(5 * DAY_MS).slice(0, 10);

    await chooseMenuAction(staffPage, 'Ask for more time');
    await pickDate(staffPage, 'New deadline', requestedDate, '12:00');
    await staffPage.getByRole('textbox', { name: 'Reason' }).fill('The room plan is late');
    await getButton(staffPage, 'Send').click();
    await expect(getSection(managerPage, 'More time requested')).toContainText('The room plan is late');
    await getButton(managerPage, 'Grant').click();

    await expect(getSection(staffPage, 'Activity')).toContainText('Maria Costa granted more time');
    expect((await getTask(organization.staff, task)).deadline).toContain(requestedDate);
});

for (const { role, userName, replacementName } of [
    { role: 'approver', userName: 'approver', replacementName: 'deputy' },
    { role: 'assignee', userName: 'staff', replacementName: 'colleague' },
]) {
    test(`a deactivated ${role} is replaced from Needs attention`, async ({ organization, openApp }) => {
        const user = organization[userName];
        const replacement = organization[replacementName];
        const task = await createSubmittedTask(organization);
        const page = await openApp(organization.manager, { path: `/tasks/${task.id}` });
        await requireSuccess(organization.admin.api.patch(`/users/${user.id}`, { active: false }));

        await getButton(getSection(page, 'Needs attention'), `Replace ${user.fullName}`).click();
        await page.getByRole('dialog').getByRole('button', { name: replacement.fullName }).click();

        await expect(getSection(page, 'Activity')).toContainText(replacement.fullName);
        await expect(getSection(page, 'Needs attention')).toBeHidden();
    });
}

test("deleting a task returns to the list and clears the assignee's open screen", async ({ organization, openApp }) => {
    const path = `/tasks/${(await createTask(organization)).id}`;
    const staffPage = await openApp(organization.staff, { path });
    const managerPage = await openApp(organization.manager, { path });

    await chooseMenuAction(managerPage, 'Delete task');
    await getButton(managerPage.getByRole('dialog', { name: 'Delete this task?' }), 'Delete task').click();

    await expect(managerPage.getByText('No tasks yet')).toBeVisible();
    await expect(staffPage.getByText('This task is no longer here')).toBeVisible();
});

test.describe('in the split view', () => {
    let page;
    let firstTask;
    let secondTask;

    async function selectTask({ title }) {
        await getTaskCard(page, title).click();
        await expect(page.getByRole('heading', { name: title })).toBeVisible();
    }

    test.beforeEach(async ({ organization, openApp }) => {
        firstTask = await createTask(organization);
        secondTask = await createTask(organization, { title: 'Lab safety inventory' });
        page = await openApp(organization.manager, { path: '/tasks', width: TABLET_WIDTH });
        await selectTask(firstTask);
    });

    test('a comment draft stays with its task', async () => {
        await getButton(page, 'Comment').click();
        await page.getByRole('textbox').fill('About the timetable');

        await selectTask(secondTask);
        await expect(page.getByRole('textbox')).toBeHidden();

        await selectTask(firstTask);
        await expect(page.getByRole('textbox')).toHaveValue('About the timetable');
    });

    test('rotating keeps the typed text', async () => {
        await getButton(page, 'Comment').click();
        await page.getByRole('textbox').fill('About the timetable');

        await page.setViewportSize({ width: PHONE_WIDTH, height: TABLET_WIDTH });

        await expect(getButton(page, 'Back')).toBeVisible();
        await expect(page.getByRole('textbox')).toHaveValue('About the timetable');
    });

    test('a late answer to Delete leaves the newly selected task open', async () => {
        await chooseMenuAction(page, 'Delete task');
        const releaseRequest = await holdNextRequest(page, 'DELETE', `**/api/tasks/${firstTask.id}`);
        await getButton(page.getByRole('dialog', { name: 'Delete this task?' }), 'Delete task').click();
        await selectTask(secondTask);

        releaseRequest();

        await expect(page.getByText('Task deleted')).toBeVisible();
        await expect(getTaskCard(page, firstTask.title)).toBeHidden();
        await expect(page.getByRole('heading', { name: secondTask.title })).toBeVisible();
    });
});
