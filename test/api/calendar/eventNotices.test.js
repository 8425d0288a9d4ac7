import { describe, expect } from 'vitest';
import { test } from '../../support/apiTest.js';
import { DAY_MS, HOUR_MS } from '../../support/clock.js';
import { buildEventTimes, createEvent, editEvent } from '../../support/events.js';
import { listNotifications } from '../../support/notifications.js';
import { createUser } from '../../support/people.js';

const ANNOUNCEMENT = 'Important event';
const REMINDER = 'Event coming up';

function createImportantEvent(organization, startDelayMs = 3 * DAY_MS) {
    return createEvent(organization, { important: true, ...buildEventTimes(organization.clock, startDelayMs) });
}

async function listNoticeTitles(user, event) {
    const notifications = await listNotifications(user, { targetId: event.id });
    return notifications.map(({ title }) => title).reverse();
}

function sweepAfter(server, durationMs) {
    server.clock.advance(durationMs);
    return server.runSweep('sendEventReminders');
}

describe('the announcement', () => {
    test("gives the title, the time in the organization's zone and the location", async ({ organization }) => {
        const times = { startsAt: '2150-07-01T08:00:00Z', endsAt: '2150-07-01T09:00:00Z' };

        const event = await createEvent(organization, { important: true, ...times });

        expect(await listNotifications(organization.outsider)).toMatchObject([
            { type: 'event', targetId: event.id, body: 'Faculty council · Wed 1 Jul, 10:00, Main hall', read: false },
        ]);
    });

    test("reaches a recipient's stream with their own notification id", async ({ organization }) => {
        const stream = await organization.staff.api.openStream();

        await createImportantEvent(organization);

        const [{ id }] = await listNotifications(organization.staff);
        const listNotificationEvents = () => stream.events.filter(({ name }) => name === 'notification');
        await expect.poll(listNotificationEvents).toEqual([{ name: 'notification', id }]);
    });

    test('shows the new location after an edit', async ({ organization }) => {
        const event = await createImportantEvent(organization);

        await editEvent(organization, event, { location: 'Room 12' });

        expect(await listNotifications(organization.staff)).toMatchObject([
            { body: expect.stringMatching(/Room 12$/) },
        ]);
    });

    test('skips the admin who created the event', async ({ organization }) => {
        const event = await createImportantEvent(organization);

        expect(await listNoticeTitles(organization.admin, event)).toEqual([]);
    });

    test.for([
        ['deactivated', { active: false }],
        ['without a profile', { role: null }],
    ])('skips a user who is %s', async ([, attributes], { server, organization }) => {
        const user = await createUser(server, { departmentId: organization.department.id, ...attributes });

        await createImportantEvent(organization);

        expect(await server.context.models.Notification.count({ where: { userId: user.id } })).toBe(0);
    });

    test('goes out once when simultaneous edits mark the event important', async ({ organization }) => {
        const event = await createEvent(organization);

        await Promise.all([1, 2, 3].map(() => editEvent(organization, event, { important: true })));

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT]);
    });
});

describe('the reminder', () => {
    test('waits until 24 hours before the start', async ({ server, organization }) => {
        const event = await createImportantEvent(organization, 30 * HOUR_MS);

        await sweepAfter(server, 5 * HOUR_MS);
        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT]);

        await sweepAfter(server, HOUR_MS);
        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT, REMINDER]);
    });

    test('reaches the creator too', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);

        await sweepAfter(server, 2 * DAY_MS);

        expect(await listNoticeTitles(organization.admin, event)).toEqual([REMINDER]);
    });

    test('goes out once from two servers that sweep repeatedly', async ({ server, organization }) => {
        const secondServer = await server.startInstance();
        const event = await createImportantEvent(organization);
        server.clock.advance(2 * DAY_MS);

        const instances = [server, secondServer, server, secondServer];
        await Promise.all(instances.map((instance) => instance.runSweep('sendEventReminders')));
        await secondServer.stop();

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT, REMINDER]);
    });

    test('is skipped for an event created inside the 24 hours', async ({ server, organization }) => {
        const event = await createImportantEvent(organization, 23 * HOUR_MS);

        await sweepAfter(server, HOUR_MS);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT]);
    });

    test('follows a start that moves earlier', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);
        await editEvent(organization, event, buildEventTimes(server.clock, 5 * HOUR_MS));

        await sweepAfter(server, 0);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT, REMINDER]);
    });

    test('is not sent for the old start of a postponed event', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);
        await editEvent(organization, event, buildEventTimes(server.clock, 10 * DAY_MS));

        await sweepAfter(server, 2 * DAY_MS);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT]);
    });

    test('is sent for the new start of an event postponed after its reminder', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);
        await sweepAfter(server, 2 * DAY_MS);
        await editEvent(organization, event, buildEventTimes(server.clock, 7 * DAY_MS));

        await sweepAfter(server, 6 * DAY_MS);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT, REMINDER, REMINDER]);
    });

    test('is not repeated by an edit inside the 24 hours', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);
        await sweepAfter(server, 2 * DAY_MS);
        await editEvent(organization, event, { important: true, ...buildEventTimes(server.clock, 20 * HOUR_MS) });

        await sweepAfter(server, HOUR_MS);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT, REMINDER]);
    });

    test('is dropped when the event is no longer important', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);
        await editEvent(organization, event, { important: false });

        await sweepAfter(server, 2 * DAY_MS);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT]);
    });

    test('is dropped when no sweep ran before the start', async ({ server, organization }) => {
        const event = await createImportantEvent(organization);

        await sweepAfter(server, 3 * DAY_MS + HOUR_MS);

        expect(await listNoticeTitles(organization.staff, event)).toEqual([ANNOUNCEMENT]);
    });
});

test('an ordinary event notifies nobody', async ({ server, organization }) => {
    const event = await createEvent(organization);

    await sweepAfter(server, 2 * DAY_MS);

    expect(await listNoticeTitles(organization.staff, event)).toEqual([]);
});
