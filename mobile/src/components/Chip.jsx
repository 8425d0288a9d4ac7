import { StyleSheet, View } from 'react-native';
import { layout, radii, spacing, tones } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill in one of `tones`. With `onPress` it is a button with a 44 pt touch target. */
export function Chip({ label, tone = 'neutral', icon, trailingIcon, onPress, style, ...touchableProps }) {
    const palette = tones[tone];
    const pill = (
        <View style={[styles.pill, { backgroundColor: palette.background }, onPress ? styles.pressablePill : style]}>
            {icon && <Icon name={icon} size={12} color={palette.text} />}
            <Text variant="captionStrong" color={palette.text} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={13} color={palette.text} />}
        </View>
    );

    if (!onPress) {
        return pill;
    }
    return (
        <Touchable aria-label={label} onPress={onPress} style={[styles.touchTarget, style]} {...touchableProps}>
            {pill}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radii.pill,
    },
    pressablePill: { paddingHorizontal: spacing.md, paddingVertical: 7 },
    label: { flexShrink: 1 },
    touchTarget: {
        maxWidth: '100%',
        minWidth: layout.touchTarget,
        minHeight: layout.touchTarget,
        justifyContent: 'center',
    },
});
