import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { requireSuccess } from '../support/apiClient.js';
import { createUser, TEST_PASSWORD } from '../support/people.js';
import { createTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { getStepCheckbox } from './support/pages.js';

test.use({ appEntry: 'dev' });

test('a demo login signs in with one tap', async ({ server, openApp }) => {
    const login = DEMO_LOGINS.find(({ role }) => role === 'admin');
    const admin = await createUser(server, login);
    await requireSuccess(
        admin.api.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: DEMO_PASSWORD }),
    );
    const page = await openApp(null);

    await page.getByRole('button', { name: login.fullName }).click();

    await expect(page.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});

test('a pushed notice opens its task', async ({ organization, openApp }) => {
    const page = await openApp(organization.staff);
    const task = await createTask(organization);

    await page.getByRole('status').getByRole('button', { name: 'Open' }).click();

    await expect(getStepCheckbox(page, task.steps[0])).toBeVisible();
});
