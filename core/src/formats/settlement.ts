import { getItem, sumNumbers } from '../collections';
import type { Points, Standing } from './result';

/** Each unit won by the first side is worth `stake` to every player of the larger side. */
export function settleSides(sides: readonly string[][], unitsWon: number, stake: number): Points {
  const firstSide = getItem(sides, 0);
  const secondSide = getItem(sides, 1);
  // Adding 0 normalizes −0.
  const total = unitsWon * stake * Math.max(firstSide.length, secondSide.length) + 0;
  const points: Points = {};
  for (const playerId of firstSide) points[playerId] = total / firstSide.length;
  for (const playerId of secondSide) points[playerId] = (0 - total) / secondSide.length;
  return points;
}

/** Every pair of players settles the difference of their totals. */
export function settlePairwise(standings: readonly Standing[], stake: number): Points {
  const sumOfTotals = sumNumbers(standings.map((standing) => standing.total));
  const points: Points = {};
  for (const { playerIds, total } of standings) {
    points[getItem(playerIds, 0)] = (total * standings.length - sumOfTotals) * stake + 0;
  }
  return points;
}

/** Everyone outside `winnerIds` pays `stake`, and the winners share it. Nobody pays without a winner. */
export function settlePot(playerIds: readonly string[], winnerIds: readonly string[], stake: number): Points {
  const payment = winnerIds.length === 0 ? 0 : stake;
  const points: Points = {};
  for (const playerId of playerIds) points[playerId] = 0 - payment;
  for (const winnerId of winnerIds)
    points[winnerId] = ((playerIds.length - winnerIds.length) * payment) / winnerIds.length;
  return points;
}
