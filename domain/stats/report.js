import { addPercentages, comparePeople, rankPeople } from './formulas.js';

export const REPORT_MIME_TYPE = 'text/csv';

/** Maps each key of a report row to its column heading, in column order. */
export const REPORT_COLUMNS = {
    fullName: 'Name',
    email: 'Email',
    departmentName: 'Department',
    account: 'Account',
    assigned: 'Assigned',
    approved: 'Approved',
    onTime: 'On time',
    late: 'Late',
    overdue: 'Overdue',
    notYetDue: 'Not yet due',
    completionPct: 'Completion %',
    onTimePct: 'On-time %',
    score: 'Score',
    rank: 'Rank',
};

export function getReportFileName({ from, to }) {
    return `countersign-report-${from}-to-${to}.csv`;
}

/** One row for each of `people`, by name. People outside the ranking have no `score` or `rank`. */
export function buildReportRows(people) {
    const rankedPeopleById = new Map(rankPeople(people).map((person) => [person.userId, person]));
    return people
        .map((person) => ({
            ...addPercentages(rankedPeopleById.get(person.userId) ?? person),
            account: person.active ? 'Active' : 'Deactivated',
        }))
        .sort(comparePeople);
}
