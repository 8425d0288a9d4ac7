import { MAX_PAGE_SIZE } from '@countersign/domain/schemas.js';
import {
    taskBatchSchema,
    taskCountsSchema,
    taskPageSchema,
    taskResponseSchema,
} from '@countersign/domain/tasks/responseSchemas.js';
import { apiClient } from './client';
import { invalidateAffectedQueries } from './invalidation';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** A live update refetches every loaded page in sequence, so the pages after the first have the maximum size. */
export function fetchTaskPage(params, { cursor, signal }) {
    const pageParams = cursor ? { ...params, cursor, limit: MAX_PAGE_SIZE } : params;
    return apiClient.get('/tasks', { params: pageParams, schema: taskPageSchema, signal });
}

export function fetchTaskCounts(scope, { signal }) {
    return apiClient.get('/tasks/counts', { params: { scope }, schema: taskCountsSchema, signal });
}

export function fetchTask(taskId, { signal } = {}) {
    // taskId can come from a link.
    return apiClient.get(`/tasks/${encodeURIComponent(taskId)}`, { schema: taskResponseSchema, signal });
}

/** Refetches the lists and counts on screen. */
export function refetchTaskLists() {
    return queryClient.invalidateQueries({ queryKey: queryKeys.tasks() });
}

/** Caches the `task` that a write returned, and refetches the queries that the write made stale. */
export function cacheTask(task) {
    queryClient.setQueryData(queryKeys.task(task.id), task);
    invalidateAffectedQueries('task', task.id);
    return task;
}

export async function createTask(input, idempotencyKey) {
    return cacheTask(await apiClient.post('/tasks', input, { schema: taskResponseSchema, idempotencyKey }));
}

export async function createTaskPerAssignee(input, idempotencyKey) {
    const { items } = await apiClient.post('/tasks/batch', input, { schema: taskBatchSchema, idempotencyKey });
    // One invalidation covers the batch: no query holds any of the new tasks yet.
    invalidateAffectedQueries('task', items[0].id);
    return items;
}

/** `changes` holds `version` and the fields to change. */
export async function editTask(taskId, changes) {
    return cacheTask(await apiClient.patch(`/tasks/${taskId}`, changes, { schema: taskResponseSchema }));
}
