import { hasActiveProfile } from '@countersign/domain/roles.js';
import { addMinutes } from 'date-fns/addMinutes';
import { isMailRejection, MAIL_LOCK_MINUTES, sendMail } from '../mail/sendMail.js';
import { listDueUserIds, loadDigest, tryLockCursor, updateCursor } from './digestCursors.js';
import { buildDigestContent } from './digestMail.js';

const UNREAD_DELAY_MINUTES = 10;
export const MAX_DIGEST_ITEM_COUNT = 20;
const MIN_MAIL_INTERVAL_MINUTES = 10;
const PERMANENT_REJECTION_RETRY_MINUTES = 6 * 60;

function getTimeIn({ getNow }, minutes) {
    return addMinutes(getNow(), minutes).toISOString();
}

/** Returns whether a mail was sent. */
async function mailUnreadNotifications(context, userId, cutoff) {
    const user = await context.models.User.findByPk(userId, { raw: true });
    if (!user.pushEnabled || !hasActiveProfile(user)) {
        return false;
    }
    const digest = await loadDigest(context, userId, { cutoff, limit: MAX_DIGEST_ITEM_COUNT });
    if (digest.totalCount === 0) {
        return false;
    }
    await sendMail(context, user, buildDigestContent(digest, context.config.publicUrl));
    return true;
}

async function handleDigestError(context, userId, error) {
    if (!isMailRejection(error)) {
        await updateCursor(context, userId, { lockedUntil: context.getNow() });
        throw error;
    }
    const { responseCode } = error;
    context.logger.warn({ userId, responseCode }, 'SMTP server rejected a digest');
    const retryMinutes = responseCode >= 500 ? PERMANENT_REJECTION_RETRY_MINUTES : MIN_MAIL_INTERVAL_MINUTES;
    await updateCursor(context, userId, { lockedUntil: getTimeIn(context, retryMinutes) });
}

async function processDigest(context, userId, cutoff) {
    let wasSent;
    try {
        wasSent = await mailUnreadNotifications(context, userId, cutoff);
    } catch (error) {
        await handleDigestError(context, userId, error);
        return;
    }
    const lockedUntil = getTimeIn(context, wasSent ? MIN_MAIL_INTERVAL_MINUTES : 0);
    await updateCursor(context, userId, { processedUntil: cutoff, lockedUntil });
}

/** Mails each user the notifications that stayed unread. It holds no database connection while it waits for SMTP. */
export async function sendDigests(context, { signal } = {}) {
    const cutoff = getTimeIn(context, -UNREAD_DELAY_MINUTES);
    for (const userId of await listDueUserIds(context, cutoff)) {
        if (signal?.aborted) {
            return;
        }
        if (await tryLockCursor(context, userId, getTimeIn(context, MAIL_LOCK_MINUTES))) {
            await processDigest(context, userId, cutoff);
        }
    }
}
