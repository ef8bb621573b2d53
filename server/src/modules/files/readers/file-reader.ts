import type { Sharp } from 'sharp';

import type { UnavailableReason } from '../../../models/document-file.ts';

export interface LocalFile {
  filePath: string;
  mimeType: string;
}

export interface LocalFilePage extends LocalFile {
  pageNumber: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ExtractedPage {
  text: string;
  needsOcr: boolean;
}

/** Returns the factor from the size of a page, in pixels or PDF points, to the rendered size in pixels. */
export type ScaleSelector = (pageSize: Size) => number;

export interface FileReader {
  /** Checks the structure and the limits without decoding the content. Returns 0 for a format without pages. */
  countPages(filePath: string): Promise<number>;
  readPages(filePath: string): Promise<ExtractedPage[]>;
  renderPage?(filePath: string, pageNumber: number, selectScale: ScaleSelector): Promise<Sharp>;
}

export type FileProblem = UnavailableReason | 'image_too_large' | 'unpacked_file_too_large';

/** An error loses its class between threads, so tasks return expected failures as values. */
export type ReadResult<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: FileProblem };

export class FileProblemError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`the file cannot be read: ${problem}`);
  }
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
