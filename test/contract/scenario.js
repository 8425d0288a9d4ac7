// One history that uses every kind of write. It reaches the same state, at the same times, on either server.
import { requireSuccess } from '../support/apiClient.js';
import { DAY_MS, HOUR_MS } from '../support/clock.js';
import { createEvent, editEvent } from '../support/events.js';
import { listNotifications } from '../support/notifications.js';
import {
    approveStage,
    buildTaskInput,
    completeWork,
    createStartedTask,
    createTask,
    rejectStage,
    sendEdit,
    sendUpload,
} from '../support/tasks.js';

export const SCENARIO_RANGE = { from: '2030-01-01', to: '2030-01-31' };
const START_TIME = '2030-01-05T08:00:00.000Z';
const WRITE_METHODS = ['post', 'put', 'patch', 'delete'];

export function createFrozenClock() {
    let timeMs = Date.parse(START_TIME);
    const getTimeIn = (durationMs) => new Date(timeMs + durationMs).toISOString();
    return { getNow: () => getTimeIn(0), getTimeIn, advance: (durationMs) => (timeMs += durationMs) };
}

/** Makes each write of `user` happen an hour after the previous one, so that no order depends on generated ids. */
export function advanceClockOnWrite(user, clock) {
    const wrapMethod =
        (method) =>
        (...parameters) => {
            clock.advance(HOUR_MS);
            return user.api[method](...parameters);
        };
    const writeMethods = Object.fromEntries(WRITE_METHODS.map((method) => [method, wrapMethod(method)]));
    return { ...user, api: { ...user.api, ...writeMethods } };
}

async function submitNewTask(organization, overrides) {
    return completeWork(organization.staff, await createTask(organization, overrides));
}

async function createClosedTasks(organization) {
    const { clock, manager, approver, staff, colleague } = organization;
    const approveTask = async (task) => approveStage(approver, await approveStage(manager, task, 'Looks right.'));

    await approveTask(await submitNewTask(organization, { title: 'Shared', assigneeIds: [staff.id, colleague.id] }));
    await approveTask(await submitNewTask(organization, { title: 'Late', deadline: clock.getTimeIn(7 * HOUR_MS) }));
    const rejectedTask = await rejectStage(manager, await submitNewTask(organization, { title: 'Reworked' }));
    const reworkedTask = await approveTask(await completeWork(staff, rejectedTask));

    const cancelledTask = await createTask(organization, { title: 'Cancelled' });
    await requireSuccess(manager.api.post(`/tasks/${cancelledTask.id}/cancel`));
    const deletedTask = await createTask(organization, { title: 'Deleted' });
    await requireSuccess(manager.api.delete(`/tasks/${deletedTask.id}`));
    return { reworkedTask };
}

async function createExtendedTask(organization) {
    const { clock, manager, staff } = organization;
    const task = await createStartedTask(organization);
    const path = `/tasks/${task.id}`;
    await requireSuccess(sendEdit(manager, task, { title: 'Extended', priority: 'high' }));
    const attachment = await requireSuccess(sendUpload(staff, task));
    await requireSuccess(staff.api.delete(`/attachments/${attachment.id}`));
    await requireSuccess(staff.api.post(`${path}/comments`, { text: 'Which template?' }));
    const request = { deadline: clock.getTimeIn(9 * DAY_MS), reason: 'Waiting for figures.' };
    const { extensionRequest } = await requireSuccess(staff.api.post(`${path}/extension`, request));
    const decision = { requestId: extensionRequest.id, decision: 'granted' };
    return requireSuccess(manager.api.post(`${path}/extension/decision`, decision));
}

async function createOpenTasks(organization) {
    const { clock, admin, manager, colleague } = organization;
    await createTask(organization, { title: 'Overdue', deadline: clock.getTimeIn(2 * HOUR_MS) });
    await rejectStage(manager, await submitNewTask(organization, { title: 'Rejected' }));
    await submitNewTask(organization, { title: 'Submitted' });
    const batchInput = buildTaskInput(organization, { title: 'No department', assigneeIds: [admin.id] });
    await requireSuccess(admin.api.post('/tasks/batch', batchInput));
    return {
        extendedTask: await createExtendedTask(organization),
        coveredTask: await approveStage(manager, await submitNewTask(organization, { title: 'Covered' })),
        flaggedTask: await createTask(organization, { title: 'Flagged', assigneeIds: [colleague.id] }),
    };
}

async function changePeople({ admin, manager, staff, colleague, approver, deputy, department }) {
    await requireSuccess(manager.api.put('/me/cover', { deputyId: admin.id, ...SCENARIO_RANGE }));
    await requireSuccess(manager.api.delete('/me/cover'));
    await requireSuccess(approver.api.put('/me/cover', { deputyId: deputy.id, ...SCENARIO_RANGE }));
    await requireSuccess(staff.api.patch('/me', { reminderLeadHours: 3 }));
    await requireSuccess(admin.api.patch(`/users/${colleague.id}`, { active: false }));
    await requireSuccess(admin.api.patch(`/departments/${department.id}`, { headUserId: manager.id }));
    await requireSuccess(admin.api.post('/departments', { name: 'Library' }));
    const deletedDepartment = await requireSuccess(admin.api.post('/departments', { name: 'Archive' }));
    await requireSuccess(admin.api.delete(`/departments/${deletedDepartment.id}`));
}

async function createEvents(organization) {
    const deletedEvent = await createEvent(organization, { important: true });
    await requireSuccess(organization.admin.api.delete(`/events/${deletedEvent.id}`));
    return { event: await editEvent(organization, await createEvent(organization), { important: true }) };
}

async function markNotificationsRead({ manager, staff }) {
    const [notification] = await listNotifications(staff);
    await requireSuccess(staff.api.patch(`/notifications/${notification.id}`, { read: true }));
    await requireSuccess(manager.api.post('/notifications/read-all'));
    return { notification };
}

/** Returns the records that tests read by id. */
export async function runScenario(organization) {
    const tasks = { ...(await createClosedTasks(organization)), ...(await createOpenTasks(organization)) };
    await changePeople(organization);
    return { ...tasks, ...(await createEvents(organization)), ...(await markNotificationsRead(organization)) };
}
