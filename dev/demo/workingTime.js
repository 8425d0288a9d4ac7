// The demo is scripted in offsets from now that count working time only: 08:00 to 17:00, Monday to Friday.
import { getZonedDate, parseDate } from '@countersign/domain/periods.js';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { millisecondsInHour } from 'date-fns/constants';
import { isWeekend } from 'date-fns/isWeekend';
import { previousFriday } from 'date-fns/previousFriday';

const OPENING_HOUR = 8;
const CLOSING_HOUR = 17;
export const HOURS_PER_DAY = CLOSING_HOUR - OPENING_HOUR;
export const HOURS_PER_WEEK = 5 * HOURS_PER_DAY;

/** Converts offsets to timestamps. A negative hour offset is always before `now`. */
export function createWorkingTime(now, timeZone) {
    const today = parseDate(getZonedDate(now, timeZone), timeZone);
    const hoursSinceOpening = (new Date(now) - today) / millisecondsInHour - OPENING_HOUR;
    const currentDay = isWeekend(today) ? previousFriday(today) : today;
    const elapsedHours = isWeekend(today) ? HOURS_PER_DAY : Math.min(Math.max(hoursSinceOpening, 0), HOURS_PER_DAY);

    function resolveDay(dayOffset, hourOfDay = CLOSING_HOUR) {
        const dayStart = addBusinessDays(currentDay, dayOffset);
        return new Date(dayStart.getTime() + hourOfDay * millisecondsInHour).toISOString();
    }

    function resolveHour(hourOffset) {
        const totalHours = elapsedHours + hourOffset;
        const dayOffset = Math.floor(totalHours / HOURS_PER_DAY);
        return resolveDay(dayOffset, OPENING_HOUR + totalHours - dayOffset * HOURS_PER_DAY);
    }

    return { resolveDay, resolveHour };
}
