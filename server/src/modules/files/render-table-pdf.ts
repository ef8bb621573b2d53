import { buffer } from 'node:stream/consumers';

import { BOLD_FONT_PATH, REGULAR_FONT_PATH } from './render-text-pdf.ts';

const MARGIN = 48;
const FOOTER_OFFSET = 34;
const TEXT_SIZE = 9;
const TEXT_COLOR = '#1f2228';
const SECONDARY_COLOR = '#565a66';
const CELL_STYLE = { border: 0.5, borderColor: '#c4c6cc', padding: 5, textColor: TEXT_COLOR };
const LABEL_STYLE = { backgroundColor: '#f4f4f4', font: { src: BOLD_FONT_PATH } };
const NOTE_STYLE = { textColor: SECONDARY_COLOR };
const WARNING_STYLE = { backgroundColor: '#fdf1d6', font: { src: BOLD_FONT_PATH } };

export interface PdfTable {
  heading: string;
  /** In points. The `*` columns share the remaining width. */
  columnWidths: (number | '*')[];
  /** Without it, the first cell of each row is its label. */
  columnLabels?: string[];
  /** A warning and a note each span the table below their row. A row must fit on one page. */
  rows: { cells: string[]; warning?: string; note?: string }[];
}

export interface TablePdf {
  language: string;
  title: string;
  subtitle: string;
  tables: PdfTable[];
  closingNotes: string[];
  footer: string;
}

function drawTable(pdf: PDFKit.PDFDocument, { heading, columnWidths, columnLabels, rows }: PdfTable): void {
  const colSpan = columnWidths.length;
  const headerRows = columnLabels ? [columnLabels.map((text) => ({ text, ...LABEL_STYLE }))] : [];
  const bodyRows = rows.flatMap(({ cells, warning, note }) => [
    cells.map((text, index) => (index === 0 && !columnLabels ? { text, ...LABEL_STYLE } : { text })),
    ...(warning ? [[{ text: warning, colSpan, ...WARNING_STYLE }]] : []),
    ...(note ? [[{ text: note, colSpan, ...NOTE_STYLE }]] : []),
  ]);

  // A heading stays on the page of its first rows.
  if (pdf.y > pdf.page.height - 4 * MARGIN) {
    pdf.addPage();
  }
  pdf.moveDown(1.5).font(BOLD_FONT_PATH).fontSize(11).fillColor(TEXT_COLOR).text(heading, MARGIN).moveDown(0.5);
  const options = { columnStyles: columnWidths, defaultStyle: CELL_STYLE, headerRows: headerRows.length };
  pdf.font(REGULAR_FONT_PATH).fontSize(TEXT_SIZE);
  pdf.table({ ...options, data: [...headerRows, ...bodyRows] });
}

function drawFooters(pdf: PDFKit.PDFDocument, footer: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // Text inside the bottom margin would start a new page.
    pdf.page.margins.bottom = 0;
    const text = `${footer} · ${pageIndex + 1} / ${pageCount}`;
    pdf.fillColor(SECONDARY_COLOR).text(text, MARGIN, pdf.page.height - FOOTER_OFFSET, { align: 'center' });
  }
}

/** Renders titled tables as an A4 PDF with numbered pages. */
export async function renderTablePdf({ language, title, subtitle, tables, closingNotes, footer }: TablePdf) {
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: language,
    info: { Title: title },
  });
  pdf.font(BOLD_FONT_PATH).fontSize(18).fillColor(TEXT_COLOR).text(title).moveDown(0.2);
  pdf.font(REGULAR_FONT_PATH).fontSize(11).fillColor(SECONDARY_COLOR).text(subtitle);

  tables.forEach((table) => drawTable(pdf, table));

  pdf.moveDown(1.5).font(REGULAR_FONT_PATH).fontSize(8).fillColor(SECONDARY_COLOR);
  pdf.text(closingNotes.join('\n'), MARGIN, pdf.y, { paragraphGap: 3 });
  drawFooters(pdf, footer);
  pdf.end();
  return buffer(pdf);
}
