import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';

import {ListRow} from '@components/list_row';
import {NotificationIcon} from '@components/notifications/notification_icon';
import {Caption} from '@components/secondary_text';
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

const DOT_SIZE = 10;

const useStyles = createStylesHook((theme) => ({
    button: {padding: (MIN_TOUCH_SIZE - DOT_SIZE) / 2, borderRadius: MIN_TOUCH_SIZE / 2},
    pressed: {backgroundColor: theme.border},
    dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: theme.link},
}));

function MarkReadButton({onPress}: {onPress: () => void}) {
    const intl = useIntl();
    const styles = useStyles();
    const label = intl.formatMessage({id: 'notifications.mark_read', defaultMessage: 'Mark as read'});

    return (
        <Pressable
            role='button'
            aria-label={label}
            onPress={onPress}
            style={({pressed}) => [styles.button, pressed && styles.pressed]}
            testID='notifications.mark_read.button'
        >
            <View style={styles.dot}/>
        </Pressable>
    );
}

export function NotificationRow({notification, onOpen, onMarkRead}: Props) {
    const intl = useIntl();
    const {event, headline, documentTitle, displayId, stageName, actorName, createdAt, read} = notification;

    return (
        <ListRow
            title={headline}
            subtitle={documentTitle ?? displayId}
            leading={<NotificationIcon event={event}/>}
            button={!read && <MarkReadButton onPress={onMarkRead}/>}
            onPress={onOpen}
            testID='notifications.row'
        >
            {stageName !== null && (
                <Tag
                    label={stageName}
                    tone='info'
                />
            )}
            <Caption>{[actorName, formatDateTime(intl, createdAt)].filter(Boolean).join(' · ')}</Caption>
        </ListRow>
    );
}
