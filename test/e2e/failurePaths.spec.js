// The app's failure paths, on the fake server.
import { requireSuccess } from '../support/apiClient.js';
import { HOUR_MS } from '../support/clock.js';
import { createFakeOrganization, startFakeTestServer } from '../support/fakeServer.js';
import { createStartedTask, createSubmittedTask, createTask, getTask, sendEdit } from '../support/tasks.js';
import { test as browserTest, expect } from './support/browserTest.js';
import { getBuildDirectory } from './support/builds.js';
import { getOfflineBanner } from './support/network.js';
import { getButton } from './support/pages.js';
import { chooseFile, getSection, submitDecision } from './support/taskDetail.js';
import { getSaveButton, getTaskCard, getTitleField } from './support/taskScreens.js';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_ROUTE = 'POST /tasks/:id/attachments';

const test = browserTest.extend({
    server: async ({ appEntry }, provide) => {
        const server = await startFakeTestServer({ webDirectory: getBuildDirectory(appEntry) });
        await provide(server);
        await server.destroy();
    },
    organization: async ({ server }, provide) => provide(await createFakeOrganization(server)),
});

test('a 401 causes one refresh, and the request is repeated', async ({ server, organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    server.addFault({ route: 'POST /tasks/:id/start', status: 401, count: 1 });

    await getButton(page, 'Start').click();

    await expect(getSection(page, 'Status')).toContainText('In progress');
    expect(requestUrls.filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a refused refresh signs the user out', async ({ server, organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    server.addFault({ route: 'POST /tasks/:id/start', status: 401 });
    server.addFault({ route: 'POST /auth/refresh', status: 401 });

    await getButton(page, 'Start').click();

    await expect(page.getByText('You have been signed out.')).toBeVisible();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    // A retrying assertion would pass once the toast has timed out.
    expect(await getButton(page, 'Retry').count()).toBe(0);
});

test('a 409 on an edit shows a toast and keeps the typed text', async ({ server, organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.manager, { path: `/task-form?taskId=${task.id}` });
    server.addFault({ route: 'PATCH /tasks/:id', status: 409 });

    await getTitleField(page).fill('Summer exam timetable');
    await getSaveButton(page).click();

    await expect(page.getByText('What you typed is still here.')).toBeVisible();
    await expect(getTitleField(page)).toHaveValue('Summer exam timetable');
});

test('a 409 on a rejection keeps the reason for a second attempt', async ({ server, organization, openApp }) => {
    const task = await createSubmittedTask(organization);
    const page = await openApp(organization.manager, { path: `/tasks/${task.id}` });
    server.addFault({ route: 'POST /stages/:id/decision', status: 409, count: 1 });

    await submitDecision(page, 'Reject', 'Need signature');
    await expect(page.getByText('Someone else changed this task just now.')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Reject').click();

    await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Need signature');
});

for (const { status, expectedMessage } of [
    { status: 413, expectedMessage: 'This file is too large.' },
    { status: 422, expectedMessage: "This type of file isn't allowed." },
]) {
    test(`a ${status} on an upload is explained beside the file`, async ({ server, organization, openApp }) => {
        const task = await createStartedTask(organization);
        const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
        server.addFault({ route: UPLOAD_ROUTE, status });

        await chooseFile(page, { name: 'timetable.pdf' });

        await expect(getSection(page, 'Files').getByRole('alert')).toContainText(expectedMessage);
    });
}

test('an upload whose connection drops succeeds on Retry', async ({ server, organization, openApp }) => {
    const task = await createStartedTask(organization);
    const page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    server.addFault({ route: UPLOAD_ROUTE, offline: true });
    await chooseFile(page, { name: 'timetable.pdf' });
    await expect(getSection(page, 'Files').getByRole('alert')).toContainText("Can't reach the server.");

    server.clearFaults();
    await getButton(page, 'Retry timetable.pdf').click();

    const expectedTask = { attachments: [{ fileName: 'timetable.pdf' }] };
    await expect.poll(() => getTask(organization.staff, task)).toMatchObject(expectedTask);
});

test('a slow list shows a spinner, then Retry after the timeout', async ({ server, organization, openApp }) => {
    const task = await createTask(organization);
    server.addFault({ route: 'GET /tasks', delayMs: HOUR_MS });
    const page = await openApp(organization.staff);

    await expect(page.getByText('Still loading…')).toBeVisible();
    await expect(page.getByText('The server is taking too long')).toBeVisible({ timeout: 4 * REQUEST_TIMEOUT_MS });
    server.clearFaults();
    await getButton(page, 'Retry').click();

    await expect(getTaskCard(page, task.title)).toBeVisible();
});

test('an unreachable server leaves the task readable under the banner', async ({ server, organization, openApp }) => {
    const task = await createSubmittedTask(organization);
    const page = await openApp(organization.manager, { path: `/tasks/${task.id}` });
    await expect(getButton(page, 'Approve')).toBeEnabled();

    server.addFault({ offline: true });

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(page.getByRole('heading', { name: task.title })).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('live updates resume when the server is back', async ({ server, organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(organization.staff);
    server.addFault({ offline: true });
    await expect(getOfflineBanner(page)).toBeVisible();

    server.clearFaults();
    await requireSuccess(sendEdit(organization.manager, task, { title: 'Summer exam timetable' }));

    await expect(getTaskCard(page, 'Summer exam timetable')).toBeVisible();
    await expect(getOfflineBanner(page)).toBeHidden();
});
