import { createFieldError, DomainError } from '../errors.js';
import { TASK_REFUSALS } from './refusals.js';

export function areStepsEqual(steps, stepInputs) {
    return (
        steps.length === stepInputs.length &&
        steps.every(({ id, text }, index) => id === stepInputs[index].id && text === stepInputs[index].text)
    );
}

function buildStep(task, { id, text }, order, createId) {
    if (!id) {
        return { id: createId(), taskId: task.id, order, text, done: false, doneBy: null, doneAt: null };
    }
    const existingStep = task.steps.find((step) => step.id === id);
    if (!existingStep) {
        throw createFieldError('steps', 'step_unknown', 'One of these steps is not part of this task.');
    }
    return { ...existingStep, order, text };
}

/** A step input with an `id` keeps that step and its tick. */
export function setSteps(task, stepInputs, { createId }) {
    if (areStepsEqual(task.steps, stepInputs)) {
        return task;
    }
    if (task.status === 'submitted') {
        throw new DomainError(TASK_REFUSALS.stepsLocked);
    }
    return { ...task, steps: stepInputs.map((stepInput, index) => buildStep(task, stepInput, index + 1, createId)) };
}
