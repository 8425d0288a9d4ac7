import { findFreePort } from '../../dev/network.js';
import { parseConfig } from '../../server/src/config.js';
import { createContext } from '../../server/src/context.js';
import { createApiClient } from './apiClient.js';
import { createTestClock } from './clock.js';
import { createTestEnvironment } from './environment.js';
import { startServerProcess } from './processes.js';

/**
 * A migrated database on which `startProcess` runs the production entry point, always on the same port.
 * `context` belongs to the calling process, for set-up and checks.
 */
export async function createDeployment(settings) {
    const environment = await createTestEnvironment(settings);
    const context = await createContext({ config: parseConfig({ ...environment.settings, LOG_LEVEL: 'error' }) });
    const port = await findFreePort();
    const apiUrl = `http://127.0.0.1:${port}/api`;
    const deployment = {
        ...environment,
        context,
        apiUrl,
        api: createApiClient(apiUrl),
        clock: createTestClock(),
        serverProcess: null,
        async startProcess(settingOverrides) {
            deployment.serverProcess = await startServerProcess({ ...environment.settings, ...settingOverrides }, port);
        },
        async destroy() {
            await deployment.serverProcess?.stop('SIGKILL');
            await context.database.close();
            await environment.destroy();
        },
    };
    return deployment;
}
