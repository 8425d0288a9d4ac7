import AxeBuilder from '@axe-core/playwright';
import { getActivationUrl, inviteUser, waitForCode, waitForMails } from '../support/accounts.js';
import { requireSuccess } from '../support/apiClient.js';
import { createUser } from '../support/people.js';
import { createTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { submitSignInForm } from './support/pages.js';

const NEW_PASSWORD = 'a brand new password';

function getHeading(page, name) {
    return page.getByRole('heading', { name, exact: true });
}

async function submitNewPassword(page) {
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await page.getByRole('button', { name: 'Set password' }).click();
}

test('sign-in succeeds after a wrong password is corrected', async ({ organization, openApp }) => {
    const page = await openApp(null);

    await submitSignInForm(page, { email: organization.staff.email, password: 'not the password' });
    await expect(page.getByRole('alert')).toContainText('The email address or password is wrong.');

    await submitSignInForm(page, organization.staff);
    await expect(getHeading(page, 'Tasks')).toBeVisible();
});

test('a task link opens after sign-in, with the task list behind it', async ({ organization, openApp }) => {
    const task = await createTask(organization);
    const page = await openApp(null, { path: `/tasks/${task.id}` });

    await submitSignInForm(page, organization.staff);
    await expect(getHeading(page, task.title)).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getHeading(page, 'Tasks')).toBeVisible();
});

test('the link in an invitation activates the account', async ({ server, organization, openApp }) => {
    const invitee = await inviteUser(server, organization);
    const [invitation] = await waitForMails(server, invitee.email);
    const { pathname, search } = getActivationUrl(invitation);
    const page = await openApp(null, { path: pathname + search });

    await submitNewPassword(page);

    await expect(getHeading(page, 'Tasks')).toBeVisible();
    await expect(page).toHaveURL('/tasks');
});

test('a wrong invitation code is refused and the typed password stays', async ({ server, organization, openApp }) => {
    const invitee = await inviteUser(server, organization);
    const page = await openApp(null);
    await page.getByRole('textbox', { name: 'Email' }).fill(invitee.email);
    await page.getByRole('button', { name: 'Activate your account' }).click();
    await page.getByRole('textbox', { name: 'Code' }).fill('WRONG234');

    await submitNewPassword(page);

    await expect(page.getByRole('textbox', { name: 'Code' })).toHaveAttribute('aria-invalid', 'true');
    await expect(page.getByLabel('New password')).toHaveValue(NEW_PASSWORD);
});

test('a forgotten password is replaced with the mailed code', async ({ server, organization, openApp }) => {
    const { email } = organization.staff;
    const page = await openApp(null);
    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(getHeading(page, 'Check your email')).toBeVisible();

    await page.getByRole('textbox', { name: 'Code' }).fill(await waitForCode(server, email));
    await submitNewPassword(page);

    await expect(getHeading(page, 'Tasks')).toBeVisible();
});

test('an account without a profile is blocked until it has one', async ({ server, organization, openApp }) => {
    const { admin, department } = organization;
    const user = await createUser(server, { role: null });
    const page = await openApp(null);

    await submitSignInForm(page, user);
    await expect(getHeading(page, 'Account not activated, contact administrator')).toBeVisible();

    await requireSuccess(admin.api.patch(`/users/${user.id}`, { role: 'staff', departmentId: department.id }));
    await page.getByRole('button', { name: 'Check again' }).click();
    await expect(getHeading(page, 'Tasks')).toBeVisible();
});

test('a deactivated user cannot sign in', async ({ organization, openApp }) => {
    const { admin, staff } = organization;
    await requireSuccess(admin.api.patch(`/users/${staff.id}`, { active: false }));
    const page = await openApp(null);

    await submitSignInForm(page, staff);

    await expect(page.getByText(/account has been deactivated/)).toBeVisible();
});

test('the sign-in form with errors has no WCAG violations at 320 pt', async ({ openApp }) => {
    const page = await openApp(null, { width: 320 });
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByText('Enter your password.')).toBeVisible();

    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

    expect(violations).toEqual([]);
});
