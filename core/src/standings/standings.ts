import type { EventTeam, GolfEvent } from '../events/event';
import type { EventSettings } from '../events/settings';
import { describeClinch } from './clinch';
import { createCup, type Cup } from './cup';
import type { EventMatch, PlayState } from './event-match';
import { writeEventStory } from './event-story';
import { isCupEvent } from './round-result';
import { createStandingsTable, foldCompetitor, listMemberCompetitors, listTeamCompetitors } from './table';
import type { ScheduledRound, StandingsEntry, StandingsRow } from './table';

/** The `version` of a `changed` message on an event's channel when only a round's scores changed. */
export const SCORES_ONLY_VERSION = 0;

interface StandingsRound extends Pick<ScheduledRound, 'label' | 'roundId' | 'courseName' | 'date'> {
  state: PlayState;
}

export interface FeaturedRound extends StandingsRound {
  matches: EventMatch[];
}

/** All that a spectator may see of an event: no account ids, guest ids, unstarted rounds' ids or expenses. */
export interface Leaderboard extends Pick<EventSettings, 'name' | 'scoringMode' | 'bestN'> {
  teams: EventTeam[];
  /** Empty unless the event awards team match points. */
  teamRows: StandingsRow[];
  memberRows: StandingsRow[];
  cup: Cup | null;
  clinchNotes: string[];
  story: string[];
  rounds: StandingsRound[];
  /** The live rounds; without any, the latest result and the next round's matchups. */
  featuredRounds: FeaturedRound[];
}

export interface Standings {
  leaderboard: Leaderboard;
  /** The rounds behind each row, by the row's id. */
  entries: Record<string, StandingsEntry[]>;
}

function getRoundState({ roundId, isComplete }: ScheduledRound): PlayState {
  if (roundId === null) return 'upcoming';
  return isComplete ? 'final' : 'live';
}

function toStandingsRound(round: ScheduledRound): StandingsRound {
  const { label, roundId, courseName, date } = round;
  return { label, roundId, courseName, date, state: getRoundState(round) };
}

function selectFeaturedRounds(rounds: readonly ScheduledRound[]): ScheduledRound[] {
  const listRounds = (state: PlayState): ScheduledRound[] =>
    rounds.filter((round) => getRoundState(round) === state && (state === 'live' || round.matches.length > 0));
  const liveRounds = listRounds('live');
  return liveRounds.length > 0 ? liveRounds : [...listRounds('final').slice(-1), ...listRounds('upcoming').slice(0, 1)];
}

/** Folds the results of `rounds`, in the event's order and without skipped ones, into the standings. */
export function createStandings(event: GolfEvent, rounds: readonly ScheduledRound[]): Standings {
  const isTeamEvent = event.scoringMode === 'teamMatch';
  const teamRows = isTeamEvent ? createStandingsTable(event, rounds, listTeamCompetitors(event)) : [];
  const memberRows = createStandingsTable(event, rounds, listMemberCompetitors(event, rounds));
  const cup = isCupEvent(event) ? createCup(event, rounds, teamRows) : null;
  return {
    leaderboard: {
      name: event.name,
      scoringMode: event.scoringMode,
      bestN: event.bestN,
      teams: event.teams,
      teamRows,
      memberRows,
      cup,
      clinchNotes: cup ? describeClinch(event, rounds, cup) : [],
      story: writeEventStory({ event, rounds, rows: isTeamEvent ? teamRows : memberRows, cup }),
      rounds: rounds.map(toStandingsRound),
      featuredRounds: selectFeaturedRounds(rounds).map((round) => ({
        ...toStandingsRound(round),
        matches: round.matches,
      })),
    },
    entries: Object.fromEntries(
      [...teamRows, ...memberRows].map(({ id }) => [id, foldCompetitor(event, rounds, id).entries]),
    ),
  };
}
