import { test as baseTest } from 'vitest';
import { createOrganization } from './people.js';
import { startTestServer } from './server.js';

/** Vitest's `test` with a `server` for the whole file and a new `organization` for each test. */
export const test = baseTest.extend({
    server: [
        // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
        async ({}, provide) => {
            const server = await startTestServer();
            await provide(server);
            await server.destroy();
        },
        { scope: 'file' },
    ],
    organization: async ({ server }, provide) => provide(await createOrganization(server)),
});

/** For `toMatchObject` on a response. */
export function buildRefusal(status, code) {
    return { status, body: { error: { code } } };
}
