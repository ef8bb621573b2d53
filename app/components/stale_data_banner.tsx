import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectIsOnline} from '@selectors/device';

import {AppText} from './app_text';
import {Button} from './button';

type Props = {
    isNextPage?: boolean;
    onRetry: () => void;
};

/** A faster response replaces the stored data without a banner that would shift the content. */
const SLOW_REFRESH_MS = 1_500;

const messages = defineMessages({
    refreshing: {id: 'stale_data.refreshing', defaultMessage: 'Refreshing… Showing saved data.'},
    refreshFailed: {id: 'stale_data.text', defaultMessage: 'Could not refresh. Showing saved data.'},
    nextPageFailed: {id: 'stale_data.next_page', defaultMessage: 'Could not load the rest of the list.'},
});

const useStyles = createStylesHook((theme) => ({
    banner: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, backgroundColor: theme.panel},
    text: {flex: 1, paddingVertical: 8},
}));

/** Says that stored data is shown while a slow request is running. */
export function SlowRefreshBanner() {
    const intl = useIntl();
    const styles = useStyles();
    const [isSlow, setIsSlow] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(true), SLOW_REFRESH_MS);
        return () => clearTimeout(timer);
    }, []);

    return isSlow && (
        <View style={styles.banner}>
            <AppText
                size='small'
                style={styles.text}
            >
                {intl.formatMessage(messages.refreshing)}
            </AppText>
        </View>
    );
}

/** Reports a failed refresh or next page of data that is still shown. Offline, the connection banner says that. */
export function StaleDataBanner({isNextPage, onRetry}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const isOnline = useAppSelector(selectIsOnline);

    return isOnline && (
        <View style={styles.banner}>
            <AppText
                size='small'
                style={styles.text}
            >
                {intl.formatMessage(isNextPage ? messages.nextPageFailed : messages.refreshFailed)}
            </AppText>
            <Button
                label={intl.formatMessage(commonMessages.retry)}
                variant='link'
                isCompact={true}
                onPress={onRetry}
            />
        </View>
    );
}
