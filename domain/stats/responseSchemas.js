import * as z from 'zod';
import {
    CURRENT_FIGURES,
    OUTCOME_FIGURES,
    PERSON_FIGURES,
    RANKING_FIGURES,
    STATS_PERIODS,
    TEAM_FIGURES,
} from './constants.js';

function createCountsSchema(figures) {
    return z.object(Object.fromEntries(figures.map((figure) => [figure, z.int()])));
}

const nullableInteger = z.int().nullable();
const nextDeadline = z.iso.datetime().nullable().describe('When the next open task becomes overdue');
const rangeShape = { from: z.iso.date(), to: z.iso.date() };
const personShape = { userId: z.string(), fullName: z.string() };
const percentagesShape = { completionPct: nullableInteger, onTimePct: nullableInteger };

const periodFigures = createCountsSchema(PERSON_FIGURES).extend({
    ...rangeShape,
    ...percentagesShape,
    firstRoundPct: nullableInteger,
    completionChange: nullableInteger,
    onTimeChange: nullableInteger,
    medianWorkingMs: nullableInteger,
    medianWaitingMs: nullableInteger,
    // Null if the caller may not see the person's decisions.
    decisions: z.object({ decided: z.int(), medianDecisionMs: nullableInteger }).nullable(),
});

/** The figures of the requested period, which is also the last entry of `trend`. */
export const personStatsSchema = periodFigures.extend({
    ...personShape,
    period: z.enum(STATS_PERIODS),
    isApprover: z.boolean(),
    trend: z.array(periodFigures),
    current: createCountsSchema(CURRENT_FIGURES).extend({ awaitingDecision: nullableInteger, nextDeadline }),
});

export const teamStatsSchema = z.object({
    department: z.object({ id: z.string(), name: z.string() }).nullable(),
    totals: createCountsSchema(TEAM_FIGURES).extend({ nextDeadline }),
    items: z.array(createCountsSchema(TEAM_FIGURES).extend({ ...personShape, active: z.boolean() })),
});

const outcomeFigures = createCountsSchema(OUTCOME_FIGURES).extend(percentagesShape);

export const organizationStatsSchema = z.object({
    ...rangeShape,
    totals: outcomeFigures,
    departments: z.array(outcomeFigures.extend({ departmentId: z.string().nullable(), name: z.string() })),
    ranking: z.array(
        createCountsSchema(RANKING_FIGURES).extend({
            ...personShape,
            ...percentagesShape,
            score: z.int(),
            rank: z.int(),
        }),
    ),
    approvalWaits: z.array(
        z.object({ ...personShape, decisionCount: z.int(), awaitingDecision: z.int(), averageWaitMs: z.int() }),
    ),
});
