import { hasDuplicates } from '@golf/core';
import type { Cell } from '../cells/cell';
import { getSimilarity } from '../cells/similarity';
import { HOLES_PER_NINE } from '../grid/hole-axis';
import { getMiddle } from '../grid/interval';
import { countItems, getMean, getMedian } from '../statistics';
import { type CardRow, getFilledNines, getHoleCells, hasFilledCell, type NineRow } from './card-row';
import { findLegibleValue, HOLE_HANDICAPS, isLegibleScore, PARS, spellHoleHandicap, spellPar } from './spellings';

const HOLE_LABEL = /^holes?\W*(?:no\W*|number)?$/i;
/** The recognizer drops spaces, so "Men's Par" can arrive as one word, but "Parker" is a player. */
const PAR_LABEL = /par(?![a-z])|par(?:men|lad|wom)/i;
const HANDICAP_LABEL = /hand[i1l]?c|h[' ]?cap|hn?d?[ce]p|index|stroke|\bs\.? ?[i1l]\b/i;
const WOMEN_LABEL = /wom[ae]n|lad[iy]|damen|forward|\b[wl]\b.*[a-z]{3}|[a-z]{3}.*\b[wl]\b/i;
const OTHER_LABEL =
  /putt|fairway|\b[fg]ir\b|\bnett?\b|points|\bpts\b|match|\+\/-|skins|best ?ball|pace|\btime|\bpin\b|penalt/i;

/** Repeats of a printed digit are more alike than `certain`, and of a handwritten one rarely more than `possible`. */
const PRINT_UNIFORMITY = { certain: 0.95, possible: 0.91 };
const MAX_MEAN_PAR = 4.4;
/** The fraction of a row's cells that must be legal for its kind, with and without a label that names the kind. */
const MIN_LEGAL_FRACTION = { labelled: 0.4, unlabelled: 0.75, oneToNine: 0.88 };
const MIN_HOLE_NUMBER_FRACTION = 0.6;
const MIN_LEGIBLE_SCORE_COUNT = 2;

export interface ClassifiedRows {
  parRow: CardRow | undefined;
  handicapRow: CardRow | undefined;
  /** Rows that players filled in: scores, but also putts or points. */
  writtenRows: CardRow[];
}

function getLegalFraction(row: CardRow, countLegalCells: (cells: (Cell | null)[]) => number): number {
  return getMean(getFilledNines(row).map(({ cells }) => countLegalCells(cells))) / HOLES_PER_NINE;
}

function findHoleHandicaps(cells: (Cell | null)[]): (number | undefined)[] {
  return cells.map((cell) => findLegibleValue(cell, HOLE_HANDICAPS, spellHoleHandicap));
}

/** Returns how alike the repeats of a digit in `row` are. Ones are left out, being alike in any hand. */
function getUniformity(row: CardRow): number {
  const cells = getHoleCells(row);
  const values = findHoleHandicaps(cells);
  const similarities = cells.flatMap((cell, index) => {
    const value = values[index];
    const repeat = value !== undefined && value > 1 ? cells[values.indexOf(value, index + 1)] : undefined;
    return cell && repeat ? getSimilarity(cell.glyph, repeat.glyph) : [];
  });
  return getMedian(similarities);
}

function isHoleRow(row: CardRow): boolean {
  const isHoleNumber = (value: number | undefined, index: number): boolean =>
    value !== undefined && (value - 1) % HOLES_PER_NINE === index;
  const fraction = getLegalFraction(row, (cells) => countItems(findHoleHandicaps(cells), isHoleNumber));
  return HOLE_LABEL.test(row.label) || fraction > MIN_HOLE_NUMBER_FRACTION;
}

function findPars(cells: (Cell | null)[]): (number | undefined)[] {
  return cells.map((cell) => findLegibleValue(cell, PARS, spellPar));
}

function getParFraction(row: CardRow): number {
  return getLegalFraction(row, (cells) => countItems(findPars(cells), (par) => par !== undefined));
}

/** A neat player's row can hold only threes to fives too, but seldom adds up to par. */
function looksLikePars(row: CardRow): boolean {
  const pars = findPars(getHoleCells(row)).filter((par) => par !== undefined);
  return (
    getParFraction(row) >= MIN_LEGAL_FRACTION.unlabelled &&
    getMean(pars) <= MAX_MEAN_PAR &&
    getUniformity(row) >= PRINT_UNIFORMITY.possible
  );
}

function findParRows(rows: CardRow[]): CardRow[] {
  const labelledRows = rows.filter(
    (row) => PAR_LABEL.test(row.label) && getParFraction(row) >= MIN_LEGAL_FRACTION.labelled,
  );
  const otherRows = rows.filter((row) => !labelledRows.includes(row) && looksLikePars(row));
  const printedRows = otherRows.filter((row) => getUniformity(row) >= PRINT_UNIFORMITY.certain);
  return labelledRows.length > 0 ? [...labelledRows, ...printedRows] : [...new Set([...printedRows, ...otherRows])];
}

function hasRepeatedValues(row: CardRow): boolean {
  return getFilledNines(row).every(({ cells }) =>
    hasDuplicates(findHoleHandicaps(cells).filter((value) => value !== undefined)),
  );
}

function isHandicapRow(row: CardRow): boolean {
  const distinctFraction = getLegalFraction(
    row,
    (cells) => new Set(findHoleHandicaps(cells).filter((value) => value !== undefined)).size,
  );
  if (HANDICAP_LABEL.test(row.label)) {
    // A column of scores can be headed "Strokes" too.
    return distinctFraction >= MIN_LEGAL_FRACTION[hasRepeatedValues(row) ? 'unlabelled' : 'labelled'];
  }
  const values = findHoleHandicaps(getHoleCells(row)).filter((value) => value !== undefined);
  const isAscending = values.every((value, index) => value >= (values[index - 1] ?? 0));
  const isTooHighForScores = countItems(values, (value) => value > HOLES_PER_NINE + 1) >= values.length / 3;
  const minFraction = isTooHighForScores ? MIN_LEGAL_FRACTION.unlabelled : MIN_LEGAL_FRACTION.oneToNine;
  return distinctFraction >= minFraction && !isAscending;
}

/** A wild round can have eight different scores in nine holes, so a repeated value needs a label or no rival. */
function findHandicapRows(rows: CardRow[]): CardRow[] {
  const candidates = rows.filter(isHandicapRow);
  return candidates.filter(
    (row) => !hasRepeatedValues(row) || HANDICAP_LABEL.test(row.label) || candidates.length === 1,
  );
}

/** Printed scores, as on a card from an app, count only beside a name. */
function isWrittenRow(row: CardRow): boolean {
  if (!getFilledNines(row).some(({ grid, interval }) => grid.isRuled(getMiddle(interval)))) return false;
  if (OTHER_LABEL.test(row.label) || PAR_LABEL.test(row.label) || row.nines.some((nine) => nine?.isDense)) return false;
  if (getUniformity(row) >= PRINT_UNIFORMITY.certain && !/[a-z]/i.test(row.label)) return false;
  return countItems(getHoleCells(row), isLegibleScore) >= MIN_LEGIBLE_SCORE_COUNT;
}

/** Without a label to tell them apart, the men's row is the first. */
function findMensRow(rows: CardRow[]): CardRow | undefined {
  const ranked = rows.toSorted(
    (first, second) => Number(WOMEN_LABEL.test(first.label)) - Number(WOMEN_LABEL.test(second.label)),
  );
  const findNine = (nineIndex: number): NineRow | undefined =>
    ranked.map(({ nines }) => nines[nineIndex]).find((nine) => nine && hasFilledCell(nine));
  return ranked[0] && { label: ranked[0].label, nines: [findNine(0), findNine(1)] };
}

export function classifyRows(allRows: CardRow[]): ClassifiedRows {
  const rows = allRows.filter((row) => !isHoleRow(row));
  const parRows = findParRows(rows);
  const handicapRows = findHandicapRows(rows.filter((row) => !parRows.includes(row)));
  return {
    parRow: findMensRow(parRows),
    handicapRow: findMensRow(handicapRows),
    writtenRows: rows.filter((row) => !parRows.includes(row) && !handicapRows.includes(row) && isWrittenRow(row)),
  };
}
