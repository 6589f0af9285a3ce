import { createRange } from '@golf/core';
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

export const spellToPar: Speller = (difference) => {
  if (difference === 0) return ['0', 'E'];
  return difference > 0 ? [`${difference}`, `+${difference}`] : [`${difference}`];
};

/** Returns the one of `values` that `cell` plainly shows. */
export function findLegibleValue(cell: Cell | null, values: number[], spell: Speller): number | undefined {
  return values.find((value) => getCellProbability(cell, spell(value)) > LEGIBLE_PROBABILITY);
}
