import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

// The standard PDF fonts have no Cyrillic glyphs.
const require = createRequire(import.meta.url);
export const REGULAR_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
export const BOLD_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

/** Renders plain text as an A4 PDF. Each entry of `sections` starts on a new page and can span several. */
export async function renderTextPdf(
  title: string,
  sections: string[],
): Promise<{ content: Buffer; pageCount: number }> {
  // Loaded on first use, so that a file thread that never renders text runs without it.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ size: 'A4', margin: 56, bufferPages: true, info: { Title: title } });
  pdf.font(BOLD_FONT_PATH).fontSize(15).text(title, { align: 'center' }).moveDown();
  pdf.font(REGULAR_FONT_PATH).fontSize(10.5);

  sections.forEach((section, index) => {
    if (index > 0) {
      pdf.addPage();
    }
    pdf.text(section, { lineGap: 3, paragraphGap: 7 });
  });

  const pageCount = pdf.bufferedPageRange().count;
  pdf.end();
  return { content: await buffer(pdf), pageCount };
}

/** `renderTextPdf` as a file task, which takes one argument. */
export function renderTextDocument({ title, text }: { title: string; text: string }) {
  // The font has no glyph for a tab.
  return renderTextPdf(title, [text.replaceAll('\t', '    ')]);
}
