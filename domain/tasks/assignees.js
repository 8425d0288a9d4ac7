import { createFieldError, DomainError } from '../errors.js';
import { hasActiveProfile } from '../roles.js';
import { isSupervisorOf } from './access.js';
import { TASK_REFUSALS } from './refusals.js';

export function diffIds(previousIds, nextIds) {
    return {
        addedIds: nextIds.filter((id) => !previousIds.includes(id)),
        removedIds: previousIds.filter((id) => !nextIds.includes(id)),
    };
}

/** True if `assigneeIds` removes only people in `replaceableIds`, and adds at most one person for each. */
export function isReplacement(task, assigneeIds, replaceableIds) {
    const { addedIds, removedIds } = diffIds(task.assigneeIds, assigneeIds);
    return removedIds.every((id) => replaceableIds.includes(id)) && addedIds.length <= removedIds.length;
}

function assertAssignable(person, actor) {
    if (!person || !hasActiveProfile(person)) {
        throw createFieldError('assigneeIds', 'assignee_inactive', 'Tasks can only be assigned to active people.');
    }
    if (!isSupervisorOf(actor, person)) {
        const message = 'You can only assign tasks to people in your own department.';
        const fields = { assigneeIds: message };
        throw new DomainError({ kind: 'forbidden', code: 'assignee_outside_department', message, fields });
    }
}

export function setAssignees(task, assigneeIds, { actor }) {
    const { addedIds, removedIds } = diffIds(task.assigneeIds, assigneeIds);
    if (addedIds.length === 0 && removedIds.length === 0) {
        return task;
    }
    const deactivatedIds = task.assigneeIds.filter((id) => !task.people[id].active);
    if (task.status === 'submitted' && !isReplacement(task, assigneeIds, deactivatedIds)) {
        throw new DomainError(TASK_REFUSALS.assigneesLocked);
    }
    addedIds.forEach((id) => assertAssignable(task.people[id], actor));
    return { ...task, assigneeIds, formerAssigneeIds: [...new Set([...task.formerAssigneeIds, ...removedIds])] };
}
