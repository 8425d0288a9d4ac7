import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { Touchable } from './Touchable';

// ARIA does not allow aria-selected on a button, and React Native has no aria-current.
const SELECTED_PROPS = Platform.select({ web: { 'aria-current': true }, default: { 'aria-selected': true } });

/** A white surface whose children are `gap` (a key of `spacing`) apart. With `onPress` it is a button. */
export function Card({ onPress, selected = false, gap = 'md', style, ...viewProps }) {
    const cardStyle = [styles.card, { gap: spacing[gap] }, selected && styles.selected, style];
    if (!onPress) {
        return <View style={cardStyle} {...viewProps} />;
    }
    return <Touchable onPress={onPress} style={cardStyle} {...(selected && SELECTED_PROPS)} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: {
        ...shadows.card,
        padding: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.surfaceMuted,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primaryLight, boxShadow: `0 0 0 1px ${colors.primaryLight}` },
});
