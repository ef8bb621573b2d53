import {Pressable, View} from 'react-native';

import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';
import {Icon, type IconName} from './icon';
import {SecondaryText} from './secondary_text';

type Props = {
    label: string;
    maxLabelLineCount?: number;
    description?: string;
    icon?: IconName;
    role?: 'button' | 'radio' | 'checkbox';
    isChecked?: boolean;
    isDestructive?: boolean;
    onPress: () => void;
    testID?: string;
};

const useStyles = createStylesHook((theme) => ({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        marginHorizontal: -8,
        padding: 8,
        borderRadius: 4,
    },
    pressed: {backgroundColor: theme.pressedBackground},
    texts: {flex: 1},
}));

/** A row of a sheet or a picker: an action, a single choice or a multiple choice. */
export function OptionRow({label, maxLabelLineCount, ...props}: Props) {
    const {description, icon, role = 'button', isChecked, isDestructive, onPress, testID} = props;
    const styles = useStyles();

    return (
        <Pressable
            role={role}
            aria-checked={isChecked}
            onPress={() => onPress()}
            style={({pressed}) => [styles.row, pressed && styles.pressed]}
            testID={testID}
        >
            {icon && (
                <Icon
                    name={icon}
                    color={isDestructive ? 'error' : 'secondaryText'}
                />
            )}
            <View style={styles.texts}>
                <AppText
                    color={isDestructive ? 'error' : 'text'}
                    numberOfLines={maxLabelLineCount}
                >
                    {label}
                </AppText>
                {description !== undefined && <SecondaryText>{description}</SecondaryText>}
            </View>
            {isChecked && (
                <Icon
                    name={role === 'checkbox' ? 'checkbox-marked' : 'check'}
                    color='link'
                />
            )}
            {!isChecked && role === 'checkbox' && <Icon name='checkbox-blank-outline'/>}
        </Pressable>
    );
}
