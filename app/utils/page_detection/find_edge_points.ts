import type {GrayImage, Point} from '@typings/geometry';

export type EdgePoint = Point & {

    /** The direction towards the brighter side, in radians from 0 to 2π. */
    angle: number;

    /** From 0 to 1. */
    strength: number;
};

const MIN_GRADIENT = 5;
const FULL_GRADIENT = 10;
const FULL_STEP_HEIGHT = 24;

/** The share of `strength` that an edge gets without a step, as at a thin shadow or a printed line. */
const THIN_EDGE_STRENGTH = 0.4;

/** Sobel operator. */
function getGradientAngle({pixels, width}: GrayImage, index: number) {
    'worklet';
    const falling = pixels[index + width + 1]! - pixels[index - width - 1]!;
    const rising = pixels[index - width + 1]! - pixels[index + width - 1]!;
    const gradientX = falling + rising + 2 * (pixels[index + 1]! - pixels[index - 1]!);
    const gradientY = falling - rising + 2 * (pixels[index + width]! - pixels[index - width]!);
    return Math.atan2(-gradientY, -gradientX) + Math.PI;
}

/** Compares both sides a few pixels away. Beyond an ink stroke the paper is bright again, so print has no step. */
function measureStepHeight(pixels: Uint8Array, index: number, brightStride: number) {
    'worklet';
    const brightLevel = pixels[index + 2 * brightStride]!;
    const darkLevel = Math.max(pixels[index - 2 * brightStride]!, pixels[index - 3 * brightStride] ?? 0);
    return Math.max(0, brightLevel - darkLevel);
}

function createEdgePoint(image: GrayImage, x: number, y: number, brightStride: number): EdgePoint {
    'worklet';
    const index = y * image.width + x;
    const gradient = image.pixels[index + brightStride]! - image.pixels[index - brightStride]!;
    const stepHeight = measureStepHeight(image.pixels, index, brightStride);
    const strength = THIN_EDGE_STRENGTH * Math.min(1, gradient / FULL_GRADIENT) +
        (1 - THIN_EDGE_STRENGTH) * Math.min(1, stepHeight / FULL_STEP_HEIGHT);
    return {x, y, angle: getGradientAngle(image, index), strength};
}

/** Returns the pixels at which the gradient is a local maximum along its dominant axis. */
export function findEdgePoints(image: GrayImage) {
    'worklet';
    const {pixels, width, height} = image;
    const points: EdgePoint[] = [];

    for (let y = 2; y < height - 2; y++) {
        for (let x = 2; x < width - 2; x++) {
            const index = y * width + x;
            const gradientX = pixels[index + 1]! - pixels[index - 1]!;
            const gradientY = pixels[index + width]! - pixels[index - width]!;
            const isAlongX = gradientX * gradientX > gradientY * gradientY;
            const sign = (isAlongX ? gradientX : gradientY) > 0 ? 1 : -1;
            const gradient = sign * (isAlongX ? gradientX : gradientY);
            if (gradient < MIN_GRADIENT) {
                continue;
            }
            const brightStride = isAlongX ? sign : sign * width;
            const nextGradient = pixels[index + 2 * brightStride]! - pixels[index]!;
            const previousGradient = pixels[index]! - pixels[index - 2 * brightStride]!;
            if (gradient >= nextGradient && gradient > previousGradient) {
                points.push(createEdgePoint(image, x, y, brightStride));
            }
        }
    }
    return points;
}
