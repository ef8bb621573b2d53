import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {createStylesHook, useTheme} from '@context/theme';

import {Icon, type IconName} from './icon';

type Props = {
    icon: IconName;
};

const useStyles = createStylesHook((theme) => ({
    emblem: {
        position: 'absolute',
        right: 14,
        bottom: 4,
        width: 44,
        height: 44,
        borderRadius: 22,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.primary,
    },
}));

/** An initialled page with an emblem, for empty and error states. */
export function Illustration({icon}: Props) {
    const theme = useTheme();
    const styles = useStyles();

    return (
        <View aria-hidden={true}>
            <Svg
                width={140}
                height={120}
                fill='none'
                strokeLinecap='round'
                strokeLinejoin='round'
            >
                <Circle
                    cx={70}
                    cy={60}
                    r={58}
                    fill={theme.primaryTint}
                />
                <Path
                    d='M40 18h44l16 16v68H40zM84 18v16h16'
                    fill={theme.background}
                    stroke={theme.disabled}
                    strokeWidth={2}
                />
                <Path
                    d='M50 38h22M50 50h40M50 62h32'
                    stroke={theme.border}
                    strokeWidth={4}
                />
                <Path
                    d='M50 90c6-14 12-16 10-8s-4 8 2 3 4 3 12-1'
                    stroke={theme.link}
                    strokeWidth={2}
                />
            </Svg>
            <View style={styles.emblem}>
                <Icon
                    name={icon}
                    color='lightLabel'
                />
            </View>
        </View>
    );
}
