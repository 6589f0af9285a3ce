import { getItem } from '../collections';
import { formatCount } from '../format-text';
import type { IndividualMatch } from '../rounds/match';
import type { PublicRound } from '../rounds/round';
import { formatRankingHeadline, getLeaderIds, NO_RESULT, NOT_STARTED, rankBallTotals } from './ranking';
import type { SkinsHole, SkinsResult } from './result';
import { countEnteredHoles, getBestNetScore, type ScoredBall } from './scored-ball';
import { settlePairwise } from './settlement';

/** Excludes withdrawn players who have no entry on the hole. */
function listLowestBalls(balls: readonly ScoredBall[], holeIndex: number): ScoredBall[] {
  const bestNetScore = getBestNetScore(balls, holeIndex);
  return balls.filter((ball) => ball.netScores[holeIndex] === bestNetScore && ball.grossScores[holeIndex] !== null);
}

export function scoreSkins(round: PublicRound, match: IndividualMatch, balls: ScoredBall[]): SkinsResult {
  const holesCounted = countEnteredHoles(balls, round.holes.length);
  const holes: SkinsHole[] = [];
  let carriedSkinCount = 0;
  for (let holeIndex = 0; holeIndex < holesCounted; holeIndex++) {
    const lowestBalls = listLowestBalls(balls, holeIndex);
    const winnerId = lowestBalls.length === 1 ? getItem(lowestBalls, 0).id : null;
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
    matchId: match.id,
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
