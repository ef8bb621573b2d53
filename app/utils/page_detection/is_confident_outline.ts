import {getCoverage, type Side} from './measure_sides';

import type {Corner} from './find_corners';
import type {Outline} from './select_outline';

const MIN_SIDE_COVERAGE = 0.4;
const MIN_MEAN_COVERAGE = 0.6;
const MIN_END_COVERAGE = 0.3;
const MAX_OVERSHOOT = 0.5;

/** The end of a side excludes the corner itself, which the blur has rounded. */
const END_NEAR_PIXELS = 2;
const END_FAR_PIXELS = 8;

function getSideCoverage(side: Side, start: Corner, end: Corner) {
    'worklet';
    return getCoverage(side, start.startPosition, end.endPosition);
}

/** A line of print fails: it stops at the margins, and the edges of the paper continue beyond it. */
function isPaperEdge(side: Side, start: Corner, end: Corner) {
    'worklet';
    const coverage = getSideCoverage(side, start, end);
    const endCoverage = Math.max(
        getCoverage(side, start.startPosition + END_NEAR_PIXELS, start.startPosition + END_FAR_PIXELS),
        getCoverage(side, end.endPosition - END_NEAR_PIXELS, end.endPosition - END_FAR_PIXELS),
    );
    const overshoot = Math.min(start.overshoot, end.overshoot);
    return coverage >= MIN_SIDE_COVERAGE && endCoverage >= MIN_END_COVERAGE && overshoot - coverage <= MAX_OVERSHOOT;
}

/** A wrong outline crops text away, whereas a missing one keeps the whole photo. */
export function isConfidentOutline(outline: Outline, sides: Side[]) {
    'worklet';
    const segments = outline.map((start, index) => (
        {side: sides[start.nextSideIndex]!, start, end: outline[(index + 1) % 4]!}
    ));
    const meanCoverage = segments.reduce((sum, {side, start, end}) => sum + getSideCoverage(side, start, end), 0) / 4;

    // The lines of a tiled or checked surface cross at the corners.
    const isGridCell = outline.filter((corner) => corner.isCrossing).length > 1;
    return meanCoverage >= MIN_MEAN_COVERAGE && !isGridCell &&
        segments.every(({side, start, end}) => isPaperEdge(side, start, end));
}
