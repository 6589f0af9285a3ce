import type { GolfEvent, TeamColor } from '../events/event';
import { rankRows } from '../formats/ranking';
import type { EventRoundResult } from './round-result';
import { createEmptyTally, getTallyTotal, roundEventPoints, type RoundTally, type Tally } from './tally';

/** A round's result with its position in the event. */
export interface ScheduledRound extends EventRoundResult {
  /** "Round 2" on a trip, "Week 2" in a season. */
  label: string;
  /** Null until the round is started. */
  roundId: string | null;
}

/** A team or a member. */
interface Competitor {
  id: string;
  name: string;
  color: TeamColor | null;
  hasLeft: boolean;
}

export interface StandingsEntry extends RoundTally {
  /** An index into the standings' `rounds`. */
  roundIndex: number;
  /** True when the total is outside the best N. The bonus still counts. */
  isDropped: boolean;
}

export interface StandingsRow extends Competitor, Tally {
  rank: number;
  /** `points` plus `bonus`, from final matches only. */
  total: number;
  /** The total and rank if every live match ended as it stands. Null when no match is live. */
  projection: { total: number; rank: number } | null;
  roundCount: number;
}

interface CompetitorHistory {
  entries: StandingsEntry[];
  /** The total as it stood after each round. */
  runningTotals: number[];
  /** `points` leaves out dropped rounds. */
  sum: Tally;
}

export function listTeamCompetitors(event: GolfEvent): Competitor[] {
  return event.teams.map(({ id, name, color }) => ({ id, name, color, hasLeft: false }));
}

/** Lists the current members, and those who left after playing. */
export function listMemberCompetitors(event: GolfEvent, rounds: readonly ScheduledRound[]): Competitor[] {
  return event.members
    .filter(
      ({ id, hasLeft }) => !hasLeft || rounds.some((round) => id in (round.projectedTallies ?? round.finalTallies)),
    )
    .map(({ id, name, teamId, hasLeft }) => ({
      id,
      name,
      color: event.teams.find((team) => team.id === teamId)?.color ?? null,
      hasLeft,
    }));
}

/** Marks the lowest entry that still counts, the later of equals, and returns it. */
function dropLowestEntry(entries: readonly StandingsEntry[]): StandingsEntry {
  const lowestEntry = entries
    .filter((entry) => !entry.isDropped)
    .reduce((lowest, entry) => (entry.points <= lowest.points ? entry : lowest));
  lowestEntry.isDropped = true;
  return lowestEntry;
}

export function foldCompetitor(
  event: GolfEvent,
  rounds: readonly ScheduledRound[],
  competitorId: string,
): CompetitorHistory {
  const maxCountedRounds = (event.scoringMode === 'pointsRace' ? event.bestN : null) ?? Infinity;
  const entries: StandingsEntry[] = [];
  const runningTotals: number[] = [];
  const sum = createEmptyTally();
  for (const [roundIndex, round] of rounds.entries()) {
    const tally = round.finalTallies[competitorId];
    if (tally) {
      const { points, bonus, wins, halves, losses, rank } = tally;
      entries.push({ roundIndex, points, bonus, wins, halves, losses, rank, isDropped: false });
      const droppedPoints = entries.length > maxCountedRounds ? dropLowestEntry(entries).points : 0;
      sum.points = roundEventPoints(sum.points + points - droppedPoints);
      sum.bonus = roundEventPoints(sum.bonus + bonus);
      sum.wins += wins;
      sum.halves += halves;
      sum.losses += losses;
    }
    runningTotals.push(getTallyTotal(sum));
  }
  return { entries, runningTotals, sum };
}

function rankCompetitors(
  event: GolfEvent,
  rounds: readonly ScheduledRound[],
  competitors: readonly Competitor[],
): Omit<StandingsRow, 'projection'>[] {
  const rows = competitors.map((competitor) => {
    const { entries, sum } = foldCompetitor(event, rounds, competitor.id);
    return { roundCount: entries.length, total: getTallyTotal(sum), ...competitor, ...sum };
  });
  return rankRows(rows, (left, right) => right.total - left.total);
}

export function createStandingsTable(
  event: GolfEvent,
  rounds: readonly ScheduledRound[],
  competitors: readonly Competitor[],
): StandingsRow[] {
  const hasLiveMatch = rounds.some((round) => round.projectedTallies !== null);
  const projectedRounds = rounds.map((round) => ({
    ...round,
    finalTallies: round.projectedTallies ?? round.finalTallies,
  }));
  const projectedRows = hasLiveMatch ? rankCompetitors(event, projectedRounds, competitors) : [];
  const projections = new Map(projectedRows.map(({ id, total, rank }) => [id, { total, rank }]));
  return rankCompetitors(event, rounds, competitors).map((row) => ({
    ...row,
    projection: projections.get(row.id) ?? null,
  }));
}
