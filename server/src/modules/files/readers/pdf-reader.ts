import { FileProblemError, scaleSize, type FileReader, type ScaleSelector } from './file-reader.ts';
import { extractPdfPage } from './pdf-page-text.ts';
import { withMemory, withPdfDocument, withPdfPage, type PdfDocument, type PdfPage } from './pdfium.ts';
import { validateTextLength } from './text-pages.ts';

const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
/** Makes PDFium write RGBA instead of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
const CHANNEL_COUNT = 4;
const OPAQUE_WHITE = 0xffffffff;

function countPages({ library, document }: PdfDocument): number {
  const pageCount = library.FPDF_GetPageCount(document);
  if (pageCount === 0) {
    throw new FileProblemError('damaged');
  }
  return pageCount;
}

function extractPages(pdf: PdfDocument) {
  let textLength = 0;
  return Array.from({ length: countPages(pdf) }, (_, index) => {
    const page = withPdfPage(pdf, index + 1, extractPdfPage);
    textLength += page.text.length;
    validateTextLength(textLength);
    return page;
  });
}

function renderPixels({ library, form, page }: PdfPage, selectScale: ScaleSelector) {
  const pageSize = { width: library.FPDF_GetPageWidthF(page), height: library.FPDF_GetPageHeightF(page) };
  const { width, height } = scaleSize(pageSize, selectScale(pageSize));
  const byteCount = width * height * CHANNEL_COUNT;

  return withMemory(library, byteCount, (address) => {
    const bitmap = library.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, address, width * CHANNEL_COUNT);
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
    library.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
    library.FPDFBitmap_Destroy(bitmap);
    return { pixels: library.pdfium.HEAPU8.slice(address, address + byteCount), width, height };
  });
}

export const pdfReader: FileReader = {
  countPages: (filePath) => withPdfDocument(filePath, countPages),

  readPages: (filePath) => withPdfDocument(filePath, extractPages),

  async renderPage(filePath, pageNumber, selectScale) {
    const { default: sharp } = await import('sharp');
    const { pixels, width, height } = await withPdfDocument(filePath, (pdf) =>
      withPdfPage(pdf, pageNumber, (page) => renderPixels(page, selectScale)),
    );
    return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } }).removeAlpha();
  },
};
