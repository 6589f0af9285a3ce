import { getItem } from '../collections';
import { formatCount, joinNames } from '../format-text';
import { getBallName } from '../rounds/ball';
import { getMatchPlayerIds, type Match, type Side } from '../rounds/match';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import type { MatchResult } from './result';

const MAX_LISTED_NAMES = 8;

export function getSideName(round: PublicRound, sides: readonly string[][], side: Side): string {
  return joinNames(getPlayerNames(round, getItem(sides, side === 'A' ? 0 : 1)));
}

/** Returns "A & B v C & D", or the list of players in a game without sides. A large field is counted. */
export function describeLineup(round: PublicRound, match: Match): string {
  const playerCount = getMatchPlayerIds(match).length;
  if (playerCount > MAX_LISTED_NAMES)
    return `${playerCount} players${'sides' in match ? ` in ${match.sides.length} teams` : ''}`;
  if (!('sides' in match)) return joinNames(getPlayerNames(round, match.playerIds));
  return match.sides.map((side) => joinNames(getPlayerNames(round, side))).join(' v ');
}

/** Returns "Sam gets 8 strokes · Kit gives back 1 stroke", or "No strokes". */
export function describeStrokes(round: PublicRound, result: MatchResult): string {
  const descriptions = result.balls
    .filter((ball) => ball.strokeCount !== 0)
    .map((ball) => {
      const suffix = ball.playerIds.length === 1 ? 's' : '';
      const verb = ball.strokeCount > 0 ? `get${suffix}` : `give${suffix} back`;
      return `${getBallName(round, ball)} ${verb} ${formatCount(Math.abs(ball.strokeCount), 'stroke')}`;
    });
  if (descriptions.length > MAX_LISTED_NAMES)
    return `Up to ${formatCount(Math.max(...result.balls.map((ball) => ball.strokeCount)), 'stroke')}`;
  return descriptions.join(' · ') || 'No strokes';
}
