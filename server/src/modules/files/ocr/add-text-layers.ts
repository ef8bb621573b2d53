import { readFile } from 'node:fs/promises';

import type { Size } from '../readers/file-reader.ts';

export interface TextLayer {
  pageNumber: number;
  /** A one-page PDF with the invisible text of the upright image. */
  textPdf: Uint8Array;
  /** The clockwise rotation that turned the page into the upright image. */
  rotationDegrees: number;
  /** The width of the upright image as a fraction of the page width. */
  relativeWidth: number;
}

interface TextLayerInput {
  filePath: string;
  layers: TextLayer[];
}

/** A page shrinks to keep its corners when it is straightened. Past this skew it would shrink too much. */
const MAX_STRAIGHTENED_SKEW_DEGREES = 10;

function getSineAndCosine(angleDegrees: number) {
  return { sine: Math.sin((angleDegrees * Math.PI) / 180), cosine: Math.cos((angleDegrees * Math.PI) / 180) };
}

/** Returns the clockwise rotation that straightens a page, and the scale at which all of it then fits. */
function getStraightening({ width, height }: Size, rotationDegrees: number) {
  const skewDegrees = rotationDegrees - Math.round(rotationDegrees / 90) * 90;
  if (Math.abs(skewDegrees) > MAX_STRAIGHTENED_SKEW_DEGREES) {
    return { skewDegrees: 0, scale: 1 };
  }
  const { sine, cosine } = getSineAndCosine(Math.abs(skewDegrees));
  return { skewDegrees, scale: 1 / (cosine + sine * Math.max(width / height, height / width)) };
}

/** pdf-lib rotates counterclockwise around the bottom-left corner. This returns that corner for centred content. */
function getCentredOrigin(pageSize: Size, { width, height }: Size, angleDegrees: number) {
  const { sine, cosine } = getSineAndCosine(angleDegrees);
  return {
    x: (pageSize.width - (width * cosine - height * sine)) / 2,
    y: (pageSize.height - (width * sine + height * cosine)) / 2,
  };
}

/**
 * Returns the PDF with the words of each layer on the printed ones. It straightens the photo instead of skewing
 * the text, because PDF viewers split and reorder skewed lines. The JPEG data stays unchanged.
 */
export async function addTextLayers({ filePath, layers }: TextLayerInput): Promise<Uint8Array> {
  const { degrees, PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.load(await readFile(filePath));
  const originalPages = [...pdf.getPages()];

  for (const [pageIndex, originalPage] of originalPages.entries()) {
    const layer = layers.find(({ pageNumber }) => pageNumber === pageIndex + 1);
    if (!layer) {
      continue;
    }
    const pageSize = originalPage.getSize();
    const { skewDegrees, scale } = getStraightening(pageSize, layer.rotationDegrees);
    const textPage = (await PDFDocument.load(layer.textPdf)).getPage(0);
    const parts = [
      { source: originalPage, relativeWidth: 1, angleDegrees: -skewDegrees },
      { source: textPage, relativeWidth: layer.relativeWidth, angleDegrees: layer.rotationDegrees - skewDegrees },
    ];

    const page = pdf.insertPage(pageIndex, [pageSize.width, pageSize.height]);
    pdf.removePage(pageIndex + 1);
    for (const { source, relativeWidth, angleDegrees } of parts) {
      const content = await pdf.embedPage(source);
      const size = content.scale((scale * relativeWidth * pageSize.width) / content.width);
      page.drawPage(content, {
        ...size,
        ...getCentredOrigin(pageSize, size, angleDegrees),
        rotate: degrees(angleDegrees),
      });
    }
  }
  return pdf.save();
}
