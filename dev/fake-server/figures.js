// The counterpart of the SQL in server/src/stats/figures.js.
import { getZonedDate } from '@countersign/domain/periods.js';
import { DUE_SOON_DAY_COUNT } from '@countersign/domain/stats/constants.js';
import { WORKLOAD_STATUSES } from '@countersign/domain/tasks/constants.js';
import { getCurrentStage, isOpen, isOverdue } from '@countersign/domain/tasks/state.js';
import { addDays } from 'date-fns/addDays';

const isApproved = (task) => task.status === 'approved';
const isLate = (task) => isApproved(task) && task.completedAt > task.deadline;
const isNotYetDue = (task, now) => isOpen(task) && !isOverdue(task, now);

const TASK_PREDICATES = {
    assigned: (task) => task.status !== 'cancelled',
    approved: isApproved,
    onTime: (task) => isApproved(task) && !isLate(task),
    late: isLate,
    lateSubmittedInTime: (task) => isLate(task) && task.submittedAt <= task.deadline,
    firstRound: (task) => isApproved(task) && task.round === 1,
    overdue: isOverdue,
    notYetDue: isNotYetDue,
    dueSoon: (task, now) => isNotYetDue(task, now) && new Date(task.deadline) <= addDays(now, DUE_SOON_DAY_COUNT),
    workload: (task) => WORKLOAD_STATUSES.includes(task.status),
    notStarted: (task) => task.status === 'assigned',
    inProgress: (task) => task.status === 'in_progress',
    rejected: (task) => task.status === 'rejected',
    submitted: (task) => task.status === 'submitted',
};

export const WAIT_PREDICATES = {
    received: () => true,
    decided: (wait) => wait.isDecided,
    awaitingDecision: (wait) => !wait.isDecided,
};

/** A missing `from` or `to` leaves that side open. */
export function isInDateRange({ config }, timestamp, { from, to }) {
    const date = getZonedDate(timestamp, config.timeZone);
    return (!from || from <= date) && (!to || date <= to);
}

export function filterByAssignee(tasks, user) {
    return tasks.filter(({ assigneeIds }) => assigneeIds.includes(user.id));
}

export function filterByPeriod(context, tasks, range) {
    return tasks.filter(({ createdAt }) => isInDateRange(context, createdAt, range));
}

export function filterByFigure({ getNow }, tasks, figure) {
    return tasks.filter((task) => TASK_PREDICATES[figure](task, getNow()));
}

export function countFigures(context, tasks, figures) {
    return Object.fromEntries(figures.map((figure) => [figure, filterByFigure(context, tasks, figure).length]));
}

export function findNextDeadline(context, tasks) {
    const deadlines = filterByFigure(context, tasks, 'notYetDue').map(({ deadline }) => deadline);
    return deadlines.sort()[0] ?? null;
}

/** Each wait of `tasks` for `approver` that ended in `range`. An undecided wait ends now. */
export function listWaits(context, tasks, approver, range) {
    return tasks
        .flatMap((task) => [...task.decisions, getCurrentStage(task)])
        .filter((stage) => stage?.approverId === approver.id)
        .map(({ taskId, receivedAt, decidedAt }) => {
            const endedAt = decidedAt ?? context.getNow();
            return { taskId, endedAt, isDecided: decidedAt !== null, durationMs: getDurationMs(receivedAt, endedAt) };
        })
        .filter(({ endedAt }) => isInDateRange(context, endedAt, range));
}

function getDurationMs(startsAt, endsAt) {
    return Date.parse(endsAt) - Date.parse(startsAt);
}

export function sumValues(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMedian(values) {
    if (values.length === 0) {
        return null;
    }
    const sortedValues = values.toSorted((first, second) => first - second);
    const middleIndex = (values.length - 1) / 2;
    return Math.round((sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2);
}

export function calculateMedianDurations(tasks) {
    const getWaitingMs = ({ decisions }) =>
        sumValues(decisions.map(({ waitingSince, decidedAt }) => getDurationMs(waitingSince, decidedAt)));
    const getWorkingMs = (task) => getDurationMs(task.startedAt, task.completedAt) - getWaitingMs(task);
    const approvedTasks = tasks.filter(isApproved);
    return {
        medianWorkingMs: calculateMedian(approvedTasks.map(getWorkingMs)),
        medianWaitingMs: calculateMedian(approvedTasks.map(getWaitingMs)),
    };
}
