// Random task histories. All times are multiples of 15 minutes give or take a millisecond, so that they often
// fall exactly on, or next to, a local midnight or a deadline.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../support/clock.js';
import { getLocalDate } from './recount.js';

const STEP_MS = 15 * MINUTE_MS;

function findNextMidnight(timeMs, timeZone) {
    let midnightMs = timeMs;
    while (getLocalDate(midnightMs, timeZone) === getLocalDate(timeMs, timeZone)) {
        midnightMs += STEP_MS;
    }
    return midnightMs;
}

function startTask(task, time) {
    if (task.status === 'rejected') {
        task.round += 1;
        task.stages = task.stages.map(({ approverId }) => ({ approverId }));
    }
    Object.assign(task, { status: 'in_progress', currentStage: 0, startedAt: task.startedAt ?? time });
}

function enterStage(task, order, time) {
    task.currentStage = order;
    Object.assign(task.stages[order - 1], { waitingSince: time, receivedAt: time });
}

function submitTask(task, time) {
    Object.assign(task, { status: 'submitted', submittedAt: time });
    enterStage(task, 1, time);
}

function decideStage(task, decision, time) {
    const stage = Object.assign(task.stages[task.currentStage - 1], { decision, decidedAt: time });
    task.decisions.push({ ...stage, round: task.round, stageOrder: task.currentStage });
    if (decision === 'rejected') {
        task.status = 'rejected';
    } else if (task.currentStage < task.stages.length) {
        enterStage(task, task.currentStage + 1, time);
    } else {
        Object.assign(task, { status: 'approved', completedAt: time });
    }
}

function applyMove(task, kind, time) {
    if (kind === 'cancel') {
        task.status = 'cancelled';
    } else if (task.status === 'in_progress') {
        submitTask(task, time);
    } else if (task.status !== 'submitted') {
        startTask(task, time);
    } else if (kind === 'returnFromDeputy') {
        task.stages[task.currentStage - 1].receivedAt = time;
    } else {
        decideStage(task, kind === 'reject' ? 'rejected' : 'approved', time);
    }
}

function buildHistory({ createdAt, deadline, assignees, approvers, moves }, nowMs) {
    const task = {
        id: randomUUID(),
        status: 'assigned',
        round: 1,
        createdAt,
        deadline,
        createdBy: approvers[0].id,
        assigneeIds: assignees.map(({ id }) => id),
        departmentId: assignees[0].departmentId,
        stages: approvers.map(({ id }) => ({ approverId: id })),
        decisions: [],
    };
    let time = createdAt;
    for (const { kind, delayMs } of moves) {
        time += delayMs;
        if (time > nowMs || ['approved', 'cancelled'].includes(task.status)) {
            break;
        }
        applyMove(task, kind, time);
    }
    return task;
}

const moveArbitrary = fc.record({
    kind: fc.oneof(
        { arbitrary: fc.constant('proceed'), weight: 16 },
        { arbitrary: fc.constantFrom('reject', 'returnFromDeputy'), weight: 8 },
        { arbitrary: fc.constant('cancel'), weight: 1 },
    ),
    delayMs: fc.constantFrom(0, 6 * HOUR_MS, 12 * HOUR_MS, DAY_MS),
});

/** Histories, with times in epoch milliseconds, created during the `dayCount` days that end two days before `nowMs`. */
export function createHistoryArbitrary({ assignees, approvers, timeZone, nowMs, dayCount }) {
    return fc
        .record({
            ageInDays: fc.integer({ min: 3, max: dayCount + 2 }),
            timeOfDayMs: fc.constantFrom(-HOUR_MS, -1, 0, STEP_MS, HOUR_MS, 12 * HOUR_MS),
            allowedMs: fc.constantFrom(12 * HOUR_MS, DAY_MS - 1, DAY_MS, 2 * DAY_MS, 10 * DAY_MS, 20 * DAY_MS),
            assignees: fc.shuffledSubarray(assignees, { minLength: 1, maxLength: 3 }),
            approvers: fc.shuffledSubarray(approvers, { minLength: 1 }),
            moves: fc.array(moveArbitrary, { maxLength: 10 }),
        })
        .map(({ ageInDays, timeOfDayMs, allowedMs, ...plan }) => {
            const createdAt = findNextMidnight(nowMs - ageInDays * DAY_MS, timeZone) + timeOfDayMs;
            return buildHistory({ ...plan, createdAt, deadline: createdAt + allowedMs }, nowMs);
        });
}
