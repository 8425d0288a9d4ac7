// A date is a 'yyyy-MM-dd' string in the organization's zone. A timestamp is an ISO string in UTC.
import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import * as z from 'zod';
import { dateSchema } from './schemas.js';

const DATE_FORMAT = 'yyyy-MM-dd';
const PERIOD_FUNCTIONS = {
    day: { add: addDays, getStart: startOfDay, getEnd: endOfDay },
    week: { add: addWeeks, getStart: startOfISOWeek, getEnd: endOfISOWeek },
    month: { add: addMonths, getStart: startOfMonth, getEnd: endOfMonth },
};

/** Midnight on `date` in `timeZone`. Where midnight occurs twice, the host's own zone decides which. */
export function parseDate(date, timeZone) {
    const [year, month, day] = date.split('-').map(Number);
    return new TZDate(year, month - 1, day, timeZone);
}

/**
 * Local noon on `date`, for arithmetic on whole days, whose result is the same in every zone. A TZDate would make
 * several offset lookups for each operation, which are slow through the Intl polyfill on phones.
 */
export function parseCalendarDate(date) {
    const [year, month, day] = date.split('-').map(Number);
    return new Date(year, month - 1, day, 12);
}

export function formatTimestamp(timestamp, timeZone, pattern = 'EEE d MMM, HH:mm') {
    return format(new TZDate(timestamp, timeZone), pattern);
}

export function getZonedDate(timestamp, timeZone) {
    return formatTimestamp(timestamp, timeZone, DATE_FORMAT);
}

/** Moves `date` by `count` periods. `period` is 'day', 'week' or 'month'. */
export function shiftDate(date, period, count) {
    return format(PERIOD_FUNCTIONS[period].add(parseCalendarDate(date), count), DATE_FORMAT);
}

/** The inclusive `{ from, to }` of the day, Monday-to-Sunday week or calendar month that contains `date`. */
export function getPeriodRange(period, date) {
    const { getStart, getEnd } = PERIOD_FUNCTIONS[period];
    const day = parseCalendarDate(date);
    return { from: format(getStart(day), DATE_FORMAT), to: format(getEnd(day), DATE_FORMAT) };
}

/** The first instant of `date` in `timeZone`, also where a clock change skips or repeats midnight. */
export function getDayStart(date, timeZone) {
    const getOffsetMs = (epochMs) => tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute;
    const utcMidnightMs = Date.parse(date);
    const candidatesMs = [utcMidnightMs - millisecondsInDay, utcMidnightMs + millisecondsInDay]
        .map((nearbyMs) => utcMidnightMs - getOffsetMs(nearbyMs))
        .filter((candidateMs) => candidateMs + getOffsetMs(candidateMs) >= utcMidnightMs);
    return new Date(Math.min(...candidatesMs)).toISOString();
}

/** Converts inclusive dates to the half-open interval of timestamps [startsAt, endsAt). */
export function getRangeBounds({ from, to }, timeZone) {
    return { startsAt: getDayStart(from, timeZone), endsAt: getDayStart(shiftDate(to, 'day', 1), timeZone) };
}

export function countDays({ from, to }) {
    return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from)) + 1;
}

/** An object schema with inclusive `from` and `to` dates at most `maxDayCount` days long, plus `extraShape`. */
export function createDateRangeSchema(maxDayCount, extraShape = {}) {
    return z
        .object({ from: dateSchema, to: dateSchema, ...extraShape })
        .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day is before the first day.' })
        .refine((range) => countDays(range) <= maxDayCount, {
            path: ['to'],
            error: `Choose at most ${maxDayCount} days.`,
        });
}
