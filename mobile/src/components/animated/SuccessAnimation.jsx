import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { colors, radii, shadows, spacing, tones } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const FADE_DURATION_MS = 180;
const SPRING_CONFIG = { mass: 1, damping: 11, stiffness: 180 };

export function SuccessAnimation({ title, message, durationMs }) {
    const opacity = useSharedValue(0);
    const scale = useSharedValue(0.3);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        const fadeIn = withTiming(1, { duration: FADE_DURATION_MS });
        const fadeOut = withDelay(durationMs - 2 * FADE_DURATION_MS, withTiming(0, { duration: FADE_DURATION_MS }));
        // With reduced motion the sequence would skip to its final opacity of 0.
        opacity.set(withSequence(ReduceMotion.Never, fadeIn, fadeOut));
        scale.set(withSpring(1, SPRING_CONFIG));
    }, [opacity, scale, durationMs]);

    return (
        <View role="status" aria-live="polite" style={styles.layer}>
            <Animated.View style={[styles.backdrop, fadeStyle]} />
            <Animated.View style={[styles.card, fadeStyle]}>
                <Animated.View style={[styles.mark, markStyle]}>
                    <Icon name="check" size={36} color={colors.textInverse} />
                </Animated.View>
                <Text variant="subtitle" align="center">
                    {title}
                </Text>
                {Boolean(message) && (
                    <Text color={colors.textMuted} align="center">
                        {message}
                    </Text>
                )}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdropLight },
    card: {
        ...shadows.floating,
        width: 260,
        alignItems: 'center',
        gap: spacing.xs,
        padding: spacing.xxl,
        borderRadius: radii.header,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    mark: {
        width: 84,
        height: 84,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 8,
        borderColor: tones.success.background,
        backgroundColor: colors.success,
    },
});
