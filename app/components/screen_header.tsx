import {useIntl} from 'react-intl';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook} from '@context/theme';
import {commonMessages} from '@i18n/common_messages';

import {AppText} from './app_text';
import {IconButton} from './icon_button';

import type {ReactNode} from 'react';

export type ScreenHeaderProps = {
    title: string;

    /** Shows a back button. */
    onBack?: () => void;

    /** Icon buttons at the trailing edge. */
    actions?: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    header: {backgroundColor: theme.groupedBackground},
    bar: {
        minHeight: Platform.OS === 'ios' ? 44 : 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 4,
        paddingRight: 8,
    },
    title: {flex: 1, fontSize: 17, paddingHorizontal: 12},
    titleAfterButton: {paddingLeft: 4},
}));

export function ScreenHeader({title, onBack, actions}: ScreenHeaderProps) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.header, {paddingTop: insets.top}]}>
            <View style={styles.bar}>
                {onBack && (
                    <IconButton
                        icon={Platform.OS === 'ios' ? 'arrow-back-ios' : 'arrow-left'}
                        label={intl.formatMessage(commonMessages.back)}
                        onPress={onBack}
                        testID='header.back.button'
                    />
                )}
                <AppText
                    role='heading'
                    color='headerText'
                    isBold={true}
                    numberOfLines={1}
                    style={[styles.title, onBack && styles.titleAfterButton]}
                >
                    {title}
                </AppText>
                {actions}
            </View>
        </View>
    );
}
