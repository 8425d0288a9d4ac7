import { describe, expect, test } from 'vitest';
import { buildCalendarDays, getMonthGridRange } from './days.js';

const OCTOBER = { from: '2027-10-01', to: '2027-11-01' };

function buildOccupiedDays({ tasks = [], events = [] }, timeZone = 'Europe/Berlin') {
    return buildCalendarDays({ tasks, events }, OCTOBER, timeZone).filter(({ entries }) => entries.length > 0);
}

describe('getMonthGridRange', () => {
    test.for([
        ['2027-01-08', { from: '2026-12-28', to: '2027-01-31' }],
        ['2027-02-28', { from: '2027-02-01', to: '2027-02-28' }],
        ['2027-05-01', { from: '2027-04-26', to: '2027-06-06' }],
    ])('covers the month of %s with whole weeks from Monday', ([date, expectedRange]) => {
        expect(getMonthGridRange(date)).toEqual(expectedRange);
    });
});

describe('buildCalendarDays', () => {
    test.for([
        ['America/Los_Angeles', '2027-10-04'],
        ['Asia/Tashkent', '2027-10-05'],
    ])('dates a deadline in %s as %s', ([timeZone, date]) => {
        const tasks = [{ deadline: '2027-10-04T22:30:00.000Z' }];

        expect(buildOccupiedDays({ tasks }, timeZone)).toMatchObject([{ date }]);
    });

    test('keeps the last hour of a 25-hour day on that day', () => {
        const tasks = [{ deadline: '2027-10-31T22:30:00.000Z' }];

        expect(buildOccupiedDays({ tasks })).toMatchObject([{ date: '2027-10-31' }]);
    });

    test('lists an event on each day that it spans', () => {
        const events = [{ startsAt: '2027-10-04T08:00:00.000Z', endsAt: '2027-10-06T10:00:00.000Z' }];

        expect(buildOccupiedDays({ events })).toMatchObject([
            { date: '2027-10-04', entries: [{ isAllDay: false, continuesNextDay: true }] },
            { date: '2027-10-05', entries: [{ isAllDay: true, continuesNextDay: true }] },
            { date: '2027-10-06', entries: [{ isAllDay: false, continuesNextDay: false }] },
        ]);
    });

    test('leaves an event that ends at midnight off the next day', () => {
        const events = [{ startsAt: '2027-10-04T18:00:00.000Z', endsAt: '2027-10-04T22:00:00.000Z' }];

        expect(buildOccupiedDays({ events })).toMatchObject([{ date: '2027-10-04' }]);
    });

    test('orders all-day events first, then the rest by time', () => {
        const tasks = [{ id: 'noon', deadline: '2027-10-04T10:00:00.000Z' }];
        const events = [
            { id: 'evening', startsAt: '2027-10-04T17:00:00.000Z', endsAt: '2027-10-04T18:00:00.000Z' },
            { id: 'night', startsAt: '2027-10-03T22:00:00.000Z', endsAt: '2027-10-04T01:00:00.000Z' },
            { id: 'allDay', startsAt: '2027-10-03T22:00:00.000Z', endsAt: '2027-10-04T22:00:00.000Z' },
        ];

        const [{ entries }] = buildOccupiedDays({ tasks, events });

        expect(entries.map(({ event, task }) => (event ?? task).id)).toEqual(['allDay', 'night', 'noon', 'evening']);
    });
});
