import { apiClient } from '@countersign/mobile/src/api/client';
import { subscribeToStreamEvents } from '@countersign/mobile/src/api/liveUpdates';
import { createLocalPushChannel } from './localPushChannel';

jest.mock('@countersign/mobile/src/api/client');
jest.mock('@countersign/mobile/src/api/liveUpdates');
jest.useFakeTimers();

const NOTIFICATION = { id: 'notification-1', read: false };

let systemNotifications;
let pushChannel;

async function emitNotification(notification) {
    apiClient.get.mockResolvedValue(notification);
    const [listener] = subscribeToStreamEvents.mock.lastCall;
    listener({ name: 'notification', id: notification.id });
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
    systemNotifications = { showNotification: jest.fn(), subscribeToTaps: jest.fn() };
    pushChannel = createLocalPushChannel(systemNotifications);
    pushChannel.setEnabled(true);
});

test('delivers a notification once, however many events name it', async () => {
    await emitNotification(NOTIFICATION);
    await emitNotification(NOTIFICATION);
    expect(pushChannel.record).toEqual([NOTIFICATION]);
    expect(systemNotifications.showNotification).toHaveBeenCalledTimes(1);
});

test('skips a notification that is already read', async () => {
    await emitNotification({ ...NOTIFICATION, read: true });
    expect(pushChannel.record).toEqual([]);
});

test('delivers nothing while disabled', async () => {
    pushChannel.setEnabled(false);
    await emitNotification(NOTIFICATION);
    expect(pushChannel.record).toEqual([]);
});

test('reports a tap on a system notification', () => {
    const handler = jest.fn();
    pushChannel.onReceive(handler);
    const [emitTap] = systemNotifications.subscribeToTaps.mock.lastCall;
    emitTap(NOTIFICATION);
    expect(handler).toHaveBeenCalledWith({ notification: NOTIFICATION, isTapped: true });
});
