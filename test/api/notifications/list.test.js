import { randomUUID } from 'node:crypto';
import { notificationPageSchema } from '@countersign/domain/notifications/schemas.js';
import { describe, expect } from 'vitest';
import { sendNotices } from '../../../server/src/notifications/commands.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { listNotifications } from '../../support/notifications.js';
import { createTask } from '../../support/tasks.js';

/** Gives `user` notifications that share one creation time, and returns them newest first. */
async function createNotifications(server, user, count) {
    const notice = { userId: user.id, type: 'status_changed', targetId: randomUUID(), title: 'Title', body: 'Body' };
    await sendNotices(server.context, Array(count).fill(notice));
    return listNotifications(user);
}

async function getUnreadCount(user) {
    return (await user.api.get('/notifications', { limit: 1 })).body.unreadCount;
}

describe('GET /notifications', () => {
    test('lists the newest first, in the documented shape', async ({ organization }) => {
        const firstTask = await createTask(organization);
        const secondTask = await createTask(organization);

        const { body } = await organization.staff.api.get('/notifications');

        expect(notificationPageSchema.parse(body)).toEqual(body);
        expect(body.items.map(({ targetId }) => targetId)).toEqual([secondTask.id, firstTask.id]);
    });

    test("leaves out other users' notifications", async ({ organization }) => {
        await createTask(organization);

        const { body } = await organization.outsider.api.get('/notifications');

        expect(body).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
    });

    test('counts unread notifications beyond the page', async ({ server, organization: { staff } }) => {
        await createNotifications(server, staff, 3);

        expect(await getUnreadCount(staff)).toBe(3);
    });

    test('pages through read and unread notifications of one instant', async ({ server, organization: { staff } }) => {
        const expectedIds = (await createNotifications(server, staff, 5)).map(({ id }) => id);
        await staff.api.patch(`/notifications/${expectedIds[1]}`, { read: true });
        await staff.api.patch(`/notifications/${expectedIds[3]}`, { read: true });

        const { body: firstPage } = await staff.api.get('/notifications', { limit: 3 });
        const { body: lastPage } = await staff.api.get('/notifications', { limit: 3, cursor: firstPage.nextCursor });

        expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
        expect(lastPage.nextCursor).toBeNull();
    });

    test('refuses a malformed cursor', async ({ organization: { staff } }) => {
        const response = await staff.api.get('/notifications', { cursor: '1_2' });

        expect(response).toMatchObject(buildRefusal(422, 'invalid_input'));
    });
});

describe('GET /notifications/:id', () => {
    test('returns the same record as the list', async ({ server, organization: { staff } }) => {
        const [notification] = await createNotifications(server, staff, 1);

        expect((await staff.api.get(`/notifications/${notification.id}`)).body).toEqual(notification);
    });

    test('is 404 for another user, even an admin', async ({ server, organization: { staff, admin } }) => {
        const [{ id }] = await createNotifications(server, staff, 1);

        expect(await admin.api.get(`/notifications/${id}`)).toMatchObject(buildRefusal(404, 'notification_not_found'));
    });
});

describe('PATCH /notifications/:id', () => {
    test('marks one notification as read', async ({ server, organization: { staff } }) => {
        const [notification] = await createNotifications(server, staff, 2);

        const { body } = await staff.api.patch(`/notifications/${notification.id}`, { read: true });

        expect(body).toEqual({ ...notification, read: true });
        expect(await getUnreadCount(staff)).toBe(1);
    });

    test('marks a read notification as unread', async ({ server, organization: { staff } }) => {
        const [{ id }] = await createNotifications(server, staff, 1);
        await staff.api.patch(`/notifications/${id}`, { read: true });

        await staff.api.patch(`/notifications/${id}`, { read: false });

        expect(await getUnreadCount(staff)).toBe(1);
    });

    test("leaves another user's notification unchanged", async ({ server, organization: { staff, admin } }) => {
        const [{ id }] = await createNotifications(server, staff, 1);

        const response = await admin.api.patch(`/notifications/${id}`, { read: true });

        expect(response).toMatchObject(buildRefusal(404, 'notification_not_found'));
        expect(await getUnreadCount(staff)).toBe(1);
    });

    test("emits an event to the user's other devices", async ({ server, organization: { staff } }) => {
        const stream = await staff.api.openStream();
        const [{ id }] = await createNotifications(server, staff, 1);

        await staff.api.patch(`/notifications/${id}`, { read: true });

        const expectedEvent = { name: 'notification', id };
        await expect.poll(() => stream.events).toEqual([expectedEvent, expectedEvent]);
    });
});

describe('POST /notifications/read-all', () => {
    test("marks only the caller's notifications", async ({ server, organization: { staff, colleague } }) => {
        await createNotifications(server, staff, 3);
        await createNotifications(server, colleague, 2);

        const response = await staff.api.post('/notifications/read-all');

        expect(response.status).toBe(204);
        expect(await getUnreadCount(staff)).toBe(0);
        expect(await getUnreadCount(colleague)).toBe(2);
    });

    test("emits an event to the user's other devices", async ({ server, organization: { staff } }) => {
        await createNotifications(server, staff, 3);
        const stream = await staff.api.openStream();

        await staff.api.post('/notifications/read-all');

        await expect.poll(() => stream.events).toContainEqual({ name: 'notification', id: null });
    });
});
