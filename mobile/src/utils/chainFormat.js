import { getCurrentStage, isPending } from '@countersign/domain/tasks/state.js';
import { millisecondsInMinute } from 'date-fns/constants';

import { formatCount, formatDuration } from './format';

const DECISION_LABELS = { approved: 'Approved', rejected: 'Rejected' };

/** The name of `userId` as `viewer` reads it. */
export function getPersonName(task, userId, viewer) {
    return userId === viewer.id ? 'You' : task.people[userId].fullName;
}

/** 'approved', 'rejected', 'current' or 'pending'. `stage` is an entry of `task.stages` or of `task.decisions`. */
export function getStageState(task, stage) {
    return stage === getCurrentStage(task) ? 'current' : stage.decision;
}

/** "Approved today 07:12, after 3 hours", "Waiting 2 days", "Next" */
export function describeStage(task, stage, { now, formatTimestamp }) {
    const waitingMs = new Date(stage.decidedAt ?? now) - new Date(stage.waitingSince);
    if (!isPending(stage)) {
        const decisionTime = formatTimestamp(stage.decidedAt, { lowercase: true });
        const waitingSuffix = waitingMs < millisecondsInMinute ? '' : `, after ${formatDuration(waitingMs)}`;
        return `${DECISION_LABELS[stage.decision]} ${decisionTime}${waitingSuffix}`;
    }
    const currentStage = getCurrentStage(task);
    if (stage === currentStage) {
        return `Waiting ${formatDuration(waitingMs)}`;
    }
    if (task.status === 'rejected' || task.status === 'cancelled') {
        return 'Not decided';
    }
    return currentStage?.order === stage.order - 1 ? 'Next' : 'Pending';
}

/** "Stage 2 of 3", "Round 2", "3 stages" */
export function describeChainProgress(task) {
    if (task.status === 'submitted') {
        return `Stage ${task.currentStage} of ${task.stages.length}`;
    }
    return task.round > 1 ? `Round ${task.round}` : formatCount(task.stages.length, 'stage');
}

/** The decisions of the rounds before the current one, as `[{ round, decisions }]`, latest round first. */
export function listEarlierRounds(task) {
    return Array.from({ length: task.round - 1 }, (_, index) => {
        const round = task.round - 1 - index;
        return { round, decisions: task.decisions.filter((decision) => decision.round === round) };
    });
}
