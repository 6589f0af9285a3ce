import { getItem } from '../collections';
import { formatWinners, joinNames } from '../format-text';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import type { Standing } from './result';
import type { ScoredBall } from './scored-ball';

export const NOT_STARTED = 'Not started';
export const NO_RESULT = 'No result';
const MAX_NAMED_LEADERS = 3;

/** Sorts `rows` best first by `compareRows` and adds ranks. Ties share a rank: 1, 2, 2, 4. */
export function rankRows<Row extends object>(
  rows: readonly Row[],
  compareRows: (left: Row, right: Row) => number,
): (Row & { rank: number })[] {
  const sortedRows = [...rows].sort(compareRows);
  let rank = 1;
  return sortedRows.map((row, index) => {
    if (index > 0 && compareRows(getItem(sortedRows, index - 1), row) !== 0) rank = index + 1;
    return { rank, ...row };
  });
}

/** Like `rankRows`, except that all withdrawn rows share the last rank. */
export function rankWithdrawnLast<Row extends { isWithdrawn: boolean }>(
  rows: readonly Row[],
  compareRows: (left: Row, right: Row) => number,
): (Row & { rank: number })[] {
  return rankRows(rows, (left, right) =>
    left.isWithdrawn || right.isWithdrawn
      ? Number(left.isWithdrawn) - Number(right.isWithdrawn)
      : compareRows(left, right),
  );
}

/** Ranks own balls by `totals`, highest first. `totals` is parallel to `balls`. */
export function rankBallTotals(balls: readonly ScoredBall[], totals: readonly number[]): Standing[] {
  const rows = balls.map((ball, index) => ({ playerIds: ball.playerIds, total: getItem(totals, index) }));
  return rankRows(rows, (left, right) => right.total - left.total);
}

/** Returns the players ranked first, or no players when all are level. */
export function getLeaderIds(standings: readonly Standing[]): string[] {
  const leaders = standings.filter((standing) => standing.rank === 1);
  return leaders.length === standings.length ? [] : leaders.flatMap((standing) => standing.playerIds);
}

/** Builds the headline of a ranked game. `totalText` describes the leading total, as in "with 3 skins". */
export function formatRankingHeadline(
  round: PublicRound,
  standings: readonly Standing[],
  isFinal: boolean,
  totalText: string,
): string {
  const leaders = standings.filter((standing) => standing.rank === 1);
  if (leaders.length === standings.length) return `${isFinal ? 'All tied' : 'All level'} ${totalText}`;
  const names = getPlayerNames(round, getLeaderIds(standings));
  if (leaders.length > 1) {
    const isTeamRanking = names.length > leaders.length;
    const canNameLeaders = !isTeamRanking && names.length <= MAX_NAMED_LEADERS;
    const subject = canNameLeaders ? joinNames(names) : `${leaders.length} ${isTeamRanking ? 'teams' : 'players'}`;
    return `${subject} ${isFinal ? 'tie' : 'lead'} ${totalText}`;
  }
  if (isFinal) return `${formatWinners(names)} ${totalText}`;
  return `${joinNames(names)} ${names.length === 1 ? 'leads' : 'lead'} ${totalText}`;
}
