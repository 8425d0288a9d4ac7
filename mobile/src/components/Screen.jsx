import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, shadows, spacing } from '../constants/theme';
import { useDetailPane } from '../hooks/useDetailPane';
import { HeaderOverlapContext } from '../hooks/useHeaderOverlap';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

// In a lower window, such as a phone in landscape, header, footer and keyboard leave no room for the focused field.
const MIN_HEIGHT_WITH_HEADER = 500;

/**
 * A page with a pinned `header` and a pinned `footer` that stays above the keyboard. It does not scroll.
 * With `overlap`, the first card covers the header's lower edge.
 */
export function Screen({ header, footer, overlap = false, children }) {
    const insets = useSafeAreaInsets();
    const { isBesideList } = useDetailPane();
    const { height } = useWindowDimensions();
    const isHeaderHidden = useIsKeyboardVisible() && height < MIN_HEIGHT_WITH_HEADER;
    const [isScrolled, setIsScrolled] = useState(false);
    const hasOverlap = overlap && !isBesideList;
    const headerOverlap = useMemo(() => ({ hasOverlap, isScrolled, setIsScrolled }), [hasOverlap, isScrolled]);

    return (
        // Android is edge-to-edge and does not resize the window for the keyboard, so both platforms need padding.
        // The negative offset lets the keyboard cover the footer's safe-area padding.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={footer ? -insets.bottom : 0}
            style={styles.screen}
        >
            <HeaderOverlapContext value={headerOverlap}>
                {header && isHeaderHidden ? (
                    <View style={[styles.statusBarBackground, { height: insets.top }]} />
                ) : (
                    header
                )}
                <View style={styles.body}>{children}</View>
            </HeaderOverlapContext>
            {footer && (
                <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
                    <View style={[styles.footerContent, isBesideList && styles.paneFooterContent]}>{footer}</View>
                </View>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    statusBarBackground: { backgroundColor: colors.primary },
    body: { flex: 1 },
    footer: { ...shadows.footer, paddingTop: spacing.md, backgroundColor: colors.surface },
    footerContent: {
        width: '100%',
        maxWidth: layout.formWidth,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    paneFooterContent: { maxWidth: layout.dialogWidth, alignSelf: 'flex-end', paddingHorizontal: spacing.xxl },
});
