import {getTriangleArea} from '../geometry';

import type {GrayImage, Quadrilateral} from '@typings/geometry';

const GRID_SIZE = 24;

/** The cells at the page's border, which only serve as neighbours. */
const BORDER_CELL_COUNT = 2;

/** Limits the influence of a finger or a hard shadow. */
const MAX_CONTRAST_PERCENT = 8;

/** Keeps the sensor noise of a blank page from counting as content. */
const NOISE_VARIANCE = 1;
const MAX_SAME_PAGE_DISTANCE = 0.7;

/** Returns a function that reads the pixel at fractions of the page, through the homography of its corners. */
function createPageSampler({pixels, width, height}: GrayImage, corners: Quadrilateral) {
    'worklet';
    const [topLeft, topRight, bottomRight, bottomLeft] = corners;

    // A corner's homogeneous weight is proportional to the area of the triangle of the other three corners.
    const topLeftWeight = getTriangleArea(topRight, bottomRight, bottomLeft);
    const topRightWeight = getTriangleArea(bottomRight, bottomLeft, topLeft);
    const bottomLeftWeight = getTriangleArea(topLeft, topRight, bottomRight);

    return (pageX: number, pageY: number) => {
        const origin = (1 - pageX - pageY) * topLeftWeight;
        const right = pageX * topRightWeight;
        const down = pageY * bottomLeftWeight;
        const x = (origin * topLeft.x + right * topRight.x + down * bottomLeft.x) / (origin + right + down);
        const y = (origin * topLeft.y + right * topRight.y + down * bottomLeft.y) / (origin + right + down);
        return pixels[Math.floor(y * height) * width + Math.floor(x * width)]!;
    };
}

/** Returns the local contrast on a square grid over the page, which depends little on pose and illumination. */
export function computeFingerprint(image: GrayImage, corners: Quadrilateral) {
    'worklet';
    const samplePage = createPageSampler(image, corners);
    const size = GRID_SIZE + 2 * BORDER_CELL_COUNT;
    const cells = Array.from({length: size * size}, (_, index) => {
        const x = (index % size + 0.5) / size;
        const row = Math.floor(index / size);
        return samplePage(x, (row + 0.25) / size) + samplePage(x, (row + 0.75) / size);
    });

    return Array.from({length: GRID_SIZE * GRID_SIZE}, (_, gridIndex) => {
        const row = Math.floor(gridIndex / GRID_SIZE) + BORDER_CELL_COUNT;
        const index = row * size + gridIndex % GRID_SIZE + BORDER_CELL_COUNT;
        const surround = (cells[index - 1]! + cells[index + 1]! + cells[index - size]! + cells[index + size]!) / 4;
        const contrastPercent = Math.round(100 * (cells[index]! - surround) / (surround + 1));
        return Math.max(-MAX_CONTRAST_PERCENT, Math.min(MAX_CONTRAST_PERCENT, contrastPercent));
    });
}

function rotateFingerprint(fingerprint: number[]) {
    return fingerprint.map((_, index) => (
        fingerprint[(GRID_SIZE - 1 - index % GRID_SIZE) * GRID_SIZE + Math.floor(index / GRID_SIZE)]!
    ));
}

/** 0 for equal fingerprints and about 1 for unrelated ones. */
function getDistance(first: number[], second: number[]) {
    const difference = first.reduce((sum, value, index) => sum + (value - second[index]!) ** 2, 0);
    const energy = first.reduce((sum, value, index) => sum + value ** 2 + second[index]! ** 2 + NOISE_VARIANCE, 0);
    return difference / energy;
}

/** Whether two fingerprints show the same page, in any of its four rotations. */
export function isSamePage(first: number[], second: number[]) {
    const rotated = rotateFingerprint(second);
    const rotations = [second, rotated, [...second].reverse(), [...rotated].reverse()];
    return rotations.some((rotation) => getDistance(first, rotation) <= MAX_SAME_PAGE_DISTANCE);
}
