import {ScrollView, View} from 'react-native';

import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';
import {Illustration} from './illustration';

import type {IconName} from './icon';
import type {ReactNode} from 'react';

type Props = {
    icon: IconName;
    title: string;
    description?: string;

    /** Buttons under the text. */
    children?: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 32,
        backgroundColor: theme.background,
    },
    text: {alignSelf: 'stretch', textAlign: 'center'},
    buttons: {gap: 8, marginTop: 8},
}));

export function EmptyState({icon, title, description, children}: Props) {
    const styles = useStyles();
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
        >
            <Illustration icon={icon}/>
            <AppText
                role='heading'
                size='heading'
                isBold={true}
                style={styles.text}
            >
                {title}
            </AppText>
            {description !== undefined && (
                <AppText
                    color='secondaryText'
                    style={styles.text}
                >
                    {description}
                </AppText>
            )}
            {children ? <View style={styles.buttons}>{children}</View> : null}
        </ScrollView>
    );
}
