// Locators and steps for the task detail.
import { PDF_BYTES } from '../../support/tasks.js';
import { getButton } from './pages.js';

/** A card or banner of the task: 'Status', 'Summary', 'Steps', 'Files', 'Approval chain', 'Activity' and others. */
export function getSection(page, name) {
    return page.getByRole('group', { name, exact: true });
}

export async function chooseMenuAction(page, label) {
    await getButton(page, 'More actions').click();
    await getButton(page.getByRole('dialog', { name: 'Task actions' }), label).click();
}

/** Picks `file` (`{ name, mimeType?, buffer? }`, a PDF by default) for upload. */
export async function chooseFile(page, file, { buttonLabel = 'Upload a result', sourceLabel = 'Choose a file' } = {}) {
    const fileChooserPromise = page.waitForEvent('filechooser');
    await getButton(page, buttonLabel).click();
    await getButton(page, sourceLabel).click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles({ mimeType: 'application/pdf', buffer: PDF_BYTES, ...file });
}

/** `label` is 'Approve' or 'Reject'. */
export async function submitDecision(page, label, comment = '') {
    await getButton(page, label).click();
    const dialog = page.getByRole('dialog');
    await dialog.getByRole('textbox').fill(comment);
    await getButton(dialog, label).click();
}
