import { useMutation } from '@tanstack/react-query';

import { isRetryableError } from '../api/ApiError';
import { openAttachment } from '../api/attachments';
import { showToast } from '../utils/feedback';

/** Downloads `attachment` and hands it to the device's viewer. */
export function useOpenAttachment(attachment) {
    const mutation = useMutation({
        mutationFn: openAttachment,
        onError(error, failedAttachment) {
            const retryAction = { label: 'Retry', onPress: () => mutation.mutate(failedAttachment) };
            showToast(error.message, { action: isRetryableError(error) ? retryAction : undefined });
        },
    });
    return { openFile: () => mutation.mutate(attachment), isOpening: mutation.isPending };
}
