import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../constants/theme';

/** The bordered box shared by text, select and date fields. */
export function InputFrame({ focused, invalid, disabled, children }) {
    return (
        <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid, disabled && styles.disabled]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        minHeight: layout.controlHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primaryLight, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
    invalid: { borderColor: colors.danger },
    disabled: { backgroundColor: colors.page },
});
