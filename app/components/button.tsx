import {ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {MIN_TOUCH_SIZE, type ThemeColor} from '@constants/theme';
import {useTheme} from '@context/theme';

import {AppText} from './app_text';
import {Icon, type IconName} from './icon';

type ButtonColors = {label: ThemeColor; fill?: ThemeColor; border?: ThemeColor};

const VARIANTS = {
    filled: {label: 'lightLabel', fill: 'primary'},
    outlined: {label: 'link', border: 'link'},
    tinted: {label: 'linkOnTint', fill: 'primaryTint'},
    link: {label: 'link'},
    destructive: {label: 'lightLabel', fill: 'errorFill'},
    destructiveTinted: {label: 'error', fill: 'errorTint'},
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {label: 'disabled', fill: 'chip'};

type Props = {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isCompact?: boolean;
    isDisabled?: boolean;
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
};

const styles = StyleSheet.create({
    button: {
        minWidth: 64,
        minHeight: 48,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: 4,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12},
    pressed: {opacity: 0.72},
    label: {flexShrink: 1, textAlign: 'center'},
});

export function Button(props: Props) {
    const {label, onPress, variant = 'filled', icon, isCompact, isDisabled, isLoading, style, testID} = props;
    const theme = useTheme();
    const colors: ButtonColors = isDisabled ? DISABLED_COLORS : VARIANTS[variant];

    return (
        <Pressable
            role='button'
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={() => onPress()}
            style={({pressed}) => [
                styles.button,
                isCompact && styles.compact,
                colors.fill && {backgroundColor: theme[colors.fill]},
                colors.border && {borderWidth: 1, borderColor: theme[colors.border]},
                pressed && styles.pressed,
                style,
            ]}
            testID={testID}
        >
            {isLoading && <ActivityIndicator color={theme[colors.label]}/>}
            {icon && !isLoading && (
                <Icon
                    name={icon}
                    size={20}
                    color={colors.label}
                />
            )}
            <AppText
                size={isCompact ? 'small' : 'body'}
                color={colors.label}
                isBold={true}
                style={styles.label}
            >
                {label}
            </AppText>
        </Pressable>
    );
}
