import { MAX_FILE_SIZE_BYTES } from '@countersign/domain/attachments/constants.js';
import { attachmentResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { listOrphanFiles } from '../../support/storage.js';
import {
    createApprovedTask,
    createStartedTask,
    createSubmittedTask,
    createTask,
    getTask,
    PDF_BYTES,
    sendUpload,
} from '../../support/tasks.js';

function buildPdf(sizeBytes) {
    return Buffer.concat([PDF_BYTES], sizeBytes);
}

/** `parts` are the arguments of `FormData.append`, in the order in which they are sent. */
function sendForm(user, task, parts) {
    const form = new FormData();
    parts.forEach((part) => form.append(...part));
    return user.api.post(`/tasks/${task.id}/attachments`, form);
}

function sendConcurrently(count, send) {
    return Promise.all(Array.from({ length: count }, send));
}

const KIND_PART = ['kind', 'result'];
const FILE_PART = ['file', new Blob([PDF_BYTES]), 'result.pdf'];

describe('POST /tasks/:id/attachments', () => {
    test('answers 201 with the record that the task then holds', async ({ organization }) => {
        const { staff } = organization;
        const task = await createStartedTask(organization);

        const { status, body } = await sendUpload(staff, task);

        expect(status).toBe(201);
        expect(attachmentResponseSchema.strict().parse(body)).toMatchObject({
            taskId: task.id,
            uploaderId: staff.id,
            fileName: 'result.pdf',
            mimeType: 'application/pdf',
            sizeBytes: PDF_BYTES.length,
            kind: 'result',
        });
        expect((await getTask(staff, task)).attachments).toEqual([body]);
    });

    test('leaves the version unchanged', async ({ organization }) => {
        const task = await createStartedTask(organization);

        await requireSuccess(sendUpload(organization.staff, task));

        expect((await getTask(organization.staff, task)).version).toBe(task.version);
    });

    test('accepts the file before the kind', async ({ organization }) => {
        const task = await createStartedTask(organization);

        expect((await sendForm(organization.staff, task, [FILE_PART, KIND_PART])).status).toBe(201);
    });

    test('accepts exactly 20 × 1024 × 1024 bytes', async ({ organization }) => {
        const task = await createStartedTask(organization);

        const response = await sendUpload(organization.staff, task, { bytes: buildPdf(20 * 1024 * 1024) });

        expect(response).toMatchObject({ status: 201, body: { sizeBytes: 20_971_520 } });
    });

    const buildFilePart = (content) => ['file', new Blob([content]), 'result.pdf'];
    test.for([
        ['one byte too many', [KIND_PART, buildFilePart(buildPdf(MAX_FILE_SIZE_BYTES + 1))], 413, 'file_too_large'],
        ['25 MB', [KIND_PART, buildFilePart(buildPdf(25 * 1024 * 1024))], 413, 'file_too_large'],
        ['an empty file', [KIND_PART, buildFilePart('')], 422, 'file_empty'],
        ['a disallowed type', [KIND_PART, buildFilePart('<html></html>')], 422, 'file_type_not_allowed'],
        ['no file', [KIND_PART], 422, 'file_missing'],
        ['two files', [KIND_PART, FILE_PART, FILE_PART], 422, 'file_missing'],
        ['a file in another field', [KIND_PART, ['photo', ...FILE_PART.slice(1)]], 422, 'file_missing'],
        ['no kind', [FILE_PART], 422, 'invalid_input'],
        ['an unknown kind', [FILE_PART, ['kind', 'draft']], 422, 'invalid_input'],
        ['two kinds', [KIND_PART, FILE_PART, ['kind', 'reference']], 422, 'invalid_input'],
        ['a forbidden kind after the file', [FILE_PART, ['kind', 'reference']], 403, 'not_creator'],
    ])('refuses %s, leaving no record and no file', async ([, parts, status, code], { server, organization }) => {
        const task = await createStartedTask(organization);

        const response = await sendForm(organization.staff, task, parts);

        expect(response).toMatchObject(buildRefusal(status, code));
        expect((await getTask(organization.staff, task)).attachments).toEqual([]);
        expect(await listOrphanFiles(server)).toEqual([]);
    });
});

describe('who may upload', () => {
    test.for([
        ['a result before the start', 'staff', 'result', createTask, 409, 'task_not_started'],
        ['a result under review', 'staff', 'result', createSubmittedTask, 409, 'task_submitted'],
        ['a result from the creator', 'manager', 'result', createStartedTask, 403, 'not_assignee'],
        ['a reference from an assignee', 'staff', 'reference', createStartedTask, 403, 'not_creator'],
        ['a reference from an approver', 'approver', 'reference', createStartedTask, 403, 'not_creator'],
        ['a reference after approval', 'manager', 'reference', createApprovedTask, 409, 'task_approved'],
        ['a result from an outsider', 'outsider', 'result', createStartedTask, 404, 'not_found'],
    ])('refuses %s', async ([, userName, kind, createFixture, status, code], { organization }) => {
        const task = await createFixture(organization);

        expect(await sendUpload(organization[userName], task, { kind })).toMatchObject(buildRefusal(status, code));
    });

    test('accepts a reference from the creator while the task is under review', async ({ organization }) => {
        const task = await createSubmittedTask(organization);

        const response = await sendUpload(organization.manager, task, { kind: 'reference' });

        expect(response).toMatchObject({ status: 201, body: { kind: 'reference' } });
    });
});

describe('the limit of ten files', () => {
    test('30 simultaneous uploads store exactly ten files', async ({ server, organization }) => {
        const task = await createStartedTask(organization);

        const responses = await sendConcurrently(30, () => sendUpload(organization.staff, task));

        expect(responses.filter(({ status }) => status === 201)).toHaveLength(10);
        expect(responses.filter(({ body }) => body.error?.code === 'too_many_files')).toHaveLength(20);
        expect((await getTask(organization.staff, task)).attachments).toHaveLength(10);
        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('counts results and references together', async ({ organization }) => {
        const task = await createStartedTask(organization);
        await sendConcurrently(10, () => sendUpload(organization.manager, task, { kind: 'reference' }));

        expect(await sendUpload(organization.staff, task)).toMatchObject(buildRefusal(422, 'too_many_files'));
    });
});

describe('Idempotency-Key', () => {
    const options = { headers: { 'Idempotency-Key': 'upload-1' } };

    test('a retry returns the record of the first attempt', async ({ organization }) => {
        const task = await createStartedTask(organization);
        const attachment = await requireSuccess(sendUpload(organization.staff, task, options));

        const response = await sendUpload(organization.staff, task, options);

        expect(response).toMatchObject({ status: 201, body: attachment });
        expect((await getTask(organization.staff, task)).attachments).toEqual([attachment]);
    });

    test('a retry of the tenth file is not refused as an eleventh', async ({ organization }) => {
        const task = await createStartedTask(organization);
        await sendConcurrently(9, () => sendUpload(organization.staff, task));
        await requireSuccess(sendUpload(organization.staff, task, options));

        expect((await sendUpload(organization.staff, task, options)).status).toBe(201);
    });

    test('simultaneous attempts store one file', async ({ server, organization }) => {
        const task = await createStartedTask(organization);

        const responses = await sendConcurrently(8, () => sendUpload(organization.staff, task, options));

        const { attachments } = await getTask(organization.staff, task);
        expect(attachments).toHaveLength(1);
        expect(responses.map(({ body }) => body)).toEqual(Array(8).fill(attachments[0]));
        expect(await listOrphanFiles(server)).toEqual([]);
    });

    test('the same key on another task is a new upload', async ({ organization }) => {
        const firstTask = await createStartedTask(organization);
        const secondTask = await createStartedTask(organization);

        await requireSuccess(sendUpload(organization.staff, firstTask, options));
        await requireSuccess(sendUpload(organization.staff, secondTask, options));

        expect((await getTask(organization.staff, firstTask)).attachments).toHaveLength(1);
        expect((await getTask(organization.staff, secondTask)).attachments).toHaveLength(1);
    });
});
