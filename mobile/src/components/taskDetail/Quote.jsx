import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { Text } from '../Text';

/** Text that a user wrote: a comment or a reason. */
export function Quote({ text, style }) {
    return (
        <View style={[styles.quote, style]}>
            <Text selectable variant="label" weight="regular">
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    quote: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
        borderTopLeftRadius: spacing.xs,
        backgroundColor: colors.surfaceMuted,
    },
});
