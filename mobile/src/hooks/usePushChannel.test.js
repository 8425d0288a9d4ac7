import { act, renderHook } from '@testing-library/react-native';

import { useSessionStore } from '../api/sessionStore';
import { showToast } from '../utils/feedback';
import { openNotification } from '../utils/openNotification';
import { usePushChannel, usePushPermission } from './usePushChannel';

jest.mock('../utils/feedback');
jest.mock('../utils/openNotification');

const USER = { id: 'user-1', pushEnabled: true };
const NOTIFICATION = { id: 'notification-1', userId: USER.id, title: 'New task', body: 'Budget' };

async function renderPushChannel(permission = 'granted') {
    const pushChannel = { register: async () => permission, onReceive: jest.fn(() => () => {}), setEnabled: jest.fn() };
    const { result } = renderHook(() => {
        usePushChannel(pushChannel);
        return usePushPermission();
    });
    await act(async () => {});
    const [deliverMessage] = pushChannel.onReceive.mock.lastCall;
    return { pushChannel, deliverMessage, result };
}

beforeEach(() => {
    jest.clearAllMocks();
    useSessionStore.setState({ status: 'signedIn', user: USER });
});

test('exposes a denied permission', async () => {
    const { result } = await renderPushChannel('denied');
    expect(result.current).toBe('denied');
});

test.each([
    ['the toggle is turned off', { user: { ...USER, pushEnabled: false } }],
    ['the user signs out', { status: 'signedOut' }],
])('disables the channel when %s', async (_description, sessionState) => {
    const { pushChannel } = await renderPushChannel();
    act(() => useSessionStore.setState(sessionState));
    expect(pushChannel.setEnabled.mock.calls).toEqual([[true], [false]]);
});

test('shows a received notification as an in-app notice', async () => {
    const { deliverMessage } = await renderPushChannel();
    deliverMessage({ notification: NOTIFICATION, isTapped: false });
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('New task'), expect.anything());
});

test('opens a tapped notification', async () => {
    const { deliverMessage } = await renderPushChannel();
    deliverMessage({ notification: NOTIFICATION, isTapped: true });
    expect(openNotification).toHaveBeenCalledWith(NOTIFICATION);
});

test("ignores a tap on a previous user's notification", async () => {
    const { deliverMessage } = await renderPushChannel();
    deliverMessage({ notification: { ...NOTIFICATION, userId: 'user-2' }, isTapped: true });
    expect(openNotification).not.toHaveBeenCalled();
});
