import {StyleSheet, View} from 'react-native';

import {StoredImage} from '@components/stored_image';
import {fitRectangle, rotateCorners, rotateSize} from '@utils/geometry';

import {OutlineOverlay} from './outline_overlay';

import type {Size} from '@typings/geometry';
import type {ScanPage} from '@typings/outbox';

type Props = Size & {page: ScanPage};

const styles = StyleSheet.create({
    box: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});

/** Shows a page's photo, rotated and with its crop, centered in a box of the given size. */
export function PagePhoto({page, width, height}: Props) {
    const {path, size, corners, quarterTurnCount} = page;
    const bounds = fitRectangle(rotateSize(size, quarterTurnCount), {width, height});

    return (
        <View style={[styles.box, {width, height}]}>
            <StoredImage
                path={path}
                accessibilityLabel=''
                style={[rotateSize(bounds, quarterTurnCount), {transform: [{rotate: `${90 * quarterTurnCount}deg`}]}]}
            />
            {corners && (
                <OutlineOverlay
                    corners={rotateCorners(corners, quarterTurnCount)}
                    bounds={bounds}
                />
            )}
        </View>
    );
}
