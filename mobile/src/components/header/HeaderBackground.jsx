import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../../constants/theme';

/** The gradient is darkest on the left, where the header's white text needs the contrast. */
export function HeaderBackground() {
    return (
        <LinearGradient
            colors={gradients.header}
            locations={[0, 0.75, 1]}
            start={[0, 1]}
            end={[1, 0]}
            style={styles.gradient}
        >
            <View style={[styles.circle, styles.rightCircle]} />
            <View style={[styles.circle, styles.leftCircle]} />
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    gradient: { position: 'absolute', inset: 0, overflow: 'hidden' },
    circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.headerCircle },
    rightCircle: { top: -40, right: -30, width: 140, height: 140 },
    leftCircle: { top: 80, left: -30, width: 90, height: 90 },
});
