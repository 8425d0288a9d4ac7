import {
    calendarLinkResponseSchema,
    calendarQuerySchema,
    calendarSchema,
    eventEditSchema,
    eventInputSchema,
    eventPageSchema,
    eventQuerySchema,
    eventSchema,
} from '@countersign/domain/calendar/schemas.js';
import { getIdempotencyKey } from '../http/idempotency.js';
import { getCalendar } from './calendarQueries.js';
import { createEvent, deleteEvent, editEvent } from './eventCommands.js';
import { getEvent, listEvents } from './eventQueries.js';
import { renderCalendarFeed } from './feed.js';
import { authenticateCalendarLink, createCalendarLink, findCalendarLink, revokeCalendarLink } from './links.js';

export const eventRoutes = [
    {
        method: 'get',
        path: '/events',
        summary: 'List events by their start',
        query: eventQuerySchema,
        response: eventPageSchema,
        handle: (context, { query }) => listEvents(context, query),
    },
    {
        method: 'post',
        path: '/events',
        summary: 'Create an event',
        access: 'admin',
        isIdempotent: true,
        body: eventInputSchema,
        status: 201,
        response: eventSchema,
        handle: (context, { actor, body, request }) =>
            createEvent(context, { actor, input: body, idempotencyKey: getIdempotencyKey(request) }),
    },
    {
        method: 'get',
        path: '/events/:id',
        summary: 'Read an event',
        response: eventSchema,
        handle: (context, { params }) => getEvent(context, params.id),
    },
    {
        method: 'patch',
        path: '/events/:id',
        summary: 'Edit an event',
        access: 'admin',
        body: eventEditSchema,
        response: eventSchema,
        handle: (context, { actor, params, body }) => editEvent(context, { eventId: params.id, actor, input: body }),
    },
    {
        method: 'delete',
        path: '/events/:id',
        summary: 'Delete an event and its notifications',
        access: 'admin',
        handle: (context, { params }) => deleteEvent(context, params.id),
    },
];

export const calendarRoutes = [
    {
        method: 'get',
        path: '/calendar',
        summary: 'List your deadlines and the events between two dates',
        query: calendarQuerySchema,
        response: calendarSchema,
        handle: (context, { actor, query }) => getCalendar(context, actor.id, query),
    },
    {
        method: 'get',
        path: '/me/calendar-link',
        summary: 'Read your private iCalendar link',
        response: calendarLinkResponseSchema,
        handle: async (context, { actor }) => ({ link: await findCalendarLink(context, actor) }),
    },
    {
        method: 'put',
        path: '/me/calendar-link',
        summary: 'Create your private iCalendar link, unless you have one',
        response: calendarLinkResponseSchema,
        handle: async (context, { actor }) => ({ link: await createCalendarLink(context, actor) }),
    },
    {
        method: 'delete',
        path: '/me/calendar-link',
        summary: 'Revoke your private iCalendar link',
        handle: (context, { actor }) => revokeCalendarLink(context, actor),
    },
    {
        method: 'get',
        path: '/calendar/feeds/:id/:secret.ics',
        summary: 'Download the calendar behind a private link',
        access: 'public',
        responseType: 'text/calendar',
        async handle(context, { params, response }) {
            const user = await authenticateCalendarLink(context, { linkId: params.id, secret: params.secret });
            const feed = await renderCalendarFeed(context, user);
            response.type('text/calendar').send(feed);
        },
    },
];
