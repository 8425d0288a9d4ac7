import { getActiveRejection, getCurrentStage } from '@countersign/domain/tasks/state.js';

import { useDateFormat } from '../../hooks/useDateFormat';
import { useCurrentUser } from '../../hooks/useSession';
import { getPersonName } from '../../utils/chainFormat';
import { Banner } from '../Banner';

function ReviewBanner({ task, stage }) {
    const user = useCurrentUser();
    if (stage.approverId !== user.id) {
        return <Banner icon="clock" title={`With ${task.people[stage.approverId].fullName} for approval`} />;
    }
    const lastRejection = task.decisions.findLast(({ decision }) => decision === 'rejected');
    if (!lastRejection) {
        return null;
    }
    const message = `${getPersonName(task, lastRejection.approverId, user)} sent it back with: “${lastRejection.comment}”`;
    return <Banner icon="rotate-ccw" title={`Resubmitted, round ${task.round}`} message={message} />;
}

/** Heads the task with what its status means: the reason for a rework, who is reviewing, or how it ended. */
export function StatusBanner({ task }) {
    const { formatDateTime } = useDateFormat();
    const rejection = getActiveRejection(task);
    const currentStage = getCurrentStage(task);

    if (rejection) {
        const title = `Rejected by ${task.people[rejection.approverId].fullName}, round ${rejection.round}`;
        return <Banner role="group" aria-label="Rejection" tone="danger" title={title} message={rejection.comment} />;
    }
    if (currentStage) {
        return <ReviewBanner task={task} stage={currentStage} />;
    }
    if (task.status === 'approved') {
        return (
            <Banner tone="success" icon="check-circle" title={`Signed off on ${formatDateTime(task.completedAt)}`} />
        );
    }
    if (task.status === 'cancelled') {
        const { actorId, at } = task.activity.find(({ action }) => action === 'cancelled');
        return (
            <Banner
                tone="muted"
                icon="slash"
                title={`Cancelled by ${task.people[actorId].fullName}`}
                message={formatDateTime(at)}
            />
        );
    }
    return null;
}
