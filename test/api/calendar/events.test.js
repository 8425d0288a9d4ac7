import { randomUUID } from 'node:crypto';
import { eventSchema } from '@countersign/domain/calendar/schemas.js';
import { describe, expect } from 'vitest';
import { buildRefusal, test } from '../../support/apiTest.js';
import { buildEventInput, createEvent, editEvent } from '../../support/events.js';
import { listNotifications } from '../../support/notifications.js';
import { createTask } from '../../support/tasks.js';

describe('POST /events', () => {
    test('creates an event that everyone can read', async ({ organization }) => {
        const input = buildEventInput(organization);

        const { status, body } = await organization.admin.api.post('/events', input);

        expect(status).toBe(201);
        expect(eventSchema.parse(body)).toMatchObject({ ...input, important: false, createdBy: organization.admin.id });
        expect((await organization.staff.api.get(`/events/${body.id}`)).body).toEqual(body);
    });

    test('takes null for the important flag as false', async ({ organization }) => {
        expect(await createEvent(organization, { important: null })).toMatchObject({ important: false });
    });

    test('accepts a title of two characters', async ({ organization }) => {
        expect(await createEvent(organization, { title: '会議' })).toMatchObject({ title: '会議' });
    });

    test('stores times with an offset as UTC', async ({ organization }) => {
        const times = { startsAt: '2040-03-01T10:00:00+05:00', endsAt: '2040-03-01T07:00:00+01:00' };

        const event = await createEvent(organization, times);

        expect(event).toMatchObject({ startsAt: '2040-03-01T05:00:00.000Z', endsAt: '2040-03-01T06:00:00.000Z' });
    });

    test.for([
        ['title', { title: '  ' }],
        ['title', { title: 'x'.repeat(121) }],
        ['startsAt', { startsAt: '2040-02-30T10:00:00Z' }],
        ['endsAt', { endsAt: undefined }],
        ['endsAt', { startsAt: '2040-03-01T10:00:00Z', endsAt: '2040-03-01T10:00:00Z' }],
        ['location', { location: 'x'.repeat(201) }],
        ['important', { important: 'yes' }],
    ])('names %s as the invalid field (case %#)', async ([field, overrides], { organization }) => {
        const response = await organization.admin.api.post('/events', buildEventInput(organization, overrides));

        expect(response).toMatchObject(buildRefusal(422, 'invalid_input'));
        expect(Object.keys(response.body.error.fields)).toEqual([field]);
    });

    test('creates and announces one event for retries with one key', async ({ organization }) => {
        const input = buildEventInput(organization, { important: true });
        const headers = { 'Idempotency-Key': randomUUID() };
        const sendCreation = () => organization.admin.api.post('/events', input, headers);

        const [first, second] = await Promise.all([sendCreation(), sendCreation()]);

        expect(second.body).toEqual(first.body);
        expect(await listNotifications(organization.staff)).toHaveLength(1);
    });
});

describe('PATCH /events/:id', () => {
    test('changes only the given fields', async ({ organization }) => {
        const event = await createEvent(organization, { important: true });

        const editedEvent = await editEvent(organization, event, { title: 'Senate meeting' });

        expect(editedEvent).toEqual({ ...event, title: 'Senate meeting', version: 2, updatedAt: expect.any(String) });
    });

    test.for([null, ' '])('clears the location with %j', async (location, { organization }) => {
        const event = await createEvent(organization);

        expect((await editEvent(organization, event, { location })).location).toBeNull();
    });

    test('refuses a start that is not before the stored end', async ({ organization }) => {
        const event = await createEvent(organization);

        const response = await organization.admin.api.patch(`/events/${event.id}`, { startsAt: event.endsAt });

        expect(response.body.error.fields).toEqual({ endsAt: 'The end must be after the start.' });
    });

    test('keeps both of two simultaneous edits to different fields', async ({ organization }) => {
        const event = await createEvent(organization);

        await Promise.all([
            editEvent(organization, event, { title: 'Senate meeting' }),
            editEvent(organization, event, { location: 'Room 12' }),
        ]);

        const { body } = await organization.staff.api.get(`/events/${event.id}`);
        expect(body).toMatchObject({ title: 'Senate meeting', location: 'Room 12' });
    });
});

describe('DELETE /events/:id', () => {
    test('removes the event and its notifications', async ({ organization }) => {
        const { admin, staff } = organization;
        const event = await createEvent(organization, { important: true });

        const response = await admin.api.delete(`/events/${event.id}`);

        expect(response.status).toBe(204);
        expect(await staff.api.get(`/events/${event.id}`)).toMatchObject(buildRefusal(404, 'event_not_found'));
        expect(await listNotifications(staff)).toEqual([]);
    });

    test("leaves a task's notifications alone when given the task's id", async ({ organization }) => {
        const task = await createTask(organization);

        const response = await organization.admin.api.delete(`/events/${task.id}`);

        expect(response).toMatchObject(buildRefusal(404, 'event_not_found'));
        expect(await listNotifications(organization.staff)).toHaveLength(1);
    });
});

describe('GET /events', () => {
    test('pages through a date range in order of start', async ({ organization }) => {
        for (const day of ['12', '10', '11', '20']) {
            const times = { startsAt: `2041-05-${day}T08:00:00Z`, endsAt: `2041-05-${day}T09:00:00Z` };
            await createEvent(organization, { title: `Day ${day}`, ...times });
        }
        const query = { from: '2041-05-10', to: '2041-05-12', limit: 2 };

        const { body: firstPage } = await organization.staff.api.get('/events', query);
        const { body: lastPage } = await organization.staff.api.get('/events', {
            ...query,
            cursor: firstPage.nextCursor,
        });

        expect(firstPage.items).toMatchObject([{ title: 'Day 10' }, { title: 'Day 11' }]);
        expect(lastPage).toMatchObject({ items: [{ title: 'Day 12' }], nextCursor: null });
    });

    test('lists every event when no range is given', async ({ organization }) => {
        const event = await createEvent(organization);

        expect((await organization.staff.api.get('/events')).body.items).toContainEqual(event);
    });

    test('refuses a reversed range', async ({ organization }) => {
        const response = await organization.staff.api.get('/events', { from: '2041-05-10', to: '2041-05-01' });

        expect(response).toMatchObject(buildRefusal(422, 'invalid_input'));
    });
});

test.for(['staff', 'manager'])('refuses every write by %s', async (role, { organization }) => {
    const { api } = organization[role];
    const event = await createEvent(organization);
    const refusal = buildRefusal(403, 'admins_only');

    expect(await api.post('/events', buildEventInput(organization))).toMatchObject(refusal);
    expect(await api.patch(`/events/${event.id}`, { title: 'Renamed' })).toMatchObject(refusal);
    expect(await api.delete(`/events/${event.id}`)).toMatchObject(refusal);
});

test("emits each write to everyone's stream", async ({ organization }) => {
    const stream = await organization.outsider.api.openStream();

    const event = await createEvent(organization);
    await editEvent(organization, event, { title: 'Senate meeting' });
    await organization.admin.api.delete(`/events/${event.id}`);

    const listEventNames = () => stream.events.filter(({ id }) => id === event.id).map(({ name }) => name);
    await expect.poll(listEventNames).toEqual(['event', 'event', 'event']);
});
