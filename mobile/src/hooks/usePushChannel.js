import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { selectSignedInUserId, useSessionStore } from '../api/sessionStore';
import { reportError } from '../utils/crashReporting';
import { showToast } from '../utils/feedback';
import { openNotification } from '../utils/openNotification';

const usePushStore = create(() => ({ permission: null }));

function handlePushMessage({ notification, isTapped }) {
    if (isTapped) {
        openNotification(notification);
    } else {
        const action = { label: 'Open', onPress: () => openNotification(notification) };
        showToast(`${notification.title}\n${notification.body}`, { action });
    }
}

function connectPushChannel(pushChannel, userId) {
    const registerDevice = () =>
        pushChannel.register().then((permission) => usePushStore.setState({ permission }), reportError);

    const unsubscribeFromMessages = pushChannel.onReceive((message) => {
        // The system tray can still hold a previous user's notifications.
        if (message.notification.userId === userId) {
            handlePushMessage(message);
        }
    });
    // The permission can change in the system settings while the app is in the background.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && registerDevice());
    registerDevice();

    return () => {
        unsubscribeFromMessages();
        unsubscribeFromFocus();
    };
}

/** Connects the optional PushChannel to the session. Called once, by the root component. */
export function usePushChannel(pushChannel) {
    const userId = useSessionStore(selectSignedInUserId);
    const isEnabled = useSessionStore(({ status, user }) => status === 'signedIn' && user.pushEnabled);

    useEffect(
        () => (pushChannel && userId ? connectPushChannel(pushChannel, userId) : undefined),
        [pushChannel, userId],
    );
    useEffect(() => {
        pushChannel?.setEnabled(isEnabled);
    }, [pushChannel, isEnabled]);
}

/** Returns 'granted' or 'denied', or null before registration and without a PushChannel. */
export function usePushPermission() {
    return usePushStore((state) => state.permission);
}
