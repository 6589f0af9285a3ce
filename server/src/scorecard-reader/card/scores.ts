import { BLANK_CELL, getItem, type ReadCell, sumNumbers } from '@golf/core';
import { getCellProbability } from '../cells/cell';
import { normalizeWeights } from '../statistics';
import { getHoleCells } from './card-row';
import { type Notation, type Pars, type ScoreRow, spellScore, weighScores } from './notations';
import { type Speller, spellNumber, spellToPar } from './spellings';
import { applySums, pickLikeliestValue, UNREADABLE_CELL } from './sums';

const MIN_CERTAIN_PROBABILITY = 0.9;
/** Below these likelihoods of its own, a cell's score comes mostly from par and the sums, or from nothing else. */
const MIN_CERTAIN_LIKELIHOOD = 0.25;
const MIN_LEGIBLE_LIKELIHOOD = 0.002;

/** A row written against par can total either way. */
function createSumSpeller(pars: Pars, notation: Notation): Speller {
  if (notation === 'gross') return spellNumber;
  return (sum) => [...spellNumber(sum), ...spellToPar(sum - sumNumbers(pars.map((par) => par ?? 0)))];
}

/** Returns the 18 gross scores of a row. */
export function decodeScores({ row, notation, isAmbiguous }: ScoreRow, pars: Pars): ReadCell[] {
  const cells = getHoleCells(row);
  const holes = cells.map((cell, index) => normalizeWeights(weighScores(cell, getItem(pars, index), notation)));
  const posteriors = applySums(row, holes, (start, end) => createSumSpeller(pars.slice(start, end), notation));
  return cells.map((cell, index) => {
    const par = getItem(pars, index);
    // A gap between two scores is more often faint pencil than a hole not played.
    if (!cell) return cells[index - 1] && cells[index + 1] ? UNREADABLE_CELL : BLANK_CELL;
    if (notation === 'toPar' && par === null) return UNREADABLE_CELL;
    const { value, isDoubtful } = pickLikeliestValue(getItem(posteriors, index), MIN_CERTAIN_PROBABILITY);
    const likelihood = getCellProbability(cell, spellScore(value ?? 0, par, notation));
    if (isDoubtful && likelihood < MIN_LEGIBLE_LIKELIHOOD) return UNREADABLE_CELL;
    // A stray tick is likelier than a hole in one.
    return { value, isDoubtful: isDoubtful || isAmbiguous || likelihood < MIN_CERTAIN_LIKELIHOOD || value === 1 };
  });
}
