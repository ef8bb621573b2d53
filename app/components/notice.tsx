import {StyleSheet, View} from 'react-native';

import {useTheme} from '@context/theme';

import {AppText} from './app_text';
import {Icon} from './icon';

import type {ReactNode} from 'react';

const TONES = {
    info: {icon: 'information-outline', iconColor: 'link', fill: 'panel'},
    warning: {icon: 'alert-outline', iconColor: 'text', fill: 'warningTint'},
    error: {icon: 'alert-circle-outline', iconColor: 'error', fill: 'errorTint'},
} as const;

type Props = {
    tone: keyof typeof TONES;
    text: string;
    title?: string;

    /** Buttons under the text. */
    children?: ReactNode;
    testID?: string;
};

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', gap: 12, padding: 12, borderRadius: 4},
    body: {flex: 1, gap: 4},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4},
});

export function Notice({tone, text, title, children, testID}: Props) {
    const theme = useTheme();
    const {icon, iconColor, fill} = TONES[tone];

    return (
        <View
            role='alert'
            aria-live='polite'
            style={[styles.notice, {backgroundColor: theme[fill]}]}
            testID={testID}
        >
            <Icon
                name={icon}
                size={20}
                color={iconColor}
            />
            <View style={styles.body}>
                {title !== undefined && (
                    <AppText
                        size='small'
                        isBold={true}
                    >
                        {title}
                    </AppText>
                )}
                <AppText size='small'>{text}</AppText>
                {children ? <View style={styles.actions}>{children}</View> : null}
            </View>
        </View>
    );
}
