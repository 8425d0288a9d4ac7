import { expect, test } from './support/browserTest.js';
import { getFutureDate } from './support/datePicker.js';
import { getButton, TABLET_WIDTH } from './support/pages.js';
import { chooseFile, getSection, submitDecision } from './support/taskDetail.js';
import { fillTaskForm, getSaveButton, getTaskCard } from './support/taskScreens.js';

const TITLE = 'Spring exam timetable';
const STEP_TEXTS = ['Collect room availability', 'Get the cover sheet signed'];

async function expectStatus(pages, statusLabel) {
    for (const page of pages) {
        await expect(getSection(page, 'Status')).toHaveText(statusLabel);
    }
}

async function uploadAndSubmit(page, fileName) {
    await chooseFile(page, { name: fileName });
    await expect(getButton(page, `Remove ${fileName}`)).toBeVisible();
    await expect(page.getByText('Ready for Maria Costa to review')).toBeVisible();
    await getButton(page, 'Submit for approval').click();
}

test('three people take a task through a rejection to final approval, each seeing the others live', async ({
    server,
    organization,
    openApp,
}) => {
    const { manager, staff, approver } = organization;
    const managerPage = await openApp(manager, { path: '/tasks', width: TABLET_WIDTH });
    const staffPage = await openApp(staff, { path: '/tasks' });
    const approverPage = await openApp(approver, { path: '/approvals' });
    const allPages = [managerPage, staffPage, approverPage];

    await test.step('the manager creates the task', async () => {
        await getButton(managerPage, 'Create task').first().click();
        await fillTaskForm(managerPage, {
            title: TITLE,
            date: getFutureDate(server, 1),
            assignees: [staff],
            stepTexts: STEP_TEXTS,
            approvers: [manager, approver],
        });
        await getSaveButton(managerPage).click();

        await getTaskCard(staffPage, TITLE).click();
        await expectStatus([managerPage, staffPage], 'Assigned');
    });

    await test.step('the staff member does the work and submits', async () => {
        await getButton(staffPage, 'Start').click();
        await expectStatus([managerPage, staffPage], 'In progress');
        for (const name of STEP_TEXTS) {
            await staffPage.getByRole('checkbox', { name }).click();
            await expect(managerPage.getByRole('checkbox', { name })).toBeChecked();
        }
        await uploadAndSubmit(staffPage, 'timetable.pdf');

        await expectStatus([managerPage, staffPage], 'Submitted');
        await expect(getButton(managerPage, 'Open timetable.pdf')).toBeVisible();
    });

    await test.step('stage 1 approves and stage 2 rejects', async () => {
        await submitDecision(managerPage, 'Approve', 'No clashes');
        await expect(staffPage.getByText('With Daniel Okafor for approval')).toBeVisible();
        await getTaskCard(approverPage, TITLE).click();
        await expectStatus([approverPage], 'Submitted');
        await submitDecision(approverPage, 'Reject', 'Need signature');

        await expectStatus(allPages, 'Rejected');
    });

    await test.step('the staff member reworks the task under the reason for the rejection', async () => {
        await getButton(staffPage, 'Start again').click();
        await expectStatus(allPages, 'In progress');
        await expect(getSection(staffPage, 'Rejection')).toContainText('Need signature');
        await uploadAndSubmit(staffPage, 'timetable-signed.pdf');

        await expectStatus(allPages, 'Submitted');
        await expect(getButton(approverPage, 'Open timetable-signed.pdf, new since the last round')).toBeVisible();
    });

    await test.step('both stages approve the second round', async () => {
        await submitDecision(managerPage, 'Approve');
        await submitDecision(approverPage, 'Approve');

        await expectStatus(allPages, 'Approved');
    });
});
