import {StyleSheet} from 'react-native';

import {GUTTER, type ThemeColor} from '@constants/theme';

import {AppText} from './app_text';

type Props = {
    title: string;
    color?: ThemeColor;
};

const styles = StyleSheet.create({
    heading: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8},
});

/** The heading of a group of list rows. */
export function GroupHeading({title, color = 'secondaryText'}: Props) {
    return (
        <AppText
            role='heading'
            size='small'
            color={color}
            isBold={true}
            style={styles.heading}
        >
            {title}
        </AppText>
    );
}
