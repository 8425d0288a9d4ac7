import { canManage } from '../roles.js';
import { getCurrentStage, isOpen, isPending } from './state.js';

const FLAG_DESCRIPTIONS = {
    assignee_deactivated: (name) => `${name} is assigned but has been deactivated.`,
    creator_deactivated: (name) => `${name} created this task but has been deactivated.`,
    creator_demoted: (name) => `${name} created this task but is no longer a manager.`,
    approver_deactivated: (name) => `${name} is an approver but has been deactivated.`,
    approver_demoted: (name) => `${name} is an approver but is no longer a manager.`,
    approver_away: (name) => `${name} is away, and their deputy can't decide on this task.`,
};

export const FLAG_REASONS = Object.keys(FLAG_DESCRIPTIONS);

const APPROVER_REASONS = { deactivatedReason: 'approver_deactivated', demotedReason: 'approver_demoted' };

function getManagerFlags(person, { deactivatedReason, demotedReason }) {
    if (!person.active) return [{ reason: deactivatedReason, userId: person.id }];
    return canManage(person) ? [] : [{ reason: demotedReason, userId: person.id }];
}

function getCreatorFlags(task) {
    const reasons = { deactivatedReason: 'creator_deactivated', demotedReason: 'creator_demoted' };
    return getManagerFlags(task.people[task.createdBy], reasons);
}

function getStageFlags(task, stage) {
    const approver = task.people[stage.approverId];
    const flags = getManagerFlags(approver, APPROVER_REASONS);
    const isUncovered = flags.length === 0 && stage === getCurrentStage(task) && approver.away;
    return isUncovered ? [{ reason: 'approver_away', userId: approver.id }] : flags;
}

/** Why the task needs attention, as `[{ reason, userId }]`. Expects cover to be applied already. */
export function deriveFlags(task) {
    if (!isOpen(task)) {
        return [];
    }
    const deactivatedIds = task.assigneeIds.filter((id) => !task.people[id].active);
    return [
        ...deactivatedIds.map((userId) => ({ reason: 'assignee_deactivated', userId })),
        ...getCreatorFlags(task),
        ...task.stages.filter(isPending).flatMap((stage) => getStageFlags(task, stage)),
    ];
}

/** The current stage, or null if there is none or `task.flags` say that its approver cannot decide. */
export function getDecidableStage(task) {
    const stage = getCurrentStage(task);
    const isBlocked = task.flags.some(
        ({ reason, userId }) => userId === stage?.approverId && Object.values(APPROVER_REASONS).includes(reason),
    );
    return isBlocked ? null : stage;
}

/** The members of `flags` that are not in `otherFlags`. */
export function subtractFlags(flags, otherFlags) {
    return flags.filter(
        (flag) => !otherFlags.some(({ reason, userId }) => reason === flag.reason && userId === flag.userId),
    );
}

export function describeFlag(task, { reason, userId }) {
    return FLAG_DESCRIPTIONS[reason](task.people[userId].fullName);
}
