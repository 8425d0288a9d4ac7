import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../constants/theme';
import { Icon } from './Icon';

const DEFAULT_PALETTE = { background: colors.primaryTint, text: colors.brand };

/** A decorative icon on a tinted circle, or on a rounded square if `square`. */
export function IconTile({ icon, tone, size = 32, square = false }) {
    const palette = tones[tone] ?? DEFAULT_PALETTE;
    const borderRadius = square ? size / 4 : radii.pill;
    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: palette.background }]}>
            <Icon name={icon} size={Math.round(size * 0.48)} color={palette.text} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
