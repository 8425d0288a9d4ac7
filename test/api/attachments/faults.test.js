import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { MAX_FILE_SIZE_BYTES } from '@countersign/domain/attachments/constants.js';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createFileStorage } from '../../../server/src/storage/fileStorage.js';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { DAY_MS } from '../../support/clock.js';
import { listOrphanFiles, listStoredFiles } from '../../support/storage.js';
import { createStartedTask, getTask, PDF_BYTES, sendUpload } from '../../support/tasks.js';

const FORM_START = [
    '--boundary',
    'Content-Disposition: form-data; name="kind"',
    '',
    'result',
    '--boundary',
    'Content-Disposition: form-data; name="file"; filename="result.pdf"',
    '',
    PDF_BYTES,
].join('\r\n');
const FORM_END = '\r\n--boundary--\r\n';

/** Sends the start of an upload. `status` resolves to the response's status, or to null if the connection closes. */
function openUpload(server, user, task, headers) {
    const request = http.request(`${server.apiUrl}/tasks/${task.id}/attachments`, {
        method: 'POST',
        headers: {
            Authorization: `Bearer ${user.accessToken}`,
            'Content-Type': 'multipart/form-data; boundary=boundary',
            ...headers,
        },
    });
    const status = once(request, 'response').then(
        ([response]) => response.resume().statusCode,
        () => null,
    );
    request.write(FORM_START);
    onTestFinished(() => request.destroy());
    return { request, status };
}

/** Waits until storage holds the partial file and the marker of one upload. */
function waitForPartialFile(server) {
    return expect.poll(() => listOrphanFiles(server)).toHaveLength(2);
}

/** Puts a regular file in place of the storage directory, which stops a privileged process too. */
async function runWithBrokenStorage({ settings }, callback) {
    await rename(settings.STORAGE_DIR, `${settings.STORAGE_DIR}.moved`);
    await writeFile(settings.STORAGE_DIR, '');
    try {
        return await callback();
    } finally {
        await rm(settings.STORAGE_DIR);
        await rename(`${settings.STORAGE_DIR}.moved`, settings.STORAGE_DIR);
    }
}

describe('before the body has arrived', () => {
    test('an oversized Content-Length is refused', async ({ server, organization }) => {
        const task = await createStartedTask(organization);

        const { status } = openUpload(server, organization.staff, task, { 'Content-Length': 25 * 1024 * 1024 });

        expect(await status).toBe(413);
    });

    test('a hidden task is refused', async ({ server, organization }) => {
        const task = await createStartedTask(organization);

        expect(await openUpload(server, organization.outsider, task).status).toBe(404);
    });
});

describe('an interrupted upload', () => {
    test('leaves no file or record when the client aborts', async ({ server, organization }) => {
        const task = await createStartedTask(organization);
        const { request } = openUpload(server, organization.staff, task);
        await waitForPartialFile(server);

        request.destroy();

        await expect.poll(() => listOrphanFiles(server)).toEqual([]);
        expect((await getTask(organization.staff, task)).attachments).toEqual([]);
    });

    test.for([
        ['the form is truncated', '', 400],
        ['a body of undeclared size is too large', 'x'.repeat(MAX_FILE_SIZE_BYTES) + FORM_END, 413],
    ])('leaves no file when %s', async ([, remainder, expectedStatus], { server, organization }) => {
        const { request, status } = openUpload(server, organization.staff, await createStartedTask(organization));

        request.end(remainder);

        expect(await status).toBe(expectedStatus);
        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('leaves no file when the task is cancelled during the transfer', async ({ server, organization }) => {
        const task = await createStartedTask(organization);
        const { request, status } = openUpload(server, organization.staff, task);
        await waitForPartialFile(server);

        await requireSuccess(organization.manager.api.post(`/tasks/${task.id}/cancel`));
        request.end(FORM_END);

        expect(await status).toBe(409);
        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('times out without progress, while an older one with progress completes', async ({ server, organization }) => {
        const task = await createStartedTask(organization);
        const slowUpload = openUpload(server, organization.staff, task);
        const progressTimer = setInterval(() => slowUpload.request.write(' '), 500);
        await waitForPartialFile(server);

        const stalledStatus = await openUpload(server, organization.staff, task).status;
        clearInterval(progressTimer);
        slowUpload.request.end(FORM_END);

        expect(stalledStatus).toBeNull();
        expect(await slowUpload.status).toBe(201);
        await expect.poll(() => listOrphanFiles(server)).toEqual([]);
    });
});

describe('unavailable storage', () => {
    test('refuses an upload with 503 and creates no record', async ({ server, organization }) => {
        const task = await createStartedTask(organization);

        const response = await runWithBrokenStorage(server, () => sendUpload(organization.staff, task));

        expect(response).toMatchObject(buildRefusal(503, 'storage_unavailable'));
        expect((await getTask(organization.staff, task)).attachments).toEqual([]);
    });

    test('refuses a download with 503 until it is back', async ({ server, organization }) => {
        const { staff } = organization;
        const attachment = await requireSuccess(sendUpload(staff, await createStartedTask(organization)));
        const sendDownload = () => staff.api.get(`/attachments/${attachment.id}/content`);

        expect(await runWithBrokenStorage(server, sendDownload)).toMatchObject(
            buildRefusal(503, 'storage_unavailable'),
        );
        expect((await sendDownload()).status).toBe(200);
    });

    test('commits no record for a file that could not be synced to disk', async ({ server, organization }) => {
        const task = await createStartedTask(organization);
        const syncError = Object.assign(new Error('ENOSPC: no space left on device'), { syscall: 'fsync' });
        vi.spyOn(server.context.storage, 'syncFile').mockRejectedValueOnce(syncError);

        expect((await sendUpload(organization.staff, task)).status).toBe(503);
        expect((await getTask(organization.staff, task)).attachments).toEqual([]);
        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('stops the start with the name of the setting', async () => {
        const directoryBelowFile = path.join(import.meta.filename, 'storage');

        await expect(createFileStorage(directoryBelowFile)).rejects.toThrow(/^STORAGE_DIR: /);
    });
});

describe('the finishAbandonedUploads sweep', () => {
    /** Uploads a day ago, on a server that stops before it has finished the pending upload. */
    async function sendAbandonedUpload(server, organization, options) {
        const task = await createStartedTask(organization);
        vi.spyOn(server.context.storage, 'finishUpload').mockResolvedValueOnce();
        const response = await sendUpload(organization.staff, task, options);
        server.clock.advance(DAY_MS);
        return response;
    }

    test('deletes a file whose record was never committed', async ({ server, organization }) => {
        await sendAbandonedUpload(server, organization, { bytes: '<html></html>' });
        await waitForPartialFile(server);

        await server.runSweep('finishAbandonedUploads');

        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('keeps a file whose record was committed', async ({ server, organization }) => {
        const { body: attachment } = await sendAbandonedUpload(server, organization);

        await server.runSweep('finishAbandonedUploads');

        expect(await listStoredFiles(server)).toContain(attachment.storageKey);
        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('does not disturb an upload in progress', async ({ server, organization }) => {
        const { request, status } = openUpload(server, organization.staff, await createStartedTask(organization));
        await waitForPartialFile(server);

        await server.runSweep('finishAbandonedUploads');
        request.end(FORM_END);

        expect(await status).toBe(201);
    });
});
