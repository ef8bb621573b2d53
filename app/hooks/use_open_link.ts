import {StackActions} from '@react-navigation/native';
import {useCallback} from 'react';

import {useMarkNotificationReadMutation} from '@client/rest/notifications';
import {isLinkToRoute, parseLink} from '@utils/parse_link';

import {useAppNavigation} from './use_app_navigation';

/** Returns the function that opens a `paraph://` URL. It ignores an unknown URL. */
export function useOpenLink() {
    const navigation = useAppNavigation();
    const [markNotificationRead] = useMarkNotificationReadMutation();

    return useCallback((url: string) => {
        const link = parseLink(url);
        if (link?.notificationId) {
            markNotificationRead(link.notificationId);
        }

        // A push keeps the current screen, with anything typed there, under the new one.
        if (link && !isLinkToRoute(url, navigation.getState().routes.at(-1))) {
            navigation.dispatch(StackActions.push(link.route.name, link.route.params));
        }
    }, [markNotificationRead, navigation]);
}
