import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, gradients, layout, radii, shadows, spacing } from '../constants/theme';
import { usePendingApprovalCount } from '../hooks/useBadgeCounts';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { useListPaneWidth } from '../hooks/useListPaneWidth';
import { triggerHaptic } from '../utils/haptics';

const TAB_ICONS = { Tasks: 'clipboard', Calendar: 'calendar', Stats: 'bar-chart-2', Profile: 'user' };

function TabLabel({ name, isSelected }) {
    return (
        <>
            <Text
                variant="tabLabel"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? colors.brand : colors.textMuted}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
            >
                {name}
            </Text>
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
        </>
    );
}

function IconTab({ name, isSelected, onPress }) {
    return (
        <Touchable role="tab" aria-label={name} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
            <Icon name={TAB_ICONS[name]} size={22} color={isSelected ? colors.brand : colors.textMuted} />
            <TabLabel name={name} isSelected={isSelected} />
        </Touchable>
    );
}

function ApprovalsTab({ name, isSelected, onPress }) {
    const pendingCount = usePendingApprovalCount();
    return (
        <Touchable
            role="tab"
            aria-label={pendingCount > 0 ? `${name}, ${pendingCount} pending` : name}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.tab, styles.raisedTab]}
        >
            <View style={styles.circle}>
                <LinearGradient colors={gradients.primary} start={[1, 1]} end={[0, 0]} style={styles.circleFill}>
                    <Icon name="check-square" size={24} color={colors.textInverse} />
                </LinearGradient>
                <Badge count={pendingCount} style={styles.badge} />
            </View>
            <TabLabel name={name} isSelected={isSelected} />
        </Touchable>
    );
}

/**
 * The bar is below the list pane, and keeps that position on tabs without one, so it never moves on a tab change.
 * SplitView limits the fade to the list pane, or hides the bar, through the `tabBarStyle` option.
 */
export function FloatingTabBar({ state, descriptors, navigation }) {
    const paddingBottom = useTabBarOffset();
    const listPaneWidth = useListPaneWidth();
    const selectedRoute = state.routes[state.index];
    const { tabBarStyle } = descriptors[selectedRoute.key].options;

    function selectTab(route) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (route !== selectedRoute && !event.defaultPrevented) {
            triggerHaptic('selection');
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View style={[styles.container, { paddingBottom }, tabBarStyle]}>
            <LinearGradient
                colors={gradients.tabBarFade}
                style={[styles.fade, { height: paddingBottom + layout.tabBarHeight }]}
            />
            <View style={[styles.column, { width: listPaneWidth }]}>
                <View role="tablist" aria-label="Main" style={styles.tabs}>
                    <View style={styles.pill} />
                    {state.routes.map((route) => {
                        const Tab = route.name === 'Approvals' ? ApprovalsTab : IconTab;
                        return (
                            <Tab
                                key={route.key}
                                name={route.name}
                                isSelected={route === selectedRoute}
                                onPress={() => selectTab(route)}
                            />
                        );
                    })}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: 0,
        bottom: 0,
        width: '100%',
        pointerEvents: 'box-none',
    },
    column: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
    fade: { position: 'absolute', left: 0, right: 1, bottom: 0, pointerEvents: 'none' },
    tabs: {
        width: '100%',
        maxWidth: layout.tabBarWidth,
        flexDirection: 'row',
        alignItems: 'flex-end',
        pointerEvents: 'box-none',
    },
    pill: {
        ...shadows.floating,
        position: 'absolute',
        bottom: 0,
        width: '100%',
        height: layout.tabBarHeight,
        borderRadius: radii.tabBar,
        backgroundColor: colors.surface,
    },
    tab: {
        flex: 1,
        height: layout.tabBarHeight,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 2,
        paddingBottom: 10,
        borderRadius: radii.tabBar,
    },
    raisedTab: { minWidth: 64, height: layout.tabBarHeight + layout.tabBarOverhang },
    circle: { ...shadows.primary, padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
    circleFill: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: 26 },
    badge: { position: 'absolute', top: 0, right: 0 },
    dot: { width: 5, height: 5, borderRadius: radii.pill },
    selectedDot: { backgroundColor: colors.brand },
});
