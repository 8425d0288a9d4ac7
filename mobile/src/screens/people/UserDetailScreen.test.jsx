import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/mockApi';
import { createPeopleResponses, createUserRecord } from '../../../test/people';
import { renderScreen, setOnline } from '../../../test/renderScreen';
import { adminUser } from '../../../test/users';
import { UserDetailScreen } from './UserDetailScreen';

async function renderUser(overrides) {
    const user = createUserRecord(overrides);
    const handleUpdate = jest.fn(({ body }) => ({ ...user, ...body }));
    const api = { ...createPeopleResponses({ users: [user] }), [`PATCH /users/${user.id}`]: handleUpdate };
    await renderScreen(UserDetailScreen, { user: adminUser, params: { userId: user.id }, api });
    await screen.findByText(user.email);
    return { handleUpdate };
}

function editName(fullName) {
    fireEvent.press(screen.getByText('Edit role and details'));
    fireEvent.changeText(screen.getByLabelText('Full name'), fullName);
}

function openDeactivationDialog() {
    fireEvent.press(screen.getByText('Deactivate'));
    return screen.findByLabelText('Deactivate Lena Fischer?');
}

test('saves only the changed fields', async () => {
    const { handleUpdate } = await renderUser();

    editName('Lena Berg');
    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Changes saved');
    expect(handleUpdate.mock.lastCall[0].body).toEqual({ fullName: 'Lena Berg' });
});

test('asks before discarding an edit', async () => {
    await renderUser();

    editName('Lena Berg');
    fireEvent.press(screen.getByText('Cancel'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('says what a deactivation flags before sending it', async () => {
    const { handleUpdate } = await renderUser();

    const dialog = await openDeactivationDialog();

    expect(dialog).toHaveTextContent(/2 unfinished tasks will be flagged/);
    expect(handleUpdate).not.toHaveBeenCalled();
});

test('shows why a deactivation was refused', async () => {
    const { handleUpdate } = await renderUser();
    handleUpdate.mockReturnValue(createErrorResponse(422, 'This is the only administrator.'));

    fireEvent.press(within(await openDeactivationDialog()).getByText('Deactivate'));

    expect(await screen.findByText('This is the only administrator.')).toBeOnTheScreen();
});

test('reactivates a deactivated user', async () => {
    const { handleUpdate } = await renderUser({ active: false, status: 'deactivated' });

    fireEvent.press(screen.getByText('Reactivate'));

    await waitFor(() => expect(handleUpdate.mock.lastCall?.[0].body).toEqual({ active: true }));
});

test.each([
    ['queued', 'Waiting to be sent'],
    ['sent', /Valid until .*15 Jan.*13:00/],
    ['undeliverable', 'The mail server refused this address'],
    ['expired', 'No longer valid'],
])('explains an invitation that is %s', async (state, expectedText) => {
    await renderUser({ status: 'invited', invitation: { state, expiresAt: '2030-01-15T12:00:00.000Z' } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables its actions while offline', async () => {
    await renderUser();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Edit role and details' })).toBeDisabled();
});
