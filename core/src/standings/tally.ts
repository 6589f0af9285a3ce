import { formatDecimal } from '../format-text';

/** What a team or member earned in one round, or over several. */
export interface Tally {
  /** Match points, or the Stableford total in a Points Race. */
  points: number;
  bonus: number;
  wins: number;
  halves: number;
  losses: number;
}

export interface RoundTally extends Tally {
  /** The rank in a Points Race round. */
  rank?: number;
}

/** By team id or member id. */
export type RoundTallies = Record<string, RoundTally>;

export function createEmptyTally(): Tally {
  return { points: 0, bonus: 0, wins: 0, halves: 0, losses: 0 };
}

/** Event points have two decimals at most; rounding a sum to them keeps ties exact. */
export function roundEventPoints(points: number): number {
  return Math.round(points * 100) / 100;
}

export function getTallyTotal({ points, bonus }: Tally): number {
  return roundEventPoints(points + bonus);
}

/** Formats a half as a fraction: 14½, ½, 3, 0.25. */
export function formatEventPoints(points: number): string {
  if (points % 1 !== 0.5) return formatDecimal(points);
  return points < 1 ? '½' : `${Math.floor(points)}½`;
}

/** Returns "half a point", "1 point" or "2½ points". */
export function describeEventPoints(points: number): string {
  if (points === 0.5) return 'half a point';
  return `${formatEventPoints(points)} ${points === 1 ? 'point' : 'points'}`;
}
