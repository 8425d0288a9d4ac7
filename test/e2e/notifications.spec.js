import { DEFAULT_PAGE_SIZE } from '@countersign/domain/schemas.js';
import { requireSuccess } from '../support/apiClient.js';
import { listNotifications } from '../support/notifications.js';
import { createTask, sendEdit } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';

async function createTasks(organization, taskCount) {
    for (let number = 1; number <= taskCount; number++) {
        await createTask(organization, { title: `Report ${number}` });
    }
}

function getNotificationCard(page, taskTitle) {
    return page.getByRole('button', { name: `New task for you, ${taskTitle} ·` });
}

test('a notification arrives live, opens its task and becomes read', async ({ organization, openApp }) => {
    const page = await openApp(organization.staff);
    const task = await createTask(organization);

    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await getNotificationCard(page, task.title).click();

    await expect(page.getByRole('heading', { name: task.title })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('You are up to date')).toBeVisible();
});

test('one notification is marked read without opening it', async ({ organization, openApp }) => {
    await createTasks(organization, 3);
    const page = await openApp(organization.staff, { path: '/notifications' });

    await page.getByRole('button', { name: 'Mark as read' }).first().click();

    await expect(page.getByText('2 unread')).toBeVisible();
});

test('all notifications are marked read at once', async ({ organization, openApp }) => {
    await createTasks(organization, 3);
    const page = await openApp(organization.staff, { path: '/notifications' });

    await page.getByRole('button', { name: 'Mark all as read' }).click();

    await expect.poll(() => listNotifications(organization.staff, { read: false })).toEqual([]);
    await expect(page.getByText('You are up to date')).toBeVisible();
});

test('scrolling loads the next page', async ({ organization, openApp }) => {
    const taskCount = DEFAULT_PAGE_SIZE + 1;
    await createTasks(organization, taskCount);
    const page = await openApp(organization.staff, { path: '/notifications' });
    await getNotificationCard(page, `Report ${taskCount}`).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 10_000);
        await expect(getNotificationCard(page, 'Report 1')).toBeInViewport({ timeout: 1000 });
    }).toPass();
});

test('a notification of a task that is no longer visible says so', async ({ organization, openApp }) => {
    const task = await createTask(organization);
    await requireSuccess(sendEdit(organization.manager, task, { assigneeIds: [organization.colleague.id] }));
    const page = await openApp(organization.staff, { path: '/notifications' });

    await getNotificationCard(page, task.title).click();

    await expect(page.getByText('This task is no longer here')).toBeVisible();
});
