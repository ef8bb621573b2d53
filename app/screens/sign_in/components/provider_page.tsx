import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Spinner} from '@components/spinner';
import {useServices} from '@context/services';
import {createStylesHook} from '@context/theme';
import {SSO_RETURN_URLS} from '@contract/sso-clients';

import type {SsoWebViewProps} from '@typings/platform/sso';

type Props = Pick<SsoWebViewProps, 'url' | 'onReturn' | 'onError'>;

const useStyles = createStylesHook((theme) => ({
    page: {flex: 1},
    overlay: {backgroundColor: theme.background},
}));

/** The identity provider's login page, under a spinner until it has loaded. */
export function ProviderPage(props: Props) {
    const styles = useStyles();
    const {SsoWebView} = useServices();
    const [isLoaded, setIsLoaded] = useState(false);

    // The iOS web view avoids the keyboard by itself.
    return (
        <KeyboardAvoidingView
            behavior='padding'
            automaticOffset={true}
            enabled={Platform.OS === 'android'}
            style={styles.page}
        >
            <SafeAreaView
                edges={['bottom']}
                style={styles.page}
            >
                <SsoWebView
                    {...props}
                    returnUrl={SSO_RETURN_URLS.app}
                    onLoad={() => setIsLoaded(true)}
                />
                {!isLoaded && <View style={[StyleSheet.absoluteFill, styles.overlay]}><Spinner/></View>}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}
