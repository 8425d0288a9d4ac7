import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getCurrentRoute, renderWithProviders } from '../../test/renderScreen';
import { adminUser, managerUser, staffUser } from '../../test/users';
import { useSessionStore } from '../api/sessionStore';
import { RootNavigator } from './RootNavigator';

// Screen transitions and chunk prefetching run on timers, which must not fire between assertions.
jest.useFakeTimers();

function launchApp({ url = null, ...options }) {
    Linking.getInitialURL.mockResolvedValue(url);
    return renderWithProviders(<RootNavigator />, options);
}

function setSessionStatus(status) {
    return act(async () => useSessionStore.setState({ status }));
}

test('staff have no Approvals tab', async () => {
    await launchApp({ user: staffUser });

    expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
    expect(screen.queryByRole('tab', { name: /Approvals/ })).toBeNull();
});

test("a manager's Approvals tab has the pending count", async () => {
    const counts = { open: 0, submitted: 2, overdue: 0, approved: 0, total: 2 };
    await launchApp({ user: managerUser, api: { 'GET /tasks/counts': counts } });

    expect(await screen.findByRole('tab', { name: 'Approvals, 2 pending' })).toBeOnTheScreen();
});

test('the bell opens the notifications', async () => {
    await launchApp({ api: { 'GET /notifications': { items: [], nextCursor: null, unreadCount: 3 } } });

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Notifications, 3 unread' }));

    expect(getCurrentRoute().name).toBe('Notifications');
});

test('a link that launches the app while signed out opens after sign-in', async () => {
    await launchApp({ status: 'signedOut', url: 'countersign://tasks/42' });
    expect(getCurrentRoute().name).toBe('SignIn');

    await setSessionStatus('signedIn');

    expect(getCurrentRoute()).toEqual({ name: 'TaskDetail', params: { taskId: '42' } });
});

test('a link received on the sign-in screen opens after sign-in, with Tasks behind it', async () => {
    await launchApp({ status: 'signedOut' });
    const [, urlListener] = Linking.addEventListener.mock.lastCall;
    // React Navigation logs the deferred action as unhandled in development.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await act(async () => urlListener({ url: 'countersign://tasks/42' }));

    await setSessionStatus('signedIn');
    expect(getCurrentRoute().name).toBe('TaskDetail');

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Back' }));
    expect(getCurrentRoute().name).toBe('Tasks');
});

test('a link is not opened again by the next sign-in', async () => {
    await launchApp({ status: 'signedOut', url: 'countersign://tasks/42' });
    await setSessionStatus('signedIn');

    await setSessionStatus('signedOut');
    await setSessionStatus('signedIn');

    expect(getCurrentRoute().name).toBe('Tasks');
});

test('an activation link opened during a session names the current user', async () => {
    await launchApp({ user: staffUser, url: 'countersign://activate?email=nora%40example.edu&code=ABCD2345' });

    expect(screen.getByRole('heading', { name: 'You are signed in as Lena Fischer' })).toBeOnTheScreen();
});

test.each([
    { user: adminUser, expectedRoute: 'Users' },
    { user: managerUser, expectedRoute: 'Tasks' },
])('the users link opens $expectedRoute for the $user.role role', async ({ user, expectedRoute }) => {
    await launchApp({ user, url: 'countersign://users' });

    expect(getCurrentRoute().name).toBe(expectedRoute);
});

test.each([
    ['notActivated', 'Account not activated, contact administrator'],
    ['deactivated', 'Your account has been deactivated'],
])('the %s status shows its explanation', async (status, expectedHeading) => {
    await launchApp({ status, user: null });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
