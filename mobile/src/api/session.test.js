import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeferred } from '../../test/deferred';
import { createErrorResponse, stubApi, throwNetworkError } from '../../test/mockApi';
import { createUser } from '../../test/users';
import { apiClient } from './client';
import { clearCredentials, getCredentials } from './credentials';
import { reloadProfile } from './currentUser';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { signIn, signOut, startSessionManager } from './session';
import { useSessionStore } from './sessionStore';
import { enqueueTick } from './tickQueue';

jest.mock('./connectivity');
jest.mock('../utils/deviceFiles');
jest.mock('../utils/feedback');
jest.useFakeTimers();

const SAVE_DELAY_MS = 3_000;
const LOGIN = { email: 'lena@university.example', password: 'correct horse' };
const USER = createUser({ authId: 'account-1', departmentName: 'Physics', createdAt: '2026-09-01T08:00:00.000Z' });
const TASK_KEY = queryKeys.task('task-1');

let stopSessionManager;

/** Accepts every /auth request and answers the other routes with `handleRequest`. */
function stubAccount(handleRequest = () => ({ body: USER })) {
    const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };
    return stubApi(({ url }) => (url.startsWith('/auth/') ? { body: tokens } : handleRequest()));
}

function getStatus() {
    return useSessionStore.getState().status;
}

async function restartApp() {
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    stopSessionManager?.();
    queryClient.clear();
    useSessionStore.setState(useSessionStore.getInitialState());
    stopSessionManager = startSessionManager();
    await jest.advanceTimersByTimeAsync(0);
}

async function readDeviceStorage() {
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
    await clearCredentials();
    await AsyncStorage.clear();
    await restartApp();
});

describe('signIn', () => {
    test('loads the profile', async () => {
        stubAccount();
        await signIn(LOGIN);
        expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', user: USER });
    });

    test.each([
        [404, 'notActivated'],
        [403, 'deactivated'],
    ])('a %i from /me sets the status %s', async (httpStatus, expectedStatus) => {
        stubAccount(() => createErrorResponse(httpStatus));
        await signIn(LOGIN);
        expect(getStatus()).toBe(expectedStatus);
    });

    test('keeps no tokens if the profile cannot be loaded', async () => {
        stubAccount(throwNetworkError);
        await expect(signIn(LOGIN)).rejects.toMatchObject({ code: 'network' });
        expect(getCredentials()).toBeNull();
    });

    test('an account that is activated later needs no second sign-in', async () => {
        stubAccount(() => createErrorResponse(404));
        await signIn(LOGIN);
        stubAccount();
        await reloadProfile();
        expect(getStatus()).toBe('signedIn');
    });
});

describe('a signed-in session', () => {
    beforeEach(async () => {
        stubAccount();
        await signIn(LOGIN);
        queryClient.setQueryData(TASK_KEY, { title: 'Confidential task' });
    });

    test('is restored before the server answers', async () => {
        stubApi(() => createDeferred().promise);
        await restartApp();
        expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', user: USER });
    });

    test('is restored while the server is unreachable', async () => {
        stubApi(throwNetworkError);
        await restartApp();
        expect(getStatus()).toBe('signedIn');
    });

    test('follows a profile written to the cache', () => {
        queryClient.setQueryData(queryKeys.me(), { ...USER, role: 'manager' });
        expect(useSessionStore.getState().user.role).toBe('manager');
    });

    test('loses its cached data on deactivation', async () => {
        stubAccount(() => createErrorResponse(403, 'Deactivated.', { code: 'account_deactivated' }));
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ status: 403 });
        expect(await readDeviceStorage()).not.toContain('Confidential');
    });

    test('ends when its refresh is refused', async () => {
        stubApi(() => createErrorResponse(401));
        await expect(apiClient.get('/tasks')).rejects.toMatchObject({ code: 'session_ended' });
        expect(getStatus()).toBe('signedOut');
    });

    test('leaves no cache or tick on the device after signOut', async () => {
        stubApi(throwNetworkError);
        enqueueTick({ taskId: 'task-1', step: { id: 'step-1', text: 'Confidential step' }, done: true });
        expect(await readDeviceStorage()).toContain('Confidential task');

        await signOut();

        expect(await readDeviceStorage()).not.toContain('Confidential');
        expect(queryClient.getQueryCache().getAll()).toEqual([]);
    });

    test('revokes its refresh token on signOut', async () => {
        const requests = stubAccount();
        await signOut();
        await jest.advanceTimersByTimeAsync(0);
        expect(requests).toMatchObject([{ url: '/auth/logout', body: { refreshToken: 'refresh-1' } }]);
    });
});
