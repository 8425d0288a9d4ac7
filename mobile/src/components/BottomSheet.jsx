import GorhomBottomSheet, { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, spacing } from '../constants/theme';
import { useModalLayer } from '../hooks/useModalLayer';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION_CONFIG = { duration: 220 };

export const IsInSheetContext = createContext(false);

function SheetBackground({ style }) {
    return <View style={[style, styles.background]} />;
}

function SheetHandle() {
    return <View style={styles.handle} />;
}

function SheetBackdrop({ animatedIndex, style }) {
    const fadeStyle = useAnimatedStyle(() => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp') }));
    return <Animated.View style={[style, styles.backdrop, fadeStyle]} />;
}

function OpenSheet({ title, tall = false, footer, onClose, children }) {
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    useModalLayer(onClose);

    const content = (
        <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, tall && styles.tallContent, { paddingBottom: insets.bottom + spacing.lg }]}
        >
            <Row>
                <Text variant="subtitle" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
                <IconButton icon="x" label="Close" onPress={() => onClose()} style={styles.closeButton} />
            </Row>
            <IsInSheetContext value>
                {children}
                {footer}
            </IsInSheetContext>
        </View>
    );

    return (
        <Portal>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
            <GorhomBottomSheet
                // By default the sheet is a single "adjustable" element, which hides its content from VoiceOver.
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                enablePanDownToClose
                enableDynamicSizing={!tall}
                snapPoints={tall ? TALL_SNAP_POINTS : undefined}
                animationConfigs={ANIMATION_CONFIG}
                topInset={insets.top + spacing.sm}
                keyboardBehavior={tall ? 'extend' : 'interactive'}
                keyboardBlurBehavior="restore"
                backgroundComponent={SheetBackground}
                backdropComponent={SheetBackdrop}
                handleComponent={SheetHandle}
                onClose={onClose}
                style={{ marginHorizontal: Math.max((width - layout.formWidth) / 2, 0) }}
            >
                {tall ? (
                    content
                ) : (
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
                )}
            </GorhomBottomSheet>
        </Portal>
    );
}

/**
 * A modal sheet, mounted only while `visible`. It fits and scrolls its content, unless it is `tall`: then it has a
 * fixed height, and a BottomSheetList among its children scrolls.
 */
export function BottomSheet({ visible, ...sheetProps }) {
    return visible ? <OpenSheet {...sheetProps} /> : null;
}

/** A virtualized list for a `tall` BottomSheet. Takes the props of FlatList. */
export function BottomSheetList(listProps) {
    return (
        <BottomSheetFlatList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list} {...listProps} />
    );
}

const styles = StyleSheet.create({
    background: {
        borderTopLeftRadius: radii.header,
        borderTopRightRadius: radii.header,
        backgroundColor: colors.surface,
    },
    backdrop: { backgroundColor: colors.backdrop, pointerEvents: 'none' },
    handle: {
        width: 40,
        height: 4,
        alignSelf: 'center',
        marginVertical: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.line,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl },
    tallContent: { flex: 1 },
    title: { flex: 1 },
    closeButton: { marginRight: -spacing.md },
    list: { gap: spacing.sm },
});
