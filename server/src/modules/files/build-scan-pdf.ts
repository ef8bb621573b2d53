import { readFile } from 'node:fs/promises';

import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { MAX_IMAGE_PIXEL_COUNT } from '../../contract/limits.ts';

const JPEG_QUALITY = 85;

type ScanPdfResult = { content: Uint8Array } | { unreadablePageNumber: number };

/** Returns the upright JPEG. Rejects when `content` is not a completely decodable JPEG. */
async function decodePage(content: Buffer): Promise<Buffer> {
  const image = sharp(content, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT, failOn: 'error' });
  const { format } = await image.metadata();
  if (format !== 'jpeg') {
    throw new Error(`format must be jpeg, received ${format}`);
  }
  return image.autoOrient().jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

/** Combines JPEG files into a PDF with one A4 page each. */
export async function buildScanPdf(pagePaths: string[]): Promise<ScanPdfResult> {
  const pdf = await PDFDocument.create();
  const [shortSide, longSide] = PageSizes.A4;

  for (const [index, pagePath] of pagePaths.entries()) {
    const jpeg = await decodePage(await readFile(pagePath)).catch(() => undefined);
    if (!jpeg) {
      return { unreadablePageNumber: index + 1 };
    }
    const image = await pdf.embedJpg(jpeg);
    const page = pdf.addPage(image.width > image.height ? [longSide, shortSide] : [shortSide, longSide]);
    const size = image.scaleToFit(page.getWidth(), page.getHeight());
    page.drawImage(image, { ...size, x: (page.getWidth() - size.width) / 2, y: (page.getHeight() - size.height) / 2 });
  }
  return { content: await pdf.save() };
}
