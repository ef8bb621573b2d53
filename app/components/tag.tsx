import {StyleSheet, View} from 'react-native';

import {useTheme} from '@context/theme';

import {AppText} from './app_text';

const TONES = {
    neutral: {label: 'text', fill: 'chip'},
    info: {label: 'linkOnTint', fill: 'primaryTint'},
    success: {label: 'text', fill: 'successTint'},
    warning: {label: 'text', fill: 'warningTint'},
    error: {label: 'error', fill: 'errorTint'},
} as const;

export type TagTone = keyof typeof TONES;

type Props = {
    label: string;
    tone?: TagTone;
};

const styles = StyleSheet.create({
    tag: {flexShrink: 1, alignSelf: 'flex-start', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 4},
});

export function Tag({label, tone = 'neutral'}: Props) {
    const theme = useTheme();
    return (
        <View style={[styles.tag, {backgroundColor: theme[TONES[tone].fill]}]}>
            <AppText
                size='caption'
                color={TONES[tone].label}
                isBold={true}
            >
                {label}
            </AppText>
        </View>
    );
}
