import { joinNames } from '../format-text';
import { getPlayer, getPlayerNames, type PublicRound } from '../rounds/round';
import type { MatchResult } from './result';

const MAX_NAMED_PLAYERS = 3;

/** Names what blocks the count, as in "Waiting for Dan on 7". Null when no entry lies beyond the count. */
export function describeWaiting(round: PublicRound, result: MatchResult): string | null {
  if (result.isFinal || result.kind === 'ranked') return null;
  const holeIndex = result.holesCounted;
  const hasUncountedEntry = result.balls.some((ball) =>
    ball.grossScores.slice(holeIndex).some((gross) => gross !== null),
  );
  if (!hasUncountedEntry) return null;

  const hole = round.holes[holeIndex];
  const missingIds = result.balls
    .filter((ball) => !ball.isWithdrawn && ball.grossScores[holeIndex] === null)
    .flatMap((ball) => ball.playerIds);
  if (missingIds.length > MAX_NAMED_PLAYERS) return `Waiting for ${missingIds.length} players on ${hole}`;
  if (missingIds.length > 0) return `Waiting for ${joinNames(getPlayerNames(round, missingIds))} on ${hole}`;
  const wolfId = result.kind === 'wolf' ? result.wolfIds[holeIndex] : null;
  return wolfId ? `Waiting for ${getPlayer(round, wolfId).name}’s pick on ${hole}` : null;
}
