import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { ActivateScreen } from './ActivateScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';

const SIGNED_OUT = { status: 'signedOut', user: null };
const EMAIL = 'lena@example.edu';

test('an empty sign-in form shows field errors and sends no request', async () => {
    const { requests } = await renderScreen(SignInScreen, SIGNED_OUT);

    await pressButton('Sign in');

    expect(await screen.findByText('Enter an email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
});

test("a refused sign-in shows the server's message", async () => {
    const api = { 'POST /auth/login': createErrorResponse(429, 'Too many tries.') };
    await renderScreen(SignInScreen, { ...SIGNED_OUT, api });
    await fillField('Email', EMAIL);
    await fillField('Password', 'a wrong password');

    await pressButton('Sign in');

    expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
});

test('the password can be revealed', async () => {
    await renderScreen(SignInScreen, SIGNED_OUT);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show characters');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('requesting a reset code opens the code form with the normalized email', async () => {
    await renderScreen(ForgotPasswordScreen, { ...SIGNED_OUT, api: { 'POST /auth/forgot': null } });
    await fillField('Email', ' Lena@Example.edu ');

    await pressButton('Send code');

    await waitFor(() =>
        expect(getCurrentRoute()).toEqual({ name: 'Activate', params: { email: EMAIL, purpose: 'reset' } }),
    );
});

test("a server's field error replaces its general message", async () => {
    const refusal = createErrorResponse(422, 'Check the form.', { fields: { code: 'This code has expired.' } });
    const params = { email: EMAIL, code: 'ABCD2345' };
    await renderScreen(ActivateScreen, { ...SIGNED_OUT, params, api: { 'POST /auth/password': refusal } });
    await fillField('New password', 'a long enough password');

    await pressButton('Set password');

    expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
    expect(screen.queryByText('Check the form.')).toBeNull();
});
