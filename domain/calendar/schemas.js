import * as z from 'zod';
import { createDateRangeSchema } from '../periods.js';
import {
    addDefault,
    createPageQuerySchema,
    createPageSchema,
    createTextSchema,
    dateSchema,
    timestampSchema,
} from '../schemas.js';
import { taskRowSchema } from '../tasks/responseSchemas.js';
import { TIME_CURSOR_PATTERN } from '../timeCursor.js';

const EVENT_LIMITS = { maxTitleLength: 120, maxLocationLength: 200 };
const MAX_CALENDAR_DAY_COUNT = 366;

const eventFields = {
    title: createTextSchema('The title', { min: 1, max: EVENT_LIMITS.maxTitleLength }),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    location: createTextSchema('The location', { max: EVENT_LIMITS.maxLocationLength })
        .nullable()
        .transform((location) => location || null),
    important: z.boolean('Say whether the event is important.'),
};

export const eventInputSchema = z
    .object({
        ...eventFields,
        location: eventFields.location.default(null),
        important: addDefault(eventFields.important, false),
    })
    .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
        path: ['endsAt'],
        error: 'The end must be after the start.',
    });

/** `applyEventEdit` checks the order of the times, because an edit may hold only one of them. */
export const eventEditSchema = z.object(eventFields).partial();

export const eventQuerySchema = createPageQuerySchema(TIME_CURSOR_PATTERN)
    .extend({
        from: dateSchema.optional(),
        to: dateSchema.optional(),
    })
    .refine(({ from, to }) => !from || !to || from <= to, {
        path: ['to'],
        error: 'The last day is before the first day.',
    });

export const calendarQuerySchema = createDateRangeSchema(MAX_CALENDAR_DAY_COUNT);

export const eventSchema = z.object({
    id: z.string(),
    title: z.string(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    location: z.string().nullable(),
    important: z.boolean(),
    // Whether the notification 24 hours before the start is still to be sent.
    reminderPending: z.boolean(),
    createdBy: z.string(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    version: z.int(),
});

export const eventPageSchema = createPageSchema(eventSchema);

export const calendarSchema = z.object({ tasks: z.array(taskRowSchema), events: z.array(eventSchema) });

export const calendarLinkResponseSchema = z.object({
    link: z.object({ url: z.string(), createdAt: z.iso.datetime() }).nullable(),
});
