import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Avatar } from '../Avatar';
import { Row } from '../Row';
import { Text } from '../Text';
import { DeadlineLabel } from './DeadlineBadge';

/** A task's assignees, with an optional `caption` below their names, and its deadline at the end of the line. */
export function AssigneeLine({ task, caption }) {
    const [firstAssignee, ...otherAssignees] = task.assignees;
    return (
        <Row wrap justify="space-between">
            <Row style={styles.assignees}>
                <Avatar name={firstAssignee.fullName} size={caption ? 34 : 26} />
                <View style={styles.labels}>
                    <Row gap="xs">
                        <Text variant="label" weight="regular" numberOfLines={1} style={styles.name}>
                            {firstAssignee.fullName}
                        </Text>
                        {otherAssignees.length > 0 && (
                            <Text variant="label" color={colors.textMuted}>
                                +{otherAssignees.length}
                            </Text>
                        )}
                    </Row>
                    {Boolean(caption) && <Text variant="caption">{caption}</Text>}
                </View>
            </Row>
            <DeadlineLabel task={task} />
        </Row>
    );
}

const styles = StyleSheet.create({
    // With less room than flexBasis, as under large system text, the deadline wraps to its own line.
    assignees: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
    labels: { flex: 1 },
    name: { flexShrink: 1 },
});
