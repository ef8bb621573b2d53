import type { FileReader, LocalFile, LocalFilePage, Size } from './readers/file-reader.ts';
import { getPageRenderer, withFileReader } from './readers/with-file-reader.ts';
import { buildImagePdf } from './scan/build-image-pdf.ts';

const THUMBNAIL_LONG_SIDE_PIXELS = 480;
const IMAGE_PREVIEW_LONG_SIDE_PIXELS = 3000;
const PDF_PREVIEW_LONG_SIDE_PIXELS = 2000;

async function renderJpeg(reader: FileReader, filePath: string, pageNumber: number, maxLongSide: number) {
  const selectScale = ({ width, height }: Size) => Math.min(1, maxLongSide / Math.max(width, height));
  const image = await getPageRenderer(reader)(filePath, pageNumber, selectScale);
  return image.jpeg().toBuffer();
}

export function renderThumbnail({ filePath, mimeType, pageNumber }: LocalFilePage) {
  return withFileReader<Uint8Array>(mimeType, (reader) =>
    renderJpeg(reader, filePath, pageNumber, THUMBNAIL_LONG_SIDE_PIXELS),
  );
}

export function convertImageToJpeg({ filePath, mimeType }: LocalFile) {
  return withFileReader<Uint8Array>(mimeType, (reader) =>
    renderJpeg(reader, filePath, 1, IMAGE_PREVIEW_LONG_SIDE_PIXELS),
  );
}

export function convertImageToPdf({ filePath, mimeType }: LocalFile) {
  return withFileReader(mimeType, async (reader) => {
    const pageCount = await reader.countPages(filePath);
    const jpegs: Uint8Array[] = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      jpegs.push(await renderJpeg(reader, filePath, pageNumber, PDF_PREVIEW_LONG_SIDE_PIXELS));
    }
    return buildImagePdf(jpegs);
  });
}
