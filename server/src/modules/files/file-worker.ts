// The entry point of the worker threads. `runFileTask` calls these exports by name.
export { buildScanPdf } from './build-scan-pdf.ts';
