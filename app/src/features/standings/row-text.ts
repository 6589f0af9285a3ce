import { formatCount, formatEventPoints } from '@golf/core';
import type { Leaderboard, ScoringMode, StandingsRow, Tally } from '@golf/core';

export function describeTally({ wins, losses, halves }: Tally): string {
  return `${wins} won · ${losses} lost${halves > 0 ? ` · ${halves}\u00a0halved` : ''}`;
}

export function describeRow(row: StandingsRow, scoringMode: ScoringMode): string {
  if (scoringMode !== 'pointsRace') return describeTally(row);
  const rounds = formatCount(row.roundCount, 'round');
  return row.bonus === 0 ? rounds : `${rounds} · ${formatEventPoints(row.bonus)}\u00a0bonus`;
}

/** Returns "3", "T3" for a shared rank, or a dash before any of `rows` has a result. */
export function formatRank(row: StandingsRow, rows: readonly StandingsRow[]): string {
  if (rows.every(({ roundCount }) => roundCount === 0)) return '–';
  return rows.some((other) => other !== row && other.rank === row.rank) ? `T${row.rank}` : String(row.rank);
}

export function getMemberTableTitle({ scoringMode, bestN }: Leaderboard): string {
  if (scoringMode !== 'pointsRace') return 'Players';
  return bestN === null ? 'Points Race' : `Points Race · Best ${bestN}`;
}
