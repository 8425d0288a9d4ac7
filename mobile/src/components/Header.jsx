import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, spacing } from '../constants/theme';
import { useDetailPane } from '../hooks/useDetailPane';
import { useIsHeaderExtended } from '../hooks/useHeaderOverlap';
import { useIsWide } from '../hooks/useIsWide';
import { BackButton } from './header/BackButton';
import { HeaderBackground } from './header/HeaderBackground';
import { NotificationBell } from './header/NotificationBell';
import { RefreshButton } from './header/RefreshButton';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { Text } from './Text';

const OVERLAP_HEIGHT = 32;
const MAX_FONT_SCALE = 1.3;

function HeaderTitle({ eyebrow, title, variant, color }) {
    return (
        <View>
            {Boolean(eyebrow) && (
                <Text
                    variant="label"
                    weight="regular"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {eyebrow}
                </Text>
            )}
            <Text variant={variant} role="heading" aria-level={1} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {title}
            </Text>
        </View>
    );
}

// A task title has up to 120 characters, and the header is pinned, so long titles get a smaller size.
function getTitleVariant(title, isLarge) {
    if (title?.length > 48) {
        return isLarge ? 'subtitle' : 'heading';
    }
    return isLarge ? 'title' : 'headline';
}

/**
 * The header of every screen. `variant` is 'tab' (with the bell), 'back' or 'close'. `children` go below the title.
 * Beside a SplitView list it has no gradient or back button.
 */
export function Header({ variant = 'back', title, eyebrow, right, titleBelow, refreshable, children }) {
    const insets = useSafeAreaInsets();
    const { isBesideList } = useDetailPane();
    const isExtended = useIsHeaderExtended();
    const isWide = useIsWide();
    const isTab = variant === 'tab';
    const hasGradient = !isBesideList;
    const isTitleBelow = titleBelow && !isWide;
    const hasRefreshButton = Platform.OS === 'web' && hasGradient && (isTab || refreshable);

    const heading = (
        <HeaderTitle
            eyebrow={eyebrow}
            title={title}
            variant={getTitleVariant(title, isTab || isBesideList)}
            color={hasGradient ? colors.textInverse : colors.text}
        />
    );

    return (
        <View
            style={[
                hasGradient ? styles.gradientHeader : styles.paneHeader,
                isExtended && styles.extended,
                { paddingTop: Math.max(insets.top + spacing.sm, spacing.xl) },
            ]}
        >
            {hasGradient && <HeaderBackground />}
            <View style={styles.content}>
                <Row style={styles.toolbar}>
                    {hasGradient && !isTab && <BackButton variant={variant} />}
                    <View style={[styles.title, hasGradient && !isTab && styles.titleAfterButton]}>
                        {!isTitleBelow && heading}
                    </View>
                    {right}
                    {hasRefreshButton && <RefreshButton />}
                    {isTab && <NotificationBell />}
                </Row>
                {isTitleBelow && heading}
                {children}
                {hasGradient && <OfflineBanner />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    gradientHeader: {
        paddingBottom: spacing.lg,
        borderBottomLeftRadius: radii.header,
        borderBottomRightRadius: radii.header,
        backgroundColor: colors.primaryDark,
        overflow: 'hidden',
    },
    paneHeader: { paddingHorizontal: 6 },
    extended: { paddingBottom: OVERLAP_HEIGHT + spacing.lg, marginBottom: -OVERLAP_HEIGHT },
    content: {
        width: '100%',
        maxWidth: layout.gridWidth,
        alignSelf: 'center',
        gap: 10,
        paddingHorizontal: spacing.xl,
    },
    toolbar: { minHeight: layout.touchTarget },
    title: { flex: 1 },
    titleAfterButton: { marginLeft: 6 },
});
