import * as z from 'zod';
import {
    addDefault,
    booleanQuerySchema,
    createPageQuerySchema,
    createTextSchema,
    idSchema,
    replaceNull,
    timestampSchema,
} from '../schemas.js';
import { PRIORITIES, TASK_LIMITS, TASK_SCOPES, TASK_STATUSES } from './constants.js';

function hasNoDuplicates(values) {
    return new Set(values).size === values.length;
}

function createUserIdsSchema(noun, maxCount) {
    const emptyMessage = `Choose at least one ${noun}.`;
    return z
        .array(idSchema, emptyMessage)
        .min(1, emptyMessage)
        .max(maxCount, `Choose at most ${maxCount} ${noun}s.`)
        .refine(hasNoDuplicates, `Choose each ${noun} only once.`);
}

function createStepsSchema(stepSchema) {
    return z
        .array(stepSchema)
        .max(TASK_LIMITS.maxStepCount, `A task can have at most ${TASK_LIMITS.maxStepCount} steps.`);
}

const versionSchema = z.int32('Send the version of the task that you saw.');
const prioritySchema = z.enum(PRIORITIES, 'Choose low, normal or high priority.');
const stepSchema = z.object({ text: createTextSchema('The step', { min: 1, max: TASK_LIMITS.maxStepLength }) });
const descriptionSchema = createTextSchema('The description', { max: TASK_LIMITS.maxDescriptionLength });

export const createTaskSchema = z.object({
    title: createTextSchema('The title', { min: TASK_LIMITS.minTitleLength, max: TASK_LIMITS.maxTitleLength }),
    description: addDefault(descriptionSchema, ''),
    priority: addDefault(prioritySchema, 'normal'),
    deadline: timestampSchema,
    assigneeIds: createUserIdsSchema('assignee', TASK_LIMITS.maxAssigneeCount),
    steps: addDefault(createStepsSchema(stepSchema), []),
    approverIds: createUserIdsSchema('approver', TASK_LIMITS.maxApproverCount),
});

// The defaults are overridden, because an omitted field keeps its value.
export const editTaskSchema = createTaskSchema
    .extend({
        description: replaceNull(descriptionSchema, ''),
        priority: prioritySchema,
        steps: createStepsSchema(stepSchema.extend({ id: idSchema.nullish() })).refine(
            (steps) => hasNoDuplicates(steps.map(({ id }) => id).filter(Boolean)),
            'List each step only once.',
        ),
    })
    .partial()
    .extend({ version: versionSchema });

export const statusMoveSchema = z.object({ version: versionSchema.nullish() });

/** For clients that cannot send a body with DELETE. */
export const deletionQuerySchema = z.object({ version: z.coerce.number().pipe(versionSchema).optional() });

export const tickSchema = z.object({ done: z.boolean('Say whether the step is done.') });

export const decisionSchema = z
    .object({
        decision: z.enum(['approved', 'rejected'], 'Choose to approve or reject.'),
        comment: createTextSchema('The comment', { max: TASK_LIMITS.maxCommentLength }).nullish(),
        version: versionSchema,
    })
    .refine(
        ({ decision, comment }) =>
            decision === 'approved' || [...(comment ?? '')].length >= TASK_LIMITS.minReasonLength,
        {
            path: ['comment'],
            error: `Say what needs to change, in at least ${TASK_LIMITS.minReasonLength} characters.`,
        },
    );

export const commentSchema = z.object({
    text: createTextSchema('The comment', { min: 1, max: TASK_LIMITS.maxCommentLength }),
});

export const extensionRequestSchema = z.object({
    deadline: timestampSchema,
    reason: createTextSchema('The reason', { min: TASK_LIMITS.minReasonLength, max: TASK_LIMITS.maxCommentLength }),
});

export const extensionDecisionSchema = z.object({
    requestId: idSchema,
    decision: z.enum(['granted', 'declined'], 'Choose to grant or decline.'),
});

export const taskScopeQuerySchema = z.object({ scope: z.enum(TASK_SCOPES).default('visible') });

/** A task cursor is `<sort key>_<task id>`. */
export const taskPageQuerySchema = createPageQuerySchema(/^-?\d{1,16}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const taskListQuerySchema = taskPageQuerySchema.extend({
    ...taskScopeQuerySchema.shape,
    status: z
        .union([z.string(), z.array(z.string())])
        .describe('One status, or several: repeated, or separated by commas')
        .transform((value) => (Array.isArray(value) ? value : value.split(',')))
        .pipe(z.array(z.enum(TASK_STATUSES)))
        .optional(),
    priority: prioritySchema.optional(),
    overdue: booleanQuerySchema.optional(),
    flagged: booleanQuerySchema.optional(),
    q: createTextSchema('The search text', { max: TASK_LIMITS.maxTitleLength }).optional(),
});
