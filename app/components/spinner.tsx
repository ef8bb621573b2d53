import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '@context/theme';

const styles = StyleSheet.create({
    spinner: {flexGrow: 1, padding: 24},
});

export function Spinner() {
    const intl = useIntl();
    return (
        <ActivityIndicator
            aria-label={intl.formatMessage({id: 'common.loading', defaultMessage: 'Loading'})}
            color={useTheme().link}
            style={styles.spinner}
        />
    );
}
