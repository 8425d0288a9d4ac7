import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii } from '../../constants/theme';
import { hideToast, useFeedbackStore } from '../../utils/feedback';
import { Text } from '../Text';

const TOAST_DURATION_MS = 5000;

/** The toast is at the top of the window, where neither the keyboard nor a sheet covers it. */
export function ToastHost() {
    const toast = useFeedbackStore((state) => state.toast);
    const insets = useSafeAreaInsets();
    if (!toast) {
        return null;
    }
    return (
        <View role="status" style={[StyleSheet.absoluteFill, toast.action ? styles.interactive : styles.passive]}>
            <Snackbar
                key={toast.id}
                visible
                duration={TOAST_DURATION_MS}
                action={toast.action}
                onDismiss={hideToast}
                pointerEvents={toast.action ? 'box-none' : 'none'}
                wrapperStyle={[styles.wrapper, { top: insets.top }]}
                style={styles.toast}
            >
                <Text color={colors.textInverse}>{toast.message}</Text>
            </Snackbar>
        </View>
    );
}

const styles = StyleSheet.create({
    interactive: { pointerEvents: 'box-none' },
    passive: { pointerEvents: 'none' },
    wrapper: { bottom: 'auto', maxWidth: layout.dialogWidth, alignSelf: 'center' },
    toast: { borderRadius: radii.banner },
});
