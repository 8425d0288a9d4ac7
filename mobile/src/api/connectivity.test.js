import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';

import { AppState } from 'react-native';
import { createDeferred } from '../../test/deferred';
import {
    markServerReachable,
    OFFLINE_CHECK_INTERVAL_MS,
    reportRequestFailure,
    startConnectivityMonitor,
} from './connectivity';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.useFakeTimers();

let stopMonitor;

async function emitNetInfoState(state) {
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    listener(state);
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
    fetch.mockReset().mockResolvedValue({ json: async () => ({ status: 'ok' }) });
    markServerReachable();
    stopMonitor = startConnectivityMonitor();
});

afterEach(() => stopMonitor());

test('goes offline when the network changes and the server does not answer', async () => {
    fetch.mockRejectedValue(new Error('Network request failed'));
    await emitNetInfoState({ isConnected: false });
    expect(onlineManager.isOnline()).toBe(false);
});

test('goes offline behind a captive portal', async () => {
    fetch.mockResolvedValue({ json: async () => JSON.parse('<h1>Wi-Fi sign-in</h1>') });
    await emitNetInfoState({ isConnected: true });
    expect(onlineManager.isOnline()).toBe(false);
});

test('stays online when NetInfo reports offline but the server answers', async () => {
    await emitNetInfoState({ isConnected: false });
    expect(onlineManager.isOnline()).toBe(true);
});

test('sends no health check for a change in signal strength', async () => {
    await emitNetInfoState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
    await emitNetInfoState({ type: 'wifi', isConnected: true, details: { strength: 60 } });
    expect(fetch).toHaveBeenCalledTimes(1);
});

test('stays online after a single failed request', async () => {
    reportRequestFailure();
    await jest.advanceTimersByTimeAsync(0);
    expect(onlineManager.isOnline()).toBe(true);
});

test('returns online without a NetInfo event once the server answers', async () => {
    onlineManager.setOnline(false);
    await jest.advanceTimersByTimeAsync(OFFLINE_CHECK_INTERVAL_MS);
    expect(onlineManager.isOnline()).toBe(true);
});

test('returns online as soon as the app is back in the foreground', async () => {
    onlineManager.setOnline(false);
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    handleAppStateChange('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineManager.isOnline()).toBe(true);
});

test('ignores a failed health check that an API response has superseded', async () => {
    const healthResponse = createDeferred();
    fetch.mockReturnValue(healthResponse.promise);
    reportRequestFailure();

    markServerReachable();
    healthResponse.reject(new Error('Network request failed'));
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineManager.isOnline()).toBe(true);
});
