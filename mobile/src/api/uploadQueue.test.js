import { waitFor } from '@testing-library/react-native';

import { staffUser } from '../../test/users';
import { ApiError } from './ApiError';
import { uploadFile } from './files';
import { useSessionStore } from './sessionStore';
import { enqueueUpload, removeUpload, retryUpload, useUploadStore } from './uploadQueue';

jest.mock('./files', () => ({ uploadFile: jest.fn() }));

/** The calls of uploadFile, each with its options and the `resolve` and `reject` of its promise. */
let transfers;

function enqueueFile(fileName, overrides) {
    const formPart = { uri: 'file:///cache/1.pdf', name: fileName, type: 'application/pdf' };
    const file = { fileName, mimeType: 'application/pdf', sizeBytes: 1000, formPart, ...overrides };
    enqueueUpload({ taskId: 'task-1', kind: 'result', file });
}

function getUploads() {
    return useUploadStore.getState().uploads;
}

function waitForStatuses(expectedStatuses) {
    return waitFor(() => expect(getUploads().map(({ status }) => status)).toEqual(expectedStatuses));
}

beforeEach(() => {
    transfers = [];
    useSessionStore.setState({ status: 'signedIn', user: staffUser });
    uploadFile.mockImplementation(
        (_url, _form, options) =>
            new Promise((resolve, reject) => {
                transfers.push({ ...options, resolve, reject });
                options.signal.addEventListener('abort', () => reject(new ApiError({ code: 'cancelled' })));
            }),
    );
});

afterEach(() => useSessionStore.setState({ status: 'signedOut' }));

test('the name is sent as a field, because React Native percent-encodes the name of a part', () => {
    const append = jest.spyOn(FormData.prototype, 'append');

    enqueueFile('Отчёт № 5.pdf');

    expect(append.mock.calls).toEqual([
        ['kind', 'result'],
        ['fileName', 'Отчёт № 5.pdf'],
        ['file', { uri: 'file:///cache/1.pdf', name: 'Отчёт № 5.pdf', type: 'application/pdf' }],
    ]);
});

test('an oversized file fails without a request', () => {
    enqueueFile('scan.pdf', { sizeBytes: 25 * 1024 * 1024 });

    expect(getUploads()).toMatchObject([{ status: 'failed', error: { code: 'file_too_large' } }]);
    expect(transfers).toEqual([]);
});

test('files are sent one at a time', async () => {
    enqueueFile('first.pdf');
    enqueueFile('second.pdf');
    expect(transfers).toHaveLength(1);

    transfers[0].resolve({ id: 'attachment-1' });

    await waitFor(() => expect(transfers).toHaveLength(2));
});

test('a failed upload does not block the next', async () => {
    enqueueFile('first.pdf');
    enqueueFile('second.pdf');

    transfers[0].reject(new ApiError({ code: 'timeout' }));

    await waitForStatuses(['failed', 'sending']);
    expect(transfers).toHaveLength(2);
});

test('a retry repeats the idempotency key', async () => {
    enqueueFile('report.pdf');
    transfers[0].reject(new ApiError({ code: 'network' }));
    await waitForStatuses(['failed']);
    const [{ id }] = getUploads();

    retryUpload(id);

    expect(transfers.map(({ idempotencyKey }) => idempotencyKey)).toEqual([id, id]);
});

test('cancelling a queued upload does not abort the running one', () => {
    enqueueFile('first.pdf');
    enqueueFile('second.pdf');

    removeUpload(getUploads()[1].id);

    expect(transfers[0].signal.aborted).toBe(false);
});

test('signing out aborts the running upload and drops the queued ones', () => {
    enqueueFile('first.pdf');
    enqueueFile('second.pdf');

    useSessionStore.setState({ status: 'signedOut' });

    expect(transfers[0].signal.aborted).toBe(true);
    expect(getUploads()).toEqual([]);
});
