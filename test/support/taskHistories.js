// Writes tasks with a past straight to the database, which the API cannot do.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from './clock.js';

/**
 * `history` holds Task attributes, plus `decisions` (StageDecision attributes) and `stages` (ApprovalStage attributes).
 * Resolves to the id of the task.
 */
export async function insertTaskHistory({ context }, { decisions = [], stages = [], ...attributes }) {
    const { ApprovalStage, StageDecision, Task } = context.models;
    const { id = randomUUID(), title = 'Past task' } = attributes;
    await Task.create({
        id,
        title,
        searchTitle: title.toLowerCase(),
        description: '',
        priority: 'normal',
        updatedAt: attributes.createdAt,
        stepsDone: 0,
        stepsTotal: 0,
        stagesTotal: stages.length,
        ...attributes,
    });
    await ApprovalStage.bulkCreate(
        stages.map((stage, index) => ({
            id: randomUUID(),
            taskId: id,
            order: index + 1,
            decision: 'pending',
            ...stage,
        })),
    );
    await StageDecision.bulkCreate(decisions.map((decision) => ({ taskId: id, ...decision })));
    return id;
}

/**
 * Inserts a task of `staff`, created by `manager` at `createdAt` and due a day later.
 * `outcome` is 'onTime', 'late', 'assigned' or 'cancelled'.
 */
export function insertPastTask(server, { manager, staff }, { createdAt, outcome, assignees = [staff], ...attributes }) {
    const getTimeAfter = (durationMs) => new Date(Date.parse(createdAt) + durationMs).toISOString();
    const approval = { status: 'approved', currentStage: 1, startedAt: createdAt, submittedAt: getTimeAfter(HOUR_MS) };
    const attributesByOutcome = {
        onTime: { ...approval, completedAt: getTimeAfter(2 * HOUR_MS) },
        late: { ...approval, completedAt: getTimeAfter(2 * DAY_MS) },
        assigned: { status: 'assigned' },
        cancelled: { status: 'cancelled' },
    };
    return insertTaskHistory(server, {
        createdAt,
        createdBy: manager.id,
        deadline: getTimeAfter(DAY_MS),
        assigneeIds: assignees.map(({ id }) => id),
        departmentId: assignees[0].departmentId,
        stages: [{ approverId: manager.id }],
        ...attributesByOutcome[outcome],
        ...attributes,
    });
}

/** Inserts one task for each of `outcomes`. The other options are those of insertPastTask. */
export async function insertPastTasks(server, organization, { outcomes, ...options }) {
    await Promise.all(outcomes.map((outcome) => insertPastTask(server, organization, { outcome, ...options })));
}
