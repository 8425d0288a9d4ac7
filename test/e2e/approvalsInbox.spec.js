import { requireSuccess } from '../support/apiClient.js';
import { createSubmittedTask, getTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { getTaskCard } from './support/taskScreens.js';

test("an approval in the inbox moves the task to the next approver's open inbox", async ({ organization, openApp }) => {
    const task = await createSubmittedTask(organization);
    const firstPage = await openApp(organization.manager, { path: '/approvals' });
    const secondPage = await openApp(organization.approver, { path: '/approvals' });
    await expect(secondPage.getByRole('heading', { name: 'Nothing to approve' })).toBeVisible();

    await firstPage.getByRole('button', { name: /^Approve/ }).click();
    await firstPage
        .getByRole('dialog')
        .getByRole('button', { name: /^Approve/ })
        .click();

    await expect(firstPage.getByRole('heading', { name: 'Nothing to approve' })).toBeVisible();
    await expect(getTaskCard(secondPage, task.title)).toContainText('Stage 2 of 2');
});

test('a rejection in the inbox is listed under Decided with its comment', async ({ organization, openApp }) => {
    const task = await createSubmittedTask(organization);
    const page = await openApp(organization.manager, { path: '/approvals' });

    await page.getByRole('button', { name: /^Reject/ }).click();
    await page.getByRole('dialog').getByRole('textbox').fill('Need signature');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Reject/ })
        .click();
    await page.getByRole('tab', { name: 'Decided' }).click();

    await expect(getTaskCard(page, task.title)).toContainText(/You rejected stage 1.*Need signature/);
});

test('a comment draft stays with its task when the row above it leaves', async ({ organization, openApp }) => {
    const { manager } = organization;
    const firstTask = await createSubmittedTask(organization, { title: 'Room plan' });
    const secondTask = await createSubmittedTask(organization, { title: 'Conference budget' });
    await createSubmittedTask(organization, { title: 'Reading list' });
    const page = await openApp(manager, { path: '/approvals' });
    await page
        .getByRole('group', { name: secondTask.title })
        .getByRole('button', { name: /^Reject/ })
        .click();
    await page.getByRole('dialog').getByRole('textbox').fill('Travel costs are missing');

    await requireSuccess(manager.api.post(`/tasks/${firstTask.id}/cancel`));
    await expect(page.getByText(firstTask.title)).toBeHidden();
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Reject/ })
        .click();

    await expect(page.getByRole('dialog')).toBeHidden();
    expect((await getTask(manager, secondTask)).decisions).toMatchObject([{ comment: 'Travel costs are missing' }]);
});

test('a result opens with one tap from the inbox', async ({ organization, openApp }) => {
    await createSubmittedTask(organization);
    const page = await openApp(organization.manager, { path: '/approvals' });

    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'result.pdf' }).click();

    expect((await downloadPromise).suggestedFilename()).toBe('result.pdf');
});
