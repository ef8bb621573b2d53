import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {commonMessages} from '@i18n/common_messages';

import {AppText} from '../app_text';
import {IconButton} from '../icon_button';

import {NotificationIcon} from './notification_icon';

import type {Notification} from '@typings/api';

type Props = {
    notification: Notification;
    onOpen: () => void;
    onClose: () => void;
};

const useStyles = createStylesHook((theme) => ({
    container: {position: 'absolute', left: 0, right: 0, padding: 8, alignItems: 'center', pointerEvents: 'box-none'},
    banner: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 4,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: theme.border,
        backgroundColor: theme.isDark ? theme.pressedBackground : theme.background,
        boxShadow: '0 6px 16px rgba(0, 0, 0, 0.2)',
    },
    content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 0},
    pressed: {opacity: 0.6},
    texts: {flex: 1},
}));

export function NotificationBanner({notification, onOpen, onClose}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.container, {top: insets.top}]}>
            <View style={styles.banner}>
                <Pressable
                    role='button'
                    onPress={onOpen}
                    style={({pressed}) => [styles.content, pressed && styles.pressed]}
                    testID='notification_banner.open.button'
                >
                    <NotificationIcon event={notification.event}/>
                    <View style={styles.texts}>
                        <AppText
                            size='small'
                            color='headerText'
                            isBold={true}
                            numberOfLines={2}
                        >
                            {notification.headline}
                        </AppText>
                        <AppText
                            size='small'
                            numberOfLines={1}
                        >
                            {notification.documentTitle ?? notification.displayId}
                        </AppText>
                    </View>
                </Pressable>
                <IconButton
                    icon='close'
                    label={intl.formatMessage(commonMessages.close)}
                    color='secondaryText'
                    onPress={onClose}
                    testID='notification_banner.close.button'
                />
            </View>
        </View>
    );
}
