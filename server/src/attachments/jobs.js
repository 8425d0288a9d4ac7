// Longer than any request may last, so that no server is still writing the file.
const ABANDONED_UPLOAD_AGE_MS = 2 * 60 * 60 * 1000;

export async function deleteFiles({ storage }, { storageKeys }) {
    for (const storageKey of storageKeys) {
        await storage.removeFile(storageKey);
    }
}

/** Finishes the uploads that a crash or a lost database connection left pending. */
export async function finishAbandonedUploads({ storage, models, getNow }) {
    const cutoffTimeMs = Date.parse(getNow()) - ABANDONED_UPLOAD_AGE_MS;
    const uploads = await storage.listPendingUploads();
    for (const upload of uploads.filter(({ startTimeMs }) => startTimeMs < cutoffTimeMs)) {
        const recordCount = await models.Attachment.count({ where: { storageKey: upload.storageKey } });
        await storage.finishUpload(upload, { isReferenced: recordCount > 0 });
    }
}
