import { detectFileType } from './readers/detect-file-type.ts';
import type { FileProblem, LocalFile } from './readers/file-reader.ts';
import { withFileReader } from './readers/with-file-reader.ts';

interface FileInspection {
  mimeType: string;
  pageCount: number;
  problem?: FileProblem;
}

export async function inspectFile({
  filePath,
  fileName,
}: {
  filePath: string;
  fileName: string;
}): Promise<FileInspection> {
  const { mimeType, problem } = await detectFileType(filePath, fileName);
  if (problem) {
    return { mimeType, pageCount: 0, problem };
  }
  const result = await withFileReader(mimeType, (reader) => reader.countPages(filePath));
  return { mimeType, pageCount: result.value ?? 0, problem: result.problem };
}

/** Returns the embedded text of each page and marks the pages that need OCR. */
export function extractPages({ filePath, mimeType }: LocalFile) {
  return withFileReader(mimeType, (reader) => reader.readPages(filePath));
}
