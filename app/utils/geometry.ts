import type {Point, Quadrilateral, Size} from '@typings/geometry';

/** The corners of a whole image, as fractions of its size. */
export const IMAGE_CORNERS: Quadrilateral = [{x: 0, y: 0}, {x: 1, y: 0}, {x: 1, y: 1}, {x: 0, y: 1}];

export function mapCorners(corners: Quadrilateral, mapPoint: (point: Point, index: number) => Point): Quadrilateral {
    'worklet';
    return [mapPoint(corners[0], 0), mapPoint(corners[1], 1), mapPoint(corners[2], 2), mapPoint(corners[3], 3)];
}

export function clampToImage({x, y}: Point): Point {
    'worklet';
    return {x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y))};
}

/** Positive when the points are in clockwise order on the screen. */
export function getTriangleArea(first: Point, second: Point, third: Point) {
    'worklet';
    return ((second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x)) / 2;
}

/** Whether the corners are convex and clockwise, and each half along a diagonal has at least half of `minArea`. */
export function isConvexOutline([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral, minArea: number) {
    'worklet';
    return Math.min(
        getTriangleArea(topLeft, topRight, bottomRight),
        getTriangleArea(topRight, bottomRight, bottomLeft),
        getTriangleArea(bottomRight, bottomLeft, topLeft),
        getTriangleArea(bottomLeft, topLeft, topRight),
    ) >= minArea / 2;
}

/** Maps fractions of an image to fractions of that image rotated clockwise. A negative count rotates back. */
function rotatePoint(point: Point, quarterTurnCount: number): Point {
    return quarterTurnCount % 4 === 0 ? point : rotatePoint({x: 1 - point.y, y: point.x}, quarterTurnCount - 1);
}

/** Reorders the corners for a clockwise rotation, in which the bottom-left corner becomes the top-left one. */
export function shiftCorners(corners: Quadrilateral, quarterTurnCount: number): Quadrilateral {
    const [topLeft, topRight, bottomRight, bottomLeft] = corners;
    const shiftedCorners: Quadrilateral = [bottomLeft, topLeft, topRight, bottomRight];
    return quarterTurnCount % 4 === 0 ? corners : shiftCorners(shiftedCorners, quarterTurnCount - 1);
}

/** Returns the same outline in the image rotated clockwise, again starting at the top-left corner. */
export function rotateCorners(corners: Quadrilateral, quarterTurnCount: number) {
    return mapCorners(shiftCorners(corners, quarterTurnCount), (point) => rotatePoint(point, quarterTurnCount));
}

export function rotateSize({width, height}: Size, quarterTurnCount: number): Size {
    return quarterTurnCount % 2 === 0 ? {width, height} : {width: height, height: width};
}

/** Returns the largest centered rectangle with the aspect ratio of `content` inside `container`. */
export function fitRectangle(content: Size, container: Size) {
    const scale = Math.min(container.width / content.width, container.height / content.height);
    const [width, height] = [content.width * scale, content.height * scale];
    return {left: (container.width - width) / 2, top: (container.height - height) / 2, width, height};
}
