import {View} from 'react-native';

import {MAX_CONTENT_WIDTH} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {ConnectionBanner} from './connection_banner';
import {ScreenHeader, type ScreenHeaderProps} from './screen_header';

import type {ReactNode} from 'react';

export type ScreenProps = ScreenHeaderProps & {

    /** Uses the grey background, for screens made of settings groups. */
    isGrouped?: boolean;
    testID: string;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    screen: {flex: 1, backgroundColor: theme.background},
    grouped: {backgroundColor: theme.groupedBackground},
    column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
}));

/** The frame of a signed-in screen: header, connection banner and one width-limited column. */
export function Screen({isGrouped, testID, children, ...headerProps}: ScreenProps) {
    const styles = useStyles();
    return (
        <View
            style={[styles.screen, isGrouped && styles.grouped]}
            testID={testID}
        >
            <ScreenHeader {...headerProps}/>
            <ConnectionBanner/>
            <View style={styles.column}>{children}</View>
        </View>
    );
}
