import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {THEMES} from '@constants/theme';

import type {Quadrilateral, Size} from '@typings/geometry';

type Props = {

    /** Fractions of `bounds`. */
    corners: Quadrilateral;

    /** The image's rectangle in the parent view. */
    bounds: Size & {left: number; top: number};
    testID?: string;
};

const styles = StyleSheet.create({
    overlay: {position: 'absolute', pointerEvents: 'none'},
});

/** Draws the outline and darkens what the crop removes. The mask is dark in both themes. */
export function OutlineOverlay({corners, bounds, testID}: Props) {
    const {width, height} = bounds;
    const outlinePath = `M${corners.map(({x, y}) => `${Math.round(x * width)} ${Math.round(y * height)}`).join('L')}Z`;

    return (
        <View
            aria-hidden={true}
            style={[styles.overlay, bounds]}
            testID={testID}
        >
            <Svg
                width={width}
                height={height}
            >
                <Path
                    d={`M0 0H${width}V${height}H0Z${outlinePath}`}
                    fill='black'
                    fillOpacity={0.5}
                    fillRule='evenodd'
                />
                <Path
                    d={outlinePath}
                    fill='none'
                    stroke={THEMES.dark.link}
                    strokeWidth={Math.min(3, width / 60)}
                    strokeLinejoin='round'
                />
            </Svg>
        </View>
    );
}
