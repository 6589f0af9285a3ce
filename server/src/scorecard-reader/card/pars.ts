import { BLANK_CELL, createRange, type ReadCell } from '@golf/core';
import { getCellProbability } from '../cells/cell';
import { normalizeWeights } from '../statistics';
import { type CardRow, getHoleCells } from './card-row';
import { PARS, spellPar, spellParSum } from './spellings';
import { applySums, pickLikeliestValue } from './sums';

const PAR_PRIORS: Record<number, number> = { 3: 0.25, 4: 0.5, 5: 0.24, 6: 0.01 };
const MISREAD_LIKELIHOOD = 0.005;
const MIN_CERTAIN_PROBABILITY = 0.95;

export function decodePars(row: CardRow): ReadCell[] {
  const cells = getHoleCells(row);
  const holes = cells.map((cell) =>
    normalizeWeights(
      createRange(0, Math.max(...PARS)).map(
        (par) => (PAR_PRIORS[par] ?? 0) * (MISREAD_LIKELIHOOD + getCellProbability(cell, spellPar(par))),
      ),
    ),
  );
  return applySums(row, holes, () => spellParSum).map((posterior, index) =>
    cells[index] ? pickLikeliestValue(posterior, MIN_CERTAIN_PROBABILITY) : BLANK_CELL,
  );
}
