import { checkEdit } from '@countersign/domain/tasks/guards.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyOperation, createInitialTask, operationArbitrary } from './taskSimulation.js';

const RUN_OPTIONS = { seed: 20270108, numRuns: 400 };
const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 120, size: 'max' });

function runOperations(operations) {
    const transitions = [];
    let task = createInitialTask();
    for (const operation of operations) {
        const transition = applyOperation(task, operation);
        if (transition) {
            transitions.push(transition);
            task = transition.after;
        }
    }
    return transitions;
}

/** Calls `assertRule(transition, earlierTransitions)` on each accepted operation of every generated history. */
function assertForEveryTransition(assertRule) {
    const assertHistory = (operations) =>
        runOperations(operations).forEach((transition, index, all) => assertRule(transition, all.slice(0, index)));
    fc.assert(fc.property(operationsArbitrary, assertHistory), RUN_OPTIONS);
}

function isDecision({ before, after }) {
    return after.decisions.length > before.decisions.length;
}

describe('under random actions by random people', () => {
    test('the histories reach every status, later rounds, cover and flags', () => {
        const tasks = fc
            .sample(operationsArbitrary, RUN_OPTIONS)
            .flatMap(runOperations)
            .map(({ after }) => after);

        expect(new Set(tasks.map(({ status }) => status)).size).toBe(6);
        expect(new Set(tasks.flatMap(({ flags }) => flags.map(({ reason }) => reason))).size).toBe(6);
        expect(tasks.some(({ status, round }) => status === 'approved' && round > 1)).toBe(true);
        expect(tasks.some(({ decisions }) => decisions.some(({ coveringForId }) => coveringForId))).toBe(true);
    });

    test('the status makes only the allowed moves', () => {
        const nextStatuses = {
            assigned: ['in_progress', 'cancelled'],
            in_progress: ['submitted', 'cancelled'],
            submitted: ['approved', 'rejected', 'cancelled'],
            rejected: ['in_progress', 'cancelled'],
            approved: [],
            cancelled: [],
        };
        assertForEveryTransition(({ before, after }) => {
            expect([before.status, ...nextStatuses[before.status]]).toContain(after.status);
        });
    });

    test('an approved task had every stage approved in order, by different people', () => {
        assertForEveryTransition(({ after }) => {
            if (after.status !== 'approved') return;
            const approvals = after.decisions.filter(
                ({ round, decision }) => round === after.round && decision === 'approved',
            );
            expect(approvals.map(({ stageOrder }) => stageOrder)).toEqual(after.stages.map((_, index) => index + 1));
            expect(new Set(approvals.map(({ approverId }) => approverId)).size).toBe(after.stages.length);
        });
    });

    test('only the holder of the current stage decides', () => {
        assertForEveryTransition((transition) => {
            if (!isDecision(transition)) return;
            const { before, actor } = transition;
            expect(actor.id).toBe(before.stages[before.currentStage - 1].approverId);
        });
    });

    test('only managers and admins decide', () => {
        assertForEveryTransition((transition) => {
            if (isDecision(transition)) expect(transition.actor.role).not.toBe('staff');
        });
    });

    test('nobody decides on work that was ever theirs', () => {
        assertForEveryTransition((transition, earlierTransitions) => {
            if (!isDecision(transition)) return;
            const assigneeIds = [...earlierTransitions, transition].flatMap(({ before }) => before.assigneeIds);
            expect(assigneeIds).not.toContain(transition.actor.id);
        });
    });

    test('nobody postpones their own deadline', () => {
        assertForEveryTransition(({ before, after, actor }) => {
            if (after.deadline > before.deadline) expect(after.assigneeIds).not.toContain(actor.id);
        });
    });

    test('nothing changes after approval or cancellation', () => {
        assertForEveryTransition(({ before, after }) => {
            if (['approved', 'cancelled'].includes(before.status)) expect(after).toBe(before);
        });
    });

    test('the steps and results under review stay as they were submitted', () => {
        const getWork = (task) => [task.steps, task.attachments.filter(({ kind }) => kind === 'result')];
        assertForEveryTransition(({ before, after }) => {
            if (before.status === 'submitted') expect(getWork(after)).toEqual(getWork(before));
        });
    });

    test('the chain never shortens after a submission', () => {
        assertForEveryTransition(({ before, after }) => {
            if (before.submittedAt) expect(after.stages.length).toBeGreaterThanOrEqual(before.stages.length);
        });
    });

    test('a task whose next person cannot act is flagged', () => {
        assertForEveryTransition(({ after }) => {
            if (['approved', 'cancelled'].includes(after.status)) return;
            const approver =
                after.status === 'submitted' && after.people[after.stages[after.currentStage - 1].approverId];
            const canProceed = approver
                ? approver.active && approver.role !== 'staff' && !approver.away
                : after.assigneeIds.some((id) => after.people[id].active);
            expect(canProceed || after.flags.length > 0).toBe(true);
        });
    });

    test('a flagged task can be edited by someone, given an active admin who is not an assignee', () => {
        assertForEveryTransition(({ after }) => {
            const activePeople = Object.values(after.people).filter(({ active }) => active);
            const hasFreeAdmin = activePeople.some(
                ({ id, role }) => role === 'admin' && !after.assigneeIds.includes(id),
            );
            if (after.flags.length === 0 || !hasFreeAdmin) return;
            expect(activePeople.some((person) => checkEdit(after, person) === null)).toBe(true);
        });
    });

    test('nobody is notified twice, or of their own action', () => {
        assertForEveryTransition(({ notices, actor }) => {
            const userIds = [actor?.id, ...notices.map(({ userId }) => userId)];
            expect(new Set(userIds).size).toBe(userIds.length);
        });
    });
});
