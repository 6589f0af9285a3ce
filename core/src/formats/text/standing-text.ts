import { formatCount, formatDecimal, formatToPar } from '../../format-text';
import { isRankedMatch, type Match } from '../../rounds/match';
import type { PublicRound } from '../../rounds/round';
import { formatRankingHeadline, getLeaderIds, rankRows } from '../ranking';
import type { RoundResult, Standing } from '../result';

/** Sums of thirds differ in their last bits, which must not break a tie. */
const POINTS_PRECISION = 1e6;

export function isScoredToPar(match: Match): boolean {
  return isRankedMatch(match) && match.format !== 'stableford';
}

/** Formats a standing's total without a unit: "3", "1.5" or "+2". */
export function formatStandingTotal(match: Match, total: number): string {
  return isScoredToPar(match) ? formatToPar(total) : formatDecimal(total);
}

/** Ranks the players who are in a match by their net points across all matches. */
export function rankRoundPoints(result: RoundResult): Standing[] {
  const rows = Object.entries(result.points)
    .filter(([playerId]) => result.matches.some((matchResult) => playerId in matchResult.points))
    .map(([playerId, points]) => ({
      playerIds: [playerId],
      total: Math.round(points * POINTS_PRECISION) / POINTS_PRECISION,
    }));
  return rankRows(rows, (left, right) => right.total - left.total);
}

/** False for a live round, and for a round whose only match already names the winner. */
export function hasOverallWinner(result: RoundResult): boolean {
  return result.status === 'final' && result.matches.length > 1;
}

/** Returns "Alex wins with +7 points", across all matches. */
export function describeRoundWinner(round: PublicRound, result: RoundResult): string {
  const standings = rankRoundPoints(result);
  const [leader] = standings;
  if (!leader || getLeaderIds(standings).length === 0) return 'All level on points';
  return formatRankingHeadline(
    round,
    standings,
    result.status === 'final',
    `with +${formatCount(leader.total, 'point')}`,
  );
}
