import { fileURLToPath } from 'node:url';
import { DEMO_LOGINS, DEMO_ORGANIZATION_NAME, DEMO_PASSWORD } from '../demo/logins.js';
import { findFreePort, LOOPBACK_ADDRESS } from '../network.js';
import { insertDepartment, insertUser } from './people.js';
import { startFakeServer } from './server.js';

const PREFERRED_PORT = 3100;

const server = await startFakeServer({
    config: {
        port: await findFreePort(PREFERRED_PORT, LOOPBACK_ADDRESS),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        organizationName: DEMO_ORGANIZATION_NAME,
        webDirectory: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
    },
});
const department = insertDepartment(server.context, { name: 'Physics' });
for (const login of DEMO_LOGINS) {
    insertUser(server.context, { ...login, departmentId: department.id, password: DEMO_PASSWORD });
}
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, server.stop);
}

console.log(`The fake server is at ${server.url}. It also serves the app, if \`npm run build\` has been run.
Logins, all with the password ${DEMO_PASSWORD}:
${DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(9)}${email}`).join('\n')}`);
