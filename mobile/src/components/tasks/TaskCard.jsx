import { StyleSheet } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { useStepsDoneCount } from '../../hooks/useStepTicks';
import { getRowProgress } from '../../utils/taskFormat';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { StatusChip } from '../StatusChip';
import { Text } from '../Text';
import { AssigneeLine } from './AssigneeLine';
import { TaskTitle } from './TaskTitle';

/** A list row for `task`, an item of GET /tasks. It is one button, whose accessible name starts with the title. */
export function TaskCard({ task, selected, onPress }) {
    const stepsDone = useStepsDoneCount(task);
    const progress = getRowProgress({ ...task, stepsDone });
    return (
        <Card gap="sm" selected={selected} onPress={onPress}>
            <TaskTitle task={task}>
                <StatusChip status={task.status} />
            </TaskTitle>
            <AssigneeLine task={task} />
            {progress && (
                <Row>
                    <ProgressBar
                        progress={progress.fraction}
                        color={task.status === 'approved' ? colors.successLight : colors.primary}
                        style={styles.progressBar}
                    />
                    <Text variant="caption">{progress.label}</Text>
                </Row>
            )}
            {task.flagged && (
                <Row gap="xs">
                    <Icon name="alert-triangle" size={13} color={tones.warning.text} />
                    <Text variant="captionStrong" color={tones.warning.text}>
                        Needs attention
                    </Text>
                </Row>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    progressBar: { flex: 1 },
});
