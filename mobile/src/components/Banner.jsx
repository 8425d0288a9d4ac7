import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted callout. `children`, such as buttons, go below the text. */
export function Banner({ tone = 'info', icon, title, message, children, style, ...viewProps }) {
    const palette = tones[tone];
    const toneStyle = { backgroundColor: palette.tint, borderColor: palette.border };
    return (
        <View style={[styles.banner, toneStyle, style]} {...viewProps}>
            <View style={styles.row}>
                {icon && <Icon name={icon} size={18} color={palette.text} />}
                <View style={styles.labels}>
                    {Boolean(title) && (
                        <Text variant="label" color={palette.text}>
                            {title}
                        </Text>
                    )}
                    {Boolean(message) && (
                        <Text variant="label" weight="regular" color={palette.text}>
                            {message}
                        </Text>
                    )}
                </View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.banner,
        borderWidth: 1,
    },
    row: { flexDirection: 'row', gap: spacing.sm },
    labels: { flex: 1 },
});
