import { scaleSize, type Size } from '../readers/file-reader.ts';

export interface Point {
  x: number;
  y: number;
}

/** Fractions of the upright image: the top-left, top-right, bottom-right and bottom-left of the resulting page. */
export type PageCorners = [Point, Point, Point, Point];

export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** A point or direction in homogeneous coordinates. */
interface Vector extends Point {
  w: number;
}

/** Maps the page position (u, v), each from 0 to 1, to the image position `origin + u * across + v * down`. */
interface Homography {
  origin: Vector;
  across: Vector;
  down: Vector;
}

const CHANNEL_COUNT = 3;

/** The focal length of a phone's main camera (26 mm equivalent) as a fraction of the long side of its photos. */
const FOCAL_LENGTH_FRACTION = 0.75;

/** The closed-form projective mapping from the unit square to a convex quadrilateral. */
function computeHomography([topLeft, topRight, bottomRight, bottomLeft]: PageCorners): Homography {
  const subtract = (left: Point, right: Point) => ({ x: left.x - right.x, y: left.y - right.y });
  const getCrossProduct = (left: Point, right: Point) => left.x * right.y - left.y * right.x;
  const getAxis = (end: Point, w: number) => ({ x: end.x * (1 + w) - topLeft.x, y: end.y * (1 + w) - topLeft.y, w });

  const rightEdge = subtract(topRight, bottomRight);
  const bottomEdge = subtract(bottomLeft, bottomRight);
  const convergence = subtract(subtract(topLeft, topRight), bottomEdge);
  const determinant = getCrossProduct(rightEdge, bottomEdge);
  return {
    origin: { ...topLeft, w: 1 },
    across: getAxis(topRight, getCrossProduct(convergence, bottomEdge) / determinant),
    down: getAxis(bottomLeft, getCrossProduct(rightEdge, convergence) / determinant),
  };
}

/** Edge lengths in the photo are foreshortened. Back-projecting both axes through the camera gives the true ratio. */
function estimateAspectRatio({ across, down }: Homography, { width, height }: Size): number {
  const focalLength = FOCAL_LENGTH_FRACTION * Math.max(width, height);
  const getLength = ({ x, y, w }: Vector) => Math.hypot((x - w / 2) * width, (y - w / 2) * height, w * focalLength);
  return getLength(across) / getLength(down);
}

/** Returns the size that keeps the resolution of the edge nearest to the camera, up to `maxLongSide`. */
function getPageSize(image: Size, corners: PageCorners, aspectRatio: number, maxLongSide: number): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const getDistance = (start: Point, end: Point) =>
    Math.hypot((end.x - start.x) * image.width, (end.y - start.y) * image.height);

  const edgeWidth = Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight));
  const height = Math.max(
    getDistance(topLeft, bottomLeft),
    getDistance(topRight, bottomRight),
    edgeWidth / aspectRatio,
  );
  const width = height * aspectRatio;
  return scaleSize({ width, height }, Math.min(1, maxLongSide / Math.max(width, height)));
}

/** Writes the bilinear interpolation of `image` at the pixel position (x, y) to `output`. */
function samplePixel({ pixels, width, height }: RgbImage, x: number, y: number, output: Uint8Array, offset: number) {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const rightWeight = x - left;
  const bottomWeight = y - top;
  const columnStep = left + 1 < width ? CHANNEL_COUNT : 0;
  const rowStep = top + 1 < height ? width * CHANNEL_COUNT : 0;

  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const upper = (top * width + left) * CHANNEL_COUNT + channel;
    const lower = upper + rowStep;
    const upperValue = (pixels[upper] ?? 0) * (1 - rightWeight) + (pixels[upper + columnStep] ?? 0) * rightWeight;
    const lowerValue = (pixels[lower] ?? 0) * (1 - rightWeight) + (pixels[lower + columnStep] ?? 0) * rightWeight;
    // The typed array truncates, so adding 0.5 rounds.
    output[offset + channel] = upperValue + (lowerValue - upperValue) * bottomWeight + 0.5;
  }
}

/** Returns the rectangular page that `corners` outline in `image`. */
export function correctPerspective(image: RgbImage, corners: PageCorners, maxLongSide: number): RgbImage {
  const homography = computeHomography(corners);
  const { origin, across, down } = homography;
  const { width, height } = getPageSize(image, corners, estimateAspectRatio(homography, image), maxLongSide);
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);

  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const w = origin.w + u * across.w + v * down.w;
      const x = ((origin.x + u * across.x + v * down.x) / w) * image.width - 0.5;
      const y = ((origin.y + u * across.y + v * down.y) / w) * image.height - 0.5;
      samplePixel(image, Math.max(0, x), Math.max(0, y), pixels, (row * width + column) * CHANNEL_COUNT);
    }
  }
  return { pixels, width, height };
}
