/** Returns `value`, or throws when an invariant that guarantees its presence is broken. */
export function requireDefined<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null) throw new Error(`Expected ${description} to be defined`);
  return value;
}

/** Returns `items[index]`, or throws when `index` is out of range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`Index ${index} is out of range for length ${items.length}`);
  return item;
}

export function sumNumbers(numbers: readonly number[]): number {
  let sum = 0;
  for (const number of numbers) sum += number;
  return sum;
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number): number[] {
  const range: number[] = [];
  for (let value = first; value <= last; value++) range.push(value);
  return range;
}

export function hasDuplicates(items: readonly unknown[]): boolean {
  return new Set(items).size !== items.length;
}

/** Splits `items` in order into `partCount` lists whose lengths differ by at most one, longest first. */
export function splitEvenly<Item>(items: readonly Item[], partCount: number): Item[][] {
  const remainingItems = [...items];
  return createRange(0, partCount - 1).map((index) =>
    remainingItems.splice(0, Math.ceil(remainingItems.length / (partCount - index))),
  );
}
