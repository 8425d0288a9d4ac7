import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from '../constants/theme';
import { Card } from './Card';
import { Row } from './Row';

const SHIMMER_CONFIG = { toValue: 1, duration: 1200, isInteraction: false, useNativeDriver: Platform.OS !== 'web' };

export function Skeleton({ width = '100%', height = 14, radius = radii.sm, style }) {
    const [progress] = useState(() => new Animated.Value(0));
    const [measuredWidth, setMeasuredWidth] = useState(0);
    const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-measuredWidth, measuredWidth] });

    useEffect(() => {
        if (measuredWidth === 0) {
            return undefined;
        }
        const animation = Animated.loop(Animated.timing(progress, SHIMMER_CONFIG));
        animation.start();
        return () => animation.stop();
    }, [progress, measuredWidth]);

    return (
        <View
            onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
            style={[styles.block, { width, height, borderRadius: radius }, style]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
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
