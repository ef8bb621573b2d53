import {StyleSheet, View} from 'react-native';

import {useTheme} from '@context/theme';

import {AppText} from './app_text';

type Props = {
    name: string;
    size?: number;
};

const styles = StyleSheet.create({
    avatar: {alignItems: 'center', justifyContent: 'center'},
});

export function Avatar({name, size = 32}: Props) {
    const theme = useTheme();
    const initials = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter).join('').toUpperCase();

    return (
        <View
            aria-hidden={true}
            style={[styles.avatar, {width: size, height: size, borderRadius: size / 2, backgroundColor: theme.primary}]}
        >
            <AppText
                size={size > 40 ? 'heading' : 'caption'}
                color='lightLabel'
                isBold={true}
                allowFontScaling={false}
            >
                {initials}
            </AppText>
        </View>
    );
}
