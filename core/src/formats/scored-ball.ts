import { getItem } from '../collections';
import { getBallHandicaps, type BallHandicap } from '../handicaps/match-handicaps';
import { allocateStrokes } from '../handicaps/stroke-allocation';
import { getGrossScores, listMatchBalls, type Ball } from '../rounds/ball';
import type { Match } from '../rounds/match';
import { getPlayerCard, type PlayerCard } from '../rounds/player-card';
import { PICKED_UP, type Gross, type PublicRound } from '../rounds/round';

/** The net score of a ball with no holed score. It is higher than any real net score. */
export const OUT_OF_HOLE = 99;
/** Net strokes over par: the value of a pick-up wherever a hole needs a number. */
export const NET_DOUBLE_BOGEY = 2;

/** A ball within one match. Every array is in playing order. */
export interface ScoredBall extends Ball, BallHandicap {
  isWithdrawn: boolean;
  pars: number[];
  strokes: number[];
  grossScores: Gross[];
  /** `OUT_OF_HOLE` where the cell is empty or picked up. */
  netScores: number[];
}

export function createScoredBalls(round: PublicRound, match: Match, cards: Map<string, PlayerCard>): ScoredBall[] {
  const balls = listMatchBalls(match);
  const cardsByBall = balls.map((ball) => ball.playerIds.map((playerId) => getPlayerCard(cards, playerId)));
  const handicaps = getBallHandicaps(match, cardsByBall);

  return balls.map((ball, ballIndex) => {
    const ballCards = getItem(cardsByBall, ballIndex);
    const { pars, holeRanks, grossScores: ownScores } = getItem(ballCards, 0);
    const { playingHandicap, unroundedPlayingHandicap, parAdjustment, strokeCount } = getItem(handicaps, ballIndex);
    const strokes = allocateStrokes(strokeCount, holeRanks);
    const grossScores = ballCards.length === 1 ? ownScores : getGrossScores(round, ball.id);
    const netScores = grossScores.map((gross, holeIndex) =>
      gross === null || gross === PICKED_UP ? OUT_OF_HOLE : gross - getItem(strokes, holeIndex),
    );
    const isWithdrawn = ballCards.every((card) => card.player.isWithdrawn);
    return {
      id: ball.id,
      playerIds: ball.playerIds,
      playingHandicap,
      unroundedPlayingHandicap,
      parAdjustment,
      strokeCount,
      isWithdrawn,
      pars,
      strokes,
      grossScores,
      netScores,
    };
  });
}

/** True when the hole has an entry for at least one ball and for every ball that is not withdrawn. */
export function isHoleEntered(balls: readonly ScoredBall[], holeIndex: number): boolean {
  let hasEntry = false;
  for (const ball of balls) {
    if (ball.grossScores[holeIndex] !== null) hasEntry = true;
    else if (!ball.isWithdrawn) return false;
  }
  return hasEntry;
}

/** Returns the length of the unbroken run of entered holes from the first hole played. */
export function countEnteredHoles(balls: readonly ScoredBall[], holeCount: number): number {
  let enteredCount = 0;
  while (enteredCount < holeCount && isHoleEntered(balls, enteredCount)) enteredCount++;
  return enteredCount;
}

/** False for a withdrawn ball without an entry on the hole. */
export function isPlayingHole(ball: ScoredBall, holeIndex: number): boolean {
  return !ball.isWithdrawn || ball.grossScores[holeIndex] !== null;
}

export function getBestNetScore(balls: readonly ScoredBall[], holeIndex: number): number {
  let bestNetScore = OUT_OF_HOLE;
  for (const ball of balls) bestNetScore = Math.min(bestNetScore, ball.netScores[holeIndex] ?? OUT_OF_HOLE);
  return bestNetScore;
}

/** Lists the balls that share the best net score. Balls that picked up tie when no ball holed out. */
export function listLowestBalls(balls: readonly ScoredBall[], holeIndex: number): ScoredBall[] {
  const bestNetScore = getBestNetScore(balls, holeIndex);
  return balls.filter((ball) => ball.netScores[holeIndex] === bestNetScore && ball.grossScores[holeIndex] !== null);
}

export function getSideBalls(balls: readonly ScoredBall[], sidePlayerIds: readonly string[]): ScoredBall[] {
  return balls.filter((ball) => sidePlayerIds.includes(getItem(ball.playerIds, 0)));
}
