import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {Caption} from '@components/secondary_text';
import {GUTTER, MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useLayoutSize} from '@hooks/use_layout_size';
import {defineMessages} from '@i18n/define_messages';
import {isValidCrop} from '@utils/camera_coordinates';
import {clampToImage, fitRectangle, IMAGE_CORNERS, mapCorners, rotateCorners, rotateSize} from '@utils/geometry';

import {PagePhoto} from '../page_photo';

import {CornerHandle} from './corner_handle';
import {Magnifier} from './magnifier';

import type {Point, Quadrilateral, Size} from '@typings/geometry';
import type {ScanPage} from '@typings/outbox';

type Props = {
    page: ScanPage;
    onChange: (corners: Quadrilateral) => void;
};

const messages = defineMessages({
    cropped: {id: 'scan.review.hint.cropped', defaultMessage: 'Drag the corners to adjust the crop.'},
    whole: {id: 'scan.review.hint.whole', defaultMessage: 'The whole photo is kept. Drag the corners to crop.'},
});

const useStyles = createStylesHook((theme) => ({
    editor: {flex: 1, backgroundColor: theme.groupedBackground},
    area: {flex: 1, alignItems: 'center', justifyContent: 'center'},

    // The padding keeps the handles inside their parent, outside which Android delivers no touches.
    canvas: {position: 'absolute', padding: MIN_TOUCH_SIZE / 2},
    hint: {paddingHorizontal: GUTTER, paddingBottom: 8, textAlign: 'center'},
}));

function CropCanvas({page, areaSize, onChange}: Props & {areaSize: Size}) {
    const styles = useStyles();
    const [drag, setDrag] = useState<{corners: Quadrilateral; point: Point}>();
    const {quarterTurnCount} = page;
    const maxSize = {width: areaSize.width - MIN_TOUCH_SIZE, height: areaSize.height - MIN_TOUCH_SIZE};
    const {width, height} = fitRectangle(rotateSize(page.size, quarterTurnCount), maxSize);
    const savedCorners = page.corners ?? IMAGE_CORNERS;
    const corners = drag?.corners ?? savedCorners;

    /** `cornerIndex` and `translation` refer to the rotated photo. An invalid crop keeps the last valid position. */
    function computeDrag(cornerIndex: number, translation: Point) {
        const rotatedCorners = mapCorners(rotateCorners(savedCorners, quarterTurnCount), ({x, y}, index) => (
            index === cornerIndex ? clampToImage({x: x + translation.x / width, y: y + translation.y / height}) : {x, y}
        ));
        const point = rotatedCorners[cornerIndex];
        const isValid = point && isValidCrop(rotatedCorners);
        return isValid ? {corners: rotateCorners(rotatedCorners, -quarterTurnCount), point} : drag;
    }

    function finishDrag(cornerIndex: number, translation: Point) {
        onChange(computeDrag(cornerIndex, translation)?.corners ?? savedCorners);
        setDrag(undefined);
    }

    return (
        <View style={styles.canvas}>
            <PagePhoto
                page={{...page, corners}}
                width={width}
                height={height}
            />
            {rotateCorners(corners, quarterTurnCount).map(({x, y}, index) => (
                <CornerHandle
                    key={index}
                    cornerIndex={index}
                    position={{left: x * width, top: y * height}}
                    onMove={(translation) => setDrag(computeDrag(index, translation))}
                    onRelease={(translation) => finishDrag(index, translation)}
                />
            ))}
            {drag && (
                <Magnifier
                    page={page}
                    photoSize={{width, height}}
                    point={drag.point}
                />
            )}
        </View>
    );
}

export function CornerEditor({page, onChange}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const [areaSize, measureArea] = useLayoutSize();

    return (
        <View style={styles.editor}>
            <View
                style={styles.area}
                onLayout={measureArea}
                testID='scan.review.editor'
            >
                {areaSize && (
                    <CropCanvas
                        page={page}
                        areaSize={areaSize}
                        onChange={onChange}
                    />
                )}
            </View>
            <Caption style={styles.hint}>
                {intl.formatMessage(page.corners ? messages.cropped : messages.whole)}
            </Caption>
        </View>
    );
}
