import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/network.js';
import { createTestEnvironment } from '../support/environment.js';
import { SERVER_MAIN_PATH, startServerProcess } from '../support/processes.js';

async function createSettings(overrides) {
    const environment = await createTestEnvironment(overrides);
    onTestFinished(environment.destroy);
    return environment.settings;
}

function runServer(settings) {
    return promisify(execFile)(process.execPath, [SERVER_MAIN_PATH], { env: settings });
}

describe('the production entry point', () => {
    test('stops with the name of a missing setting', async () => {
        const settings = await createSettings({ JWT_SECRET: '' });

        await expect(runServer(settings)).rejects.toMatchObject({
            code: 1,
            stderr: 'Invalid settings:\n  JWT_SECRET: is required\n',
        });
    });

    test('stops with the name of the setting if PostgreSQL does not answer', async () => {
        const settings = await createSettings({
            DATABASE_URL: `postgresql://nobody@127.0.0.1:${await findFreePort()}/none`,
        });

        await expect(runServer(settings)).rejects.toMatchObject({
            code: 1,
            stderr: expect.stringMatching(/^DATABASE_URL: /),
        });
    });

    test('applies each migration once when three servers start together', async () => {
        const settings = await createSettings({ LOG_LEVEL: 'info' });

        const servers = await Promise.all([1, 2, 3].map(() => startServerProcess(settings)));
        onTestFinished(() => Promise.all(servers.map((server) => server.stop())));

        const migrationNames = await readdir(new URL('../../server/migrations', import.meta.url));
        const log = servers.map((server) => server.readLog()).join('');
        expect(log.match(/Migration applied/g)).toHaveLength(migrationNames.length);
    });
});
