import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { listOrphanFiles, listStoredFiles } from '../../support/storage.js';
import { createStartedTask, createSubmittedTask, getTask, sendUpload } from '../../support/tasks.js';

function sendRemoval(user, attachment) {
    return user.api.delete(`/attachments/${attachment.id}`);
}

describe('DELETE /attachments/:id', () => {
    test('removes the record and the stored file', async ({ server, organization }) => {
        const { staff } = organization;
        const task = await createStartedTask(organization);
        const attachment = await requireSuccess(sendUpload(staff, task));

        expect((await sendRemoval(staff, attachment)).status).toBe(204);

        expect((await getTask(staff, task)).attachments).toEqual([]);
        await expect.poll(() => listStoredFiles(server)).not.toContain(attachment.storageKey);
    });

    test('lets a full task take another file', async ({ organization }) => {
        const { staff } = organization;
        const task = await createStartedTask(organization);
        const responses = await Promise.all(Array.from({ length: 10 }, () => sendUpload(staff, task)));

        await requireSuccess(sendRemoval(staff, responses[0].body));

        expect((await sendUpload(staff, task)).status).toBe(201);
    });

    test('refuses a result that is under review', async ({ organization }) => {
        const { attachments } = await createSubmittedTask(organization);

        expect(await sendRemoval(organization.staff, attachments[0])).toMatchObject(
            buildRefusal(409, 'task_submitted'),
        );
    });

    test('refuses a reference of a cancelled task', async ({ organization }) => {
        const { manager } = organization;
        const task = await createStartedTask(organization);
        const reference = await requireSuccess(sendUpload(manager, task, { kind: 'reference' }));
        await requireSuccess(manager.api.post(`/tasks/${task.id}/cancel`));

        expect(await sendRemoval(manager, reference)).toMatchObject(buildRefusal(409, 'task_cancelled'));
    });

    test.for([
        ['manager', 'result', 'staff', 403],
        ['staff', 'reference', 'manager', 403],
        ['outsider', 'result', 'staff', 404],
    ])('does not let the %s remove a %s', async ([userName, kind, uploaderName, expectedStatus], { organization }) => {
        const task = await createStartedTask(organization);
        const attachment = await requireSuccess(sendUpload(organization[uploaderName], task, { kind }));

        expect((await sendRemoval(organization[userName], attachment)).status).toBe(expectedStatus);
    });
});

test('deleting a task deletes its stored files', async ({ server, organization }) => {
    const { manager, staff } = organization;
    const task = await createStartedTask(organization);
    await requireSuccess(sendUpload(staff, task));
    await requireSuccess(sendUpload(manager, task, { kind: 'reference' }));

    await requireSuccess(manager.api.delete(`/tasks/${task.id}`));

    await expect.poll(() => listOrphanFiles(server)).toEqual([]);
});
