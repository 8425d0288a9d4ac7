import { millisecondsInMinute } from 'date-fns/constants';
import { formatCount, formatDuration } from './format';

/** "4 days left", "Due now", "Overdue" or "2 days overdue" */
export function formatTimeToDeadline(deadline, now) {
    const remainingMs = new Date(deadline) - now;
    if (Math.abs(remainingMs) < millisecondsInMinute) {
        return remainingMs < 0 ? 'Overdue' : 'Due now';
    }
    return remainingMs < 0 ? `${formatDuration(-remainingMs)} overdue` : `${formatDuration(remainingMs)} left`;
}

export function formatWaitingTime(waitingSince, now) {
    const waitingMs = now - new Date(waitingSince);
    return waitingMs < millisecondsInMinute ? 'Just arrived' : `Waiting ${formatDuration(waitingMs)}`;
}

export function formatStage({ currentStage, stagesTotal }) {
    return `Stage ${currentStage} of ${stagesTotal}`;
}

/** The `{ fraction, label }` of a list row's progress bar, or null if the row has no progress to show. */
export function getRowProgress(task) {
    if (task.status === 'submitted') {
        return { fraction: 1, label: formatStage(task) };
    }
    if (task.status === 'approved') {
        return { fraction: 1, label: formatCount(task.stagesTotal, 'approval') };
    }
    if (task.status === 'cancelled' || task.stepsTotal === 0) {
        return null;
    }
    return {
        fraction: task.stepsDone / task.stepsTotal,
        label: `${task.stepsDone} of ${formatCount(task.stepsTotal, 'step')}`,
    };
}
