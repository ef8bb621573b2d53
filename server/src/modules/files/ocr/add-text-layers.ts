import { readFile } from 'node:fs/promises';

export interface TextLayer {
  pageNumber: number;
  /** A one-page PDF with the invisible text of the upright image. */
  textPdf: Uint8Array;
  /** The clockwise rotation that turned the page into the upright image. */
  rotationDegrees: number;
  /** The width of the upright image as a fraction of the page width. */
  relativeWidth: number;
}

/** Returns the PDF with each layer rotated back around the page centre, so that its words lie on the printed ones. */
export async function addTextLayers({
  filePath,
  layers,
}: {
  filePath: string;
  layers: TextLayer[];
}): Promise<Uint8Array> {
  const { degrees, PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.load(await readFile(filePath));

  for (const { pageNumber, textPdf, rotationDegrees, relativeWidth } of layers) {
    const page = pdf.getPage(pageNumber - 1);
    const layer = await pdf.embedPage((await PDFDocument.load(textPdf)).getPage(0));
    const { width, height } = layer.scale((page.getWidth() * relativeWidth) / layer.width);

    // drawPage rotates counterclockwise around the bottom-left corner of the layer.
    const sine = Math.sin((rotationDegrees * Math.PI) / 180);
    const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
    const x = (page.getWidth() - (width * cosine - height * sine)) / 2;
    const y = (page.getHeight() - (width * sine + height * cosine)) / 2;
    page.drawPage(layer, { x, y, width, height, rotate: degrees(rotationDegrees) });
  }
  return pdf.save();
}
