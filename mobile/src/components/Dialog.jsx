import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { colors, layout, radii, spacing } from '../constants/theme';
import { useModalLayer } from '../hooks/useModalLayer';
import { FormScrollView } from './FormScrollView';
import { ModalContent } from './ModalContent';
import { Text } from './Text';

function OpenDialog({ title, message, footer, onClose, children }) {
    useModalLayer(onClose);
    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                <View style={styles.layer}>
                    <PaperDialog visible onDismiss={onClose} style={styles.dialog}>
                        <ModalContent title={title} onClose={onClose} style={styles.body}>
                            <FormScrollView contentContainerStyle={styles.content}>
                                <Text variant="subtitle" role="heading" aria-level={2}>
                                    {title}
                                </Text>
                                {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
                                {children}
                            </FormScrollView>
                            {footer && <View style={styles.footer}>{footer}</View>}
                        </ModalContent>
                    </PaperDialog>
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
    layer: { flex: 1 },
    dialog: {
        width: '92%',
        maxWidth: layout.dialogWidth,
        maxHeight: '92%',
        alignSelf: 'center',
        marginHorizontal: 0,
        marginVertical: 0,
        borderRadius: radii.header,
        backgroundColor: colors.surface,
    },
    body: { flexShrink: 1, marginTop: 0 },
    content: { gap: spacing.md, padding: spacing.xl },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
