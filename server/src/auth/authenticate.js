import { DomainError } from '@countersign/domain/errors.js';
import { ACCESS_REFUSALS } from '@countersign/domain/roles.js';
import DataLoader from 'dataloader';
import { markPrepared } from '../db/preparedStatements.js';

const ACTORS_SQL = markPrepared(`
    SELECT u.id, u.full_name AS "fullName", u.role, u.department_id AS "departmentId", u.active, s.id AS "sessionId"
    FROM sessions s JOIN users u ON u.auth_id = s.account_id
    WHERE s.id = ANY($sessionIds)`);

/**
 * Returns `authenticateRequest(request)`, which resolves to the user behind the bearer token as stored now, so that a
 * sign-out or role change counts at once. Requests that arrive together share one query.
 */
export function createAuthenticator({ accessTokens, database }) {
    async function loadActors(sessionIds) {
        const actors = await database.queryRows(ACTORS_SQL, { sessionIds });
        return sessionIds.map((sessionId) => actors.find((actor) => actor.sessionId === sessionId));
    }

    const actorLoader = new DataLoader(loadActors, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate });

    return async function authenticateRequest(request) {
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        const claims = token && (await accessTokens.verifyToken(token));
        const actor = claims && (await actorLoader.load(claims.sid));
        if (!actor) {
            throw new DomainError(ACCESS_REFUSALS.unauthenticated);
        }
        return actor;
    };
}
