import { createRange, MAX_GROSS_SCORE } from '@golf/core';
import { type Cell, getCellProbability } from '../cells/cell';

export const PARS = createRange(3, 6);
export const HOLE_HANDICAPS = createRange(1, 18);
const LEGIBLE_PROBABILITY = 0.4;

/** Returns the ways in which a card can write `value`. */
export type Speller = (value: number) => string[];

export const spellNumber: Speller = (value) => [String(value)];

/** "4/5" is the men's par, then the women's. A diagonal line across the cell can stand for the slash. */
export const spellPar: Speller = (par) => [`${par}`, `${par}${par + 1}`, ...PARS.map((other) => `${par}/${other}`)];

export const spellParSum: Speller = (sum) => [
  `${sum}`,
  ...createRange(sum - 1, sum + 3).map((other) => `${sum}/${other}`),
];

export const spellHoleHandicap: Speller = (value) => [
  `${value}`,
  ...HOLE_HANDICAPS.map((other) => `${value}/${other}`),
];

/** Some players add the number of putts, small or after a slash. */
export const spellGrossScore: Speller = (score) => [
  `${score}`,
  ...createRange(1, Math.min(3, score - 2)).flatMap((putts) => [
    `${score}${putts}`,
    `${score}/${putts}`,
    `${score}-${putts}`,
  ]),
];

export const spellToPar: Speller = (difference) => {
  if (difference === 0) return ['0', 'E'];
  const texts = difference > 0 ? [`${difference}`, `+${difference}`] : [`${difference}`];
  // A slanted 1 reads as a slash.
  return Math.abs(difference) === 1 ? texts.flatMap((text) => [text, text.replace('1', '/')]) : texts;
};

/** As a number, the "AS" of a level match reads as 45. */
export const spellLead: Speller = (lead) => [...spellToPar(lead), lead === 0 ? '45' : `${Math.abs(lead)}+`];

/** Returns the one of `values` that `cell` plainly shows. */
export function findLegibleValue(cell: Cell | null, values: number[], spell: Speller): number | undefined {
  return values.find((value) => getCellProbability(cell, spell(value)) > LEGIBLE_PROBABILITY);
}

const SCORE_TEXTS = [
  ...new Set(createRange(-2, MAX_GROSS_SCORE).flatMap((value) => [...spellToPar(value), ...spellGrossScore(value)])),
];

export function isLegibleScore(cell: Cell | null): boolean {
  return getCellProbability(cell, SCORE_TEXTS) > LEGIBLE_PROBABILITY;
}
