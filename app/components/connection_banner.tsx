import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {selectIsOnline} from '@selectors/device';

import {AppText} from './app_text';
import {Icon} from './icon';

const useStyles = createStylesHook((theme) => ({
    banner: {
        minHeight: 40,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        backgroundColor: theme.text,
    },
    text: {flex: 1},
}));

export function ConnectionBanner() {
    const intl = useIntl();
    const styles = useStyles();
    const isOnline = useAppSelector(selectIsOnline);

    return !isOnline && (
        <View
            role='alert'
            style={styles.banner}
        >
            <Icon
                name='airplane'
                size={18}
                color='background'
            />
            <AppText
                size='small'
                color='background'
                style={styles.text}
            >
                {intl.formatMessage({id: 'connection.offline', defaultMessage: 'No connection. Showing saved data.'})}
            </AppText>
        </View>
    );
}
