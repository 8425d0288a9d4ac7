import { Logger } from 'graphile-worker';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

/** Passes on the message only, because the metadata holds job payloads. */
export function createQueueLogger(logger) {
    return new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message));
}

/** Queues a job in the open transaction, if any. */
export async function enqueueJob({ database }, name, payload) {
    await database.queryRows('SELECT 1 FROM graphile_worker.add_job($name, $payload)', {
        name,
        payload: JSON.stringify(payload),
    });
}
