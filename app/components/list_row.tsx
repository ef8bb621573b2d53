import {Pressable, StyleSheet, View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';
import {IconTile} from './icon_tile';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    subtitle?: string;
    leading: ReactNode;
    trailing?: ReactNode;

    /** A full-width block under the subtitle, such as a search snippet. */
    body?: ReactNode;

    /** Tags and captions under the subtitle. */
    children?: ReactNode;

    /** Replaces `leading` with a check mark. */
    isSelected?: boolean;
    hasErrorEdge?: boolean;
    onPress: () => void;
    onLongPress?: () => void;
    testID?: string;
};

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', gap: 12, paddingLeft: GUTTER},
    pressed: {backgroundColor: theme.pressedBackground},
    selected: {backgroundColor: theme.panel},
    errorEdge: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, backgroundColor: theme.error},
    leading: {paddingTop: 16},
    content: {
        flex: 1,
        minHeight: 72,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 12,
        paddingRight: GUTTER,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: theme.divider,
    },
    texts: {flex: 1, gap: 2},
    details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4, marginTop: 4},
}));

export function ListRow(props: Props) {
    const {title, subtitle, leading, trailing, body, children, isSelected, hasErrorEdge, ...pressableProps} = props;
    const styles = useStyles();

    return (
        <Pressable
            {...pressableProps}
            role='button'
            aria-selected={isSelected}
            style={({pressed}) => [styles.row, isSelected && styles.selected, pressed && styles.pressed]}
        >
            {hasErrorEdge && <View style={styles.errorEdge}/>}
            <View style={styles.leading}>
                {isSelected ? (
                    <IconTile
                        icon='check'
                        color='lightLabel'
                        backgroundColor='primary'
                    />
                ) : leading}
            </View>
            <View style={styles.content}>
                <View style={styles.texts}>
                    <AppText
                        color='headerText'
                        numberOfLines={2}
                    >
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText
                            size='small'
                            color='secondaryText'
                            numberOfLines={2}
                        >
                            {subtitle}
                        </AppText>
                    )}
                    {body}
                    {children ? <View style={styles.details}>{children}</View> : null}
                </View>
                {trailing}
            </View>
        </Pressable>
    );
}
