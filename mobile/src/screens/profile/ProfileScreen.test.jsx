import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { adminUser, createUser, managerUser } from '../../../test/users';
import { useSessionStore } from '../../api/sessionStore';
import { useTickStore } from '../../api/tickQueue';
import { usePushPermission } from '../../hooks/usePushChannel';
import { ProfileScreen } from './ProfileScreen';

jest.mock('../../hooks/usePushChannel', () => ({ usePushPermission: jest.fn() }));

const PUSH_HINT = 'Push is blocked on this device';

function renderProfile({ api, ...options } = {}) {
    return renderScreen(ProfileScreen, { api: { 'GET /me/cover': { cover: null }, ...api }, ...options });
}

function pressSignOut() {
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

beforeEach(() => {
    usePushPermission.mockReturnValue('granted');
    useTickStore.setState({ ticks: [] });
});

test.each([390, 1180])('shows the name, role and department at width %i', async (width) => {
    await renderProfile({ width, user: createUser({ departmentName: 'Physics' }) });

    expect(screen.getByText('Lena Fischer')).toBeOnTheScreen();
    expect(screen.getByText('Staff')).toBeOnTheScreen();
    expect(screen.getByText('Physics')).toBeOnTheScreen();
});

test('offers staff neither away cover nor administration', async () => {
    await renderProfile();

    expect(screen.queryByText(/Away cover|Users|Departments/)).toBeNull();
});

test.each([
    ['Users', 'Users'],
    ['Departments', 'Departments'],
    ['Away cover', 'AwayCover'],
    ['Calendar link', 'CalendarLink'],
    ['Change password', 'ChangePassword'],
    ['Support', 'Support'],
])('opens %s for an admin', async (title, expectedRoute) => {
    await renderProfile({ user: adminUser });

    fireEvent.press(screen.getByText(title));

    await waitFor(() => expect(getCurrentRoute().name).toBe(expectedRoute));
});

test("names a manager's deputy", async () => {
    const cover = { deputyId: 'deputy', deputyName: 'Priya Nair', from: '2090-03-06', to: '2090-03-10' };
    await renderProfile({ user: managerUser, api: { 'GET /me/cover': { cover } } });

    expect(await screen.findByText('Priya Nair covers 6 – 10 March 2090')).toBeOnTheScreen();
});

test('shows a new lead time before the server responds', async () => {
    await renderProfile({ api: { 'PATCH /me': () => new Promise(() => {}) } });

    fireEvent.press(screen.getByRole('radio', { name: '3 hours' }));

    expect(await screen.findByRole('radio', { name: '3 hours', checked: true })).toBeOnTheScreen();
});

test('reverts a setting that was not saved, with a message', async () => {
    await renderProfile({ api: { 'PATCH /me': createErrorResponse(503, 'Please try again.') } });

    fireEvent(screen.getByLabelText('Push and email'), 'valueChange', false);

    expect(await screen.findByText('Your setting was not saved. Please try again.')).toBeOnTheScreen();
    expect(await screen.findByText('Tasks, approvals and events')).toBeOnTheScreen();
});

test('disables the settings while offline', async () => {
    await renderProfile({ isOnline: false });

    expect(screen.getByRole('radio', { name: '3 hours' })).toBeDisabled();
});

test('shows no hint while push permission is granted', async () => {
    await renderProfile();

    expect(screen.queryByText(PUSH_HINT)).toBeNull();
});

test('links to the system settings when push permission is denied', async () => {
    usePushPermission.mockReturnValue('denied');
    await renderProfile();

    expect(screen.getByText(PUSH_HINT)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
});

test('signs out after confirmation', async () => {
    await renderProfile();

    pressSignOut();
    await screen.findByText('Sign out?');
    pressSignOut();

    await waitFor(() => expect(useSessionStore.getState().credentials).toBeNull());
});

test('warns about unsent ticks before signing out', async () => {
    useTickStore.setState({ ticks: [{ id: 'first' }, { id: 'second' }] });
    await renderProfile();

    pressSignOut();

    expect(await screen.findByText('2 ticks not sent yet')).toBeOnTheScreen();
    expect(useTickStore.getState().ticks).toHaveLength(2);
});
