import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { FilePage } from '../../models/file-page.ts';

const MAX_PAGE_COUNT = 200;
/** Bounds the work for a file with oversized pages. */
const MAX_TEXT_LENGTH = MAX_PAGE_COUNT * 10_000;

function assertWithinLimit(name: string, value: number, maxValue: number): void {
  if (value > maxValue) {
    const message = `${name} must be at most ${maxValue}, received ${value}`;
    throw new ApiError('document_too_long', message, { maxPageCount: MAX_PAGE_COUNT });
  }
}

export function getMainFile(documentId: string, transaction?: Transaction): Promise<DocumentFile> {
  return DocumentFile.findOne({
    where: { documentId, kind: 'main', replacedAt: null },
    rejectOnEmpty: true,
    transaction,
  });
}

/** Accepts a file whose text is pending. The job checks it again after extraction. */
export function assertFileProcessable(file: DocumentFile): void {
  assertWithinLimit('pageCount', file.pageCount, MAX_PAGE_COUNT);
  if (file.textExtractionStatus === 'unavailable') {
    throw new ApiError('document_has_no_text', `file ${file.id} has no text: ${file.unavailableReason}`);
  }
}

/** Returns the text of each page, at index `pageNumber - 1`. */
export async function loadPageTexts(file: DocumentFile): Promise<string[]> {
  assertFileProcessable(file);
  const pages = await FilePage.findAll({
    attributes: ['text'],
    where: { fileId: file.id },
    order: ['pageNumber'],
    raw: true,
  });
  const textLength = pages.reduce((sum, { text }) => sum + text.length, 0);
  assertWithinLimit('textLength', textLength, MAX_TEXT_LENGTH);
  if (!pages.some(({ text }) => /\p{L}/u.test(text))) {
    throw new ApiError('document_has_no_text', `the text of file ${file.id} has no letters`);
  }
  return pages.map(({ text }) => text);
}
