import { createRange } from '@golf/core';
import { readCells } from '../cells/read-cells';
import { getText, type GridCharacter, locateCharacters, splitUnruledRows } from '../grid/grid-text';
import { HOLE_COLUMNS, HOLES_PER_NINE } from '../grid/hole-axis';
import { getLength, getMiddle, type Interval } from '../grid/interval';
import { getCellRegion, type NineGrid } from '../grid/nine-grid';
import type { Page } from '../ocr/page';
import { createOffsets } from '../statistics';
import type { NineRow } from './card-row';

const LABELS = { maxWidth: 9, margin: 0.25 };
const VERTICAL_LABELS = { maxWidth: 2.2, margin: 0.6 };
/** Nine pars, handicaps or scores have fewer characters than this; yardages, times and prose have more. */
const MIN_DENSE_CHARACTER_COUNT = 21;
const MAX_ROW_HEIGHT = 5;
/** A row that is further from vertical lines, in grid units, and has fewer digits is outside the table. */
const MAX_UNRULED_DISTANCE = 2;
const MIN_UNRULED_DIGIT_COUNT = 3;

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function isDenseText(text: string): boolean {
  const withoutSecondValues = text.replace(/\/\d\d?/g, '');
  return withoutSecondValues.replace(/\W/g, '').length >= MIN_DENSE_CHARACTER_COUNT;
}

/** The labels start just before the table's leftmost letter, or on a vertical card just above the word "Hole". */
function findLabelColumns({ isRuled, isVertical }: NineGrid, characters: GridCharacter[]): Interval {
  const { maxWidth, margin } = isVertical ? VERTICAL_LABELS : LABELS;
  const letters = characters.filter(
    ({ text, x, y }) => /[a-z]/i.test(text) && x > -maxWidth && (Math.abs(y) < 1 || (!isVertical && isRuled(y))),
  );
  return { start: Math.min(-1, ...letters.map(({ x }) => x)) - margin, end: 0 };
}

/** Reads the rows of `grid` that lie within the y interval `extent`. */
export async function readNineRows(page: Page, grid: NineGrid, extent: Interval): Promise<NineRow[]> {
  const characters = locateCharacters(grid, page.lines);
  const labelColumns = findLabelColumns(grid, characters);
  const rows: NineRow[] = [];
  for (const interval of splitUnruledRows(grid, characters)) {
    if (interval.start < extent.start || interval.end > extent.end || getLength(interval) > MAX_ROW_HEIGHT) continue;
    const text = getText(characters, HOLE_COLUMNS, interval);
    const isNearRuling = createOffsets(MAX_UNRULED_DISTANCE).some((offset) =>
      grid.isRuled(getMiddle(interval) + offset),
    );
    if (!isNearRuling && countDigits(text) < MIN_UNRULED_DIGIT_COUNT) continue;
    const isDense = isDenseText(text);
    const regions = createRange(0, HOLES_PER_NINE + 1).map((columnIndex) => getCellRegion(grid, columnIndex, interval));
    const cells = isDense ? regions.map(() => null) : await readCells(page.image, regions);
    const [sum = null, total = null] = cells.splice(HOLES_PER_NINE);
    const label = getText(characters, grid.isVertical ? labelColumns : { start: -LABELS.maxWidth, end: 0 }, interval);
    rows.push({ grid, interval, label, labelColumns, isDense, cells, sum, total });
  }
  return rows;
}
