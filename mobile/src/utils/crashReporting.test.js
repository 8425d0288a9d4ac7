import * as Sentry from '@sentry/react-native';

import { useSessionStore } from '../api/sessionStore';
import { removePersonalData, startCrashReporting } from './crashReporting';

let mockDsn;

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));
jest.mock('../constants/config', () => ({
    get SENTRY_DSN() {
        return mockDsn;
    },
}));

const USER = { id: 'user-1', fullName: 'Lena Fischer', email: 'lena@university.example' };

beforeEach(() => {
    jest.clearAllMocks();
    mockDsn = 'https://key@sentry.example/1';
    useSessionStore.setState({ status: 'signedOut' });
});

test('does not start Sentry without a DSN', async () => {
    mockDsn = undefined;
    await startCrashReporting();
    expect(Sentry.init).not.toHaveBeenCalled();
});

test('attaches only the user id after sign-in', async () => {
    await startCrashReporting();
    useSessionStore.setState({ status: 'signedIn', user: USER });
    expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'user-1' });
});

test('clears the user id at sign-out', async () => {
    useSessionStore.setState({ status: 'signedIn', user: USER });
    await startCrashReporting();
    useSessionStore.setState({ status: 'signedOut' });
    expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});

test('removes personal data from an event', () => {
    const event = removePersonalData({
        message: 'TypeError',
        request: { url: 'https://tasks.example/activate?email=lena@university.example&code=123' },
        user: { ...USER, ip_address: '192.0.2.1' },
        contexts: { device: { name: "Lena's iPhone", model: 'iPhone17,1' } },
    });
    expect(event).toEqual({
        message: 'TypeError',
        user: { id: 'user-1' },
        contexts: { device: { model: 'iPhone17,1' } },
    });
});
