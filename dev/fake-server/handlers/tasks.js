import { addComment } from '@countersign/domain/tasks/comments.js';
import { decideExtension, requestExtension } from '@countersign/domain/tasks/deadlines.js';
import { decideStage } from '@countersign/domain/tasks/decisions.js';
import { editTask } from '@countersign/domain/tasks/editing.js';
import { cancelTask, startTask, submitTask, tickStep } from '@countersign/domain/tasks/lifecycle.js';
import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { deriveRecordId, getIdempotencyKey } from '@countersign/server/src/http/idempotency.js';
import {
    createTask,
    createTasks,
    deleteTask,
    findParentTaskId,
    getVisibleTask,
    runTaskAction,
} from '../taskCommands.js';

function createActionHandler(action) {
    return (context, { actor, params, body }) =>
        runTaskAction(context, { taskId: params.id, actor, action, input: body });
}

export const taskHandlers = {
    'GET /tasks/:id': (context, { actor, params }) =>
        presentTask(getVisibleTask(context, actor, params.id), context.getNow()),

    'POST /tasks': (context, { actor, body, request }) => {
        const id = deriveRecordId(getIdempotencyKey(request), 'task', actor.id);
        return createTask(context, { id, actor, input: body });
    },

    'POST /tasks/batch': (context, { actor, body, request }) => {
        const creations = body.assigneeIds.map((assigneeId) => ({
            id: deriveRecordId(getIdempotencyKey(request), 'task', actor.id, assigneeId),
            input: { ...body, assigneeIds: [assigneeId] },
        }));
        return { items: createTasks(context, actor, creations), nextCursor: null };
    },

    'DELETE /tasks/:id': (context, { actor, params, query, body }) =>
        deleteTask(context, { taskId: params.id, actor, version: body.version ?? query.version }),

    'PATCH /tasks/:id': createActionHandler(editTask),
    'POST /tasks/:id/start': createActionHandler(startTask),
    'POST /tasks/:id/submit': createActionHandler(submitTask),
    'POST /tasks/:id/cancel': createActionHandler(cancelTask),
    'POST /tasks/:id/extension': createActionHandler(requestExtension),
    'POST /tasks/:id/extension/decision': createActionHandler(decideExtension),

    'POST /tasks/:id/comments': (context, { actor, params, body, request }) => {
        const id = deriveRecordId(getIdempotencyKey(request), 'comment', actor.id, body.text);
        return runTaskAction(context, { taskId: params.id, actor, action: addComment, input: { ...body, id } });
    },

    'PATCH /steps/:id': (context, { actor, params, body }) => {
        const taskId = findParentTaskId(context, 'steps', params.id);
        const task = runTaskAction(context, { taskId, actor, action: tickStep, input: { ...body, stepId: params.id } });
        return task.steps.find(({ id }) => id === params.id);
    },

    'POST /stages/:id/decision': (context, { actor, params, body }) => {
        const taskId = findParentTaskId(context, 'stages', params.id);
        return runTaskAction(context, { taskId, actor, action: decideStage, input: { ...body, stageId: params.id } });
    },
};
