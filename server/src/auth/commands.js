import { DomainError } from '@countersign/domain/errors.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { ACCESS_REFUSALS } from '@countersign/domain/roles.js';
import { ADMINS_TOPIC, publishMessages } from '../live/messages.js';
import { findAccountByEmail, findAccountByUserId, lockAccount } from './accounts.js';
import { enqueueCodeMail } from './codeDelivery.js';
import { replaceCodeRecord, revokeCodes, verifyCode } from './codes.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession, endAllSessions } from './sessions.js';

/** Verifies `password` within the failure limit of `email` and `clientAddress`. */
async function verifyPasswordWithinLimit({ rateLimits }, { email, clientAddress, passwordHash, password }) {
    const { passwordFailures } = rateLimits;
    const limitKey = [email, clientAddress];
    await passwordFailures.assertAvailable(limitKey);
    if (!(await verifyPassword(passwordHash, password))) {
        await passwordFailures.consumeAttempt(limitKey);
        return false;
    }
    // Parallel guesses all pass the first check, and may have used up the limit since.
    await passwordFailures.assertAvailable(limitKey);
    await passwordFailures.resetCount(limitKey);
    return true;
}

/** Locks the account. Returns false if its password was replaced after `user` was read and verified. */
async function lockVerifiedAccount(context, user) {
    const { passwordHash } = await lockAccount(context, user.authId);
    return passwordHash === user.passwordHash;
}

async function replacePassword(context, user, { password, exceptSessionId }) {
    await context.models.Account.update({ passwordHash: await hashPassword(password) }, { where: { id: user.authId } });
    await revokeCodes(context, user.authId);
    await endAllSessions(context, user, { exceptSessionId });
}

export async function signIn(context, { input: { email, password }, clientAddress }) {
    const user = await findAccountByEmail(context, email);
    const attempt = { email, clientAddress, passwordHash: user?.passwordHash, password };
    if (!(await verifyPasswordWithinLimit(context, attempt))) {
        throw new DomainError(PEOPLE_REFUSALS.wrongCredentials);
    }
    if (!user.active) {
        throw new DomainError(ACCESS_REFUSALS.deactivated);
    }
    return context.database.runInTransaction(async () => {
        if (!(await lockVerifiedAccount(context, user))) {
            throw new DomainError(PEOPLE_REFUSALS.wrongCredentials);
        }
        return createSession(context, user);
    });
}

/** Runs the same statements whether or not `email` has an account, so that the response time doesn't tell. */
export async function requestPasswordReset(context, { input: { email }, clientAddress }) {
    const { resetRequests, resetMails } = context.rateLimits;
    await resetRequests.consumeAttempt([clientAddress]);
    if (await resetMails.tryConsumeAttempt([email])) {
        await context.database.runInTransaction(async () => {
            await enqueueCodeMail(context, await replaceCodeRecord(context, { email, purpose: 'reset' }));
        });
    }
}

/** Sets the password with an invitation or reset code, and signs in. */
export async function redeemCode(context, { input: { email, code, password }, clientAddress }) {
    const tokens = await context.database.runInTransaction(async () => {
        const user = await findAccountByEmail(context, email);
        if (!user?.active) {
            return null;
        }
        await lockAccount(context, user.authId);
        if (!(await verifyCode(context, user.authId, code))) {
            // Throwing would roll back the count of failed attempts.
            return null;
        }
        await replacePassword(context, user, { password });
        if (!user.passwordHash) {
            await publishMessages(context, [{ name: 'user', id: user.id, topics: [ADMINS_TOPIC] }]);
        }
        return createSession(context, user);
    });
    if (!tokens) {
        throw new DomainError(PEOPLE_REFUSALS.wrongCode);
    }
    await context.rateLimits.passwordFailures.resetCount([email, clientAddress]);
    return tokens;
}

export async function changePassword(context, { actor, input: { currentPassword, newPassword }, clientAddress }) {
    const user = await findAccountByUserId(context, actor.id);
    const attempt = { email: user.email, clientAddress, passwordHash: user.passwordHash, password: currentPassword };
    if (!(await verifyPasswordWithinLimit(context, attempt))) {
        throw new DomainError(PEOPLE_REFUSALS.wrongPassword);
    }
    await context.database.runInTransaction(async () => {
        if (!(await lockVerifiedAccount(context, user))) {
            throw new DomainError(PEOPLE_REFUSALS.wrongPassword);
        }
        await replacePassword(context, user, { password: newPassword, exceptSessionId: actor.sessionId });
    });
}
