import type { Side, WinRecord } from '@golf/core';
import type { ColorName } from '../../ui/theme';

export function nameOutcome(outcome: number): string {
  if (outcome === 0) return 'Halved';
  return outcome > 0 ? 'Won' : 'Lost';
}

/** A win takes the colour of `ownSide`, and a loss that of the other side. */
export function getOutcomeFill(outcome: number, ownSide: Side = 'A'): ColorName {
  if (outcome === 0) return 'level';
  const otherSide = ownSide === 'A' ? 'B' : 'A';
  return `side${outcome > 0 ? ownSide : otherSide}`;
}

export function countMatches({ won, lost, halved }: WinRecord): number {
  return won + lost + halved;
}

export function describeRecord({ won, lost, halved }: WinRecord): string {
  return `won ${won}, lost ${lost}, halved ${halved}`;
}

export function describeStreak(streak: number, opponentName: string): string {
  if (streak === 0) return 'The last one was halved';
  return `${streak > 0 ? 'You' : opponentName} won the last ${Math.abs(streak) === 1 ? 'one' : Math.abs(streak)}`;
}
