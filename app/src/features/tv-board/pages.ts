import type { EventMatch, FeaturedRound, Leaderboard, StandingsRow } from '@golf/core';
import { findChanceNote } from '../standings/cup-text';
import { getMemberTableTitle } from '../standings/row-text';

export type BoardPage =
  | { type: 'matches'; title: string; round: FeaturedRound; matches: EventMatch[] }
  | { type: 'table'; title: string; allRows: StandingsRow[]; columns: StandingsRow[][] };

const MAX_COLUMN_COUNT = 2;

/** The cup's race takes the place of two lines on every page. */
function getLinesPerPage({ cup }: Leaderboard): number {
  return cup ? 6 : 8;
}

/** Splits `items` into the fewest chunks of at most `maxSize`, avoiding a nearly empty last one. */
function splitEvenly<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / maxSize);
  const size = Math.ceil(items.length / chunkCount);
  return Array.from({ length: chunkCount }, (_chunk, index) => items.slice(index * size, (index + 1) * size));
}

/** A cup opens on its matches, and any other event on its table. */
export function listBoardPages(leaderboard: Leaderboard): BoardPage[] {
  const lineCount = getLinesPerPage(leaderboard);
  const listTablePages = (title: string, allRows: StandingsRow[]): BoardPage[] =>
    splitEvenly(allRows, lineCount * MAX_COLUMN_COUNT).map((rows) => ({
      type: 'table',
      title,
      allRows,
      columns: splitEvenly(rows, lineCount),
    }));
  const memberPages = listTablePages(getMemberTableTitle(leaderboard), leaderboard.memberRows);
  // A Points Race round is one Stableford match, which the table's projection already shows.
  if (leaderboard.scoringMode === 'pointsRace') return memberPages;

  const matchPages = leaderboard.featuredRounds.flatMap((round) =>
    splitEvenly(round.matches, lineCount).map((matches): BoardPage => ({
      type: 'matches',
      title: `${round.label} · ${round.courseName}`,
      round,
      matches,
    })),
  );
  if (leaderboard.cup) return [...matchPages, ...memberPages];
  return [...listTablePages('Teams', leaderboard.teamRows), ...memberPages, ...matchPages];
}

function listNewsCaptions({ clinchNotes, story, scoringMode, featuredRounds }: Leaderboard): string[] {
  if (clinchNotes.length > 0) return clinchNotes;
  const liveRaceRounds = featuredRounds.filter((round) => scoringMode === 'pointsRace' && round.state === 'live');
  return [
    ...liveRaceRounds.flatMap(({ label, matches }) => matches.map(({ headline }) => `${label}: ${headline}`)),
    ...story,
  ];
}

/** The lines that take turns at the foot of the board. */
export function listCaptions(leaderboard: Leaderboard): string[] {
  const chanceNote = findChanceNote(leaderboard.cup);
  return [...listNewsCaptions(leaderboard), ...(chanceNote === null ? [] : [chanceNote])];
}
