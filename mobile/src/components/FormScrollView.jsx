import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

// Room for the error text below the input.
const INPUT_MARGIN = 32;

function revealFocusedInput(scrollView) {
    const viewport = scrollView.getNativeScrollRef();
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !viewport.contains(input)) {
        return;
    }
    const hiddenHeight = input.getBoundingClientRect().bottom + INPUT_MARGIN - viewport.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) {
        scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
    }
}

/**
 * A ScrollView that keeps the focused input visible when the keyboard shrinks it. Android and browsers do this
 * themselves; iOS does not.
 */
export function FormScrollView({ ref, ...scrollViewProps }) {
    const scrollViewRef = useRef(null);
    useImperativeHandle(ref, () => scrollViewRef.current);

    function handleLayout() {
        if (Platform.OS === 'ios') {
            revealFocusedInput(scrollViewRef.current);
        }
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={handleLayout}
            {...scrollViewProps}
        />
    );
}
