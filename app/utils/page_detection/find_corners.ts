import {getCoverage, type Side} from './measure_sides';

import type {Point, Size} from '@typings/geometry';

/** A clockwise turn from one side to the next. */
export type Corner = Point & {
    nextSideIndex: number;

    /** The corner's position along the side that ends in it, and along the side that starts in it. */
    endPosition: number;
    startPosition: number;

    /** How strongly one of the two edges continues beyond the corner, from 0 to 1. */
    overshoot: number;

    /** Whether both edges continue beyond the corner. */
    isCrossing: boolean;

    /** Covers both sides from their origins to the corner, so the four scores of an outline cover all of it. */
    score: number;
};

const MIN_TURN_SINE = Math.sin(45 * Math.PI / 180);
const MAX_OUTSIDE_PIXELS = 4;

/** A segment with less coverage lowers the score, and one with more raises it. */
const NEUTRAL_COVERAGE = 0.45;
const OVERSHOOT_START_PIXELS = 3;
const OVERSHOOT_END_PIXELS = 15;
const OVERSHOOT_COST = 12;
const MIN_CROSSING_OVERSHOOT = 0.5;

/** Returns the coverage beyond `position`, in the direction away from the side's origin. */
function measureOvershoot(side: Side, position: number) {
    'worklet';
    const sign = Math.sign(position);
    return getCoverage(side, position + sign * OVERSHOOT_START_PIXELS, position + sign * OVERSHOOT_END_PIXELS);
}

function scoreSegment(side: Side, position: number) {
    'worklet';
    return Math.abs(position) * (getCoverage(side, 0, position) - NEUTRAL_COVERAGE);
}

function intersectSides(side: Side, nextSide: Side, nextSideIndex: number, size: Size): Corner | undefined {
    'worklet';
    const turnSine = side.direction.x * nextSide.direction.y - side.direction.y * nextSide.direction.x;
    if (turnSine < MIN_TURN_SINE) {
        return undefined;
    }
    const offsetX = nextSide.origin.x - side.origin.x;
    const offsetY = nextSide.origin.y - side.origin.y;
    const endPosition = (offsetX * nextSide.direction.y - offsetY * nextSide.direction.x) / turnSine;
    const startPosition = (offsetX * side.direction.y - offsetY * side.direction.x) / turnSine;

    // A side's origin is the center of its edge points, so it must lie between the side's two corners.
    if (endPosition <= 0 || startPosition >= 0) {
        return undefined;
    }
    const x = side.origin.x + endPosition * side.direction.x;
    const y = side.origin.y + endPosition * side.direction.y;
    if (Math.max(-x, -y, x - size.width, y - size.height) > MAX_OUTSIDE_PIXELS) {
        return undefined;
    }
    const endOvershoot = measureOvershoot(side, endPosition);
    const startOvershoot = measureOvershoot(nextSide, startPosition);
    const overshoot = Math.max(endOvershoot, startOvershoot);
    const isCrossing = Math.min(endOvershoot, startOvershoot) > MIN_CROSSING_OVERSHOOT;
    const score = scoreSegment(side, endPosition) + scoreSegment(nextSide, startPosition) - OVERSHOOT_COST * overshoot;
    return {x, y, nextSideIndex, endPosition, startPosition, overshoot, isCrossing, score};
}

/** Returns, for each side, the corners in which it can end. */
export function findCorners(sides: Side[], size: Size) {
    'worklet';
    return sides.map((side) => {
        const intersections = sides.map((nextSide, index) => intersectSides(side, nextSide, index, size));
        return intersections.filter((corner) => corner !== undefined);
    });
}
