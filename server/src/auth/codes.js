import { createHmac, randomInt } from 'node:crypto';
import { ACCOUNT_LIMITS } from '@countersign/domain/people/authSchemas.js';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { createId } from '../db/ids.js';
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

const REPLACE_RECORD_SQL = `
    INSERT INTO account_codes (id, account_id, purpose)
    SELECT $codeId, auth_id, $purpose FROM users WHERE email = $email AND active
    ON CONFLICT (account_id, purpose) DO UPDATE SET id = excluded.id, state = DEFAULT, code_hash = NULL,
        expires_at = NULL, failed_attempt_count = 0, next_mail_at = DEFAULT, rejection_count = 0`;

/** Keyed, because a plain hash of so short a code could be reversed from a copy of the database. */
function hashCode({ jwtSecret }, accountId, code) {
    return createHmac('sha256', jwtSecret).update(`code:${accountId}:${code}`).digest('base64url');
}

/**
 * Revokes the code for `purpose` of the active user with `email`. Returns the id of a new, unsent record, which has no
 * code until `issueCode`. If there is no such user, no record has that id.
 */
export async function replaceCodeRecord({ database }, { email, purpose }) {
    const codeId = createId();
    await database.queryRows(REPLACE_RECORD_SQL, { codeId, email, purpose });
    return codeId;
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

/** A queued record stays, because its next delivery attempt generates a new code. */
export async function deleteExpiredCodes({ database, getNow }) {
    await database.queryRows(`DELETE FROM account_codes WHERE expires_at <= $now AND state <> 'queued'`, {
        now: getNow(),
    });
}
