import { createDeferred } from '../../test/deferred';
import { createErrorResponse, CREDENTIALS, stubApi } from '../../test/mockApi';
import { openFile } from '../utils/deviceFiles';
import { saveCredentials } from './credentials';
import { openRemoteFile, uploadFile } from './files';
import { REQUEST_TIMEOUT_MS } from './http';

jest.mock('./connectivity');
jest.mock('../utils/deviceFiles');
jest.useFakeTimers();

const FILE_DETAILS = { fileName: 'report.pdf', mimeType: 'application/pdf' };

beforeEach(() => saveCredentials(CREDENTIALS));

test('an upload without progress times out', async () => {
    stubApi(() => createDeferred().promise);
    const failure = uploadFile('/tasks/1/attachments', new FormData()).catch((error) => error);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await failure).toMatchObject({ code: 'timeout' });
});

test('an upload that makes progress may exceed the timeout', async () => {
    const response = createDeferred();
    const requests = stubApi(() => response.promise);
    const upload = uploadFile('/tasks/1/attachments', new FormData());

    for (const progress of [0.3, 0.6, 1]) {
        await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
        requests[0].config.onUploadProgress({ progress });
    }
    response.resolve({ status: 201, body: { id: 'attachment-1' } });

    await expect(upload).resolves.toEqual({ id: 'attachment-1' });
});

test('an aborted upload is reported as cancelled', async () => {
    stubApi(() => createDeferred().promise);
    const controller = new AbortController();
    const upload = uploadFile('/tasks/1/attachments', new FormData(), { signal: controller.signal });

    controller.abort();

    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
});

test('a download opens with its bytes, name and type', async () => {
    const bytes = new Uint8Array([1, 2, 3]);
    stubApi(() => ({ body: bytes.buffer }));
    await openRemoteFile('/attachments/1/content', FILE_DETAILS);
    expect(openFile).toHaveBeenCalledWith({ bytes, ...FILE_DETAILS });
});

test("a refused download reports the server's message", async () => {
    const { status, body } = createErrorResponse(404, 'This file was removed.');
    stubApi(() => ({ status, body: new TextEncoder().encode(JSON.stringify(body)) }));
    await expect(openRemoteFile('/attachments/1/content', FILE_DETAILS)).rejects.toThrow('This file was removed.');
});
