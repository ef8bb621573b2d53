import sharp, { type Sharp } from 'sharp';

import type { Size } from '../readers/file-reader.ts';

/** One byte of luminance per pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export async function readGrayImage(image: Sharp): Promise<GrayImage> {
  const { data, info } = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function openGrayImage({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function resizeGrayImage(image: GrayImage, { width, height }: Size): Promise<GrayImage> {
  return readGrayImage(openGrayImage(image).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/** Rotates clockwise around the centre, on a white canvas that grows to hold the result. */
export async function rotateGrayImage(image: GrayImage, degrees: number): Promise<GrayImage> {
  return degrees === 0 ? image : readGrayImage(openGrayImage(image).rotate(degrees, { background: 'white' }));
}

/** Binary PGM is a header before the raw pixels, so it costs nothing to encode or decode. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
