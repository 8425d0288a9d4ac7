/**
 * Every change to a task passes through this module.
 *
 * An action is a pure function `(task, command) => task` that copies only what it changes, so unchanged records keep
 * their identity. A command is `{ actor, input, now, timeZone, createId }`. The result is a transition,
 * `{ before, after, notices }`, in which `after === before` if nothing changed.
 */
import { DomainError } from '../errors.js';
import { canSeeTask } from './access.js';
import { applyCover } from './cover.js';
import { createTask } from './editing.js';
import { deriveFlags, subtractFlags } from './flags.js';
import { deriveNotices } from './notices.js';
import { TASK_REFUSALS } from './refusals.js';
import { isOpen } from './state.js';

// These invalidate nobody's view of the task, so they cause no version conflict. Ticks log no activity at all.
const UNVERSIONED_ACTIONS = [
    'attachment_added',
    'attachment_removed',
    'commented',
    'extension_requested',
    'extension_declined',
];

function updateFlags(task) {
    const flags = deriveFlags(task);
    const isUnchanged = flags.length === task.flags.length && subtractFlags(flags, task.flags).length === 0;
    return isUnchanged ? task : { ...task, flags };
}

/** A closed task stays with the department in which it was done. */
function updateDepartment(task) {
    const { departmentId } = task.people[task.assigneeIds[0]];
    return departmentId === task.departmentId || !isOpen(task) ? task : { ...task, departmentId };
}

function updateDerivedState(task, command) {
    return updateFlags(updateDepartment(applyCover(task, command)));
}

function buildTransition(before, changedTask, command) {
    const derivedTask = updateDerivedState(changedTask, command);
    if (derivedTask === before) {
        return { before, after: before, notices: [] };
    }
    const newEntries = derivedTask.activity.slice(before.activity.length);
    const isVersioned = newEntries.some(({ action }) => !UNVERSIONED_ACTIONS.includes(action));
    const after = { ...derivedTask, version: before.version + (isVersioned ? 1 : 0), updatedAt: command.now };
    return { before, after, notices: deriveNotices({ before, after, newEntries }, command) };
}

/** A hidden task is indistinguishable from a missing one, for which `task` is null. */
export function assertVisible(task, actor) {
    if (!task || !canSeeTask(task, actor)) {
        throw new DomainError(TASK_REFUSALS.notFound);
    }
}

export function applyCreation({ id, people }, command) {
    const after = updateDerivedState(createTask({ id, people }, command), command);
    return { before: null, after, notices: deriveNotices({ before: null, after, newEntries: [] }, command) };
}

export function applyAction(task, action, command) {
    assertVisible(task, command.actor);
    return buildTransition(task, action(task, command), command);
}

/** Brings cover, flags and department up to date after someone in `task.people` changed. */
export function applyPeopleChange(task, command) {
    return buildTransition(task, task, command);
}
