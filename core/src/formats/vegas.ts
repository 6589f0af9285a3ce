import { getItem } from '../collections';
import { formatWinners, joinNames } from '../format-text';
import type { VegasMatch } from '../rounds/match';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import { getLeadingSide } from './match-play';
import { NO_RESULT, NOT_STARTED } from './ranking';
import type { VegasNumber, VegasResult } from './result';
import { countEnteredHoles, getSideBalls, NET_DOUBLE_BOGEY, OUT_OF_HOLE, type ScoredBall } from './scored-ball';
import { settleSides } from './settlement';

/** A pick-up counts as net double bogey or the worst net score holed by `allBalls`, whichever is worse. */
function getCountedScore(ball: ScoredBall, allBalls: readonly ScoredBall[], holeIndex: number): number {
  const netScore = getItem(ball.netScores, holeIndex);
  if (netScore !== OUT_OF_HOLE) return Math.max(1, netScore);
  const holedScores = allBalls
    .map((other) => getItem(other.netScores, holeIndex))
    .filter((score) => score !== OUT_OF_HOLE);
  return Math.max(getItem(ball.pars, holeIndex) + NET_DOUBLE_BOGEY, ...holedScores);
}

function hasGrossBirdie(ball: ScoredBall, holeIndex: number): boolean {
  const gross = ball.grossScores[holeIndex];
  return typeof gross === 'number' && gross < getItem(ball.pars, holeIndex);
}

function shouldFlipOpponents(
  match: VegasMatch,
  sideBalls: readonly ScoredBall[],
  netScores: number[],
  holeIndex: number,
): boolean {
  if (match.flip === 'tenPlus') return netScores.some((netScore) => netScore >= 10);
  return match.flip === 'birdie' && sideBalls.some((ball) => hasGrossBirdie(ball, holeIndex));
}

/** The lower score goes first, unless the number is flipped or only the higher score has two digits. */
function joinScores(netScores: number[], isFlipped: boolean): VegasNumber {
  const lower = Math.min(...netScores);
  const higher = Math.max(...netScores);
  const isHigherFirst = isFlipped || (higher >= 10 && lower < 10);
  return { netScores, isFlipped, value: Number(isHigherFirst ? `${higher}${lower}` : `${lower}${higher}`) };
}

function formatVegasHeadline(leaderNames: string[], margin: number, holesCounted: number, isFinal: boolean): string {
  if (holesCounted === 0) return isFinal ? NO_RESULT : NOT_STARTED;
  if (margin === 0) return isFinal ? 'Halved' : `All square thru ${holesCounted}`;
  if (isFinal) return `${formatWinners(leaderNames)} by ${Math.abs(margin)}`;
  return `${joinNames(leaderNames)} lead by ${Math.abs(margin)} thru ${holesCounted}`;
}

export function scoreVegas(round: PublicRound, match: VegasMatch, balls: ScoredBall[]): VegasResult {
  const holesCounted = countEnteredHoles(balls, round.holes.length);
  const firstSideBalls = getSideBalls(balls, getItem(match.sides, 0));
  const secondSideBalls = getSideBalls(balls, getItem(match.sides, 1));
  const holes: [VegasNumber, VegasNumber][] = [];
  for (let holeIndex = 0; holeIndex < holesCounted; holeIndex++) {
    const firstScores = firstSideBalls.map((ball) => getCountedScore(ball, balls, holeIndex));
    const secondScores = secondSideBalls.map((ball) => getCountedScore(ball, balls, holeIndex));
    holes.push([
      joinScores(firstScores, shouldFlipOpponents(match, secondSideBalls, secondScores, holeIndex)),
      joinScores(secondScores, shouldFlipOpponents(match, firstSideBalls, firstScores, holeIndex)),
    ]);
  }

  const margin = holes.reduce((total, [first, second]) => total + second.value - first.value, 0);
  const leaderIds = getLeadingSide(match.sides, margin);
  const isFinal = holesCounted === round.holes.length || round.ending !== null;
  return {
    kind: 'vegas',
    match,
    balls,
    holesCounted,
    isFinal,
    isVoid: isFinal && holesCounted === 0,
    headline: formatVegasHeadline(getPlayerNames(round, leaderIds), margin, holesCounted, isFinal),
    leaderIds,
    points: settleSides(match.sides, margin, match.stake),
    holes,
    margin,
  };
}
