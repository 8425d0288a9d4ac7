import { userOptionSchema } from '@countersign/domain/people/userSchemas.js';
import { createPageSchema } from '@countersign/domain/schemas.js';
import { apiClient } from './client';

const candidatePageSchema = createPageSchema(userOptionSchema);

/** Lists the users whom the caller may choose for `purpose`, which is 'assignee' or 'approver'. */
export function fetchCandidatePage({ purpose, q }, { cursor, signal }) {
    return apiClient.get('/users', { params: { purpose, q, cursor }, schema: candidatePageSchema, signal });
}
