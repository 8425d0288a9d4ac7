import { describe, expect, onTestFinished, vi } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createEvent } from '../../support/events.js';
import { createTask, sendEdit } from '../../support/tasks.js';

const LINK_REFUSAL = buildRefusal(404, 'calendar_link_not_found');

/** Returns the link's path below /api, because the test server's PUBLIC_URL is not its real address. */
async function createFeedPath(user) {
    const { link } = await requireSuccess(user.api.put('/me/calendar-link'));
    return new URL(link.url).pathname.replace('/api', '');
}

/** The unfolded lines of the feed's entry for `record`, or undefined. */
async function findFeedEntry(server, user, record) {
    const feed = await requireSuccess(server.api.get(await createFeedPath(user)));
    const entries = feed.toString().replaceAll('\r\n ', '').split('BEGIN:VEVENT');
    return entries.find((entry) => entry.includes(`UID:${record.id}`))?.split('\r\n');
}

function formatFeedTime(timestamp) {
    return timestamp.replaceAll(/[-:]|\.\d+/g, '');
}

describe('the link', () => {
    test('does not exist until it is created', async ({ organization: { staff } }) => {
        expect((await staff.api.get('/me/calendar-link')).body).toEqual({ link: null });
    });

    test('stays the same when it is read or created again', async ({ organization: { staff } }) => {
        const { body } = await staff.api.put('/me/calendar-link');

        expect(body.link.url).toMatch(/^http:\/\/countersign\.example\/api\/calendar\/feeds\/.+\.ics$/);
        expect((await staff.api.get('/me/calendar-link')).body).toEqual(body);
        expect((await staff.api.put('/me/calendar-link')).body).toEqual(body);
    });

    test('serves a calendar without sign-in', async ({ server, organization: { staff } }) => {
        const { headers, body } = await server.api.get(await createFeedPath(staff));

        expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
        expect(body.toString()).toMatch(/^BEGIN:VCALENDAR\r\n/);
    });

    test('stays revoked after a new one is created', async ({ server, organization: { staff } }) => {
        const revokedPath = await createFeedPath(staff);

        await staff.api.delete('/me/calendar-link');
        const newPath = await createFeedPath(staff);

        expect(await server.api.get(revokedPath)).toMatchObject(LINK_REFUSAL);
        expect((await server.api.get(newPath)).status).toBe(200);
    });

    test.for(['x', 'A'.repeat(43), 'é'.repeat(43)])(
        'is 404 with the secret %s',
        async (secret, { server, organization }) => {
            const path = await createFeedPath(organization.staff);

            expect(await server.api.get(path.replace(/[^/]+$/, `${secret}.ics`))).toMatchObject(LINK_REFUSAL);
        },
    );

    test('is 404 once its owner is deactivated', async ({ server, organization: { staff, admin } }) => {
        const path = await createFeedPath(staff);

        await requireSuccess(admin.api.patch(`/users/${staff.id}`, { active: false }));

        expect(await server.api.get(path)).toMatchObject(LINK_REFUSAL);
    });

    test('keeps its secret out of the request log', async ({ server, organization: { staff } }) => {
        const logSpy = vi.spyOn(server.context.logger, 'info');
        onTestFinished(() => logSpy.mockRestore());
        const getLogText = () => JSON.stringify(logSpy.mock.calls);
        const path = await createFeedPath(staff);

        await server.api.get(path);

        await expect.poll(getLogText).toContain('/calendar/feeds/');
        expect(getLogText()).not.toContain(path.match(/([^/]+)\.ics$/)[1]);
    });
});

describe('the feed', () => {
    test('holds a deadline with a link to its task', async ({ server, organization }) => {
        const task = await createTask(organization);

        expect(await findFeedEntry(server, organization.staff, task)).toEqual(
            expect.arrayContaining([
                'SUMMARY:Due: Spring exam timetable',
                `DTSTART:${formatFeedTime(task.deadline)}`,
                `URL;VALUE=URI:http://countersign.example/tasks/${task.id}`,
            ]),
        );
    });

    test('holds an event with its times and location', async ({ server, organization }) => {
        const event = await createEvent(organization);

        expect(await findFeedEntry(server, organization.staff, event)).toEqual(
            expect.arrayContaining([
                `DTSTART:${formatFeedTime(event.startsAt)}`,
                `DTEND:${formatFeedTime(event.endsAt)}`,
                'LOCATION:Main hall',
            ]),
        );
    });

    test("escapes users' text", async ({ server, organization }) => {
        const event = await createEvent(organization, { title: 'Совет; 会議, A\\B\nEND:VEVENT' });

        const lines = await findFeedEntry(server, organization.staff, event);

        expect(lines).toContain(String.raw`SUMMARY:Совет\; 会議\, A\\B\nEND:VEVENT`);
    });

    test('raises the sequence of an edited task under the same UID', async ({ server, organization }) => {
        const task = await createTask(organization);

        await requireSuccess(sendEdit(organization.manager, task, { title: 'Autumn exam timetable' }));

        expect(await findFeedEntry(server, organization.staff, task)).toContain('SEQUENCE:2');
    });

    test("leaves out other users' tasks", async ({ server, organization }) => {
        const task = await createTask(organization);

        expect(await findFeedEntry(server, organization.outsider, task)).toBeUndefined();
    });

    test('leaves out cancelled tasks', async ({ server, organization }) => {
        const task = await createTask(organization);

        await requireSuccess(organization.manager.api.post(`/tasks/${task.id}/cancel`));

        expect(await findFeedEntry(server, organization.staff, task)).toBeUndefined();
    });
});
