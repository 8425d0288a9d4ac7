import { DomainError } from '@countersign/domain/errors.js';
import { ACCESS_REFUSALS } from '@countersign/domain/roles.js';
import { markPrepared } from '../db/preparedStatements.js';

const ACTOR_SQL = markPrepared(`
    SELECT u.id, u.full_name AS "fullName", u.role, u.department_id AS "departmentId", u.active, s.id AS "sessionId"
    FROM sessions s JOIN users u ON u.auth_id = s.account_id
    WHERE s.id = $sessionId`);

/** Returns the user behind the bearer token as stored now, so that a sign-out or role change counts at once. */
export async function authenticateRequest({ accessTokens, database }, request) {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const claims = token && (await accessTokens.verifyToken(token));
    const actor = claims && (await database.queryRow(ACTOR_SQL, { sessionId: claims.sid }));
    if (!actor) {
        throw new DomainError(ACCESS_REFUSALS.unauthenticated);
    }
    return actor;
}
