import { createHmac, randomInt } from 'node:crypto';
import { ACCOUNT_LIMITS } from '@countersign/domain/people/authSchemas.js';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { lockAccount } from './accounts.js';

// Without 0, 1, I, L and O, which are easily misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const LIFETIME_MINUTES_BY_PURPOSE = {
    invitation: ACCOUNT_LIMITS.invitationLifetimeDays * minutesInDay,
    reset: ACCOUNT_LIMITS.resetLifetimeMinutes,
};

/** A condition on the `account_codes` row `c`. Binds `$now`. */
export const IS_CODE_VALID_SQL = `(c.expires_at > $now AND c.failed_attempt_count < ${ACCOUNT_LIMITS.maxCodeAttemptCount})`;

/** Keyed, because a plain hash of so short a code could be reversed from a copy of the database. */
function hashCode({ jwtSecret }, accountId, code) {
    return createHmac('sha256', jwtSecret).update(`code:${accountId}:${code}`).digest('base64url');
}

/** Revokes the account's code for `purpose`. Returns the id of a new record, which has no code until `issueCode`. */
export function replaceCodeRecord(context, { accountId, purpose }) {
    const { AccountCode } = context.models;
    return context.database.runInTransaction(async () => {
        await lockAccount(context, accountId);
        await AccountCode.destroy({ where: { accountId, purpose } });
        const record = await AccountCode.create({ accountId, purpose });
        return record.id;
    });
}

/** Generates a code for `record`, stores its hash and starts its lifetime. Returns null if `record` was revoked. */
export async function issueCode({ config, models, getNow }, { id, accountId, purpose }) {
    const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    const [updatedCount] = await models.AccountCode.update(
        {
            codeHash: hashCode(config, accountId, code),
            expiresAt: addMinutes(getNow(), LIFETIME_MINUTES_BY_PURPOSE[purpose]),
            failedAttemptCount: 0,
        },
        { where: { id } },
    );
    return updatedCount === 1 ? code : null;
}

/** A wrong `code` counts against each code of the account, so the caller must hold its lock, and commit either way. */
export async function verifyCode({ config, database, models, getNow }, accountId, code) {
    const match = await database.queryRow(
        `SELECT id FROM account_codes c WHERE account_id = $accountId AND code_hash = $codeHash AND ${IS_CODE_VALID_SQL}`,
        { accountId, codeHash: hashCode(config, accountId, code), now: getNow() },
    );
    if (!match) {
        await models.AccountCode.increment('failedAttemptCount', { where: { accountId } });
    }
    return match !== null;
}

export async function revokeCodes(context, accountId) {
    await lockAccount(context, accountId);
    await context.models.AccountCode.destroy({ where: { accountId } });
}

export async function deleteExpiredCodes({ database, getNow }) {
    await database.queryRows('DELETE FROM account_codes WHERE expires_at <= $now', { now: getNow() });
}
