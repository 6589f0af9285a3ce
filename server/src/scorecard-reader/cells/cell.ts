import { getItem, sumNumbers } from '@golf/core';
import { createBoxMapping, type Mapping } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { createNumberFrame, getTextProbability, type NumberFrame } from '../ocr/number-probability';
import { type Frame, recognizeRegion } from '../ocr/recognition';
import { findEnclosedGlyph } from './enclosure';
import { findGlyph, type Glyph } from './glyph';
import { type LineStyle, recognizeGlyphs } from './glyph-line';
import { extractInk, hasLightPrint } from './ink';

const FIRST_STYLE: LineStyle = { size: 0.72, widthScale: 1.2, slant: 0, contrast: 0.7 };
const FURTHER_STYLES: LineStyle[] = [
  { size: 0.7, widthScale: 1.15, slant: 0.2, contrast: 0.85 },
  { size: 0.84, widthScale: 0.95, slant: -0.1, contrast: 0.45 },
  { size: 0.6, widthScale: 1.5, slant: 0.05, contrast: 0.6 },
];
/** The photo's own pixels keep what ink extraction loses. The margin is a fraction of the glyph's height. */
const PHOTO_VIEW = { margin: 0.2, weight: 0.7 };
/** The weight that the whole glyph keeps when it certainly has an enclosure. */
const MIN_WHOLE_GLYPH_WEIGHT = 0.3;
/** Limits how much a view in which the model sees no character is amplified. */
const MIN_CHARACTER_PROBABILITY = 0.3;

/** One recognition of a cell. */
interface CellView {
  frames: NumberFrame[];
  weight: number;
  /** The probability that the view holds any character. */
  characterProbability: number;
}

/** A cell with something written in it. A blank cell is null. */
export interface Cell {
  glyph: Glyph;
  /** The glyph and its margin on the page. */
  region: Mapping;
  views: CellView[];
}

function createView(modelFrames: Frame[], weight: number): CellView {
  const frames = modelFrames.map(createNumberFrame);
  return {
    frames,
    weight,
    characterProbability: Math.max(MIN_CHARACTER_PROBABILITY, 1 - getTextProbability(frames, '')),
  };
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
  filledCells.forEach((cell, index) => cell.views.push(createView(getItem(frames, index), 1)));
  return cells;
}

/** Adds views to `cells`: in other styles, without any circle or square, and as photographed. */
export async function addCellViews(image: Raster, cells: Cell[]): Promise<void> {
  const readings = cells.flatMap((cell) => {
    const enclosed = findEnclosedGlyph(cell.glyph);
    if (!enclosed) return { cell, glyph: cell.glyph, weight: 1 };
    const weight = 1 - (1 - MIN_WHOLE_GLYPH_WEIGHT) * enclosed.probability;
    for (const view of cell.views) view.weight = weight;
    return [
      { cell, glyph: cell.glyph, weight },
      { cell, glyph: enclosed.glyph, weight: enclosed.probability },
    ];
  });
  for (const style of FURTHER_STYLES) {
    const frames = await recognizeGlyphs(
      readings.map(({ glyph }) => glyph),
      style,
    );
    readings.forEach(({ cell, weight }, index) => cell.views.push(createView(getItem(frames, index), weight)));
  }
  for (const cell of cells) cell.views.push(createView(await recognizeRegion(image, cell.region), PHOTO_VIEW.weight));
}

/** Returns the probability that `cell` reads as one of `texts`. */
export function getCellProbability(cell: Cell | null, texts: string[]): number {
  if (!cell) return 0;
  const probabilities = cell.views.map(
    ({ frames, weight, characterProbability }) =>
      (weight * sumNumbers(texts.map((text) => getTextProbability(frames, text)))) / characterProbability,
  );
  return sumNumbers(probabilities) / sumNumbers(cell.views.map(({ weight }) => weight));
}
