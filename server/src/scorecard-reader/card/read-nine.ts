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

function isTableRow({ isRuled }: NineGrid, characters: GridCharacter[], row: Interval): boolean {
  if (getLength(row) > MAX_ROW_HEIGHT) return false;
  const isNearRuling = createOffsets(MAX_UNRULED_DISTANCE).some((offset) => isRuled(getMiddle(row) + offset));
  return isNearRuling || countDigits(getText(characters, HOLE_COLUMNS, row)) >= MIN_UNRULED_DIGIT_COUNT;
}

/** Reads the rows of `grid` that lie within the y interval `extent`. */
export async function readNineRows(page: Page, grid: NineGrid, extent: Interval): Promise<NineRow[]> {
  const characters = locateCharacters(grid, page.lines);
  const labelColumns = findLabelColumns(grid, characters);
  const labelTextColumns = grid.isVertical ? labelColumns : { start: -LABELS.maxWidth, end: 0 };
  const readRow = async (interval: Interval): Promise<NineRow> => {
    const isDense = isDenseText(getText(characters, HOLE_COLUMNS, interval));
    const regions = createRange(0, HOLES_PER_NINE + 1).map((columnIndex) => getCellRegion(grid, columnIndex, interval));
    const cells = isDense ? regions.map(() => null) : await readCells(page.image, regions);
    const [sum = null, total = null] = cells.splice(HOLES_PER_NINE);
    const label = getText(characters, labelTextColumns, interval);
    return { grid, interval, label, labelColumns, isDense, cells, sum, total };
  };
  const intervals = splitUnruledRows(grid, characters)
    .filter(({ start, end }) => start >= extent.start && end <= extent.end)
    .filter((interval) => isTableRow(grid, characters, interval));
  return Promise.all(intervals.map(readRow));
}
