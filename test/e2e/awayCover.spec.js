import { requireSuccess } from '../support/apiClient.js';
import { createSubmittedTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { getFutureDate, pickDate } from './support/datePicker.js';
import { getButton } from './support/pages.js';
import { getSection, submitDecision } from './support/taskDetail.js';

async function chooseDeputy(page, { fullName }) {
    await page.getByRole('button', { name: /^Deputy/ }).click();
    await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
}

test('a deputy receives a waiting approval and decides it on the record', async ({ organization, openApp }) => {
    const task = await createSubmittedTask(organization);
    const deputyPage = await openApp(organization.deputy, { path: '/approvals' });
    const page = await openApp(organization.manager, { path: '/profile' });

    await page.getByRole('button', { name: 'Away cover' }).click();
    await chooseDeputy(page, organization.deputy);
    await getButton(page, 'Save cover').click();
    await expect(page.getByText('Priya Nair is covering for you')).toBeVisible();

    await expect(deputyPage.getByText('Covering for Maria Costa')).toBeVisible();
    await submitDecision(deputyPage, 'Approve');

    await page.goto(`/tasks/${task.id}`);
    await expect(getSection(page, 'Activity')).toContainText('Priya Nair approved stage 1, covering for Maria Costa');
});

test('ending a cover returns the undecided approval', async ({ server, organization, openApp }) => {
    const { manager, deputy } = organization;
    const task = await createSubmittedTask(organization);
    const cover = { deputyId: deputy.id, from: getFutureDate(server, 0), to: getFutureDate(server, 5) };
    await requireSuccess(manager.api.put('/me/cover', cover));
    const page = await openApp(manager, { path: '/away-cover' });

    await getButton(page, 'End cover').click();
    await getButton(page.getByRole('dialog'), 'End cover').click();

    await expect(getButton(page, 'Save cover')).toBeVisible();
    const { items } = await requireSuccess(manager.api.get('/tasks', { scope: 'approvals' }));
    expect(items).toMatchObject([{ id: task.id }]);
});

test('a first day after the last day moves the last day with it', async ({ server, organization, openApp }) => {
    const date = getFutureDate(server, 20);
    const page = await openApp(organization.manager, { path: '/away-cover', width: 320 });

    await chooseDeputy(page, organization.deputy);
    await pickDate(page, 'First day away', date);
    await getButton(page, 'Save cover').click();

    await expect(page.getByText('Priya Nair will cover for you')).toBeVisible();
    const { cover } = await requireSuccess(organization.manager.api.get('/me/cover'));
    expect(cover).toMatchObject({ from: date, to: date });
});
