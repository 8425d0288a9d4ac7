import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, layout, radii, shadows, spacing } from '../constants/theme';
import { triggerHaptic } from '../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COMPACT_WIDTH = 360;
const PALETTES = {
    header: { track: colors.headerTrack, text: colors.textInverse },
    surface: { track: colors.surfaceMuted, text: colors.textSecondary },
};

/** Tabs for `options` (`{ value, label }`). `variant` names the background: 'header' or 'surface'. */
export function SegmentedControl({ label, options, value, onChange, variant = 'header', disabled, style }) {
    const palette = PALETTES[variant];
    const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

    function selectOption(option) {
        triggerHaptic('selection');
        onChange(option.value);
    }

    return (
        <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: palette.track }, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        disabled={disabled}
                        onPress={() => selectOption(option)}
                        style={styles.segment}
                    >
                        <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                            <Text
                                variant={isCompact ? 'captionStrong' : 'label'}
                                weight={isSelected ? 'semibold' : 'medium'}
                                color={isSelected ? colors.brand : palette.text}
                                align="center"
                                maxFontSizeMultiplier={1.4}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { maxWidth: layout.formWidth, flexDirection: 'row', borderRadius: radii.pill },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: layout.touchTarget,
        minHeight: layout.touchTarget,
        padding: spacing.xs,
    },
    thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
    selectedThumb: { ...shadows.card, backgroundColor: colors.surface },
});
