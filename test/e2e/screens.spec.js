import { readFileSync } from 'node:fs';
import { ROLES } from '@countersign/domain/roles.js';
import { requireSuccess } from '../support/apiClient.js';
import { expect, test } from './support/browserTest.js';
import { findAxeViolations, findHorizontalOverflow, findRawValues } from './support/screenAudit.js';
import { createScreenRecords, SCREEN_CASES } from './support/screenCases.js';

const WIDTHS = [320, 390, 768, 1180];
const HEIGHT = 844;
const NAVIGATOR_FILES = ['stackRoutes.js', 'HomeTabs.jsx'];
const ROUTE_NAME_PATTERN = /\bname(?:: '|=")(\w+)/g;

/** Reads the names from the source, because Node cannot import React Native modules. Home only holds the tabs. */
function readRouteNames() {
    return NAVIGATOR_FILES.map((fileName) => new URL(`../../mobile/src/navigation/${fileName}`, import.meta.url))
        .flatMap((url) => [...readFileSync(url, 'utf8').matchAll(ROUTE_NAME_PATTERN)])
        .map(([, name]) => name)
        .filter((name) => name !== 'Home');
}

/** Leaves out Chromium's own hints, which have the level "verbose". */
function recordConsoleMessages(page) {
    const messages = [];
    page.on('console', (message) => {
        if (message.type() !== 'verbose') {
            messages.push(`${page.url()}: ${message.text()}`);
        }
    });
    return messages;
}

async function auditScreen(page, { path, text }) {
    for (const width of WIDTHS) {
        const label = `${path} at ${width} pt`;
        await page.setViewportSize({ width, height: HEIGHT });
        const activeElements = page.locator(':not([inert] *)').filter({ visible: true });
        await expect(page.getByText(text).and(activeElements).first(), label).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' }), label).toHaveCount(0);

        // Lists and charts measure themselves in the frames after a resize.
        await expect.poll(() => findHorizontalOverflow(page), `overflow in ${label}`).toEqual([]);
        expect.soft(await findRawValues(page), `raw values in ${label}`).toEqual([]);
        expect.soft(await findAxeViolations(page), `axe violations in ${label}`).toEqual([]);
    }
}

async function auditScreens(page, viewer, pathParams = {}) {
    for (const screenCase of SCREEN_CASES.filter(({ viewers }) => viewers.includes(viewer))) {
        await page.goto(screenCase.path.replace(/:(\w+)/g, (_match, name) => pathParams[name]));
        await auditScreen(page, screenCase);
    }
}

test.describe.configure({ mode: 'parallel' });

test('every route of the navigator has a case', () => {
    const coveredRoutes = new Set(SCREEN_CASES.map(({ route }) => route));

    expect([...coveredRoutes].toSorted()).toEqual(readRouteNames().toSorted());
});

for (const role of ROLES) {
    test(`every screen of the ${role} role passes the audit`, async ({ server, organization, openApp }) => {
        test.slow();
        const pathParams = await createScreenRecords(server, organization);
        const page = await openApp(organization[role]);
        const consoleMessages = recordConsoleMessages(page);

        await auditScreens(page, role, pathParams);

        expect(consoleMessages).toEqual([]);
    });
}

test('every signed-out screen passes the audit', async ({ openApp }) => {
    const page = await openApp(null);
    const consoleMessages = recordConsoleMessages(page);

    await auditScreens(page, 'anonymous');

    expect(consoleMessages).toEqual([]);
});

test('the screen of a deactivated account passes the audit', async ({ organization, openApp }) => {
    const { admin, staff } = organization;
    const page = await openApp(staff);
    const consoleMessages = recordConsoleMessages(page);
    await requireSuccess(admin.api.patch(`/users/${staff.id}`, { active: false }));

    await auditScreens(page, 'deactivated');

    // Chromium itself logs each response with status 403.
    expect(consoleMessages.filter((message) => !message.includes('status of 403'))).toEqual([]);
});
