import { getNamedApproverId } from './state.js';

// `waitingSince` is when the stage became current; `receivedAt` is when its present approver got it.
const UNDECIDED = { decision: 'pending', comment: null, decidedAt: null, waitingSince: null, receivedAt: null };

export function createStage({ id, taskId, order, approverId }) {
    return { id, taskId, order, approverId, coveringForId: null, ...UNDECIDED };
}

export function resetStage(stage) {
    return createStage({ ...stage, approverId: getNamedApproverId(stage) });
}

export function reassignStage(stage, { approverId, coveringForId = null, now }) {
    return { ...stage, approverId, coveringForId, receivedAt: stage.waitingSince ? now : null };
}

export function replaceStage(task, updatedStage) {
    return { ...task, stages: task.stages.map((stage) => (stage.id === updatedStage.id ? updatedStage : stage)) };
}

export function advanceToStage(task, order, now) {
    const stage = task.stages[order - 1];
    return replaceStage({ ...task, currentStage: order }, { ...stage, waitingSince: now, receivedAt: now });
}
