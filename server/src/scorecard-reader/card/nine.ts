import { createRange } from '@golf/core';
import { type Cell, readCells } from '../cells/cell';
import { getText, HOLE_COLUMNS, locateCharacters, splitUnruledRows } from '../grid/grid-text';
import { HOLES_PER_NINE } from '../grid/hole-axis';
import { getLength, type Interval } from '../grid/interval';
import { getCellRegion, type NineGrid } from '../grid/nine-grid';
import type { Page } from '../ocr/page';

const LABEL_COLUMNS: Interval = { start: -9, end: 0 };
const VERTICAL_LABEL_COLUMNS: Interval = { start: -2.2, end: 0 };
/** Nine pars, handicaps or scores have fewer characters than this; yardages, times and prose have more. */
const MIN_DENSE_CHARACTER_COUNT = 21;
const MAX_ROW_HEIGHT = 5;

export interface NineRow {
  grid: NineGrid;
  interval: Interval;
  /** The text before the first hole. */
  label: string;
  /** True for yardages and prose, whose cells are not read. */
  isDense: boolean;
  /** One for each hole. */
  cells: (Cell | null)[];
  /** The two cells after the last hole: OUT or IN, and after IN usually the total. */
  sum: Cell | null;
  total: Cell | null;
}

function isDenseText(text: string): boolean {
  const withoutSecondValues = text.replace(/\/\d\d?/g, '');
  return withoutSecondValues.replace(/\W/g, '').length >= MIN_DENSE_CHARACTER_COUNT;
}

/** Reads the rows of `grid` that lie within the y interval `extent`. */
export async function readNineRows(page: Page, grid: NineGrid, extent: Interval): Promise<NineRow[]> {
  const characters = locateCharacters(grid, page.lines);
  const rows: NineRow[] = [];
  for (const interval of splitUnruledRows(grid, characters)) {
    if (interval.start < extent.start || interval.end > extent.end || getLength(interval) > MAX_ROW_HEIGHT) continue;
    const isDense = isDenseText(getText(characters, HOLE_COLUMNS, interval));
    const regions = createRange(0, HOLES_PER_NINE + 1).map((columnIndex) => getCellRegion(grid, columnIndex, interval));
    const cells = isDense ? regions.map(() => null) : await readCells(page.image, regions);
    const [sum = null, total = null] = cells.splice(HOLES_PER_NINE);
    const label = getText(characters, grid.isVertical ? VERTICAL_LABEL_COLUMNS : LABEL_COLUMNS, interval);
    rows.push({ grid, interval, label, isDense, cells, sum, total });
  }
  return rows;
}
