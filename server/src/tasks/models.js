import { DataTypes } from 'sequelize';

const { ARRAY, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

/** The lists inside a task, with the model and the order of each. */
export const TASK_COLLECTIONS = [
    { name: 'steps', modelName: 'TaskStep', orderSql: '"order"' },
    { name: 'stages', modelName: 'ApprovalStage', orderSql: '"order"' },
    { name: 'decisions', modelName: 'StageDecision', orderSql: 'round, stage_order' },
    { name: 'attachments', modelName: 'Attachment', orderSql: 'created_at' },
    { name: 'activity', modelName: 'ActivityEntry', orderSql: '"order"' },
];

/** Task attributes that exist only for lists. */
export const LIST_ONLY_ATTRIBUTES = ['searchTitle', 'stepsDone', 'stepsTotal', 'stagesTotal'];

const DECISION_ATTRIBUTES = {
    approverId: UUID,
    coveringForId: UUID,
    decision: TEXT,
    comment: TEXT,
    waitingSince: DATE,
    receivedAt: DATE,
    decidedAt: DATE,
};

export function defineTaskModels(sequelize) {
    sequelize.define('Task', {
        id: { type: UUID, primaryKey: true },
        title: TEXT,
        description: TEXT,
        priority: TEXT,
        deadline: DATE,
        createdBy: UUID,
        assigneeIds: ARRAY(UUID),
        formerAssigneeIds: ARRAY(UUID),
        departmentId: UUID,
        status: TEXT,
        round: INTEGER,
        currentStage: INTEGER,
        startedAt: DATE,
        submittedAt: DATE,
        completedAt: DATE,
        extensionRequest: JSONB,
        flags: JSONB,
        version: INTEGER,
        createdAt: DATE,
        updatedAt: DATE,
        searchTitle: TEXT,
        stepsDone: INTEGER,
        stepsTotal: INTEGER,
        stagesTotal: INTEGER,
    });
    sequelize.define('TaskStep', {
        id: { type: UUID, primaryKey: true },
        taskId: UUID,
        order: INTEGER,
        text: TEXT,
        done: BOOLEAN,
        doneBy: UUID,
        doneAt: DATE,
    });
    sequelize.define('ApprovalStage', {
        id: { type: UUID, primaryKey: true },
        taskId: UUID,
        order: INTEGER,
        ...DECISION_ATTRIBUTES,
    });
    sequelize.define('StageDecision', {
        taskId: { type: UUID, primaryKey: true },
        round: { type: INTEGER, primaryKey: true },
        stageOrder: { type: INTEGER, primaryKey: true },
        ...DECISION_ATTRIBUTES,
    });
    sequelize.define('ActivityEntry', {
        id: { type: UUID, primaryKey: false },
        taskId: { type: UUID, primaryKey: true },
        order: { type: INTEGER, primaryKey: true },
        actorId: UUID,
        action: TEXT,
        fromStatus: TEXT,
        toStatus: TEXT,
        details: JSONB,
        at: DATE,
    });
}
