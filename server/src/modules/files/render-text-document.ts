import { renderTextPdf } from './render-text-pdf.ts';

export function renderTextDocument({ title, text }: { title: string; text: string }) {
  // The font has no glyph for a tab.
  return renderTextPdf(title, [text.replaceAll('\t', '    ')]);
}
