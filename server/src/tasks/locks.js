// Task writes share the people lock, and a change to a person takes it exclusively. So no task is saved with flags or
// cover derived from a person who is being changed. It is always taken before a task's row lock, against deadlocks.

// `lock_task` in the tasks migration uses the same name.
const PEOPLE_LOCK_NAME = 'people';

/** Also changes every task's revision, so that the writes in progress read their people again. */
export async function lockPeopleExclusively({ database }) {
    await database.acquireLock(PEOPLE_LOCK_NAME);
    await database.queryRows('UPDATE people_revision SET revision = revision + 1');
}

export function lockPeopleShared({ database }) {
    return database.queryRows('SELECT pg_advisory_xact_lock_shared(hashtextextended($name, 0))', {
        name: PEOPLE_LOCK_NAME,
    });
}

/** Load the task in a later statement: this one's snapshot is from before it waited for the lock. */
export function lockTask({ database }, taskId) {
    return database.queryRows('SELECT lock_task($taskId)', { taskId });
}

/** For `saveChanges`: locks the task, and holds if it is still at the `revision` that was loaded. */
export function buildRevisionPrecondition(taskId, revision) {
    return { sql: 'lock_task($taskId) = $revision', bind: { taskId, revision } };
}
