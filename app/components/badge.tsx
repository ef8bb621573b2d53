import {View} from 'react-native';

import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';

type Props = {
    count: number;
};

const MAX_DISPLAYED_COUNT = 99;

const useStyles = createStylesHook((theme) => ({
    frame: {position: 'absolute', top: -6, left: '50%', width: 40, alignItems: 'flex-start', pointerEvents: 'none'},
    badge: {
        minWidth: 18,
        paddingHorizontal: 4,
        paddingVertical: 1,
        borderRadius: 9,
        alignItems: 'center',
        backgroundColor: theme.errorFill,
    },
}));

/** A count over the top right corner of its parent. The parent's accessibility label states the count. */
export function Badge({count}: Props) {
    const styles = useStyles();
    if (count === 0) {
        return null;
    }
    return (
        <View
            aria-hidden={true}
            style={styles.frame}
        >
            <View style={styles.badge}>
                <AppText
                    size='caption'
                    color='lightLabel'
                    isBold={true}
                    allowFontScaling={false}
                    numberOfLines={1}
                >
                    {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
                </AppText>
            </View>
        </View>
    );
}
