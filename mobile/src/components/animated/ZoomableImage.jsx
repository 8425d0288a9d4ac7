import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that the scaled content still covers a frame of `frameSize`. */
function clampOffset(offset, frameSize, scale) {
    'worklet';
    const maxX = (frameSize.width * (scale - 1)) / 2;
    const maxY = (frameSize.height * (scale - 1)) / 2;
    return { x: clamp(offset.x, -maxX, maxX), y: clamp(offset.y, -maxY, maxY) };
}

/** An image that fills its parent, zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableImage({ source, label }) {
    const frameSize = useSharedValue({ width: 0, height: 0 });
    const scale = useSharedValue(1);
    const offset = useSharedValue({ x: 0, y: 0 });

    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    });
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            const { x, y } = offset.get();
            offset.set(clampOffset({ x: x + changeX, y: y + changeY }, frameSize.get(), scale.get()));
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .onEnd(() => {
            scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
        });

    const zoomStyle = useAnimatedStyle(() => {
        const { x, y } = clampOffset(offset.get(), frameSize.get(), scale.get());
        return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
    });

    return (
        <GestureHandlerRootView>
            <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
                <View
                    collapsable={false}
                    onLayout={({ nativeEvent }) => frameSize.set(nativeEvent.layout)}
                    style={styles.frame}
                >
                    <Animated.View style={[styles.content, zoomStyle]}>
                        <Image
                            accessible
                            aria-label={label}
                            source={source}
                            resizeMode="contain"
                            resizeMethod="scale"
                            style={styles.content}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    content: { flex: 1 },
});
