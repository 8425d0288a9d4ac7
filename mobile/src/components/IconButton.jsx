import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radii } from '../constants/theme';
import { useDetailPane } from '../hooks/useDetailPane';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
    plain: colors.textMuted,
    tinted: colors.brand,
    outlined: colors.brand,
    header: colors.textInverse,
};

export function IconButton({ icon, label, variant = 'plain', color, badgeCount, loading, style, ...touchableProps }) {
    // The Header of a detail pane has no gradient, so a translucent white button would be invisible there.
    const { isBesideList } = useDetailPane();
    const appearance = variant === 'header' && isBesideList ? 'tinted' : variant;
    const iconColor = color ?? ICON_COLORS[appearance];

    return (
        <Touchable
            aria-label={label}
            aria-busy={loading}
            style={[styles.button, styles[appearance], style]}
            {...touchableProps}
        >
            {loading ? <ActivityIndicator aria-hidden color={iconColor} /> : <Icon name={icon} color={iconColor} />}
            <Badge count={badgeCount} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    tinted: { backgroundColor: colors.primaryTint },
    outlined: {
        width: layout.controlHeight,
        height: layout.controlHeight,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    header: { borderWidth: 1, borderColor: colors.headerButtonLine, backgroundColor: colors.headerButton },
    badge: { position: 'absolute', top: -4, right: -4 },
});
