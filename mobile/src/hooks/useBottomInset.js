import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '../constants/theme';

/** The distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset() {
    return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The height covered at the bottom of the screen: by the tab bar on a tab screen, otherwise by the safe area. */
export function useBottomInset() {
    const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
    const tabBarOffset = useTabBarOffset();
    const insets = useSafeAreaInsets();
    return isTabScreen ? tabBarOffset + layout.tabBarHeight : insets.bottom;
}
