import type {EdgePoint} from './find_edge_points';
import type {Point, Size} from '@typings/geometry';

/** `direction` is a unit vector. */
export type Line = {origin: Point; direction: Point};

type PointGroup = {strength: number; points: EdgePoint[]};

const ANGLE_BIN_COUNT = 120;
const DISTANCE_BIN_PIXELS = 2;

/** A point votes in this many angle bins around its own angle, which is only accurate to several degrees. */
const VOTES_PER_POINT = 5;
const MIN_LINE_STRENGTH = 8;
const MAX_LINE_COUNT = 48;

/** Hough transform. Returns the vote totals and, for each point, the VOTES_PER_POINT cells that it voted for. */
function countVotes(points: EdgePoint[], {width, height}: Size) {
    'worklet';
    const binAngle = 2 * Math.PI / ANGLE_BIN_COUNT;
    const maxDistanceBin = Math.ceil(Math.hypot(width, height) / DISTANCE_BIN_PIXELS);
    const cosines = Array.from({length: ANGLE_BIN_COUNT}, (_, bin) => Math.cos(bin * binAngle) / DISTANCE_BIN_PIXELS);
    const sines = Array.from({length: ANGLE_BIN_COUNT}, (_, bin) => Math.sin(bin * binAngle) / DISTANCE_BIN_PIXELS);
    const totals = new Float32Array(ANGLE_BIN_COUNT * 2 * maxDistanceBin);
    const votedCells = new Int32Array(points.length * VOTES_PER_POINT);

    points.forEach(({x, y, angle, strength}, pointIndex) => {
        const firstBin = Math.round(angle / binAngle - (VOTES_PER_POINT - 1) / 2) + ANGLE_BIN_COUNT;
        for (let vote = 0; vote < VOTES_PER_POINT; vote++) {
            const angleBin = (firstBin + vote) % ANGLE_BIN_COUNT;
            const distanceBin = (x * cosines[angleBin]! + y * sines[angleBin]! + maxDistanceBin) | 0;
            const cell = distanceBin * ANGLE_BIN_COUNT + angleBin;
            totals[cell]! += strength;
            votedCells[pointIndex * VOTES_PER_POINT + vote] = cell;
        }
    });
    return {totals, votedCells};
}

/** Assigns each point to the strongest cell that it voted for, so that one edge does not yield a fan of lines. */
function groupCollinearPoints(points: EdgePoint[], size: Size) {
    'worklet';
    const {totals, votedCells} = countVotes(points, size);
    const groupsByCell = new Map<number, PointGroup>();

    points.forEach((point, pointIndex) => {
        let bestCell = votedCells[pointIndex * VOTES_PER_POINT]!;
        for (let vote = 1; vote < VOTES_PER_POINT; vote++) {
            const cell = votedCells[pointIndex * VOTES_PER_POINT + vote]!;
            bestCell = totals[cell]! > totals[bestCell]! ? cell : bestCell;
        }
        if (totals[bestCell]! >= MIN_LINE_STRENGTH) {
            const group = groupsByCell.get(bestCell) ?? {strength: 0, points: []};
            group.strength += point.strength;
            group.points.push(point);
            groupsByCell.set(bestCell, group);
        }
    });
    return Array.from(groupsByCell.values()).filter((group) => group.strength >= MIN_LINE_STRENGTH);
}

/** Total least squares. */
function fitLine(points: Point[]): Line {
    'worklet';
    const origin = {
        x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
        y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
    };
    const covariance = points.reduce((sum, {x, y}) => sum + (x - origin.x) * (y - origin.y), 0);
    const varianceDifference = points.reduce((sum, {x, y}) => sum + (x - origin.x) ** 2 - (y - origin.y) ** 2, 0);
    const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
    return {origin, direction: {x: Math.cos(angle), y: Math.sin(angle)}};
}

/** Returns the strongest straight edges. */
export function findLines(points: EdgePoint[], size: Size) {
    'worklet';
    const groups = groupCollinearPoints(points, size).sort((first, second) => second.strength - first.strength);
    return groups.slice(0, MAX_LINE_COUNT).map((group) => fitLine(group.points));
}
