import type { Region } from 'sharp';

import type { Size } from '../readers/file-reader.ts';
import type { Point } from '../scan/correct-perspective.ts';
import type { GrayImage } from './gray-image.ts';

const INK_THRESHOLD = 160;
const MAX_SAMPLED_POINT_COUNT = 20_000;
const PROFILE_BIN_PIXELS = 4;

/** Returns a sample of the pixels at which a dark stroke starts. Text has many; rules and dark areas have few. */
export function findStrokePoints({ pixels, width }: GrayImage): Point[] {
  const isInk = (index: number) => (pixels[index] ?? 255) < INK_THRESHOLD;
  const indexes: number[] = [];
  for (let index = width; index < pixels.length; index++) {
    if (isInk(index) && !isInk(index - 1) && !isInk(index - width)) {
      indexes.push(index);
    }
  }
  const step = Math.ceil(indexes.length / MAX_SAMPLED_POINT_COUNT);
  return indexes
    .filter((_, position) => position % step === 0)
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}

/** The row histogram of the rotated points alternates most sharply when the text lines are horizontal. */
function scoreRotation(points: Point[], degrees: number, diagonal: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const histogram = new Int32Array(Math.ceil((2 * diagonal) / PROFILE_BIN_PIXELS));
  for (const { x, y } of points) {
    const bin = Math.floor((x * sine + y * cosine + diagonal) / PROFILE_BIN_PIXELS);
    histogram[bin] = (histogram[bin] ?? 0) + 1;
  }
  return histogram.reduce((score, count, bin) => score + (count - (histogram[bin + 2] ?? 0)) ** 2, 0);
}

/** Returns the clockwise rotation, from about -90 to 90 degrees, that makes the text lines horizontal. */
export function findLineRotation(image: GrayImage, points: Point[]): number {
  const diagonal = Math.hypot(image.width, image.height);

  function searchRotation(centreDegrees: number, stepDegrees: number, stepCount: number): number {
    const candidates = Array.from(
      { length: 2 * stepCount + 1 },
      (_, index) => centreDegrees + (index - stepCount) * stepDegrees,
    );
    const scores = candidates.map((degrees) => scoreRotation(points, degrees, diagonal));
    return candidates[scores.indexOf(Math.max(...scores))] ?? 0;
  }
  return searchRotation(searchRotation(0, 1, 90), 0.125, 8);
}

/** Returns the start of the window of `windowLength` that holds the most coordinates. */
function findDensestWindow(coordinates: number[], windowLength: number): number {
  const sortedCoordinates = coordinates.toSorted((left, right) => left - right);
  let densestWindow = { start: 0, count: 0 };
  let endIndex = 0;
  sortedCoordinates.forEach((start, startIndex) => {
    while ((sortedCoordinates[endIndex] ?? Infinity) < start + windowLength) {
      endIndex++;
    }
    if (endIndex - startIndex > densestWindow.count) {
      const end = sortedCoordinates[endIndex - 1] ?? start;
      densestWindow = { start: Math.round((start + end - windowLength) / 2), count: endIndex - startIndex };
    }
  });
  return Math.max(0, densestWindow.start);
}

/** Returns the region of the given size where the text is densest. */
export function findSampleRegion(image: GrayImage, { width, height }: Size): Region {
  const points = findStrokePoints(image);
  const top = findDensestWindow(
    points.map(({ y }) => y),
    height,
  );
  const left = findDensestWindow(
    points.filter(({ y }) => y >= top && y < top + height).map(({ x }) => x),
    width,
  );
  return { left, top, width: Math.min(width, image.width - left), height: Math.min(height, image.height - top) };
}
