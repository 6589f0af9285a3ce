import { createRange, getItem, MAX_GROSS_SCORE, sumNumbers } from '@golf/core';
import { type Cell, getCellProbability } from '../cells/cell';
import { countItems, getMean } from '../statistics';
import { type CardRow, getHoleCells } from './card-row';
import {
  findLegibleValue,
  isLegibleScore,
  type Speller,
  spellGrossScore,
  spellLead,
  spellNumber,
  spellToPar,
} from './spellings';

/** How often amateurs score each number of strokes over par, from `LOWEST_TO_PAR` up. */
const TO_PAR_PRIORS = [0.004, 0.06, 0.26, 0.29, 0.2, 0.1, 0.045, 0.02, 0.01, 0.004];
const LOWEST_TO_PAR = -2;
const RARE_SCORE_PRIOR = 0.001;
const COMMON_PARS = [3, 4, 4, 5];
/** Indexed by the number of putts. */
const PUTT_PRIORS = [0.02, 0.24, 0.56, 0.16, 0.02];
/** The likelihood of every value in a cell that clearly shows another one, and in a cell that shows none. */
const MISREAD_LIKELIHOOD = { clear: 0.0005, illegible: 0.02 };
/** A row of scores explains its cells at least this well, as a geometric mean; minutes and green depths do not. */
const MIN_CELL_LIKELIHOOD = 0.012;
const MIN_SCORE_COUNT = 3;
const MIN_LEGIBLE_FRACTION = 0.4;
const GROSS_SUMS = createRange(30, 70);
/** The log-likelihood by which a row must favour the rarer notation. */
const MIN_TO_PAR_EVIDENCE = 3;
const MIN_MATCH_STATUS_EVIDENCE = 6;
const MIN_PUTT_EVIDENCE_PER_CELL = 0.2;
/** A few stray marks that resemble gross scores do not decide the notation of a whole card. */
const MIN_RELATIVE_GROSS_EVIDENCE = 0.3;
const MAX_LEAD = 10;

/** How a row writes its scores: strokes taken, or strokes over par. */
export type Notation = 'gross' | 'toPar';
/** One for each hole; null where the card's par was not read. */
export type Pars = (number | null)[];

export interface ScoreRow {
  row: CardRow;
  notation: Notation;
  /** True when the row may hold putts instead. */
  isAmbiguous: boolean;
}

/** The log-likelihood of a row's cells under each thing that players write. */
interface RowFit extends Record<Notation | 'putts' | 'matchStatus', number> {
  row: CardRow;
  cellCount: number;
  legibleCount: number;
}

function getScorePrior(score: number, par: number | null): number {
  if (score < 1) return 0;
  if (par === null) return getMean(COMMON_PARS.map((commonPar) => getScorePrior(score, commonPar)));
  return score === 1 ? RARE_SCORE_PRIOR : (TO_PAR_PRIORS[score - par - LOWEST_TO_PAR] ?? RARE_SCORE_PRIOR);
}

export function spellScore(score: number, par: number | null, notation: Notation): string[] {
  return notation === 'gross' ? spellGrossScore(score) : spellToPar(score - (par ?? getMean(COMMON_PARS)));
}

function weighValues(cell: Cell | null, priors: number[], spell: Speller): number[] {
  const likelihoods = priors.map((prior, value) => (prior > 0 ? getCellProbability(cell, spell(value)) : 0));
  const floor = MISREAD_LIKELIHOOD.clear + MISREAD_LIKELIHOOD.illegible * Math.max(0, 1 - Math.max(...likelihoods));
  return priors.map((prior, value) => prior * (floor + getItem(likelihoods, value)));
}

/** Returns the prior times the likelihood of each gross score, indexed by the score. */
export function weighScores(cell: Cell | null, par: number | null, notation: Notation): number[] {
  const priors = createRange(0, MAX_GROSS_SCORE).map((score) => getScorePrior(score, par));
  return weighValues(cell, priors, (score) => spellScore(score, par, notation));
}

function getLogLikelihood(row: CardRow, weighCell: (cell: Cell, holeIndex: number) => number[]): number {
  return sumNumbers(getHoleCells(row).map((cell, index) => (cell ? Math.log(sumNumbers(weighCell(cell, index))) : 0)));
}

/** A match's lead starts at 0 and moves by at most one a hole: the forward algorithm over that Markov chain. */
function getMatchStatusLogLikelihood(row: CardRow): number {
  const leads = createRange(-MAX_LEAD, MAX_LEAD);
  let weights: number[] = leads.map((lead) => (lead === 0 ? 1 : 0));
  for (const cell of getHoleCells(row)) {
    const previous = weights;
    const priors = previous.map(
      (weight, index) => ((previous[index - 1] ?? 0) + weight + (previous[index + 1] ?? 0)) / 3,
    );
    weights = cell ? weighValues(cell, priors, (index) => spellLead(getItem(leads, index))) : priors;
  }
  return Math.log(sumNumbers(weights));
}

function fitRow(row: CardRow, pars: Pars): RowFit {
  return {
    row,
    cellCount: countItems(getHoleCells(row), (cell) => cell !== null),
    legibleCount: countItems(getHoleCells(row), isLegibleScore),
    gross: getLogLikelihood(row, (cell, index) => weighScores(cell, getItem(pars, index), 'gross')),
    toPar: getLogLikelihood(row, (cell, index) => weighScores(cell, getItem(pars, index), 'toPar')),
    putts: getLogLikelihood(row, (cell) => weighValues(cell, PUTT_PRIORS, spellNumber)),
    matchStatus: getMatchStatusLogLikelihood(row),
  };
}

/** Returns the log-likelihood ratio of scores against marks that are no numbers. */
function getScoreEvidence({ cellCount, gross, toPar }: RowFit): number {
  return Math.max(gross, toPar) - cellCount * Math.log(MIN_CELL_LIKELIHOOD);
}

function canHoldScores(fit: RowFit): boolean {
  const isMatchStatus = fit.matchStatus > Math.max(fit.gross, fit.toPar) + MIN_MATCH_STATUS_EVIDENCE;
  const isLegible = fit.legibleCount >= Math.max(MIN_SCORE_COUNT, MIN_LEGIBLE_FRACTION * fit.cellCount);
  return isLegible && getScoreEvidence(fit) > 0 && !isMatchStatus;
}

/** A bogey golfer's scores against par resemble putts, but can add up to a gross total. */
function looksLikePutts({ row, cellCount, toPar, putts }: RowFit): boolean {
  const hasGrossSum = row.nines.some(
    (nine) => findLegibleValue(nine?.sum ?? null, GROSS_SUMS, spellNumber) !== undefined,
  );
  return !hasGrossSum && putts > toPar + MIN_PUTT_EVIDENCE_PER_CELL * cellCount;
}

/** Returns the `rows` that hold scores. Beside gross scores, rows of small numbers are putts, points or match status. */
export function findScoreRows(rows: CardRow[], pars: Pars): ScoreRow[] {
  const fits = rows.map((row) => fitRow(row, pars)).filter(canHoldScores);
  const grossFits = fits.filter(({ gross, toPar, putts, matchStatus }) => gross > Math.max(toPar, putts, matchStatus));
  const minEvidence = MIN_RELATIVE_GROSS_EVIDENCE * Math.max(...fits.map(getScoreEvidence));
  if (grossFits.some((fit) => getScoreEvidence(fit) >= minEvidence)) {
    return grossFits.map(({ row }) => ({ row, notation: 'gross', isAmbiguous: false }));
  }
  // Putts come under a row of scores, so the first row is never putts.
  return fits
    .filter(({ gross, toPar }) => toPar > gross + MIN_TO_PAR_EVIDENCE)
    .filter((fit, index) => index === 0 || !looksLikePutts(fit))
    .map((fit) => ({ row: fit.row, notation: 'toPar', isAmbiguous: looksLikePutts(fit) }));
}
