import { managerUser, staffUser } from './users';

/** Builds an item of GET /tasks. */
export function createTaskRow(overrides) {
    return {
        id: 'task-1',
        title: 'Spring exam timetable',
        priority: 'normal',
        deadline: '2099-01-15T16:00:00.000Z',
        status: 'in_progress',
        createdBy: managerUser.id,
        currentStage: 0,
        round: 1,
        version: 1,
        assignees: [{ id: staffUser.id, fullName: staffUser.fullName }],
        overdue: false,
        flagged: false,
        stepsDone: 1,
        stepsTotal: 2,
        stagesTotal: 2,
        ...overrides,
    };
}
