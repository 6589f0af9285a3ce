import { getItem, requireDefined, sumNumbers } from '../collections';
import type { GolfEvent } from '../events/event';
import { convolveChances, type Chance } from '../win-chance/chance';
import type { EventMatch } from './event-match';
import type { CupMatch } from './round-result';
import type { ScheduledRound, StandingsRow } from './table';
import { roundEventPoints } from './tally';

/** Stands in for the games that the win-chance model does not cover. */
const EVEN_CHANCE: Chance = { win: 0.5, halve: 0, lose: 0.5 };

export interface CupTeam extends StandingsRow {
  /** Contests won, with a half as 0.5. The cup goes to the team with more than half of all contests. */
  contestsWon: number;
  /** Like `contestsWon`, with live matches as they stand. */
  projectedContestsWon: number;
  /** The contests that this team must still win, in steps of 0.5. It may exceed those remaining. */
  contestsNeeded: number;
  /** The probability of winning the cup outright. Null while the cup has `unplannedRoundCount`. */
  chance: number | null;
}

export interface Cup {
  /** In the event's order of teams. */
  teams: CupTeam[];
  contestCount: number;
  remainingContestCount: number;
  /** Rounds without matchups. While there are any, nobody can clinch the cup. */
  unplannedRoundCount: number;
  /** The points that win. Null unless every round is planned and a half is worth half a win. */
  target: number | null;
  /** True when an unfinished game outside match play is counted as an even chance. */
  hasEvenChanceGames: boolean;
  /** The probability of a tied cup. Null while the cup has `unplannedRoundCount`. */
  tieChance: number | null;
  winnerId: string | null;
}

export interface OrderedCupMatch extends CupMatch {
  round: ScheduledRound;
  match: EventMatch;
}

/** Lists the matches between the two teams, by round and then in the order in which they ended. */
export function listCupMatches(rounds: readonly ScheduledRound[]): OrderedCupMatch[] {
  return rounds.flatMap((round) =>
    round.cupMatches
      .map((cupMatch, index) => ({ round, match: getItem(round.matches, index), ...cupMatch }))
      .filter(({ contests }) => contests.length > 0)
      .sort((left, right) => left.finishedAt - right.finishedAt),
  );
}

/** `sign` is 1 for the first team and −1 for the second. */
function countContestsWon(contests: CupMatch['contests'], sign: number): number {
  return sumNumbers(contests.map(({ outcome }) => (outcome * sign + 1) / 2));
}

export function createCup(event: GolfEvent, rounds: readonly ScheduledRound[], teamRows: readonly StandingsRow[]): Cup {
  const cupMatches = listCupMatches(rounds);
  const finalContests = cupMatches.flatMap(({ match, contests }) => (match.state === 'final' ? contests : []));
  const openContests = cupMatches.flatMap(({ match, contests }) => (match.state === 'final' ? [] : contests));
  const liveContests = openContests.filter((contest) => contest.isStarted);
  const contestCount = finalContests.length + openContests.length;
  const contestsToWin = (contestCount + 1) / 2;
  const unplannedRoundCount = rounds.filter((round) => round.matches.length === 0 && !round.isComplete).length;
  const isPlanned = unplannedRoundCount === 0 && contestCount > 0;
  const { win, halve, lose } = convolveChances(
    sumNumbers(finalContests.map((contest) => contest.outcome)),
    openContests.map((contest) => contest.chance ?? EVEN_CHANCE),
  );

  const teams = event.teams.map((team, index): CupTeam => {
    const [sign, chance] = index === 0 ? [1, win] : [-1, lose];
    const contestsWon = countContestsWon(finalContests, sign);
    return {
      ...requireDefined(
        teamRows.find((row) => row.id === team.id),
        'the row of a cup team',
      ),
      contestsWon,
      projectedContestsWon: contestsWon + countContestsWon(liveContests, sign),
      contestsNeeded: Math.max(contestsToWin - contestsWon, 0),
      chance: isPlanned ? chance : null,
    };
  });
  return {
    teams,
    contestCount,
    remainingContestCount: openContests.length,
    unplannedRoundCount,
    target: isPlanned && event.halvePts * 2 === event.winPts ? roundEventPoints(contestsToWin * event.winPts) : null,
    hasEvenChanceGames: openContests.some((contest) => contest.chance === null),
    tieChance: isPlanned ? halve : null,
    winnerId: teams.find((team) => isPlanned && team.contestsNeeded === 0)?.id ?? null,
  };
}
