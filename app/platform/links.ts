import * as Notifications from 'expo-notifications';
import {Linking} from 'react-native';

import {logError} from '@utils/logger';

/** Reports each opened URL and each tapped notification's URL, including the one that started the app. */
export function subscribeToLinks(listener: (url: string) => void) {
    function reportUrl(url: unknown) {
        if (typeof url === 'string') {
            listener(url);
        }
    }

    function reportResponse(response: Notifications.NotificationResponse | null) {
        if (response) {
            Notifications.clearLastNotificationResponse();
            reportUrl(response.notification.request.content.data?.url);
        }
    }

    const subscriptions = [
        Linking.addEventListener('url', ({url}) => reportUrl(url)),
        Notifications.addNotificationResponseReceivedListener(reportResponse),
    ];
    Linking.getInitialURL().then(reportUrl, (cause) => logError('reading the initial URL failed', cause));
    reportResponse(Notifications.getLastNotificationResponse());

    return () => subscriptions.forEach((subscription) => subscription.remove());
}
