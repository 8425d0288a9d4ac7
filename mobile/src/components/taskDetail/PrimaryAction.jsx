import { checkDecide, checkStart, checkTick } from '@countersign/domain/tasks/guards.js';
import { getCurrentStage } from '@countersign/domain/tasks/state.js';

import { startTask } from '../../api/taskActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { Button } from '../Button';
import { OfflineHint } from '../OfflineHint';
import { RetryBanner } from '../RetryBanner';
import { DecisionButtons } from './DecisionButtons';
import { SubmitAction } from './SubmitAction';

function StartAction({ task }) {
    const isOnline = useIsOnline();
    const mutation = useTaskMutation(startTask, { hasRetryBanner: true });
    const appearance =
        task.status === 'rejected' ? { label: 'Start again', icon: 'rotate-ccw' } : { label: 'Start', icon: 'play' };
    return (
        <>
            <RetryBanner mutation={mutation} />
            <OfflineHint action="start this task" />
            <Button
                {...appearance}
                loading={mutation.isPending}
                disabled={!isOnline}
                onPress={() => mutation.mutate({ taskId: task.id, version: task.version })}
            />
        </>
    );
}

function DecideAction({ task }) {
    return (
        <>
            <OfflineHint action="approve or reject" />
            <DecisionButtons
                taskId={task.id}
                stageId={getCurrentStage(task).id}
                version={task.version}
                title={task.title}
            />
        </>
    );
}

/** The buttons for the next move of `user`, or null if the next move is someone else's. */
export function renderPrimaryAction(task, user) {
    if (!checkStart(task, user)) return <StartAction task={task} />;
    // Submit is offered throughout the work, and says what is missing when it is pressed too early.
    if (!checkTick(task, user)) return <SubmitAction task={task} />;
    return checkDecide(task, user) ? null : <DecideAction task={task} />;
}
