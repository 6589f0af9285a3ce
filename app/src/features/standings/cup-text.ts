import { formatEventPoints, type Cup, type CupTeam } from '@golf/core';

/** Rounding never shows an open cup as 0% or 100%. */
export function formatChance(chance: number): string {
  if (chance > 0.99) return 'Over 99%';
  return chance > 0 && chance < 0.01 ? 'Under 1%' : `${Math.round(chance * 100)}%`;
}

export function isCupOpen(cup: Cup): boolean {
  return cup.winnerId === null && cup.remainingContestCount > 0;
}

export function listForecasts(cup: Cup, { id, chance, projection }: CupTeam): string[] {
  return [
    ...(cup.winnerId === id ? ['Winners'] : []),
    ...(projection ? [`Projected ${formatEventPoints(projection.total)}`] : []),
    ...(isCupOpen(cup) && chance !== null ? [`${formatChance(chance)} to win`] : []),
  ];
}

/** Returns the caveat on a cup's chances, or null when none applies. */
export function findChanceNote(cup: Cup | null): string | null {
  if (!cup?.hasEvenChanceGames || !isCupOpen(cup) || cup.unplannedRoundCount > 0) return null;
  return 'Games other than match play count as an even chance until they end.';
}
