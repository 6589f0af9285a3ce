import type { MatchResult } from '../formats/result';

/** What a match's margin is measured in. */
export type Scoring = 'matchPlay' | 'skins' | 'wolf' | 'vegas' | 'stableford' | 'strokes';

/** `routMargin` is a one-sided margin over 18 holes. It makes margins comparable between formats. */
export const MARGIN_SCALES: Record<Scoring, { unit: string; routMargin: number }> = {
  matchPlay: { unit: 'hole', routMargin: 5 },
  skins: { unit: 'skin', routMargin: 7 },
  wolf: { unit: 'point', routMargin: 6 },
  vegas: { unit: 'point', routMargin: 70 },
  stableford: { unit: 'point', routMargin: 8 },
  strokes: { unit: 'stroke', routMargin: 8 },
};

export function getScoring(result: MatchResult): Scoring {
  if (result.kind !== 'ranked') return result.kind;
  return result.match.format === 'stableford' ? 'stableford' : 'strokes';
}
