import { setTimeout as delay } from 'node:timers/promises';
import { spawnExpo } from './expoCli.js';
import { LOOPBACK_ADDRESS } from './network.js';

const POLL_INTERVAL_MS = 500;

/** Starts Expo's development server for dev/app and returns its process. */
export function startBundler({ appPort, publicHost, isLan, apiUrl }) {
    return spawnExpo('dev', ['start', '--port', String(appPort), isLan ? '--lan' : '--localhost'], {
        environment: {
            API_URL: apiUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
            // Otherwise Metro builds each lazy screen and sheet only when it is first opened, which takes up to a minute.
            EXPO_NO_METRO_LAZY: '1',
        },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
}

async function waitForPage(url) {
    for (;;) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) {
            return response.text();
        }
        await delay(POLL_INTERVAL_MS);
    }
}

/** Requests the web bundle once. Metro builds on demand, which would leave the first page load blank for a minute. */
export async function prebuildWebBundle(port) {
    const pageUrl = `http://${LOOPBACK_ADDRESS}:${port}/?platform=web`;
    const [, bundlePath] = (await waitForPage(pageUrl)).match(/<script src="([^"]+)"/);
    // Metro prints a build error itself and recovers when the source is corrected.
    await fetch(new URL(bundlePath, pageUrl))
        .then((response) => response.arrayBuffer())
        .catch(() => {});
}
