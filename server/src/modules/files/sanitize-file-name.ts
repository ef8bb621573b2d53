import path from 'node:path';

import { sanitizeText } from '../../text-processing/sanitize-text.ts';

const MAX_FILE_NAME_LENGTH = 255;
const MAX_EXTENSION_LENGTH = 20;

/** Removes path separators, control characters and the direction overrides that can disguise an extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = sanitizeText(fileName)
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .replace(/[/\\]/g, '_')
    .trim();
  if (/^\.*$/.test(safeName)) {
    return 'file';
  }
  if (safeName.length <= MAX_FILE_NAME_LENGTH) {
    return safeName;
  }
  const extension = path.extname(safeName).slice(0, MAX_EXTENSION_LENGTH);
  return (safeName.slice(0, MAX_FILE_NAME_LENGTH - extension.length) + extension).toWellFormed();
}
