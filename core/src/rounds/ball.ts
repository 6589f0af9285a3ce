import { getItem } from '../collections';
import { joinNames } from '../format-text';
import { getMatchPlayerIds, isOneBallFormat, type Match } from './match';
import { getPlayerNames, type Gross, type PublicRound } from './round';

/** One row of the card: a player's own ball, or the shared ball of an alternate-shot or scramble side. */
export interface Ball {
  id: string;
  playerIds: string[];
}

/** An own ball has its player's id. A shared ball joins its players' sorted ids with "+". */
export function createBall(playerIds: string[]): Ball {
  return { id: playerIds.length === 1 ? getItem(playerIds, 0) : [...playerIds].sort().join('+'), playerIds };
}

export function listMatchBalls(match: Match): Ball[] {
  if ('sides' in match && isOneBallFormat(match.format)) return match.sides.map(createBall);
  return getMatchPlayerIds(match).map((playerId) => createBall([playerId]));
}

/** Lists the balls that take scores, in player order. A player in no match plays their own ball. */
export function listRoundBalls(round: PublicRound): Ball[] {
  const ballsByPlayerId = new Map<string, Ball[]>(round.players.map((player) => [player.id, []]));
  for (const match of round.matches) {
    for (const ball of listMatchBalls(match)) {
      for (const playerId of ball.playerIds) ballsByPlayerId.get(playerId)?.push(ball);
    }
  }
  const ballsById = new Map<string, Ball>();
  for (const [playerId, balls] of ballsByPlayerId) {
    if (balls.length === 0) ballsById.set(playerId, createBall([playerId]));
    for (const ball of balls) ballsById.set(ball.id, ball);
  }
  return [...ballsById.values()];
}

export function getBallName(round: PublicRound, ball: Ball): string {
  return joinNames(getPlayerNames(round, ball.playerIds));
}

/** Returns the ball's entries in playing order. */
export function getGrossScores(round: PublicRound, ballId: string): Gross[] {
  const cells = round.scores[ballId];
  return round.holes.map((hole) => cells?.[hole]?.gross ?? null);
}
