import type { Standings, StandingsEntry, StandingsRow } from '@golf/core';
import { createCsv, type CsvCell } from '../http/csv';

interface Layout {
  totalHeaders: string[];
  getTotalCells(row: StandingsRow): CsvCell[];
  getRoundHeaders(label: string): string[];
  getRoundCells(entry: StandingsEntry | undefined): CsvCell[];
}

const MATCH_POINTS_LAYOUT: Layout = {
  totalHeaders: ['Won', 'Lost', 'Halved'],
  getTotalCells: (row) => [row.wins, row.losses, row.halves],
  getRoundHeaders: (label) => [label],
  getRoundCells: (entry) => [entry?.points],
};

const POINTS_RACE_LAYOUT: Layout = {
  totalHeaders: ['Counted points', 'Bonuses'],
  getTotalCells: (row) => [row.points, row.bonus],
  getRoundHeaders: (label) => [label, `${label} bonus`, `${label} dropped`],
  getRoundCells: (entry) => [entry?.points, entry?.bonus, entry?.isDropped ? 'Yes' : undefined],
};

/** One line for each team and member, with a group of columns for each started round. */
export function createStandingsCsv({ leaderboard, entries }: Standings): string {
  const layout = leaderboard.scoringMode === 'pointsRace' ? POINTS_RACE_LAYOUT : MATCH_POINTS_LAYOUT;
  const startedRounds = [...leaderboard.rounds.entries()].filter(([, round]) => round.state !== 'upcoming');
  const createLine = (type: string, row: StandingsRow): CsvCell[] => [
    type,
    row.rank,
    row.name,
    row.total,
    row.roundCount,
    ...layout.getTotalCells(row),
    ...startedRounds.flatMap(([roundIndex]) =>
      layout.getRoundCells(entries[row.id]?.find((entry) => entry.roundIndex === roundIndex)),
    ),
  ];
  const roundHeaders = startedRounds.flatMap(([, round]) => layout.getRoundHeaders(round.label));
  return createCsv([
    ['Type', 'Rank', 'Name', 'Points', 'Rounds', ...layout.totalHeaders, ...roundHeaders],
    ...leaderboard.teamRows.map((row) => createLine('Team', row)),
    ...leaderboard.memberRows.map((row) => createLine('Player', row)),
  ]);
}
