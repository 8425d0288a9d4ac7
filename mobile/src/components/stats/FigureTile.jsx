import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A tinted button with a formatted `value` above its `label`. Tiles in a Row share its width equally. */
export function FigureTile({ label, value, icon, tone, variant = 'title', onPress }) {
    const palette = tones[tone];
    return (
        <Touchable
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            style={[styles.tile, { backgroundColor: palette.background }]}
        >
            <Row gap="xs">
                <Text variant={variant} color={palette.text} maxFontSizeMultiplier={1.4} style={styles.value}>
                    {value}
                </Text>
                {icon && <Icon name={icon} size={18} color={palette.text} />}
            </Row>
            <Text variant="caption" color={palette.text} maxFontSizeMultiplier={1.6}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, justifyContent: 'space-between', padding: spacing.md, borderRadius: radii.banner },
    value: { flex: 1 },
});
