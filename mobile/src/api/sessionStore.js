import { create } from 'zustand';

/**
 * - status: 'restoring' | 'signedOut' | 'notActivated' | 'deactivated' | 'signedIn'
 * - user: the last loaded /me record. It outlives sign-out, because screens still render during their exit transition.
 * - credentials: `{ sessionId, accessToken, refreshToken }` or null. `sessionId` is generated on the device at sign-in
 *   and identifies the owner of cached data and of requests in flight.
 */
export const useSessionStore = create(() => ({ status: 'restoring', user: null, credentials: null }));

export function selectSignedInUserId({ status, user }) {
    return status === 'signedIn' ? user.id : null;
}

/** Calls `listener` when a user signs in or out, or loses access. Returns the unsubscribe function. */
export function subscribeToUserChange(listener) {
    return useSessionStore.subscribe((session, previousSession) => {
        if (selectSignedInUserId(session) !== selectSignedInUserId(previousSession)) {
            listener();
        }
    });
}
