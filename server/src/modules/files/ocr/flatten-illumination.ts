import { scaleSize } from '../readers/file-reader.ts';
import { resizeGrayImage, type GrayImage } from './gray-image.ts';

const BACKGROUND_SCALE = 1 / 6;
/** In pixels of the reduced image. The window is about 5 mm on an A4 page: wider than the stroke of a headline. */
const FILTER_RADIUS = 3;

type ValueSelector = (left: number, right: number) => number;

/** Filters each row and returns the transposed result, so that two calls filter a square window. */
function filterRows({ pixels, width, height }: GrayImage, selectValue: ValueSelector): GrayImage {
  const output = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastColumn = Math.min(width - 1, x + FILTER_RADIUS);
      let value = pixels[y * width + x] ?? 0;
      for (let column = Math.max(0, x - FILTER_RADIUS); column <= lastColumn; column++) {
        value = selectValue(value, pixels[y * width + column] ?? 0);
      }
      output[x * height + y] = value;
    }
  }
  return { pixels: output, width: height, height: width };
}

function filterImage(image: GrayImage, selectValue: ValueSelector): GrayImage {
  return filterRows(filterRows(image, selectValue), selectValue);
}

/** A morphological closing removes the text and keeps the edges of shadows where they are. */
async function estimateBackground(image: GrayImage): Promise<GrayImage> {
  const reducedImage = await resizeGrayImage(image, scaleSize(image, BACKGROUND_SCALE));
  const background = filterImage(filterImage(reducedImage, Math.max), Math.min);
  return resizeGrayImage(background, image);
}

/** Divides each pixel by the brightness of the paper around it. Tesseract's global threshold loses text in shadow. */
export async function flattenIllumination(image: GrayImage): Promise<GrayImage> {
  const background = await estimateBackground(image);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(255, (255 * ((image.pixels[index] ?? 0) + 1)) / ((background.pixels[index] ?? 0) + 1));
  }
  return { ...image, pixels };
}
