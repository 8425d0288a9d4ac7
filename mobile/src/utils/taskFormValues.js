// The values of the task form are the body of POST /tasks, plus `isPerAssignee` (create) or `version` (edit).
import { isActiveManager } from '@countersign/domain/roles.js';
import { isSupervisorOf } from '@countersign/domain/tasks/access.js';
import { checkFutureDeadline } from '@countersign/domain/tasks/deadlines.js';
import { createTaskSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { getNamedApproverId } from '@countersign/domain/tasks/state.js';

const TASK_FIELD_NAMES = Object.keys(createTaskSchema.shape);

export const NEW_TASK_VALUES = {
    title: '',
    description: '',
    priority: 'normal',
    deadline: '',
    assigneeIds: [],
    steps: [],
    approverIds: [],
    isPerAssignee: false,
};

export function getEditValues(task) {
    const { title, description, priority, deadline, assigneeIds, version } = task;
    const steps = task.steps.map(({ id, text }) => ({ id, text }));
    const approverIds = task.stages.map(getNamedApproverId);
    return { title, description, priority, deadline, assigneeIds, steps, approverIds, version };
}

/** Copies `task` without what a new task by `user` cannot have: a past deadline and ineligible people. */
export function getDuplicateValues(task, user, now) {
    const { title, description, priority, deadline, people } = task;
    return {
        ...NEW_TASK_VALUES,
        title,
        description,
        priority,
        deadline: checkFutureDeadline(deadline, now) ? '' : deadline,
        assigneeIds: task.assigneeIds.filter((id) => people[id].active && isSupervisorOf(user, people[id])),
        steps: task.steps.map(({ text }) => ({ text })),
        approverIds: task.stages.map(getNamedApproverId).filter((id) => isActiveManager(people[id])),
    };
}

function serializeField(value) {
    // The property list fixes the key order of steps, which are the only objects among the values.
    return JSON.stringify(value, ['id', 'text']);
}

export function listChangedFields(baseValues, values) {
    return TASK_FIELD_NAMES.filter((name) => serializeField(baseValues[name]) !== serializeField(values[name]));
}

export function pickFields(values, fieldNames) {
    return Object.fromEntries(fieldNames.map((name) => [name, values[name]]));
}

/**
 * Makes the ids of `steps` valid for `storedSteps`. A step without a stored id takes that of an unused stored step
 * with the same text, which keeps its tick, and is otherwise new.
 */
export function matchStepIds(steps, storedSteps) {
    const unusedSteps = storedSteps.filter((storedStep) => !steps.some(({ id }) => id === storedStep.id));
    return steps.map((step) => {
        if (storedSteps.some(({ id }) => id === step.id)) {
            return step;
        }
        const matchIndex = unusedSteps.findIndex(({ text }) => text === step.text.trim());
        return matchIndex === -1 ? { text: step.text } : unusedSteps.splice(matchIndex, 1)[0];
    });
}

/** Applies the user's changes (from `baseValues` to `values`) to `latestValues`. */
export function rebaseValues({ baseValues, values, latestValues }) {
    const rebasedValues = { ...latestValues, ...pickFields(values, listChangedFields(baseValues, values)) };
    return { ...rebasedValues, steps: matchStepIds(rebasedValues.steps, latestValues.steps) };
}
