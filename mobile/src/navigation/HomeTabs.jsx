import { canManage } from '@countersign/domain/roles.js';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { prefetchAnimatedComponents } from '../components/animated/useAnimatedComponents';
import { prefetchDatePicker } from '../components/datePicker/DatePicker';
import { useIsOnline } from '../hooks/useIsOnline';
import { useCurrentUser } from '../hooks/useSession';
import { ApprovalsScreen } from '../screens/tasks/ApprovalsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { createLazyScreen, prefetchLazyScreens } from './createLazyScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { RouteLayout } from './RouteLayout';

// Leaves the network to the first screen's own requests. Safari has no requestIdleCallback.
const PREFETCH_DELAY_MS = 1000;

const Tab = createBottomTabNavigator();
const CalendarScreen = createLazyScreen('CalendarScreen', 'tab');
const StatsScreen = createLazyScreen('StatsScreen', 'tab');
const ProfileScreen = createLazyScreen('ProfileScreen', 'tab');

/** Loads the lazy chunks in advance, so that every screen opens offline. */
function useChunkPrefetch() {
    const isOnline = useIsOnline();
    useEffect(() => {
        if (!isOnline) {
            return undefined;
        }
        const timer = setTimeout(() => {
            prefetchAnimatedComponents();
            prefetchLazyScreens();
            prefetchDatePicker();
        }, PREFETCH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isOnline]);
}

export function HomeTabs() {
    const user = useCurrentUser();
    useChunkPrefetch();

    return (
        <Tab.Navigator
            tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
            screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name="Tasks" component={TasksScreen} />
            <Tab.Screen name="Calendar" component={CalendarScreen} />
            {canManage(user) && <Tab.Screen name="Approvals" component={ApprovalsScreen} />}
            <Tab.Screen name="Stats" component={StatsScreen} />
            <Tab.Screen name="Profile" component={ProfileScreen} />
        </Tab.Navigator>
    );
}
