import { createRange, MAX_GROSS_SCORE } from '@golf/core';
import type { Cell } from '../cells/cell';
import { HOLES_PER_NINE } from '../grid/hole-axis';
import { countItems, findBest, fitLine, getMean, getMedian } from '../statistics';
import type { CardRow } from './card-rows';
import type { NineRow } from './nine';
import { findLegibleValue, HOLE_HANDICAPS, PARS, spellHoleHandicap, spellPar, spellToPar } from './spellings';

/** The recognizer drops spaces, so "Men's Par" can arrive as one word, but "Parker" is a player. */
const PAR_LABEL = /par(?![a-z])|par(?:men|lad|wom)/i;
const HANDICAP_LABEL = /hand[i1l]?c|h[' ]?cap|hn?d?[ce]p|index|stroke|\bs\.? ?[i1l]\b/i;
export const WOMEN_LABEL = /wom[ae]n|lad[iy]|damen|forward|\b[wl]\b/i;
const OTHER_LABEL =
  /putt|fairway|\b[fg]ir\b|\bnett?\b|points|\bpts\b|match|\+\/-|skins|best ?ball|pace|time|\bpin\b|penalt/i;

/** Printed digits vary less than this in size and position, as a fraction of their height. */
const MAX_PRINT_IRREGULARITY = 0.028;
const MIN_MEASURED_CELL_COUNT = 5;
/** The fraction of a row's cells that must be legal for its kind, with and without a label that names the kind. */
const MIN_LEGAL_FRACTION = { labelled: 0.4, unlabelled: 0.75 };
const MIN_LEGIBLE_SCORE_COUNT = 2;
const MIN_LEGIBLE_SCORE_FRACTION = 0.35;
const WRITTEN_VALUES = createRange(-2, MAX_GROSS_SCORE);

export interface ClassifiedRows {
  parRow: CardRow | undefined;
  handicapRow: CardRow | undefined;
  /** Rows that players filled in: scores, but also putts or points. */
  writtenRows: CardRow[];
}

function getNineRows({ nines }: CardRow): NineRow[] {
  return nines.filter((nine) => nine !== undefined).filter(({ cells }) => cells.some((cell) => cell !== null));
}

export function getFilledCells(row: CardRow): Cell[] {
  return getNineRows(row)
    .flatMap(({ cells }) => cells)
    .filter((cell) => cell !== null);
}

/** Returns how far the top and bottom of each glyph are from straight lines, in glyph heights. */
function measureDeviations({ cells }: NineRow): number[] {
  const boxes = cells.flatMap((cell, index) => (cell ? { ...cell.glyph.box, index } : []));
  if (boxes.length < MIN_MEASURED_CELL_COUNT) return [];
  const usualHeight = getMedian(boxes.map(({ height }) => height));
  return [-0.5, 0.5].flatMap((side) => {
    const edges = boxes.map(({ index, center, height }) => [index, (center.y + side * height) / usualHeight] as const);
    const median = getMedian(edges.map(([, y]) => y));
    const inliers = edges
      .toSorted((first, second) => Math.abs(first[1] - median) - Math.abs(second[1] - median))
      .slice(0, -2);
    const getExpectedY = fitLine(inliers);
    return inliers.map(([index, y]) => Math.abs(y - getExpectedY(index)));
  });
}

export function getIrregularity(row: CardRow): number {
  const deviations = getNineRows(row).flatMap(measureDeviations);
  return deviations.length === 0 ? Infinity : getMean(deviations);
}

function isPrinted(row: CardRow): boolean {
  return getIrregularity(row) <= MAX_PRINT_IRREGULARITY;
}

function getLegalFraction(row: CardRow, countLegalCells: (cells: (Cell | null)[]) => number): number {
  return getMean(getNineRows(row).map(({ cells }) => countLegalCells(cells))) / HOLES_PER_NINE;
}

function findHoleHandicaps(cells: (Cell | null)[]): (number | undefined)[] {
  return cells.map((cell) => findLegibleValue(cell, HOLE_HANDICAPS, spellHoleHandicap));
}

function isHoleRow(row: CardRow): boolean {
  const isHoleNumber = (value: number | undefined, index: number): boolean =>
    value !== undefined && (value - 1) % HOLES_PER_NINE === index;
  return getLegalFraction(row, (cells) => countItems(findHoleHandicaps(cells), isHoleNumber)) > 0.6;
}

function isPrintedKind(row: CardRow, label: RegExp, countLegalCells: (cells: (Cell | null)[]) => number): boolean {
  const legalFraction = getLegalFraction(row, countLegalCells);
  if (label.test(row.label)) return legalFraction >= MIN_LEGAL_FRACTION.labelled;
  return legalFraction >= MIN_LEGAL_FRACTION.unlabelled && isPrinted(row);
}

function isParRow(row: CardRow): boolean {
  return isPrintedKind(row, PAR_LABEL, (cells) =>
    countItems(cells, (cell) => findLegibleValue(cell, PARS, spellPar) !== undefined),
  );
}

function isHandicapRow(row: CardRow): boolean {
  return isPrintedKind(
    row,
    HANDICAP_LABEL,
    (cells) => new Set(findHoleHandicaps(cells).filter((value) => value !== undefined)).size,
  );
}

function isWrittenRow(row: CardRow): boolean {
  const cells = getFilledCells(row);
  const legibleCount = countItems(cells, (cell) => findLegibleValue(cell, WRITTEN_VALUES, spellToPar) !== undefined);
  return (
    !OTHER_LABEL.test(row.label) &&
    legibleCount >= Math.max(MIN_LEGIBLE_SCORE_COUNT, MIN_LEGIBLE_SCORE_FRACTION * cells.length)
  );
}

/** Without a label to tell them apart, the men's row is the first. */
function findMensRow(rows: CardRow[]): CardRow | undefined {
  return findBest(rows, (row) => (WOMEN_LABEL.test(row.label) ? 0 : 1));
}

export function classifyRows(allRows: CardRow[]): ClassifiedRows {
  const rows = allRows.filter((row) => !isHoleRow(row));
  const parRows = rows.filter(isParRow);
  const handicapRows = rows.filter((row) => !parRows.includes(row) && isHandicapRow(row));
  return {
    parRow: findMensRow(parRows),
    handicapRow: findMensRow(handicapRows),
    writtenRows: rows.filter((row) => !parRows.includes(row) && !handicapRows.includes(row) && isWrittenRow(row)),
  };
}
