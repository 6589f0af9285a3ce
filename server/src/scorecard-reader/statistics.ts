import { sumNumbers } from '@golf/core';

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns 0 when `values` is empty. */
export function getMean(values: readonly number[]): number {
  return sumNumbers(values) / Math.max(1, values.length);
}

/** Returns 0 when `values` is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

export function countItems<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): number {
  return items.filter(predicate).length;
}

/** Scales `weights` to a sum of 1. */
export function normalizeWeights(weights: readonly number[]): number[] {
  const total = sumNumbers(weights);
  return weights.map((weight) => weight / total);
}

/** Returns the first item with the highest score, or undefined when `items` is empty. */
export function findBest<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** Returns the multiples of `step` from `-radius` to `radius`, nearest to zero first. */
export function createOffsets(radius: number, step = 1): number[] {
  const offsets = [0];
  for (let index = 1; index * step <= radius; index++) offsets.push(-index * step, index * step);
  return offsets;
}

/** Interpolates `values` linearly at the fractional `index`, and extrapolates past both ends. */
export function interpolateValues(values: ArrayLike<number>, index: number): number {
  const lowerIndex = clampNumber(Math.floor(index), 0, values.length - 2);
  const lower = values[lowerIndex] ?? 0;
  return lower + ((values[lowerIndex + 1] ?? lower) - lower) * (index - lowerIndex);
}

/** Returns the least-squares line through `samples`, which are `[x, y]` pairs. */
export function fitLine(samples: readonly (readonly [number, number])[]): (x: number) => number {
  const meanX = getMean(samples.map(([x]) => x));
  const meanY = getMean(samples.map(([, y]) => y));
  const variance = getMean(samples.map(([x]) => (x - meanX) ** 2));
  const slope = variance === 0 ? 0 : getMean(samples.map(([x, y]) => (x - meanX) * (y - meanY))) / variance;
  return (x) => meanY + slope * (x - meanX);
}
