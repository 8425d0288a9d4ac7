import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

export function Fab({ label, onPress, icon = 'plus', disabled }) {
    const bottom = useBottomInset() + spacing.lg;
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={[styles.fab, { bottom }]}>
            <Icon name={icon} size={26} color={colors.textInverse} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    fab: {
        ...shadows.primary,
        position: 'absolute',
        right: spacing.xl,
        width: FAB_SIZE,
        height: FAB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
});
