import { randomUUID } from 'node:crypto';
import { assertAllowed } from '@countersign/domain/errors.js';
import { ACCESS_REFUSALS, checkAccessLevel } from '@countersign/domain/roles.js';
import { DISCONNECT, getUserTopic } from '@countersign/server/src/live/messages.js';
import { deleteRecords, getRecord, listRecords } from './store.js';

function getSessionUser({ store }, sessionId) {
    return store.users.get(getRecord(store.sessions, sessionId, ACCESS_REFUSALS.unauthenticated).userId);
}

async function issueTokens(context, sessionId, generation) {
    const user = getSessionUser(context, sessionId);
    assertAllowed(checkAccessLevel(user, 'account'));
    const refreshToken = randomUUID();
    context.store.refreshTokens.set(refreshToken, { sessionId, generation });
    return { accessToken: await context.accessTokens.signToken({ user, sessionId }), refreshToken };
}

export async function authenticateRequest(context, request) {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const claims = token ? await context.accessTokens.verifyToken(token) : null;
    return { ...getSessionUser(context, claims?.sid), sessionId: claims.sid };
}

export function createSession(context, user) {
    const id = randomUUID();
    context.store.sessions.set(id, { id, userId: user.id });
    return issueTokens(context, id, 1);
}

/** As on the real server, a refresh token is revoked when a successor is first used. */
export function refreshSession(context, refreshToken) {
    const { refreshTokens } = context.store;
    const { sessionId, generation } = getRecord(refreshTokens, refreshToken, ACCESS_REFUSALS.unauthenticated);
    deleteRecords(refreshTokens, (token) => token.sessionId === sessionId && token.generation < generation);
    return issueTokens(context, sessionId, generation + 1);
}

export function endSessions({ store, streamHub }, predicate) {
    for (const { id, userId } of listRecords(store.sessions, predicate)) {
        store.sessions.delete(id);
        streamHub.dispatch({ name: DISCONNECT, topics: [getUserTopic(userId)] });
    }
}
