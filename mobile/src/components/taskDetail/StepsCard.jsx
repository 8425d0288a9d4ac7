import { checkStart, checkTick } from '@countersign/domain/tasks/guards.js';
import { countRemainingSteps } from '@countersign/domain/tasks/state.js';

import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { getPersonName } from '../../utils/chainFormat';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';

export function StepsCard({ task, onStepChange }) {
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const { formatTimestamp } = useDateFormat();
    const remainingCount = countRemainingSteps(task);
    const isQueued = (step) => Boolean(step.isUnsent) && !isOnline;

    function describeStep(step) {
        if (isQueued(step)) {
            return 'Will be sent when you are back online';
        }
        if (!step.done) {
            return undefined;
        }
        return `${getPersonName(task, step.doneBy, user)}, ${formatTimestamp(step.doneAt, { lowercase: true })}`;
    }

    return (
        <SectionCard
            icon="list"
            title="Steps"
            caption={`${task.steps.length - remainingCount} of ${task.steps.length}`}
            gap="sm"
        >
            {task.steps.map((step) => (
                <Checkbox
                    key={step.id}
                    label={step.text}
                    description={describeStep(step)}
                    value={step.done}
                    disabled={Boolean(checkTick(task, user))}
                    onChange={(done) => onStepChange(step, done)}
                    right={isQueued(step) && <Icon name="cloud-off" size={16} />}
                />
            ))}
            {remainingCount > 0 && !checkStart(task, user) && (
                <Text variant="caption">Start the task to tick off its steps.</Text>
            )}
        </SectionCard>
    );
}
