import * as z from 'zod';
import { createPageQuerySchema, idSchema } from '../schemas.js';
import { createNameSchema, NAME_CURSOR_PATTERN } from './names.js';

export const departmentNameSchema = createNameSchema('The department name');

export const createDepartmentSchema = z.object({ name: departmentNameSchema, headUserId: idSchema.nullish() });

export const updateDepartmentSchema = createDepartmentSchema.partial();

export const departmentListQuerySchema = createPageQuerySchema(NAME_CURSOR_PATTERN);

export const departmentResponseSchema = z.object({
    id: z.string(),
    name: z.string(),
    headUserId: z.string().nullable(),
    headName: z.string().nullable(),
    /** Includes invited and deactivated users. */
    memberCount: z.int(),
});
