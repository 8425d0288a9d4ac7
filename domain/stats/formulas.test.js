import { describe, expect, test } from 'vitest';
import { addPercentages, calculateChange, calculatePercent, rankPeople } from './formulas.js';

function buildPerson(fullName, overrides) {
    return { userId: fullName, fullName, active: true, assigned: 3, approved: 3, onTime: 2, overdue: 0, ...overrides };
}

function getRankedNames(people, maxCount) {
    return rankPeople(people, maxCount).map(({ fullName }) => fullName);
}

describe('calculatePercent', () => {
    test.each([
        [2, 3, 67],
        [1, 3, 33],
        [1, 8, 13],
        [29, 200, 15],
        [0, 5, 0],
        [5, 5, 100],
    ])('rounds %i of %i to %i', (part, total, expected) => {
        expect(calculatePercent(part, total)).toBe(expected);
    });

    test('returns null for a total of 0', () => {
        expect(calculatePercent(0, 0)).toBeNull();
    });

    test('equals half-up rounding in integer arithmetic for every total up to 1,000', () => {
        const mismatches = [];
        for (let total = 1n; total <= 1000n; total++) {
            for (let part = 0n; part <= total; part++) {
                const expected = Number((200n * part + total) / (2n * total));
                if (calculatePercent(Number(part), Number(total)) !== expected) {
                    mismatches.push({ part, total });
                }
            }
        }

        expect(mismatches).toEqual([]);
    });
});

describe('addPercentages', () => {
    test('divides approved by assigned, and on-time by approved', () => {
        expect(addPercentages({ assigned: 8, approved: 6, onTime: 5 })).toMatchObject({
            completionPct: 75,
            onTimePct: 83,
        });
    });

    test('has no on-time percentage while nothing is approved', () => {
        expect(addPercentages({ assigned: 2, approved: 0, onTime: 0 })).toMatchObject({
            completionPct: 0,
            onTimePct: null,
        });
    });
});

describe('calculateChange', () => {
    test.each([
        [83, 75, 8],
        [0, 50, -50],
        [50, 0, 50],
        [50, null, null],
        [null, 50, null],
    ])('of %s after %s is %s', (percent, previousPercent, expected) => {
        expect(calculateChange(percent, previousPercent)).toBe(expected);
    });
});

describe('rankPeople', () => {
    test('scores with the unrounded on-time share', () => {
        expect(rankPeople([buildPerson('Ada', { approved: 3, onTime: 2 })])).toMatchObject([{ score: 2, rank: 1 }]);
    });

    test('puts the higher score first', () => {
        const people = [buildPerson('Ada'), buildPerson('Bo', { assigned: 9, onTime: 3, overdue: 6 })];

        expect(getRankedNames(people)).toEqual(['Bo', 'Ada']);
    });

    test('breaks a tie by fewer overdue tasks', () => {
        // 49 * (1 / 49) is 0.9999999999999999, so floating-point scores would not tie.
        const people = [
            buildPerson('Ada', { approved: 1, onTime: 1, overdue: 1 }),
            buildPerson('Bo', { assigned: 49, approved: 49, onTime: 1 }),
        ];

        expect(getRankedNames(people)).toEqual(['Bo', 'Ada']);
    });

    test('breaks a remaining tie by name, regardless of case and accents', () => {
        const people = ['Zoe', 'Émile', 'de Vries'].map((fullName) => buildPerson(fullName));

        expect(getRankedNames(people)).toEqual(['de Vries', 'Émile', 'Zoe']);
    });

    test('excludes people with fewer than three tasks', () => {
        expect(getRankedNames([buildPerson('Ada', { assigned: 2, approved: 2 }), buildPerson('Bo')])).toEqual(['Bo']);
    });

    test('excludes deactivated people', () => {
        expect(getRankedNames([buildPerson('Ada', { active: false }), buildPerson('Bo')])).toEqual(['Bo']);
    });

    test('keeps the best maxCount people', () => {
        expect(getRankedNames([buildPerson('Ada'), buildPerson('Bo', { onTime: 3 })], 1)).toEqual(['Bo']);
    });
});
