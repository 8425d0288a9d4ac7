import { OUTCOME_FIGURES, RANKING_SIZE } from './constants.js';
import { addPercentages, compareNames, rankPeople } from './formulas.js';

function sumCounts(rows) {
    const sumFigure = (figure) => rows.reduce((sum, row) => sum + row[figure], 0);
    return Object.fromEntries(OUTCOME_FIGURES.map((figure) => [figure, sumFigure(figure)]));
}

/**
 * Builds the response from the counts per department and per person. Each task is in exactly one row of
 * `departments`; the row with a null `departmentId` holds the tasks without a department.
 */
export function buildOrganizationStats({ from, to }, { departments, people, approvalWaits }) {
    return {
        from,
        to,
        totals: addPercentages(sumCounts(departments)),
        departments: departments
            .filter((department) => department.departmentId !== null || department.assigned > 0)
            .map((department) => addPercentages({ ...department, name: department.name ?? 'No department' }))
            .sort((first, second) => compareNames(first.name, second.name)),
        ranking: rankPeople(people, RANKING_SIZE).map(({ active, ...person }) => addPercentages(person)),
        approvalWaits,
    };
}
