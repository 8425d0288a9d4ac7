import * as z from 'zod';
import { createFieldError } from '../errors.js';
import { createDateRangeSchema, getRangeBounds, getZonedDate, shiftDate } from '../periods.js';
import { isActiveManager } from '../roles.js';
import { idSchema } from '../schemas.js';
import { isAvailableManager, wasEverAssignee } from './access.js';
import { logActivity } from './activity.js';
import { reassignStage, replaceStage } from './stages.js';
import { getChainUserIds, getCurrentStage, getNamedApproverId, isPending } from './state.js';

const MAX_COVER_DAY_COUNT = 366;

export const coverSchema = createDateRangeSchema(MAX_COVER_DAY_COUNT, {
    deputyId: z.string('Choose a deputy.').pipe(idSchema),
});

export const NO_COVER = { deputyId: null, awayStartsAt: null, awayEndsAt: null };

/** Validates a cover and returns the user fields that store it. `deputy` is null if no such user exists. */
export function buildCover({ actor, deputy, range, now, timeZone }) {
    if (!deputy || deputy.id === actor.id || !isActiveManager(deputy)) {
        throw createFieldError('deputyId', 'deputy_ineligible', 'Choose another active manager or administrator.');
    }
    const { startsAt, endsAt } = getRangeBounds(range, timeZone);
    if (endsAt <= now) {
        throw createFieldError('to', 'cover_in_past', 'These dates have already passed.');
    }
    return { deputyId: deputy.id, awayStartsAt: startsAt, awayEndsAt: endsAt };
}

/** The API form of a user's current or planned cover, or null. */
export function presentCover({ awayStartsAt, awayEndsAt }, { deputy, now, timeZone }) {
    if (!deputy || new Date(awayEndsAt) <= new Date(now)) {
        return null;
    }
    return {
        deputyId: deputy.id,
        deputyName: deputy.fullName,
        from: getZonedDate(awayStartsAt, timeZone),
        to: shiftDate(getZonedDate(awayEndsAt, timeZone), 'day', -1),
    };
}

/** The deputy who should hold `stage` now, or null if it belongs with its named approver. */
function findDeputyId(task, stage) {
    const approver = task.people[getNamedApproverId(stage)];
    if (stage.id !== getCurrentStage(task)?.id || !approver.away || !isActiveManager(approver)) {
        return null;
    }
    const deputy = task.people[approver.deputyId];
    const otherStages = task.stages.filter(({ id }) => id !== stage.id);
    const isEligible =
        isAvailableManager(deputy) &&
        !getChainUserIds(otherStages).includes(deputy.id) &&
        !wasEverAssignee(task, deputy.id);
    return isEligible ? deputy.id : null;
}

function applyStageCover(task, stage, command) {
    const approverId = getNamedApproverId(stage);
    const deputyId = findDeputyId(task, stage);
    if (stage.approverId === (deputyId ?? approverId)) {
        return task;
    }
    const holder = deputyId ? { approverId: deputyId, coveringForId: approverId } : { approverId };
    const details = {
        stageOrder: stage.order,
        deputyName: task.people[deputyId ?? stage.approverId].fullName,
        approverName: task.people[approverId].fullName,
    };
    const updatedTask = replaceStage(task, reassignStage(stage, { ...holder, now: command.now }));
    const action = deputyId ? 'cover_started' : 'cover_ended';
    return logActivity(updatedTask, { ...command, actor: null }, { action, details });
}

/** Passes the current stage to the deputy of an approver who is away, and returns it when that no longer holds. */
export function applyCover(task, command) {
    let coveredTask = task;
    for (const stage of task.stages.filter(isPending)) {
        coveredTask = applyStageCover(coveredTask, stage, command);
    }
    return coveredTask;
}
