import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { applyCreation } from '@countersign/domain/tasks/transitions.js';
import { randomUUID } from 'node:crypto';
import { adminUser, createUser, managerUser, staffUser } from './users';

const CREATED_AT = '2026-01-05T09:00:00.000Z';

export const colleagueUser = createUser({ id: '00000000-0000-4000-8000-000000000004', fullName: 'Tom Becker' });

const PEOPLE = Object.fromEntries(
    [staffUser, colleagueUser, managerUser, adminUser].map((user) => [user.id, { ...user, away: false }]),
);

/** The response of POST /tasks when managerUser sends `input`, which overrides a task with two steps and two stages. */
export function createTaskFromInput(input) {
    const defaultInput = {
        title: 'Spring exam timetable',
        description: '',
        priority: 'normal',
        deadline: '2099-01-15T16:00:00.000Z',
        assigneeIds: [staffUser.id],
        steps: [{ text: 'Collect room availability' }, { text: 'Get the cover sheet signed' }],
        approverIds: [managerUser.id, adminUser.id],
    };
    const { after } = applyCreation(
        { id: randomUUID(), people: PEOPLE },
        {
            actor: managerUser,
            input: { ...defaultInput, ...input },
            now: CREATED_AT,
            timeZone: managerUser.organization.timeZone,
            createId: randomUUID,
        },
    );
    return presentTask(after, CREATED_AT);
}

export function markSubmitted(task) {
    return { ...task, status: 'submitted', submittedAt: CREATED_AT, currentStage: 1, version: task.version + 1 };
}

export function updatePerson(task, user, changes) {
    return { ...task, people: { ...task.people, [user.id]: { ...task.people[user.id], ...changes } } };
}
