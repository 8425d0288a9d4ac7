import { Platform } from 'react-native';

// Browser tabs share one storage. A phone runs a single app instance and needs no coordination.

/** Calls `listener` when another tab writes `storageKey`. Returns the unsubscribe function. */
export function subscribeToOtherTabs(storageKey, listener) {
    if (Platform.OS !== 'web') {
        return () => {};
    }
    const handleStorageEvent = (event) => {
        // event.key is null after localStorage.clear().
        if (event.key === storageKey || event.key === null) {
            listener();
        }
    };
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
}

/** Runs `callback` while no other tab holds `lockName`. Web Locks exist only in secure contexts. */
export function runWithTabLock(lockName, callback) {
    if (Platform.OS === 'web' && navigator.locks) {
        return navigator.locks.request(lockName, callback);
    }
    return callback();
}
