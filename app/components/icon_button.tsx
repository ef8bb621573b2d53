import {Pressable, View} from 'react-native';

import {MIN_TOUCH_SIZE, type ThemeColor} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {Badge} from './badge';
import {Icon, type IconName} from './icon';

type Props = {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ThemeColor;
    badgeCount?: number;
    isDisabled?: boolean;
    testID?: string;
};

const useStyles = createStylesHook((theme) => ({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: MIN_TOUCH_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pressed: {backgroundColor: theme.border},
}));

export function IconButton({icon, label, onPress, color = 'headerText', badgeCount = 0, isDisabled, testID}: Props) {
    const styles = useStyles();
    return (
        <Pressable
            role='button'
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({pressed}) => [styles.button, pressed && styles.pressed]}
            testID={testID}
        >
            <View>
                <Icon
                    name={icon}
                    color={isDisabled ? 'disabled' : color}
                />
                <Badge count={badgeCount}/>
            </View>
        </Pressable>
    );
}
