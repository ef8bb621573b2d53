import type {EdgePoint} from './find_edge_points';
import type {Line} from './find_lines';
import type {Size} from '@typings/geometry';

/** A directed line with the page on its right. Positions along it are in pixels from `origin`. */
export type Side = Line & {cumulativeSupport: Float32Array};

type EdgeMap = Size & {pointsByIndex: (EdgePoint | undefined)[]};

const SAMPLE_SPACING_PIXELS = 2;

/** Paper is rarely flat, so its edge can be this far from the line. */
const MAX_OFFSET_PIXELS = 2;
const MIN_ALIGNMENT = Math.cos(30 * Math.PI / 180);

/** Paper is usually brighter than what it lies on, and a block of print is darker than its margins. */
const DARK_INSIDE_WEIGHT = 0.5;

/** Returns the strength of a parallel edge near the pixel: positive when the right of `direction` is brighter. */
function sampleEdge({pointsByIndex, width}: EdgeMap, index: number, {direction}: Line) {
    'worklet';
    const stride = direction.x * direction.x > 0.5 ? width : 1;
    let signedStrength = 0;
    for (let offset = -MAX_OFFSET_PIXELS; offset <= MAX_OFFSET_PIXELS; offset++) {
        const point = pointsByIndex[index + offset * stride];
        if (!point) {
            continue;
        }
        const alignment = Math.sin(point.angle) * direction.x - Math.cos(point.angle) * direction.y;
        if (alignment > MIN_ALIGNMENT) {
            return point.strength;
        }
        signedStrength = alignment < -MIN_ALIGNMENT ? -point.strength : signedStrength;
    }
    return signedStrength;
}

/** The middle sample is at the line's origin. */
function sampleLine(edgeMap: EdgeMap, line: Line) {
    'worklet';
    const {width, height} = edgeMap;
    const {origin, direction} = line;
    const middleIndex = Math.ceil(Math.max(width, height) / SAMPLE_SPACING_PIXELS);
    const samples = new Float32Array(2 * middleIndex);
    for (let index = 0; index < samples.length; index++) {
        const position = (index - middleIndex) * SAMPLE_SPACING_PIXELS;
        const x = Math.round(origin.x + position * direction.x);
        const y = Math.round(origin.y + position * direction.y);
        if (x >= 0 && x < width && y >= 0 && y < height) {
            samples[index] = sampleEdge(edgeMap, y * width + x, line);
        }
    }
    return samples;
}

function createSide({origin, direction}: Line, samples: Float32Array, sign: 1 | -1): Side {
    'worklet';
    const sampleCount = samples.length;
    const cumulativeSupport = new Float32Array(sampleCount + 1);
    for (let index = 0; index < sampleCount; index++) {
        const strength = sign * samples[sign > 0 ? index : sampleCount - 1 - index]!;
        const support = strength >= 0 ? strength : -strength * DARK_INSIDE_WEIGHT;
        cumulativeSupport[index + 1] = cumulativeSupport[index]! + support * SAMPLE_SPACING_PIXELS;
    }
    return {origin, direction: {x: sign * direction.x, y: sign * direction.y}, cumulativeSupport};
}

/** Returns the length of edge along the side before `position`, weighted by its strength. */
function getSupportBefore({cumulativeSupport}: Side, position: number) {
    'worklet';
    const lastIndex = cumulativeSupport.length - 1;
    const index = Math.round(position / SAMPLE_SPACING_PIXELS + lastIndex / 2);
    return cumulativeSupport[Math.min(lastIndex, Math.max(0, index))]!;
}

/** Returns how much of the side between two positions is an edge, from 0 to 1. */
export function getCoverage(side: Side, firstPosition: number, secondPosition: number) {
    'worklet';
    const support = getSupportBefore(side, secondPosition) - getSupportBefore(side, firstPosition);
    return support / (secondPosition - firstPosition);
}

/** Returns two sides per line, because the page can lie on either side of it. */
export function measureSides(lines: Line[], points: EdgePoint[], {width, height}: Size) {
    'worklet';
    const pointsByIndex = new Array<EdgePoint | undefined>(width * height).fill(undefined);
    for (const point of points) {
        pointsByIndex[point.y * width + point.x] = point;
    }
    return lines.flatMap((line) => {
        const samples = sampleLine({pointsByIndex, width, height}, line);
        return [createSide(line, samples, 1), createSide(line, samples, -1)];
    });
}
