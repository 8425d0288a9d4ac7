import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { colors, layout, radii, shadows, spacing } from '../../constants/theme';
import { useTabBarOffset } from '../../hooks/useBottomInset';
import { hideToast, useFeedbackStore } from '../../utils/feedback';
import { FAB_SIZE } from '../Fab';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TOAST_DURATION_MS = 5000;
const FADE_IN_CONFIG = { toValue: 1, duration: 160, useNativeDriver: Platform.OS !== 'web' };

function Toast({ message, action }) {
    const [opacity] = useState(() => new Animated.Value(0));

    useEffect(() => {
        Animated.timing(opacity, FADE_IN_CONFIG).start();
        const timer = setTimeout(hideToast, TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [opacity]);

    function runAction() {
        hideToast();
        action.onPress();
    }

    return (
        <Animated.View style={[styles.toast, { opacity }]}>
            <Text color={colors.textInverse} style={styles.message}>
                {message}
            </Text>
            {action && (
                <Touchable onPress={runAction} style={styles.action}>
                    <Text variant="bodyStrong" color={colors.primaryMuted}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </Animated.View>
    );
}

/** Shows the toast above the tab bar, the Fab, pinned footers and the keyboard. Only its action takes touches. */
export function ToastHost() {
    const toast = useFeedbackStore((state) => state.toast);
    const marginBottom = useTabBarOffset() + layout.tabBarHeight + FAB_SIZE + spacing.xxl;

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-layout.tabBarHeight} style={styles.layer}>
            <View role="status" aria-live="polite" style={[styles.liveRegion, { marginBottom }]}>
                {toast && <Toast key={toast.id} message={toast.message} action={toast.action} />}
            </View>
        </KeyboardAvoidingView>
    );
}

// react-native-web's 'box-none' makes each child a touch target again; in CSS a child can opt out of 'none'.
const PASS_THROUGH = Platform.OS === 'web' ? 'none' : 'box-none';

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: PASS_THROUGH },
    liveRegion: {
        flexDirection: 'row',
        justifyContent: 'center',
        marginHorizontal: spacing.lg,
        pointerEvents: PASS_THROUGH,
    },
    toast: {
        ...shadows.floating,
        maxWidth: layout.dialogWidth,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.xl,
        borderRadius: radii.card,
        backgroundColor: colors.text,
        pointerEvents: PASS_THROUGH,
    },
    message: { flexShrink: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
    action: {
        minWidth: layout.touchTarget,
        minHeight: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'auto',
    },
});
