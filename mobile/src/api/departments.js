import { departmentResponseSchema } from '@countersign/domain/people/departmentSchemas.js';
import { createPageSchema, MAX_PAGE_SIZE } from '@countersign/domain/schemas.js';

import { apiClient } from './client';
import { invalidateAffectedQueries } from './invalidation';

const departmentPageSchema = createPageSchema(departmentResponseSchema);

export async function fetchAllDepartments({ signal }) {
    const departments = [];
    let cursor;
    do {
        const params = { limit: MAX_PAGE_SIZE, cursor };
        const page = await apiClient.get('/departments', { params, signal, schema: departmentPageSchema });
        departments.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return departments;
}

/** A department's name appears in profiles, lists and statistics, so a write invalidates every query. */
async function invalidateAfterWrite(request) {
    const result = await request;
    invalidateAffectedQueries('resync');
    return result;
}

export function createDepartment(input) {
    return invalidateAfterWrite(apiClient.post('/departments', input, { schema: departmentResponseSchema }));
}

export function updateDepartment(departmentId, fields) {
    return invalidateAfterWrite(
        apiClient.patch(`/departments/${departmentId}`, fields, { schema: departmentResponseSchema }),
    );
}

export function deleteDepartment(departmentId) {
    return invalidateAfterWrite(apiClient.delete(`/departments/${departmentId}`));
}
