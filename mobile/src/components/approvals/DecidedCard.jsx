import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { StatusChip } from '../StatusChip';
import { AssigneeLine } from '../tasks/AssigneeLine';
import { TaskTitle } from '../tasks/TaskTitle';
import { Text } from '../Text';

const DECISION_STYLES = {
    approved: { verb: 'approved', icon: 'check', tone: 'success' },
    rejected: { verb: 'rejected', icon: 'x', tone: 'danger' },
};

/** A row of the decided scope: the task as it stands now, and the user's latest decision on it. */
export function DecidedCard({ task, selected, onPress }) {
    const { formatTimestamp } = useDateFormat();
    const { decision, stageOrder, round, decidedAt, comment, coveringForId } = task.ownDecision;
    const { verb, icon, tone } = DECISION_STYLES[decision];
    const details = [formatTimestamp(decidedAt), task.round > 1 && `round ${round}`, coveringForId && 'as deputy'];

    return (
        <Card gap="sm" selected={selected} onPress={onPress}>
            <TaskTitle task={task}>
                <StatusChip status={task.status} />
            </TaskTitle>
            <AssigneeLine task={task} />
            <Divider />
            <Row align="flex-start">
                <IconTile icon={icon} tone={tone} size={26} />
                <View style={styles.decision}>
                    <Row wrap justify="space-between" style={styles.summary}>
                        <Text variant="label">
                            You {verb} stage {stageOrder}
                        </Text>
                        <Text variant="caption">{details.filter(Boolean).join(', ')}</Text>
                    </Row>
                    {Boolean(comment) && (
                        <Text variant="label" weight="regular" color={colors.textSecondary} numberOfLines={2}>
                            “{comment}”
                        </Text>
                    )}
                </View>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    decision: { flex: 1, paddingTop: 3 },
    summary: { rowGap: 0 },
});
