import { getItem } from '@golf/core';
import { interpolateValues } from '../statistics';

export interface Point {
  x: number;
  y: number;
}

/** Maps a position in one coordinate system to a point in another. */
export type Mapping = (x: number, y: number) => Point;

/** A rectangle whose width runs at `angle` radians, clockwise from the x axis. */
export interface Box {
  center: Point;
  width: number;
  height: number;
  angle: number;
  /** For text on curled paper: the offset of the centre line in each of several equal slices of the width. */
  curve?: number[];
}

export function getDistance(first: Point, second: Point): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns `point` in the coordinate system at `origin` whose x axis runs at `angle`. */
export function getRelativePoint(point: Point, origin: Point, angle: number): Point {
  const [x, y] = [point.x - origin.x, point.y - origin.y];
  return { x: x * Math.cos(angle) + y * Math.sin(angle), y: y * Math.cos(angle) - x * Math.sin(angle) };
}

/** Returns the mapping from the unit square onto `box`. */
export function createBoxMapping({ center, width, height, angle, curve }: Box): Mapping {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return (x, y) => {
    const along = (x - 0.5) * width;
    const across = (y - 0.5) * height + (curve ? interpolateValues(curve, x * curve.length - 0.5) : 0);
    return { x: center.x + along * cosine - across * sine, y: center.y + along * sine + across * cosine };
  };
}

/** Returns the straight part of `box` that is `width` wide and centred at the fraction `position` of its width. */
export function sliceBox(box: Box, position: number, width: number): Box {
  return { center: createBoxMapping(box)(position, 0.5), width, height: box.height, angle: box.angle };
}

/** Returns the width over the height of the area onto which `region` maps the unit square. */
export function getAspectRatio(region: Mapping): number {
  return getDistance(region(0, 0.5), region(1, 0.5)) / getDistance(region(0.5, 0), region(0.5, 1));
}

/** Grows `region` on each side by fractions of its size. Negative fractions shrink it. */
export function padRegion(region: Mapping, xFraction: number, yFraction = xFraction): Mapping {
  return (x, y) => region(x * (1 + 2 * xFraction) - xFraction, y * (1 + 2 * yFraction) - yFraction);
}

export function getBoxCorners(box: Box): Point[] {
  const mapping = createBoxMapping(box);
  return [mapping(0, 0), mapping(1, 0), mapping(1, 1), mapping(0, 1)];
}

/** Returns the smallest box at `angle` that covers the pixels centred on `points`. */
export function getBoundingBox(points: readonly Point[], angle = 0): Box {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cosine + y * sine);
    right = Math.max(right, x * cosine + y * sine);
    top = Math.min(top, y * cosine - x * sine);
    bottom = Math.max(bottom, y * cosine - x * sine);
  }
  const center = getRelativePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, { x: 0, y: 0 }, -angle);
  return { center, width: right - left + 1, height: bottom - top + 1, angle };
}

/** Returns the distance of `point` from the line through `start` and `end`; it is positive inside a convex hull. */
export function getSignedDistance(point: Point, start: Point, end: Point): number {
  const crossProduct = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return crossProduct / getDistance(start, end);
}

/** Andrew's monotone chain. `points` must be distinct. */
export function getConvexHull(points: readonly Point[]): Point[] {
  const sorted = points.toSorted((first, second) => first.x - second.x || first.y - second.y);
  return [sorted, sorted.toReversed()].flatMap((sequence) => {
    const chain: Point[] = [];
    for (const point of sequence) {
      while (
        chain.length >= 2 &&
        getSignedDistance(point, getItem(chain, chain.length - 2), getItem(chain, chain.length - 1)) <= 0
      ) {
        chain.pop();
      }
      chain.push(point);
    }
    return chain.slice(0, -1);
  });
}

const NEWTON_ITERATION_COUNT = 8;
const DERIVATIVE_STEP = 0.5;

/** Returns the position that the smooth `mapping` sends to `target`, by Newton's method. */
export function invertMapping(mapping: Mapping, target: Point): Point {
  let [x, y] = [0, 0];
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration++) {
    const point = mapping(x, y);
    const subtractPoint = (other: Point): Point => ({ x: other.x - point.x, y: other.y - point.y });
    const xStep = subtractPoint(mapping(x + DERIVATIVE_STEP, y));
    const yStep = subtractPoint(mapping(x, y + DERIVATIVE_STEP));
    const error = subtractPoint(target);
    const determinant = (xStep.x * yStep.y - xStep.y * yStep.x) / DERIVATIVE_STEP;
    x += (error.x * yStep.y - error.y * yStep.x) / determinant;
    y += (error.y * xStep.x - error.x * xStep.y) / determinant;
  }
  return { x, y };
}
