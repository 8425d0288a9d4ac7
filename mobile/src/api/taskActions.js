import { taskResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';

import { apiClient } from './client';
import { invalidateAffectedQueries } from './invalidation';
import { cacheTask } from './tasks';
import { flushTicks } from './tickQueue';

async function postAction(url, body, options) {
    return cacheTask(await apiClient.post(url, body, { schema: taskResponseSchema, ...options }));
}

export function startTask({ taskId, version }) {
    return postAction(`/tasks/${taskId}/start`, { version });
}

export async function submitTask({ taskId, version }) {
    // The server must have every tick before it checks that the steps are done.
    await flushTicks();
    return postAction(`/tasks/${taskId}/submit`, { version });
}

export function cancelTask({ taskId, version }) {
    return postAction(`/tasks/${taskId}/cancel`, { version });
}

export async function deleteTask({ taskId, version }) {
    await apiClient.delete(`/tasks/${taskId}`, { data: { version } });
    invalidateAffectedQueries('task', taskId);
}

export function decideStage({ stageId, decision, comment, version }) {
    return postAction(`/stages/${stageId}/decision`, { decision, comment, version });
}

export function addComment({ taskId, text, idempotencyKey }) {
    return postAction(`/tasks/${taskId}/comments`, { text }, { idempotencyKey });
}

export function requestExtension({ taskId, deadline, reason }) {
    return postAction(`/tasks/${taskId}/extension`, { deadline, reason });
}

export function decideExtension({ taskId, requestId, decision }) {
    return postAction(`/tasks/${taskId}/extension/decision`, { requestId, decision });
}
