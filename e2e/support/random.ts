import { createHash } from 'node:crypto';

/** A seeded generator: the same seed gives the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;
  const nextFraction = () => createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const nextInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
    /** `weightedItems` is a list of `[weight, item]`. */
    pickWeighted(weightedItems) {
      let remainder = nextFraction() * weightedItems.reduce((total, [weight]) => total + weight, 0);
      return weightedItems.find(([weight]) => (remainder -= weight) < 0)[1];
    },
  };
}
