import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'tasks';

let hasPrompted = false;

const phoneNotifications = {
    async requestPermission() {
        // The app shows its own notice in the foreground, so the system only lists the notification.
        Notifications.setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: false,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
        });
        if (Platform.OS === 'android') {
            // Android 13 and later prompt for the permission only after a channel exists.
            await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
                name: 'Tasks and events',
                importance: Notifications.AndroidImportance.DEFAULT,
            });
        }
        let permission = await Notifications.getPermissionsAsync();
        if (!permission.granted && permission.canAskAgain && !hasPrompted) {
            hasPrompted = true;
            permission = await Notifications.requestPermissionsAsync();
        }
        return permission.granted ? 'granted' : 'denied';
    },

    async showNotification(notification) {
        await Notifications.scheduleNotificationAsync({
            identifier: notification.id,
            content: { title: notification.title, body: notification.body, data: { notification } },
            trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
        });
    },

    subscribeToTaps(listener) {
        const handleResponse = (response) => {
            Notifications.clearLastNotificationResponse();
            listener(response.notification.request.content.data.notification);
        };
        // The tap that launched the app precedes any listener.
        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) {
            handleResponse(launchResponse);
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },
};

// expo-notifications cannot present in a browser. In-app notices need no permission.
const browserNotifications = {
    requestPermission: async () => 'granted',
    showNotification: async () => {},
    subscribeToTaps: () => () => {},
};

export const systemNotifications = Platform.OS === 'web' ? browserNotifications : phoneNotifications;
