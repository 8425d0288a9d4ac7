import { assertAllowed, DomainError } from '../errors.js';
import { logActivity, moveToStatus } from './activity.js';
import { checkDecide, checkVersion } from './guards.js';
import { TASK_REFUSALS } from './refusals.js';
import { advanceToStage, replaceStage } from './stages.js';

/** Stages reset in each round, so the decision is also appended to the permanent `task.decisions`. */
function recordDecision(task, stage, { input, now }) {
    const outcome = { decision: input.decision, comment: input.comment || null, decidedAt: now };
    const decisionRecord = {
        taskId: task.id,
        round: task.round,
        stageOrder: stage.order,
        approverId: stage.approverId,
        coveringForId: stage.coveringForId,
        waitingSince: stage.waitingSince,
        receivedAt: stage.receivedAt,
        ...outcome,
    };
    return replaceStage({ ...task, decisions: [...task.decisions, decisionRecord] }, { ...stage, ...outcome });
}

export function decideStage(task, command) {
    const { actor, input, now } = command;
    const stage = task.stages.find(({ id }) => id === input.stageId);
    if (!stage) {
        throw new DomainError(TASK_REFUSALS.notFound);
    }
    assertAllowed(checkDecide(task, actor, stage) ?? checkVersion(task, input.version));

    const decidedTask = recordDecision(task, stage, command);
    const details = {
        round: task.round,
        stageOrder: stage.order,
        comment: input.comment || null,
        coveringForName: task.people[stage.coveringForId]?.fullName ?? null,
    };
    if (input.decision === 'rejected') {
        return moveToStatus(decidedTask, command, { action: 'stage_rejected', status: 'rejected', details });
    }
    if (stage.order < task.stages.length) {
        const advancedTask = advanceToStage(decidedTask, stage.order + 1, now);
        return logActivity(advancedTask, command, { action: 'stage_approved', details });
    }
    const completedTask = { ...decidedTask, completedAt: now, extensionRequest: null };
    return moveToStatus(completedTask, command, { action: 'stage_approved', status: 'approved', details });
}
