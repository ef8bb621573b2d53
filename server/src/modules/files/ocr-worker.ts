// The entry point of the OCR threads. `runOcrTask` calls these exports by name.
export { recognizePage } from './ocr/recognize-page.ts';
