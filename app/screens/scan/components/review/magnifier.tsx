import {View} from 'react-native';

import {Icon} from '@components/icon';
import {createStylesHook} from '@context/theme';

import {PagePhoto} from '../page_photo';

import type {Point, Size} from '@typings/geometry';
import type {ScanPage} from '@typings/outbox';

type Props = {
    page: ScanPage;
    photoSize: Size;

    /** Fractions of `photoSize`. */
    point: Point;
};

const DIAMETER = 104;
const ZOOM = 2.5;

const useStyles = createStylesHook((theme) => ({
    lens: {
        position: 'absolute',
        top: 8,
        width: DIAMETER,
        height: DIAMETER,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: DIAMETER / 2,
        borderWidth: 2,
        borderColor: theme.primary,
        backgroundColor: 'black',
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    left: {left: 8},
    right: {right: 8},
    photo: {position: 'absolute', left: '50%', top: '50%'},
}));

/** Shows the part of the photo that the finger covers, on the side away from the finger. */
export function Magnifier({page, photoSize, point}: Props) {
    const styles = useStyles();
    const [width, height] = [photoSize.width * ZOOM, photoSize.height * ZOOM];
    const transform = [{translateX: -point.x * width}, {translateY: -point.y * height}];

    return (
        <View style={[styles.lens, point.x < 0.5 ? styles.right : styles.left]}>
            <View style={[styles.photo, {transform}]}>
                <PagePhoto
                    page={{...page, corners: null}}
                    width={width}
                    height={height}
                />
            </View>
            <Icon
                name='plus'
                color='primary'
            />
        </View>
    );
}
