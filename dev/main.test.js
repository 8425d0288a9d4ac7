import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { findFreePort } from './network.js';

const MAIN_PATH = fileURLToPath(new URL('main.js', import.meta.url));

test('explains how to set the address when PostgreSQL is unreachable', async () => {
    const env = { ...process.env, DATABASE_URL: `postgresql://nobody@127.0.0.1:${await findFreePort()}/postgres` };

    await expect(promisify(execFile)(process.execPath, [MAIN_PATH], { env })).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/Cannot connect to PostgreSQL.*DATABASE_URL=/s),
    });
});
