import { NavigationContainer } from '@react-navigation/native';
import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, renderAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { queryClient } from '../src/api/queryClient';
import { useSessionStore } from '../src/api/sessionStore';
import { UiProvider } from '../src/components/UiProvider';
import { AppServicesContext } from '../src/hooks/useAppServices';
import { linking } from '../src/navigation/linking';
import { navigationRef } from '../src/navigation/navigationRef';
import { useFeedbackStore } from '../src/utils/feedback';
import { mockApi } from './mockApi';
import { TestStack } from './TestStack';
import { staffUser } from './users';

const TESTED_ROUTE = 'ScreenUnderTest';
const APP_ROUTES = Object.keys({ ...linking.config.screens, ...linking.config.screens.Home.screens });
const DEFAULT_RESPONSES = {
    'GET /notifications': { items: [], nextCursor: null, unreadCount: 0 },
    'GET /tasks/counts': { open: 0, submitted: 0, overdue: 0, approved: 0, total: 0 },
};

// Retry delays would slow the tests, and garbage collection timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(() => {
    cleanup();
    queryClient.clear();
    useFeedbackStore.setState(useFeedbackStore.getInitialState());
});

/** Changes the window's size, as rotating the device does. */
export function setWindowSize(width, height = 844) {
    const dimensions = { width, height, scale: 2, fontScale: 1 };
    act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

export function setOnline(isOnline) {
    act(() => onlineManager.setOnline(isOnline));
}

/** Returns the focused route: `{ name, params }`. */
export function getCurrentRoute() {
    const { name, params } = navigationRef.getCurrentRoute();
    return { name, params };
}

/** Renders `element` in the app's providers without a navigator. `api` is the argument of mockApi. */
export async function renderWithProviders(element, options = {}) {
    const { api, user = staffUser, status = 'signedIn', services = {}, width = 390, isOnline = true } = options;
    const requests = mockApi({ ...DEFAULT_RESPONSES, ...api });
    const credentials = { sessionId: 'session', accessToken: 'access-token', refreshToken: 'refresh-token' };
    useSessionStore.setState({ status, user, credentials });
    setWindowSize(width);
    setOnline(isOnline);

    await renderAsync(
        <AppServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <UiProvider>{element}</UiProvider>
            </QueryClientProvider>
        </AppServicesContext>,
    );
    return { requests };
}

function EmptyScreen() {
    return null;
}

/** Renders `component` as a route with `params`, above 'Home'. Every route of the app exists as an empty screen. */
export function renderScreen(component, { params, ...options } = {}) {
    const initialState = { routes: [{ name: 'Home' }, { name: TESTED_ROUTE, params }] };
    return renderWithProviders(
        <NavigationContainer ref={navigationRef} initialState={initialState}>
            <TestStack.Navigator>
                <TestStack.Screen name={TESTED_ROUTE} component={component} />
                {APP_ROUTES.map((name) => (
                    <TestStack.Screen key={name} name={name} component={EmptyScreen} />
                ))}
            </TestStack.Navigator>
        </NavigationContainer>,
        options,
    );
}
