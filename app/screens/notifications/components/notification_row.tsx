import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';

import {AppText} from '@components/app_text';
import {ListRow} from '@components/list_row';
import {NotificationIcon} from '@components/notification_icon';
import {Tag} from '@components/tag';
import {MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {formatDateTime} from '@utils/format';

import type {Notification} from '@typings/api';

type Props = {
    notification: Notification;
    onOpen: () => void;
    onMarkRead: () => void;
};

const useStyles = createStylesHook((theme) => ({
    readButtonSpace: {width: 20},

    // A sibling of the row, because a screen reader cannot reach a button inside another button.
    readButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        width: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pressed: {backgroundColor: theme.pressedBackground},
    unreadDot: {width: 10, height: 10, borderRadius: 5, backgroundColor: theme.link},
}));

export function NotificationRow({notification, onOpen, onMarkRead}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const {event, headline, documentTitle, displayId, stageName, actorName, createdAt, read} = notification;

    return (
        <View>
            <ListRow
                title={headline}
                subtitle={documentTitle ?? displayId}
                leading={<NotificationIcon event={event}/>}
                trailing={<View style={styles.readButtonSpace}/>}
                onPress={onOpen}
                testID='notifications.row'
            >
                {stageName !== null && (
                    <Tag
                        label={stageName}
                        tone='info'
                    />
                )}
                <AppText
                    size='caption'
                    color='secondaryText'
                >
                    {[actorName, formatDateTime(intl, createdAt)].filter(Boolean).join(' · ')}
                </AppText>
            </ListRow>
            {!read && (
                <Pressable
                    role='button'
                    aria-label={intl.formatMessage({id: 'notifications.mark_read', defaultMessage: 'Mark as read'})}
                    onPress={onMarkRead}
                    style={({pressed}) => [styles.readButton, pressed && styles.pressed]}
                    testID='notifications.mark_read.button'
                >
                    <View style={styles.unreadDot}/>
                </Pressable>
            )}
        </View>
    );
}
