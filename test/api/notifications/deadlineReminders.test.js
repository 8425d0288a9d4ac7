import { TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { describe, expect } from 'vitest';
import { REMINDER_BATCH_SIZE } from '../../../server/src/notifications/deadlineReminders.js';
import { deleteTask } from '../../../server/src/tasks/commands.js';
import { requireSuccess } from '../../support/apiClient.js';
import { test } from '../../support/apiTest.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../support/clock.js';
import { listNotifications } from '../../support/notifications.js';
import { createUser } from '../../support/people.js';
import { createApprovedTask, createSubmittedTask, createTask, sendEdit } from '../../support/tasks.js';

const SWEEP_NAME = 'sendDeadlineReminders';

function createTaskDueIn(organization, durationMs, overrides) {
    return createTask(organization, { deadline: organization.clock.getTimeIn(durationMs), ...overrides });
}

function setLeadHours(user, reminderLeadHours) {
    return requireSuccess(user.api.patch('/me', { reminderLeadHours }));
}

function sweepAfter(server, durationMs) {
    server.clock.advance(durationMs);
    return server.runSweep(SWEEP_NAME);
}

function countReminders(server, user) {
    return server.context.models.Notification.count({ where: { userId: user.id, type: 'deadline_soon' } });
}

/** Runs `write` in a transaction that stays open, and resolves to the function that commits it. */
function startUncommittedWrite({ context }, write) {
    return new Promise((resolve, reject) => {
        const transaction = context.database.runInTransaction(async () => {
            await write();
            await new Promise((endTransaction) => {
                resolve(() => {
                    endTransaction();
                    return transaction;
                });
            });
        });
        transaction.catch(reject);
    });
}

async function countBlockedQueries({ context }) {
    const rows = await context.database.queryRows(
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length;
}

describe('timing', () => {
    test.for([1, 3, 24])('waits for a lead time of %i hours', async (leadHours, { server, organization }) => {
        await setLeadHours(organization.staff, leadHours);
        await createTaskDueIn(organization, leadHours * HOUR_MS + 5 * MINUTE_MS);

        await sweepAfter(server, 0);
        expect(await countReminders(server, organization.staff)).toBe(0);

        await sweepAfter(server, 5 * MINUTE_MS);
        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test("uses each assignee's own lead time", async ({ server, organization }) => {
        const { staff, colleague } = organization;
        await setLeadHours(staff, 1);
        await createTaskDueIn(organization, 2 * HOUR_MS, { assigneeIds: [staff.id, colleague.id] });

        await sweepAfter(server, 0);

        expect(await countReminders(server, staff)).toBe(0);
        expect(await countReminders(server, colleague)).toBe(1);
    });

    test('follows a lead time that changed after the task was created', async ({ server, organization }) => {
        await setLeadHours(organization.staff, 1);
        await createTaskDueIn(organization, 2 * HOUR_MS);
        await sweepAfter(server, 0);

        await setLeadHours(organization.staff, 3);
        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test('follows a postponed deadline', async ({ server, organization }) => {
        const task = await createTaskDueIn(organization, 2 * DAY_MS);
        await requireSuccess(sendEdit(organization.manager, task, { deadline: server.clock.getTimeIn(4 * DAY_MS) }));

        await sweepAfter(server, DAY_MS);
        expect(await countReminders(server, organization.staff)).toBe(0);

        await sweepAfter(server, 2 * DAY_MS);
        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test('a starting server sends a reminder that became due earlier', async ({ server, organization }) => {
        await createTaskDueIn(organization, 30 * HOUR_MS);
        server.clock.advance(20 * HOUR_MS);

        const secondServer = await server.startInstance();

        await expect.poll(() => countReminders(server, organization.staff)).toBe(1);
        await secondServer.stop();
    });

    test('sends none after the deadline', async ({ server, organization }) => {
        await createTaskDueIn(organization, 2 * DAY_MS);

        await sweepAfter(server, 2 * DAY_MS);

        expect(await countReminders(server, organization.staff)).toBe(0);
    });
});

describe('recipients', () => {
    test("the reminder names the task and reaches the assignee's stream", async ({ server, organization }) => {
        const task = await createTaskDueIn(organization, HOUR_MS);
        const stream = await organization.staff.api.openStream();

        await sweepAfter(server, 0);

        const [reminder] = await listNotifications(organization.staff, { type: 'deadline_soon' });
        expect(reminder).toMatchObject({ targetId: task.id, body: expect.stringContaining(task.title) });
        await expect.poll(() => stream.events).toContainEqual({ name: 'notification', id: reminder.id });
    });

    test('the creator and the approvers get none', async ({ server, organization }) => {
        await createTaskDueIn(organization, HOUR_MS);

        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.manager)).toBe(0);
        expect(await countReminders(server, organization.approver)).toBe(0);
    });

    test('an assignee with notifications turned off still gets it in the list', async ({ server, organization }) => {
        await requireSuccess(organization.staff.api.patch('/me', { pushEnabled: false }));
        await createTaskDueIn(organization, HOUR_MS);

        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test('a deactivated assignee gets none', async ({ server, organization }) => {
        await createTaskDueIn(organization, HOUR_MS);
        await requireSuccess(organization.admin.api.patch(`/users/${organization.staff.id}`, { active: false }));

        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.staff)).toBe(0);
    });
});

describe('statuses', () => {
    test('a submitted task gets one', async ({ server, organization }) => {
        await createSubmittedTask(organization, { deadline: server.clock.getTimeIn(HOUR_MS) });

        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test('an approved task gets none', async ({ server, organization }) => {
        await createApprovedTask(organization, { deadline: server.clock.getTimeIn(HOUR_MS) });

        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.staff)).toBe(0);
    });

    test('a cancelled task gets none', async ({ server, organization }) => {
        const task = await createTaskDueIn(organization, HOUR_MS);
        await requireSuccess(organization.manager.api.post(`/tasks/${task.id}/cancel`));

        await sweepAfter(server, 0);

        expect(await countReminders(server, organization.staff)).toBe(0);
    });
});

describe('exactly once', () => {
    test('from two servers that sweep repeatedly', async ({ server, organization }) => {
        const secondServer = await server.startInstance();
        await createTaskDueIn(organization, HOUR_MS);

        await Promise.all(
            [server, secondServer, server, secondServer].map((instance) => instance.runSweep(SWEEP_NAME)),
        );
        await secondServer.stop();

        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test('when the deadline moves after the reminder', async ({ server, organization }) => {
        const task = await createTaskDueIn(organization, HOUR_MS);
        await sweepAfter(server, 0);
        await requireSuccess(sendEdit(organization.manager, task, { deadline: server.clock.getTimeIn(3 * DAY_MS) }));

        await sweepAfter(server, 2 * DAY_MS);

        expect(await countReminders(server, organization.staff)).toBe(1);
    });

    test('when the assignee is removed and added again', async ({ server, organization }) => {
        const { manager, staff, colleague } = organization;
        const task = await createTaskDueIn(organization, HOUR_MS);
        await sweepAfter(server, 0);
        const reassignedTask = await requireSuccess(sendEdit(manager, task, { assigneeIds: [colleague.id] }));
        await requireSuccess(sendEdit(manager, reassignedTask, { assigneeIds: [staff.id] }));

        await sweepAfter(server, 0);

        expect(await countReminders(server, staff)).toBe(1);
    });

    test('when more reminders are due than one batch holds', async ({ server, organization }) => {
        const createAssignee = () => createUser(server, { departmentId: organization.department.id });
        const assignees = await Promise.all(Array.from({ length: TASK_LIMITS.maxAssigneeCount }, createAssignee));
        const assigneeIds = assignees.map(({ id }) => id);
        const taskCount = REMINDER_BATCH_SIZE / assigneeIds.length + 1;
        await Promise.all(
            Array.from({ length: taskCount }, () => createTaskDueIn(organization, HOUR_MS, { assigneeIds })),
        );

        await sweepAfter(server, 0);

        const where = { userId: assigneeIds, type: 'deadline_soon' };
        expect(await server.context.models.Notification.count({ where })).toBe(taskCount * assigneeIds.length);
    });
});

describe('a task that is deleted during the sweep', () => {
    test('gets no reminder if the deletion started first', async ({ server, organization }) => {
        const task = await createTaskDueIn(organization, HOUR_MS);
        const commitDeletion = await startUncommittedWrite(server, () =>
            deleteTask(server.context, { taskId: task.id, actor: organization.manager }),
        );

        await server.runSweep(SWEEP_NAME);
        await commitDeletion();

        expect(await listNotifications(organization.staff)).toEqual([]);
    });

    test('loses its reminder if the sweep started first', async ({ server, organization }) => {
        const task = await createTaskDueIn(organization, HOUR_MS);
        const commitSweep = await startUncommittedWrite(server, () => server.runSweep(SWEEP_NAME));

        const deletion = requireSuccess(organization.manager.api.delete(`/tasks/${task.id}`));
        await expect.poll(() => countBlockedQueries(server)).toBe(1);
        await commitSweep();
        await deletion;

        expect(await listNotifications(organization.staff)).toEqual([]);
    });
});
