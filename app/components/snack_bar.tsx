import {useEffect, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER, MAX_CONTENT_WIDTH} from '@constants/theme';
import {SnackBarContext, type SnackBarMessage} from '@context/snack_bar';
import {useTheme} from '@context/theme';

import {AppText} from './app_text';
import {Icon} from './icon';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;

/** Clears the tab bar and the floating button above it. */
const BOTTOM_OFFSET = 144;

const TONES = {
    success: {icon: 'check', fill: 'success', label: 'darkLabel'},
    error: {icon: 'alert-circle-outline', fill: 'errorFill', label: 'lightLabel'},
    info: {icon: 'information-outline', fill: 'text', label: 'background'},
} as const;

const styles = StyleSheet.create({
    container: {position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none'},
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

function SnackBar({message: {text, tone, action}, onClose}: {message: SnackBarMessage; onClose: () => void}) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const {icon, fill, label} = TONES[tone];

    return (
        <View style={[styles.container, {bottom: BOTTOM_OFFSET + insets.bottom}]}>
            <View
                style={[styles.bar, {backgroundColor: theme[fill]}]}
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

    useEffect(() => {
        if (!message) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(message.text);
        const timer = setTimeout(() => setMessage(undefined), message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
        return () => clearTimeout(timer);
    }, [message]);

    return (
        <SnackBarContext value={setMessage}>
            {children}
            {message && (
                <SnackBar
                    message={message}
                    onClose={() => setMessage(undefined)}
                />
            )}
        </SnackBarContext>
    );
}
