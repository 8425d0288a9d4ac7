import { test as baseTest, describe } from 'vitest';
import { waitForCode } from '../support/accounts.js';
import { test as apiTest } from '../support/apiTest.js';
import { createFakeOrganization, startFakeTestServer } from '../support/fakeServer.js';

const realServerTest = apiTest.extend({
    readCode: ({ server }, provide) => provide((email) => waitForCode(server, email)),
});

export const fakeServerTest = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    server: async ({}, provide) => {
        const server = await startFakeTestServer();
        await provide(server);
        await server.destroy();
    },
    organization: async ({ server }, provide) => provide(await createFakeOrganization(server)),
    readCode: ({ server }, provide) => provide((email) => server.context.store.codes.get(email)),
});

/** Calls `defineTests(test)` once for each server. `test` has the fixtures `server`, `organization` and `readCode`. */
export function describeContract(subject, defineTests) {
    describe(`${subject} on the real server`, () => defineTests(realServerTest));
    describe(`${subject} on the fake server`, () => defineTests(fakeServerTest));
}
