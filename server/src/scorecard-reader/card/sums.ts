import { createRange, getItem, type ReadCell, sumNumbers } from '@golf/core';
import { type Cell, getCellProbability } from '../cells/cell';
import { HOLES_PER_NINE } from '../grid/hole-axis';
import { normalizeWeights } from '../statistics';
import type { CardRow } from './card-row';
import type { Speller } from './spellings';

/** The likelihood of a sum that differs from the written one: players add up wrongly, and sums are misread. */
const WRONG_SUM_LIKELIHOOD = 0.03;

/** The probability of each value, indexed by the value. */
export type Distribution = number[];

export const UNREADABLE_CELL: ReadCell = { value: null, isDoubtful: true };

export function pickLikeliestValue(distribution: Distribution, minCertainProbability: number): ReadCell {
  const probability = Math.max(...distribution);
  return { value: distribution.indexOf(probability), isDoubtful: probability < minCertainProbability };
}

/** Returns the distribution of the sum of independent values. */
function convolveDistributions(distributions: Distribution[]): Distribution {
  return distributions.reduce(
    (sums, distribution) =>
      createRange(0, sums.length + distribution.length - 2).map((sum) =>
        sumNumbers(distribution.map((probability, value) => probability * (sums[sum - value] ?? 0))),
      ),
    [1],
  );
}

function getSumLikelihoods(cell: Cell | null | undefined, sums: Distribution, spell: Speller): number[] {
  return sums.map((_, sum) => WRONG_SUM_LIKELIHOOD + getCellProbability(cell ?? null, spell(sum)));
}

/** Returns the likelihood that `value` and a draw from `others` add up to what was written. */
function getAddendLikelihood(value: number, others: Distribution, sumLikelihoods: number[]): number {
  return sumNumbers(others.map((probability, other) => probability * (sumLikelihoods[value + other] ?? 0)));
}

function applySumLikelihoods(holes: Distribution[], sumLikelihoods: number[]): Distribution[] {
  return holes.map((hole, index) => {
    const others = convolveDistributions(holes.toSpliced(index, 1));
    return normalizeWeights(
      hole.map((probability, value) => probability * getAddendLikelihood(value, others, sumLikelihoods)),
    );
  });
}

/**
 * Returns the posterior of each of the 18 `holes` of `row`, given its OUT, IN and total cells. `getSpeller` says how
 * the sum over a range of hole indexes is written.
 */
export function applySums(
  row: CardRow,
  holes: Distribution[],
  getSpeller: (start: number, end: number) => Speller,
): Distribution[] {
  const nines = row.nines.map((nine, nineIndex) => {
    const [start, end] = [nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE];
    const sums = convolveDistributions(holes.slice(start, end));
    const likelihoods = getSumLikelihoods(nine?.sum, sums, getSpeller(start, end));
    const posterior = normalizeWeights(sums.map((probability, sum) => probability * getItem(likelihoods, sum)));
    return { holes: holes.slice(start, end), likelihoods, posterior };
  });
  const totals = convolveDistributions(nines.map(({ posterior }) => posterior));
  const totalLikelihoods = getSumLikelihoods(row.nines[1]?.total, totals, getSpeller(0, holes.length));
  return nines.flatMap((nine, nineIndex) => {
    const { posterior: otherSums } = getItem(nines, 1 - nineIndex);
    const likelihoods = nine.likelihoods.map(
      (likelihood, sum) => likelihood * getAddendLikelihood(sum, otherSums, totalLikelihoods),
    );
    return applySumLikelihoods(nine.holes, likelihoods);
  });
}
