import { parseArgs } from 'node:util';
import { ConfigError, parseConfig } from '@countersign/server/src/config.js';
import { startServer } from '@countersign/server/src/server.js';
import { prebuildWebBundle, startBundler } from './bundler.js';
import { DEMO_EMAIL_DOMAIN, DEMO_LOGINS, DEMO_ORGANIZATION_NAME, DEMO_PASSWORD } from './demo/logins.js';
import { seedDemoUniversity } from './demo/seed.js';
import { DATABASE_NAME, deleteDevData, prepareDevData } from './devData.js';
import { startInbox } from './mail/inbox.js';
import { findFreePort, getLanAddress, LOOPBACK_ADDRESS } from './network.js';
import { PostgresConnectionError } from './postgres.js';

const PREFERRED_PORTS = { server: 3000, app: 8081, inbox: 8025 };
const COMMAND_LINE_OPTIONS = { lan: { type: 'boolean' }, reset: { type: 'boolean' } };

async function chooseAddresses(isLan) {
    const listenHost = isLan ? '0.0.0.0' : LOOPBACK_ADDRESS;
    const publicHost = isLan ? getLanAddress() : LOOPBACK_ADDRESS;
    const serverPort = await findFreePort(PREFERRED_PORTS.server, listenHost);
    const appPort = await findFreePort(PREFERRED_PORTS.app, listenHost);
    const apiUrl = `http://${publicHost}:${serverPort}/api`;
    return { isLan, listenHost, publicHost, serverPort, appPort, apiUrl, appUrl: `http://${publicHost}:${appPort}` };
}

function createServerConfig(dataSettings, addresses, inbox) {
    const appHosts = [addresses.publicHost, LOOPBACK_ADDRESS, 'localhost'];
    return parseConfig({
        ...dataSettings,
        HOST: addresses.listenHost,
        PORT: String(addresses.serverPort),
        PUBLIC_URL: addresses.appUrl,
        CORS_ORIGINS: appHosts.map((host) => `http://${host}:${addresses.appPort}`).join(','),
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: `Countersign <countersign@${DEMO_EMAIL_DOMAIN}>`,
        ORG_NAME: DEMO_ORGANIZATION_NAME,
        ORG_TIME_ZONE: process.env.ORG_TIME_ZONE || Intl.DateTimeFormat().resolvedOptions().timeZone || 'UTC',
        LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    });
}

function printSummary({ isLan, appUrl, apiUrl }, inbox) {
    const phoneHint = isLan ? `${appUrl.replace('http:', 'exp:')} in Expo Go` : 'run `npm run dev -- --lan`';
    const logins = DEMO_LOGINS.map(({ role, fullName, email }) => `  ${role.padEnd(9)}${fullName.padEnd(16)}${email}`);
    console.log(`
Countersign is running. Press Ctrl-C to stop it.

  App      ${appUrl}
  API      ${apiUrl}
  Mail     ${inbox.url}
  Phone    ${phoneHint}

Demo logins, all with the password ${DEMO_PASSWORD}:

${logins.join('\n')}
`);
}

function registerShutdown({ bundler, server, inbox }) {
    let isShuttingDown = false;

    async function shutDown(exitCode) {
        if (isShuttingDown) {
            return;
        }
        isShuttingDown = true;
        bundler.kill();
        await server.stop();
        await inbox.stop();
        process.exit(exitCode);
    }

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => shutDown(0));
    }
    bundler.on('exit', (exitCode) => shutDown(exitCode ?? 1));
    // Covers an uncaught exception.
    process.on('exit', () => bundler.kill());
}

async function startDevelopment() {
    const { values: options } = parseArgs({ options: COMMAND_LINE_OPTIONS });
    if (options.reset) {
        await deleteDevData();
    }
    const { settings, isNewDirectory } = await prepareDevData();
    const addresses = await chooseAddresses(options.lan);
    const inbox = await startInbox({ port: await findFreePort(PREFERRED_PORTS.inbox, LOOPBACK_ADDRESS) });
    const config = createServerConfig(settings, addresses, inbox);

    console.log(`Preparing the database ${DATABASE_NAME}`);
    const wasSeeded = await seedDemoUniversity(config);
    if (isNewDirectory && !wasSeeded) {
        console.warn(`The files of ${DATABASE_NAME} are missing. Run \`npm run dev -- --reset\` to recreate both.`);
    }
    const server = await startServer({ config });

    console.log('Building the app. The first build takes a few minutes.');
    const bundler = startBundler(addresses);
    registerShutdown({ bundler, server, inbox });
    await prebuildWebBundle(addresses.appPort);
    printSummary(addresses, inbox);
}

try {
    await startDevelopment();
} catch (error) {
    const isUsageError =
        error instanceof PostgresConnectionError ||
        error instanceof ConfigError ||
        error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(isUsageError ? error.message : error);
    process.exit(1);
}
