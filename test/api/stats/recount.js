// A plain recount of task histories. It imports nothing from domain/ or server/, so it cannot share their mistakes.
import { DAY_MS } from '../../support/clock.js';

const dateFormatsByZone = new Map();

export function getLocalDate(timeMs, timeZone) {
    if (!dateFormatsByZone.has(timeZone)) {
        // The Swedish date format is yyyy-MM-dd.
        dateFormatsByZone.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
    }
    return dateFormatsByZone.get(timeZone).format(timeMs);
}

export function isInRange(timeMs, { from, to }, timeZone) {
    const date = getLocalDate(timeMs, timeZone);
    return from <= date && date <= to;
}

const isApproved = (task) => task.status === 'approved';
const isOpen = (task) => !isApproved(task) && task.status !== 'cancelled';
const isLate = (task) => isApproved(task) && task.completedAt > task.deadline;

const FIGURE_PREDICATES = {
    assigned: (task) => task.status !== 'cancelled',
    approved: isApproved,
    onTime: (task) => isApproved(task) && !isLate(task),
    late: isLate,
    lateSubmittedInTime: (task) => isLate(task) && task.submittedAt <= task.deadline,
    firstRound: (task) => isApproved(task) && task.decisions.every(({ decision }) => decision === 'approved'),
    overdue: (task, nowMs) => isOpen(task) && task.deadline < nowMs,
    notYetDue: (task, nowMs) => isOpen(task) && task.deadline >= nowMs,
    dueSoon: (task, nowMs) => isOpen(task) && task.deadline >= nowMs && task.deadline <= nowMs + 7 * DAY_MS,
    workload: (task) => isOpen(task) && task.status !== 'submitted',
    notStarted: (task) => task.status === 'assigned',
    inProgress: (task) => task.status === 'in_progress',
    rejected: (task) => task.status === 'rejected',
    submitted: (task) => task.status === 'submitted',
};

export function selectTasks(tasks, figure, nowMs) {
    return tasks.filter((task) => FIGURE_PREDICATES[figure](task, nowMs));
}

export function countFigures(tasks, figures, nowMs) {
    return Object.fromEntries(figures.map((figure) => [figure, selectTasks(tasks, figure, nowMs).length]));
}

export function sumValues(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

export function getMedian(values) {
    if (values.length === 0) {
        return null;
    }
    const sortedValues = values.toSorted((first, second) => first - second);
    const middleIndex = (values.length - 1) / 2;
    return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

export function getMedianDurations(tasks) {
    const getWaitingMs = (task) => sumValues(task.decisions.map((entry) => entry.decidedAt - entry.waitingSince));
    const getWorkingMs = (task) => task.completedAt - task.startedAt - getWaitingMs(task);
    const approvedTasks = tasks.filter(isApproved);
    return {
        medianWaitingMs: getMedian(approvedTasks.map(getWaitingMs)),
        medianWorkingMs: getMedian(approvedTasks.map(getWorkingMs)),
    };
}

/** Each wait for the approver `approverId` as `{ taskId, isDecided, endedAt, durationMs }`. */
export function listWaits(tasks, approverId, nowMs) {
    return tasks.flatMap((task) => {
        const currentStages = task.status === 'submitted' ? [task.stages[task.currentStage - 1]] : [];
        return [...task.decisions, ...currentStages]
            .filter((stage) => stage.approverId === approverId)
            .map(({ receivedAt, decidedAt }) => {
                const endedAt = decidedAt ?? nowMs;
                return {
                    taskId: task.id,
                    isDecided: decidedAt !== undefined,
                    endedAt,
                    durationMs: endedAt - receivedAt,
                };
            });
    });
}
