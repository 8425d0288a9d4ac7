import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** The first line of a task's card: its title, a flag for high priority, and `children` (a chip) at the end. */
export function TaskTitle({ task, children }) {
    const isCompact = useIsCompact();
    const isCancelled = task.status === 'cancelled';
    return (
        <Row align="flex-start" justify="space-between" wrap={isCompact}>
            <Row gap="xs" align="flex-start" style={styles.titleRow}>
                <Text
                    variant="heading"
                    color={isCancelled ? colors.textMuted : colors.text}
                    numberOfLines={3}
                    style={styles.title}
                >
                    {task.title}
                </Text>
                {task.priority === 'high' && (
                    <Icon name="flag" size={14} color={colors.danger} label="High priority" style={styles.flag} />
                )}
            </Row>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexShrink: 1 },
    title: { flexShrink: 1, minWidth: 0 },
    flag: { marginTop: 4 },
});
