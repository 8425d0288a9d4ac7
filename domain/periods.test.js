import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDateRangeSchema, getPeriodRange, getRangeBounds, getZonedDate, shiftDate } from './periods.js';

describe('periods', () => {
    test("a week runs from Monday to Sunday across the year's end", () => {
        expect(getPeriodRange('week', '2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
    });

    test('a month includes the leap day', () => {
        expect(getPeriodRange('month', '2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
    });

    test('shifting by a month stays inside the shorter month', () => {
        expect(shiftDate('2027-03-31', 'month', -1)).toBe('2027-02-28');
    });

    test('the day on which daylight saving begins has 23 hours', () => {
        expect(getRangeBounds({ from: '2027-03-28', to: '2027-03-28' }, 'Europe/Berlin')).toEqual({
            startsAt: '2027-03-27T23:00:00.000Z',
            endsAt: '2027-03-28T22:00:00.000Z',
        });
    });

    test('a day without a midnight begins at 01:00', () => {
        const { startsAt } = getRangeBounds({ from: '2024-09-08', to: '2024-09-08' }, 'America/Santiago');

        expect(startsAt).toBe('2024-09-08T04:00:00.000Z');
    });

    test.for(['UTC', 'America/Los_Angeles'])(
        'a day with two midnights begins at the first, on a host in %s',
        (hostZone) => {
            vi.stubEnv('TZ', hostZone);
            onTestFinished(() => vi.unstubAllEnvs());

            const { startsAt } = getRangeBounds({ from: '2026-11-01', to: '2026-11-01' }, 'America/Havana');

            expect(startsAt).toBe('2026-11-01T04:00:00.000Z');
        },
    );

    test("a timestamp's date depends on the zone", () => {
        expect(getZonedDate('2026-12-31T19:30:00.000Z', 'Asia/Tashkent')).toBe('2027-01-01');
    });
});

describe('createDateRangeSchema', () => {
    const schema = createDateRangeSchema(31);

    test('accepts exactly the maximum length', () => {
        expect(schema.safeParse({ from: '2027-01-01', to: '2027-01-31' }).success).toBe(true);
    });

    test.for([
        ['2027-02-01', 'Choose at most 31 days.'],
        ['2026-12-31', 'The last day is before the first day.'],
        ['2027-02-30', 'Choose a date that exists, written as year-month-day.'],
    ])('refuses a range from 2027-01-01 to %s', ([to, expectedMessage]) => {
        const { error } = schema.safeParse({ from: '2027-01-01', to });

        expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
    });
});
