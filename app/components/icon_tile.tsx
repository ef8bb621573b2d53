import {StyleSheet, View} from 'react-native';

import {useTheme} from '@context/theme';

import {Icon, type IconName} from './icon';

import type {ThemeColor} from '@constants/theme';

type Props = {
    icon: IconName;
    color?: ThemeColor;
    backgroundColor?: ThemeColor;
};

const styles = StyleSheet.create({
    tile: {width: 40, height: 40, borderRadius: 8, alignItems: 'center', justifyContent: 'center'},
});

export function IconTile({icon, color = 'linkOnTint', backgroundColor = 'primaryTint'}: Props) {
    const theme = useTheme();
    return (
        <View style={[styles.tile, {backgroundColor: theme[backgroundColor]}]}>
            <Icon
                name={icon}
                color={color}
            />
        </View>
    );
}
