import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, gradients, layout, radii, spacing } from '../constants/theme';
import { triggerHaptic } from '../utils/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_STYLES = {
    primary: { color: colors.textInverse, variant: 'heading' },
    success: { color: colors.textInverse, variant: 'heading' },
    destructive: { color: colors.textInverse, variant: 'heading' },
    danger: { color: colors.danger, variant: 'heading' },
    secondary: { color: colors.brand, variant: 'heading' },
    dashed: { color: colors.brand, variant: 'bodyStrong' },
    text: { color: colors.brand, variant: 'bodyStrong' },
};

export function Button({ label, onPress, variant = 'primary', icon, loading, disabled, style, ...touchableProps }) {
    const labelStyle = LABEL_STYLES[variant];

    function handlePress() {
        triggerHaptic('impact');
        onPress();
    }

    return (
        <Touchable
            aria-label={label}
            aria-busy={loading}
            disabled={Boolean(disabled || loading)}
            onPress={handlePress}
            style={[styles.button, styles[variant], style]}
            {...touchableProps}
        >
            {variant === 'primary' && (
                <LinearGradient
                    colors={gradients.primary}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {loading && <ActivityIndicator aria-hidden color={labelStyle.color} />}
            {icon && !loading && <Icon name={icon} size={18} color={labelStyle.color} />}
            <Text {...labelStyle} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: layout.controlHeight,
        minWidth: layout.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
        overflow: 'hidden',
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.brand },
    success: { backgroundColor: colors.success },
    destructive: { backgroundColor: colors.danger },
    danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.dangerLine },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
    dashed: {
        backgroundColor: colors.primaryTint,
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: colors.primaryLight,
    },
    text: { minHeight: layout.touchTarget, gap: spacing.xs, paddingHorizontal: 0 },
});
