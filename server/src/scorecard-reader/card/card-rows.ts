import type { Cell } from '../cells/cell';
import { getText, HOLE_COLUMNS, locateCharacters } from '../grid/grid-text';
import { HOLE_INDEXES, HOLES_PER_NINE } from '../grid/hole-axis';
import { containsPosition, getLength, getOverlap, type Interval } from '../grid/interval';
import type { NineGrid } from '../grid/nine-grid';
import { invertMapping, type Point } from '../imaging/geometry';
import type { Page } from '../ocr/page';
import { findBest, getMedian } from '../statistics';
import { type NineRow, readNineRows } from './nine';

const UNBOUNDED: Interval = { start: -Infinity, end: Infinity };
const MIN_ROW_OVERLAP = 0.45;
/** The uncertainty, in grid units, of where one stacked table ends and the next begins. */
const TABLE_EDGE_TOLERANCE = 0.4;

/** Something for the front nine and for the back nine, either of which may be missing from the photo. */
export type Nines<Value> = [front: Value | undefined, back: Value | undefined];

/** One row of the card, across both nines. */
export interface CardRow {
  label: string;
  nines: Nines<NineRow>;
}

/** Returns the middle of the axis of `other` in the coordinates of `grid`. */
function locateAxis(grid: NineGrid, other: NineGrid): Point {
  return invertMapping(grid.mapping, other.mapping(HOLES_PER_NINE / 2, 0));
}

/** Stacked nines share their columns, so each grid runs on through the other's table and must be cut. */
function findStackedExtents(page: Page, front: NineGrid, back: NineGrid): [Interval, Interval] {
  const characters = locateCharacters(front, page.lines);
  const countDigits = (row: Interval): number => getText(characters, HOLE_COLUMNS, row).replace(/\D/g, '').length;
  const tableStart = Math.min(-0.5, front.rows.find((row) => countDigits(row) >= HOLES_PER_NINE)?.start ?? 0);
  const backOffset = locateAxis(front, back).y;
  const scale = -locateAxis(back, front).y / backOffset;
  return [
    { start: -Infinity, end: backOffset + tableStart + TABLE_EDGE_TOLERANCE },
    { start: tableStart * scale - TABLE_EDGE_TOLERANCE, end: Infinity },
  ];
}

/** Pairs rows outwards from the axis, measuring from the last pair so that errors of scale do not add up. */
function pairRows(frontRows: NineRow[], backRows: NineRow[]): Map<NineRow, NineRow> {
  const getUsualHeight = (rows: NineRow[]): number => getMedian(rows.map(({ interval }) => getLength(interval)));
  const scale = getUsualHeight(backRows) / getUsualHeight(frontRows);
  const rowsBelow = frontRows.filter(({ interval }) => interval.end > 0);
  const rowsAbove = frontRows.filter(({ interval }) => interval.end <= 0).reverse();
  const pairs = new Map<NineRow, NineRow>();
  for (const rows of [rowsBelow, rowsAbove]) {
    let shift = 0;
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
  const isStacked = front && back && containsPosition(HOLE_COLUMNS, locateAxis(front, back).x);
  const [frontExtent, backExtent] = isStacked ? findStackedExtents(page, front, back) : [UNBOUNDED, UNBOUNDED];
  const frontRows = front ? await readNineRows(page, front, frontExtent) : [];
  const backRows = back ? await readNineRows(page, back, backExtent) : [];
  const pairs = pairRows(frontRows, backRows);
  const pairedBackRows = new Set(pairs.values());
  return [
    ...frontRows.map((row): CardRow => ({ label: row.label, nines: [row, pairs.get(row)] })),
    ...backRows
      .filter((row) => !pairedBackRows.has(row))
      .map((row): CardRow => ({ label: row.label, nines: [undefined, row] })),
  ];
}

/** Returns the 18 cells of `row`, with null for a blank cell and for a missing nine. */
export function getHoleCells({ nines }: CardRow): (Cell | null)[] {
  return nines.flatMap((nine) => nine?.cells ?? HOLE_INDEXES.map(() => null));
}
