import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

/** A decorative bar of `segments` (`{ value, color }`). A sum of `maxValue`, by default their own, fills the track. */
export function StackedBar({ segments, maxValue, style }) {
    const total = segments.reduce((sum, { value }) => sum + value, 0);
    return (
        <View style={[styles.track, style]}>
            {total > 0 && (
                <View style={[styles.bar, { width: `${(total / (maxValue ?? total)) * 100}%` }]}>
                    {segments
                        .filter(({ value }) => value > 0)
                        .map(({ value, color }) => (
                            <View key={color} style={[styles.segment, { flexGrow: value, backgroundColor: color }]} />
                        ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
    bar: { height: '100%', minWidth: 10, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
    segment: { minWidth: 2 },
});
