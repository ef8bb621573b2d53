import { z } from 'zod';

import { MAX_SCAN_PAGE_COUNT } from '../../contract/limits.ts';
import { createJsonFieldSchema } from '../../http/schemas.ts';
import type { PageCorners, Point } from '../files/scan/correct-perspective.ts';

/** Excludes coincident and collinear corners, which have no perspective mapping. */
const MIN_CROSS_PRODUCT = 1e-6;

function isClockwiseTurn(start: Point, corner: Point, end: Point): boolean {
  return (corner.x - start.x) * (end.y - corner.y) - (corner.y - start.y) * (end.x - corner.x) >= MIN_CROSS_PRODUCT;
}

/** Counterclockwise corners would mirror the page. */
function isConvexAndClockwise([first, second, third, fourth]: PageCorners): boolean {
  return (
    isClockwiseTurn(first, second, third) &&
    isClockwiseTurn(second, third, fourth) &&
    isClockwiseTurn(third, fourth, first) &&
    isClockwiseTurn(fourth, first, second)
  );
}

const fractionSchema = z.number().min(0).max(1);
const pointSchema = z.object({ x: fractionSchema, y: fractionSchema });
const cornersSchema = z
  .tuple([pointSchema, pointSchema, pointSchema, pointSchema])
  .refine(isConvexAndClockwise, 'must be a convex quadrilateral in clockwise order');

export const pageCornersSchema = createJsonFieldSchema(z.array(cornersSchema.nullable()).max(MAX_SCAN_PAGE_COUNT)).meta(
  {
    description:
      'A JSON array with one entry per page: null, or four {x, y} points as fractions of the upright image, ' +
      'in the order top-left, top-right, bottom-right, bottom-left of the resulting page',
  },
);
