import { sendLogin } from '../support/accounts.js';
import { requireSuccess } from '../support/apiClient.js';
import { TEST_PASSWORD } from '../support/people.js';
import { expect, test } from './support/browserTest.js';

test('notification settings are saved and shown', async ({ organization: { staff }, openApp }) => {
    const page = await openApp(staff, { path: '/profile' });

    await page.getByRole('radio', { name: '1 hour' }).click();
    await page.getByRole('radio', { name: '3 hours' }).click();
    await page.getByRole('switch', { name: 'Push and email' }).click();

    const expectedSettings = { reminderLeadHours: 3, pushEnabled: false };
    await expect.poll(() => requireSuccess(staff.api.get('/me'))).toMatchObject(expectedSettings);
    await expect(page.getByRole('radio', { name: '3 hours' })).toBeChecked();
    await expect(page.getByRole('switch', { name: 'Push and email' })).not.toBeChecked();
});

test('a changed password works, and the device stays signed in', async ({ server, organization, openApp }) => {
    const { email } = organization.staff;
    const password = 'a different password';
    const page = await openApp(organization.staff, { path: '/profile' });

    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(TEST_PASSWORD);
    await page.getByLabel('New password').fill(password);
    await page.getByLabel('New password').press('Enter');
    await expect(page).toHaveURL(/\/profile$/);
    await page.reload();

    await expect(page.getByRole('group', { name: 'Your details' })).toContainText(email);
    expect(await sendLogin(server, { email, password })).toMatchObject({ status: 200 });
});
