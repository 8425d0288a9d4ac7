import { useEffect } from 'react';

import { startConnectivityMonitor } from '../api/connectivity';
import { startLiveUpdates } from '../api/liveUpdates';
import { startSessionManager } from '../api/session';
import { selectSignedInUserId, useSessionStore } from '../api/sessionStore';
import { startTickSync } from '../api/tickQueue';

/** Runs the background services that keep the app and the server in sync. Called once, by the root component. */
export function useServerSync() {
    const userId = useSessionStore(selectSignedInUserId);

    useEffect(() => startConnectivityMonitor(), []);
    useEffect(() => startSessionManager(), []);
    useEffect(() => (userId ? startLiveUpdates() : undefined), [userId]);
    useEffect(() => (userId ? startTickSync() : undefined), [userId]);
}
