import { BLANK_CELL, getItem, type ReadCell, sumNumbers } from '@golf/core';
import { type Cell, getCellProbability } from '../cells/cell';
import { HOLES_PER_NINE } from '../grid/hole-axis';
import { countItems, normalizeWeights } from '../statistics';
import { type CardRow, getHoleCells } from './card-row';
import { findLegibleValue, HOLE_HANDICAPS, spellHoleHandicap } from './spellings';
import { UNREADABLE_CELL } from './sums';

const MISREAD_LIKELIHOOD = 0.001;
const SINKHORN_ITERATION_COUNT = 100;
/** A value that the cell itself supports less than this was found by elimination. */
const MIN_CERTAIN_LIKELIHOOD = 0.5;
const MIN_ASSIGNED_PROBABILITY = 0.3;
const MAX_MISREAD_COUNT = 1;

/** Sinkhorn scaling of a square matrix: approximates each entry's probability of being in the permutation. */
function balanceMatrix(matrix: number[][]): number[][] {
  let balanced = matrix;
  for (let iteration = 0; iteration < SINKHORN_ITERATION_COUNT; iteration++) {
    const rows = balanced;
    const columnSums = rows.map((_, column) => sumNumbers(rows.map((row) => getItem(row, column))));
    balanced = rows.map((row) => normalizeWeights(row.map((entry, column) => entry / getItem(columnSums, column))));
  }
  return balanced;
}

/** Gives `cells` distinct values from 1 to their count. */
function decodePermutation(cells: (Cell | null)[]): ReadCell[] {
  const values = HOLE_HANDICAPS.slice(0, cells.length);
  const likelihoods = cells.map((cell) =>
    values.map((value) => MISREAD_LIKELIHOOD + getCellProbability(cell, spellHoleHandicap(value))),
  );
  const candidates = balanceMatrix(likelihoods)
    .flatMap((row, holeIndex) => row.map((probability, column) => ({ holeIndex, value: column + 1, probability })))
    .filter(({ probability }) => probability >= MIN_ASSIGNED_PROBABILITY)
    .sort((first, second) => second.probability - first.probability);

  const decoded: ReadCell[] = cells.map((cell) => (cell ? UNREADABLE_CELL : BLANK_CELL));
  for (const { holeIndex, value } of candidates) {
    if (getItem(decoded, holeIndex).value !== null || decoded.some((cell) => cell.value === value)) continue;
    decoded[holeIndex] = {
      value,
      isDoubtful: getItem(getItem(likelihoods, holeIndex), value - 1) < MIN_CERTAIN_LIKELIHOOD,
    };
  }
  return decoded;
}

export function decodeHoleHandicaps(row: CardRow): ReadCell[] {
  const cells = getHoleCells(row);
  const highValues = HOLE_HANDICAPS.slice(HOLES_PER_NINE);
  const highValueCount = countItems(
    cells,
    (cell) => findLegibleValue(cell, highValues, spellHoleHandicap) !== undefined,
  );
  if (highValueCount > MAX_MISREAD_COUNT) return decodePermutation(cells);
  // Nine-hole and 27-hole courses often rank each nine from 1 to 9.
  return [cells.slice(0, HOLES_PER_NINE), cells.slice(HOLES_PER_NINE)].flatMap(decodePermutation);
}
