import {
    applyEventCreation,
    applyEventEdit,
    applyEventReminder,
    EVENT_REMINDER_LEAD_HOURS,
    formatEventNoticeBody,
    isEventReminderDue,
} from '@countersign/domain/calendar/events.js';
import { hasProfile } from '@countersign/domain/roles.js';
import { addHours } from 'date-fns/addHours';
import { deriveRecordId } from '../http/idempotency.js';
import { EVERYONE_TOPIC, publishMessages } from '../live/messages.js';
import { sendNotices } from '../notifications/commands.js';
import { findEvent, getEvent } from './eventQueries.js';

/** Runs `write({ now, timeZone })` in a transaction, after any other write to the event on any server. */
function runEventWrite({ config, database, getNow }, eventId, write) {
    return database.runInTransaction(async () => {
        await database.acquireLock(eventId);
        return write({ now: getNow(), timeZone: config.timeZone });
    });
}

function publishEventChange(context, eventId) {
    return publishMessages(context, [{ name: 'event', id: eventId, topics: [EVERYONE_TOPIC] }]);
}

async function notifyActiveUsers(context, notice, actor) {
    const attributes = ['id', 'role', 'departmentId'];
    const users = await context.models.User.findAll({ attributes, where: { active: true }, raw: true });
    const notices = users
        .filter((user) => hasProfile(user) && user.id !== actor?.id)
        .map((user) => ({ ...notice, userId: user.id }));
    await sendNotices(context, notices);
}

/** Keeps an outdated title, time or location out of the notification list and of digests not yet mailed. */
async function updateNotificationBodies({ config, database }, event) {
    await database.queryRows('UPDATE notifications SET body = $body WHERE target_id = $eventId AND body <> $body', {
        eventId: event.id,
        body: formatEventNoticeBody(event, config.timeZone),
    });
}

async function saveEventChange(context, { event, notice }, actor) {
    await context.models.Event.upsert(event);
    if (notice) {
        await notifyActiveUsers(context, notice, actor);
    }
    await publishEventChange(context, event.id);
    return event;
}

export function createEvent(context, { actor, input, idempotencyKey }) {
    const eventId = deriveRecordId(idempotencyKey, 'event', actor.id);
    return runEventWrite(context, eventId, async (time) => {
        const earlierAttempt = await findEvent(context, eventId);
        return (
            earlierAttempt ?? saveEventChange(context, applyEventCreation(eventId, { actor, input, ...time }), actor)
        );
    });
}

export function editEvent(context, { eventId, actor, input }) {
    return runEventWrite(context, eventId, async (time) => {
        const change = applyEventEdit(await getEvent(context, eventId), { actor, input, ...time });
        await updateNotificationBodies(context, change.event);
        return saveEventChange(context, change, actor);
    });
}

export function deleteEvent(context, eventId) {
    return runEventWrite(context, eventId, async () => {
        const { id } = await getEvent(context, eventId);
        await context.models.Event.destroy({ where: { id } });
        await context.models.Notification.destroy({ where: { targetId: id } });
        await publishEventChange(context, id);
    });
}

export async function sendEventReminders(context) {
    const dueEvents = await context.database.queryRows(
        'SELECT id FROM events WHERE reminder_pending AND starts_at <= $latestStart ORDER BY starts_at',
        { latestStart: addHours(context.getNow(), EVENT_REMINDER_LEAD_HOURS).toISOString() },
    );
    for (const { id } of dueEvents) {
        await runEventWrite(context, id, async (time) => {
            // Another server or an admin may have changed the event since it was listed.
            const event = await findEvent(context, id);
            if (event && isEventReminderDue(event, time.now)) {
                await saveEventChange(context, applyEventReminder(event, time), null);
            }
        });
    }
}
