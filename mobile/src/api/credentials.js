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
    useSessionStore.setState({ credentials: await readStoredCredentials() });
}

export async function saveCredentials(credentials) {
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
    useSessionStore.setState({ credentials });
}

export async function clearCredentials() {
    await secureStorage.removeItem(STORAGE_KEY);
    useSessionStore.setState({ credentials: null });
}

/** Adopts a sign-in, token refresh or sign-out from another browser tab. Returns the stop function. */
export function watchStoredCredentials() {
    return subscribeToOtherTabs(STORAGE_KEY, loadCredentials);
}
