import { Logger } from 'graphile-worker';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export const ENQUEUE_SQL = `
    SELECT count(graphile_worker.add_job(name, payload)) FROM json_to_recordset($jobs) AS job(name text, payload json)`;

/** Passes on the message only, because the metadata holds job payloads. */
export function createQueueLogger(logger) {
    return new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message));
}

/** Queues a job in the open transaction, if any. */
export async function enqueueJob({ database }, name, payload) {
    await database.queryRows(ENQUEUE_SQL, { jobs: JSON.stringify([{ name, payload }]) });
}
