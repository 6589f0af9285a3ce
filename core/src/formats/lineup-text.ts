import { formatCount, joinNames } from '../format-text';
import { getBallName } from '../rounds/ball';
import type { Match } from '../rounds/match';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import type { MatchResult } from './result';

/** Returns "A & B v C & D", or the list of players in a game without sides. */
export function describeLineup(round: PublicRound, match: Match): string {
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
  return descriptions.join(' · ') || 'No strokes';
}
