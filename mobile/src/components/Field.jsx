import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useIosAnnouncement } from '../hooks/useIosAnnouncement';
import { Text } from './Text';

/** Puts `label` above a control, and `error` (or else `hint`) below it. */
export function Field({ label, error, hint, children, style }) {
    useIosAnnouncement(error);

    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && (
                <Text variant="label" color={colors.textSecondary}>
                    {label}
                </Text>
            )}
            {children}
            {Boolean(error) && (
                <Text variant="caption" color={colors.danger} role="alert" aria-live="polite">
                    {error}
                </Text>
            )}
            {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 5 },
});
