import { readFile } from 'node:fs/promises';
import { buildImage } from '../support/sampleFiles.js';
import { requireSuccess } from '../support/apiClient.js';
import { listStoredFiles } from '../support/storage.js';
import { createStartedTask, getTask, PDF_BYTES, sendUpload } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { holdNextRequest } from './support/network.js';
import { getButton, TABLET_WIDTH } from './support/pages.js';
import { chooseFile, getSection } from './support/taskDetail.js';
import { getTaskCard } from './support/taskScreens.js';

const UPLOAD_URL_PATTERN = '**/api/tasks/*/attachments';

test.describe("on an assignee's task in progress", () => {
    let page;
    let task;

    test.beforeEach(async ({ organization, openApp }) => {
        task = await createStartedTask(organization, { steps: [] });
        page = await openApp(organization.staff, { path: `/tasks/${task.id}` });
    });

    test('a file with a non-Latin name comes back unchanged', async () => {
        await chooseFile(page, { name: 'Отчёт № 5.pdf' });

        const downloadPromise = page.waitForEvent('download');
        await getButton(page, 'Open Отчёт № 5.pdf').click();
        const download = await downloadPromise;

        expect(download.suggestedFilename()).toBe('Отчёт № 5.pdf');
        expect(await readFile(await download.path())).toEqual(PDF_BYTES);
    });

    test('a photo from the library opens in the full-screen viewer', async () => {
        const photo = { name: 'cover.png', mimeType: 'image/png', buffer: await buildImage('png', { width: 640 }) };
        await chooseFile(page, photo, { sourceLabel: 'Choose from library' });
        await expect(getButton(page, 'Open cover.png').locator('img')).toHaveJSProperty('naturalWidth', 160);

        await getButton(page, 'Open cover.png').click();

        const viewer = page.getByRole('dialog', { name: 'cover.png' });
        await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 640);
    });

    test("the server's refusal of disguised content is shown without Retry", async () => {
        await chooseFile(page, { name: 'report.pdf', buffer: Buffer.from('<html></html>') });

        await expect(getSection(page, 'Files').getByRole('alert')).toContainText("This type of file isn't allowed");
        await expect(getButton(page, 'Retry report.pdf')).toBeHidden();
    });

    test('Retry after a lost response stores no second copy', async ({ server, organization }) => {
        // Playwright cannot forward the bytes of a picked file, so the test repeats the request with the same key.
        async function storeAndDropResponse(route) {
            const headers = { 'Idempotency-Key': route.request().headers()['idempotency-key'] };
            await requireSuccess(sendUpload(organization.staff, task, { fileName: 'report.pdf', headers }));
            await route.abort();
        }
        await page.route(UPLOAD_URL_PATTERN, storeAndDropResponse, { times: 1 });
        await chooseFile(page, { name: 'report.pdf' });

        const responsePromise = page.waitForResponse(UPLOAD_URL_PATTERN);
        await getButton(page, 'Retry report.pdf').click();

        expect((await responsePromise).status()).toBe(201);
        await expect(getSection(page, 'Files').getByText('report.pdf')).toHaveCount(1);
        expect(await listStoredFiles(server)).toHaveLength(1);
    });

    test('an upload without progress fails and can be retried', async () => {
        await holdNextRequest(page, 'POST', UPLOAD_URL_PATTERN);
        await chooseFile(page, { name: 'report.pdf' });

        await expect(getSection(page, 'Files').getByRole('alert')).toContainText('The server is taking too long');
        await getButton(page, 'Retry report.pdf').click();

        await expect(getButton(page, 'Open report.pdf')).toBeVisible();
    });

    test('cancelling a partly sent upload leaves nothing on the server', async ({ server, organization }) => {
        const devTools = await page.context().newCDPSession(page);
        const slowUplink = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 50_000 };
        await devTools.send('Network.emulateNetworkConditions', slowUplink);
        await chooseFile(page, { name: 'scan.pdf', buffer: Buffer.concat([PDF_BYTES], 5_000_000) });
        await expect(page.getByRole('progressbar', { name: 'Uploading scan.pdf' })).toHaveAttribute(
            'aria-valuenow',
            /[1-9]/,
        );
        await expect.poll(() => listStoredFiles(server)).not.toEqual([]);

        await getButton(page, 'Cancel upload of scan.pdf').click();

        await expect.poll(() => listStoredFiles(server)).toEqual([]);
        expect((await getTask(organization.staff, task)).attachments).toEqual([]);
    });

    test('a removed file leaves the task and the storage', async ({ server, organization }) => {
        await requireSuccess(sendUpload(organization.staff, task));

        await getButton(page, 'Remove result.pdf').click();
        await getButton(page, 'Remove').click();

        await expect(getSection(page, 'Files')).toContainText('0 of 10');
        await expect.poll(() => listStoredFiles(server)).toEqual([]);
    });
});

test('acceptance check 6: a 25 MB file is refused before it is sent', async ({ organization, openApp }) => {
    const { staff } = organization;
    const task = await createStartedTask(organization);
    await Promise.all(task.steps.map(({ id }) => requireSuccess(staff.api.patch(`/steps/${id}`, { done: true }))));
    const page = await openApp(staff, { path: `/tasks/${task.id}` });
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await chooseFile(page, { name: 'scan.pdf', buffer: Buffer.concat([PDF_BYTES], 25 * 1024 * 1024) });

    await expect(getSection(page, 'Files').getByRole('alert')).toContainText('The size limit is 20 MB.');
    expect(requestUrls.filter((url) => url.endsWith('/attachments'))).toEqual([]);
    expect((await getTask(staff, task)).attachments).toEqual([]);
});

test('a reference still reaches its own task after another is selected', async ({ organization, openApp }) => {
    const firstTask = await createStartedTask(organization);
    const secondTask = await createStartedTask(organization, { title: 'Lab safety inventory' });
    const page = await openApp(organization.manager, { path: '/tasks', width: TABLET_WIDTH });
    const releaseRequest = await holdNextRequest(page, 'POST', UPLOAD_URL_PATTERN);
    await getTaskCard(page, firstTask.title).click();
    await chooseFile(page, { name: 'criteria.pdf' }, { buttonLabel: 'Add a reference' });
    await getTaskCard(page, secondTask.title).click();
    await expect(page.getByRole('heading', { name: secondTask.title })).toBeVisible();

    await Promise.all([page.waitForResponse(UPLOAD_URL_PATTERN), releaseRequest()]);

    await expect(getSection(page, 'Files')).not.toContainText('criteria.pdf');
    await getTaskCard(page, firstTask.title).click();
    await expect(getButton(page, 'Open criteria.pdf')).toBeVisible();
});
