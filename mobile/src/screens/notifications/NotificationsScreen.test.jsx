import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setOnline } from '../../../test/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

function buildNotification(overrides) {
    return {
        id: 'first',
        userId: 'user',
        type: 'task_assigned',
        targetId: 'target',
        title: 'New task for you',
        body: 'Spring exam timetable · From Maria Costa.',
        read: false,
        createdAt: '2020-03-05T10:00:00.000Z',
        ...overrides,
    };
}

async function renderNotifications(items, api) {
    const page = { items, nextCursor: null, unreadCount: items.filter(({ read }) => !read).length };
    await renderScreen(NotificationsScreen, { api: { 'GET /notifications': page, ...api } });
    await screen.findByText(/unread|up to date/);
}

function countUnreadCards() {
    return screen.queryAllByLabelText(/^Unread:/).length;
}

test('shows an empty state', async () => {
    await renderNotifications([]);

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
});

test("groups notifications by day in the organization's time zone", async () => {
    await renderNotifications([
        buildNotification({ id: 'first', createdAt: '2020-03-05T10:00:00.000Z' }),
        buildNotification({ id: 'second', createdAt: '2020-03-04T23:30:00.000Z' }),
        buildNotification({ id: 'third', createdAt: '2020-03-03T10:00:00.000Z' }),
    ]);

    const headings = screen.getAllByText(/March 2020/).map(({ props }) => props.children);
    expect(headings).toEqual(['Thursday 5 March 2020', 'Tuesday 3 March 2020']);
});

test.each([
    ['approval_needed', { name: 'TaskDetail', params: { taskId: 'target' } }],
    ['event', { name: 'EventDetail', params: { eventId: 'target' } }],
])('opens the target of an %s notification', async (type, expectedRoute) => {
    await renderNotifications([buildNotification({ type, read: true })]);

    fireEvent.press(screen.getByText('Spring exam timetable'));

    await waitFor(() => expect(getCurrentRoute()).toEqual(expectedRoute));
});

test('shows one notification as read before the server responds', async () => {
    const items = [buildNotification(), buildNotification({ id: 'second', title: 'Task approved' })];
    await renderNotifications(items, { 'PATCH /notifications/first': () => new Promise(() => {}) });

    fireEvent.press(screen.getByLabelText('Mark as read: New task for you'));

    await waitFor(() => expect(countUnreadCards()).toBe(1));
});

test('leaves notifications unread, with a message, if marking them fails', async () => {
    const refusal = createErrorResponse(503, 'Please try again.');
    await renderNotifications([buildNotification()], { 'POST /notifications/read-all': refusal });

    fireEvent.press(screen.getByText('Mark all as read'));

    expect(await screen.findByText('Please try again.')).toBeOnTheScreen();
    await waitFor(() => expect(countUnreadCards()).toBe(1));
});

test('disables marking while offline', async () => {
    await renderNotifications([buildNotification()]);

    setOnline(false);

    expect(screen.getByLabelText('Mark all as read')).toBeDisabled();
    expect(screen.getByLabelText('Mark as read: New task for you')).toBeDisabled();
});
