import type {GrayImage} from '@typings/geometry';

/** 200 by 150 for a 4:3 frame. The pixel constants of the later steps assume this size. */
const TARGET_PIXEL_COUNT = 30_000;

/** Averages four source pixels per result pixel, so the time does not depend on the camera's resolution. */
export function downsampleFrame(frame: GrayImage, bytesPerRow: number): GrayImage {
    'worklet';
    const scale = Math.sqrt(TARGET_PIXEL_COUNT / (frame.width * frame.height));
    const width = Math.round(frame.width * scale);
    const height = Math.round(frame.height * scale);
    const columns = new Int32Array(width).map((_, x) => (x + 0.25) * frame.width / width);
    const right = Math.floor(0.5 / scale + 0.4);
    const below = right * bytesPerRow;
    const source = frame.pixels;
    const pixels = new Uint8Array(width * height);

    for (let y = 0; y < height; y++) {
        const rowStart = Math.floor((y + 0.25) * frame.height / height) * bytesPerRow;
        for (let x = 0; x < width; x++) {
            const upper = rowStart + columns[x]!;
            const lower = upper + below;
            const sum = source[upper]! + source[upper + right]! + source[lower]! + source[lower + right]!;
            pixels[y * width + x] = sum >> 2;
        }
    }
    return {width, height, pixels};
}
