import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
    useGetNotificationsInfiniteQuery,
    useGetUnreadCountQuery,
    useMarkAllNotificationsReadMutation,
    useMarkNotificationReadMutation,
} from '@client/rest/notifications';
import {EmptyState} from '@components/empty_state';
import {IconButton} from '@components/icon_button';
import {NotificationPermissionNotice} from '@components/notifications/notification_permission_notice';
import {QueryView} from '@components/query_view';
import {RefreshableList} from '@components/refreshable_list';
import {Screen} from '@components/screen';
import {useSnackBar} from '@context/snack_bar';
import {useErrorSnackBar} from '@hooks/use_error_snack_bar';
import {useOpenLink} from '@hooks/use_open_link';
import {defineMessages} from '@i18n/define_messages';
import {buildNotificationLink} from '@utils/links';

import {NotificationRow} from './components/notification_row';

import type {Notification} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'notifications.title', defaultMessage: 'Notifications'},
    markAllRead: {id: 'notifications.mark_all_read', defaultMessage: 'Mark all as read'},
    hiddenDocument: {id: 'notifications.hidden_document', defaultMessage: '{displayId} is in a folder that you cannot open.'},
    emptyTitle: {id: 'notifications.empty.title', defaultMessage: 'No notifications yet'},
    emptyDescription: {id: 'notifications.empty.description', defaultMessage: 'New tasks, approvals, comments and status changes will appear here.'},
});

export function NotificationsScreen({navigation}: RootScreenProps<'Notifications'>) {
    const intl = useIntl();
    const insets = useSafeAreaInsets();
    const openLink = useOpenLink();
    const showSnackBar = useSnackBar();
    const showError = useErrorSnackBar();
    const query = useGetNotificationsInfiniteQuery();
    const unreadCount = useGetUnreadCountQuery().data?.unreadCount;
    const [markRead] = useMarkNotificationReadMutation();
    const [markAllRead] = useMarkAllNotificationsReadMutation();

    function reportFailure(mutation: {unwrap: () => Promise<unknown>}) {
        mutation.unwrap().catch(showError);
    }

    function openNotification(notification: Notification) {
        const {documentId, displayId} = notification;
        openLink(buildNotificationLink(notification));
        if (documentId === null) {
            showSnackBar({tone: 'info', text: intl.formatMessage(messages.hiddenDocument, {displayId})});
        }
    }

    return (
        <Screen
            title={intl.formatMessage(messages.title)}
            onBack={navigation.goBack}
            actions={(
                <IconButton
                    icon='check-all'
                    label={intl.formatMessage(messages.markAllRead)}
                    isDisabled={!unreadCount}
                    onPress={() => reportFailure(markAllRead())}
                    testID='notifications.mark_all_read.button'
                />
            )}
            testID='notifications.screen'
        >
            <NotificationPermissionNotice/>
            <QueryView query={query}>
                {({pages}) => (
                    <RefreshableList
                        data={pages.flatMap((page) => page.items)}
                        keyExtractor={(item) => item.id}
                        renderItem={({item}) => (
                            <NotificationRow
                                notification={item}
                                onOpen={() => openNotification(item)}
                                onMarkRead={() => reportFailure(markRead(item.id))}
                            />
                        )}
                        contentContainerStyle={{paddingBottom: insets.bottom}}
                        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                        onRefresh={query.refetch}
                        ListEmptyComponent={(
                            <EmptyState
                                icon='bell-outline'
                                title={intl.formatMessage(messages.emptyTitle)}
                                description={intl.formatMessage(messages.emptyDescription)}
                            />
                        )}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
