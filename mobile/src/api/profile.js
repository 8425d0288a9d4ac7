import { currentUserResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { coverResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { apiClient } from './client';

export function updateSettings(settings) {
    return apiClient.patch('/me', settings, { schema: currentUserResponseSchema });
}

export function changePassword({ currentPassword, newPassword }) {
    return apiClient.post('/me/password', { currentPassword, newPassword });
}

export function fetchCover({ signal }) {
    return apiClient.get('/me/cover', { schema: coverResponseSchema, signal });
}

export function saveCover({ deputyId, from, to }) {
    return apiClient.put('/me/cover', { deputyId, from, to }, { schema: coverResponseSchema });
}

export function deleteCover() {
    return apiClient.delete('/me/cover');
}
