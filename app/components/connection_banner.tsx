import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {useTheme} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {selectIsOnline} from '@selectors/device';

import {AppText} from './app_text';
import {Icon} from './icon';

const RECOVERY_DISPLAY_MS = 2_000;

const messages = defineMessages({
    offline: {id: 'connection.offline', defaultMessage: 'No connection. Showing saved data.'},
    restored: {id: 'connection.restored', defaultMessage: 'Connection restored.'},
});

const OFFLINE_BANNER = {message: messages.offline, icon: 'airplane', fill: 'text', label: 'background'} as const;
const RESTORED_BANNER = {message: messages.restored, icon: 'check', fill: 'success', label: 'darkLabel'} as const;

const styles = StyleSheet.create({
    banner: {
        minHeight: 40,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
    },
    text: {flex: 1},
});

/** Stays while the device is offline, and turns green briefly when it reconnects. */
export function ConnectionBanner() {
    const intl = useIntl();
    const theme = useTheme();
    const isOnline = useAppSelector(selectIsOnline);
    const [isVisible, setIsVisible] = useState(!isOnline);
    const {message, icon, fill, label} = isOnline ? RESTORED_BANNER : OFFLINE_BANNER;

    if (!isOnline && !isVisible) {
        setIsVisible(true);
    }

    useEffect(() => {
        if (!isOnline || !isVisible) {
            return undefined;
        }
        const timer = setTimeout(() => setIsVisible(false), RECOVERY_DISPLAY_MS);
        return () => clearTimeout(timer);
    }, [isOnline, isVisible]);

    return isVisible && (
        <View
            role='alert'
            aria-live='polite'
            style={[styles.banner, {backgroundColor: theme[fill]}]}
        >
            <Icon
                name={icon}
                size={18}
                color={label}
            />
            <AppText
                size='small'
                color={label}
                style={styles.text}
            >
                {intl.formatMessage(message)}
            </AppText>
        </View>
    );
}
