import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';
import { serializeError } from '../http/logging.js';
import { SUBJECTS } from '../subjects.js';
import { createQueueLogger } from './queue.js';

const DEFAULT_SWEEP_INTERVAL_MS = 20_000;
const JOB_CONCURRENCY = 3;

const JOBS = Object.assign({}, ...SUBJECTS.map((subject) => subject.jobs));
export const SWEEPS = Object.assign({}, ...SUBJECTS.map((subject) => subject.sweeps));

/** Sweeps run on timers and not in the queue, where a crashed worker's job would stay locked for hours. */
async function repeatSweep(context, name, { intervalMs, signal }) {
    while (!signal.aborted) {
        try {
            await SWEEPS[name](context, { signal });
        } catch (error) {
            context.logger.error({ error: serializeError(error), name }, 'Sweep failed');
        }
        // The sleep rejects only when the signal aborts, which also ends the loop.
        await sleep(intervalMs, null, { signal }).catch(() => {});
    }
}

export async function startWorker(context, { sweepIntervalMs = DEFAULT_SWEEP_INTERVAL_MS }) {
    const runner = await run({
        connectionString: context.config.databaseUrl,
        concurrency: JOB_CONCURRENCY,
        maxPoolSize: JOB_CONCURRENCY,
        logger: createQueueLogger(context.logger),
        noHandleSignals: true,
        parsedCronItems: [],
        taskList: Object.fromEntries(
            Object.entries(JOBS).map(([name, runJob]) => [name, (payload) => runJob(context, payload)]),
        ),
    });
    const abortController = new AbortController();
    const sweepLoops = Object.keys(SWEEPS).map((name) =>
        repeatSweep(context, name, { intervalMs: sweepIntervalMs, signal: abortController.signal }),
    );

    return {
        async stop() {
            abortController.abort();
            await Promise.all([runner.stop(), ...sweepLoops]);
        },
    };
}
