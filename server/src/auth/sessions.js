import { createHash, randomBytes } from 'node:crypto';
import { DomainError } from '@countersign/domain/errors.js';
import { ACCESS_REFUSALS } from '@countersign/domain/roles.js';
import { addDays } from 'date-fns/addDays';
import { Op } from 'sequelize';
import { DISCONNECT, getUserTopic, publishMessages } from '../live/messages.js';

export const REFRESH_TOKEN_LIFETIME_DAYS = 60;
const REFRESH_TOKEN_BYTE_COUNT = 32;

const LOCK_SESSION_SQL = `
    SELECT s.id AS "sessionId", r.generation, json_build_object('id', u.id, 'role', u.role, 'active', u.active) AS user
    FROM refresh_tokens r JOIN sessions s ON s.id = r.session_id JOIN users u ON u.auth_id = s.account_id
    WHERE r.token_hash = $tokenHash AND r.expires_at > $now
    FOR UPDATE OF s`;

const DELETE_EXPIRED_SQL = `
    WITH expired AS (DELETE FROM refresh_tokens WHERE expires_at <= $now RETURNING session_id)
    DELETE FROM sessions s
    WHERE id IN (SELECT session_id FROM expired)
        AND NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = s.id AND expires_at > $now)`;

function hashToken(refreshToken) {
    return createHash('sha256').update(refreshToken).digest('base64url');
}

function lockSession({ database, getNow }, refreshToken) {
    return database.queryRow(LOCK_SESSION_SQL, { tokenHash: hashToken(refreshToken), now: getNow() });
}

async function issueTokens({ accessTokens, models, getNow }, { user, sessionId, generation }) {
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
    const expiresAt = addDays(getNow(), REFRESH_TOKEN_LIFETIME_DAYS);
    await models.RefreshToken.create({ tokenHash: hashToken(refreshToken), sessionId, generation, expiresAt });
    return { accessToken: await accessTokens.signToken({ user, sessionId }), refreshToken };
}

/** Streams of the sessions that remain reconnect by themselves. */
function disconnectStreams(context, user) {
    return publishMessages(context, [{ name: DISCONNECT, topics: [getUserTopic(user.id)] }]);
}

/** Returns the first token pair of a new session. Call it in a transaction. */
export async function createSession(context, user) {
    const session = await context.models.Session.create({ accountId: user.authId, createdAt: context.getNow() });
    return issueTokens(context, { user, sessionId: session.id, generation: 1 });
}

/**
 * Exchanges `refreshToken` for a new pair. A token is revoked when a successor is first used, because only that proves
 * that the client received one. So parallel requests and lost responses need no grace period.
 */
export function refreshSession(context, refreshToken) {
    return context.database.runInTransaction(async () => {
        const session = await lockSession(context, refreshToken);
        if (!session) {
            throw new DomainError(ACCESS_REFUSALS.unauthenticated);
        }
        const { sessionId, generation, user } = session;
        if (!user.active) {
            throw new DomainError(ACCESS_REFUSALS.deactivated);
        }
        await context.models.RefreshToken.destroy({ where: { sessionId, generation: { [Op.lt]: generation } } });
        return issueTokens(context, { user, sessionId, generation: generation + 1 });
    });
}

export function endSession(context, refreshToken) {
    return context.database.runInTransaction(async () => {
        const session = await lockSession(context, refreshToken);
        if (session) {
            await context.models.Session.destroy({ where: { id: session.sessionId } });
            await disconnectStreams(context, session.user);
        }
    });
}

export async function endAllSessions(context, user, { exceptSessionId = null } = {}) {
    await context.database.queryRows(
        'DELETE FROM sessions WHERE account_id = $accountId AND id IS DISTINCT FROM $exceptSessionId',
        { accountId: user.authId, exceptSessionId },
    );
    await disconnectStreams(context, user);
}

export async function deleteExpiredSessions({ database, getNow }) {
    await database.queryRows(DELETE_EXPIRED_SQL, { now: getNow() });
}
