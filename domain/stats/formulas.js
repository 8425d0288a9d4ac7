import { MIN_RANKED_TASK_COUNT } from './constants.js';

const nameCollator = new Intl.Collator('en');

/** `part` of `total` as a whole percentage, rounded half up, or null if `total` is 0. */
export function calculatePercent(part, total) {
    // Multiplying first keeps a half exact. Dividing first does not: 29 / 200 * 100 is 14.499999999999998.
    return total === 0 ? null : Math.round((part * 100) / total);
}

export function addPercentages(counts) {
    return {
        ...counts,
        completionPct: calculatePercent(counts.approved, counts.assigned),
        onTimePct: calculatePercent(counts.onTime, counts.approved),
    };
}

/** The difference in points between two rounded percentages, or null if either is null. */
export function calculateChange(percent, previousPercent) {
    return percent === null || previousPercent === null ? null : percent - previousPercent;
}

/** The score is `approved × (onTime / approved)` with the share unrounded, which reduces to `onTime`. */
function calculateScore(counts) {
    return counts.onTime;
}

export function compareNames(first, second) {
    return nameCollator.compare(first, second);
}

/** Orders by name. The id keeps the order of namesakes stable. */
export function comparePeople(first, second) {
    return compareNames(first.fullName, second.fullName) || compareNames(first.userId, second.userId);
}

function compareResults(first, second) {
    return (
        calculateScore(second) - calculateScore(first) || first.overdue - second.overdue || comparePeople(first, second)
    );
}

/** The first `maxCount` eligible `people`, best first, each with `score` and `rank`. */
export function rankPeople(people, maxCount = people.length) {
    return people
        .filter((person) => person.active && person.assigned >= MIN_RANKED_TASK_COUNT)
        .sort(compareResults)
        .slice(0, maxCount)
        .map((person, index) => ({ ...person, score: calculateScore(person), rank: index + 1 }));
}
