import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen, type ScreenProps} from '../screen';

const styles = StyleSheet.create({
    frame: {flex: 1},
});

/** A `Screen` whose footer stays above the keyboard. The keyboard covers the footer's bottom inset. */
export function KeyboardAvoidingScreen(screenProps: ScreenProps) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior='padding'
            keyboardVerticalOffset={-insets.bottom}
            style={styles.frame}
        >
            <Screen {...screenProps}/>
        </KeyboardAvoidingView>
    );
}
