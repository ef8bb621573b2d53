import {StyleSheet, View} from 'react-native';

import {Caption, SecondaryText} from '@components/secondary_text';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import type {ReactNode} from 'react';

type Props = {
    title?: string;
    footer?: string;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    group: {gap: 8},
    card: {borderRadius: 12, overflow: 'hidden', backgroundColor: theme.background},

    // Each row draws a divider at its top. The card clips the first one.
    rows: {marginTop: -StyleSheet.hairlineWidth},
    text: {paddingHorizontal: GUTTER},
}));

export function SettingsGroup({title, footer, children}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.group}>
            {title !== undefined && (
                <SecondaryText
                    role='heading'
                    isBold={true}
                    style={styles.text}
                >
                    {title}
                </SecondaryText>
            )}
            <View style={styles.card}>
                <View style={styles.rows}>{children}</View>
            </View>
            {footer !== undefined && <Caption style={styles.text}>{footer}</Caption>}
        </View>
    );
}
