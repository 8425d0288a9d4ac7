import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** `progress` is between 0 and 1. Without `label` the bar is decorative. */
export function ProgressBar({ progress, label, color = colors.primary, height = 4, style }) {
    const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
    const accessibilityProps = label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
    };
    return (
        <View style={[styles.track, { height }, style]} {...accessibilityProps}>
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: radii.pill, backgroundColor: colors.line, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill },
});
