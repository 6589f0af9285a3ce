import { createRange, sumNumbers } from '@golf/core';
import { type CardValues, createRows, createTeeRows, type Row } from './content';
import type { Enclosure, Rectangle } from './handwriting';
import type { CardOptions } from './options';
import type { Random } from './random';

export const ROW_HEIGHT = 48;

export interface PlacedCell extends Rectangle {
  row: Row;
  text: string;
  enclosure?: Enclosure;
  hasDisc: boolean;
}

interface Column {
  /** Relative to a hole's column. */
  size: number;
  holeIndex?: number;
  getText: (row: Row) => string | undefined;
}

function createNineColumns(nineIndex: number, sumSize: number): Column[] {
  const holes = createRange(9 * nineIndex, 9 * nineIndex + 8);
  return [
    ...holes.map((holeIndex) => ({ size: 1, holeIndex, getText: (row: Row) => row.texts[holeIndex] })),
    ...(nineIndex === 0 ? [0] : [1, 2]).map((index) => ({ size: sumSize, getText: (row: Row) => row.sums?.[index] })),
  ];
}

function placeTable(
  rows: Row[],
  columns: Column[],
  holeWidth: number,
  top = 0,
  getHeight = (_row: Row) => ROW_HEIGHT,
): PlacedCell[] {
  return rows.flatMap((row, rowIndex) =>
    columns.map(({ size, holeIndex, getText }, columnIndex) => ({
      x: holeWidth * sumNumbers(columns.slice(0, columnIndex).map((column) => column.size)),
      y: top + sumNumbers(rows.slice(0, rowIndex).map(getHeight)),
      width: holeWidth * size,
      height: getHeight(row),
      row,
      text: getText(row) ?? '',
      enclosure: holeIndex === undefined ? undefined : row.enclosures?.[holeIndex],
      hasDisc: holeIndex !== undefined && row.hasDiscs === true,
    })),
  );
}

export function placeCells(random: Random, options: CardOptions, values: CardValues): PlacedCell[] {
  const rows = createRows(random, options, values);
  const isVertical = options.layout === 'vertical';
  const sumSize = isVertical ? 1 : random.pickItem([1, 1.3, 1.6]);
  const [front, back] = [createNineColumns(0, sumSize), createNineColumns(1, sumSize)];
  const label: Column = { size: isVertical ? 1.2 : random.getNumber(2.6, 4), getText: (row) => row.label };
  const rating: Column = { size: isVertical ? 0.8 : 2.2, getText: (row) => row.rating };
  const fold: Column[] = random.getBoolean() ? [{ size: random.getNumber(0.6, 1.1), getText: () => '' }] : [];
  const wideHoleWidth = random.getNumber(54, 90);
  const scoreRowHeight = ROW_HEIGHT * random.pickItem([1, 1, 1.3]);
  const getHeight = (row: Row) => (row.isHandwritten ? scoreRowHeight : ROW_HEIGHT);

  switch (options.layout) {
    case 'sideBySide': {
      const holes = [...front, ...fold, ...back];
      const columns = random.getBoolean() ? [label, rating, ...holes] : [label, ...holes, rating];
      return placeTable(rows, columns, random.getNumber(46, 62), 0, getHeight);
    }
    case 'stacked':
      return [
        ...placeTable(rows, [label, ...front, rating], wideHoleWidth),
        ...placeTable(rows, [label, ...back], wideHoleWidth, (rows.length + random.getNumber(0.3, 1.5)) * ROW_HEIGHT),
      ];
    case 'vertical': {
      const scoreWidth = random.getNumber(60, 100);
      const getWidth = (row: Row) => (row.rating ? 110 : scoreWidth);
      const cells = placeTable(rows, [label, rating, ...front, ...back], ROW_HEIGHT, 0, getWidth);
      return cells.map((cell) => ({ ...cell, x: cell.y, y: cell.x, width: cell.height, height: cell.width }));
    }
    case 'nineHoles':
      return placeTable(rows, [label, rating, ...front], wideHoleWidth, 0, getHeight);
    case 'backNineCrop':
      return placeTable(rows, back, random.getNumber(46, 62), 0, getHeight);
    case 'ratings':
      return placeTable(
        [{ label: 'Tees', rating: 'Rating/Slope', texts: [] }, ...createTeeRows(random, values)],
        [label, rating],
        110,
      );
  }
}
