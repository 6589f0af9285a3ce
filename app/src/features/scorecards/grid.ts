import type { Gross } from '@golf/core';

export interface GridCell {
  value: Gross;
  isDoubtful: boolean;
}

/** A row of the paper card. On screen the holes run downwards, so it is a column. */
export interface GridColumn {
  title: string;
  /** Replaces `title` in spoken labels. */
  accessibilityLabel?: string;
  /** In hole order. */
  cells: GridCell[];
  hasTotal: boolean;
  invalidHoles?: number[];
}

export interface CellPosition {
  columnIndex: number;
  hole: number;
}

/** Searches column by column from the cell after `start`, wrapping around, or from the first cell when `start` is null. */
export function findNextPosition(
  columns: readonly GridCell[][],
  start: CellPosition | null,
  isMatch: (cell: GridCell) => boolean,
): CellPosition | null {
  const positions = columns.flatMap((cells, columnIndex) =>
    cells.flatMap((cell, holeIndex) => (isMatch(cell) ? [{ columnIndex, hole: holeIndex + 1 }] : [])),
  );
  const isAfterStart = ({ columnIndex, hole }: CellPosition): boolean =>
    !start || columnIndex > start.columnIndex || (columnIndex === start.columnIndex && hole > start.hole);
  return positions.find(isAfterStart) ?? positions[0] ?? null;
}

/** Returns a copy of `cells` in which the user has confirmed `value` for `hole`. */
export function confirmCell<Value extends Gross>(
  cells: readonly { value: Value; isDoubtful: boolean }[],
  hole: number,
  value: Value,
): { value: Value; isDoubtful: boolean }[] {
  return cells.map((cell, index) => (index === hole - 1 ? { value, isDoubtful: false } : cell));
}

export function listCellValues<Value>(cells: readonly { value: Value }[]): Value[] {
  return cells.map((cell) => cell.value);
}
