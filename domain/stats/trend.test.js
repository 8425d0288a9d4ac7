import { describe, expect, test } from 'vitest';
import { buildTrend, getTrendRanges } from './trend.js';

describe('getTrendRanges', () => {
    test('ends with the Monday-to-Sunday week of the date, across the end of the year', () => {
        expect(getTrendRanges('week', '2027-01-10').slice(-2)).toEqual([
            { from: '2026-12-28', to: '2027-01-03' },
            { from: '2027-01-04', to: '2027-01-10' },
        ]);
    });

    test('skips no short month before a 31st', () => {
        const lastDays = getTrendRanges('month', '2028-03-31').map(({ to }) => to);

        expect(lastDays).toEqual([
            '2027-09-30',
            '2027-10-31',
            '2027-11-30',
            '2027-12-31',
            '2028-01-31',
            '2028-02-29',
            '2028-03-31',
        ]);
    });
});

describe('buildTrend', () => {
    const emptyCounts = { assigned: 0, approved: 0, onTime: 0, firstRound: 0 };
    const earlierCounts = { assigned: 4, approved: 4, onTime: 3, firstRound: 4 };
    const laterCounts = { assigned: 8, approved: 6, onTime: 5, firstRound: 3 };

    test('uses the first range only as the base of the first change', () => {
        expect(buildTrend([earlierCounts, laterCounts])).toMatchObject([{ completionChange: -25, onTimeChange: 8 }]);
    });

    test('has no change after an empty period', () => {
        expect(buildTrend([emptyCounts, laterCounts])).toMatchObject([{ completionChange: null, onTimeChange: null }]);
    });

    test('takes the first-round share of the approved tasks', () => {
        expect(buildTrend([emptyCounts, laterCounts])).toMatchObject([{ firstRoundPct: 50 }]);
    });
});
