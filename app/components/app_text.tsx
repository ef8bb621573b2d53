import {Text, type TextProps} from 'react-native';

import {TYPE_SCALE, type ThemeColor} from '@constants/theme';
import {useTheme} from '@context/theme';

type Props = TextProps & {
    size?: keyof typeof TYPE_SCALE;
    color?: ThemeColor;
    isBold?: boolean;
};

export function AppText({size = 'body', color = 'text', isBold = false, style, ...textProps}: Props) {
    const theme = useTheme();
    return (
        <Text
            {...textProps}
            style={[TYPE_SCALE[size], {color: theme[color], fontWeight: isBold ? '600' : '400'}, style]}
        />
    );
}
