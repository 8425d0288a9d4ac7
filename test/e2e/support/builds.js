import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../../../dev/expoCli.js';

const WORKSPACE_BY_ENTRY = { production: 'mobile', dev: 'dev' };

export const APP_ENTRIES = Object.keys(WORKSPACE_BY_ENTRY);

export const BUILD_SETTINGS = {
    API_URL: '',
    SENTRY_DSN: '',
    SUPPORT_NAME: 'Test Help Desk',
    SUPPORT_EMAIL: 'help@support.example',
    SUPPORT_PHONE: '+1 555 0100',
};

export function getBuildDirectory(buildName) {
    return fileURLToPath(new URL(`../../../.data/builds/${buildName}`, import.meta.url));
}

/** Runs `expo export` for `appEntry` ('production' or 'dev'). */
export async function exportApp({ appEntry, outputDirectory, cliArguments }) {
    const expo = spawnExpo(WORKSPACE_BY_ENTRY[appEntry], ['export', '--output-dir', outputDirectory, ...cliArguments], {
        environment: BUILD_SETTINGS,
        stdio: ['ignore', 'ignore', 'pipe'],
    });
    const [errorOutput, [exitCode]] = await Promise.all([text(expo.stderr), once(expo, 'close')]);
    if (exitCode !== 0) {
        throw new Error(`expo export of the ${appEntry} entry exited with code ${exitCode}:\n${errorOutput}`);
    }
}

export function exportWebBuild(appEntry) {
    return exportApp({ appEntry, outputDirectory: getBuildDirectory(appEntry), cliArguments: ['--platform', 'web'] });
}
