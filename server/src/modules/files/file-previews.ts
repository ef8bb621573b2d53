import type { FileStorage } from '../../adapters/file-storage.ts';
import { ApiError } from '../../errors.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { FileThumbnail } from '../../models/file-thumbnail.ts';
import { getPreviewKind } from './file-formats.ts';
import type { ReadResult } from './readers/file-reader.ts';
import { runFileTask } from './run-file-task.ts';
import { storeDerivedFile } from './store-derived-file.ts';
import { withLocalCopy } from './with-local-copy.ts';

export type StoredContent = Pick<DocumentFile, 'storageKey' | 'byteCount' | 'mimeType'>;

function getDerivedContent(file: DocumentFile, mimeType: string): StoredContent {
  const { derivedStorageKey: storageKey, derivedByteCount: byteCount } = file;
  return storageKey && byteCount ? { storageKey, byteCount, mimeType } : file;
}

/** Returns the searchable PDF of a scan whose OCR is complete, and the original of any other file. */
export function getDownloadContent(file: DocumentFile): StoredContent {
  const isSearchableScan = file.source === 'scan' && file.textExtractionStatus === 'ready';
  return isSearchableScan ? getDerivedContent(file, file.mimeType) : file;
}

function assertRenderable(file: DocumentFile): void {
  const previewKind = getPreviewKind(file);
  if (previewKind !== 'pdf' && previewKind !== 'image') {
    throw new ApiError('preview_unavailable', `previewKind must be pdf or image, received ${previewKind}`);
  }
}

function getRenderedContent(result: ReadResult<Uint8Array>): Buffer {
  if (result.problem) {
    throw new ApiError('preview_unavailable', `the file cannot be rendered: ${result.problem}`);
  }
  return Buffer.from(result.value);
}

async function storeImagePreview(storage: FileStorage, file: DocumentFile, previewMimeType: string): Promise<void> {
  const taskName = previewMimeType === 'application/pdf' ? 'convertImageToPdf' : 'convertImageToJpeg';
  const result = await withLocalCopy(storage, file.storageKey, (filePath) =>
    runFileTask(taskName, { filePath, mimeType: file.mimeType }),
  );
  await storeDerivedFile(storage, file, getRenderedContent(result), (attributes) =>
    DocumentFile.update(attributes, { where: { id: file.id, derivedStorageKey: null } }),
  );
}

/** Returns content that a web view can show. An image is converted on the first request. */
export async function getFilePreview(storage: FileStorage, file: DocumentFile): Promise<StoredContent> {
  assertRenderable(file);
  if (file.mimeType === 'application/pdf') {
    return getDownloadContent(file);
  }
  const mimeType = getPreviewKind(file) === 'pdf' ? 'application/pdf' : 'image/jpeg';
  if (!file.derivedStorageKey) {
    await storeImagePreview(storage, file, mimeType);
  }
  return getDerivedContent(file, mimeType);
}

/** Returns the JPEG thumbnail of a page, which is rendered on the first request. */
export async function getPageThumbnail(storage: FileStorage, file: DocumentFile, pageNumber: number): Promise<Buffer> {
  assertRenderable(file);
  if (pageNumber > file.pageCount) {
    throw new ApiError('not_found', `pageNumber must be at most ${file.pageCount}, received ${pageNumber}`);
  }
  const thumbnail = await FileThumbnail.findOne({ where: { fileId: file.id, pageNumber } });
  if (thumbnail) {
    return thumbnail.content;
  }

  const result = await withLocalCopy(storage, file.storageKey, (filePath) =>
    runFileTask('renderThumbnail', { filePath, mimeType: file.mimeType, pageNumber }),
  );
  const content = getRenderedContent(result);
  await FileThumbnail.bulkCreate([{ fileId: file.id, pageNumber, content }], { ignoreDuplicates: true });
  return content;
}
