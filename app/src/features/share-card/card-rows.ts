import {
  formatDecimal,
  formatSigned,
  formatToPar,
  getItem,
  getPlayerNames,
  getSideBalls,
  joinNames,
  sumGrossScores,
} from '@golf/core';
import type { Side } from '@golf/core';
import type { MatchViewProps } from '../scoring/match-status';

export interface CardRow {
  key: string;
  name: string;
  /** Set in a match between two sides; otherwise `rank` is. */
  side: Side | null;
  rank: number | null;
  figure: string;
  points: string;
}

export interface CardTable {
  figureTitle: string;
  rows: CardRow[];
}

/** Lists the side's gross totals, with a dash for a ball that was not holed on every hole. */
function formatGrossTotals({ round, matchResult }: MatchViewProps, playerIds: string[]): string {
  return getSideBalls(matchResult.balls, playerIds)
    .map((ball) => sumGrossScores(round, ball, round.holes))
    .map(({ gross, holedCount }) => (holedCount === round.holes.length ? gross : '–'))
    .join(' / ');
}

export function createCardTable(view: MatchViewProps): CardTable {
  const { round, matchResult } = view;
  const { match } = matchResult;
  const describePlayers = (playerIds: string[]): Pick<CardRow, 'key' | 'name' | 'points'> => ({
    key: playerIds.join(),
    name: joinNames(getPlayerNames(round, playerIds)),
    points: formatSigned(matchResult.points[getItem(playerIds, 0)] ?? 0),
  });

  if (!('standings' in matchResult)) {
    const rows = matchResult.match.sides.map((playerIds, sideIndex): CardRow => ({
      ...describePlayers(playerIds),
      side: sideIndex === 0 ? 'A' : 'B',
      rank: null,
      figure: formatGrossTotals(view, playerIds),
    }));
    return { figureTitle: 'Gross', rows };
  }

  const isToPar = matchResult.kind === 'ranked' && match.format !== 'stableford';
  const rows = matchResult.standings.map(({ playerIds, rank, total }): CardRow => ({
    ...describePlayers(playerIds),
    side: null,
    rank,
    figure: isToPar ? formatToPar(total) : formatDecimal(total),
  }));
  return { figureTitle: matchResult.kind === 'skins' ? 'Skins' : 'Score', rows };
}
