import {Pressable, View} from 'react-native';

import {MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {AppText} from '../app_text';
import {Icon, type IconName} from '../icon';

type Props = {
    label: string;
    isActive: boolean;

    /** A `button` opens a choice, and a `checkbox` toggles. */
    role?: 'button' | 'checkbox';
    accessibilityLabel?: string;
    onPress: () => void;
    testID?: string;
};

const useStyles = createStylesHook((theme) => ({
    touchTarget: {minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center'},
    pressed: {opacity: 0.72},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 16,
        backgroundColor: theme.chip,
    },
    active: {backgroundColor: theme.primary},
    label: {flexShrink: 1},
}));

export function Chip({label, isActive, role = 'button', accessibilityLabel, onPress, testID}: Props) {
    const styles = useStyles();
    const color = isActive ? 'lightLabel' : 'text';
    const icon: IconName = role === 'button' ? 'chevron-down' : 'close';

    return (
        <Pressable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={role === 'checkbox' ? isActive : undefined}
            onPress={() => onPress()}
            style={({pressed}) => [styles.touchTarget, pressed && styles.pressed]}
            testID={testID}
        >
            <View style={[styles.chip, isActive && styles.active]}>
                <AppText
                    size='small'
                    color={color}
                    numberOfLines={1}
                    style={styles.label}
                >
                    {label}
                </AppText>
                {(role === 'button' || isActive) && (
                    <Icon
                        name={icon}
                        size={16}
                        color={color}
                    />
                )}
            </View>
        </Pressable>
    );
}
