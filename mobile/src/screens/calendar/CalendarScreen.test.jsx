import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/calendar';
import { pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setWindowSize } from '../../../test/renderScreen';
import { createTaskRow } from '../../../test/taskRows';
import { adminUser, managerUser } from '../../../test/users';
import { CalendarScreen } from './CalendarScreen';

const TASK = createTaskRow({ id: 'task-1', title: 'Annual report', deadline: '2140-02-05T16:00:00.000Z' });

async function renderCalendar({ tasks = [TASK], events = [buildEvent()], params, ...options } = {}) {
    const api = { 'GET /calendar': { tasks, events } };
    return renderScreen(CalendarScreen, { api, params: { date: '2140-02-05', ...params }, ...options });
}

test("lists the selected day's deadlines and events in the organization's time", async () => {
    await renderCalendar({ params: { date: '2140-02-20' } });

    await pressButton('Friday 5 February 2140, 1 deadline, 1 event');

    expect(screen.getByRole('button', { name: /^Annual report, 17:00, Deadline/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Faculty council, 10:00, Main hall, until 12:00/ })).toBeOnTheScreen();
});

test.each([
    ['Annual report', { name: 'TaskDetail', params: { taskId: 'task-1' } }],
    ['Faculty council', { name: 'EventDetail', params: { eventId: 'event-1' } }],
])('opens %s', async (title, expectedRoute) => {
    await renderCalendar();

    await pressButton(new RegExp(`^${title}`));

    expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('marks an open task as overdue after its deadline', async () => {
    const tasks = [{ ...TASK, deadline: '2020-02-05T16:00:00.000Z' }];

    await renderCalendar({ tasks, params: { date: '2020-02-05' } });

    expect(await screen.findByText(/^Overdue, /)).toBeOnTheScreen();
});

test('the week view lists the other days of the week', async () => {
    await renderCalendar({ params: { date: '2140-02-01' } });
    await screen.findByText('A free day');

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Week' }));

    expect(screen.getByText('Annual report')).toBeOnTheScreen();
});

test.each([
    ['day', 'Saturday 6 February 2140'],
    ['week', '8 – 14 February 2140'],
    ['month', 'March 2140'],
])('pages to the next %s', async (view, expectedTitle) => {
    await renderCalendar({ params: { view } });

    await pressButton(`Next ${view}`);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('Today selects the current day', async () => {
    await renderCalendar();

    await pressButton('Today');

    expect(await screen.findByRole('button', { name: /, today$/ })).toBeSelected();
});

test('ignores an invalid date and view from a link', async () => {
    await renderCalendar({ params: { date: '2140-13-45', view: 'year' } });

    expect(await screen.findByRole('button', { name: /, today$/ })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Month' })).toBeSelected();
});

test('keeps the selected day when the device rotates', async () => {
    await renderCalendar();
    await pressButton('Wednesday 10 February 2140');

    setWindowSize(1180);

    expect(await screen.findByRole('heading', { name: 'Wednesday 10 February 2140' })).toBeOnTheScreen();
});

test('shows a failed request as an error and not as a free day', async () => {
    await renderCalendar({ api: { 'GET /calendar': createErrorResponse(429, 'Try again.') } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('A free day')).not.toBeOnTheScreen();
});

test('an admin starts a new event on the selected day', async () => {
    await renderCalendar({ user: adminUser });

    await pressButton('Create event');

    expect(getCurrentRoute()).toEqual({ name: 'EventForm', params: { date: '2140-02-05' } });
});

test('a manager has no Create event button', async () => {
    await renderCalendar({ user: managerUser });
    await screen.findByText('Annual report');

    expect(screen.queryByRole('button', { name: 'Create event' })).not.toBeOnTheScreen();
});
