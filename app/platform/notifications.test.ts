import '@test/native_modules';

import {Linking, Platform} from 'react-native';

import * as ExpoNotifications from '@test/native/expo_notifications';

import {subscribeToLinks} from './links';
import {notifications} from './notifications';

const NOTIFICATION = {id: 'notification-1', text: 'New task', url: 'paraph://notifications'};
const TAP_RESPONSE = {notification: {request: {content: {data: {url: NOTIFICATION.url}}}}};

describe('notifications', () => {
    it.each([
        [{granted: true, canAskAgain: true}, 'granted'],
        [{granted: false, canAskAgain: true}, 'undetermined'],
        [{granted: false, canAskAgain: false}, 'denied'],
    ])('should report %o as %s', async (status, expectedPermission) => {
        ExpoNotifications.getPermissionsAsync.mockResolvedValueOnce(status);

        expect(await notifications.getPermission()).toBe(expectedPermission);
    });

    it('should show a notification at once, with its link', async () => {
        await notifications.showNotification(NOTIFICATION);

        expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
            identifier: NOTIFICATION.id,
            content: {body: NOTIFICATION.text, data: {url: NOTIFICATION.url}, sound: true},
            trigger: Platform.select({android: {channelId: 'default'}, ios: null}),
        });
    });

    it('should show nothing without permission', async () => {
        ExpoNotifications.getPermissionsAsync.mockResolvedValueOnce({granted: false});

        await notifications.showNotification(NOTIFICATION);

        expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    });

    it('should set the badge on iOS only', async () => {
        await notifications.setBadgeCount(0);

        expect(ExpoNotifications.setBadgeCountAsync).toHaveBeenCalledTimes(Platform.select({ios: 1, android: 0}));
    });
});

describe('subscribeToLinks', () => {
    const receiveLink = () => new Promise(subscribeToLinks);

    beforeEach(() => {
        Linking.getInitialURL.mockResolvedValue(null);
    });

    it('should report the URL that started the app', async () => {
        Linking.getInitialURL.mockResolvedValue('paraph://outbox');

        expect(await receiveLink()).toBe('paraph://outbox');
    });

    it('should report the notification that started the app', async () => {
        ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

        expect(await receiveLink()).toBe(NOTIFICATION.url);
    });

    it('should report a notification that is tapped later', async () => {
        const link = receiveLink();
        const [reportTap] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

        reportTap(TAP_RESPONSE);

        expect(await link).toBe(NOTIFICATION.url);
    });
});
