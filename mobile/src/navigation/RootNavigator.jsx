import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/auth/Logo';
import { APP_NAME } from '../constants/labels';
import { colors } from '../constants/theme';
import { useCurrentUser, useSessionStatus } from '../hooks/useSession';
import { resolveConfirmation } from '../utils/feedback';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RouteLayout } from './RouteLayout';
import { getStackRoutes } from './stackRoutes';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};
const DOCUMENT_TITLE = { formatter: (options, route) => `${options?.title ?? route?.name} · ${APP_NAME}` };
// Without flex: 1 a card in the browser grows with its content, so nothing scrolls and lists mount every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A link deferred until sign-in is restored as the only route, which would leave Back without a destination. */
function ensureHomeRoute({ routes, routeNames }) {
    if (routeNames.includes('Home') && routes[0].name !== 'Home') {
        navigationRef.reset({ index: routes.length, routes: [{ name: 'Home' }, ...routes] });
    }
}

function LaunchView() {
    return (
        <View role="progressbar" aria-label={`Starting ${APP_NAME}`} style={styles.launch}>
            <Logo size={120} />
        </View>
    );
}

export function RootNavigator() {
    const sessionStatus = useSessionStatus();
    const user = useCurrentUser();

    // A pending confirmation belongs to a screen that the status change removes.
    useEffect(() => {
        resolveConfirmation(false);
    }, [sessionStatus]);

    if (sessionStatus === 'restoring') {
        return <LaunchView />;
    }
    return (
        <NavigationContainer
            ref={navigationRef}
            linking={linking}
            theme={NAVIGATION_THEME}
            documentTitle={DOCUMENT_TITLE}
            onStateChange={ensureHomeRoute}
            fallback={<LaunchView />}
        >
            <StatusBar style={sessionStatus === 'signedIn' ? 'light' : 'dark'} />
            {/* "lastUnhandled" opens a link that arrived while signed out as soon as its route exists. */}
            <Stack.Navigator
                UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
                screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
                screenOptions={SCREEN_OPTIONS}
            >
                {getStackRoutes(sessionStatus, user).map(({ name, title, component }) => (
                    <Stack.Screen key={name} name={name} component={component} options={{ title }} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
