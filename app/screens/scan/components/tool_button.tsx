import {Pressable, StyleSheet} from 'react-native';

import {AppText} from '@components/app_text';
import {Icon, type IconName} from '@components/icon';

import type {ThemeColor} from '@constants/theme';

type Props = {
    icon: IconName;
    label: string;
    color?: ThemeColor;
    isDisabled?: boolean;
    onPress: () => void;
    testID: string;
};

const styles = StyleSheet.create({
    button: {flex: 1, alignItems: 'center', gap: 4, paddingVertical: 8},
    label: {textAlign: 'center'},
    dimmed: {opacity: 0.4},
});

/** An icon above its label. It takes an equal share of its parent row. */
export function ToolButton({icon, label, color = 'text', isDisabled, onPress, testID}: Props) {
    return (
        <Pressable
            role='button'
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({pressed}) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
            testID={testID}
        >
            <Icon
                name={icon}
                color={color}
            />
            <AppText
                size='caption'
                color={color}
                style={styles.label}
            >
                {label}
            </AppText>
        </Pressable>
    );
}
