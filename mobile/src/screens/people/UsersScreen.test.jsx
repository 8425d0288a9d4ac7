import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPeopleResponses, physicsDepartment } from '../../../test/people';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { adminUser, staffUser } from '../../../test/users';
import { UsersScreen } from './UsersScreen';

async function renderUsers(options) {
    const { requests } = await renderScreen(UsersScreen, { user: adminUser, api: createPeopleResponses(), ...options });
    await screen.findByText('Staff, Physics');
    return { getListParams: () => requests.findLast(({ route }) => route === 'GET /users').params };
}

test('opens a user on their own screen on a phone', async () => {
    await renderUsers();

    fireEvent.press(screen.getByText('Lena Fischer'));

    expect(getCurrentRoute()).toEqual({ name: 'UserDetail', params: { userId: staffUser.id } });
});

test('opens a user beside the list from 768 pt', async () => {
    await renderUsers({ width: 768 });

    fireEvent.press(screen.getByText('Lena Fischer'));

    expect(await screen.findByRole('heading', { name: 'Lena Fischer' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Users' })).toBeOnTheScreen();
});

test('searches on the server', async () => {
    const { getListParams } = await renderUsers();

    fireEvent.changeText(screen.getByPlaceholderText('Search name or email'), ' lena ');

    await waitFor(() => expect(getListParams().q).toBe('lena'));
});

test('filters by the status whose count is pressed', async () => {
    const { getListParams } = await renderUsers();

    fireEvent.press(screen.getByText('Invited'));

    await waitFor(() => expect(getListParams().status).toBe('invited'));
});

test('starts with the department filter of its route', async () => {
    const { getListParams } = await renderUsers({ params: { departmentId: physicsDepartment.id } });

    expect(getListParams().departmentId).toBe(physicsDepartment.id);
});
