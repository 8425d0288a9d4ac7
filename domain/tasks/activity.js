/**
 * Returns `task` with one more activity entry. `command.actor` is null for an automatic change.
 *
 * `details` by action:
 * - created, started, submitted, cancelled: `{ round }`
 * - stage_approved, stage_rejected: `{ round, stageOrder, comment, coveringForName }`
 * - edited: `{ changes }`, see changes.js
 * - attachment_added, attachment_removed: `{ fileName, kind }`
 * - commented: `{ text }`
 * - extension_requested: `{ deadline, reason }`; extension_granted, extension_declined: `{ deadline, previousDeadline }`
 * - cover_started, cover_ended: `{ stageOrder, deputyName, approverName }`
 */
export function logActivity(task, { actor, now, createId }, entry) {
    const { id = createId(), action, fromStatus = null, toStatus = null, details } = entry;
    const order = task.activity.length + 1;
    const actorId = actor?.id ?? null;
    return {
        ...task,
        activity: [
            ...task.activity,
            { id, taskId: task.id, order, actorId, action, fromStatus, toStatus, details, at: now },
        ],
    };
}

export function moveToStatus(task, command, { action, status, details }) {
    const entry = { action, fromStatus: task.status, toStatus: status, details: { round: task.round, ...details } };
    return logActivity({ ...task, status }, command, entry);
}
