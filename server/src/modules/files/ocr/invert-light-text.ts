import { scaleSize } from '../readers/file-reader.ts';
import { resizeGrayImage, type GrayImage } from './gray-image.ts';

const LOCAL_MEAN_SCALE = 1 / 16;
const MAX_DARK_PAGE_BRIGHTNESS = 128;

/** Inverts light text on a dark background, such as a dark-mode screenshot. A dim photo of paper stays unchanged. */
export async function invertLightText(image: GrayImage): Promise<GrayImage> {
  const reducedImage = await resizeGrayImage(image, scaleSize(image, LOCAL_MEAN_SCALE));
  const brightness = reducedImage.pixels.reduce((sum, value) => sum + value, 0) / reducedImage.pixels.length;
  if (brightness > MAX_DARK_PAGE_BRIGHTNESS) {
    return image;
  }

  // Text is the minority of pixels that lie far from their local mean, so it sets the sign of the third moment.
  const { pixels: localMeans } = await resizeGrayImage(reducedImage, image);
  const thirdMoment = image.pixels.reduce((sum, value, index) => sum + (value - (localMeans[index] ?? 0)) ** 3, 0);
  return thirdMoment > 0 ? { ...image, pixels: image.pixels.map((value) => 255 - value) } : image;
}
