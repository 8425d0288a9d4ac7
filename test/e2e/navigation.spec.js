import { expect, test } from './support/browserTest.js';
import { pickDate } from './support/datePicker.js';
import { submitSignInForm } from './support/pages.js';

test('Escape closes a dialog and returns the focus to its opener', async ({ organization, openApp }) => {
    const page = await openApp(organization.manager, { path: '/task-form' });
    const deadlineButton = page.getByRole('button', { name: /^Deadline/ });
    await deadlineButton.press('Enter');
    await expect(page.getByRole('dialog', { name: 'Deadline' })).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(deadlineButton).toBeFocused();
});

test("a picked time is in the organization's zone, not the device's", async ({ organization, openApp }) => {
    const page = await openApp(organization.manager, { path: '/task-form', timezoneId: 'Pacific/Kiritimati' });
    const nextYear = new Date().getFullYear() + 1;

    await pickDate(page, 'Deadline', `${nextYear}-02-10`, '00:30');

    await expect(page.getByRole('button', { name: /^Deadline/ })).toHaveAccessibleName(/ 10 Feb.*, 00:30$/);
});

test("the browser's Back button asks before discarding a changed form", async ({ organization, openApp }) => {
    const page = await openApp(organization.manager);
    await page.getByRole('button', { name: 'Create task' }).first().click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Annual report');

    await page.goBack();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Annual report');
});

test('a screen whose code failed to download opens after Retry', async ({ organization, openApp }) => {
    const page = await openApp(null, { path: '/calendar' });
    await page.route('**/lazyScreens-*.js', (route) => route.abort());
    // The date picker's response shows that the prefetch has run, so only Retry can load the screen.
    await Promise.all([page.waitForResponse('**/WebDatePicker-*.js'), submitSignInForm(page, organization.staff)]);
    await expect(page.getByText('Check your connection and try again.')).toBeVisible();

    await page.unroute('**/lazyScreens-*.js');
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('heading', { name: 'Calendar', exact: true })).toBeVisible();
});

test("the browser's Back button closes the dialog of the tab that it leaves", async ({ organization, openApp }) => {
    const page = await openApp(organization.staff);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.goBack();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
});

test('the space key selects a segment', async ({ organization, openApp }) => {
    const page = await openApp(organization.manager);

    await page.getByRole('tab', { name: 'Team' }).press('Space');

    await expect(page.getByRole('tab', { name: 'Team', selected: true })).toBeVisible();
});
