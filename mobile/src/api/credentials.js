import { subscribeToOtherTabs } from '../utils/browserTabs';
import { secureStorage } from '../utils/secureStorage';
import { useSessionStore } from './sessionStore';

const STORAGE_KEY = 'countersign.credentials';

export function getCredentials() {
    return useSessionStore.getState().credentials;
}

async function readStoredCredentials() {
    try {
        return JSON.parse(await secureStorage.getItem(STORAGE_KEY));
    } catch {
        // The keystore is locked or its key was invalidated. At start-up this yields null, which leads to sign-in.
        return getCredentials();
    }
}

export async function loadCredentials() {
    const previousCredentials = getCredentials();
    const credentials = await readStoredCredentials();
    // A sign-in or sign-out during the read is newer than the value read.
    if (getCredentials() === previousCredentials) {
        useSessionStore.setState({ credentials });
    }
}

export async function saveCredentials(credentials) {
    useSessionStore.setState({ credentials });
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export async function clearCredentials() {
    useSessionStore.setState({ credentials: null });
    await secureStorage.removeItem(STORAGE_KEY);
}

/** Adopts a sign-in, token refresh or sign-out from another browser tab. Returns the stop function. */
export function watchStoredCredentials() {
    return subscribeToOtherTabs(STORAGE_KEY, loadCredentials);
}
