/** Loads PDFKit on first use, so that a file thread that never renders text starts without it. */
export async function renderTextDocument({ title, text }: { title: string; text: string }) {
  const { renderTextPdf } = await import('./render-text-pdf.ts');
  // The font has no glyph for a tab.
  return renderTextPdf(title, [text.replaceAll('\t', '    ')]);
}
