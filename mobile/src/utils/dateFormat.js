import { parseDate } from '@countersign/domain/periods.js';
import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `value` is a Date, an ISO timestamp, or a `yyyy-MM-dd` date, which is read as midnight in `timeZone`. */
export function createZonedDate(value, timeZone) {
    if (typeof value === 'string' && DATE_ONLY_PATTERN.test(value)) {
        return parseDate(value, timeZone);
    }
    return new TZDate(new Date(value).getTime(), timeZone);
}

// differenceInCalendarDays makes dozens of offset lookups, which are slow through the Intl polyfill on phones.
function getDayNumber(date) {
    return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

/** Builds the formatters for `timeZone`. Relative words and the omission of the year depend on `now`. */
export function createDateFormat(timeZone, now) {
    const zonedNow = createZonedDate(now, timeZone);

    const formatPattern = (value, pattern) => format(createZonedDate(value, timeZone), pattern);
    const getDayOffset = (value) => getDayNumber(createZonedDate(value, timeZone)) - getDayNumber(zonedNow);
    const getRelativeDay = (value) => RELATIVE_DAY_LABELS[getDayOffset(value)];

    function formatWithOptionalYear(value, pattern) {
        const date = createZonedDate(value, timeZone);
        return format(date, date.getFullYear() === zonedNow.getFullYear() ? pattern : `${pattern} yyyy`);
    }

    const formatTime = (value) => formatPattern(value, 'HH:mm');
    const formatDate = (value) => formatWithOptionalYear(value, 'EEE d MMM');
    const formatLongDate = (value) => formatWithOptionalYear(value, 'EEEE d MMMM');
    const formatDateTime = (value) => `${formatDate(value)}, ${formatTime(value)}`;

    function formatDeadline(value) {
        const relativeDay = getRelativeDay(value);
        return relativeDay ? `${relativeDay}, ${formatTime(value)}` : formatDate(value);
    }

    function formatTimestamp(value, { lowercase = false } = {}) {
        const dayOffset = getDayOffset(value);
        const relativeDay = RELATIVE_DAY_LABELS[dayOffset];
        if (relativeDay) {
            return `${lowercase ? relativeDay.toLowerCase() : relativeDay} ${formatTime(value)}`;
        }
        const isInLastWeek = dayOffset < 0 && dayOffset > -7;
        return isInLastWeek ? formatPattern(value, 'EEE HH:mm') : formatDateTime(value);
    }

    function formatDateRange(from, to) {
        const haveSame = (pattern) => formatPattern(from, pattern) === formatPattern(to, pattern);
        if (haveSame('yyyy-MM-dd')) {
            return formatWithOptionalYear(to, 'd MMMM');
        }
        if (haveSame('yyyy-MM')) {
            return `${formatPattern(from, 'd')} – ${formatWithOptionalYear(to, 'd MMMM')}`;
        }
        if (haveSame('yyyy')) {
            return `${formatPattern(from, 'd MMM')} – ${formatWithOptionalYear(to, 'd MMM')}`;
        }
        return `${formatPattern(from, 'd MMM yyyy')} – ${formatPattern(to, 'd MMM yyyy')}`;
    }

    /** "New York time" if the device's UTC offset at `value` differs from that of `timeZone`, otherwise null. */
    function getZoneLabel(value = now) {
        const date = new Date(value);
        if (tzOffset(timeZone, date) === -date.getTimezoneOffset()) {
            return null;
        }
        return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
    }

    return {
        timeZone,
        today: format(zonedNow, 'yyyy-MM-dd'),
        formatIsoDate: (value) => formatPattern(value, 'yyyy-MM-dd'),
        formatMonth: (value) => formatPattern(value, 'MMMM yyyy'),
        formatDayHeading: (value) => getRelativeDay(value) ?? formatLongDate(value),
        formatPattern,
        formatTime,
        formatDate,
        formatLongDate,
        formatDateTime,
        formatDeadline,
        formatTimestamp,
        formatDateRange,
        getZoneLabel,
    };
}
