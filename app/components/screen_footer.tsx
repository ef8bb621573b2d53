import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {BottomBar} from './bottom_bar';

import type {PropsWithChildren} from 'react';

const VERTICAL_PADDING = 12;

const useStyles = createStylesHook((theme) => ({
    footer: {
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingTop: VERTICAL_PADDING,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: theme.border,
        backgroundColor: theme.background,
    },
}));

/** Pins a screen's main actions above the bottom safe area. */
export function ScreenFooter({children}: PropsWithChildren) {
    const styles = useStyles();
    const paddingBottom = VERTICAL_PADDING + useSafeAreaInsets().bottom;
    return <BottomBar style={[styles.footer, {paddingBottom}]}>{children}</BottomBar>;
}
