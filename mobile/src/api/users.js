import { importPlanSchema, importResultSchema } from '@countersign/domain/people/importSchemas.js';
import { openTaskCountsSchema, userCountsSchema, userResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { createPageSchema } from '@countersign/domain/schemas.js';

import { apiClient } from './client';
import { uploadFile } from './files';
import { invalidateAffectedQueries } from './invalidation';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const userPageSchema = createPageSchema(userResponseSchema);

export function getUserKey(userId) {
    return queryKeys.users('detail', userId);
}

function cacheUser(user) {
    queryClient.setQueryData(getUserKey(user.id), user);
    invalidateAffectedQueries('user', user.id);
    return user;
}

export function fetchUserPage(params, { cursor, signal }) {
    return apiClient.get('/users', { params: { ...params, cursor }, signal, schema: userPageSchema });
}

export function fetchUser(userId, { signal }) {
    // userId can come from a link.
    return apiClient.get(`/users/${encodeURIComponent(userId)}`, { signal, schema: userResponseSchema });
}

export function fetchUserCounts({ signal }) {
    return apiClient.get('/users/counts', { signal, schema: userCountsSchema });
}

export function fetchOpenTaskCounts(userId, { signal } = {}) {
    return apiClient.get(`/users/${userId}/open-task-counts`, { signal, schema: openTaskCountsSchema });
}

export async function inviteUser(input, idempotencyKey) {
    return cacheUser(await apiClient.post('/users', input, { idempotencyKey, schema: userResponseSchema }));
}

export async function updateUser(userId, fields) {
    return cacheUser(await apiClient.patch(`/users/${userId}`, fields, { schema: userResponseSchema }));
}

export async function resendInvitation(userId) {
    return cacheUser(await apiClient.post(`/users/${userId}/invitation`, {}, { schema: userResponseSchema }));
}

/** `file` is a result of utils/filePicker. */
function uploadImportFile(path, { file, createDepartments }, schema) {
    const form = new FormData();
    form.append('file', file.formPart);
    return uploadFile(`${path}?createDepartments=${createDepartments}`, form, { schema });
}

export function previewImport(importInput) {
    return uploadImportFile('/users/import/preview', importInput, importPlanSchema);
}

export async function importUsers(importInput) {
    const result = await uploadImportFile('/users/import', importInput, importResultSchema);
    invalidateAffectedQueries('user');
    return result;
}
