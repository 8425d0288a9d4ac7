import { PanResponder } from 'react-native';

const CAPTURE_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 40;

/** View props that call `onSwipe(1)` after a swipe to the left and `onSwipe(-1)` after one to the right. */
export function createSwipeHandlers(onSwipe) {
    const { panHandlers } = PanResponder.create({
        // A mostly vertical drag is left to the surrounding scroll view.
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
            Math.abs(dx) > CAPTURE_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease(_event, { dx }) {
            if (Math.abs(dx) >= MIN_SWIPE_DISTANCE) {
                onSwipe(-Math.sign(dx));
            }
        },
    });
    return panHandlers;
}
