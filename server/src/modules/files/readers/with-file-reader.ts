import { findFileFormat, type FileFormat } from '../file-formats.ts';
import { FileProblemError, type FileReader, type ReadResult } from './file-reader.ts';

/** A thread loads the libraries of a format when it first reads that format. */
const READER_LOADERS: Record<FileFormat['reader'], () => Promise<FileReader>> = {
  pdf: async () => (await import('./pdf-reader.ts')).pdfReader,
  image: async () => (await import('./image-reader.ts')).imageReader,
  heic: async () => (await import('./heic-reader.ts')).heicReader,
  office: async () => (await import('./office-reader.ts')).officeReader,
  doc: async () => (await import('./doc-reader.ts')).docReader,
  text: async () => (await import('./text-reader.ts')).textReader,
};

/** Calls `operation` with the reader of `mimeType`. Rejects only for a server fault, which a retry can resolve. */
export async function withFileReader<Value>(
  mimeType: string,
  operation: (reader: FileReader) => Promise<Value>,
): Promise<ReadResult<Value>> {
  const format = findFileFormat(mimeType);
  if (!format) {
    return { problem: 'unsupported_format' };
  }
  const reader = await READER_LOADERS[format.reader]();

  try {
    return { value: await operation(reader) };
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) {
      throw error;
    }
    return { problem: error instanceof FileProblemError ? error.problem : 'damaged' };
  }
}

/** Returns the `renderPage` function of a reader whose format has page images. */
export function getPageRenderer({ renderPage }: FileReader) {
  if (!renderPage) {
    throw new FileProblemError('unsupported_format');
  }
  return renderPage;
}
