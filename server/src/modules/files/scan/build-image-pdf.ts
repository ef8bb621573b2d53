/** Combines JPEG images, without re-encoding, into a PDF with one A4 page each. */
export async function buildImagePdf(jpegs: Uint8Array[]): Promise<Uint8Array> {
  const { PageSizes, PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  const [shortSide, longSide] = PageSizes.A4;

  for (const jpeg of jpegs) {
    const image = await pdf.embedJpg(jpeg);
    const page = pdf.addPage(image.width > image.height ? [longSide, shortSide] : [shortSide, longSide]);
    const size = image.scaleToFit(page.getWidth(), page.getHeight());
    page.drawImage(image, { ...size, x: (page.getWidth() - size.width) / 2, y: (page.getHeight() - size.height) / 2 });
  }
  return pdf.save();
}
