import { createRange, MAX_GROSS_SCORE, sumNumbers } from '@golf/core';
import { type Cell, getCellProbability } from '../cells/cell';
import { getMean } from '../statistics';
import { type CardRow, getHoleCells } from './card-rows';
import { spellNumber, spellToPar } from './spellings';

/** How often amateurs score each number of strokes over par, from `LOWEST_TO_PAR` up. */
const TO_PAR_PRIORS = [0.004, 0.06, 0.26, 0.29, 0.2, 0.1, 0.045, 0.02, 0.01, 0.004];
const LOWEST_TO_PAR = -2;
const RARE_SCORE_PRIOR = 0.001;
const COMMON_PARS = [3, 4, 4, 5];
/** Indexed by the number of putts. */
const PUTT_PRIORS = [0.02, 0.24, 0.56, 0.16, 0.02];
const MISREAD_LIKELIHOOD = 0.01;
/** The log-likelihood by which a row must favour the rarer notation. */
const MIN_TO_PAR_EVIDENCE = 3;

/** How a row writes its scores: strokes taken, or strokes over par. */
export type Notation = 'gross' | 'toPar';
/** One for each hole; null where the card's par was not read. */
export type Pars = (number | null)[];

export interface ScoreRow {
  row: CardRow;
  notation: Notation;
}

function getScorePrior(score: number, par: number | null): number {
  if (score < 1) return 0;
  if (par === null) return getMean(COMMON_PARS.map((commonPar) => getScorePrior(score, commonPar)));
  return score === 1 ? RARE_SCORE_PRIOR : (TO_PAR_PRIORS[score - par - LOWEST_TO_PAR] ?? RARE_SCORE_PRIOR);
}

export function spellScore(score: number, par: number | null, notation: Notation): string[] {
  return notation === 'gross' ? spellNumber(score) : spellToPar(score - (par ?? getMean(COMMON_PARS)));
}

/** Returns the prior times the likelihood of each gross score, indexed by the score. */
export function weighScores(cell: Cell | null, par: number | null, notation: Notation): number[] {
  return createRange(0, MAX_GROSS_SCORE).map(
    (score) =>
      getScorePrior(score, par) * (MISREAD_LIKELIHOOD + getCellProbability(cell, spellScore(score, par, notation))),
  );
}

function weighPutts(cell: Cell): number[] {
  return PUTT_PRIORS.map((prior, putts) => prior * (MISREAD_LIKELIHOOD + getCellProbability(cell, spellNumber(putts))));
}

function getLogLikelihood(row: CardRow, weighValues: (cell: Cell, holeIndex: number) => number[]): number {
  return sumNumbers(
    getHoleCells(row).map((cell, index) => (cell ? Math.log(sumNumbers(weighValues(cell, index))) : 0)),
  );
}

/** Returns the `rows` that hold scores. Beside gross scores, rows of small numbers are putts, points or match status. */
export function findScoreRows(rows: CardRow[], pars: Pars): ScoreRow[] {
  const fits = rows.map((row) => ({
    row,
    gross: getLogLikelihood(row, (cell, index) => weighScores(cell, pars[index] ?? null, 'gross')),
    toPar: getLogLikelihood(row, (cell, index) => weighScores(cell, pars[index] ?? null, 'toPar')),
    putts: getLogLikelihood(row, weighPutts),
  }));
  const grossFits = fits.filter(({ gross, toPar, putts }) => gross > Math.max(toPar, putts));
  if (grossFits.length > 0) return grossFits.map(({ row }) => ({ row, notation: 'gross' }));
  return fits
    .filter(({ gross, toPar }) => toPar > gross + MIN_TO_PAR_EVIDENCE)
    .filter(({ toPar, putts }, index) => index === 0 || toPar > putts)
    .map(({ row }) => ({ row, notation: 'toPar' }));
}
