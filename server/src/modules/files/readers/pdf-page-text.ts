import type { ExtractedPage } from './file-reader.ts';
import { withMemory, type PdfPage } from './pdfium.ts';
import { cleanExtractedText } from './text-pages.ts';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
/** FPDF_FORMFIELD_COMBOBOX, FPDF_FORMFIELD_LISTBOX and FPDF_FORMFIELD_TEXTFIELD. */
const TEXT_FIELD_TYPES = [4, 5, 6];
const UTF16_UNIT_BYTES = 2;
const FLOAT_BYTES = 4;

/** A scanned page often carries a little real text: a registration stamp, a page number or a scanner's watermark. */
const MAX_STAMP_TEXT_LENGTH = 400;
const MIN_SCAN_AREA_FRACTION = 0.5;

function readContentText({ library, page }: PdfPage): string {
  const textPage = library.FPDFText_LoadPage(page);
  const characterCount = Math.max(0, library.FPDFText_CountChars(textPage));
  const text = withMemory(library, (characterCount + 1) * UTF16_UNIT_BYTES, (address) => {
    const unitCount = library.FPDFText_GetText(textPage, 0, characterCount, address);
    return Buffer.from(library.pdfium.HEAPU8.buffer, address, unitCount * UTF16_UNIT_BYTES).toString('utf16le');
  });
  library.FPDFText_ClosePage(textPage);
  // PDFium writes U+FFFE for a hyphen at a line end. Before a lowercase letter it only divides a word.
  return text.replace(/\uFFFE(?=\p{Ll})/gu, '').replaceAll('\uFFFE', '-');
}

function readFieldValue({ library, form }: PdfPage, annotation: number): string {
  const byteCount = library.FPDFAnnot_GetFormFieldValue(form, annotation, 0, 0);
  return withMemory(library, byteCount, (address) => {
    library.FPDFAnnot_GetFormFieldValue(form, annotation, address, byteCount);
    return library.pdfium.UTF16ToString(address);
  });
}

/** The values of a filled form are annotations, which the page text omits. */
function readFieldValues(pdfPage: PdfPage): string[] {
  const { library, form, page } = pdfPage;
  return Array.from({ length: library.FPDFPage_GetAnnotCount(page) }, (_, index) => {
    const annotation = library.FPDFPage_GetAnnot(page, index);
    const isTextField = TEXT_FIELD_TYPES.includes(library.FPDFAnnot_GetFormFieldType(form, annotation));
    const value = isTextField ? readFieldValue(pdfPage, annotation) : '';
    library.FPDFPage_CloseAnnot(annotation);
    return value;
  }).filter(Boolean);
}

function getObjectArea({ library }: PdfPage, pageObject: number): number {
  return withMemory(library, 4 * FLOAT_BYTES, (left) => {
    const [bottom, right, top] = [left + FLOAT_BYTES, left + 2 * FLOAT_BYTES, left + 3 * FLOAT_BYTES];
    const readFloat = (address: number) => library.pdfium.getValue(address, 'float');
    library.FPDFPageObj_GetBounds(pageObject, left, bottom, right, top);
    return (readFloat(right) - readFloat(left)) * (readFloat(top) - readFloat(bottom));
  });
}

/** Form XObjects count as images, because stamping tools wrap the original page in one. */
function isCoveredByImages(pdfPage: PdfPage): boolean {
  const { library, page } = pdfPage;
  let imageArea = 0;
  for (let index = 0; index < library.FPDFPage_CountObjects(page); index++) {
    const pageObject = library.FPDFPage_GetObject(page, index);
    if ([FPDF_PAGEOBJ_IMAGE, FPDF_PAGEOBJ_FORM].includes(library.FPDFPageObj_GetType(pageObject))) {
      imageArea += getObjectArea(pdfPage, pageObject);
    }
  }
  return imageArea >= MIN_SCAN_AREA_FRACTION * library.FPDF_GetPageWidthF(page) * library.FPDF_GetPageHeightF(page);
}

export function extractPdfPage(pdfPage: PdfPage): ExtractedPage {
  const contentText = readContentText(pdfPage);
  const hasText = /[\p{L}\p{N}]/u.test(contentText);
  const needsOcr = hasText
    ? contentText.length <= MAX_STAMP_TEXT_LENGTH && isCoveredByImages(pdfPage)
    : pdfPage.library.FPDFPage_CountObjects(pdfPage.page) > 0;
  return { text: cleanExtractedText([contentText, ...readFieldValues(pdfPage)].join('\n')), needsOcr };
}
