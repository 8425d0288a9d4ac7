import { formatTimestamp } from '../periods.js';

export function buildDeadlineNotice(task, userId, timeZone) {
    const body = `${task.title} · Due ${formatTimestamp(task.deadline, timeZone)}.`;
    return { userId, type: 'deadline_soon', targetId: task.id, title: 'Deadline approaching', body };
}
