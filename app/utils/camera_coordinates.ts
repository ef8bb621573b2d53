import {clampToImage, isConvexOutline, mapCorners, rotateCorners, rotateSize} from './geometry';

import type {Quadrilateral, Size} from '@typings/geometry';
import type {FrameOrientation} from '@typings/platform/camera';

/** `corners` are fractions of `imageSize`. */
export type ImageOutline = {corners: Quadrilateral; imageSize: Size};

const MIN_CROP_AREA_FRACTION = 0.01;

/** The clockwise quarter turns that make a frame upright. */
const QUARTER_TURN_COUNTS = {up: 0, left: 1, down: 2, right: 3};

/** The server refuses corners that are concave, mirrored or nearly coincident. */
export function isValidCrop(corners: Quadrilateral) {
    return isConvexOutline(corners, MIN_CROP_AREA_FRACTION);
}

export function mapFrameToPreview({corners, imageSize}: ImageOutline, orientation: FrameOrientation): ImageOutline {
    const quarterTurnCount = QUARTER_TURN_COUNTS[orientation];
    return {corners: rotateCorners(corners, quarterTurnCount), imageSize: rotateSize(imageSize, quarterTurnCount)};
}

function scaleToUnitLongSide({width, height}: Size): Size {
    const longSide = Math.max(width, height);
    return {width: width / longSide, height: height / longSide};
}

/**
 * Returns the corners as fractions of the upright photo, or null when they cannot be mapped.
 * Outputs with different aspect ratios are centered crops of one sensor that share its long side.
 */
export function mapPreviewToPhoto({corners, imageSize}: ImageOutline, photoSize: Size) {
    const preview = scaleToUnitLongSide(imageSize);
    const photo = scaleToUnitLongSide(photoSize);
    const hasSameOrientation = (preview.width < preview.height) === (photo.width < photo.height);
    const photoCorners = mapCorners(corners, ({x, y}) => clampToImage({
        x: 0.5 + (x - 0.5) * preview.width / photo.width,
        y: 0.5 + (y - 0.5) * preview.height / photo.height,
    }));
    return hasSameOrientation && isValidCrop(photoCorners) ? photoCorners : null;
}
