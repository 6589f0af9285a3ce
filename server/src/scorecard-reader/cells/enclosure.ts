import { createRange, getItem } from '@golf/core';
import {
  getBoundingBox,
  getConvexHull,
  getDistance,
  getSignedDistance,
  interpolatePoints,
  type Point,
} from '../imaging/geometry';
import { findComponents } from '../imaging/plane';
import { countItems } from '../statistics';
import { createGlyph, type Glyph, STROKE_THRESHOLD } from './glyph';
import { CELL_HEIGHT } from './ink';

const MIN_ENCLOSURE_SIZE = 0.48 * CELL_HEIGHT;
/** The inked fraction of the convex hull's perimeter: an enclosure reaches `possible`, and a digit not `certain`. */
const INKED_FRACTION = { possible: 0.65, certain: 0.95 };
const MAX_INK_DISTANCE = 1.6;
/** The middle of "10" looks like an enclosed 1. */
const NARROW_DIGIT = { aspectRatio: 0.45, probability: 0.4 };
/** Ink within this many pixels of the hull is the enclosure. */
const ENCLOSURE_DEPTH = 4.5;
/** A stroke that stays within this many pixels of the hull is what is left of the enclosure. */
const MIN_STROKE_DEPTH = 8.5;
const MIN_DIGIT_HEIGHT = 0.28 * CELL_HEIGHT;
const MIN_DIGIT_INK_FRACTION = 0.15;

type Edge = readonly [Point, Point];

function getHullEdges(pixels: Point[]): Edge[] {
  const hull = getConvexHull(pixels);
  return hull.map((start, index) => [start, getItem(hull, (index + 1) % hull.length)]);
}

function getInkedFraction(glyph: Glyph, edges: Edge[]): number {
  const perimeter = edges.flatMap(([start, end]) => {
    const length = Math.round(getDistance(start, end));
    return createRange(1, length).map((step) => interpolatePoints(start, end, step / length));
  });
  const isInked = (point: Point): boolean =>
    glyph.pixels.some((pixel) => getDistance(pixel, point) <= MAX_INK_DISTANCE);
  return countItems(perimeter, isInked) / perimeter.length;
}

/** Returns what is inside the circle, square or diamond that `glyph` may be, or null when it cannot be one. */
export function findEnclosedGlyph(glyph: Glyph): { glyph: Glyph; probability: number } | null {
  if (Math.min(glyph.box.width, glyph.box.height) < MIN_ENCLOSURE_SIZE) return null;
  const edges = getHullEdges(glyph.pixels);
  const { possible, certain } = INKED_FRACTION;
  const closure = Math.min(1, (getInkedFraction(glyph, edges) - possible) / (certain - possible));
  if (closure <= 0) return null;

  const getDepth = (point: Point): number =>
    Math.min(...edges.map(([start, end]) => getSignedDistance(point, start, end)));
  const inner = glyph.ink.mapValues((value, x, y) => (value > 0 && getDepth({ x, y }) > ENCLOSURE_DEPTH ? value : 0));
  const pixels = findComponents(inner, STROKE_THRESHOLD)
    .filter((stroke) => stroke.some((pixel) => getDepth(pixel) > MIN_STROKE_DEPTH))
    .flat();
  if (pixels.length < MIN_DIGIT_INK_FRACTION * glyph.pixels.length) return null;
  const { width, height } = getBoundingBox(pixels);
  if (height < MIN_DIGIT_HEIGHT) return null;
  const shapeProbability = width / height < NARROW_DIGIT.aspectRatio ? NARROW_DIGIT.probability : 1;
  return { glyph: createGlyph(inner, pixels), probability: shapeProbability * closure ** 2 };
}
