// The entry point of the file threads. `runFileTask` calls these exports by name.
export { addTextLayers } from './ocr/add-text-layers.ts';
export { extractPages, inspectFile } from './read-file-content.ts';
export { convertImageToJpeg, convertImageToPdf, renderThumbnail } from './render-previews.ts';
export { renderTablePdf } from './render-table-pdf.ts';
export { renderTextDocument } from './render-text-pdf.ts';
export { buildImagePdf } from './scan/build-image-pdf.ts';
export { prepareScanPage } from './scan/prepare-scan-page.ts';
