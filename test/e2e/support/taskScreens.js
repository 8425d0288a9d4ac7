// Locators and steps for the task list and the task form.
import { pickDate } from './datePicker.js';

/** The list row of the task named `title`. */
export function getTaskCard(page, title) {
    return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getTitleField(page) {
    return page.getByRole('textbox', { name: 'Title' });
}

export function getSaveButton(page) {
    return page.getByRole('button', { name: 'Save', exact: true });
}

async function addAssignees(page, users) {
    await page.getByRole('button', { name: 'Add assignees' }).click();
    for (const { fullName } of users) {
        await page.getByRole('checkbox', { name: fullName }).click();
    }
    await page.getByRole('button', { name: 'Done' }).click();
}

export async function addSteps(page, stepTexts) {
    for (const text of stepTexts) {
        await page.getByRole('button', { name: 'Add step' }).click();
        await page.getByRole('group', { name: 'Steps' }).getByRole('textbox').last().fill(text);
    }
}

async function addApprovers(page, users) {
    for (const { fullName } of users) {
        await page.getByRole('button', { name: 'Add approver' }).click();
        await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
    }
}

/** Fills the open form for a new task. `date` is the deadline's day as yyyy-MM-dd. */
export async function fillTaskForm(page, { title, date, assignees, stepTexts = [], approvers }) {
    await getTitleField(page).fill(title);
    await pickDate(page, 'Deadline', date, '17:00');
    await addAssignees(page, assignees);
    await addSteps(page, stepTexts);
    await addApprovers(page, approvers);
}
