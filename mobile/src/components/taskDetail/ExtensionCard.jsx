import { getExtensionDeciderId } from '@countersign/domain/tasks/access.js';
import { checkDecideExtension } from '@countersign/domain/tasks/guards.js';

import { decideExtension } from '../../api/taskActions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { getPersonName } from '../../utils/chainFormat';
import { showToast } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { OfflineHint } from '../OfflineHint';
import { RetryBanner } from '../RetryBanner';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';
import { Quote } from './Quote';

function ExtensionDecision({ task }) {
    const isOnline = useIsOnline();
    const { formatDateTime } = useDateFormat();
    const mutation = useTaskMutation(decideExtension, {
        hasRetryBanner: true,
        onSuccess: ({ deadline }, { decision }) =>
            showToast(`The deadline ${decision === 'granted' ? 'is now' : 'stays'} ${formatDateTime(deadline)}.`),
    });

    const getButtonProps = (decision) => ({
        loading: mutation.isPending && mutation.variables.decision === decision,
        disabled: !isOnline || mutation.isPending,
        onPress: () => mutation.mutate({ taskId: task.id, requestId: task.extensionRequest.id, decision }),
    });

    return (
        <>
            <RetryBanner mutation={mutation} />
            <OfflineHint action="answer" />
            <ButtonRow>
                <Button variant="secondary" label="Decline" {...getButtonProps('declined')} />
                <Button label="Grant" {...getButtonProps('granted')} />
            </ButtonRow>
        </>
    );
}

/** The task's open request for more time. */
export function ExtensionCard({ task }) {
    const user = useCurrentUser();
    const { formatDateTime } = useDateFormat();
    const { requestedBy, deadline, reason } = task.extensionRequest;

    return (
        <SectionCard icon="clock" title="More time requested">
            <Text>
                {`${getPersonName(task, requestedBy, user)} asked to move the deadline to `}
                <Text variant="bodyStrong">{formatDateTime(deadline)}</Text>.
            </Text>
            <Quote text={reason} />
            {checkDecideExtension(task, user) ? (
                <Text variant="caption">{`Waiting for ${task.people[getExtensionDeciderId(task)].fullName} to answer`}</Text>
            ) : (
                <ExtensionDecision task={task} />
            )}
        </SectionCard>
    );
}
