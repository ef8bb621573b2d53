import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';
import {FormScrollView} from './form/form_scroll_view';
import {Logo} from './logo';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    description: string;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    screen: {flex: 1, backgroundColor: theme.background},
    form: {width: '100%', maxWidth: 400, alignSelf: 'center', justifyContent: 'center', paddingHorizontal: 24},
    introduction: {alignItems: 'center', gap: 12, marginBottom: 8},
    centered: {textAlign: 'center'},
}));

export function SignInLayout({title, description, children}: Props) {
    const styles = useStyles();
    return (
        <SafeAreaView style={styles.screen}>
            <FormScrollView contentStyle={styles.form}>
                <View style={styles.introduction}>
                    <Logo/>
                    <AppText
                        role='heading'
                        size='display'
                        color='headerText'
                        isBold={true}
                        style={styles.centered}
                    >
                        {title}
                    </AppText>
                    <AppText
                        color='secondaryText'
                        style={styles.centered}
                    >
                        {description}
                    </AppText>
                </View>
                {children}
            </FormScrollView>
        </SafeAreaView>
    );
}
