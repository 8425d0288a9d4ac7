import { randomUUID } from 'node:crypto';
import { MAX_FILE_SIZE_BYTES } from '@countersign/domain/attachments/constants.js';
import { TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { expect } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { buildRefusal } from '../support/apiTest.js';
import { createEvent } from '../support/events.js';
import { listNotifications } from '../support/notifications.js';
import {
    buildTaskInput,
    createApprovedTask,
    createStartedTask,
    createSubmittedTask,
    createTask,
    PDF_BYTES,
    sendDecision,
    sendEdit,
    sendUpload,
} from '../support/tasks.js';
import { describeContract } from './contractTest.js';

describeContract('tasks', (test) => {
    test('the last approval completes a task', async ({ organization }) => {
        const task = await createApprovedTask(organization);

        expect(task).toMatchObject({ status: 'approved', completedAt: expect.any(String) });
    });

    test('staff cannot create a task', async ({ organization }) => {
        const response = await organization.staff.api.post('/tasks', buildTaskInput(organization));

        expect(response).toMatchObject(buildRefusal(403, 'managers_only'));
    });

    test('a task is 404 for an outsider', async ({ organization }) => {
        const task = await createTask(organization);

        expect(await organization.outsider.api.get(`/tasks/${task.id}`)).toMatchObject(buildRefusal(404, 'not_found'));
    });

    test('an unknown step is 404', async ({ organization: { staff } }) => {
        const response = await staff.api.patch(`/steps/${randomUUID()}`, { done: true });

        expect(response).toMatchObject(buildRefusal(404, 'not_found'));
    });

    test('a stale version is 409', async ({ organization }) => {
        const task = await createTask(organization);
        await requireSuccess(sendEdit(organization.manager, task, { title: 'First edit' }));

        const response = await sendEdit(organization.manager, task, { title: 'Second edit' });

        expect(response).toMatchObject(buildRefusal(409, 'stale_version'));
    });

    test('a rejection without a comment is 422 with the field', async ({ organization }) => {
        const task = await createSubmittedTask(organization);

        const response = await sendDecision(organization.manager, task, 'rejected');

        expect(response).toMatchObject({ status: 422, body: { error: { fields: { comment: expect.any(String) } } } });
    });

    test('a repeated idempotency key returns the same task', async ({ organization }) => {
        const headers = { 'Idempotency-Key': randomUUID() };
        const sendCreation = () => organization.manager.api.post('/tasks', buildTaskInput(organization), headers);
        const task = await requireSuccess(sendCreation());

        expect(await sendCreation()).toMatchObject({ status: 201, body: { id: task.id } });
    });

    test('a batch with one refused assignee creates no task', async ({ organization }) => {
        const { manager, staff, outsider } = organization;
        const input = buildTaskInput(organization, { assigneeIds: [staff.id, outsider.id] });

        expect(await manager.api.post('/tasks/batch', input)).toMatchObject({ status: 403 });
        expect(await staff.api.get('/tasks')).toMatchObject({ body: { items: [] } });
    });
});

describeContract('attachments', (test) => {
    test('a download has the uploaded bytes', async ({ organization }) => {
        const { id } = await requireSuccess(sendUpload(organization.staff, await createStartedTask(organization)));

        const { body } = await organization.manager.api.get(`/attachments/${id}/content`);

        expect(body).toEqual(PDF_BYTES);
    });

    test('a PDF has no thumbnail', async ({ organization }) => {
        const { id } = await requireSuccess(sendUpload(organization.staff, await createStartedTask(organization)));

        const response = await organization.staff.api.get(`/attachments/${id}/thumbnail`);

        expect(response).toMatchObject(buildRefusal(404, 'no_thumbnail'));
    });

    test('an oversized file is 413', async ({ organization }) => {
        const bytes = Buffer.concat([PDF_BYTES], MAX_FILE_SIZE_BYTES + 1);

        const response = await sendUpload(organization.staff, await createStartedTask(organization), { bytes });

        expect(response).toMatchObject(buildRefusal(413, 'file_too_large'));
    });

    test('HTML named as a PDF is 422', async ({ organization }) => {
        const bytes = Buffer.from('<html></html>');

        const response = await sendUpload(organization.staff, await createStartedTask(organization), { bytes });

        expect(response).toMatchObject(buildRefusal(422, 'file_type_not_allowed'));
    });

    test('an eleventh file is 422', async ({ organization }) => {
        const task = await createStartedTask(organization);
        for (let index = 0; index < TASK_LIMITS.maxAttachmentCount; index++) {
            await requireSuccess(sendUpload(organization.staff, task));
        }

        expect(await sendUpload(organization.staff, task)).toMatchObject(buildRefusal(422, 'too_many_files'));
    });
});

describeContract('the event stream', (test) => {
    test('tells an assignee of the task and its notification', async ({ organization }) => {
        const stream = await organization.staff.api.openStream();

        const task = await createTask(organization);

        const [notification] = await listNotifications(organization.staff);
        const expectedEvents = [
            { name: 'task', id: task.id },
            { name: 'notification', id: notification.id },
        ];
        await expect.poll(() => stream.events).toEqual(expectedEvents);
    });

    test('tells an outsider of an event but not of a task', async ({ organization }) => {
        const stream = await organization.outsider.api.openStream();

        await createTask(organization);
        const event = await createEvent(organization);

        await expect.poll(() => stream.events).toEqual([{ name: 'event', id: event.id }]);
    });

    test('closes when its user is deactivated', async ({ organization: { admin, staff } }) => {
        const stream = await staff.api.openStream();

        await requireSuccess(admin.api.patch(`/users/${staff.id}`, { active: false }));

        await expect.poll(() => stream.isClosed).toBe(true);
    });
});
