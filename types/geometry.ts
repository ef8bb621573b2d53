export type Point = {x: number; y: number};

export type Size = {width: number; height: number};

/** Clockwise: top-left, top-right, bottom-right, bottom-left. */
export type Quadrilateral = [Point, Point, Point, Point];

/** One byte of luminance per pixel, row by row. */
export type GrayImage = Size & {pixels: Uint8Array};
