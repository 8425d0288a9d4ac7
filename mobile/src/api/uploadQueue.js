import { checkPickedFile } from '@countersign/domain/attachments/guards.js';
import { DomainError } from '@countersign/domain/errors.js';
import { create } from 'zustand';

import { showToast } from '../utils/feedback';
import { createRandomId } from '../utils/randomId';
import { uploadAttachment } from './attachments';
import { subscribeToUserChange } from './sessionStore';

/**
 * `uploads` holds the unfinished `{ id, taskId, kind, file, status, progress, error }` records, where `status` is
 * 'queued', 'sending' or 'failed'. They are kept outside React, so that an upload continues when its screen closes.
 */
export const useUploadStore = create(() => ({ uploads: [] }));

let activeTransfer = null;

function getUploads() {
    return useUploadStore.getState().uploads;
}

function updateUpload(uploadId, changes) {
    const uploads = getUploads().map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload));
    useUploadStore.setState({ uploads });
}

/** Removes the upload from the queue, and aborts its request if it is being sent. */
export function removeUpload(uploadId) {
    useUploadStore.setState({ uploads: getUploads().filter(({ id }) => id !== uploadId) });
    if (activeTransfer?.uploadId === uploadId) {
        activeTransfer.controller.abort();
    }
}

async function sendUpload(upload, signal) {
    updateUpload(upload.id, { status: 'sending' });
    try {
        const onProgress = (progress) => updateUpload(upload.id, { progress });
        // The key is the same for every attempt, so a retry after a lost response stores no second copy.
        await uploadAttachment(upload, { idempotencyKey: upload.id, signal, onProgress });
        removeUpload(upload.id);
    } catch (error) {
        if (!signal.aborted) {
            updateUpload(upload.id, { status: 'failed', error });
            showToast(`“${upload.file.fileName}” wasn't uploaded.`);
        }
    }
}

/** Sends one upload at a time: a request that waits for a free connection makes no progress, and would time out. */
async function sendNextUpload() {
    const upload = getUploads().find(({ status }) => status === 'queued');
    if (activeTransfer || !upload) {
        return;
    }
    activeTransfer = { uploadId: upload.id, controller: new AbortController() };
    await sendUpload(upload, activeTransfer.controller.signal);
    activeTransfer = null;
    sendNextUpload();
}

/** Queues `file`, or lists it as failed without sending it if its size or type is not allowed. */
export function enqueueUpload({ taskId, kind, file }) {
    const refusal = checkPickedFile(file);
    const state = refusal ? { status: 'failed', error: new DomainError(refusal) } : { status: 'queued', error: null };
    const upload = { id: createRandomId(), taskId, kind, file, progress: 0, ...state };
    useUploadStore.setState({ uploads: [...getUploads(), upload] });
    sendNextUpload();
}

export function retryUpload(uploadId) {
    updateUpload(uploadId, { status: 'queued', progress: 0, error: null });
    sendNextUpload();
}

// One user's files must never be sent with the next user's token.
subscribeToUserChange(() => getUploads().forEach(({ id }) => removeUpload(id)));
