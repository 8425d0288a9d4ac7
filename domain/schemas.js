import * as z from 'zod';
import { DomainError } from './errors.js';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
const MIN_YEAR = 2000;
const MAX_YEAR = 2199;

const TIMESTAMP_MESSAGE = 'Choose a date and time.';
// The form resolver reports the message of a union's member, not that of the union.
const TIMESTAMP_OPTIONS = { offset: true, abort: true, error: TIMESTAMP_MESSAGE };
const YEAR_MESSAGE = `Choose a date between the years ${MIN_YEAR} and ${MAX_YEAR}.`;
// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function isSupportedYear(isoString) {
    const year = Number(isoString.slice(0, 4));
    return year >= MIN_YEAR && year <= MAX_YEAR;
}

/**
 * Trimmed user text. `label` starts a sentence ("The title"). Lengths are counted in code points.
 * Text longer than `max` skips all later checks, whose cost may grow faster than its length.
 */
export function createTextSchema(label, { min = 0, max }) {
    const requiredMessage = `${label} is required.`;
    const tooShortMessage = min === 1 ? requiredMessage : `${label} needs at least ${min} characters.`;
    return z
        .string({ error: (issue) => (issue.input === undefined ? requiredMessage : `${label} must be text.`) })
        .trim()
        .refine((text) => [...text].length >= min, tooShortMessage)
        .refine((text) => [...text].length <= max, {
            error: `${label} can have at most ${max} characters.`,
            abort: true,
        })
        .refine((text) => !UNSTORABLE_CHARACTER.test(text), `${label} contains a character that can't be saved.`)
        .meta({ minLength: min, maxLength: max });
}

/** Makes `schema` read null as `replacement`. Many JSON encoders write null for a value that is not set. */
export function replaceNull(schema, replacement) {
    return schema.nullable().overwrite((value) => value ?? replacement);
}

/** Makes `schema` read both null and an omitted value as `defaultValue`. */
export function addDefault(schema, defaultValue) {
    return replaceNull(schema, defaultValue).default(defaultValue);
}

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

/** An ISO 8601 time with any offset, normalized to UTC so that timestamps compare as strings. */
export const timestampSchema = z
    .union(
        [
            z.iso.datetime(TIMESTAMP_OPTIONS),
            z.iso.datetime({ ...TIMESTAMP_OPTIONS, precision: z.TimePrecision.Minute }),
        ],
        TIMESTAMP_MESSAGE,
    )
    .refine(isSupportedYear, YEAR_MESSAGE)
    .transform((isoString) => new Date(isoString).toISOString());

export const dateSchema = z.iso
    .date({ abort: true, error: 'Choose a date that exists, written as year-month-day.' })
    .refine(isSupportedYear, YEAR_MESSAGE);

export const booleanQuerySchema = z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] });

/** The `limit` and `cursor` parameters of a list. `cursorPattern` matches the cursors that the list gives out. */
export function createPageQuerySchema(cursorPattern) {
    const limitMessage = `The limit must be a whole number from 1 to ${MAX_PAGE_SIZE}.`;
    return z.object({
        limit: z.coerce.number(limitMessage).int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
        cursor: z.string().regex(cursorPattern, 'The cursor is not one that this list gave out.').optional(),
    });
}

export function createPageSchema(itemSchema) {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
    error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

/** Returns the parsed `input`, or throws a DomainError with the first message of each field, keyed by dotted path. */
export function parseInput(schema, input) {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    const { issues } = result.error;
    const fields = {};
    for (const issue of issues.filter(({ path }) => path.length > 0)) {
        fields[issue.path.join('.')] ??= issue.message;
    }
    throw new DomainError({ kind: 'invalid', code: 'invalid_input', message: issues[0].message, fields });
}
