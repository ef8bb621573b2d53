import type {GrayImage} from '@typings/geometry';

/** A 3 by 3 box filter. It straightens torn, serrated and perforated edges, and removes most of the noise. */
export function blurImage({pixels, width, height}: GrayImage): GrayImage {
    'worklet';
    const blurredPixels = pixels.slice();
    for (let y = 1; y < height - 1; y++) {
        let leftSum = 0;
        let middleSum = 0;
        for (let x = 0; x < width; x++) {
            const index = y * width + x;
            const rightSum = pixels[index - width]! + pixels[index]! + pixels[index + width]!;
            if (x >= 2) {
                blurredPixels[index - 1] = (leftSum + middleSum + rightSum) / 9;
            }
            leftSum = middleSum;
            middleSum = rightSum;
        }
    }
    return {pixels: blurredPixels, width, height};
}
