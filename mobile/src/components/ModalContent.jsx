import { Platform, StyleSheet, View } from 'react-native';

function moveFocusInside(element) {
    if (element && !element.contains(document.activeElement)) {
        element.focus({ preventScroll: true });
    }
}

const FOCUS_PROPS = Platform.select({ web: { ref: moveFocusInside, tabIndex: -1 } });

/** The element with the dialog role in a modal layer. In a browser it takes the focus on mount. */
export function ModalContent({ title, isCovered, onClose, style, children }) {
    return (
        <View
            role="dialog"
            aria-modal
            aria-label={title}
            aria-hidden={isCovered}
            inert={isCovered}
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.content, style]}
            {...FOCUS_PROPS}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { outlineStyle: 'solid', outlineWidth: 0 },
});
