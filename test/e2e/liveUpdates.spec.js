import { EVERYONE_TOPIC } from '../../server/src/live/messages.js';
import { createApiClient, requireSuccess } from '../support/apiClient.js';
import { createTask, sendEdit } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { getOfflineBanner, STREAM_URL_PATTERN } from './support/network.js';
import { getTaskCard } from './support/taskScreens.js';

const NEW_TITLE = 'Autumn exam timetable';
const POLL_INTERVAL_MS = 30_000;

let task;
let page;

function renameTask(editor) {
    return requireSuccess(sendEdit(editor, task, { title: NEW_TITLE }));
}

function setVisibility(visibilityState) {
    return page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, visibilityState);
}

test.beforeEach(async ({ organization, openApp }) => {
    task = await createTask(organization);
    page = await openApp(organization.staff);
    await expect(getTaskCard(page, task.title)).toBeVisible();
});

test('a change made while the server was down appears after its restart', async ({ server, organization }) => {
    const otherServer = await server.startInstance();
    await server.stop();
    await expect(getOfflineBanner(page)).toBeVisible();
    await renameTask({ api: createApiClient(otherServer.apiUrl, organization.manager.accessToken) });

    await server.startInstance({ port: Number(new URL(server.url).port) });

    await expect(getTaskCard(page, NEW_TITLE)).toBeVisible();
    await expect(getOfflineBanner(page)).toBeHidden();
});

test('a change made in the background appears on return to the foreground', async ({ organization }) => {
    await setVisibility('hidden');
    await renameTask(organization.manager);

    await setVisibility('visible');

    await expect(getTaskCard(page, NEW_TITLE)).toBeVisible();
});

test('the list is polled while the stream is blocked', async ({ organization }) => {
    await page.route(STREAM_URL_PATTERN, (route) => route.abort());
    await page.clock.install();
    await Promise.all([page.waitForResponse(/\/api\/tasks\?/), page.reload()]);
    await renameTask(organization.manager);

    await page.clock.fastForward(POLL_INTERVAL_MS);

    await expect(getTaskCard(page, NEW_TITLE)).toBeVisible();
});

test('a task leaves the list of a removed assignee', async ({ organization }) => {
    await requireSuccess(sendEdit(organization.manager, task, { assigneeIds: [organization.colleague.id] }));

    await expect(getTaskCard(page, task.title)).toBeHidden();
});

test('a burst of 100 events causes at most five refetches of the list', async ({ server, organization }) => {
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    for (let index = 0; index < 100; index += 1) {
        server.context.streamHub.dispatch({ name: 'task', id: crypto.randomUUID(), topics: [EVERYONE_TOPIC] });
    }
    // Events arrive in order, so the new title shows that the burst has been received.
    await renameTask(organization.manager);
    await expect(getTaskCard(page, NEW_TITLE)).toBeVisible();

    expect(requestedUrls.filter((url) => url.includes('/api/tasks?')).length).toBeLessThanOrEqual(5);
});
