import {StyleSheet, View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';

import type {ReactNode} from 'react';

type Props = {
    title: string;

    /** A compact button beside the title. */
    action?: ReactNode;
    testID?: string;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    section: {
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingTop: 8,
        paddingBottom: 20,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: theme.divider,
    },

    // The margin aligns the label of a compact button with the gutter.
    header: {minHeight: 44, flexDirection: 'row', alignItems: 'center', marginRight: -12},
    title: {flex: 1},
}));

export function Section({title, action, testID, children}: Props) {
    const styles = useStyles();
    return (
        <View
            style={styles.section}
            testID={testID}
        >
            <View style={styles.header}>
                <AppText
                    role='heading'
                    color='headerText'
                    isBold={true}
                    style={styles.title}
                >
                    {title}
                </AppText>
                {action}
            </View>
            {children}
        </View>
    );
}
