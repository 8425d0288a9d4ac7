import { describeFlag } from '@countersign/domain/tasks/flags.js';

import { Banner } from '../Banner';
import { ReplaceApproverButton, ReplaceAssigneeButton } from './ReplaceButtons';

/** Says why the task is flagged, and offers each replacement that the signed-in user may make. */
export function AttentionBanner({ task }) {
    const flaggedUserIds = task.flags.map(({ userId }) => userId);
    const flaggedAssigneeIds = task.assigneeIds.filter((userId) => !task.people[userId].active);
    const flaggedStages = task.stages.filter(({ approverId }) => flaggedUserIds.includes(approverId));

    return (
        <Banner
            role="group"
            aria-label="Needs attention"
            tone="warning"
            icon="alert-triangle"
            title="Needs attention"
            message={task.flags.map((flag) => describeFlag(task, flag)).join('\n')}
        >
            {flaggedAssigneeIds.map((assigneeId) => (
                <ReplaceAssigneeButton key={assigneeId} task={task} assigneeId={assigneeId} />
            ))}
            {flaggedStages.map((stage) => (
                <ReplaceApproverButton key={stage.id} task={task} stage={stage} />
            ))}
        </Banner>
    );
}
