import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

export function Fab({ label, onPress, icon = 'plus', disabled }) {
    const bottom = useBottomInset() + spacing.lg;
    return (
        <View style={[styles.backing, { bottom }]}>
            <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.fab}>
                <Icon name={icon} size={26} color={colors.textInverse} />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    // Keeps the rows below from showing through a pressed or disabled button.
    backing: { position: 'absolute', right: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.surface },
    fab: {
        ...shadows.primary,
        width: FAB_SIZE,
        height: FAB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
});
