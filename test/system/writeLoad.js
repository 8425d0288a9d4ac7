import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { waitUntil } from '../support/processes.js';
import { buildTaskInput, getTask, PDF_BYTES, sendDecision, sendUpload } from '../support/tasks.js';

const WRITER_COUNT = 6;
const RETRY_DELAY_MS = 50;

/** The writes of one task's life, each with the status that it leads to and the notification count by then. */
const LIFECYCLE = [
    {
        send: (organization) =>
            organization.manager.api.post('/tasks', buildTaskInput(organization, { steps: [{ text: 'Do it' }] })),
        status: 'assigned',
        notificationCount: 1,
    },
    {
        send: ({ staff }, task) => staff.api.post(`/tasks/${task.id}/start`),
        status: 'in_progress',
        notificationCount: 2,
    },
    {
        send: ({ staff }, task) => staff.api.patch(`/steps/${task.steps[0].id}`, { done: true }),
        status: 'in_progress',
        notificationCount: 2,
    },
    { send: ({ staff }, task) => sendUpload(staff, task), status: 'in_progress', notificationCount: 2 },
    {
        send: ({ staff }, task) => staff.api.post(`/tasks/${task.id}/submit`),
        status: 'submitted',
        notificationCount: 3,
    },
    { send: ({ manager }, task) => sendDecision(manager, task, 'approved'), status: 'submitted', notificationCount: 5 },
    {
        send: ({ approver }, task) => sendDecision(approver, task, 'approved'),
        status: 'approved',
        notificationCount: 7,
    },
];

/** Takes tasks through their life on several connections. A task is abandoned at its first failed write. */
export function startWriteLoad(organization) {
    const acknowledgedCounts = new Map();
    const failureStatuses = [];
    let completedCount = 0;
    let isRunning = true;

    async function runLifecycle() {
        let task;
        for (const [index, { send }] of LIFECYCLE.entries()) {
            const { status, body } = await send(organization, task).catch(() => ({ status: 'no response' }));
            if (![200, 201].includes(status)) {
                failureStatuses.push(status);
                return sleep(RETRY_DELAY_MS);
            }
            task = body.stages ? body : task;
            acknowledgedCounts.set(task.id, index + 1);
        }
        completedCount++;
    }

    const writers = Array.from({ length: WRITER_COUNT }, async () => {
        while (isRunning) {
            await runLifecycle();
        }
    });

    function stop() {
        isRunning = false;
        return Promise.all(writers);
    }

    function waitForProgress() {
        const targetCount = completedCount + WRITER_COUNT + 1;
        return waitUntil(() => completedCount >= targetCount, 'more tasks are approved');
    }

    onTestFinished(stop);
    return { acknowledgedCounts, failureStatuses, waitForProgress, stop };
}

/** Asserts that every stored task is exactly at some point of LIFECYCLE, and not before its last acknowledged write. */
export async function expectNoWriteLostOrPartial({ context }, { manager }, { acknowledgedCounts }) {
    const { Task, Notification } = context.models;
    const storedIds = (await Task.findAll({ attributes: ['id'] })).map(({ id }) => id);
    expect(storedIds).toEqual(expect.arrayContaining([...acknowledgedCounts.keys()]));

    for (const id of storedIds) {
        const task = await getTask(manager, { id });
        // Every write but the tick logs one activity entry.
        const appliedCount = task.activity.length + (task.steps[0].done ? 1 : 0);
        const { status, notificationCount } = LIFECYCLE[appliedCount - 1];
        const countEntries = (name) => task.activity.filter(({ action }) => action === name).length;

        expect(appliedCount).toBeGreaterThanOrEqual(acknowledgedCounts.get(id) ?? 0);
        expect(task.status).toBe(status);
        expect(task.stages).toHaveLength(2);
        expect(task.decisions).toHaveLength(countEntries('stage_approved'));
        expect(task.attachments).toHaveLength(countEntries('attachment_added'));
        expect(await Notification.count({ where: { targetId: id } })).toBe(notificationCount);
        for (const attachment of task.attachments) {
            expect((await manager.api.get(`/attachments/${attachment.id}/content`)).body).toEqual(PDF_BYTES);
        }
    }
}
