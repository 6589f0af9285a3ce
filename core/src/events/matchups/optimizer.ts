import { getItem } from '../../collections';
import { REPEAT_COST, swapOccupants, type Slot } from './slots';

const SWAPS_PER_SLOT = 500;
const MAX_SWAP_COUNT = 30_000;
const START_TEMPERATURE = REPEAT_COST / 2;
const END_TEMPERATURE = 1;

/** The Lehmer generator. Returns a function that yields numbers in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/**
 * Lowers the cost by simulated annealing, swapping occupants within each of `pools`. The number of
 * swaps is fixed, so the result depends only on `pools` and `seed`.
 */
export function optimizeSlots(pools: Slot[][], seed: number): void {
  const getRandom = createRandom(seed);
  const movablePools = pools.filter((pool) => pool.length > 1);
  const swapCount = Math.min(MAX_SWAP_COUNT, SWAPS_PER_SLOT * movablePools.flat().length);
  const coolingFactor = (END_TEMPERATURE / START_TEMPERATURE) ** (1 / swapCount);
  let temperature = START_TEMPERATURE;
  for (let swapIndex = 0; swapIndex < swapCount; swapIndex++) {
    const pool = getItem(movablePools, Math.floor(getRandom() * movablePools.length));
    const firstIndex = Math.floor(getRandom() * pool.length);
    const first = getItem(pool, firstIndex);
    const second = getItem(pool, (firstIndex + 1 + Math.floor(getRandom() * (pool.length - 1))) % pool.length);
    const costChange = swapOccupants(first, second);
    if (costChange > 0 && getRandom() > Math.exp(-costChange / temperature)) swapOccupants(first, second);
    temperature *= coolingFactor;
  }
}
