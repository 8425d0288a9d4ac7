import { test as baseTest, expect } from '@playwright/test';
import { createOrganization } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';
import { getBuildDirectory } from './builds.js';
import { STREAM_URL_PATTERN } from './network.js';
import { createDevice } from './pages.js';

export { expect };

/** Playwright's `test` with a real server on its own database for each test. */
export const test = baseTest.extend({
    /** 'production', or 'dev' for the entry with the local PushChannel. Set it with `test.use`. */
    appEntry: ['production', { option: true }],
    /** Options of startTestServer. Set them with `test.use`. */
    serverOptions: [{}, { option: true }],

    server: async ({ appEntry, serverOptions }, provide) => {
        const config = { ...serverOptions.config, webDirectory: getBuildDirectory(appEntry) };
        const server = await startTestServer({ ...serverOptions, config });
        await provide(server);
        await server.destroy();
    },

    organization: async ({ server }, provide) => provide(await createOrganization(server)),

    /**
     * `openApp(user, { path, width, waitForStream, ...contextOptions })` opens the app on a new device and resolves
     * with its page. An uncaught exception or a request to another host fails the test.
     */
    openApp: async ({ browser, server }, provide) => {
        const devices = [];
        const uncaughtErrors = [];
        const externalUrls = [];

        function recordExternalRequest(request) {
            const { protocol, hostname } = new URL(request.url());
            if (protocol.startsWith('http') && hostname !== new URL(server.url).hostname) {
                externalUrls.push(request.url());
            }
        }

        await provide(async (user, { path = '/', waitForStream = Boolean(user), ...deviceOptions } = {}) => {
            const device = await createDevice({ browser, server, user, ...deviceOptions });
            devices.push(device);
            device.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
            device.on('request', recordExternalRequest);

            const page = await device.newPage();
            await Promise.all([waitForStream && page.waitForResponse(STREAM_URL_PATTERN), page.goto(path)]);
            return page;
        });

        await Promise.all(devices.map((device) => device.close()));
        expect(uncaughtErrors, 'uncaught exceptions').toEqual([]);
        expect(externalUrls, 'requests to other hosts').toEqual([]);
    },
});
