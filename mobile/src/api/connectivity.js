import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import { getApiUrl } from '../constants/config';
import { createWatchdog } from '../utils/watchdog';

const HEALTH_CHECK_TIMEOUT_MS = 15_000;
export const OFFLINE_CHECK_INTERVAL_MS = 5_000;

let activeHealthCheck = null;

/** Records an API response. It supersedes NetInfo's state and any health check in flight. */
export function markServerReachable() {
    activeHealthCheck = null;
    onlineManager.setOnline(true);
}

async function isServerHealthy() {
    const watchdog = createWatchdog(HEALTH_CHECK_TIMEOUT_MS);
    try {
        const response = await fetch(`${getApiUrl()}/health`, { signal: watchdog.signal });
        // A captive portal also answers 200, but not with this body.
        const { status } = await response.json();
        return status === 'ok';
    } catch {
        return false;
    } finally {
        watchdog.stop();
    }
}

/** Sets the online state from GET /health. Of overlapping checks, the last one started decides. */
async function checkConnectivity() {
    const healthCheck = isServerHealthy();
    activeHealthCheck = healthCheck;
    const isHealthy = await healthCheck;
    if (activeHealthCheck === healthCheck) {
        activeHealthCheck = null;
        onlineManager.setOnline(isHealthy);
    }
}

/** Records a failed request. One failure does not prove that the server is unreachable, so a health check decides. */
export function reportRequestFailure() {
    if (!activeHealthCheck) {
        checkConnectivity();
    }
}

/** NetInfo also emits for details such as the signal strength, which `listener` does not need. */
function subscribeToNetworkChanges(listener) {
    // NetInfo's own reachability request goes to a third-party host by default.
    NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });
    let previousState = {};
    return NetInfo.addEventListener((state) => {
        if (state.type !== previousState.type || state.isConnected !== previousState.isConnected) {
            listener();
        }
        previousState = state;
    });
}

/**
 * Feeds React Query's online and focus state. Returns the stop function.
 *
 * "Online" means that our server answers. NetInfo only triggers a check, because it reports a campus network without
 * internet access as offline and a network that cannot reach the server as online.
 */
export function startConnectivityMonitor() {
    // Replaces the default listener, which trusts the browser's online and offline events.
    onlineManager.setEventListener(() => undefined);

    const unsubscribeFromNetInfo = subscribeToNetworkChanges(checkConnectivity);

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
        focusManager.setFocused(appState !== 'background');
        // The system fails the requests of a suspended app, which leaves it offline although the network is up.
        if (appState === 'active' && !onlineManager.isOnline()) {
            checkConnectivity();
        }
    });

    const timer = setInterval(() => {
        if (!onlineManager.isOnline() && focusManager.isFocused() && !activeHealthCheck) {
            checkConnectivity();
        }
    }, OFFLINE_CHECK_INTERVAL_MS);

    return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
        clearInterval(timer);
    };
}
