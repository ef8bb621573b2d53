import sharp, { type Sharp } from 'sharp';

import { MAX_IMAGE_PIXEL_COUNT } from '../../../contract/limits.ts';
import { FileProblemError, scaleSize, type FileReader, type ScaleSelector, type Size } from './file-reader.ts';

export function validateImageSize({ width, height }: Size): void {
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new FileProblemError('image_too_large');
  }
}

export function openImage(input: string | Buffer, pageNumber = 1): Sharp {
  return sharp(input, {
    page: pageNumber - 1,
    autoOrient: true,
    limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    failOn: 'error',
  });
}

/** Decodes the whole image at a small scale. Rejects when it is truncated or corrupt. */
export async function validateImageData(image: Sharp): Promise<void> {
  await image.clone().resize(64, 64, { fit: 'fill' }).raw().toBuffer();
}

export function resizePage(image: Sharp, size: Size, selectScale: ScaleSelector): Sharp {
  return image.resize({ ...scaleSize(size, selectScale(size)), fit: 'fill' }).flatten({ background: 'white' });
}

async function countPages(filePath: string): Promise<number> {
  const metadata = await sharp(filePath, { limitInputPixels: false }).metadata();
  validateImageSize(metadata);
  // The further pages of a GIF or WebP file are animation frames.
  return metadata.format === 'tiff' ? (metadata.pages ?? 1) : 1;
}

export const imageReader: FileReader = {
  countPages,

  async readPages(filePath) {
    await validateImageData(openImage(filePath));
    return Array.from({ length: await countPages(filePath) }, () => ({ text: '', needsOcr: true }));
  },

  async renderPage(filePath, pageNumber, selectScale) {
    const image = openImage(filePath, pageNumber);
    return resizePage(image, (await image.metadata()).autoOrient, selectScale);
  },
};
