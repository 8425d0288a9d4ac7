import { diffIds } from './assignees.js';
import { areStepsEqual } from './steps.js';
import { getNamedApproverId } from './state.js';

function getNames(task, userIds) {
    return userIds.map((id) => task.people[id].fullName);
}

function describeValueChange(before, after, field) {
    return before[field] === after[field] ? null : { field, from: before[field], to: after[field] };
}

function describeAssigneeChange(before, after) {
    const { addedIds, removedIds } = diffIds(before.assigneeIds, after.assigneeIds);
    if (addedIds.length === 0 && removedIds.length === 0) {
        return null;
    }
    return { field: 'assignees', added: getNames(after, addedIds), removed: getNames(before, removedIds) };
}

/** A reworded step is listed as removed and added. Both lists are empty if only the order changed. */
function describeStepChange(before, after) {
    if (areStepsEqual(before.steps, after.steps)) {
        return null;
    }
    const listMissingTexts = (steps, otherSteps) =>
        steps
            .filter((step) => !otherSteps.some(({ id, text }) => id === step.id && text === step.text))
            .map(({ text }) => text);
    return {
        field: 'steps',
        added: listMissingTexts(after.steps, before.steps),
        removed: listMissingTexts(before.steps, after.steps),
    };
}

function describeApproverChange(before, after) {
    const previousIds = before.stages.map(getNamedApproverId);
    const nextIds = after.stages.map(getNamedApproverId);
    if (previousIds.join() === nextIds.join()) {
        return null;
    }
    return { field: 'approvers', from: getNames(before, previousIds), to: getNames(after, nextIds) };
}

/** What an edit changed, for the activity log. */
export function describeChanges(before, after) {
    return [
        ...['title', 'priority', 'deadline'].map((field) => describeValueChange(before, after, field)),
        before.description === after.description ? null : { field: 'description' },
        describeAssigneeChange(before, after),
        describeStepChange(before, after),
        describeApproverChange(before, after),
    ].filter(Boolean);
}
