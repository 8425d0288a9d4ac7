import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { createPeopleResponses, createUserRecord, physicsDepartment } from '../../../test/people';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { adminUser } from '../../../test/users';
import { InviteUserScreen } from './InviteUserScreen';

async function renderForm(response = createUserRecord()) {
    const handleInvitation = jest.fn(() => response);
    const api = { ...createPeopleResponses(), 'POST /users': handleInvitation, 'POST /departments': physicsDepartment };
    await renderScreen(InviteUserScreen, { user: adminUser, api });
    return { handleInvitation };
}

async function submitForm(email = 'nora@example.edu') {
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Nora Lindqvist');
    fireEvent.changeText(screen.getByLabelText('Email'), email);
    await pressButton('Send invitation');
}

test('invites into a department that was created on the form', async () => {
    const { handleInvitation } = await renderForm();
    fireEvent.press(screen.getByText('New department'));
    fireEvent.changeText(screen.getByLabelText('Department name'), 'Physics');
    fireEvent.press(screen.getByText('Create'));
    await screen.findByText('Department created');

    await submitForm();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(handleInvitation.mock.lastCall[0].body).toEqual({
        fullName: 'Nora Lindqvist',
        email: 'nora@example.edu',
        role: 'staff',
        departmentId: physicsDepartment.id,
    });
});

test('does not send an invalid address', async () => {
    const { handleInvitation } = await renderForm();

    await submitForm('nora');

    expect(await screen.findByText(/Enter an email address such as/)).toBeOnTheScreen();
    expect(handleInvitation).not.toHaveBeenCalled();
});

test('keeps the input when the address is taken', async () => {
    await renderForm(createErrorResponse(422, 'Invalid', { fields: { email: 'This address is taken.' } }));

    await submitForm();

    expect(await screen.findByText('This address is taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Nora Lindqvist');
});
