import {createHash} from 'node:crypto';

/** An asymmetric outline, as fractions of the upright preview. */
export const PAGE_CORNERS = [{x: 0.2, y: 0.1}, {x: 0.9, y: 0.15}, {x: 0.85, y: 0.75}, {x: 0.1, y: 0.7}];

/** Maps fractions of the sensor's frame to fractions of the upright preview. */
const PREVIEW_MAPPINGS = {
    up: (x, y) => [x, y],
    left: (x, y) => [1 - y, x],
    down: (x, y) => [1 - x, 1 - y],
    right: (x, y) => [y, 1 - x],
};

const ROW_PADDING_BYTES = 16;

function isInside(corners, x, y, margin) {
    return corners.every((start, index) => {
        const end = corners[(index + 1) % 4];
        return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x) > margin;
    });
}

/** Renders a sheet on a desk as the sensor delivers it. Each `text` gives another pattern of ink. */
export function buildCameraFrame({corners = PAGE_CORNERS, text = 'page', orientation = 'up', deskLuminance = 70} = {}) {
    const [width, height] = orientation === 'up' || orientation === 'down' ? [150, 200] : [200, 150];
    const bytesPerRow = width + ROW_PADDING_BYTES;
    const inkBytes = createHash('shake256', {outputLength: 1000}).update(text).digest();

    const pixels = new Uint8Array(bytesPerRow * height);
    for (let row = 0; row < height; row++) {
        for (let column = 0; column < width; column++) {
            const [x, y] = PREVIEW_MAPPINGS[orientation]((column + 0.5) / width, (row + 0.5) / height);
            const isWord = (y * 40) % 1 < 0.4 && inkBytes[(y * 40 | 0) * 20 + (x * 20 | 0)] < 128;
            const paperLuminance = isWord && isInside(corners, x, y, 0.05) ? 150 : 230;
            pixels[row * bytesPerRow + column] = isInside(corners, x, y, 0) ? paperLuminance : deskLuminance;
        }
    }
    return {width, height, bytesPerRow, pixels, orientation};
}

/** An asymmetric matcher for corners within 1.6% of the image's size. */
export function matchCorners(corners) {
    return corners.map(({x, y}) => ({x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5)}));
}
