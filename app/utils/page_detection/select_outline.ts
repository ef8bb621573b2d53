import {isConvexOutline} from '../geometry';

import type {Corner} from './find_corners';
import type {Size} from '@typings/geometry';

/** Two consecutive corners, which lead from a side to the opposite one. */
type HalfOutline = {first: Corner; second: Corner; score: number};

export type Outline = [Corner, Corner, Corner, Corner];

const MIN_AREA_FRACTION = 0.05;

/** Returns the best half outline from one side, indexed by the opposite side. */
function findHalfOutlines(firstCorners: Corner[], cornersBySide: Corner[][]) {
    'worklet';
    const halves = new Array<HalfOutline | undefined>(cornersBySide.length).fill(undefined);
    for (const first of firstCorners) {
        for (const second of cornersBySide[first.nextSideIndex]!) {
            const score = first.score + second.score;
            if (score > (halves[second.nextSideIndex]?.score ?? -Infinity)) {
                halves[second.nextSideIndex] = {first, second, score};
            }
        }
    }
    return halves;
}

/** Joins half outlines, which takes cubic time in the number of sides where trying all outlines takes quartic time. */
export function selectBestOutline(cornersBySide: Corner[][], {width, height}: Size) {
    'worklet';
    const halvesBySide = cornersBySide.map((corners) => findHalfOutlines(corners, cornersBySide));
    let bestOutline: Outline | undefined;
    let bestScore = 0;

    for (let sideIndex = 0; sideIndex < halvesBySide.length; sideIndex++) {
        for (let oppositeIndex = 0; oppositeIndex < sideIndex; oppositeIndex++) {
            const half = halvesBySide[sideIndex]![oppositeIndex];
            const otherHalf = halvesBySide[oppositeIndex]![sideIndex];
            if (!half || !otherHalf || half.score + otherHalf.score <= bestScore) {
                continue;
            }
            const outline: Outline = [half.first, half.second, otherHalf.first, otherHalf.second];
            if (isConvexOutline(outline, MIN_AREA_FRACTION * width * height)) {
                bestOutline = outline;
                bestScore = half.score + otherHalf.score;
            }
        }
    }
    return bestOutline;
}
