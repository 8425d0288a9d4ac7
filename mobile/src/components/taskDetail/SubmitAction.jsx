import { checkSubmit } from '@countersign/domain/tasks/guards.js';
import { countRemainingSteps, getCurrentStage, isNewSinceLastRound } from '@countersign/domain/tasks/state.js';

import { submitTask } from '../../api/taskActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { useHasActiveUploads } from '../../hooks/useUploads';
import { confirmAction, showSuccess, showToast } from '../../utils/feedback';
import { formatCount } from '../../utils/format';
import { triggerHaptic } from '../../utils/haptics';
import { Button } from '../Button';
import { OfflineHint } from '../OfflineHint';
import { RetryBanner } from '../RetryBanner';
import { Text } from '../Text';

const UPLOAD_REFUSAL = { message: 'Wait for the upload to finish before you submit.' };

const UNCHANGED_RESULTS_CONFIRMATION = {
    title: 'Submit without a new file?',
    message: 'No result has been uploaded since the task was rejected.',
    confirmLabel: 'Submit',
    cancelLabel: 'Not yet',
};

function isMissingNewResult(task) {
    return (
        task.round > 1 && !task.attachments.some((file) => file.kind === 'result' && isNewSinceLastRound(task, file))
    );
}

function getHint(task, refusal) {
    const remainingCount = countRemainingSteps(task);
    if (remainingCount > 0) {
        return `${formatCount(remainingCount, 'step')} left before you can submit`;
    }
    return refusal?.message ?? `Ready for ${task.people[task.stages[0].approverId].fullName} to review`;
}

function announceSubmission(task) {
    showSuccess('Submitted for approval', `${task.people[getCurrentStage(task).approverId].fullName} decides first.`);
}

export function SubmitAction({ task }) {
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const hasActiveUploads = useHasActiveUploads(task.id);
    const mutation = useTaskMutation(submitTask, { hasRetryBanner: true, onSuccess: announceSubmission });
    const refusal = hasActiveUploads ? UPLOAD_REFUSAL : checkSubmit(task, user);

    async function handlePress() {
        if (refusal) {
            triggerHaptic('error');
            showToast(refusal.message);
        } else if (!isMissingNewResult(task) || (await confirmAction(UNCHANGED_RESULTS_CONFIRMATION))) {
            mutation.mutate({ taskId: task.id, version: task.version });
        }
    }

    return (
        <>
            <RetryBanner mutation={mutation} onRetry={handlePress} />
            <OfflineHint action="submit" />
            {isOnline && (
                <Text variant="caption" align="center">
                    {getHint(task, refusal)}
                </Text>
            )}
            <Button
                label="Submit for approval"
                icon="send"
                loading={mutation.isPending}
                disabled={!isOnline}
                onPress={handlePress}
            />
        </>
    );
}
