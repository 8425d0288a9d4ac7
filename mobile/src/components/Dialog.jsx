import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, shadows, spacing } from '../constants/theme';
import { useModalLayer } from '../hooks/useModalLayer';
import { FormScrollView } from './FormScrollView';
import { ModalContent } from './ModalContent';
import { Text } from './Text';

// Paper's Dialog is not used: on iOS its Surface applies maxWidth and maxHeight to an inner view, so the dialog
// neither narrows on a tablet nor shrinks above the keyboard.
function OpenDialog({ title, message, footer, onClose, children }) {
    const insets = useSafeAreaInsets();
    const { isCovered } = useModalLayer(onClose);
    return (
        <Portal>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.layer}>
                <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
                    <ModalContent title={title} isCovered={isCovered} onClose={onClose} style={styles.dialog}>
                        <FormScrollView contentContainerStyle={styles.content}>
                            <Text variant="subtitle" role="heading" aria-level={2}>
                                {title}
                            </Text>
                            {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
                            {children}
                        </FormScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </ModalContent>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

/** A centred modal dialog. Its content is mounted only while `visible`. */
export function Dialog({ visible, ...dialogProps }) {
    return visible ? <OpenDialog {...dialogProps} /> : null;
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
    layer: { flex: 1, pointerEvents: 'box-none' },
    frame: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md, pointerEvents: 'box-none' },
    dialog: {
        ...shadows.floating,
        width: '92%',
        maxWidth: layout.dialogWidth,
        flexShrink: 1,
        alignSelf: 'center',
        borderRadius: radii.header,
        backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.xl },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
