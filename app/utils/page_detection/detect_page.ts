// Every function with the 'worklet' directive can run on the camera's thread. The Babel plugin captures a worklet's
// dependencies where it is defined, so constants and callees must be declared above the functions that use them.
import {clampToImage, mapCorners} from '../geometry';

import {blurImage} from './blur_image';
import {downsampleFrame} from './downsample_frame';
import {findCorners} from './find_corners';
import {findEdgePoints} from './find_edge_points';
import {findLines} from './find_lines';
import {computeFingerprint} from './fingerprint';
import {isConfidentOutline} from './is_confident_outline';
import {measureSides} from './measure_sides';
import {selectBestOutline} from './select_outline';

import type {GrayImage, Quadrilateral} from '@typings/geometry';

/** `corners` are fractions of the frame's width and height. */
export type DetectedPage = {corners: Quadrilateral; fingerprint: number[]};

/** The top side of a clockwise outline is the one that points most nearly to the right. */
function orderFromTopLeft(corners: Quadrilateral) {
    'worklet';
    const sideAngles = corners.map((corner, index) => {
        const next = corners[(index + 1) % 4]!;
        return Math.abs(Math.atan2(next.y - corner.y, next.x - corner.x));
    });
    const topLeftIndex = sideAngles.indexOf(Math.min(...sideAngles));
    return mapCorners(corners, (_, index) => corners[(topLeftIndex + index) % 4]!);
}

/** Returns undefined when the frame has no confident outline. */
export function detectPage(frame: GrayImage, bytesPerRow: number): DetectedPage | undefined {
    'worklet';
    const image = blurImage(downsampleFrame(frame, bytesPerRow));
    const edgePoints = findEdgePoints(image);
    const lines = findLines(edgePoints, image);
    const sides = measureSides(lines, edgePoints, image);
    const outline = selectBestOutline(findCorners(sides, image), image);
    if (!outline || !isConfidentOutline(outline, sides)) {
        return undefined;
    }
    const corners = mapCorners(orderFromTopLeft(outline), ({x, y}) => (
        clampToImage({x: (x + 0.5) / image.width, y: (y + 0.5) / image.height})
    ));
    return {corners, fingerprint: computeFingerprint(image, corners)};
}
