import { createMatch, FORMAT_IDS, type Format } from '../rounds/match';
import { findMatchError } from '../rounds/match-validation';
import type { RoundPlan } from './planned-round';
import type { ScoringMode } from './settings';

export function hasSides(format: Format): boolean {
  return 'sides' in createMatch('', format, []);
}

/** Lists the formats that earn points under `scoringMode`. */
export function listEventFormats(scoringMode: ScoringMode): Format[] {
  if (scoringMode === 'pointsRace') return ['stableford'];
  return scoringMode === 'teamMatch' ? FORMAT_IDS.filter(hasSides) : FORMAT_IDS;
}

export function hasVariableSideSize(format: Format): boolean {
  return format === 'scramble' || format === 'shamble';
}

export function getSideSize({ format, sideSize }: RoundPlan): number {
  if (format === 'singles') return 1;
  return hasVariableSideSize(format) ? sideSize : 2;
}

/** Returns `format`, or the nearest format that `sides` can play when numbers are odd, or null when there is none. */
export function findPlayableFormat(format: Format, sides: string[][]): Format | null {
  const playerIds = sides.flat();
  const isPlayable = (candidate: Format): boolean =>
    findMatchError(createMatch('', candidate, sides), playerIds) === null;
  if (hasSides(format) && format !== 'nassau' && isPlayable('singles')) return 'singles';
  const candidates: Format[] = [format, hasSides(format) ? 'bestBall' : 'skins'];
  return candidates.find(isPlayable) ?? null;
}
