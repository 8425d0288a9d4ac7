import { applyEventCreation, applyEventEdit } from '@countersign/domain/calendar/events.js';
import { CALENDAR_REFUSALS } from '@countersign/domain/calendar/refusals.js';
import { getDayStart } from '@countersign/domain/periods.js';
import { hasActiveProfile } from '@countersign/domain/roles.js';
import { getAudience } from '@countersign/domain/tasks/access.js';
import { deriveRecordId, getIdempotencyKey } from '@countersign/server/src/http/idempotency.js';
import { EVERYONE_TOPIC } from '@countersign/server/src/live/messages.js';
import { buildCommand } from '@countersign/server/src/tasks/commands.js';
import { isInDateRange } from '../figures.js';
import { deleteNotifications, sendNotices } from '../notifications.js';
import { buildPage, getRecord, listRecords } from '../store.js';
import { loadTasks } from '../taskCommands.js';
import { presentTaskRow, sortByTime } from '../taskRows.js';

function getEvent({ store }, eventId) {
    return getRecord(store.events, eventId, CALENDAR_REFUSALS.eventNotFound);
}

function listEvents(context, { from, to }) {
    const isInRange = ({ startsAt, endsAt }) =>
        isInDateRange(context, startsAt, { to }) && (!from || endsAt > getDayStart(from, context.config.timeZone));
    return sortByTime(listRecords(context.store.events, isInRange), ({ startsAt }) => startsAt);
}

function publishEventChange({ streamHub }, eventId) {
    streamHub.dispatch({ name: 'event', id: eventId, topics: [EVERYONE_TOPIC] });
}

function saveEventChange(context, { event, notice }, actor) {
    context.store.events.set(event.id, event);
    publishEventChange(context, event.id);
    if (notice) {
        const isRecipient = (user) => hasActiveProfile(user) && user.id !== actor.id;
        const notices = listRecords(context.store.users, isRecipient).map(({ id }) => ({ ...notice, userId: id }));
        sendNotices(context, notices);
    }
    return event;
}

export const calendarHandlers = {
    'GET /events': (context, { query }) => buildPage(listEvents(context, query), query),

    'GET /events/:id': (context, { params }) => getEvent(context, params.id),

    'POST /events': (context, { actor, body, request }) => {
        const id = deriveRecordId(getIdempotencyKey(request), 'event', actor.id);
        const command = buildCommand(context, actor, body);
        return context.store.events.get(id) ?? saveEventChange(context, applyEventCreation(id, command), actor);
    },

    'PATCH /events/:id': (context, { actor, params, body }) => {
        const command = buildCommand(context, actor, body);
        return saveEventChange(context, applyEventEdit(getEvent(context, params.id), command), actor);
    },

    'DELETE /events/:id': (context, { params }) => {
        const { id } = getEvent(context, params.id);
        context.store.events.delete(id);
        deleteNotifications(context, id);
        publishEventChange(context, id);
    },

    'GET /calendar': (context, { actor, query }) => {
        const tasks = sortByTime(loadTasks(context), ({ deadline }) => deadline)
            .filter((task) => getAudience(task).userIds.includes(actor.id))
            .filter(({ deadline }) => isInDateRange(context, deadline, query))
            .map((task) => presentTaskRow(context, task));
        return { tasks, events: listEvents(context, query) };
    },
};
