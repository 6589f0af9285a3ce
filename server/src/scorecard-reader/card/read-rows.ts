import { getText, locateCharacters } from '../grid/grid-text';
import { HOLE_COLUMNS, HOLES_PER_NINE } from '../grid/hole-axis';
import { containsPosition, getOverlap, type Interval } from '../grid/interval';
import type { NineGrid, Nines } from '../grid/nine-grid';
import { getDistance, invertMapping, type Point } from '../imaging/geometry';
import type { Page } from '../ocr/page';
import { findBest } from '../statistics';
import type { CardRow, NineRow } from './card-row';
import { countDigits, readNineRows } from './read-nine';

const UNBOUNDED: Interval = { start: -Infinity, end: Infinity };
const MIN_ROW_OVERLAP = 0.4;
const MIN_AXIS_SHIFT = 0.6;
/** The uncertainty, in grid units, of where one stacked table ends and the next begins. */
const TABLE_EDGE_TOLERANCE = 0.4;

/** Returns the middle of the axis of `other` in the coordinates of `grid`. */
function locateGrid(grid: NineGrid, other: NineGrid): Point {
  return invertMapping(grid.mapping, other.mapping(HOLES_PER_NINE / 2, 0));
}

/** Stacked nines share their columns, so each grid runs on through the other's table and must be cut. */
function findStackedExtents(page: Page, front: NineGrid, back: NineGrid): [Interval, Interval] {
  const characters = locateCharacters(front, page.lines);
  const firstRow = front.rows.find((row) => countDigits(getText(characters, HOLE_COLUMNS, row)) >= HOLES_PER_NINE);
  const tableStart = Math.min(-0.5, firstRow?.start ?? 0);
  const backOffset = locateGrid(front, back).y;
  const scale = -locateGrid(back, front).y / backOffset;
  return [
    { start: -Infinity, end: backOffset + tableStart + TABLE_EDGE_TOLERANCE },
    { start: tableStart * scale - TABLE_EDGE_TOLERANCE, end: Infinity },
  ];
}

/** Maps y in the front nine's grid to y in the back nine's. */
interface RowTransform {
  scale: number;
  shift: number;
}

/** Returns the length on the page of one unit of y, at `x`. */
function getUnitHeight({ mapping }: NineGrid, x: number): number {
  return getDistance(mapping(x, 0), mapping(x, 1));
}

function getStackedTransform(front: NineGrid, back: NineGrid): RowTransform {
  const getRelativeHeight = (grid: NineGrid): number =>
    getUnitHeight(grid, HOLES_PER_NINE / 2) / getDistance(grid.mapping(0, 0), grid.mapping(HOLES_PER_NINE, 0));
  return { scale: getRelativeHeight(front) / getRelativeHeight(back), shift: 0 };
}

/** The shift is not 0 when the two axes were found on different rows. */
function getAdjacentTransform(front: NineGrid, back: NineGrid): RowTransform {
  const { y } = invertMapping(back.mapping, front.mapping(HOLES_PER_NINE + 1, 0));
  return {
    scale: getUnitHeight(front, HOLES_PER_NINE) / getUnitHeight(back, 0),
    shift: Math.abs(y) < MIN_AXIS_SHIFT ? 0 : y,
  };
}

/** Pairs rows outwards from the axis, measuring from the last pair so that errors of scale do not add up. */
function pairRows(
  frontRows: NineRow[],
  backRows: NineRow[],
  { scale, shift: axisShift }: RowTransform,
): Map<NineRow, NineRow> {
  const rowsBelow = frontRows.filter(({ interval }) => interval.end > 0);
  const rowsAbove = frontRows.filter(({ interval }) => interval.end <= 0).reverse();
  const pairs = new Map<NineRow, NineRow>();
  for (const rows of [rowsBelow, rowsAbove]) {
    let shift = axisShift;
    for (const row of rows) {
      const expected = { start: row.interval.start * scale + shift, end: row.interval.end * scale + shift };
      const match = findBest(backRows, ({ interval }) => getOverlap(interval, expected));
      if (!match || getOverlap(match.interval, expected) < MIN_ROW_OVERLAP) continue;
      pairs.set(row, match);
      shift += (match.interval.start - expected.start + match.interval.end - expected.end) / 2;
    }
  }
  return pairs;
}

/** Reads both grids and joins their rows, from the top of the card down. */
export async function readCardRows(page: Page, [front, back]: Nines<NineGrid>): Promise<CardRow[]> {
  if (!front || !back) {
    const grid = front ?? back;
    const rows = grid ? await readNineRows(page, grid, UNBOUNDED) : [];
    return rows.map((row) => ({ label: row.label, nines: front ? [row, undefined] : [undefined, row] }));
  }
  const isStacked = containsPosition(HOLE_COLUMNS, locateGrid(front, back).x);
  const [frontExtent, backExtent] = isStacked ? findStackedExtents(page, front, back) : [UNBOUNDED, UNBOUNDED];
  const frontRows = await readNineRows(page, front, frontExtent);
  const backRows = await readNineRows(page, back, backExtent);
  const pairs = pairRows(
    frontRows,
    backRows,
    isStacked ? getStackedTransform(front, back) : getAdjacentTransform(front, back),
  );
  const pairedBackRows = new Set(pairs.values());
  return [
    ...frontRows.map((row): CardRow => ({ label: row.label, nines: [row, pairs.get(row)] })),
    ...backRows
      .filter((row) => !pairedBackRows.has(row))
      .map((row): CardRow => ({ label: row.label, nines: [undefined, row] })),
  ];
}
