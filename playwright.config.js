import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/chromium.js';

export default defineConfig({
    testDir: 'test/e2e',
    testMatch: '*.spec.js',
    globalSetup: './test/e2e/support/globalSetup.js',
    forbidOnly: Boolean(process.env.CI),
    // Each worker runs a server and up to three pages.
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        launchOptions: getLaunchOptions(),
        actionTimeout: 30_000,
        locale: 'en-GB',
        screenshot: 'only-on-failure',
    },
});
