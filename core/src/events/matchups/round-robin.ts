import { createRange, getItem, sumNumbers } from '../../collections';
import { getPairKey, type Pair } from './figures';

/** The circle method: every entrant meets every other once. With an odd number, each has one bye. */
function createRoundRobin(entrantIds: string[]): Pair<string>[][] {
  const weekCount = entrantIds.length % 2 === 0 ? entrantIds.length - 1 : entrantIds.length;
  const pivotId = entrantIds[weekCount];
  return createRange(0, weekCount - 1).map((weekIndex) => {
    const getEntrant = (offset: number): string => getItem(entrantIds, (weekIndex + offset + weekCount) % weekCount);
    const pairs = createRange(1, (weekCount - 1) / 2).map((offset): Pair<string> => [
      getEntrant(offset),
      getEntrant(-offset),
    ]);
    return pivotId === undefined ? pairs : [[getEntrant(0), pivotId], ...pairs];
  });
}

/** Schedules the weeks of a round robin between teams or members, continuing from the fixtures already set. */
export class RoundRobin {
  private readonly weeks: Pair<string>[][];
  private readonly fixtureCounts = new Map<string, number>();

  /** `seed` selects the first week. The weeks themselves depend only on `entrantIds`, so a season can be continued. */
  constructor(entrantIds: string[], seed: number) {
    const weeks = createRoundRobin(entrantIds);
    this.weeks = weeks.map((_week, index) => getItem(weeks, (index + seed) % weeks.length));
  }

  /** Records one week. Several matches between the same entrants are one fixture. */
  recordWeek(pairs: Pair<string>[]): void {
    for (const key of new Set(pairs.map(getPairKey)))
      this.fixtureCounts.set(key, (this.fixtureCounts.get(key) ?? 0) + 1);
  }

  /** Returns the week whose fixtures have been set least often. Entrants whose opponents are absent meet each other. */
  scheduleWeek(presentIds: string[]): Pair<string>[] {
    const repeatCounts = this.weeks.map((week) => sumNumbers(week.map((pair) => this.countFixtures(pair))));
    const week = this.weeks[repeatCounts.indexOf(Math.min(...repeatCounts))] ?? [];
    const pairs = week.filter((pair) => pair.every((id) => presentIds.includes(id)));

    let unpairedIds = presentIds.filter((id) => !pairs.some((pair) => pair.includes(id)));
    while (unpairedIds.length >= 2) {
      const firstId = getItem(unpairedIds, 0);
      const candidates = unpairedIds.slice(1).map((secondId): Pair<string> => [firstId, secondId]);
      const pair = getItem(
        candidates.sort((left, right) => this.countFixtures(left) - this.countFixtures(right)),
        0,
      );
      pairs.push(pair);
      unpairedIds = unpairedIds.filter((id) => !pair.includes(id));
    }
    this.recordWeek(pairs);
    return pairs;
  }

  private countFixtures(pair: Pair<string>): number {
    return this.fixtureCounts.get(getPairKey(pair)) ?? 0;
  }
}
