import {useIntl} from 'react-intl';

import {useGetUnreadCountQuery} from '@client/rest/notifications';
import {useAppNavigation} from '@hooks/use_app_navigation';

import {IconButton} from '../icon_button';

export function NotificationBell() {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;

    return (
        <IconButton
            icon='bell-outline'
            label={intl.formatMessage({id: 'notifications.bell', defaultMessage: '{unreadCount, plural, =0 {Notifications} other {Notifications, # unread}}'}, {unreadCount})}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
            testID='header.notifications.button'
        />
    );
}
