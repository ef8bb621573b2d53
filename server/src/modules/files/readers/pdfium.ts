/// <reference types="emscripten" />
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { FileProblemError } from './file-reader.ts';

/** `document`, `form` and `page` are PDFium handles: addresses in its WebAssembly memory. */
export interface PdfDocument {
  library: WrappedPdfiumModule;
  document: number;
  form: number;
}

export interface PdfPage extends PdfDocument {
  page: number;
}

const WASM_PATH = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

/** WebAssembly memory never shrinks, so an instance that grew past this size is not reused. */
const MAX_REUSED_MEMORY_BYTES = 128 * 1024 * 1024;

let idleLibrary: WrappedPdfiumModule | undefined;

async function createLibrary(): Promise<WrappedPdfiumModule> {
  const library = await init({ wasmBinary: new Uint8Array(await readFile(WASM_PATH)).buffer });
  library.PDFiumExt_Init();
  return library;
}

/** Allocates `byteCount` bytes of WebAssembly memory for the duration of `operation`. */
export function withMemory<Result>(
  { pdfium }: WrappedPdfiumModule,
  byteCount: number,
  operation: (address: number) => Result,
): Result {
  const address = pdfium.wasmExports.malloc(byteCount);
  const result = operation(address);
  pdfium.wasmExports.free(address);
  return result;
}

function loadDocument(library: WrappedPdfiumModule, address: number, byteCount: number): number {
  const document = library.FPDF_LoadMemDocument(address, byteCount, '');
  if (!document) {
    const isEncrypted = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(library.FPDF_GetLastError());
    throw new FileProblemError(isEncrypted ? 'password_protected' : 'damaged');
  }
  return document;
}

/**
 * Opens a PDF for the duration of `operation`. An exception can leave the PDFium instance inconsistent, so the
 * instance is then dropped with all its memory, and no handle needs a `finally` block.
 */
export async function withPdfDocument<Result>(
  filePath: string,
  operation: (pdf: PdfDocument) => Result,
): Promise<Result> {
  const content = await readFile(filePath);
  const library = idleLibrary ?? (await createLibrary());
  idleLibrary = undefined;

  const result = withMemory(library, content.length, (address) => {
    library.pdfium.HEAPU8.set(content, address);
    const document = loadDocument(library, address, content.length);
    const formInfo = library.PDFiumExt_OpenFormFillInfo();
    const form = library.PDFiumExt_InitFormFillEnvironment(document, formInfo);
    const operationResult = operation({ library, document, form });
    library.PDFiumExt_ExitFormFillEnvironment(form);
    library.PDFiumExt_CloseFormFillInfo(formInfo);
    library.FPDF_CloseDocument(document);
    return operationResult;
  });

  idleLibrary = library.pdfium.HEAPU8.length <= MAX_REUSED_MEMORY_BYTES ? library : undefined;
  return result;
}

export function withPdfPage<Result>(
  pdf: PdfDocument,
  pageNumber: number,
  operation: (page: PdfPage) => Result,
): Result {
  const { library, document, form } = pdf;
  const page = library.FPDF_LoadPage(document, pageNumber - 1);
  if (!page) {
    throw new FileProblemError('damaged');
  }
  library.FORM_OnAfterLoadPage(page, form);
  const result = operation({ ...pdf, page });
  library.FORM_OnBeforeClosePage(page, form);
  library.FPDF_ClosePage(page);
  return result;
}
