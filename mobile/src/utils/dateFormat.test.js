import { createDateFormat } from './dateFormat';

// Friday 8 January, 22:00 in New York. On the device (UTC) it is already Saturday.
const NOW = new Date('2027-01-09T03:00:00Z');
const dateFormat = createDateFormat('America/New_York', NOW);

test("today is the date in the organization's zone", () => {
    expect(dateFormat.today).toBe('2027-01-08');
});

test('a date without a time keeps its day in a zone west of UTC', () => {
    expect(dateFormat.formatDate('2027-01-11')).toBe('Mon 11 Jan');
});

test('times follow daylight saving time', () => {
    expect(dateFormat.formatTime('2027-03-14T06:59:00Z')).toBe('01:59');
    expect(dateFormat.formatTime('2027-03-14T07:00:00Z')).toBe('03:00');
});

test.each([
    ['2027-01-09T04:59:00Z', 'Today, 23:59'],
    ['2027-01-09T05:00:00Z', 'Tomorrow, 00:00'],
    ['2027-01-11T22:00:00Z', 'Mon 11 Jan'],
    ['2027-01-01T04:00:00Z', 'Thu 31 Dec 2026'],
])('formatDeadline(%s) is "%s"', (deadline, expected) => {
    expect(dateFormat.formatDeadline(deadline)).toBe(expected);
});

test.each([
    ['2027-01-07T21:05:00Z', 'Yesterday 16:05'],
    ['2027-01-02T21:05:00Z', 'Sat 16:05'],
    ['2027-01-01T21:05:00Z', 'Fri 1 Jan, 16:05'],
])('formatTimestamp(%s) is "%s"', (timestamp, expected) => {
    expect(dateFormat.formatTimestamp(timestamp)).toBe(expected);
});

test.each([
    ['2027-01-04', '2027-01-04', '4 January'],
    ['2027-01-04', '2027-01-10', '4 – 10 January'],
    ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formatDateRange(%s, %s) is "%s"', (from, to, expected) => {
    expect(dateFormat.formatDateRange(from, to)).toBe(expected);
});

test("getZoneLabel names a zone whose offset differs from the device's", () => {
    expect(dateFormat.getZoneLabel()).toBe('New York time');
});

test("getZoneLabel is null for a zone with the device's offset", () => {
    expect(createDateFormat('Europe/London', NOW).getZoneLabel()).toBeNull();
});
