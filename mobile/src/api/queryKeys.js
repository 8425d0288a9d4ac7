function createKeyBuilder(prefix) {
    return (...parts) => [prefix, ...parts];
}

/**
 * Every query key starts with one of these prefixes, which live updates invalidate. Further arguments narrow the key:
 * `queryKeys.tasks('list', filters)`, `queryKeys.stats('team', { departmentId })`.
 */
export const queryKeys = {
    me: createKeyBuilder('me'),
    tasks: createKeyBuilder('tasks'),
    /** `queryKeys.task(taskId)` holds the body of GET /tasks/:id. */
    task: createKeyBuilder('task'),
    stats: createKeyBuilder('stats'),
    calendar: createKeyBuilder('calendar'),
    events: createKeyBuilder('events'),
    notifications: createKeyBuilder('notifications'),
    users: createKeyBuilder('users'),
    departments: createKeyBuilder('departments'),
    /** Local URIs of downloaded images. Never refetched or persisted. */
    image: createKeyBuilder('image'),
};

/** The empty prefix matches every query. */
export const ALL_QUERIES_KEY = [];

/** Returns the key prefixes that a change to the record `id` makes stale. `eventName` is a stream event's name. */
export function getAffectedKeys(eventName, id) {
    switch (eventName) {
        case 'task':
            // Deleting a task also deletes its notifications.
            return [
                queryKeys.task(id),
                queryKeys.tasks(),
                queryKeys.stats(),
                queryKeys.calendar(),
                queryKeys.notifications(),
            ];
        case 'notification':
            return [queryKeys.notifications()];
        case 'event':
            return [queryKeys.events(), queryKeys.calendar(), queryKeys.notifications()];
        // A user's name, role and department affect what every route returns.
        case 'user':
        case 'resync':
            return [ALL_QUERIES_KEY];
        default:
            return [];
    }
}
