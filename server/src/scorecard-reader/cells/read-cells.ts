import { createRange, getItem } from '@golf/core';
import { createBoxMapping, type Mapping } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { decodeNumber } from '../ocr/number-decoding';
import { type Frame, recognizeRegion } from '../ocr/recognition';
import { type Cell, type CellView, getCellProbability } from './cell';
import { findEnclosedGlyph } from './enclosure';
import { findGlyph, type Glyph } from './glyph';
import { type LineStyle, recognizeGlyphs } from './glyph-line';
import { extractInk, hasLightPrint } from './ink';
import { correctSeven } from './seven';

export const FIRST_STYLE: LineStyle = { size: 0.78, widthScale: 1.1, slant: 0, contrast: 0.7, strokeWidth: 0.12 };
const FURTHER_STYLES: LineStyle[] = [
  { size: 0.78, widthScale: 1.15, slant: 0.2, contrast: 0.85, strokeWidth: 0.08 },
  { size: 0.88, widthScale: 0.95, slant: -0.08, contrast: 0.5, strokeWidth: 0.1 },
  { size: 0.72, widthScale: 1.4, slant: 0.08, contrast: 0.65, strokeWidth: 0.13 },
];
/** The photo's own pixels keep what ink extraction loses. The margin is a fraction of the glyph's height. */
const PHOTO_VIEW = { margin: 0.2, weight: 0.7 };
/** The weight that the whole glyph keeps when it certainly has an enclosure. */
const MIN_WHOLE_GLYPH_WEIGHT = 0.3;
const MIN_REREADING_WEIGHT = 0.05;
/** A cell whose views agree this much is not read again. */
const SETTLED_PROBABILITY = 0.95;
const MAX_GLYPHS_PER_LINE = 10;

interface Rereading {
  cell: Cell;
  glyph: Glyph;
  weight: number;
}

function createGlyphView(glyph: Glyph, frames: Frame[], weight: number): CellView {
  return { probabilities: correctSeven(glyph, decodeNumber(frames)), weight };
}

function findCell(image: Raster, cellRegion: Mapping, isLightPrint: boolean): Cell | null {
  const cellInk = extractInk(image, cellRegion, isLightPrint);
  const glyph = findGlyph(cellInk);
  if (!glyph) return null;
  const margins = 2 * PHOTO_VIEW.margin * glyph.box.height;
  const mapToInk = createBoxMapping({
    ...glyph.box,
    width: glyph.box.width + margins,
    height: glyph.box.height + margins,
  });
  const { center, width, height } = cellInk.cell;
  const region: Mapping = (x, y) => {
    const point = mapToInk(x, y);
    return cellRegion(0.5 + (point.x - center.x) / width, 0.5 + (point.y - center.y) / height);
  };
  return { glyph, region, views: [] };
}

/** Reads each of `regions` once, which is enough to tell what kind of row they form. */
export async function readCells(image: Raster, regions: Mapping[]): Promise<(Cell | null)[]> {
  const isLightPrint = hasLightPrint(image, regions);
  const cells = regions.map((region) => findCell(image, region, isLightPrint));
  const filledCells = cells.filter((cell) => cell !== null);
  const frames = await recognizeGlyphs(
    filledCells.map(({ glyph }) => glyph),
    FIRST_STYLE,
  );
  filledCells.forEach((cell, index) => cell.views.push(createGlyphView(cell.glyph, getItem(frames, index), 1)));
  return cells;
}

export function isSettled(cell: Cell): boolean {
  const texts = [...getItem(cell.views, 0).probabilities.keys()];
  return texts.some((text) => getCellProbability(cell, [text]) >= SETTLED_PROBABILITY);
}

/** Returns the glyphs of `cell` to read again: the whole, and what is inside a circle or a square. */
function planRereadings(cell: Cell): Rereading[] {
  const enclosed = findEnclosedGlyph(cell.glyph);
  if (!enclosed) return isSettled(cell) ? [] : [{ cell, glyph: cell.glyph, weight: 1 }];
  const weight = 1 - (1 - MIN_WHOLE_GLYPH_WEIGHT) * enclosed.probability;
  return [
    { cell, glyph: cell.glyph, weight },
    { cell, glyph: enclosed.glyph, weight: enclosed.probability },
  ].filter((rereading) => rereading.weight >= MIN_REREADING_WEIGHT);
}

async function rereadLine(rereadings: Rereading[], contextGlyphs: Glyph[], style: LineStyle): Promise<void> {
  const frames = await recognizeGlyphs(
    [...contextGlyphs, ...rereadings.map(({ glyph }) => glyph), ...contextGlyphs],
    style,
  );
  rereadings.forEach(({ cell, glyph, weight }, index) => {
    cell.views.push(createGlyphView(glyph, getItem(frames, contextGlyphs.length + index), weight));
  });
}

/** Adds a view of the photo's own pixels to each of `cells`. */
export async function addPhotoViews(image: Raster, cells: Cell[]): Promise<void> {
  await Promise.all(
    cells.map(async ({ views, region }) => {
      views.push({ probabilities: decodeNumber(await recognizeRegion(image, region)), weight: PHOTO_VIEW.weight });
    }),
  );
}

/** Adds views in other styles, and without any circle or square, to the uncertain ones of `cells`. */
export async function addGlyphViews(cells: Cell[]): Promise<void> {
  const rereadings = cells.flatMap(planRereadings);
  // Clear digits at both ends of a line tell the model that it is reading a number.
  const contextGlyphs = cells
    .filter(isSettled)
    .slice(0, 1)
    .map(({ glyph }) => glyph);
  const batches = createRange(1, Math.ceil(rereadings.length / MAX_GLYPHS_PER_LINE)).map((batchNumber) =>
    rereadings.slice((batchNumber - 1) * MAX_GLYPHS_PER_LINE, batchNumber * MAX_GLYPHS_PER_LINE),
  );
  await Promise.all(batches.flatMap((batch) => FURTHER_STYLES.map((style) => rereadLine(batch, contextGlyphs, style))));
}
