import pMap from 'p-map';

import { ApiError } from '../../errors.ts';
import { runFileTask } from '../files/run-file-task.ts';
import { sanitizeFileName } from '../files/sanitize-file-name.ts';
import type { PageCorners } from '../files/scan/correct-perspective.ts';
import type { NewFile } from '../files/store-file.ts';

/** Leaves file threads free for the uploads and thumbnails of other users. */
const CONCURRENT_PAGE_COUNT = 2;

async function preparePage(filePath: string, corners: PageCorners | null, pageNumber: number): Promise<Uint8Array> {
  const jpeg = await runFileTask('prepareScanPage', { filePath, corners });
  if (!jpeg) {
    throw new ApiError('page_unreadable', `page ${pageNumber} is not a readable JPEG`, { pageNumber });
  }
  return jpeg;
}

/** Builds the PDF of a scan, as input for `storeFile`. */
export async function createScanFile(
  title: string,
  pagePaths: string[],
  pageCorners: (PageCorners | null)[] = pagePaths.map(() => null),
): Promise<NewFile> {
  const pageCount = pagePaths.length;
  if (pageCount === 0) {
    throw new ApiError('validation_failed', 'pages must have at least 1 part, received 0');
  }
  if (pageCorners.length !== pageCount) {
    throw new ApiError(
      'validation_failed',
      `pageCorners must have ${pageCount} entries, received ${pageCorners.length}`,
    );
  }

  const jpegs = await pMap(
    pagePaths,
    (filePath, index) => preparePage(filePath, pageCorners[index] ?? null, index + 1),
    {
      concurrency: CONCURRENT_PAGE_COUNT,
    },
  );
  const content = await runFileTask('buildImagePdf', jpegs);
  return {
    content,
    source: 'scan',
    fileName: sanitizeFileName(`${title}.pdf`),
    mimeType: 'application/pdf',
    pageCount,
  };
}
