import { ROLES } from '@countersign/domain/roles.js';
import { createPageSchema } from '@countersign/domain/schemas.js';
import { z } from 'zod';
import { apiClient } from './client';

const candidatePageSchema = createPageSchema(
    z.object({
        id: z.string(),
        fullName: z.string(),
        role: z.enum(ROLES),
        departmentName: z.string().nullable(),
        workload: z.int().optional(),
    }),
);

/** Lists the users whom the caller may choose for `purpose`, which is 'assignee' or 'approver'. */
export function fetchCandidatePage({ purpose, q }, { cursor, signal }) {
    return apiClient.get('/users', { params: { purpose, q, cursor }, schema: candidatePageSchema, signal });
}
