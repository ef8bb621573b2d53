import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {useServices} from '@context/services';
import {useAppSelector} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectIsForeground} from '@selectors/device';

import {Button} from '../button';
import {Notice} from '../notice';

import type {NotificationPermission} from '@typings/platform/notifications';

type Props = {

    /** Adds a button that declines. Also called once the user has answered the system's dialog. */
    onDismiss?: () => void;
};

const messages = defineMessages({
    reason: {id: 'notifications.permission.reason', defaultMessage: 'Turn on notifications to hear about new tasks and deadlines while Paraph is closed.'},
    request: {id: 'notifications.permission.request', defaultMessage: 'Turn on'},
    dismiss: {id: 'notifications.permission.dismiss', defaultMessage: 'Not now'},
});

const styles = StyleSheet.create({
    container: {paddingHorizontal: GUTTER, paddingVertical: 12},
});

/** Gives the reason for the notification permission and asks for it. It renders nothing once that is granted. */
export function NotificationPermissionNotice({onDismiss}: Props) {
    const intl = useIntl();
    const {notifications, openSystemSettings} = useServices();
    const isForeground = useAppSelector(selectIsForeground);
    const [permission, setPermission] = useState<NotificationPermission>('granted');
    const [requestPermission] = useSubmit(async () => {
        setPermission(await notifications.requestPermission());
        onDismiss?.();
    });

    // The user can change the permission in the system's settings while the app is in the background.
    useEffect(() => {
        if (isForeground) {
            notifications.getPermission().then(setPermission);
        }
    }, [isForeground, notifications]);

    if (permission === 'granted') {
        return null;
    }
    const isDenied = permission === 'denied';

    return (
        <View style={styles.container}>
            <Notice
                tone='info'
                text={intl.formatMessage(messages.reason)}
                testID='notification_permission.notice'
            >
                <Button
                    label={intl.formatMessage(isDenied ? commonMessages.openSettings : messages.request)}
                    isCompact={true}
                    onPress={isDenied ? openSystemSettings : requestPermission}
                    testID='notification_permission.request.button'
                />
                {onDismiss && (
                    <Button
                        label={intl.formatMessage(messages.dismiss)}
                        variant='link'
                        isCompact={true}
                        onPress={onDismiss}
                        testID='notification_permission.dismiss.button'
                    />
                )}
            </Notice>
        </View>
    );
}
