import type { Cell } from '../cells/cell';
import { HOLE_INDEXES } from '../grid/hole-axis';
import type { Interval } from '../grid/interval';
import type { NineGrid, Nines } from '../grid/nine-grid';

export interface NineRow {
  grid: NineGrid;
  interval: Interval;
  /** The text before the first hole. */
  label: string;
  labelColumns: Interval;
  /** True for yardages and prose, whose cells are not read. */
  isDense: boolean;
  /** One for each hole. */
  cells: (Cell | null)[];
  /** The two cells after the last hole: OUT or IN, and after IN usually the total. */
  sum: Cell | null;
  total: Cell | null;
}

/** One row of the card, across both nines. */
export interface CardRow {
  label: string;
  nines: Nines<NineRow>;
}

export function hasFilledCell({ cells }: NineRow): boolean {
  return cells.some((cell) => cell !== null);
}

/** Returns the 18 cells of `row`, with null for a blank cell and for a missing nine. */
export function getHoleCells({ nines }: CardRow): (Cell | null)[] {
  return nines.flatMap((nine) => nine?.cells ?? HOLE_INDEXES.map(() => null));
}

export function getFilledNines({ nines }: CardRow): NineRow[] {
  return nines.filter((nine) => nine !== undefined).filter(hasFilledCell);
}

/** Returns the filled cells of `row`: its holes, OUT, IN and the total. */
export function getFilledCells(row: CardRow): Cell[] {
  const [front, back] = row.nines;
  return [...getHoleCells(row), front?.sum, back?.sum, back?.total].filter(
    (cell) => cell !== null && cell !== undefined,
  );
}
