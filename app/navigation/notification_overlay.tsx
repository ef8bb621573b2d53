import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useMarkNotificationReadMutation} from '@client/rest/notifications';
import {NotificationBanner} from '@components/notifications/notification_banner';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {selectIsAppLocked} from '@selectors/app_lock';
import {bannerChanged, pendingLinkChanged} from '@store/notifications';
import {buildNotificationLink} from '@utils/links';
import {isLinkToRoute} from '@utils/parse_link';

import type {Notification} from '@typings/api';

const BANNER_DURATION_MS = 5000;

function TimedBanner({notification}: {notification: Notification}) {
    const dispatch = useAppDispatch();
    const [markNotificationRead] = useMarkNotificationReadMutation();
    const link = buildNotificationLink(notification);
    const isSubjectOpen = isLinkToRoute(link, useContext(NavigationContainerRefContext)?.getCurrentRoute());

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(notification.text);
        const timer = setTimeout(() => dispatch(bannerChanged(undefined)), BANNER_DURATION_MS);
        return () => clearTimeout(timer);
    }, [dispatch, notification]);

    // The open screen shows the change itself. A task stays unread, so that it is still emailed if it is overlooked.
    useEffect(() => {
        if (isSubjectOpen) {
            dispatch(bannerChanged(undefined));
            if (notification.kind !== 'task') {
                markNotificationRead(notification.id);
            }
        }
    }, [dispatch, isSubjectOpen, markNotificationRead, notification]);

    function closeBanner() {
        dispatch(bannerChanged(undefined));
    }

    function openSubject() {
        closeBanner();
        dispatch(pendingLinkChanged(link));
    }

    return !isSubjectOpen && (
        <NotificationBanner
            notification={notification}
            onOpen={openSubject}
            onClose={closeBanner}
        />
    );
}

/** Shows the latest live notification over the current screen. */
export function NotificationOverlay() {
    const notification = useAppSelector((state) => state.notifications.bannerNotification);
    const isAppLocked = useAppSelector(selectIsAppLocked);
    return notification && !isAppLocked && <TimedBanner notification={notification}/>;
}
