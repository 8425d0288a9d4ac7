export const STATS_PERIODS = ['week', 'month'];
export const TREND_LENGTH = 6;
export const DUE_SOON_DAY_COUNT = 7;
export const MAX_RANGE_DAY_COUNT = 3660;
export const RANKING_SIZE = 10;
export const MIN_RANKED_TASK_COUNT = 3;
export const APPROVAL_WAIT_LIST_SIZE = 10;

/** The `departmentId` filter that selects the tasks without a department. */
export const NO_DEPARTMENT = 'none';

// A figure is a named set of tasks. The API counts it under that name and lists it with `?figure=<name>`.

/** `onTime`, `late`, `overdue` and `notYetDue` partition `assigned`. */
export const OUTCOME_FIGURES = ['assigned', 'approved', 'onTime', 'late', 'overdue', 'notYetDue'];
export const PERSON_FIGURES = [...OUTCOME_FIGURES, 'firstRound', 'lateSubmittedInTime'];
export const RANKING_FIGURES = ['assigned', 'approved', 'onTime', 'overdue'];
export const CURRENT_FIGURES = ['workload', 'submitted', 'overdue', 'dueSoon'];

/** `notStarted`, `inProgress` and `rejected` partition `workload`. */
export const TEAM_FIGURES = [...CURRENT_FIGURES, 'notStarted', 'inProgress', 'rejected'];

export const ASSIGNEE_FIGURES = [...new Set([...PERSON_FIGURES, ...TEAM_FIGURES])];

/** Figures of the tasks that a user received as approver. `received` is the union of the other two. */
export const APPROVER_FIGURES = ['received', 'decided', 'awaitingDecision'];
