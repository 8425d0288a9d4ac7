// Task writes share the people lock, and a change to a person takes it exclusively. So no task is saved with flags or
// cover derived from a person who is being changed. It is always taken before a task's row lock, against deadlocks.
import { markPrepared } from '../db/preparedStatements.js';

const PEOPLE_LOCK_NAME = 'people';
const SHARE_PEOPLE_SQL = `pg_advisory_xact_lock_shared(hashtextextended('${PEOPLE_LOCK_NAME}', 0))`;
const LOCK_FOR_CREATION_SQL = markPrepared(`SELECT ${SHARE_PEOPLE_SQL}`);
const LOCK_TASK_SQL = markPrepared(`SELECT ${SHARE_PEOPLE_SQL}, (SELECT 1 FROM tasks WHERE id = $taskId FOR UPDATE)`);

export function lockPeopleExclusively({ database }) {
    return database.acquireLock(PEOPLE_LOCK_NAME);
}

export function lockPeopleShared({ database }) {
    return database.queryRows(LOCK_FOR_CREATION_SQL);
}

/** Load the task in a later statement: this one's snapshot is from before it waited for the lock. */
export function lockTask({ database }, taskId) {
    return database.queryRows(LOCK_TASK_SQL, { taskId });
}
