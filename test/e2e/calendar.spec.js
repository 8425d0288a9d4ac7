import { requireSuccess } from '../support/apiClient.js';
import { createEvent } from '../support/events.js';
import { createTask, startTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { pickDate } from './support/datePicker.js';
import { getButton, TABLET_WIDTH } from './support/pages.js';

// The organization is in Europe/Berlin, which is one hour ahead of UTC on Friday 5 February 2140.
const DAY_PATH = '/calendar?date=2140-02-05';
const DEADLINE = '2140-02-05T16:00:00.000Z';
const EVENT_TIMES = { startsAt: '2140-02-05T09:00:00.000Z', endsAt: '2140-02-05T11:00:00.000Z' };

test('acceptance check 12: the day view of the 5th lists its deadline and its event', async ({
    organization,
    openApp,
}) => {
    await createTask(organization, { deadline: DEADLINE });
    await createEvent(organization, EVENT_TIMES);
    const page = await openApp(organization.staff, { path: '/calendar?date=2140-02-20' });

    await getButton(page, 'Friday 5 February 2140, 1 deadline, 1 event').click();
    await page.getByRole('tab', { name: 'Day' }).click();

    await expect(page.getByRole('heading', { name: 'Friday 5 February 2140' })).toBeVisible();
    await expect(getButton(page, /^Spring exam timetable, 17:00/)).toBeVisible();
    await expect(getButton(page, /^Faculty council, 10:00/)).toBeVisible();
});

test("a deadline's status changes without a refresh", async ({ organization, openApp }) => {
    const task = await createTask(organization, { deadline: DEADLINE });
    const page = await openApp(organization.approver, { path: DAY_PATH, width: TABLET_WIDTH });
    await expect(getButton(page, /^Spring exam timetable/)).toContainText('Assigned');

    await startTask(organization.staff, task);

    await expect(getButton(page, /^Spring exam timetable/)).toContainText('In progress');
});

test('a staff member sees an admin create, edit and delete an event', async ({ organization, openApp }) => {
    const staffPage = await openApp(organization.staff, { path: DAY_PATH, width: TABLET_WIDTH });
    const adminPage = await openApp(organization.admin, { path: DAY_PATH });
    await expect(staffPage.getByText('A free day')).toBeVisible();

    await test.step('create', async () => {
        await getButton(adminPage, 'Create event').click();
        await adminPage.getByRole('textbox', { name: 'Title' }).fill('Open day');
        await getButton(adminPage, 'Save event').click();
        await expect(getButton(staffPage, /^Open day/)).toBeVisible();
    });

    await test.step('edit', async () => {
        await getButton(adminPage, /^Open day/).click();
        await getButton(adminPage, 'Edit').click();
        await adminPage.getByRole('textbox', { name: 'Location' }).fill('Main quad');
        await adminPage.getByRole('switch', { name: 'Important' }).check();
        await getButton(adminPage, 'Save event').click();
        await expect(getButton(staffPage, 'Open day, 10:00, Main quad, until 11:00, Important')).toBeVisible();
        await expect(getButton(staffPage, 'Notifications, 1 unread')).toBeVisible();
    });

    await test.step('delete', async () => {
        await getButton(staffPage, /^Open day/).click();
        await getButton(adminPage, 'Delete').click();
        await getButton(adminPage, 'Delete event').click();
        await expect(staffPage.getByText('This event is no longer there')).toBeVisible();
        await expect(adminPage.getByRole('heading', { name: 'A free day' })).toBeVisible();
    });
});

test.describe('on a device in another time zone', () => {
    const timezoneId = 'America/Los_Angeles';

    test("the calendar and the task agree on the organization's date", async ({ organization, openApp }) => {
        await createTask(organization, { deadline: '2140-02-04T23:30:00.000Z' });
        const page = await openApp(organization.staff, { path: DAY_PATH, timezoneId });
        await expect(getButton(page, 'Friday 5 February 2140, 1 deadline')).toBeVisible();
        await expect(page.getByText('Berlin time')).toBeVisible();

        await getButton(page, /^Spring exam timetable, 00:30/).click();

        await expect(page.getByText('Fri 5 Feb 2140, 00:30')).toBeVisible();
    });

    test("moving an event's start uses the organization's zone and keeps its length", async ({
        organization,
        openApp,
    }) => {
        const { admin } = organization;
        const event = await createEvent(organization, EVENT_TIMES);
        const page = await openApp(admin, { path: `/events/${event.id}`, timezoneId });
        await getButton(page, 'Edit').click();

        await pickDate(page, 'Starts', '2140-02-09', '00:30');
        await getButton(page, 'Save event').click();

        await expect(page.getByText('00:30 – 02:30, Berlin time')).toBeVisible();
        const savedEvent = await requireSuccess(admin.api.get(`/events/${event.id}`));
        expect(savedEvent.startsAt).toBe('2140-02-08T23:30:00.000Z');
    });
});

test('swiping the grid to the left shows the next month', async ({ organization, openApp }) => {
    const page = await openApp(organization.staff, { path: DAY_PATH });

    await getButton(page, 'Saturday 13 February 2140').dragTo(getButton(page, 'Tuesday 9 February 2140'), { steps: 8 });

    await expect(page.getByRole('heading', { name: 'March 2140' })).toBeVisible();
});
