import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** An icon, a title and a hint. `action` holds the props of an optional Button. `compact` suits a Card. */
export function EmptyState({ icon = 'inbox', tone = 'info', title, hint, action, compact = false }) {
    return (
        <View style={[styles.container, compact && styles.compact]}>
            <IconTile icon={icon} tone={tone} size={compact ? 48 : 72} />
            <Text
                variant={compact ? 'heading' : 'subtitle'}
                role="heading"
                aria-level={2}
                align="center"
                style={styles.title}
            >
                {title}
            </Text>
            {Boolean(hint) && (
                <Text color={colors.textMuted} align="center" style={styles.hint}>
                    {hint}
                </Text>
            )}
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: 56,
    },
    compact: { paddingHorizontal: 0, paddingVertical: spacing.lg },
    title: { marginTop: spacing.md },
    hint: { maxWidth: 320 },
    action: { minWidth: 160, marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
