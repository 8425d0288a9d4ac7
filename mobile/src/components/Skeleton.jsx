import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, gradients, radii, spacing } from '../constants/theme';
import { Card } from './Card';
import { Row } from './Row';

const SHIMMER_DURATION_MS = 1200;

export function Skeleton({ width = '100%', height = 14, radius = radii.sm, style }) {
    const offsetPercent = useSharedValue(-100);
    const shimmerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${offsetPercent.get()}%` }] }));

    useEffect(() => {
        offsetPercent.set(withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1));
    }, [offsetPercent]);

    return (
        <View style={[styles.block, { width, height, borderRadius: radius }, style]}>
            <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
                <LinearGradient
                    colors={gradients.shimmer}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
        </View>
    );
}

/** The default loading state: `count` card outlines. */
export function SkeletonCards({ count = 3 }) {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index}>
                    <Row justify="space-between">
                        <Skeleton width="55%" height={16} />
                        <Skeleton width={72} height={22} radius={radii.pill} />
                    </Row>
                    <Row>
                        <Skeleton width={26} height={26} radius={radii.pill} />
                        <Skeleton width="35%" height={12} />
                    </Row>
                    <Skeleton height={4} />
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    block: { backgroundColor: colors.line, overflow: 'hidden' },
    cards: { gap: spacing.md },
});
