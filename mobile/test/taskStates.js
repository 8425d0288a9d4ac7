// Bodies of GET /tasks/:id, produced by the rules in domain/ so that each is a state that the server can reach.
import { addAttachment } from '@countersign/domain/tasks/attachments.js';
import { decideStage } from '@countersign/domain/tasks/decisions.js';
import { startTask, submitTask, tickStep } from '@countersign/domain/tasks/lifecycle.js';
import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { getCurrentStage } from '@countersign/domain/tasks/state.js';
import { applyAction, applyCreation, applyPeopleChange } from '@countersign/domain/tasks/transitions.js';

import { createRandomId } from '../src/utils/randomId';
import { adminUser, createUser, managerUser, staffUser } from './users';

const DEFAULT_TIME = '2024-01-08T09:00:00.000Z';

export const deputyUser = createUser({
    id: '00000000-0000-4000-8000-000000000004',
    fullName: 'Priya Nair',
    role: 'manager',
});

export const colleagueUser = createUser({ id: '00000000-0000-4000-8000-000000000005', fullName: 'Tom Becker' });

const PEOPLE = Object.fromEntries(
    [staffUser, colleagueUser, managerUser, adminUser, deputyUser].map((user) => [user.id, { ...user, away: false }]),
);

/** Drops the derived fields of the previous body, which presentTask would keep. */
function presentCurrentTask({ assignees, overdue, flagged, ...task }, now) {
    return presentTask(task, now);
}

function buildCommand(actor, input, now = DEFAULT_TIME) {
    return { actor, input, now, timeZone: 'Europe/Berlin', createId: createRandomId };
}

export function runAction(task, action, { actor, input = {}, now }) {
    const command = buildCommand(actor, input, now);
    return presentCurrentTask(applyAction({ ...task, people: PEOPLE }, action, command).after, command.now);
}

/** Returns `task` after `changes` were made to `user`, such as `{ active: false }`. */
export function changePerson(task, user, changes) {
    const people = { ...PEOPLE, [user.id]: { ...PEOPLE[user.id], ...changes } };
    return presentCurrentTask(applyPeopleChange({ ...task, people }, buildCommand(null, {})).after, DEFAULT_TIME);
}

/** One step for `staffUser`, created by `managerUser`, approved by `managerUser` and then `adminUser`. */
export function buildAssignedTask(inputOverrides) {
    const input = {
        title: 'Spring exam timetable',
        description: '',
        priority: 'normal',
        deadline: '2099-01-15T16:00:00.000Z',
        assigneeIds: [staffUser.id],
        steps: [{ text: 'Collect room availability' }],
        approverIds: [managerUser.id, adminUser.id],
        ...inputOverrides,
    };
    const { after } = applyCreation({ id: createRandomId(), people: PEOPLE }, buildCommand(managerUser, input));
    return presentCurrentTask(after, DEFAULT_TIME);
}

export function buildStartedTask(task = buildAssignedTask()) {
    return runAction(task, startTask, { actor: staffUser });
}

export function addResult(task, fileName) {
    const id = createRandomId();
    const input = { id, storageKey: id, kind: 'result', fileName, mimeType: 'application/pdf', sizeBytes: 2048 };
    return runAction(task, addAttachment, { actor: staffUser, input });
}

export function buildSubmittableTask() {
    const task = addResult(buildStartedTask(), 'timetable.pdf');
    return runAction(task, tickStep, { actor: staffUser, input: { stepId: task.steps[0].id, done: true } });
}

export function buildSubmittedTask(task = buildSubmittableTask()) {
    return runAction(task, submitTask, { actor: staffUser });
}

export function decideCurrentStage(task, { now, ...decision }) {
    const { id: stageId, approverId } = getCurrentStage(task);
    return runAction(task, decideStage, { actor: PEOPLE[approverId], input: { stageId, ...decision }, now });
}

export function buildRejectedTask() {
    return decideCurrentStage(buildSubmittedTask(), { decision: 'rejected', comment: 'Need signature' });
}

export function buildApprovedTask() {
    const task = decideCurrentStage(buildSubmittedTask(), { decision: 'approved' });
    return decideCurrentStage(task, { decision: 'approved' });
}
