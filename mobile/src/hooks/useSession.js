import { jwtDecode } from 'jwt-decode';

import { useSessionStore } from '../api/sessionStore';

/** Returns the /me record. It is set on every screen behind sign-in. */
export function useCurrentUser() {
    return useSessionStore((state) => state.user);
}

/** Returns 'restoring', 'signedOut', 'notActivated', 'deactivated' or 'signedIn'. */
export function useSessionStatus() {
    return useSessionStore((state) => state.status);
}

/** Returns the access token's unverified `{ role, expiresAt }` for display, or null without a readable token. */
export function useTokenClaims() {
    const accessToken = useSessionStore((state) => state.credentials?.accessToken);
    try {
        const { role, exp } = jwtDecode(accessToken);
        return { role, expiresAt: new Date(exp * 1000).toISOString() };
    } catch {
        return null;
    }
}
