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

function presentPerson({ id, fullName, role, departmentId, active, away }) {
    return { id, fullName, role, departmentId, active, away };
}

export function indexPeople(people) {
    // Without a prototype V8 makes a hash table, and not a hidden class for each combination of ids.
    const peopleById = Object.create(null);
    for (const person of people) {
        peopleById[person.id] = person;
    }
    return peopleById;
}

/** The API form of a task. `people` holds only the users that the task references. */
export function presentTask(task, now) {
    const people = indexPeople(listReferencedUserIds(task).map((id) => presentPerson(task.people[id])));
    // Adding properties after a spread is several times slower on Node 20.
    return Object.assign({}, task, {
        people,
        assignees: task.assigneeIds.map((id) => ({ id, fullName: people[id].fullName })),
        overdue: isOverdue(task, now),
        flagged: task.flags.length > 0,
    });
}
