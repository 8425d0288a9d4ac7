import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const NUMBER_FORMAT = new Intl.NumberFormat('en');
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** 12345 → "12,345" */
export function formatNumber(value) {
    return NUMBER_FORMAT.format(value);
}

/** (1, 'step') → "1 step"; (2, 'person', 'people') → "2 people" */
export function formatCount(count, singular, plural = `${singular}s`) {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** 67 → "67%"; null → "—" */
export function formatPercent(percent) {
    return typeof percent === 'number' ? `${percent}%` : '—';
}

/** Formats `durationMs` in its largest whole unit: "5 minutes", "3 hours", "2 days". */
export function formatDuration(durationMs) {
    if (durationMs < millisecondsInMinute) {
        return 'under a minute';
    }
    if (durationMs < millisecondsInHour) {
        return formatCount(Math.floor(durationMs / millisecondsInMinute), 'minute');
    }
    if (durationMs < millisecondsInDay) {
        return formatCount(Math.floor(durationMs / millisecondsInHour), 'hour');
    }
    return formatCount(Math.floor(durationMs / millisecondsInDay), 'day');
}

/** "12 bytes", "310 KB", "2.4 MB", "20 MB" */
export function formatFileSize(sizeBytes) {
    if (sizeBytes < KILOBYTE) {
        return formatCount(sizeBytes, 'byte');
    }
    const kilobytes = Math.round(sizeBytes / KILOBYTE);
    if (kilobytes < KILOBYTE) {
        return `${kilobytes} KB`;
    }
    return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** "Maria da Costa" → "MC" */
export function getInitials(fullName) {
    const words = fullName.trim().split(/\s+/);
    const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
    // Array.from splits by code point, so a surrogate pair stays whole.
    return outerWords
        .map((word) => Array.from(word)[0])
        .join('')
        .toUpperCase();
}
