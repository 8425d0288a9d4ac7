// Bodies of the /stats routes, built from counts with the domain's own formulas.
import { CURRENT_FIGURES, OUTCOME_FIGURES, PERSON_FIGURES, TEAM_FIGURES } from '@countersign/domain/stats/constants.js';
import { buildOrganizationStats } from '@countersign/domain/stats/organization.js';
import { buildTrend, getTrendRanges } from '@countersign/domain/stats/trend.js';
import { staffUser } from './users';

function buildZeroCounts(figures) {
    return Object.fromEntries(figures.map((figure) => [figure, 0]));
}

/** A mockApi handler. `countsByDate` maps the first day of a period to its counts; other periods are empty. */
export function createPersonStatsHandler(countsByDate = {}, { isApprover = false, current } = {}) {
    return ({ params: { period, date } }) => {
        const trend = buildTrend(
            getTrendRanges(period, date).map((range) => ({
                ...range,
                ...buildZeroCounts(PERSON_FIGURES),
                medianWorkingMs: null,
                medianWaitingMs: null,
                decisions: { decided: 0, medianDecisionMs: null },
                ...countsByDate[range.from],
            })),
        );
        return {
            userId: staffUser.id,
            fullName: staffUser.fullName,
            isApprover,
            period,
            ...trend.at(-1),
            trend,
            current: { ...buildZeroCounts(CURRENT_FIGURES), awaitingDecision: 0, nextDeadline: null, ...current },
        };
    };
}

export function buildTeamStats(members) {
    const zeroCounts = buildZeroCounts(TEAM_FIGURES);
    return {
        department: { id: staffUser.departmentId, name: 'Physics' },
        totals: { ...zeroCounts, nextDeadline: null },
        items: members.map((member) => ({ ...zeroCounts, userId: member.fullName, active: true, ...member })),
    };
}

/** A mockApi handler that gives the same counts for every range. */
export function createOrganizationStatsHandler({ departments = [], people = [], approvalWaits = [] } = {}) {
    const departmentCounts = departments.map((department) => ({ ...buildZeroCounts(OUTCOME_FIGURES), ...department }));
    return ({ params }) => buildOrganizationStats(params, { departments: departmentCounts, people, approvalWaits });
}
