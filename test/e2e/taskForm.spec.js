import { requireSuccess } from '../support/apiClient.js';
import { createStartedTask, createTask, getTask, sendEdit } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { getFutureDate } from './support/datePicker.js';
import { getPushRecord } from './support/pages.js';
import { addSteps, fillTaskForm, getSaveButton, getTaskCard, getTitleField } from './support/taskScreens.js';

const TITLE = 'Annual research report';

async function listCreatedTasks({ manager }) {
    const { items } = await requireSuccess(manager.api.get('/tasks?scope=created'));
    return items;
}

/** Lets the next POST /tasks reach the server, and drops its response. */
function dropNextCreateResponse(page) {
    async function dropResponse(route) {
        await route.fetch();
        await route.abort('connectionreset');
    }
    return page.route('**/api/tasks', dropResponse, { times: 1 });
}

test.describe('with the local push channel', () => {
    test.use({ appEntry: 'dev' });

    test('acceptance check 3: a new task is assigned and pushed', async ({ server, organization, openApp }) => {
        const { manager, staff, approver } = organization;
        const staffPage = await openApp(staff);
        const managerPage = await openApp(manager, { path: '/task-form' });

        await fillTaskForm(managerPage, {
            title: TITLE,
            date: getFutureDate(server, 1),
            assignees: [staff],
            stepTexts: ['List the publications', 'Write the summary'],
            approvers: [manager, approver],
        });
        await getSaveButton(managerPage).click();

        await expect(managerPage.getByRole('heading', { name: TITLE })).toBeVisible();
        const [task] = await listCreatedTasks(organization);
        expect(task).toMatchObject({ status: 'assigned', stepsTotal: 2, stagesTotal: 2 });
        await expect
            .poll(() => getPushRecord(staffPage), { timeout: 10_000 })
            .toMatchObject([{ type: 'task_assigned', targetId: task.id }]);
        await expect(getTaskCard(staffPage, TITLE)).toContainText(/Assigned.*Tomorrow, 17:00/);
    });
});

test('a separate task is created for each assignee', async ({ server, organization, openApp }) => {
    const { manager, staff, colleague } = organization;
    const page = await openApp(manager, { path: '/task-form' });
    const date = getFutureDate(server, 1);
    await fillTaskForm(page, { title: TITLE, date, assignees: [staff, colleague], approvers: [manager] });

    await page.getByRole('switch', { name: 'A separate task for each assignee' }).click();
    await getSaveButton(page).click();

    await expect(getTaskCard(page, TITLE).filter({ hasText: staff.fullName })).toBeVisible();
    await expect(getTaskCard(page, TITLE).filter({ hasText: colleague.fullName })).toBeVisible();
});

test('a retry after a lost response leaves one task with the latest input', async ({
    server,
    organization,
    openApp,
}) => {
    const { manager, staff } = organization;
    const page = await openApp(manager, { path: '/task-form' });
    await fillTaskForm(page, {
        title: TITLE,
        date: getFutureDate(server, 1),
        assignees: [staff],
        approvers: [manager],
    });
    await dropNextCreateResponse(page);
    await getSaveButton(page).click();
    await expect(page.getByText("Can't reach the server")).toBeVisible();

    await getTitleField(page).fill('Annual teaching report');
    await addSteps(page, ['List the courses']);
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('heading', { name: 'Annual teaching report' })).toBeVisible();
    expect(await listCreatedTasks(organization)).toMatchObject([{ title: 'Annual teaching report', stepsTotal: 1 }]);
});

test("saving again after a conflict keeps both people's changes", async ({ organization, openApp }) => {
    const { manager } = organization;
    const task = await createTask(organization);
    const page = await openApp(manager, { path: `/task-form?taskId=${task.id}` });
    await getTitleField(page).fill(TITLE);
    await requireSuccess(sendEdit(manager, task, { description: 'Written on another device' }));

    await getSaveButton(page).click();
    await expect(page.getByText('Someone else changed this task just now.')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Written on another device');
    await getSaveButton(page).click();

    await expect(page.getByText('Task saved')).toBeVisible();
    expect(await getTask(manager, task)).toMatchObject({ title: TITLE, description: 'Written on another device' });
});

test('a moved step keeps its tick', async ({ organization, openApp }) => {
    const { manager, staff } = organization;
    const task = await createStartedTask(organization);
    const [firstStep, secondStep] = task.steps;
    await requireSuccess(staff.api.patch(`/steps/${firstStep.id}`, { done: true }));
    const page = await openApp(manager, { path: `/task-form?taskId=${task.id}` });

    await page.getByRole('button', { name: 'Move or remove step 1' }).click();
    await page.getByRole('button', { name: 'Move down' }).click();
    await getSaveButton(page).click();

    await expect(page.getByText('Task saved')).toBeVisible();
    expect((await getTask(manager, task)).steps).toMatchObject([
        { id: secondStep.id, done: false },
        { id: firstStep.id, done: true },
    ]);
});

test('Save is disabled while offline, and works again with the typed text', async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.manager, { path: `/task-form?taskId=${task.id}` });
    await getTitleField(page).fill(TITLE);

    await page.context().setOffline(true);
    await expect(getSaveButton(page)).toBeDisabled();
    await page.context().setOffline(false);
    await getSaveButton(page).click();

    await expect(getTaskCard(page, TITLE)).toBeVisible();
});
