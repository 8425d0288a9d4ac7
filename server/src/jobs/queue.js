import { Logger } from 'graphile-worker';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

/** Passes on the message only, because the metadata holds job payloads. */
export function createQueueLogger(logger) {
    return new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message));
}

/** Queues a job in the open transaction, if any. A waiting job with the same `jobKey` is replaced. */
export async function enqueueJob({ database }, name, payload, { jobKey = null, maxAttempts = null } = {}) {
    await database.queryRows(
        'SELECT 1 FROM graphile_worker.add_job($name, $payload, job_key := $jobKey, max_attempts := $maxAttempts)',
        { name, payload: JSON.stringify(payload), jobKey, maxAttempts },
    );
}
