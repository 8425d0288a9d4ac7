import { useMutation } from '@tanstack/react-query';

import { isAccessError, isRetryableError } from '../api/ApiError';
import { invalidateAffectedQueries } from '../api/invalidation';
import { showToast } from '../utils/feedback';
import { applyServerErrors } from '../utils/formSubmission';
import { useIsMountedRef } from './useIsMountedRef';

/** True if the request was based on a state of the task that is no longer current. */
export function isStaleTaskError(error) {
    return error?.status === 409 || isAccessError(error);
}

/**
 * A write to a task. The variables of `mutate` must include `taskId`, so that a late response affects only that task.
 * A conflict reloads the task and shows a toast. Other errors are toasts too, unless the caller is still mounted and
 * shows them itself: refusals in its react-hook-form `form`, and retryable errors if it `hasRetryBanner`.
 */
export function useTaskMutation(mutationFn, { onSuccess, form, hasRetryBanner = false } = {}) {
    const isMountedRef = useIsMountedRef();

    const mutation = useMutation({
        mutationFn,
        onSuccess,
        onError(error, variables) {
            if (isStaleTaskError(error)) {
                invalidateAffectedQueries('task', variables.taskId);
                showToast(error.status === 409 ? `${error.message} The task has been reloaded.` : error.message);
            } else if (isRetryableError(error)) {
                if (!hasRetryBanner || !isMountedRef.current) {
                    showToast(error.message, { action: { label: 'Retry', onPress: () => mutation.mutate(variables) } });
                }
            } else if (form && isMountedRef.current) {
                applyServerErrors(form, error);
            } else {
                showToast(error.message);
            }
        },
    });
    return mutation;
}
