import { getItem } from '../collections';
import { formatCount } from '../format-text';
import type { IndividualMatch } from '../rounds/match';
import type { PublicRound } from '../rounds/round';
import { formatRankingHeadline, getLeaderIds, NO_RESULT, NOT_STARTED, rankBallTotals } from './ranking';
import type { SkinsHole, SkinsResult } from './result';
import { countEnteredHoles, listLowestBalls, OUT_OF_HOLE, type ScoredBall } from './scored-ball';
import { settlePairwise } from './settlement';

function findSkinWinnerId(balls: readonly ScoredBall[], holeIndex: number): string | null {
  const lowestBalls = listLowestBalls(balls, holeIndex);
  const lowestBall = getItem(lowestBalls, 0);
  return lowestBalls.length === 1 && lowestBall.netScores[holeIndex] !== OUT_OF_HOLE ? lowestBall.id : null;
}

export function scoreSkins(round: PublicRound, match: IndividualMatch, balls: ScoredBall[]): SkinsResult {
  const holesCounted = countEnteredHoles(balls, round.holes.length);
  const holes: SkinsHole[] = [];
  let carriedSkinCount = 0;
  for (let holeIndex = 0; holeIndex < holesCounted; holeIndex++) {
    const winnerId = findSkinWinnerId(balls, holeIndex);
    holes.push({ winnerId, skinCount: carriedSkinCount + 1 });
    carriedSkinCount = winnerId === null ? carriedSkinCount + 1 : 0;
  }

  const isComplete = holesCounted === round.holes.length;
  const isCarrySplit = carriedSkinCount > 0 && (isComplete || round.ending === 'settle');
  const carrySharerIds = isCarrySplit ? listLowestBalls(balls, holesCounted - 1).map((ball) => ball.id) : [];
  const totals = balls.map((ball) => {
    const skinsWon = holes.reduce((total, hole) => (hole.winnerId === ball.id ? total + hole.skinCount : total), 0);
    return carrySharerIds.includes(ball.id) ? skinsWon + carriedSkinCount / carrySharerIds.length : skinsWon;
  });

  const standings = rankBallTotals(balls, totals);
  const leadingTotal = getItem(standings, 0).total;
  const isFinal = isComplete || round.ending !== null;
  const isVoid = isFinal && leadingTotal === 0;
  let headline: string;
  if (isVoid) headline = NO_RESULT;
  else if (holesCounted === 0) headline = NOT_STARTED;
  else if (leadingTotal === 0) headline = `No skins won thru ${holesCounted}`;
  else headline = formatRankingHeadline(round, standings, isFinal, `with ${formatCount(leadingTotal, 'skin')}`);

  return {
    kind: 'skins',
    match,
    balls,
    holesCounted,
    isFinal,
    isVoid,
    headline,
    leaderIds: getLeaderIds(standings),
    points: settlePairwise(standings, match.stake),
    holes,
    carriedSkinCount,
    carrySharerIds,
    standings,
  };
}
