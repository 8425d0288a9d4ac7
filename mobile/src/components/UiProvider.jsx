import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { paperTheme } from '../constants/paperTheme';
import { colors } from '../constants/theme';
import { useHasOpenModal } from '../hooks/useModalLayer';
import { prefetchAnimatedComponents } from './animated/useAnimatedComponents';
import { ErrorBoundary } from './ErrorBoundary';
import { ConfirmationHost } from './feedback/ConfirmationHost';
import { SuccessHost } from './feedback/SuccessHost';
import { ToastHost } from './feedback/ToastHost';
import { Icon } from './Icon';

const FONT_SOURCES = {
    'Poppins-Regular': require('../../assets/fonts/Poppins-Regular.ttf'),
    'Poppins-Medium': require('../../assets/fonts/Poppins-Medium.ttf'),
    'Poppins-SemiBold': require('../../assets/fonts/Poppins-SemiBold.ttf'),
    'Poppins-Bold': require('../../assets/fonts/Poppins-Bold.ttf'),
    ...Feather.font,
};

// Paper components request Material icon names. Drawing them with Feather avoids loading the Material font.
const FEATHER_NAMES = { close: 'x', 'menu-down': 'chevron-down', 'menu-up': 'chevron-up' };
const PAPER_SETTINGS = {
    icon: ({ name, size, color }) => <Icon name={FEATHER_NAMES[name] ?? name} size={size} color={color} />,
};

SplashScreen.preventAutoHideAsync();

/** Hides the screens from screen readers and keyboard focus while a dialog or sheet is open. */
function ScreenLayer({ children }) {
    const hasOpenModal = useHasOpenModal();
    return (
        <SafeAreaView edges={['left', 'right']} style={styles.root}>
            <View aria-hidden={hasOpenModal} inert={hasOpenModal} collapsable={false} style={styles.root}>
                {children}
            </View>
        </SafeAreaView>
    );
}

/** Loads the fonts and provides what the shared components need. `onError` receives rendering errors. */
export function UiProvider({ onError, children }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    // After a font error the app starts with the system font.
    const isReady = areFontsLoaded || Boolean(fontError);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    useEffect(() => {
        // A phone bundle already contains every chunk, so there is no download to defer.
        if (Platform.OS !== 'web') {
            prefetchAnimatedComponents();
        }
    }, []);

    if (!isReady) {
        return null;
    }
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <ErrorBoundary onError={onError}>
                    {/* This host keeps dialogs and sheets inside the error boundary and below the toast. */}
                    <Portal.Host>
                        <ScreenLayer>{children}</ScreenLayer>
                        <ConfirmationHost />
                    </Portal.Host>
                </ErrorBoundary>
                <SuccessHost />
                <ToastHost />
            </PaperProvider>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.page },
});
