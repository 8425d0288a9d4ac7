import BottomSheet, { BottomSheetFlatList, BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, spacing } from '../../constants/theme';
import { useModalLayer } from '../../hooks/useModalLayer';
import { SheetComponentsContext } from '../../hooks/useSheetComponents';
import { IconButton } from '../IconButton';
import { ModalContent } from '../ModalContent';
import { Row } from '../Row';
import { Text } from '../Text';

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION_CONFIG = { duration: 220 };
const SHEET_COMPONENTS = {
    FlatList: BottomSheetFlatList,
    // BottomSheetTextInput throws on blur in browsers.
    TextInput: Platform.OS === 'web' ? TextInput : BottomSheetTextInput,
};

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

export function DraggableSheet({ title, tall = false, footer, onClose, children }) {
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const { isCovered } = useModalLayer(onClose);

    const content = (
        <ModalContent
            title={title}
            isCovered={isCovered}
            onClose={onClose}
            style={[styles.content, tall && styles.tallContent, { paddingBottom: insets.bottom + spacing.lg }]}
        >
            <Row>
                <Text variant="subtitle" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
                <IconButton icon="x" label="Close" onPress={() => onClose()} style={styles.closeButton} />
            </Row>
            <SheetComponentsContext value={SHEET_COMPONENTS}>
                {children}
                {footer}
            </SheetComponentsContext>
        </ModalContent>
    );

    return (
        <Portal>
            <GestureHandlerRootView style={styles.root}>
                <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
                <BottomSheet
                    // By default the sheet is a single "adjustable" element, which hides its content from VoiceOver.
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    // An attached sheet's container has overflow: hidden, which browsers scroll to reveal a focused child.
                    detached={Platform.OS === 'web'}
                    enableOverDrag={false}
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
                    style={{ marginHorizontal: Math.max((width - layout.formWidth) / 2, insets.left, insets.right) }}
                >
                    {tall ? (
                        content
                    ) : (
                        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
                    )}
                </BottomSheet>
            </GestureHandlerRootView>
        </Portal>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, ...Platform.select({ web: { overflow: 'clip' } }) },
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
});
