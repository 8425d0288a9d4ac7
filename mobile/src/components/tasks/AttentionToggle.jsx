import { StyleSheet } from 'react-native';
import { layout, radii, spacing, tones } from '../../constants/theme';
import { useTaskCounts } from '../../hooks/useTaskList';
import { formatCount } from '../../utils/format';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const { background, border, text } = tones.warning;

/** Enters and leaves the list of flagged tasks. It is hidden while there are none to show. */
export function AttentionToggle({ isActive, onPress }) {
    const taskCount = useTaskCounts('attention').data?.total ?? 0;
    if (taskCount === 0 && !isActive) {
        return null;
    }
    const countLabel = formatCount(taskCount, 'task');

    return (
        <Touchable
            aria-label={isActive ? 'Close Needs attention' : `Needs attention: ${countLabel}`}
            onPress={onPress}
            style={[styles.toggle, isActive && styles.activeToggle]}
        >
            <Icon name="alert-triangle" size={18} color={text} />
            <Text variant="bodyStrong" color={text} style={styles.title}>
                Needs attention
            </Text>
            <Text variant="label" weight="regular" color={text}>
                {countLabel}
            </Text>
            <Icon name={isActive ? 'x' : 'chevron-right'} size={18} color={text} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: {
        minHeight: layout.controlHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 14,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: border,
        backgroundColor: background,
    },
    activeToggle: { borderColor: text },
    title: { flex: 1 },
});
