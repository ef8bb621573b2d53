import type { LocalFilePage, ReadResult, Size } from '../readers/file-reader.ts';
import { cleanExtractedText } from '../readers/text-pages.ts';
import { getPageRenderer, withFileReader } from '../readers/with-file-reader.ts';
import type { TextLayer } from './add-text-layers.ts';
import { flattenIllumination } from './flatten-illumination.ts';
import { openGrayImage, readGrayImage, rotateGrayImage, type GrayImage } from './gray-image.ts';
import { invertLightText } from './invert-light-text.ts';
import { recognizeText } from './tesseract.ts';
import { findLineRotation, findSampleRegion, findStrokePoints } from './text-geometry.ts';

interface RecognizedPage {
  text: string;
  textLayer?: TextLayer;
}

/** A4 at 200 dpi. */
const TARGET_PIXEL_COUNT = 1654 * 2339;
const MAX_SCALE = 3;
/** Bounds the canvas that the rotation of a long, narrow page needs. */
const MAX_LONG_SIDE_PIXELS = 8000;
const MIN_STROKE_POINT_COUNT = 10;
/** Tesseract follows lines with less skew than this, and a rotation blurs the image. */
const MIN_CORRECTED_SKEW_DEGREES = 0.4;
/** A sample is upright when both this many and this fraction of its characters are read with confidence. */
const UPRIGHT_CONFIDENT_LENGTH = 20;
const UPRIGHT_CONFIDENT_FRACTION = 0.2;
const SMALL_SAMPLE_SIZE = { width: 480, height: 110 };
const LARGE_SAMPLE_SIZE = { width: 1400, height: 400 };

function selectScale({ width, height }: Size): number {
  const areaScale = Math.sqrt(TARGET_PIXEL_COUNT / (width * height));
  return Math.min(areaScale, MAX_SCALE, MAX_LONG_SIDE_PIXELS / Math.max(width, height));
}

/** Most likely first. The columns of a table or the grain of a desk can be mistaken for text lines. */
function listCandidateRotations(lineRotation: number): number[] {
  const nearestRightAngle = Math.round(lineRotation / 90) * 90;
  const rotation =
    Math.abs(lineRotation - nearestRightAngle) < MIN_CORRECTED_SKEW_DEGREES ? nearestRightAngle : lineRotation;
  const rotations = [0, 180, 90, 270].map((offset) => (rotation + offset + 360) % 360);
  return [...new Set([...rotations, 0])];
}

/** Reads a sample in each rotation until one is clearly upright, and otherwise returns the most legible one. */
async function selectRotation(image: GrayImage, rotations: number[], sampleSize: Size) {
  let best = { image, rotationDegrees: 0, confidentLength: 0 };
  for (const rotationDegrees of rotations) {
    const rotatedImage = await rotateGrayImage(image, rotationDegrees);
    const sample = await readGrayImage(openGrayImage(rotatedImage).extract(findSampleRegion(rotatedImage, sampleSize)));
    const { text, confidentLength } = await recognizeText(sample, 'block');

    const candidate = { image: rotatedImage, rotationDegrees, confidentLength };
    if (confidentLength >= Math.max(UPRIGHT_CONFIDENT_LENGTH, UPRIGHT_CONFIDENT_FRACTION * text.length)) {
      return { ...candidate, isConclusive: true };
    }
    best = confidentLength > best.confidentLength ? candidate : best;
  }
  return { ...best, isConclusive: false };
}

/** A few words decide for most pages, at a fraction of the cost of reading the page in a wrong rotation. */
async function rotateUpright(image: GrayImage, lineRotation: number) {
  const rotations = listCandidateRotations(lineRotation);
  const selection = await selectRotation(image, rotations.slice(0, 2), SMALL_SAMPLE_SIZE);
  return selection.isConclusive ? selection : selectRotation(image, rotations, LARGE_SAMPLE_SIZE);
}

async function recognizeImage(pageImage: GrayImage, pageNumber: number): Promise<RecognizedPage> {
  const flatImage = await flattenIllumination(await invertLightText(pageImage));
  const strokePoints = findStrokePoints(flatImage);
  if (strokePoints.length < MIN_STROKE_POINT_COUNT) {
    return { text: '' };
  }

  const { image, rotationDegrees } = await rotateUpright(flatImage, findLineRotation(flatImage, strokePoints));
  const { text, confidentLength, textPdf } = await recognizeText(image, 'page');
  if (confidentLength === 0) {
    return { text: '' };
  }
  const textLayer = { pageNumber, textPdf, rotationDegrees, relativeWidth: image.width / pageImage.width };
  return { text: cleanExtractedText(text), textLayer };
}

/** Runs OCR on one page of a PDF or an image, whatever its rotation. */
export async function recognizePage({
  filePath,
  mimeType,
  pageNumber,
}: LocalFilePage): Promise<ReadResult<RecognizedPage>> {
  const rendering = await withFileReader(mimeType, async (reader) =>
    readGrayImage(await getPageRenderer(reader)(filePath, pageNumber, selectScale)),
  );
  return rendering.problem ? rendering : { value: await recognizeImage(rendering.value, pageNumber) };
}
