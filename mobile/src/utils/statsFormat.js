import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatCount, formatDuration } from './format';

function roundToTenth(value) {
    return Math.round(value * 10) / 10;
}

/** Keeps one decimal of hours and days, so that two durations can be compared: "1.9 days". null → "—" */
export function formatPreciseDuration(durationMs) {
    if (durationMs === null) {
        return '—';
    }
    if (durationMs < millisecondsInHour) {
        return formatDuration(durationMs);
    }
    return durationMs < millisecondsInDay
        ? formatCount(roundToTenth(durationMs / millisecondsInHour), 'hour')
        : formatCount(roundToTenth(durationMs / millisecondsInDay), 'day');
}

/** 8 → "Up 8 points"; -1 → "Down 1 point"; 0 → "No change" */
export function formatChange(points) {
    if (points === 0) {
        return 'No change';
    }
    return `${points > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(points), 'point')}`;
}

/** "January 2027" for a month, otherwise "4 – 10 January". `dateFormat` is the result of useDateFormat. */
export function formatPeriod(dateFormat, period, { from, to }) {
    return period === 'month' ? dateFormat.formatMonth(from) : dateFormat.formatDateRange(from, to);
}
