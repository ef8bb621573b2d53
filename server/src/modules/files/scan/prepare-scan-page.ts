import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import sharp, { type Sharp } from 'sharp';

import { openImage, validateImageData } from '../readers/image-reader.ts';
import { correctPerspective, type PageCorners } from './correct-perspective.ts';

interface ScanPage {
  filePath: string;
  corners: PageCorners | null;
}

const JPEG_QUALITY = 85;
/** A4 at 200 dpi. */
const PAGE_LONG_SIDE_PIXELS = 2339;
/** Bounds the memory of a decoded photo, and keeps the reduction small enough for bilinear sampling. */
const PHOTO_LONG_SIDE_PIXELS = 4096;

const WHOLE_IMAGE_CORNERS: PageCorners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

function limitLongSide(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
}

async function cropToCorners(image: Sharp, corners: PageCorners): Promise<Sharp> {
  const { data, info } = await limitLongSide(image, PHOTO_LONG_SIDE_PIXELS).raw().toBuffer({ resolveWithObject: true });
  const photo = { pixels: data, width: info.width, height: info.height };
  const { pixels, width, height } = correctPerspective(photo, corners, PAGE_LONG_SIDE_PIXELS);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function convertPhoto(content: Buffer, corners: PageCorners | null): Promise<Uint8Array | undefined> {
  const image = openImage(content);
  const { format, orientation = 1, space } = await image.metadata();
  if (format !== 'jpeg') {
    return undefined;
  }

  const needsCrop = corners !== null && !isDeepStrictEqual(corners, WHOLE_IMAGE_CORNERS);
  // PDF viewers ignore the EXIF orientation and disagree on the polarity of CMYK data.
  if (!needsCrop && orientation === 1 && space !== 'cmyk') {
    await validateImageData(image);
    return content;
  }
  const page = needsCrop ? await cropToCorners(image, corners) : limitLongSide(image, PAGE_LONG_SIDE_PIXELS);
  return page.jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

/** Returns the upright, cropped JPEG of a page, or undefined when the file is not a completely decodable JPEG. */
export async function prepareScanPage({ filePath, corners }: ScanPage): Promise<Uint8Array | undefined> {
  const content = await readFile(filePath);
  return convertPhoto(content, corners).catch(() => undefined);
}
