import { useShallow } from 'zustand/react/shallow';

import { useUploadStore } from '../api/uploadQueue';

/** The queued, running and failed uploads of one task. */
export function useUploads(taskId) {
    return useUploadStore(useShallow(({ uploads }) => uploads.filter((upload) => upload.taskId === taskId)));
}

export function useHasActiveUploads(taskId) {
    return useUploadStore(({ uploads }) =>
        uploads.some((upload) => upload.taskId === taskId && upload.status !== 'failed'),
    );
}
