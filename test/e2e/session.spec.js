import { createAccessTokens } from '../../server/src/auth/accessTokens.js';
import { requireSuccess } from '../support/apiClient.js';
import { createStartedTask, getTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { readDeviceStorage, STREAM_URL_PATTERN, waitUntilCached } from './support/network.js';
import { getStepCheckbox, submitSignInForm } from './support/pages.js';

const STEP_URL_PATTERN = '**/api/steps/*';

let task;
let page;

/** A new signing key gives every issued access token the 401 of an expired one, without a wait. */
function expireAccessTokens({ context }) {
    Object.assign(context.accessTokens, createAccessTokens({ secret: crypto.randomUUID() }));
}

function getSignInButton(tab) {
    return tab.getByRole('button', { name: 'Sign in', exact: true });
}

async function openSecondTab() {
    const tab = await page.context().newPage();
    await Promise.all([tab.waitForResponse(STREAM_URL_PATTERN), tab.goto(page.url())]);
    await expect(getStepCheckbox(tab, task.steps[0])).toBeVisible();
    return tab;
}

async function queueUnsentTick() {
    await page.route(STEP_URL_PATTERN, (route) => route.abort());
    await getStepCheckbox(page, task.steps[0]).click();
}

async function openSignOutDialog() {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    return page.getByRole('dialog');
}

async function signOut() {
    const dialog = await openSignOutDialog();
    await dialog.getByRole('button', { name: 'Sign out' }).click();
    await expect(getSignInButton(page)).toBeVisible();
}

test.beforeEach(async ({ organization, openApp }) => {
    task = await createStartedTask(organization);
    page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    await waitUntilCached(page, task.steps[0].text);
});

test('two tabs stay signed in and live after the access token expires', async ({ server }) => {
    const secondTab = await openSecondTab();
    expireAccessTokens(server);

    await getStepCheckbox(page, task.steps[0]).click();

    await expect(secondTab.getByText('1 of 2', { exact: true })).toBeVisible();
    await secondTab.getByRole('button', { name: 'Back' }).click();
    await expect(secondTab.getByText('1 of 2 steps')).toBeVisible();
});

test('a refresh whose response is lost signs nobody out', async ({ server }) => {
    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await page.route('**/api/auth/refresh', dropResponse, { times: 1 });
    expireAccessTokens(server);

    const savedTick = page.waitForResponse((response) => response.url().includes('/api/steps/') && response.ok());
    await getStepCheckbox(page, task.steps[0]).click();
    await savedTick;

    await expect(getStepCheckbox(page, task.steps[0])).toBeChecked();
});

test('a tick that outlives a revoked session is sent after signing in again', async ({ server, organization }) => {
    await queueUnsentTick();
    const { refreshToken } = await page.evaluate(() => JSON.parse(localStorage.getItem('countersign.credentials')));
    await requireSuccess(server.api.post('/auth/logout', { refreshToken }));
    await expect(getSignInButton(page)).toBeVisible();
    await page.unroute(STEP_URL_PATTERN);

    await submitSignInForm(page, organization.staff);

    await expect.poll(async () => (await getTask(organization.manager, task)).steps[0].done).toBe(true);
});

test('signing out in one tab signs out the other', async () => {
    const secondTab = await openSecondTab();

    await signOut();

    await expect(getSignInButton(secondTab)).toBeVisible();
});

test('signing out warns about an unsent tick', async () => {
    await queueUnsentTick();

    await expect(await openSignOutDialog()).toContainText('1 tick');
});

test("the next user of a device gets none of the previous user's data", async ({ organization }) => {
    await queueUnsentTick();
    await signOut();

    await submitSignInForm(page, organization.colleague);

    await expect(page.getByText('No tasks yet')).toBeVisible();
    await waitUntilCached(page, organization.colleague.id);
    const deviceStorage = await readDeviceStorage(page);
    expect(deviceStorage).not.toContain(task.id);
    expect(deviceStorage).not.toContain(organization.staff.id);
});

test('deactivation blocks the open app and removes its cached tasks', async ({ organization }) => {
    await requireSuccess(organization.admin.api.patch(`/users/${organization.staff.id}`, { active: false }));

    await expect(page.getByRole('heading', { name: /deactivated/i })).toBeVisible();
    await expect.poll(() => readDeviceStorage(page)).not.toContain(task.id);
});

test('a promotion adds the Approvals tab without a reload', async ({ organization }) => {
    await page.getByRole('button', { name: 'Back' }).click();

    await requireSuccess(organization.admin.api.patch(`/users/${organization.staff.id}`, { role: 'manager' }));

    await expect(page.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});
