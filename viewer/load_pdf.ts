import {toByteArray} from 'base64-js';
import {getDocument, GlobalWorkerOptions, PDFDataRangeTransport} from 'pdfjs-dist/legacy/build/pdf.mjs';

import {MAX_IMAGE_PIXEL_COUNT} from '@contract/limits';

import {readFileRange} from './app_bridge';

/** The smallest read. pdf.js can make one for each page while it opens a file, so a large value reads all of a scan. */
const MIN_RANGE_BYTES = 8 * 1024;

function readEmbeddedFile(fileName: string) {
    const base64 = document.getElementById(fileName)?.textContent;
    if (!base64) {
        throw new Error(`file ${fileName} is not embedded in the viewer page`);
    }
    return new Uint8Array(toByteArray(base64));
}

/** Gives pdf.js its standard fonts and image decoders. */
class EmbeddedDataFactory {
    async fetch({filename}: {filename: string}) {
        return readEmbeddedFile(filename);
    }
}

class AppRangeTransport extends PDFDataRangeTransport {
    async requestDataRange(begin: number, end: number) {
        this.onDataRange(begin, await readFileRange(begin, end));
    }
}

/** Opens the PDF without reading all of it: pdf.js asks for the byte ranges that the shown pages need. */
export function loadPdf(byteCount: number) {
    const workerScript = new Blob([readEmbeddedFile('worker.js')], {type: 'text/javascript'});
    GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerScript));

    return getDocument({
        range: new AppRangeTransport(byteCount, null),
        rangeChunkSize: MIN_RANGE_BYTES,
        disableAutoFetch: true,
        disableStream: true,
        isEvalSupported: false,
        maxImageSize: MAX_IMAGE_PIXEL_COUNT,
        BinaryDataFactory: EmbeddedDataFactory,

        // Phones lack the standard PDF fonts, and their substitutes have other glyph widths.
        useSystemFonts: false,
    }).promise;
}
