import type { PublicRound, WolfPick } from '../rounds/round';
import type { MatchResult } from './result';
import { isPlayingHole } from './scored-ball';
import { findWolfPick } from './wolf';

/** The choice that one wolf has on one hole. */
export interface WolfTurn {
  matchId: string;
  hole: number;
  wolfId: string;
  /** The players who can be picked, in tee order. */
  partnerIds: string[];
  /** Null until the wolf has chosen. */
  pick: WolfPick | null;
}

/** Lists a turn for each wolf match in `matchResults` whose wolf on `hole` is known. */
export function listWolfTurns(round: PublicRound, matchResults: readonly MatchResult[], hole: number): WolfTurn[] {
  const holeIndex = round.holes.indexOf(hole);
  return matchResults.flatMap((result) => {
    if (result.kind !== 'wolf') return [];
    const wolfId = result.wolfIds[holeIndex];
    if (!wolfId) return [];
    const partnerIds = result.balls
      .filter((ball) => ball.id !== wolfId && isPlayingHole(ball, holeIndex))
      .map((ball) => ball.id);
    return {
      matchId: result.match.id,
      hole,
      wolfId,
      partnerIds,
      pick: findWolfPick(round, result.match, hole, wolfId) ?? null,
    };
  });
}
