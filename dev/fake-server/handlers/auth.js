import { DomainError } from '@countersign/domain/errors.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { findUserByEmail, issueCode, updateUser } from '../people.js';
import { createSession, endSessions, refreshSession } from '../sessions.js';

/** Ends the user's sessions, except `user.sessionId` if it is set. */
function replacePassword(context, user, password) {
    updateUser(context, { actor: user, userId: user.id, fields: { password } });
    context.store.codes.delete(user.email);
    endSessions(context, ({ id, userId }) => userId === user.id && id !== user.sessionId);
}

export const authHandlers = {
    'POST /auth/login': (context, { body }) => {
        const user = findUserByEmail(context, body.email);
        if (user?.password !== body.password) {
            throw new DomainError(PEOPLE_REFUSALS.wrongCredentials);
        }
        return createSession(context, user);
    },

    'POST /auth/refresh': (context, { body }) => refreshSession(context, body.refreshToken),

    'POST /auth/logout': (context, { body }) => {
        const token = context.store.refreshTokens.get(body.refreshToken);
        endSessions(context, ({ id }) => id === token?.sessionId);
    },

    'POST /auth/forgot': (context, { body }) => {
        if (findUserByEmail(context, body.email)?.active) {
            issueCode(context, body.email);
        }
    },

    'POST /auth/password': (context, { body }) => {
        const user = findUserByEmail(context, body.email);
        if (!user?.active || context.store.codes.get(body.email) !== body.code) {
            throw new DomainError(PEOPLE_REFUSALS.wrongCode);
        }
        replacePassword(context, user, body.password);
        return createSession(context, user);
    },

    'POST /me/password': (context, { actor, body }) => {
        if (actor.password !== body.currentPassword) {
            throw new DomainError(PEOPLE_REFUSALS.wrongPassword);
        }
        replacePassword(context, actor, body.newPassword);
    },
};
