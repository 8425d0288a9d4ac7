import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { SELECTED_PROP } from '../constants/accessibility';
import { colors, radii, spacing } from '../constants/theme';
import { formatNumber } from '../utils/format';
import { triggerHaptic } from '../utils/haptics';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.15;
// From five digits on, a number in the headline size is wider than its cell on a small phone.
const MIN_LONG_COUNT = 10_000;

function CountCell({ label, count, color = colors.brand, variant, isSelected, onPress }) {
    return (
        <Touchable
            aria-label={count === undefined ? label : `${label}: ${count}`}
            {...{ [SELECTED_PROP]: isSelected }}
            onPress={onPress}
            style={[styles.cell, isSelected && styles.selectedCell]}
        >
            <Text variant={variant} weight="bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {count === undefined ? '–' : formatNumber(count)}
            </Text>
            <Text
                variant="caption"
                color={isSelected ? colors.brand : colors.textMuted}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
                {label}
            </Text>
        </Touchable>
    );
}

/** A row of numbers that act as filters. Each item is `{ value, label, count, color?, isSelected }`. */
export function CountStrip({ label, items, onSelect }) {
    const variant = items.some(({ count }) => count >= MIN_LONG_COUNT) ? 'heading' : 'headline';

    function selectItem(value) {
        triggerHaptic('selection');
        onSelect(value);
    }

    return (
        <Card role="group" aria-label={label} style={styles.strip}>
            {items.map(({ value, ...cellProps }, index) => (
                <Fragment key={cellProps.label}>
                    {index > 0 && <View style={styles.separator} />}
                    <CountCell {...cellProps} variant={variant} onPress={() => selectItem(value)} />
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: 0, padding: spacing.xs },
    cell: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.banner },
    selectedCell: { backgroundColor: colors.primaryTint },
    separator: { width: 1, marginVertical: spacing.md, backgroundColor: colors.line },
});
