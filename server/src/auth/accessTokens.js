import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'HS256';
const DEFAULT_TTL_SECONDS = 15 * 60;
const MAX_CACHED_TOKEN_COUNT = 10_000;

export function createAccessTokens({ secret, ttlSeconds = DEFAULT_TTL_SECONDS }) {
    const key = new TextEncoder().encode(secret);
    // Caches only the signature check. The sign-in and the user are read from the database on every request.
    const claimsByToken = new LRUCache({ max: MAX_CACHED_TOKEN_COUNT });

    function signToken({ user, sessionId }) {
        return new SignJWT({ sid: sessionId, role: user.role })
            .setProtectedHeader({ alg: ALGORITHM })
            .setSubject(user.id)
            .setIssuedAt()
            .setExpirationTime(`${ttlSeconds}s`)
            .sign(key);
    }

    /** Returns the token's claims, or null if it is invalid or expired. */
    async function verifyToken(token) {
        const cachedClaims = claimsByToken.get(token);
        if (cachedClaims && cachedClaims.exp * 1000 > Date.now()) {
            return cachedClaims;
        }
        try {
            const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM], requiredClaims: ['sid'] });
            claimsByToken.set(token, payload);
            return payload;
        } catch (error) {
            if (error instanceof errors.JOSEError) {
                return null;
            }
            throw error;
        }
    }

    return { signToken, verifyToken };
}
