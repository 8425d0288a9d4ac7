import { gzipSync } from 'node:zlib';
import { expect, test } from './support/browserTest.js';

const MAX_FIRST_LOAD_BYTES = 900_000;

test('everything that the sign-in screen loads fits in 900 kB gzip', async ({ server, page }) => {
    const responses = [];
    page.on('response', (response) => responses.push(response));

    await page.goto(server.url);
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
    await page.waitForLoadState('networkidle');

    const bodies = await Promise.all(responses.map((response) => response.body()));
    const byteCount = bodies.reduce((total, body) => total + gzipSync(body).length, 0);
    console.log(`Web first load: ${Math.round(byteCount / 1000)} kB gzip in ${bodies.length} responses`);
    expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});

test('a signed-in app calls only its own server', async ({ server, organization, openApp }) => {
    const page = await openApp(organization.manager);
    await expect(page.getByText('No tasks yet')).toBeVisible();

    const origins = (await page.requests()).map((request) => new URL(request.url()).origin);
    expect(new Set(origins)).toEqual(new Set([server.url]));
});
