import {useEffect, useReducer, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER, MAX_CONTENT_WIDTH} from '@constants/theme';
import {SnackBarContext, SnackBarOffsetContext, type SnackBarMessage} from '@context/snack_bar';
import {useTheme} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {selectIsAppLocked} from '@selectors/app_lock';

import {AppText} from './app_text';
import {Icon} from './icon';

type Props = {
    message: SnackBarMessage;

    /** The total height of the bottom views that the snack bar must not cover. */
    offset: number;
    onClose: () => void;
};

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
const MARGIN = 8;

const TONES = {
    success: {icon: 'check', fill: 'success', label: 'darkLabel'},
    error: {icon: 'alert-circle-outline', fill: 'errorFill', label: 'lightLabel'},
    info: {icon: 'information-outline', fill: 'text', label: 'background'},
} as const;

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        top: 0,
        left: GUTTER,
        right: GUTTER,
        bottom: 0,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    bar: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        borderRadius: 8,
    },
    text: {flex: 1, paddingHorizontal: 12, paddingVertical: 8},
    action: {padding: GUTTER},
    pressed: {opacity: 0.6},
});

/** The snack bar moves to the top of the window when `offset` leaves no room at the bottom. */
function usePositionStyle(offset: number): ViewStyle {
    const insets = useSafeAreaInsets();
    const windowHeight = useWindowDimensions().height;
    const keyboardHeight = useKeyboardState(({isVisible, height}) => (isVisible ? height : 0));

    if (offset >= windowHeight) {
        return {marginTop: insets.top + MARGIN};
    }
    return {marginTop: 'auto', marginBottom: keyboardHeight + Math.max(offset, insets.bottom) + MARGIN};
}

function SnackBar({message: {text, tone, action}, offset, onClose}: Props) {
    const theme = useTheme();
    const positionStyle = usePositionStyle(offset);
    const {icon, fill, label} = TONES[tone];

    return (
        <View style={styles.container}>
            <View
                style={[styles.bar, positionStyle, {backgroundColor: theme[fill]}]}
                testID='snack_bar'
            >
                <Icon
                    name={icon}
                    size={20}
                    color={label}
                />
                <AppText
                    size='small'
                    color={label}
                    style={styles.text}
                >
                    {text}
                </AppText>
                {action && (
                    <Pressable
                        role='button'
                        onPress={() => {
                            onClose();
                            action.onPress();
                        }}
                        style={({pressed}) => [styles.action, pressed && styles.pressed]}
                        testID='snack_bar.action.button'
                    >
                        <AppText
                            size='small'
                            color={label}
                            isBold={true}
                        >
                            {action.label}
                        </AppText>
                    </Pressable>
                )}
            </View>
        </View>
    );
}

export function SnackBarProvider({children}: PropsWithChildren) {
    const [message, setMessage] = useState<SnackBarMessage>();
    const [offset, addOffset] = useReducer((total: number, change: number) => total + change, 0);
    const isAppLocked = useAppSelector(selectIsAppLocked);

    useEffect(() => {
        if (message && !isAppLocked) {
            AccessibilityInfo.announceForAccessibility(message.text);
        }
    }, [isAppLocked, message]);

    useEffect(() => {
        if (!message) {
            return undefined;
        }
        const timer = setTimeout(() => setMessage(undefined), message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
        return () => clearTimeout(timer);
    }, [message]);

    return (
        <SnackBarContext value={setMessage}>
            <SnackBarOffsetContext value={addOffset}>{children}</SnackBarOffsetContext>
            {message && (
                <SnackBar
                    message={message}
                    offset={offset}
                    onClose={() => setMessage(undefined)}
                />
            )}
        </SnackBarContext>
    );
}
