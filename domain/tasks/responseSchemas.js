import * as z from 'zod';
import { ROLES } from '../roles.js';
import { createPageSchema } from '../schemas.js';
import { ATTACHMENT_KINDS, PRIORITIES, TASK_STATUSES } from './constants.js';
import { FLAG_REASONS } from './flags.js';

const id = z.string();
const timestamp = z.iso.datetime();
const status = z.enum(TASK_STATUSES);
const namedUser = z.object({ id, fullName: z.string() });

export const stepResponseSchema = z.object({
    id,
    taskId: id,
    order: z.int(),
    text: z.string(),
    done: z.boolean(),
    doneBy: id.nullable(),
    doneAt: timestamp.nullable(),
});

const stage = z.object({
    id,
    taskId: id,
    order: z.int(),
    approverId: id,
    coveringForId: id.nullable(),
    decision: z.enum(['pending', 'approved', 'rejected']),
    comment: z.string().nullable(),
    waitingSince: timestamp.nullable(),
    receivedAt: timestamp.nullable(),
    decidedAt: timestamp.nullable(),
});

const decision = stage.omit({ id: true, order: true }).extend({ round: z.int(), stageOrder: z.int() });

export const attachmentResponseSchema = z.object({
    id,
    taskId: id,
    uploaderId: id,
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    storageKey: z.string(),
    kind: z.enum(ATTACHMENT_KINDS),
    round: z.int(),
    createdAt: timestamp,
});

const activityEntry = z.object({
    id,
    taskId: id,
    order: z.int(),
    actorId: id.nullable(),
    action: z.string(),
    fromStatus: status.nullable(),
    toStatus: status.nullable(),
    details: z.record(z.string(), z.unknown()),
    at: timestamp,
});

const taskSummary = z.object({
    id,
    title: z.string(),
    priority: z.enum(PRIORITIES),
    deadline: timestamp,
    status,
    createdBy: id,
    currentStage: z.int(),
    round: z.int(),
    version: z.int(),
    assignees: z.array(namedUser),
    overdue: z.boolean(),
    flagged: z.boolean(),
});

export const taskResponseSchema = taskSummary.extend({
    description: z.string(),
    assigneeIds: z.array(id),
    formerAssigneeIds: z.array(id),
    departmentId: id.nullable(),
    startedAt: timestamp.nullable(),
    submittedAt: timestamp.nullable(),
    completedAt: timestamp.nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
    extensionRequest: z
        .object({ id, requestedBy: id, requestedAt: timestamp, deadline: timestamp, reason: z.string() })
        .nullable(),
    flags: z.array(z.object({ reason: z.enum(FLAG_REASONS), userId: id })),
    steps: z.array(stepResponseSchema),
    stages: z.array(stage),
    decisions: z.array(decision),
    attachments: z.array(attachmentResponseSchema),
    activity: z.array(activityEntry),
    people: z.record(
        id,
        namedUser.extend({
            role: z.enum(ROLES).nullable(),
            departmentId: id.nullable(),
            active: z.boolean(),
            away: z.boolean(),
        }),
    ),
});

export const taskRowSchema = taskSummary.extend({
    stepsDone: z.int(),
    stepsTotal: z.int(),
    stagesTotal: z.int(),
    // Only in the approvals scope.
    stage: z.object({ id, waitingSince: timestamp, coveringForName: z.string().nullable() }).optional(),
    results: z.array(attachmentResponseSchema).optional(),
    // Only in the decided scope.
    ownDecision: decision.optional(),
});

export const taskPageSchema = createPageSchema(taskRowSchema);

export const taskBatchSchema = createPageSchema(taskResponseSchema);

export const taskCountsSchema = z.object({
    open: z.int(),
    submitted: z.int(),
    overdue: z.int(),
    approved: z.int(),
    total: z.int(),
});

export const coverResponseSchema = z.object({
    cover: z.object({ deputyId: id, deputyName: z.string(), from: z.iso.date(), to: z.iso.date() }).nullable(),
});
