import { expect } from '@playwright/test';

export const API_URL_PATTERN = '**/api/**';
export const STREAM_URL_PATTERN = '**/api/events/stream';

export function getOfflineBanner(page) {
    return page.getByRole('alert', { name: 'Offline' });
}

/** Turns on airplane mode and waits until the app has detected it. */
export async function goOffline(page) {
    await page.context().setOffline(true);
    await expect(getOfflineBanner(page)).toBeVisible();
}

export function readDeviceStorage(page) {
    return page.evaluate(() => JSON.stringify(localStorage));
}

/** Waits until the throttled cache write contains `text`. */
export async function waitUntilCached(page, text) {
    await expect.poll(() => page.evaluate(() => localStorage.getItem('countersign.cache') ?? '')).toContain(text);
}

/** Restarts the app with the API unreachable. The app's own files still load, as they do on a phone. */
export async function restartWithoutApi(page) {
    await page.route(API_URL_PATTERN, (route) => route.abort());
    await page.context().setOffline(false);
    await page.reload();
}

/** Holds back the next `method` request to `urlPattern`, and returns the function that lets it reach the server. */
export async function holdNextRequest(page, method, urlPattern) {
    let releaseRequest;
    let hasHeldRequest = false;
    const released = new Promise((resolve) => (releaseRequest = resolve));
    await page.route(urlPattern, async (route) => {
        if (!hasHeldRequest && route.request().method() === method) {
            hasHeldRequest = true;
            await released;
        }
        await route.continue();
    });
    return releaseRequest;
}
