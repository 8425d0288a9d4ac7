import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords(currentPassword, newPassword) {
    fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
    fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
    await pressButton('Save password');
}

test('sends both passwords untrimmed and goes back', async () => {
    const { requests } = await renderScreen(ChangePasswordScreen, { api: { 'POST /me/password': '' } });

    await submitPasswords('old password', ' a new password ');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(requests[0].body).toEqual({ currentPassword: 'old password', newPassword: ' a new password ' });
});

test('refuses a short password without a request', async () => {
    const { requests } = await renderScreen(ChangePasswordScreen);

    await submitPasswords('old password', 'short');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters.');
    expect(requests).toEqual([]);
});

test('keeps the new password when the current one is wrong', async () => {
    const refusal = createErrorResponse(422, 'Refused.', { fields: { currentPassword: 'Wrong password.' } });
    await renderScreen(ChangePasswordScreen, { api: { 'POST /me/password': refusal } });

    await submitPasswords('wrong password', 'a new password');

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password.');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('a late response does not close the screen that has been opened since', async () => {
    const response = createDeferred();
    const { requests } = await renderScreen(ChangePasswordScreen, {
        api: { 'POST /me/password': () => response.promise },
    });
    await submitPasswords('old password', 'a new password');
    await waitFor(() => expect(requests).toHaveLength(1));
    act(() => navigationRef.navigate('Notifications'));

    await act(async () => response.resolve(''));

    await screen.findByText('Password changed');
    expect(getCurrentRoute().name).toBe('Notifications');
});

test('the return key sends nothing while a request is in flight', async () => {
    const response = createDeferred();
    const { requests } = await renderScreen(ChangePasswordScreen, {
        api: { 'POST /me/password': () => response.promise },
    });
    await submitPasswords('old password', 'a new password');
    await waitFor(() => expect(requests).toHaveLength(1));

    fireEvent(screen.getByLabelText('New password'), 'submitEditing');
    await act(async () => response.resolve(''));

    await screen.findByText('Password changed');
    expect(requests).toHaveLength(1);
});
