import { addComment } from '@countersign/domain/tasks/comments.js';
import { decideExtension, requestExtension } from '@countersign/domain/tasks/deadlines.js';
import { decideStage } from '@countersign/domain/tasks/decisions.js';
import { editTask } from '@countersign/domain/tasks/editing.js';
import * as inputs from '@countersign/domain/tasks/inputSchemas.js';
import { cancelTask, startTask, submitTask, tickStep } from '@countersign/domain/tasks/lifecycle.js';
import * as responses from '@countersign/domain/tasks/responseSchemas.js';
import { deriveRecordId, getIdempotencyKey } from '../http/idempotency.js';
import { createTask, createTaskPerAssignee, deleteTask, runTaskAction } from './commands.js';
import { countTasks, getParentTaskId, getTask, listTasks } from './queries.js';

/** A route that applies `action` to the task `:id`, with the body as its input. */
function defineActionRoute({ method = 'post', action, ...route }) {
    return {
        ...route,
        method,
        response: responses.taskResponseSchema,
        handle: (context, { actor, params, body }) =>
            runTaskAction(context, { taskId: params.id, actor, action, input: body }),
    };
}

export const taskRoutes = [
    {
        method: 'get',
        path: '/tasks',
        summary: 'List tasks',
        query: inputs.taskListQuerySchema,
        response: responses.taskPageSchema,
        handle: (context, { actor, query }) => listTasks(context, actor, query),
    },
    {
        method: 'get',
        path: '/tasks/counts',
        summary: 'Count the tasks of a scope',
        query: inputs.taskScopeQuerySchema,
        response: responses.taskCountsSchema,
        handle: (context, { actor, query }) => countTasks(context, actor, query.scope),
    },
    {
        method: 'get',
        path: '/tasks/:id',
        summary: 'Read a task with its steps, stages, decisions, files and activity',
        response: responses.taskResponseSchema,
        handle: (context, { actor, params }) => getTask(context, actor, params.id),
    },
    {
        method: 'post',
        path: '/tasks',
        summary: 'Create a task',
        access: 'manager',
        isIdempotent: true,
        body: inputs.createTaskSchema,
        status: 201,
        response: responses.taskResponseSchema,
        handle: (context, { actor, body, request }) =>
            createTask(context, { actor, input: body, idempotencyKey: getIdempotencyKey(request) }),
    },
    {
        method: 'post',
        path: '/tasks/batch',
        summary: 'Create a separate task for each assignee',
        access: 'manager',
        isIdempotent: true,
        body: inputs.createTaskSchema,
        status: 201,
        response: responses.taskBatchSchema,
        async handle(context, { actor, body, request }) {
            const idempotencyKey = getIdempotencyKey(request);
            const items = await createTaskPerAssignee(context, { actor, input: body, idempotencyKey });
            return { items, nextCursor: null };
        },
    },
    defineActionRoute({
        method: 'patch',
        path: '/tasks/:id',
        summary: 'Edit a task',
        body: inputs.editTaskSchema,
        action: editTask,
    }),
    {
        method: 'delete',
        path: '/tasks/:id',
        summary: 'Delete a task with its steps, stages, files and notifications',
        query: inputs.deletionQuerySchema,
        body: inputs.statusMoveSchema,
        handle: (context, { actor, params, query, body }) =>
            deleteTask(context, { taskId: params.id, actor, version: body.version ?? query.version }),
    },
    defineActionRoute({
        path: '/tasks/:id/start',
        summary: 'Start a task, or a new round after a rejection',
        body: inputs.statusMoveSchema,
        action: startTask,
    }),
    defineActionRoute({
        path: '/tasks/:id/submit',
        summary: 'Submit a task for approval',
        body: inputs.statusMoveSchema,
        action: submitTask,
    }),
    defineActionRoute({
        path: '/tasks/:id/cancel',
        summary: 'Cancel a task',
        body: inputs.statusMoveSchema,
        action: cancelTask,
    }),
    defineActionRoute({
        path: '/tasks/:id/extension',
        summary: 'Ask for more time',
        body: inputs.extensionRequestSchema,
        action: requestExtension,
    }),
    defineActionRoute({
        path: '/tasks/:id/extension/decision',
        summary: 'Grant or decline more time',
        body: inputs.extensionDecisionSchema,
        action: decideExtension,
    }),
    {
        method: 'post',
        path: '/tasks/:id/comments',
        summary: 'Comment on a task',
        isIdempotent: true,
        body: inputs.commentSchema,
        status: 201,
        response: responses.taskResponseSchema,
        handle(context, { actor, params, body, request }) {
            const id = deriveRecordId(getIdempotencyKey(request), 'comment', actor.id, body.text);
            return runTaskAction(context, { taskId: params.id, actor, action: addComment, input: { ...body, id } });
        },
    },
    {
        method: 'patch',
        path: '/steps/:id',
        summary: 'Tick or untick a step',
        body: inputs.tickSchema,
        response: responses.stepResponseSchema,
        async handle(context, { actor, params, body }) {
            const taskId = await getParentTaskId(context.models.TaskStep, params.id);
            const input = { ...body, stepId: params.id };
            const task = await runTaskAction(context, { taskId, actor, action: tickStep, input });
            return task.steps.find(({ id }) => id === params.id);
        },
    },
    {
        method: 'post',
        path: '/stages/:id/decision',
        summary: 'Approve or reject the current stage',
        body: inputs.decisionSchema,
        response: responses.taskResponseSchema,
        async handle(context, { actor, params, body }) {
            const taskId = await getParentTaskId(context.models.ApprovalStage, params.id);
            const input = { ...body, stageId: params.id };
            return runTaskAction(context, { taskId, actor, action: decideStage, input });
        },
    },
];
