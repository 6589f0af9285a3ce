import { getItem } from '@golf/core';

/** Seeded random numbers (mulberry32). */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  getNumber(minimum = 0, maximum = 1) {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  getOffset(radius: number) {
    return this.getNumber(-radius, radius);
  }

  getInteger(minimum: number, maximum: number) {
    return Math.floor(this.getNumber(minimum, maximum + 1));
  }

  getBoolean(probability = 0.5) {
    return this.getNumber() < probability;
  }

  pickItem<const Item>(items: readonly Item[]) {
    return getItem(items, this.getInteger(0, items.length - 1));
  }

  shuffleItems<Item>(items: readonly Item[]) {
    const keyed = items.map((item) => ({ item, key: this.getNumber() }));
    return keyed.sort((first, second) => first.key - second.key).map(({ item }) => item);
  }
}
