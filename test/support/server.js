import { parseConfig } from '../../server/src/config.js';
import { SWEEPS } from '../../server/src/jobs/worker.js';
import { startServer } from '../../server/src/server.js';
import { createApiClient } from './apiClient.js';
import { createTestClock, DAY_MS } from './clock.js';
import { createTestEnvironment } from './environment.js';

/**
 * Starts the real server in this process, on its own database.
 * `settings` override environment variables, `config` the parsed config; other options go to `startServer`.
 * After their run at start-up, sweeps wait for `runSweep` unless `sweepIntervalMs` is given.
 */
export async function startTestServer({ settings, config: configOverrides, ...serverOptions } = {}) {
    const environment = await createTestEnvironment(settings);
    const clock = createTestClock();
    const config = { ...parseConfig(environment.settings), ...configOverrides };
    const instances = [];

    /** Starts one more server on the same database, storage and clock. */
    async function startInstance(instanceConfig) {
        const instance = await startServer({
            config: { ...config, ...instanceConfig },
            getNow: clock.getNow,
            sweepIntervalMs: DAY_MS,
            ...serverOptions,
        });
        instances.push(instance);
        const apiUrl = `${instance.url}/api`;
        return {
            ...instance,
            apiUrl,
            api: createApiClient(apiUrl),
            runSweep: (name) => SWEEPS[name](instance.context, new AbortController()),
        };
    }

    async function destroy() {
        await Promise.all(instances.map((instance) => instance.stop()));
        await environment.destroy();
    }

    return { ...environment, ...(await startInstance()), clock, startInstance, destroy };
}
