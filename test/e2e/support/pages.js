import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../support/apiClient.js';
import { TEST_PASSWORD } from '../../support/people.js';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1180;

/** The browser storage of a device on which `user` has signed in. */
async function createSignedInState(server, { email, password = TEST_PASSWORD }) {
    const tokens = await requireSuccess(server.api.post('/auth/login', { email, password }));
    const credentials = { ...tokens, sessionId: randomUUID() };
    const localStorage = [{ name: 'countersign.credentials', value: JSON.stringify(credentials) }];
    return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** Creates a browser context, which stands for one device. It is signed out if `user` is null. */
export async function createDevice({ browser, server, user, width = PHONE_WIDTH, height = 844, ...contextOptions }) {
    return browser.newContext({
        baseURL: server.url,
        viewport: { width, height },
        timezoneId: server.context.config.timeZone,
        reducedMotion: 'reduce',
        storageState: user ? await createSignedInState(server, user) : undefined,
        ...contextOptions,
    });
}

export async function submitSignInForm(page, { email, password = TEST_PASSWORD }) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Returns the notifications that the dev entry's PushChannel has delivered to `page`. */
export function getPushRecord(page) {
    return page.evaluate(() => globalThis.pushRecord);
}

export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

export function getStepCheckbox(page, step) {
    return page.getByRole('checkbox', { name: step.text });
}
