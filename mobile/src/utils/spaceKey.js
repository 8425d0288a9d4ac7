/** Returns an onKeyDown handler. react-native-web presses a control with the space key only if its role is button. */
export function createSpaceKeyHandler(onPress) {
    return function handleKeyDown(event) {
        if (event.key === ' ') {
            event.preventDefault();
            onPress(event);
        }
    };
}
