import { assertAllowed } from '@countersign/domain/errors.js';
import { checkDelete, checkVersion } from '@countersign/domain/tasks/guards.js';
import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { applyAction, applyCreation, assertVisible } from '@countersign/domain/tasks/transitions.js';
import { createId } from '../db/ids.js';
import { deriveRecordId } from '../http/idempotency.js';
import { loadPeopleForCreation, loadTask, loadTaskForWrite } from './loading.js';
import { lockTask } from './locks.js';
import { getTask } from './queries.js';
import { destroyTask, saveTransition } from './saving.js';

/** Call it after loading the task, so that times rise in the order in which writes are applied. */
export function buildCommand({ config, getNow }, actor, input) {
    return { actor, input, now: getNow(), timeZone: config.timeZone, createId };
}

function listInputUserIds(actor, input) {
    return [actor.id, ...(input.assigneeIds ?? []), ...(input.approverIds ?? [])];
}

/**
 * Applies an action of domain/tasks to a task, and returns the task in its API form.
 * If another write commits between the load and the save, the action is applied again to the result of that write.
 */
export async function runTaskAction(context, { taskId, actor, action, input = {} }) {
    while (true) {
        const { task, revision } = await loadTaskForWrite(context, taskId, listInputUserIds(actor, input));
        const command = buildCommand(context, actor, input);
        const transition = applyAction(task, action, command);
        if (await saveTransition(context, transition, revision)) {
            return presentTask(transition.after, command.now);
        }
    }
}

/** Returns the task of an earlier attempt with the same `idempotencyKey`, if there was one. */
export async function createTask(context, { actor, input, idempotencyKey }) {
    const id = deriveRecordId(idempotencyKey, 'task', actor.id);
    while (true) {
        const { people, revision, taskExists } = await loadPeopleForCreation(
            context,
            id,
            listInputUserIds(actor, input),
        );
        if (taskExists) {
            return getTask(context, actor, id);
        }
        const command = buildCommand(context, actor, input);
        const transition = applyCreation({ id, people }, command);
        if (await saveTransition(context, transition, revision)) {
            return presentTask(transition.after, command.now);
        }
    }
}

/** Creates a separate task for each assignee: all of them, or none. */
export function createTaskPerAssignee(context, { actor, input, idempotencyKey }) {
    return context.database.runInTransaction(async () => {
        // Two attempts with one key could otherwise lock the same tasks in opposite orders.
        await context.database.acquireLock(`taskBatch:${actor.id}`);
        const tasks = [];
        for (const assigneeId of input.assigneeIds) {
            const task = await createTask(context, {
                actor,
                input: { ...input, assigneeIds: [assigneeId] },
                idempotencyKey: idempotencyKey && `${idempotencyKey}/${assigneeId}`,
            });
            tasks.push(task);
        }
        return tasks;
    });
}

export function deleteTask(context, { taskId, actor, version }) {
    return context.database.runInTransaction(async () => {
        await lockTask(context, taskId);
        const task = await loadTask(context, taskId);
        assertVisible(task, actor);
        assertAllowed(checkDelete(task, actor) ?? checkVersion(task, version));
        await destroyTask(context, task);
    });
}
