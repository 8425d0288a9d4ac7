import * as z from 'zod';
import { ROLES } from '../roles.js';
import { createPageQuerySchema, createTextSchema, idSchema } from '../schemas.js';
import { emailSchema } from './authSchemas.js';
import { createNameSchema, NAME_CURSOR_PATTERN } from './names.js';

export const REMINDER_LEAD_HOURS = [1, 3, 24];
/** `incomplete` lacks a role or department; `invited` has both, and no password yet. */
export const USER_STATUSES = ['active', 'invited', 'incomplete', 'deactivated'];
const INVITATION_STATES = ['queued', 'undeliverable', 'sent', 'expired'];

const roleSchema = z.enum(ROLES, 'Choose staff, manager or administrator.');

export const fullNameSchema = createNameSchema('The name');

export const inviteUserSchema = z.object({
    fullName: fullNameSchema,
    email: emailSchema,
    role: roleSchema.nullish(),
    departmentId: idSchema.nullish(),
});

export const updateUserSchema = inviteUserSchema.extend({ active: z.boolean() }).partial();

export const updateSettingsSchema = z
    .object({
        pushEnabled: z.boolean(),
        reminderLeadHours: z.literal(REMINDER_LEAD_HOURS, 'Choose 1, 3 or 24 hours.'),
    })
    .partial();

export const userListQuerySchema = createPageQuerySchema(NAME_CURSOR_PATTERN).extend({
    purpose: z.enum(['assignee', 'approver']).optional(),
    q: createTextSchema('The search text', { max: 254 }).optional(),
    role: roleSchema.optional(),
    departmentId: idSchema.optional(),
    status: z.enum(USER_STATUSES).optional(),
});

/** A row of `GET /users?purpose=`. Only assignees have `workload`. */
export const userOptionSchema = z.object({
    id: z.string(),
    fullName: z.string(),
    role: z.enum(ROLES).nullable(),
    departmentId: z.string().nullable(),
    departmentName: z.string().nullable(),
    workload: z.int().optional(),
});

const userRecordSchema = userOptionSchema.omit({ workload: true }).extend({
    authId: z.string(),
    email: z.string(),
    active: z.boolean(),
    pushEnabled: z.boolean(),
    reminderLeadHours: z.int(),
    createdAt: z.string(),
});

export const userResponseSchema = userRecordSchema.extend({
    status: z.enum(USER_STATUSES),
    /** Null once the user has a password. */
    invitation: z.object({ state: z.enum(INVITATION_STATES), expiresAt: z.string().nullable() }).nullable(),
});

export const currentUserResponseSchema = userRecordSchema.extend({
    organization: z.object({ name: z.string(), timeZone: z.string() }),
});

export const userCountsSchema = z.record(z.enum([...USER_STATUSES, 'total']), z.int());

/** The open tasks that a user's deactivation flags. `total` counts each task once. */
export const openTaskCountsSchema = z.object({
    assigned: z.int(),
    created: z.int(),
    approving: z.int(),
    total: z.int(),
});
