import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/mockApi';
import { createPeopleResponses, physicsDepartment } from '../../../test/people';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { adminUser, managerUser } from '../../../test/users';
import { invalidateAffectedQueries } from '../../api/invalidation';
import { SetupCard } from './SetupCard';

test('starts with the first department', async () => {
    await renderScreen(SetupCard, { user: adminUser, api: createPeopleResponses({ users: [], departments: [] }) });

    expect(await screen.findByRole('button', { name: 'Create a department' })).toBeEnabled();
});

test('continues with an invitation into that department', async () => {
    await renderScreen(SetupCard, { user: adminUser, api: createPeopleResponses({ users: [] }) });

    fireEvent.press(await screen.findByText('Invite someone'));

    expect(getCurrentRoute()).toEqual({ name: 'InviteUser', params: { departmentId: physicsDepartment.id } });
});

test('disappears after the first invitation', async () => {
    await renderScreen(SetupCard, { user: adminUser, api: createPeopleResponses({ users: [] }) });
    await screen.findByText('Get started');

    mockApi(createPeopleResponses());
    await invalidateAffectedQueries('user');

    await waitFor(() => expect(screen.queryByText('Get started')).not.toBeOnTheScreen());
});

test('requests nothing for a manager', async () => {
    const { requests } = await renderScreen(SetupCard, { user: managerUser });

    expect(requests).toEqual([]);
});
