import { runWithTabLock } from '../utils/browserTabs';
import { showToast } from '../utils/feedback';
import { ApiError, isDeactivationError } from './ApiError';
import { exchangeRefreshToken } from './auth';
import { clearCredentials, getCredentials, loadCredentials, saveCredentials } from './credentials';
import { useSessionStore } from './sessionStore';

const SESSION_ENDED_MESSAGE = 'You have been signed out. Please sign in again.';

/** Refreshes in flight, by the access token that the server rejected. */
const pendingRefreshes = new Map();

function createSessionEndedError() {
    return new ApiError({ code: 'session_ended', message: SESSION_ENDED_MESSAGE });
}

function assertCurrentSession(credentials) {
    if (!credentials || credentials.sessionId !== getCredentials()?.sessionId) {
        throw createSessionEndedError();
    }
}

/** Discards the outcome if the session ends meanwhile, so that a late response never reaches the next user. */
async function runInSession(credentials, request) {
    assertCurrentSession(credentials);
    try {
        const result = await request(credentials);
        assertCurrentSession(credentials);
        return result;
    } catch (error) {
        assertCurrentSession(credentials);
        if (isDeactivationError(error)) {
            useSessionStore.setState({ status: 'deactivated' });
        }
        throw error;
    }
}

async function rotateTokens(rejectedCredentials) {
    await loadCredentials();
    assertCurrentSession(rejectedCredentials);
    if (getCredentials().refreshToken !== rejectedCredentials.refreshToken) {
        // An earlier request or another tab has already rotated the pair.
        return;
    }
    try {
        const tokens = await runInSession(rejectedCredentials, ({ refreshToken }) =>
            exchangeRefreshToken(refreshToken),
        );
        await saveCredentials({ ...rejectedCredentials, ...tokens });
    } catch (error) {
        if (error.status !== 401) {
            throw error;
        }
        await clearCredentials();
        showToast(SESSION_ENDED_MESSAGE);
        throw createSessionEndedError();
    }
}

function refreshTokens(rejectedCredentials) {
    const { accessToken } = rejectedCredentials;
    if (!pendingRefreshes.has(accessToken)) {
        const refresh = runWithTabLock('countersign.refresh', () => rotateTokens(rejectedCredentials));
        pendingRefreshes.set(
            accessToken,
            refresh.finally(() => pendingRefreshes.delete(accessToken)),
        );
    }
    return pendingRefreshes.get(accessToken);
}

/** Calls `request({ accessToken })`. After a 401, refreshes the tokens and calls it once more. */
export async function runWithAccessToken(request) {
    const credentials = getCredentials();
    try {
        return await runInSession(credentials, request);
    } catch (error) {
        if (error.status !== 401) {
            throw error;
        }
    }
    await refreshTokens(credentials);
    assertCurrentSession(credentials);
    return runInSession(getCredentials(), request);
}
