import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {GUTTER} from '@constants/theme';

import type {ReactNode} from 'react';

type Props = {
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
};

/** Leaves room for the error text under the focused input. */
const KEYBOARD_CLEARANCE = 56;

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: 16, padding: GUTTER},
});

/** A scrolling form that keeps the focused input above the keyboard. */
export function FormScrollView({contentStyle, children}: Props) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.content, contentStyle]}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
