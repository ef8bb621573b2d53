import {Pressable, View} from 'react-native';

import {createStylesHook} from '@context/theme';

import {AppText} from '../app_text';
import {Icon} from '../icon';
import {IconTile} from '../icon_tile';
import {SecondaryText} from '../secondary_text';

import type {Discussion} from '@typings/api';

type Props = {
    visibility: Discussion['visibility'];
    title: string;
    subtitle: string;
    onPress: () => void;
    testID: string;
};

export const VISIBILITY_ICONS = {public: 'forum-outline', private: 'lock-outline'} as const;

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, marginHorizontal: -8, padding: 8, borderRadius: 4},
    pressed: {backgroundColor: theme.pressedBackground},
    texts: {flex: 1},
}));

export function DiscussionRow({visibility, title, subtitle, onPress, testID}: Props) {
    const styles = useStyles();
    return (
        <Pressable
            role='button'
            onPress={() => onPress()}
            style={({pressed}) => [styles.row, pressed && styles.pressed]}
            testID={testID}
        >
            <IconTile icon={VISIBILITY_ICONS[visibility]}/>
            <View style={styles.texts}>
                <AppText
                    color='headerText'
                    numberOfLines={2}
                >
                    {title}
                </AppText>
                <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText>
            </View>
            <Icon name='chevron-right'/>
        </Pressable>
    );
}
