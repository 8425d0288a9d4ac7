// Each command is synchronous, which isolates it as a transaction does.
import { assertAllowed } from '@countersign/domain/errors.js';
import { checkDelete, checkVersion } from '@countersign/domain/tasks/guards.js';
import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { isOpen } from '@countersign/domain/tasks/state.js';
import { applyAction, applyCreation, applyPeopleChange, assertVisible } from '@countersign/domain/tasks/transitions.js';
import { buildCommand } from '@countersign/server/src/tasks/commands.js';
import { buildTaskMessage } from '@countersign/server/src/tasks/saving.js';
import { deleteNotifications, sendNotices } from './notifications.js';
import { listRecords } from './store.js';

function loadPeople({ store, getNow }) {
    const now = getNow();
    const isAway = ({ deputyId, awayStartsAt, awayEndsAt }) =>
        deputyId !== null && awayStartsAt <= now && now < awayEndsAt;
    return Object.fromEntries(listRecords(store.users).map((user) => [user.id, { ...user, away: isAway(user) }]));
}

/** All tasks, in the form that domain/tasks works on. */
export function loadTasks(context) {
    const people = loadPeople(context);
    return listRecords(context.store.tasks).map((task) => ({ ...task, people }));
}

export function getVisibleTask(context, actor, taskId) {
    const task = loadTasks(context).find(({ id }) => id === taskId);
    assertVisible(task, actor);
    return task;
}

/** The id of the task whose `collectionName` list holds `recordId`, or undefined. */
export function findParentTaskId({ store }, collectionName, recordId) {
    return listRecords(store.tasks).find((task) => task[collectionName].some(({ id }) => id === recordId))?.id;
}

function saveTransition(context, { before, after, notices }) {
    if (after !== before) {
        context.store.tasks.set(after.id, after);
        context.streamHub.dispatch(buildTaskMessage([after, before].filter(Boolean)));
        sendNotices(context, notices);
    }
    return presentTask(after, context.getNow());
}

/** A repeated `id` is a retry, and returns the stored task. */
export function createTask(context, { id, actor, input }) {
    if (context.store.tasks.has(id)) {
        return presentTask(getVisibleTask(context, actor, id), context.getNow());
    }
    const command = buildCommand(context, actor, input);
    return saveTransition(context, applyCreation({ id, people: loadPeople(context) }, command));
}

/** Creates a task for each `{ id, input }` of `creations`: all of them, or none. */
export function createTasks(context, actor, creations) {
    const people = loadPeople(context);
    // applyCreation is pure, so this only checks the rules.
    creations.forEach(({ id, input }) => applyCreation({ id, people }, buildCommand(context, actor, input)));
    return creations.map((creation) => createTask(context, { ...creation, actor }));
}

export function runTaskAction(context, { taskId, actor, action, input }) {
    const task = getVisibleTask(context, actor, taskId);
    return saveTransition(context, applyAction(task, action, buildCommand(context, actor, input)));
}

export function deleteTask(context, { taskId, actor, version }) {
    const task = getVisibleTask(context, actor, taskId);
    assertAllowed(checkDelete(task, actor) ?? checkVersion(task, version));
    context.store.tasks.delete(taskId);
    deleteNotifications(context, taskId);
    context.streamHub.dispatch(buildTaskMessage([task]));
}

/** Updates the cover and flags of every open task after `actor` changed a user. */
export function reconcileTasks(context, actor) {
    for (const task of loadTasks(context).filter(isOpen)) {
        saveTransition(context, applyPeopleChange(task, buildCommand(context, actor)));
    }
}
