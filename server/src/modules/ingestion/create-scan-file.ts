import { ApiError } from '../../errors.ts';
import { runFileTask } from '../files/run-file-task.ts';

/** Builds the PDF of a scan, as input for `storeFile`. */
export async function createScanFile(title: string, pagePaths: string[]) {
  if (pagePaths.length === 0) {
    throw new ApiError('validation_failed', 'pages must have at least 1 part, received 0');
  }
  const result = await runFileTask('buildScanPdf', pagePaths);
  if ('unreadablePageNumber' in result) {
    const pageNumber = result.unreadablePageNumber;
    throw new ApiError('page_unreadable', `page ${pageNumber} is not a readable JPEG`, { pageNumber });
  }

  return {
    content: result.content,
    source: 'scan' as const,
    fileName: `${title}.pdf`,
    mimeType: 'application/pdf',
    pageCount: pagePaths.length,
  };
}
