import { getItem } from '@golf/core';
import { createBoxMapping, invertMapping, type Point } from '../imaging/geometry';
import type { TextLine } from '../ocr/text-line';
import { getMedian } from '../statistics';
import { HOLE_COLUMNS } from './hole-axis';
import { containsPosition, createIntervals, getLength, getMiddle, type Interval } from './interval';
import type { NineGrid } from './nine-grid';

/** Digits closer than this in y, in grid units, are on one line of print. */
const MAX_BASELINE_GAP = 0.2;
const MIN_PRINTED_COLUMN_COUNT = 6;
/** A row this many times the median height is open paper around a line of print. */
const MAX_RELATIVE_ROW_HEIGHT = { ruled: 2.2, unruled: 1.3 };
const MAX_OUTER_ROW_COUNT = 8;

/** A character of the page at its position in grid coordinates. */
export interface GridCharacter extends Point {
  text: string;
}

/** Returns the characters of `lines`, with the lines ordered from left to right. */
export function locateCharacters({ mapping }: NineGrid, lines: TextLine[]): GridCharacter[] {
  const getLeft = ({ box }: TextLine): number => box.center.x - box.width / 2;
  return lines
    .toSorted((first, second) => getLeft(first) - getLeft(second))
    .flatMap(({ box, characters }) =>
      characters.map(({ text, position }, index) => ({
        text: index === 0 ? ` ${text}` : text,
        ...invertMapping(mapping, createBoxMapping(box)(position, 0.5)),
      })),
    );
}

function selectCharacters(characters: GridCharacter[], columns: Interval, row: Interval): GridCharacter[] {
  return characters.filter(({ x, y }) => containsPosition(columns, x) && containsPosition(row, y));
}

export function getText(characters: GridCharacter[], columns: Interval, row: Interval): string {
  return selectCharacters(characters, columns, row)
    .map(({ text }) => text)
    .join('')
    .trim();
}

/** Returns the y of each line of digits that crosses most holes within `row`. */
function findPrintedLines(characters: GridCharacter[], row: Interval): number[] {
  const digits = selectCharacters(characters, HOLE_COLUMNS, row)
    .filter(({ text }) => /\d/.test(text))
    .sort((first, second) => first.y - second.y);
  const lines: GridCharacter[][] = [];
  digits.forEach((digit, index) => {
    if (digit.y - (digits[index - 1]?.y ?? -Infinity) > MAX_BASELINE_GAP) lines.push([]);
    lines.at(-1)?.push(digit);
  });
  return lines
    .filter((line) => new Set(line.map(({ x }) => Math.floor(x))).size >= MIN_PRINTED_COLUMN_COUNT)
    .map((line) => getMedian(line.map(({ y }) => y)));
}

/** Returns the rows of `grid`, split where lines of print have no ruled line between them. */
export function splitUnruledRows({ rows, isVertical, isRuled }: NineGrid, characters: GridCharacter[]): Interval[] {
  if (isVertical || rows.length === 0) return rows;
  const usualHeight = getMedian(rows.map(getLength));
  // The first and last rows of print need not have a line on their outer side.
  const boundaries = [...rows.map(({ start }) => start), ...rows.slice(-1).map(({ end }) => end)];
  const outerHeight = MAX_OUTER_ROW_COUNT * usualHeight;
  return createIntervals([
    Math.min(0, ...boundaries) - outerHeight,
    ...boundaries,
    Math.max(0, ...boundaries) + outerHeight,
  ]).flatMap((row) => {
    const centers = findPrintedLines(characters, row);
    if (centers.length === 0) return row;
    const middles = createIntervals(centers).map(getMiddle);
    return createIntervals([row.start, ...middles, row.end]).map((part, index) =>
      getLength(part) > MAX_RELATIVE_ROW_HEIGHT[isRuled(getMiddle(part)) ? 'ruled' : 'unruled'] * usualHeight
        ? { start: getItem(centers, index) - usualHeight / 2, end: getItem(centers, index) + usualHeight / 2 }
        : part,
    );
  });
}
