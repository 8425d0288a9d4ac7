import { getChainUserIds, isOverdue } from './state.js';

function listReferencedUserIds(task) {
    return [
        task.createdBy,
        ...task.assigneeIds,
        ...task.formerAssigneeIds,
        ...getChainUserIds(task.stages),
        ...getChainUserIds(task.decisions),
        ...task.activity.map(({ actorId }) => actorId).filter(Boolean),
    ];
}

/** The API form of a task. `people` holds only the users that the task references. */
export function presentTask(task, now) {
    // Without a prototype V8 makes a hash table, and not a hidden class for each combination of ids.
    const people = Object.create(null);
    for (const userId of new Set(listReferencedUserIds(task))) {
        const { id, fullName, role, departmentId, active, away } = task.people[userId];
        people[id] = { id, fullName, role, departmentId, active, away };
    }
    return {
        assignees: task.assigneeIds.map((id) => ({ id, fullName: people[id].fullName })),
        overdue: isOverdue(task, now),
        flagged: task.flags.length > 0,
        ...task,
        people,
    };
}
