import {Pressable, StyleSheet, View} from 'react-native';

import {GUTTER, MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {AppText} from './app_text';
import {IconTile} from './icon_tile';
import {SecondaryText} from './secondary_text';

import type {ReactNode} from 'react';

type Props = {
    title: ReactNode;

    /** Limits the title to two lines. The default is true. */
    truncatesTitle?: boolean;
    subtitle?: ReactNode;
    leading: ReactNode;
    trailing?: ReactNode;

    /** An icon button at the trailing edge. It overlays the row, because a screen reader skips nested buttons. */
    button?: ReactNode;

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
    contentBeforeButton: {paddingRight: MIN_TOUCH_SIZE},
    button: {position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'box-none'},
    texts: {flex: 1, gap: 2},
    details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4, marginTop: 4},
}));

function PressableRow({truncatesTitle = true, ...props}: Props) {
    const {title, subtitle, leading, trailing, button, body, children, isSelected, hasErrorEdge, ...rest} = props;
    const styles = useStyles();

    return (
        <Pressable
            {...rest}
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
            <View style={[styles.content, Boolean(button) && styles.contentBeforeButton]}>
                <View style={styles.texts}>
                    <AppText
                        color='headerText'
                        numberOfLines={truncatesTitle ? 2 : undefined}
                    >
                        {title}
                    </AppText>
                    {Boolean(subtitle) && <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText>}
                    {body}
                    {children ? <View style={styles.details}>{children}</View> : null}
                </View>
                {trailing}
            </View>
        </Pressable>
    );
}

export function ListRow(props: Props) {
    const styles = useStyles();
    return (
        <View>
            <PressableRow {...props}/>
            {props.button ? <View style={styles.button}>{props.button}</View> : null}
        </View>
    );
}
