import { assertAllowed } from '@countersign/domain/errors.js';
import { checkDelete, checkVersion } from '@countersign/domain/tasks/guards.js';
import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { applyAction, applyCreation, assertVisible } from '@countersign/domain/tasks/transitions.js';
import { createId } from '../db/ids.js';
import { deriveRecordId } from '../http/idempotency.js';
import { loadPeopleForWrite, loadTask, loadTaskForWrite } from './loading.js';
import { lockPeopleShared, lockTask } from './locks.js';
import { destroyTask, saveTransition } from './saving.js';

/** Call it after taking the locks, so that times rise in the order in which writes are applied. */
export function buildCommand({ config, getNow }, actor, input) {
    return { actor, input, now: getNow(), timeZone: config.timeZone, createId };
}

function listInputUserIds({ actor, input }) {
    return [actor.id, ...(input.assigneeIds ?? []), ...(input.approverIds ?? [])];
}

/** Applies an action of domain/tasks to a task in one transaction, and returns the task in its API form. */
export function runTaskAction(context, { taskId, actor, action, input = {} }) {
    return context.database.runInTransaction(async () => {
        await lockTask(context, taskId);
        const command = buildCommand(context, actor, input);
        const task = await loadTaskForWrite(context, taskId, { now: command.now, userIds: listInputUserIds(command) });
        const transition = applyAction(task, action, command);
        await saveTransition(context, transition);
        return presentTask(transition.after, command.now);
    });
}

/** Waits for a concurrent attempt with the same idempotency key, and returns the task that an attempt created. */
async function findEarlierAttempt(context, taskId) {
    await context.database.acquireLock(taskId);
    return loadTask(context, taskId);
}

export function createTask(context, { actor, input, idempotencyKey }) {
    const id = deriveRecordId(idempotencyKey, 'task', actor.id);
    return context.database.runInTransaction(async () => {
        await lockPeopleShared(context);
        const command = buildCommand(context, actor, input);
        const existingTask = idempotencyKey && (await findEarlierAttempt(context, id));
        if (existingTask) {
            return presentTask(existingTask, command.now);
        }
        const people = await loadPeopleForWrite(context, { now: command.now, userIds: listInputUserIds(command) });
        const transition = applyCreation({ id, people }, command);
        await saveTransition(context, transition);
        return presentTask(transition.after, command.now);
    });
}

/** Creates a separate task for each assignee: all of them, or none. */
export function createTaskPerAssignee(context, { actor, input, idempotencyKey }) {
    return context.database.runInTransaction(async () => {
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
