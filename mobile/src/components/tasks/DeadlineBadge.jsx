import { isOpen, isOverdue } from '@countersign/domain/tasks/state.js';
import { millisecondsInWeek } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { formatTimeToDeadline } from '../../utils/taskFormat';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

function CountdownChip({ task, now }) {
    const label = formatTimeToDeadline(task.deadline, now);
    if (isOverdue(task, now)) {
        return <Chip tone="overdue" icon="alert-circle" label={label} />;
    }
    const isDueSoon = new Date(task.deadline) - now < millisecondsInWeek;
    return <Chip tone={isDueSoon ? 'warning' : 'muted'} label={label} />;
}

/** "4 days left" or "2 days overdue", updated as time passes. Renders nothing for a closed task. */
export function DeadlineBadge({ task }) {
    const now = useNow(task.deadline);
    return isOpen(task) ? <CountdownChip task={task} now={now} /> : null;
}

/** The deadline of a list row: its date, or the red badge from the moment that the task is overdue. */
export function DeadlineLabel({ task }) {
    const now = useNow(task.deadline);
    const { formatDeadline } = useDateFormat();

    if (isOverdue(task, now)) {
        return <CountdownChip task={task} now={now} />;
    }
    return (
        <Row gap="xs" style={styles.date}>
            <Icon name="clock" size={13} label="Due" />
            <Text variant="caption">{formatDeadline(task.deadline)}</Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    date: { minHeight: 24 },
});
