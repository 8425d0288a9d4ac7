// Applies generated operations to one task through domain/tasks, as the server would.
import { DomainError } from '@countersign/domain/errors.js';
import { addAttachment, removeAttachment } from '@countersign/domain/tasks/attachments.js';
import { decideExtension, requestExtension } from '@countersign/domain/tasks/deadlines.js';
import { decideStage } from '@countersign/domain/tasks/decisions.js';
import { editTask } from '@countersign/domain/tasks/editing.js';
import { cancelTask, startTask, submitTask, tickStep } from '@countersign/domain/tasks/lifecycle.js';
import { getCurrentStage } from '@countersign/domain/tasks/state.js';
import { applyAction, applyCreation, applyPeopleChange } from '@countersign/domain/tasks/transitions.js';
import fc from 'fast-check';

const NOW = '2030-01-01T09:00:00.000Z';
// An organization always keeps one active admin.
const PERMANENT_ADMIN_ID = 'admin1';
const INITIAL_PEOPLE = [
    [PERMANENT_ADMIN_ID, 'admin', null],
    ['admin2', 'admin', 'physics'],
    ['manager1', 'manager', 'history'],
    ['manager2', 'manager', 'history'],
    ['manager3', 'manager', 'physics'],
    ['manager4', 'manager', 'physics'],
    ['staff1', 'staff', 'history'],
    ['staff2', 'staff', 'physics'],
].map(([id, role, departmentId]) => ({
    id,
    fullName: id,
    role,
    departmentId,
    active: true,
    away: false,
    deputyId: null,
}));

const userIdArbitrary = fc.constantFrom(...INITIAL_PEOPLE.map(({ id }) => id));

function pickId(records, index) {
    return records[index % records.length]?.id;
}

function buildDeadline(index) {
    return `2030-02-1${index}T09:00:00.000Z`;
}

function buildDecision(stageId, isApproval) {
    return [decideStage, { stageId, decision: isApproval ? 'approved' : 'rejected', comment: 'A reason' }];
}

/** Each returns `[action, input]`. */
const ACTION_BUILDERS = {
    start: () => [startTask, {}],
    submit: () => [submitTask, {}],
    cancel: () => [cancelTask, {}],
    tick: (task, { index, flag }) => [tickStep, { stepId: pickId(task.steps, index), done: flag }],
    upload: (_task, { flag }) => [addAttachment, { id: crypto.randomUUID(), kind: flag ? 'result' : 'reference' }],
    removeFile: (task, { index }) => [removeAttachment, { attachmentId: pickId(task.attachments, index) }],
    decide: (task, { index, flag }) => buildDecision(pickId(task.stages, index), flag),
    setAssignees: (_task, { userIds }) => [editTask, { assigneeIds: userIds }],
    setApprovers: (_task, { userIds }) => [editTask, { approverIds: userIds }],
    replaceApprover: (task, { index, userIds }) => [
        editTask,
        { approverIds: task.stages.map(({ approverId }) => approverId).toSpliced(index % 4, 1, userIds[0]) },
    ],
    addStep: (task) => [editTask, { steps: [...task.steps, { text: 'One more' }] }],
    setDeadline: (_task, { index }) => [editTask, { deadline: buildDeadline(index) }],
    requestTime: (_task, { index }) => [requestExtension, { deadline: buildDeadline(index), reason: 'A reason' }],
    answerRequest: (task, { flag }) => [
        decideExtension,
        { requestId: task.extensionRequest?.id, decision: flag ? 'granted' : 'declined' },
    ],
};

const PERSON_CHANGES = {
    setActive: ({ flag }) => ({ active: flag }),
    setRole: ({ flag }) => ({ role: flag ? 'manager' : 'staff' }),
    setAway: ({ flag, userIds }) => ({ away: flag, deputyId: userIds[0] }),
};

export const operationArbitrary = fc.record({
    // Purely random operations rarely get as far as an approval, so 'advance' takes the next legal step.
    name: fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...Object.keys(ACTION_BUILDERS)) },
        { weight: 2, arbitrary: fc.constant('advance') },
        { weight: 1, arbitrary: fc.constantFrom(...Object.keys(PERSON_CHANGES)) },
        { weight: 1, arbitrary: fc.constant('setAway') },
    ),
    actorId: fc.oneof(userIdArbitrary, fc.constant('manager1')),
    userIds: fc.uniqueArray(userIdArbitrary, { minLength: 1, maxLength: 3 }),
    index: fc.nat(9),
    flag: fc.boolean(),
});

function buildCommand(actor, input) {
    return { actor, input, now: NOW, timeZone: 'UTC', createId: () => crypto.randomUUID() };
}

export function createInitialTask() {
    const people = Object.fromEntries(INITIAL_PEOPLE.map((person) => [person.id, person]));
    const input = {
        title: 'Annual report',
        deadline: buildDeadline(3),
        assigneeIds: ['staff1', 'manager2'],
        steps: [{ text: 'Write it' }],
        approverIds: ['manager3', 'manager4'],
    };
    return applyCreation({ id: 'task', people }, buildCommand(people.manager1, input)).after;
}

function planNextStep(task, { index }) {
    const stage = getCurrentStage(task);
    if (stage) return { name: 'decide', actorId: stage.approverId, index: stage.order - 1, flag: index > 2 };
    const actorId = task.assigneeIds[index % task.assigneeIds.length];
    const stepIndex = task.steps.findIndex(({ done }) => !done);
    if (task.status !== 'in_progress') return { name: 'start', actorId };
    if (stepIndex >= 0) return { name: 'tick', actorId, index: stepIndex, flag: true };
    return { name: task.attachments.some(({ kind }) => kind === 'result') ? 'submit' : 'upload', actorId, flag: true };
}

function changePerson(task, operation) {
    const person = { ...task.people[operation.actorId], ...PERSON_CHANGES[operation.name](operation) };
    const people = person.id === PERMANENT_ADMIN_ID ? task.people : { ...task.people, [person.id]: person };
    return { ...applyPeopleChange({ ...task, people }, buildCommand(null)), actor: null };
}

/** Returns the transition with its `actor`, or null if the operation is refused. */
export function applyOperation(task, operation) {
    if (operation.name === 'advance') return applyOperation(task, planNextStep(task, operation));
    if (operation.name in PERSON_CHANGES) return changePerson(task, operation);
    const actor = task.people[operation.actorId];
    const [action, input] = ACTION_BUILDERS[operation.name](task, operation);
    try {
        return actor.active ? { ...applyAction(task, action, buildCommand(actor, input)), actor } : null;
    } catch (error) {
        if (error instanceof DomainError) return null;
        throw error;
    }
}
