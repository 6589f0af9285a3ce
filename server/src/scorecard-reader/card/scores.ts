import { getItem, type ReadCell, sumNumbers } from '@golf/core';
import { getCellProbability } from '../cells/cell';
import { normalizeWeights } from '../statistics';
import { getHoleCells } from './card-rows';
import { type Notation, type Pars, type ScoreRow, spellScore, weighScores } from './notations';
import { type Speller, spellNumber, spellToPar } from './spellings';
import { applySums, BLANK_CELL, pickLikeliestValue } from './sums';

const MIN_CERTAIN_PROBABILITY = 0.9;
/** Below these likelihoods of its own, a cell's score comes mostly from par and the sums, or from nothing else. */
const MIN_CERTAIN_LIKELIHOOD = 0.25;
const MIN_LEGIBLE_LIKELIHOOD = 0.002;
const UNREADABLE_CELL: ReadCell = { value: null, isDoubtful: true };

/** A row written against par can total either way. */
function createSumSpeller(pars: Pars, notation: Notation): Speller {
  if (notation === 'gross') return spellNumber;
  return (sum) => [...spellNumber(sum), ...spellToPar(sum - sumNumbers(pars.map((par) => par ?? 0)))];
}

/** Returns the 18 gross scores of a row. */
export function decodeScores({ row, notation }: ScoreRow, pars: Pars): ReadCell[] {
  const cells = getHoleCells(row);
  const holes = cells.map((cell, index) => normalizeWeights(weighScores(cell, getItem(pars, index), notation)));
  const posteriors = applySums(row, holes, (start, end) => createSumSpeller(pars.slice(start, end), notation));
  return cells.map((cell, index) => {
    const par = getItem(pars, index);
    if (!cell) return BLANK_CELL;
    if (notation === 'toPar' && par === null) return UNREADABLE_CELL;
    const { value, isDoubtful } = pickLikeliestValue(getItem(posteriors, index), MIN_CERTAIN_PROBABILITY);
    const likelihood = getCellProbability(cell, spellScore(value ?? 0, par, notation));
    if (isDoubtful && likelihood < MIN_LEGIBLE_LIKELIHOOD) return UNREADABLE_CELL;
    return { value, isDoubtful: isDoubtful || likelihood < MIN_CERTAIN_LIKELIHOOD };
  });
}
