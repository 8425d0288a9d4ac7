import { requireSuccess } from '../support/apiClient.js';
import { createStartedTask, createTask, getTask, sendEdit } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { API_URL_PATTERN, getOfflineBanner, goOffline, restartWithoutApi, waitUntilCached } from './support/network.js';
import { getStepCheckbox } from './support/pages.js';
import { getTaskCard } from './support/taskScreens.js';

async function openStartedTask({ organization, openApp }) {
    const task = await createStartedTask(organization);
    const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    await waitUntilCached(page, task.steps[0].text);
    return { task, page };
}

async function getSavedTicks({ staff }, task) {
    const { steps } = await getTask(staff, task);
    return steps.map((step) => step.done);
}

test('acceptance check 11: a step ticked in airplane mode syncs after reconnecting', async ({
    organization,
    openApp,
}) => {
    const { task, page } = await openStartedTask({ organization, openApp });
    await page.context().setOffline(true);

    await getStepCheckbox(page, task.steps[0]).click();

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getStepCheckbox(page, task.steps[0])).toBeChecked();
    expect(await getSavedTicks(organization, task)).toEqual([false, false]);

    await page.context().setOffline(false);

    await expect(getOfflineBanner(page)).toBeHidden();
    await expect.poll(() => getSavedTicks(organization, task)).toEqual([true, false]);
});

test('a cold start offline shows the opened task and the list', async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.staff);
    await getTaskCard(page, task.title).click();
    await waitUntilCached(page, task.steps[0].text);

    await restartWithoutApi(page);

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getStepCheckbox(page, task.steps[0])).toBeVisible();
    await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getTaskCard(page, task.title)).toBeVisible();
});

test("an unsent tick counts in the task's list row", async ({ organization, openApp }) => {
    const task = await createStartedTask(organization);
    const page = await openApp(organization.staff);
    await getTaskCard(page, task.title).click();
    await expect(getStepCheckbox(page, task.steps[0])).toBeVisible();
    await goOffline(page);

    await getStepCheckbox(page, task.steps[0]).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getTaskCard(page, task.title)).toContainText('1 of 2 steps');
});

test('an unsent tick survives a restart', async ({ organization, openApp }) => {
    const { task, page } = await openStartedTask({ organization, openApp });
    await goOffline(page);
    await getStepCheckbox(page, task.steps[1]).click();

    await restartWithoutApi(page);

    await expect(getStepCheckbox(page, task.steps[1])).toBeChecked();
    await page.unroute(API_URL_PATTERN);
    await expect.poll(() => getSavedTicks(organization, task)).toEqual([false, true]);
});

test('a refused tick is explained and the next one is still sent', async ({ organization, openApp }) => {
    const { task, page } = await openStartedTask({ organization, openApp });
    const [removedStep, keptStep] = task.steps;
    await goOffline(page);
    await getStepCheckbox(page, removedStep).click();
    await getStepCheckbox(page, keptStep).click();
    await requireSuccess(sendEdit(organization.manager, task, { steps: [{ id: keptStep.id, text: keptStep.text }] }));

    await page.context().setOffline(false);

    await expect(page.getByText(`“${removedStep.text}” wasn't saved.`)).toBeVisible();
    await expect.poll(() => getSavedTicks(organization, task)).toEqual([true]);
});

test('a warm start shows the cached list before the server answers', async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.staff);
    // The list is the only paged query on this screen.
    await waitUntilCached(page, 'pageParams');

    // A handler that never resolves its route keeps the request pending.
    await page.route(API_URL_PATTERN, () => {});
    await page.reload();

    await expect(getTaskCard(page, task.title)).toBeVisible();
    await expect(getOfflineBanner(page)).toBeHidden();
});
