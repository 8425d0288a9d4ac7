import { randomUUID } from 'node:crypto';
import { insertDepartment, insertUser } from '../../dev/fake-server/people.js';
import { startFakeServer } from '../../dev/fake-server/server.js';
import { createSession } from '../../dev/fake-server/sessions.js';
import { createApiClient } from './apiClient.js';
import { createTestClock } from './clock.js';
import { createOrganization, TEST_PASSWORD } from './people.js';

/** The counterpart of `startTestServer`. The result also has `addFault` and `clearFaults`. */
export async function startFakeTestServer({ webDirectory = 'no-web-build', getNow } = {}) {
    const clock = createTestClock();
    const config = { port: 0, timeZone: 'Europe/Berlin', organizationName: 'Test University', webDirectory };
    const server = await startFakeServer({ config, getNow: getNow ?? clock.getNow });
    const apiUrl = `${server.url}/api`;
    return { ...server, apiUrl, api: createApiClient(apiUrl), clock, destroy: server.stop };
}

function createDepartment({ context }) {
    return insertDepartment(context, { name: `Department ${context.store.departments.size + 1}` });
}

async function createUser({ context, apiUrl }, attributes) {
    const email = `${randomUUID()}@university.example`;
    const user = insertUser(context, { email, password: TEST_PASSWORD, ...attributes });
    const { accessToken } = await createSession(context, user);
    return { ...user, accessToken, api: createApiClient(apiUrl, accessToken) };
}

export function createFakeOrganization(server) {
    return createOrganization(server, { createDepartment, createUser });
}
