import * as z from 'zod';
import { createDateRangeSchema } from '../periods.js';
import { dateSchema, idSchema } from '../schemas.js';
import { taskPageQuerySchema } from '../tasks/inputSchemas.js';
import {
    APPROVER_FIGURES,
    ASSIGNEE_FIGURES,
    MAX_RANGE_DAY_COUNT,
    NO_DEPARTMENT,
    OUTCOME_FIGURES,
    STATS_PERIODS,
    TEAM_FIGURES,
} from './constants.js';

function createFigureListShape(figures) {
    return { ...taskPageQuerySchema.shape, figure: z.enum(figures, 'There is no such figure.') };
}

export const personStatsQuerySchema = z.object({
    period: z.enum(STATS_PERIODS, 'Choose a week or a month.').default('week'),
    date: dateSchema.optional(),
});

export const teamStatsQuerySchema = z.object({ departmentId: idSchema.optional() });

export const statsRangeSchema = createDateRangeSchema(MAX_RANGE_DAY_COUNT);

function validateOptionalRange({ from, to }, context) {
    if (from === undefined && to === undefined) {
        return;
    }
    const { error } = statsRangeSchema.safeParse({ from, to });
    error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
}

/** Without `from` and `to` the list covers all periods. */
export const personTasksQuerySchema = z
    .object({
        ...createFigureListShape([...ASSIGNEE_FIGURES, ...APPROVER_FIGURES]),
        from: dateSchema.optional(),
        to: dateSchema.optional(),
    })
    .superRefine(validateOptionalRange);

export const teamTasksQuerySchema = teamStatsQuerySchema.extend(createFigureListShape(TEAM_FIGURES));

export const organizationTasksQuerySchema = createDateRangeSchema(MAX_RANGE_DAY_COUNT, {
    ...createFigureListShape(OUTCOME_FIGURES),
    departmentId: z.union([idSchema, z.literal(NO_DEPARTMENT)]).optional(),
});
