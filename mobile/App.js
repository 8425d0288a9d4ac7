import './src/utils/intlPolyfills';
import './src/utils/zodConfig';

import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from './src/api/queryClient';
import { UiProvider } from './src/components/UiProvider';
import { AppServicesContext } from './src/hooks/useAppServices';
import { usePushChannel } from './src/hooks/usePushChannel';
import { useServerSync } from './src/hooks/useServerSync';
import { RootNavigator } from './src/navigation/RootNavigator';
import { reportError, startCrashReporting } from './src/utils/crashReporting';

/**
 * Builds the root component.
 *
 * @param {object} [services]
 * @param {import('./src/api/pushChannel').PushChannel} [services.pushChannel] Delivers push notifications.
 * @param {import('react').ComponentType} [services.SignInExtras] Rendered below the sign-in form.
 */
export function createApp(services = {}) {
    startCrashReporting();

    return function App() {
        useServerSync();
        usePushChannel(services.pushChannel);

        return (
            <AppServicesContext value={services}>
                <QueryClientProvider client={queryClient}>
                    <UiProvider onError={reportError}>
                        <RootNavigator />
                    </UiProvider>
                </QueryClientProvider>
            </AppServicesContext>
        );
    };
}
