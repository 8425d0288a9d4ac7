import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { CALENDAR_REFUSALS } from '@countersign/domain/calendar/refusals.js';
import { DomainError } from '@countersign/domain/errors.js';
import { hasActiveProfile } from '@countersign/domain/roles.js';

function signLinkId({ jwtSecret }, linkId) {
    return createHmac('sha256', jwtSecret).update(`calendar-link:${linkId}`).digest('base64url');
}

function isValidSecret(config, { linkId, secret }) {
    const expectedBytes = Buffer.from(signLinkId(config, linkId));
    const actualBytes = Buffer.from(secret);
    return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

/** Returns `{ url, createdAt }`, or null. */
export async function findCalendarLink({ config, models }, actor) {
    const link = await models.CalendarLink.findOne({ where: { userId: actor.id }, raw: true });
    if (!link) {
        return null;
    }
    const url = `${config.publicUrl}/api/calendar/feeds/${link.id}/${signLinkId(config, link.id)}.ics`;
    return { url, createdAt: link.createdAt };
}

/** Keeps an existing link, so that a repeated request breaks no subscription. */
export async function createCalendarLink(context, actor) {
    const link = { id: randomUUID(), userId: actor.id, createdAt: context.getNow() };
    await context.models.CalendarLink.bulkCreate([link], { ignoreDuplicates: true });
    return findCalendarLink(context, actor);
}

export async function revokeCalendarLink({ models }, actor) {
    await models.CalendarLink.destroy({ where: { userId: actor.id } });
}

/** Returns the link's owner. A wrong secret, a revoked link and a deactivated owner are all the same 404. */
export async function authenticateCalendarLink({ config, models }, credentials) {
    const link = isValidSecret(config, credentials) && (await models.CalendarLink.findByPk(credentials.linkId));
    const user = link && (await models.User.findByPk(link.userId, { raw: true }));
    if (!user || !hasActiveProfile(user)) {
        throw new DomainError(CALENDAR_REFUSALS.linkNotFound);
    }
    return user;
}
