import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import type {NotificationPermission, NotificationService} from '@typings/platform/notifications';

const CHANNEL_ID = 'default';

// The open app shows its own banner or snack bar, so the system only adds the notification to its list.
Notifications.setNotificationHandler({
    handleNotification: async () => (
        {shouldShowBanner: false, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false}
    ),
});

/** Android shows neither the permission dialog nor a notification before a channel exists. */
async function createAndroidChannel() {
    if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {name: 'Paraph', importance});
    }
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (status.granted) {
        return 'granted';
    }
    return status.canAskAgain ? 'undetermined' : 'denied';
}

export const notifications: NotificationService = {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
        await createAndroidChannel();
        return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    async showNotification({id, text, url}) {
        if ((await Notifications.getPermissionsAsync()).granted) {
            await createAndroidChannel();
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: {body: text, data: {url}, sound: true},
                trigger: Platform.OS === 'android' ? {channelId: CHANNEL_ID} : null,
            });
        }
    },

    // Android derives the badge from the displayed notifications, and a count of 0 would dismiss them all.
    async setBadgeCount(count) {
        if (Platform.OS === 'ios') {
            await Notifications.setBadgeCountAsync(count);
        }
    },

    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
};
