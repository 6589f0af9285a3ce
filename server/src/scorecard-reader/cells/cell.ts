import { sumNumbers } from '@golf/core';
import type { Mapping } from '../imaging/geometry';
import type { TextProbabilities } from '../ocr/number-decoding';
import type { Glyph } from './glyph';

/** One recognition of a cell. */
export interface CellView {
  probabilities: TextProbabilities;
  weight: number;
}

/** A cell with something written in it. A blank cell is null. */
export interface Cell {
  glyph: Glyph;
  /** The glyph and its margin on the page. */
  region: Mapping;
  views: CellView[];
}

/** Returns the probability that `cell` reads as one of `texts`. */
export function getCellProbability(cell: Cell | null, texts: string[]): number {
  if (!cell) return 0;
  const weighted = cell.views.map(
    ({ probabilities, weight }) => weight * sumNumbers(texts.map((text) => probabilities.get(text) ?? 0)),
  );
  return sumNumbers(weighted) / sumNumbers(cell.views.map(({ weight }) => weight));
}
