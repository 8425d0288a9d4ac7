// Task set-up over the API. `organization` is the result of `createOrganization`.
import { requireSuccess } from './apiClient.js';
import { DAY_MS } from './clock.js';
import { listNotifications } from './notifications.js';

export const PDF_BYTES = Buffer.from(
    '%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n',
);

/** Two steps for `staff`, due in three days, approved by `manager` and then `approver`. */
export function buildTaskInput({ clock, staff, manager, approver }, overrides) {
    return {
        title: 'Spring exam timetable',
        deadline: clock.getTimeIn(3 * DAY_MS),
        assigneeIds: [staff.id],
        steps: [{ text: 'Collect room availability' }, { text: 'Get the cover sheet signed' }],
        approverIds: [manager.id, approver.id],
        ...overrides,
    };
}

export function createTask(organization, overrides) {
    return requireSuccess(organization.manager.api.post('/tasks', buildTaskInput(organization, overrides)));
}

export function getTask(user, task) {
    return requireSuccess(user.api.get(`/tasks/${task.id}`));
}

export function sendEdit(user, task, fields) {
    return user.api.patch(`/tasks/${task.id}`, { version: task.version, ...fields });
}

export function sendUpload(user, task, { kind = 'result', fileName = 'result.pdf', bytes = PDF_BYTES, headers } = {}) {
    const form = new FormData();
    form.append('kind', kind);
    form.append('file', new Blob([bytes]), fileName);
    return user.api.post(`/tasks/${task.id}/attachments`, form, headers);
}

/** Decides the current stage of `task`, with the version that `task` has. */
export function sendDecision(user, task, decision, comment) {
    const stage = task.stages[task.currentStage - 1];
    return user.api.post(`/stages/${stage.id}/decision`, { decision, comment, version: task.version });
}

export function startTask(assignee, task) {
    return requireSuccess(assignee.api.post(`/tasks/${task.id}/start`));
}

/** Starts the task, ticks every step, uploads a result and submits. */
export async function completeWork(assignee, task) {
    const { steps } = await startTask(assignee, task);
    for (const step of steps) {
        await requireSuccess(assignee.api.patch(`/steps/${step.id}`, { done: true }));
    }
    await requireSuccess(sendUpload(assignee, task));
    return requireSuccess(assignee.api.post(`/tasks/${task.id}/submit`));
}

export function approveStage(approver, task, comment) {
    return requireSuccess(sendDecision(approver, task, 'approved', comment));
}

export function rejectStage(approver, task, comment = 'Need signature') {
    return requireSuccess(sendDecision(approver, task, 'rejected', comment));
}

export async function createStartedTask(organization, overrides) {
    return startTask(organization.staff, await createTask(organization, overrides));
}

export async function createSubmittedTask(organization, overrides) {
    return completeWork(organization.staff, await createTask(organization, overrides));
}

export async function createApprovedTask(organization, overrides) {
    const task = await approveStage(organization.manager, await createSubmittedTask(organization, overrides));
    return approveStage(organization.approver, task);
}

export async function listTaskIds(user, query) {
    const { items } = await requireSuccess(user.api.get('/tasks', query));
    return items.map(({ id }) => id);
}

/** The user's notifications about `task`, newest first. */
export function listNotices(user, task) {
    return listNotifications(user, { targetId: task.id });
}

export async function listNoticeTitles(user, task) {
    return (await listNotices(user, task)).map(({ title }) => title);
}
