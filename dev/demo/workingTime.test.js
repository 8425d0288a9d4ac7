import { expect, test } from 'vitest';
import { createWorkingTime } from './workingTime.js';

test.each([
    { name: 'at midday', now: '2027-01-06T12:00:00.000Z', expected: '2027-01-06T11:00:00.000Z' },
    { name: 'in the evening', now: '2027-01-06T22:00:00.000Z', expected: '2027-01-06T16:00:00.000Z' },
    { name: 'on a Sunday', now: '2027-01-10T12:00:00.000Z', expected: '2027-01-08T16:00:00.000Z' },
    { name: 'early on a Monday', now: '2027-01-11T06:00:00.000Z', expected: '2027-01-08T16:00:00.000Z' },
])('finds the previous working hour $name', ({ now, expected }) => {
    expect(createWorkingTime(now, 'UTC').resolveHour(-1)).toBe(expected);
});

test('resolves a day offset to closing time in the time zone, across a daylight-saving change', () => {
    const { resolveDay } = createWorkingTime('2027-03-26T10:00:00.000Z', 'Europe/Berlin');

    expect(resolveDay(1)).toBe('2027-03-29T15:00:00.000Z');
});
