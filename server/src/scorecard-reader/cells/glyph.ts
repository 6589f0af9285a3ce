import { type Box, getBoundingBox, type Point } from '../imaging/geometry';
import { dilatePlane, findComponents, Plane } from '../imaging/plane';
import { findBest, getQuantile } from '../statistics';
import { CELL_HEIGHT, type CellInk } from './ink';

/** Fainter marks are paper texture or print that shows through from the other side. */
const MIN_INK = 0.055;
const MIN_PEAK_INK = 0.1;
const PEAK_QUANTILE = 0.99;
const FULL_INK_QUANTILE = 0.85;
/** A pixel belongs to a stroke from this fraction of the peak darkness. */
export const STROKE_THRESHOLD = 0.28;
const MIN_STROKE_PIXEL_COUNT = 8;
const MIN_FRACTION_INSIDE = 0.45;
/** Distances from the cell's edge, in pixels: remains of ruled lines, and the overhang kept of a joined stroke. */
const EDGE_INSET = 5;
const OVERHANG = 2;
const MIN_GLYPH_HEIGHT = 0.2 * CELL_HEIGHT;
/** Sizes relative to the height of the main stroke. */
const MIN_DIGIT_HEIGHT = 0.6;
const MIN_SIGN_WIDTH = 0.2;
const MAX_STROKE_GAP = 0.15;
/** A dot fills this fraction of the square around it. */
const MIN_DOT_DENSITY = 0.55;

/** What is written in one cell. */
export interface Glyph {
  /** From 0 (paper) to 1 (a full stroke). */
  ink: Plane;
  pixels: Point[];
  box: Box;
}

interface Stroke {
  pixels: Point[];
  box: Box;
}

function isInside({ center, width, height }: Box, { x, y }: Point, padding: number): boolean {
  return Math.abs(x - center.x) <= width / 2 + padding && Math.abs(y - center.y) <= height / 2 + padding;
}

/** Returns the `pixels` of a component that belong to the cell rather than to a neighbour or a ruled line. */
function clipToCell({ ink, cell }: CellInk, pixels: Point[]): Point[] {
  if (!pixels.some((pixel) => isInside(cell, pixel, -EDGE_INSET))) return [];
  const inside = pixels.filter((pixel) => isInside(cell, pixel, OVERHANG));
  const reachesMiddle = pixels.some((pixel) => isInside(cell, pixel, -Math.min(cell.width, cell.height) / 4));
  const reachesNeighbour = pixels.some(
    ({ x, y }) => !ink.containsPixel(x - 1, y - 1) || !ink.containsPixel(x + 1, y + 1),
  );
  if (reachesNeighbour) return reachesMiddle ? inside : [];
  return inside.length >= MIN_FRACTION_INSIDE * pixels.length ? pixels : [];
}

/** Rejects stroke dots, ticks and the small putt counts that players write in a corner. */
function isPartOfNumber({ box, pixels }: Stroke, main: Box): boolean {
  const xGap = Math.abs(box.center.x - main.center.x) - (box.width + main.width) / 2;
  const yGap = Math.abs(box.center.y - main.center.y) - (box.height + main.height) / 2;
  if (box.height >= MIN_DIGIT_HEIGHT * main.height && yGap < 0) return true;
  if (isInside(main, box.center, 0)) return true;
  if (pixels.length >= MIN_DOT_DENSITY * Math.max(box.width, box.height) ** 2) return false;
  const isSign =
    box.center.x < main.center.x &&
    box.width >= MIN_SIGN_WIDTH * main.height &&
    Math.abs(box.center.y - main.center.y) < main.height / 3;
  return isSign || Math.max(xGap, yGap) <= MAX_STROKE_GAP * main.height;
}

/** Returns the glyph made of `pixels` of `ink`, at full contrast. */
export function createGlyph(ink: Plane, pixels: Point[]): Glyph {
  const mask = new Plane(ink.width, ink.height);
  for (const { x, y } of pixels) mask.setValue(x, y, 1);
  const fullInk = getQuantile(
    pixels.map(({ x, y }) => ink.getValue(x, y)),
    FULL_INK_QUANTILE,
  );
  return {
    ink: dilatePlane(mask, 1).mapValues((value, x, y) => Math.min(1, (value * ink.getValue(x, y)) / fullInk)),
    pixels,
    box: getBoundingBox(pixels),
  };
}

export function findStrokes(cellInk: CellInk): Stroke[] {
  const { ink, cell } = cellInk;
  const innerInk = ink.mapValues((value, x, y) => (isInside(cell, { x, y }, -EDGE_INSET) ? value : 0));
  const peakInk = getQuantile(innerInk.values, 1 - (CELL_HEIGHT ** 2 * (1 - PEAK_QUANTILE)) / innerInk.values.length);
  if (peakInk < MIN_PEAK_INK) return [];

  return findComponents(ink, Math.max(MIN_INK, STROKE_THRESHOLD * peakInk))
    .map((pixels) => clipToCell(cellInk, pixels))
    .filter((pixels) => pixels.length >= MIN_STROKE_PIXEL_COUNT)
    .map((pixels) => ({ pixels, box: getBoundingBox(pixels) }));
}

/** Returns null for a blank cell. */
export function findGlyph(cellInk: CellInk): Glyph | null {
  const strokes = findStrokes(cellInk);
  const main = findBest(strokes, ({ pixels, box }) => pixels.length * box.height);
  if (!main) return null;
  const glyph = createGlyph(
    cellInk.ink,
    strokes.filter((stroke) => isPartOfNumber(stroke, main.box)).flatMap(({ pixels }) => pixels),
  );
  return glyph.box.height >= MIN_GLYPH_HEIGHT ? glyph : null;
}
