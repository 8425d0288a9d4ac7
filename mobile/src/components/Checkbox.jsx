import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, layout, opacities, spacing } from '../constants/theme';
import { triggerHaptic } from '../utils/haptics';
import { createSpaceKeyHandler } from '../utils/spaceKey';
import { Text } from './Text';

/** A checkbox row. The whole row is the control, so the box inside is inert. */
export function Checkbox({ label, description, value, onChange, left, right, disabled = false }) {
    function toggleValue() {
        triggerHaptic('selection');
        onChange(!value);
    }

    return (
        <Pressable
            role="checkbox"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={description}
            disabled={disabled}
            onPress={toggleValue}
            onKeyDown={disabled ? undefined : createSpaceKeyHandler(toggleValue)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
            <View
                aria-hidden
                inert
                style={[styles.box, value && styles.checkedBox, disabled && !value && styles.disabled]}
            >
                <ExpoCheckbox value={value} color={colors.transparent} style={styles.mark} />
            </View>
            {left}
            <View style={styles.labels}>
                <Text>{label}</Text>
                {Boolean(description) && <Text variant="caption">{description}</Text>}
            </View>
            {right}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
    box: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        marginLeft: spacing.xs,
        borderRadius: 7,
        borderWidth: 2,
        borderColor: colors.control,
        pointerEvents: 'none',
    },
    checkedBox: { borderColor: colors.success, backgroundColor: colors.success },
    mark: { width: 16, height: 16, borderWidth: 0 },
    labels: { flex: 1 },
});
