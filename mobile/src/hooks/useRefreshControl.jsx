import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { colors } from '../constants/theme';
import { useIsOnline } from './useIsOnline';

/** The `refreshControl` of a scroll view. Browsers have no pull gesture and get Header's refresh button. */
export function useRefreshControl(onRefresh) {
    const [isRefreshing, setIsRefreshing] = useState(false);
    const isOnline = useIsOnline();

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setIsRefreshing(false);
        }
    }

    if (!onRefresh || Platform.OS === 'web') {
        return undefined;
    }
    return (
        <RefreshControl
            // An offline refetch is paused, so its promise stays pending until the connection returns.
            refreshing={isRefreshing && isOnline}
            onRefresh={handleRefresh}
            colors={[colors.brand]}
            tintColor={colors.primaryMuted}
        />
    );
}
