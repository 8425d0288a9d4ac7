import { assertAllowed, DomainError } from '../errors.js';
import { checkAccessLevel } from '../roles.js';
import { canActAsCreator, getReplaceableAssigneeIds } from './access.js';
import { logActivity, moveToStatus } from './activity.js';
import { isReplacement, setAssignees } from './assignees.js';
import { assertValidChain, setApprovers } from './chain.js';
import { describeChanges } from './changes.js';
import { assertOwnDeadlineKept, checkFutureDeadline } from './deadlines.js';
import { checkEdit, checkReplaceAssignee, checkVersion } from './guards.js';
import { TASK_REFUSALS } from './refusals.js';
import { setSteps } from './steps.js';

function setDeadline(task, deadline, { now }) {
    if (deadline === task.deadline) {
        return task;
    }
    assertAllowed(checkFutureDeadline(deadline, now));
    const isRequestSatisfied = task.extensionRequest && deadline >= task.extensionRequest.deadline;
    return { ...task, deadline, extensionRequest: isRequestSatisfied ? null : task.extensionRequest };
}

function applyFields(task, command) {
    const { title = task.title, description = task.description, priority = task.priority } = command.input;
    const { deadline, assigneeIds, steps, approverIds } = command.input;
    let updatedTask = { ...task, title, description, priority };
    if (deadline) updatedTask = setDeadline(updatedTask, deadline, command);
    if (assigneeIds) updatedTask = setAssignees(updatedTask, assigneeIds, command);
    if (steps) updatedTask = setSteps(updatedTask, steps, command);
    if (approverIds) updatedTask = setApprovers(updatedTask, approverIds, command);
    assertValidChain(updatedTask);
    return updatedTask;
}

/** `people` holds the actor, everyone in `command.input` and the assignees' supervisors. */
export function createTask({ id, people }, command) {
    const { actor, now } = command;
    assertAllowed(checkAccessLevel(actor, 'manager'));
    const emptyTask = {
        id,
        title: null,
        description: null,
        priority: null,
        deadline: null,
        departmentId: null,
        createdBy: actor.id,
        assigneeIds: [],
        formerAssigneeIds: [],
        status: null,
        round: 1,
        currentStage: 0,
        startedAt: null,
        submittedAt: null,
        completedAt: null,
        extensionRequest: null,
        flags: [],
        version: 1,
        createdAt: now,
        updatedAt: now,
        steps: [],
        stages: [],
        decisions: [],
        attachments: [],
        activity: [],
        people,
    };
    return moveToStatus(applyFields(emptyTask, command), command, { action: 'created', status: 'assigned' });
}

function assertOnlyReplacement(task, editedTask, changes, actor) {
    const isAllowed =
        changes.every(({ field }) => field === 'assignees') &&
        isReplacement(task, editedTask.assigneeIds, getReplaceableAssigneeIds(task, actor));
    if (!isAllowed) {
        throw new DomainError(TASK_REFUSALS.replacementOnly);
    }
}

export function editTask(task, command) {
    const { actor, input } = command;
    const isFullEditor = canActAsCreator(task, actor);
    const checkPermission = isFullEditor ? checkEdit : checkReplaceAssignee;
    assertAllowed(checkPermission(task, actor) ?? checkVersion(task, input.version));

    const editedTask = applyFields(task, command);
    const changes = describeChanges(task, editedTask);
    if (!isFullEditor) {
        assertOnlyReplacement(task, editedTask, changes, actor);
    }
    assertOwnDeadlineKept(task, editedTask, actor);
    return changes.length === 0 ? task : logActivity(editedTask, command, { action: 'edited', details: { changes } });
}
