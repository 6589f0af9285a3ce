import { getItem } from '../collections';
import { formatCount } from '../format-text';
import type { WolfMatch } from '../rounds/match';
import type { PublicRound, WolfPick } from '../rounds/round';
import { formatRankingHeadline, getLeaderIds, NO_RESULT, NOT_STARTED, rankBallTotals } from './ranking';
import type { WolfHole, WolfResult } from './result';
import { countEnteredHoles, getBestNetScore, isPlayingHole, type ScoredBall } from './scored-ball';
import { settlePairwise } from './settlement';

export const LONE_WOLF_POINTS = 2;

function scoreWolfHole(balls: readonly ScoredBall[], holeIndex: number, { wolfId, partnerId }: WolfPick): WolfHole {
  const wolfSide = balls.filter((ball) => ball.id === wolfId || ball.id === partnerId);
  const opponents = balls.filter((ball) => !wolfSide.includes(ball));
  const wolfMargin = getBestNetScore(opponents, holeIndex) - getBestNetScore(wolfSide, holeIndex);
  if (wolfMargin === 0) return { wolfId, partnerId, winnerIds: [], pointsPerWinner: 0 };
  const winnerIds = (wolfMargin > 0 ? wolfSide : opponents)
    .filter((ball) => isPlayingHole(ball, holeIndex))
    .map((ball) => ball.id);
  return { wolfId, partnerId, winnerIds, pointsPerWinner: wolfMargin > 0 && partnerId === null ? LONE_WOLF_POINTS : 1 };
}

function sumWolfPoints(playerIds: readonly string[], holes: readonly WolfHole[]): number[] {
  return playerIds.map((playerId) =>
    holes.reduce((total, hole) => (hole.winnerIds.includes(playerId) ? total + hole.pointsPerWinner : total), 0),
  );
}

/** A withdrawn player's turn passes to the next in the tee order. A tie for last place goes to the earliest in it. */
function findWolfId(
  match: WolfMatch,
  balls: readonly ScoredBall[],
  holeIndex: number,
  holeCount: number,
  countedHoles: readonly WolfHole[],
): string | null {
  const isLastPlaceHole = match.isLastPlaceWolf && holeIndex >= holeCount - (holeCount % balls.length);
  const firstIndex = isLastPlaceHole ? 0 : holeIndex % balls.length;
  const candidateIds = [...balls.slice(firstIndex), ...balls.slice(0, firstIndex)]
    .filter((ball) => isPlayingHole(ball, holeIndex))
    .map((ball) => ball.id);
  if (!isLastPlaceHole) return candidateIds[0] ?? null;
  if (countedHoles.length < holeIndex) return null;
  const totals = sumWolfPoints(candidateIds, countedHoles);
  return candidateIds[totals.indexOf(Math.min(...totals))] ?? null;
}

/** Ignores a stored pick that a correction or a line-up change has invalidated. */
export function findWolfPick(
  round: PublicRound,
  match: WolfMatch,
  hole: number,
  wolfId: string | null,
): WolfPick | undefined {
  return round.wolfPicks.find(
    (pick) =>
      pick.hole === hole &&
      pick.matchId === match.id &&
      pick.wolfId === wolfId &&
      (pick.partnerId === null || match.playerIds.includes(pick.partnerId)),
  );
}

export function scoreWolf(round: PublicRound, match: WolfMatch, balls: ScoredBall[]): WolfResult {
  const holeCount = round.holes.length;
  const enteredCount = countEnteredHoles(balls, holeCount);
  const holes: WolfHole[] = [];
  const wolfIds: (string | null)[] = [];
  for (let holeIndex = 0; holeIndex < holeCount; holeIndex++) {
    const wolfId = findWolfId(match, balls, holeIndex, holeCount, holes);
    wolfIds.push(wolfId);
    if (holeIndex >= enteredCount || holes.length < holeIndex) continue;
    const pick = findWolfPick(round, match, getItem(round.holes, holeIndex), wolfId);
    if (pick) holes.push(scoreWolfHole(balls, holeIndex, pick));
  }

  const standings = rankBallTotals(balls, sumWolfPoints(match.playerIds, holes));
  const isFinal = holes.length === holeCount || round.ending !== null;
  const isVoid = isFinal && holes.length === 0;
  const emptyHeadline = isVoid ? NO_RESULT : NOT_STARTED;
  const totalText = `with ${formatCount(getItem(standings, 0).total, 'point')}`;

  return {
    kind: 'wolf',
    match,
    balls,
    holesCounted: holes.length,
    isFinal,
    isVoid,
    headline: holes.length === 0 ? emptyHeadline : formatRankingHeadline(round, standings, isFinal, totalText),
    leaderIds: getLeaderIds(standings),
    points: settlePairwise(standings, match.stake),
    holes,
    wolfIds,
    standings,
  };
}
