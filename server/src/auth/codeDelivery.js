// The unsent rows of `account_codes` are the mail queue. A job sends one of them without delay; the sweep sends an
// import's, and whatever an outage or a crashed server left. Each attempt generates the code, so no job payload holds
// one, and an outage doesn't use up its lifetime.
import { addMinutes } from 'date-fns/addMinutes';
import { enqueueJob } from '../jobs/queue.js';
import { isMailRejection, isRecipientRejection, MAIL_LOCK_MINUTES, sendMail } from '../mail/sendMail.js';
import { buildCodeContent } from './codeMail.js';
import { issueCode } from './codes.js';

// Together these retry a rejected mail for about 3 days.
export const MAX_REJECTION_COUNT = 78;
const MAX_RETRY_DELAY_MINUTES = 60;

const LOCK_RECORD_SQL = `
    UPDATE account_codes c SET next_mail_at = $lockedUntil FROM users u
    WHERE c.id = $codeId AND c.next_mail_at <= $now AND u.auth_id = c.account_id
    RETURNING c.id, c.account_id AS "accountId", c.purpose, c.rejection_count AS "rejectionCount",
        json_build_object('fullName', u.full_name, 'email', u.email) AS recipient`;

const NEXT_DUE_RECORD_SQL = 'SELECT id FROM account_codes WHERE next_mail_at <= $now ORDER BY next_mail_at LIMIT 1';

/** Returns null if the record is sent, revoked or not due. The lock expires, so a crashed server does not keep it. */
function tryLockRecord({ database, getNow }, codeId) {
    const now = getNow();
    const lockedUntil = addMinutes(now, MAIL_LOCK_MINUTES).toISOString();
    return database.queryRow(LOCK_RECORD_SQL, { codeId, now, lockedUntil });
}

async function updateRecord({ models }, { id }, fields) {
    await models.AccountCode.update(fields, { where: { id } });
}

/** A permanent rejection is retried too, because a misconfigured relay rejects valid addresses in the same way. */
function buildRetryFields(record, error, now) {
    if (!isMailRejection(error)) {
        return { nextMailAt: now };
    }
    const rejectionCount = record.rejectionCount + 1;
    if (rejectionCount >= MAX_REJECTION_COUNT) {
        return { rejectionCount, state: 'undeliverable', nextMailAt: null };
    }
    const delayMinutes = Math.min(2 ** record.rejectionCount, MAX_RETRY_DELAY_MINUTES);
    const state = isRecipientRejection(error) ? 'undeliverable' : 'queued';
    return { rejectionCount, state, nextMailAt: addMinutes(now, delayMinutes) };
}

/** Mails a new code for the record `codeId` if it is due. Any SMTP error is thrown after the retry is scheduled. */
export async function deliverCode(context, codeId) {
    const record = await tryLockRecord(context, codeId);
    const code = record && (await issueCode(context, record));
    if (!code) {
        return;
    }
    try {
        await sendMail(context, record.recipient, buildCodeContent(context.config, record, code));
    } catch (error) {
        await updateRecord(context, record, buildRetryFields(record, error, context.getNow()));
        throw error;
    }
    await updateRecord(context, record, { state: 'sent', nextMailAt: null });
}

/** Like `deliverCode`, but throws only the errors that would recur for any other mail. */
export async function sendCodeMail(context, { codeId }) {
    try {
        await deliverCode(context, codeId);
    } catch (error) {
        if (!isMailRejection(error)) {
            throw error;
        }
        context.logger.warn({ codeId, responseCode: error.responseCode }, 'SMTP server rejected a code mail');
    }
}

export function enqueueCodeMail(context, codeId) {
    return enqueueJob(context, 'sendCodeMail', { codeId });
}

export async function sendDueCodeMails(context, { signal }) {
    while (!signal.aborted) {
        const record = await context.database.queryRow(NEXT_DUE_RECORD_SQL, { now: context.getNow() });
        if (!record) {
            return;
        }
        await sendCodeMail(context, { codeId: record.id });
    }
}
