import { readFile } from 'node:fs/promises';
import { getActivationUrl, inviteUser, waitForMails } from '../support/accounts.js';
import { createDepartment, createUser } from '../support/people.js';
import { createTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { getButton, TABLET_WIDTH } from './support/pages.js';

function getCard(page, name) {
    return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function submitInvitation(page, { fullName, email, role, department }) {
    await getButton(page, 'Invite someone').click();
    await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('combobox', { name: 'Role' }).selectOption({ label: role });
    await page.getByRole('combobox', { name: 'Department' }).selectOption({ label: department });
    await getButton(page, 'Send invitation').click();
    await expect(getButton(page, 'Send invitation')).toBeHidden();
}

async function chooseCsvFile(page, buffer) {
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(page, 'Choose a CSV file').click(),
    ]);
    await fileChooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
}

test('acceptance check 1: on an empty database, an admin invites a manager and a staff member', async ({
    server,
    openApp,
}) => {
    const page = await openApp(await createUser(server, { fullName: 'Helen Brandt', role: 'admin' }));
    const department = 'Physics';

    await getButton(page, 'Create a department').click();
    await page.getByRole('textbox', { name: 'Department name' }).fill(department);
    await getButton(page, 'Create').click();
    await submitInvitation(page, {
        fullName: 'Maria Costa',
        email: 'maria@university.example',
        role: 'Manager',
        department,
    });
    await page.goto('/users');
    await submitInvitation(page, {
        fullName: 'Lena Fischer',
        email: 'lena@university.example',
        role: 'Staff',
        department,
    });

    await expect(getCard(page, 'Maria Costa')).toContainText('Manager, Physics');
    await expect(getCard(page, 'Lena Fischer')).toContainText('Staff, Physics');
});

test('a promotion in the split view gives the user the Approvals tab without a reload', async ({
    organization,
    openApp,
}) => {
    const staffPage = await openApp(organization.staff);
    const page = await openApp(organization.admin, { path: '/users', width: TABLET_WIDTH });

    await getCard(page, 'Lena Fischer').click();
    await getButton(page, 'Edit role and details').click();
    await page.getByRole('combobox', { name: 'Role' }).selectOption({ label: 'Manager' });
    await getButton(page, 'Save').click();

    await expect(getCard(page, 'Lena Fischer')).toContainText('Manager');
    await expect(staffPage.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});

test('a deactivation announces the flagged tasks and blocks the open app', async ({ organization, openApp }) => {
    await createTask(organization);
    const staffPage = await openApp(organization.staff);
    const page = await openApp(organization.admin, { path: `/users/${organization.staff.id}` });

    await getButton(page, 'Deactivate').click();
    await expect(page.getByRole('dialog')).toContainText('1 unfinished task will be flagged');
    await getButton(page.getByRole('dialog'), 'Deactivate').click();

    await expect(getButton(page, 'Reactivate')).toBeVisible();
    await expect(staffPage.getByRole('heading', { name: 'deactivated' })).toBeVisible();
});

test('a resent invitation is shown as sent once its mail is out', async ({ server, organization, openApp }) => {
    const invitee = await inviteUser(server, organization);
    const page = await openApp(organization.admin, { path: `/users/${invitee.id}` });

    await getButton(page, 'Resend invitation').click();

    await expect(page.getByText('A new invitation is on its way')).toBeVisible();
    await expect(page.getByText('Sent, not yet accepted')).toBeVisible();
    const [, secondMail] = await waitForMails(server, invitee.email);
    expect(getActivationUrl(secondMail).searchParams.get('code')).not.toBe(invitee.code);
});

test('scrolling the list of users loads the next page', async ({ server, organization, openApp }) => {
    await Promise.all(Array.from({ length: 60 }, (_, index) => createUser(server, { fullName: `Anna ${index}` })));
    const page = await openApp(organization.admin, { path: '/users' });
    await getCard(page, 'Anna 0').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        expect(await getCard(page, 'Tom Becker').isVisible()).toBe(true);
    }).toPass();
});

test('the template, filled in, imports people and their new department', async ({ organization, openApp }) => {
    const page = await openApp(organization.admin, { path: '/import-users' });
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Get a template').click()]);
    const rows = 'Ана Ким,ana@university.example,Staff,Astronomy\nBen Cole,ben@university.example,Dean,\n';

    await chooseCsvFile(page, Buffer.concat([await readFile(await download.path()), Buffer.from(rows)]));
    await expect(page.getByText('"Dean" is not a role')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Create 1 new department' }).click();
    await getButton(page, 'Invite 1 person').click();

    await page.getByRole('searchbox').fill('ким');
    await expect(getCard(page, 'Ана Ким')).toContainText('Staff, Astronomy');
});

test('an admin chooses the head of a department', async ({ server, organization, openApp }) => {
    await createDepartment(server, 'Astronomy');
    const page = await openApp(organization.admin, { path: '/departments' });

    await getCard(page, 'Astronomy').click();
    await getButton(page, 'Choose the head').click();
    await getCard(page, 'Maria Costa').click();

    await expect(getCard(page, 'Astronomy')).toContainText('Maria Costa');
});
