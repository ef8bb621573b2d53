import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Tesseract from 'tesseract.js';

import { encodePgm, type GrayImage } from './gray-image.ts';

interface Recognition {
  text: string;
  /** The total length of the words that were read with high confidence. It is near 0 for noise and inverted text. */
  confidentLength: number;
  /** A one-page PDF with only the invisible text. */
  textPdf: Uint8Array;
}

const require = createRequire(import.meta.url);
const LANGUAGES = ['ukr', 'eng'];
const LANGUAGE_DATA_PATHS = [
  require.resolve('@tesseract.js-data/ukr/4.0.0_best_int/ukr.traineddata.gz'),
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
];
const MIN_WORD_CONFIDENCE = 80;
const PAGE_SEGMENTATION_MODES = { page: Tesseract.PSM.AUTO, block: Tesseract.PSM.SINGLE_BLOCK };

let workerPromise: Promise<Tesseract.Worker> | undefined;

/** tesseract.js reads all languages from one `langPath`, and downloads them when it has none. */
async function createWorker(): Promise<Tesseract.Worker> {
  const langPath = await mkdtemp(path.join(tmpdir(), 'paraph-ocr-'));
  try {
    for (const dataPath of LANGUAGE_DATA_PATHS) {
      await copyFile(dataPath, path.join(langPath, path.basename(dataPath)));
    }
    // Without an errorHandler, tesseract.js throws each failure a second time as an uncaught exception.
    const options = { langPath, cacheMethod: 'none', errorHandler: () => undefined };
    return await Tesseract.createWorker(LANGUAGES, Tesseract.OEM.LSTM_ONLY, options);
  } finally {
    await rm(langPath, { recursive: true });
  }
}

function getConfidentLength({ blocks }: Tesseract.Page): number {
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .filter(({ text, confidence }) => confidence >= MIN_WORD_CONFIDENCE && /[\p{L}\p{N}]{3}/u.test(text))
    .reduce((length, { text }) => length + text.length, 0);
}

/** Reads Ukrainian and English text. The `page` layout detects columns; `block` reads the image line by line. */
export async function recognizeText(image: GrayImage, layout: 'page' | 'block'): Promise<Recognition> {
  workerPromise ??= createWorker().catch((error) => {
    workerPromise = undefined;
    throw error;
  });
  const worker = await workerPromise;
  await worker.setParameters({
    tessedit_pageseg_mode: PAGE_SEGMENTATION_MODES[layout],
    user_defined_dpi: '200',
    // By default, each uncertain line is read again inverted. The preprocessing has already made all text dark.
    tessedit_do_invert: '0',
  });

  // The debug output keeps Tesseract's diagnostics out of the server log.
  const outputFormats = { text: true, blocks: true, pdf: true, debug: true };
  const { data } = await worker.recognize(encodePgm(image), { pdfTextOnly: true }, outputFormats);
  return { text: data.text, confidentLength: getConfidentLength(data), textPdf: Uint8Array.from(data.pdf ?? []) };
}
