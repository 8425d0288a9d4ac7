import { calendarSchema } from '@countersign/domain/calendar/schemas.js';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { buildRefusal, test } from '../../support/apiTest.js';
import { createEvent } from '../../support/events.js';
import { createTask, sendEdit } from '../../support/tasks.js';

// The organization is in Europe/Berlin, which is one hour ahead of UTC on this date.
const DATE = '2140-02-05';
const DEADLINE = '2140-02-05T16:00:00.000Z';

function getCalendar(user, from = DATE, to = from) {
    return requireSuccess(user.api.get('/calendar', { from, to }));
}

async function listTaskIds(user) {
    return (await getCalendar(user)).tasks.map(({ id }) => id);
}

describe('deadlines', () => {
    test.for(['staff', 'manager', 'approver'])('appear once for the %s', async (name, { organization }) => {
        const task = await createTask(organization, { deadline: DEADLINE });

        expect(await listTaskIds(organization[name])).toEqual([task.id]);
    });

    test('appear for a creator who is not an approver', async ({ organization }) => {
        const task = await createTask(organization, { deadline: DEADLINE, approverIds: [organization.approver.id] });

        expect(await listTaskIds(organization.manager)).toEqual([task.id]);
    });

    test.for(['colleague', 'deputy', 'admin'])('are absent for an uninvolved %s', async (name, { organization }) => {
        await createTask(organization, { deadline: DEADLINE });

        expect(await listTaskIds(organization[name])).toEqual([]);
    });

    test("leave a removed assignee's calendar", async ({ organization }) => {
        const task = await createTask(organization, { deadline: DEADLINE });

        await requireSuccess(sendEdit(organization.manager, task, { assigneeIds: [organization.colleague.id] }));

        expect(await listTaskIds(organization.staff)).toEqual([]);
    });

    test.for(['open', 'cancelled'])(
        "of %s tasks follow the organization's midnight",
        async (state, { organization }) => {
            const deadlinesInside = ['2140-02-04T23:00:00.000Z', '2140-02-05T22:59:59.999Z'];
            const deadlinesOutside = ['2140-02-04T22:59:59.999Z', '2140-02-05T23:00:00.000Z'];
            for (const deadline of [...deadlinesInside, ...deadlinesOutside]) {
                const task = await createTask(organization, { deadline, approverIds: [organization.approver.id] });
                if (state === 'cancelled') {
                    await requireSuccess(organization.manager.api.post(`/tasks/${task.id}/cancel`));
                }
            }

            for (const user of [organization.staff, organization.manager, organization.approver]) {
                expect((await getCalendar(user)).tasks.map(({ deadline }) => deadline)).toEqual(deadlinesInside);
            }
        },
    );
});

describe('events', () => {
    test('appear on a day in the middle of their span', async ({ organization }) => {
        const event = await createEvent(organization, {
            startsAt: '2141-02-01T08:00:00Z',
            endsAt: '2141-02-09T08:00:00Z',
        });

        expect((await getCalendar(organization.outsider, '2141-02-05')).events).toEqual([event]);
    });

    test('are absent from the day at whose first instant they end', async ({ organization }) => {
        await createEvent(organization, { startsAt: '2142-02-04T19:00:00Z', endsAt: '2142-02-04T23:00:00Z' });

        expect((await getCalendar(organization.staff, '2142-02-05')).events).toEqual([]);
    });
});

test('the response has the documented shape', async ({ organization }) => {
    await createTask(organization, { deadline: DEADLINE });
    await createEvent(organization, { startsAt: '2140-02-05T09:00:00Z', endsAt: DEADLINE });

    const calendar = await getCalendar(organization.staff);

    expect(calendarSchema.parse(calendar)).toEqual(calendar);
    expect(calendar).toMatchObject({ tasks: [{ status: 'assigned' }], events: [{ title: 'Faculty council' }] });
});

test.for([
    ['missing', {}],
    ['reversed', { from: '2140-02-05', to: '2140-02-04' }],
    ['impossible', { from: '2141-02-29', to: '2141-03-01' }],
    ['longer than 366 days', { from: '2141-01-01', to: '2142-01-02' }],
])('a range that is %s is refused', async ([, query], { organization }) => {
    expect(await organization.staff.api.get('/calendar', query)).toMatchObject(buildRefusal(422, 'invalid_input'));
});
