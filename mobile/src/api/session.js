import { deleteDownloadedFiles } from '../utils/deviceFiles';
import { hideToast } from '../utils/feedback';
import { createRandomId } from '../utils/randomId';
import { exchangeCode, exchangePassword, revokeRefreshToken } from './auth';
import { clearCache, startCachePersistence } from './cachePersistence';
import {
    clearCredentials,
    getCredentials,
    loadCredentials,
    saveCredentials,
    watchStoredCredentials,
} from './credentials';
import { reloadProfile, watchProfile } from './currentUser';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { useSessionStore } from './sessionStore';
import { clearTicks } from './tickQueue';

/** `{ sessionId, opening, stopPersistence, stopWatchingProfile }` of the session that owns the query cache. */
let activeSession = null;

function openSession(sessionId) {
    const { stop, restoration } = startCachePersistence(sessionId);
    const session = { sessionId, stopPersistence: stop };
    session.opening = restoration.then(() => {
        if (activeSession === session) {
            session.stopWatchingProfile = watchProfile();
        }
    });
    activeSession = session;
}

function closeSession() {
    activeSession?.stopPersistence();
    activeSession?.stopWatchingProfile?.();
    activeSession = null;
}

function clearSessionData() {
    useSessionStore.setState({ status: 'signedOut' });
    clearCache();
    deleteDownloadedFiles();
}

/** The single path for sign-in, sign-out, a refused refresh and a change of user in another tab. */
function handleSessionChange({ credentials, status }, previousState) {
    if (credentials?.sessionId !== previousState.credentials?.sessionId) {
        if (activeSession) {
            closeSession();
            clearSessionData();
        }
        if (credentials) {
            openSession(credentials.sessionId);
        }
    } else if (status === 'deactivated' && previousState.status === 'signedIn') {
        // Any route can report the deactivation. The refused /me then removes the cached data.
        queryClient.invalidateQueries({ queryKey: queryKeys.me() }, { cancelRefetch: false });
    }
}

async function restoreSession() {
    await loadCredentials();
    const credentials = getCredentials();
    if (!credentials) {
        clearSessionData();
    } else if (!activeSession) {
        openSession(credentials.sessionId);
    }
}

/** Restores the stored session and keeps the query cache bound to the current one. Returns the stop function. */
export function startSessionManager() {
    const unsubscribe = useSessionStore.subscribe(handleSessionChange);
    const stopWatchingCredentials = watchStoredCredentials();
    deleteDownloadedFiles();
    restoreSession();
    return () => {
        unsubscribe();
        stopWatchingCredentials();
        closeSession();
    };
}

async function createSession(tokens) {
    await saveCredentials({ ...tokens, sessionId: createRandomId() });
    await activeSession.opening;
    try {
        await reloadProfile();
    } catch (error) {
        // The form reports a failure, so the device must not stay signed in.
        await clearCredentials();
        throw error;
    }
}

export async function signIn({ email, password }) {
    await createSession(await exchangePassword({ email, password }));
}

/** Redeems an invitation or reset code, and signs in. */
export async function setPassword({ email, code, password }) {
    await createSession(await exchangeCode({ email, code, password }));
}

/** Clears the tokens, the cache and the tick queue. Works offline. */
export async function signOut() {
    const credentials = getCredentials();
    clearTicks();
    // A toast can name one of the user's tasks, or offer to retry their write.
    hideToast();
    await clearCredentials();
    if (credentials) {
        // If the server is unreachable, the discarded refresh token expires on its own.
        revokeRefreshToken(credentials.refreshToken).catch(() => {});
    }
}
