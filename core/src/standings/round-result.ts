import { getItem } from '../collections';
import type { GolfEvent } from '../events/event';
import { mapPlayersToMembers } from '../events/round-setup';
import { countMatchHoles } from '../formats/bets';
import type { MatchResult } from '../formats/result';
import { scoreRound } from '../formats/score-round';
import type { PublicRound, Round } from '../rounds/round';
import { getBetChance } from '../win-chance/bet-chance';
import type { Chance } from '../win-chance/chance';
import { listContests, type Contest } from './contests';
import { createEventMatch, type EventMatch } from './event-match';
import { getMemberOutcomes, getTeamOutcomes, listTeamIds, tallyOutcomes, type MembersByPlayerId } from './outcomes';
import { tallyStableford } from './points-race';
import type { RoundTallies } from './tally';

/** Finite, because results are stored as JSON. */
const UNFINISHED_TIME = Number.MAX_SAFE_INTEGER;

type EventRound = PublicRound & Pick<Round, 'players'>;

/** A match between the two teams of a cup, from the first team's point of view. */
export interface CupMatch {
  /** Orders the matches of one round by when they ended. */
  finishedAt: number;
  contests: {
    /** As it stands: 1 for a win, 0 for a half and −1 for a loss. */
    outcome: number;
    isStarted: boolean;
    /** Null once final, and outside match play. */
    chance: Chance | null;
  }[];
}

/** All that the standings need of one round. */
export interface EventRoundResult {
  courseName: string;
  date: string;
  /** True once every match that counts is final. */
  isComplete: boolean;
  matches: EventMatch[];
  /** Parallel to `matches` when the event is a cup, and otherwise empty. */
  cupMatches: CupMatch[];
  finalTallies: RoundTallies;
  /** Also counts live matches as they stand. Null when no match is live. */
  projectedTallies: RoundTallies | null;
}

interface CountedMatch {
  result: MatchResult;
  contests: Contest[];
}

export function isCupEvent({ scoringMode, teams, winPts }: GolfEvent): boolean {
  return scoringMode === 'teamMatch' && teams.length === 2 && winPts > 0;
}

function tallyMatches(
  event: GolfEvent,
  matches: readonly CountedMatch[],
  members: MembersByPlayerId,
  isIncluded: (result: MatchResult) => boolean,
): RoundTallies {
  if (event.scoringMode === 'pointsRace') {
    const results = matches.flatMap(({ result }) =>
      result.match.format === 'stableford' && result.kind === 'ranked' && !result.isVoid ? result : [],
    );
    // Bonuses rank the whole field, so they wait for every Stableford match of the round.
    return tallyStableford(results.filter(isIncluded), members, results.every(isIncluded) ? event.bonuses : []);
  }
  const contests = matches
    .flatMap((match) => (isIncluded(match.result) ? match.contests : []))
    .filter((contest) => contest.isStarted);
  return tallyOutcomes(
    contests.flatMap((contest) => [getMemberOutcomes(contest, members), getTeamOutcomes(contest, members)]),
    event,
  );
}

/** Returns when the match's last counted hole was entered, or when it was conceded. Any other match sorts last. */
function getFinishTime(round: PublicRound, result: MatchResult): number {
  const isMatchPlay = result.kind === 'matchPlay';
  if (isMatchPlay && result.bets.some((bet) => !bet.isDecided)) return result.concession?.concededAt ?? UNFINISHED_TIME;
  if (!isMatchPlay && result.holesCounted < round.holes.length) return UNFINISHED_TIME;
  const lastHole = getItem(round.holes, (isMatchPlay ? countMatchHoles(result.bets) : result.holesCounted) - 1);
  return Math.max(...result.balls.map((ball) => round.scores[ball.id]?.[lastHole]?.updatedAt ?? 0));
}

function createCupMatch(
  round: PublicRound,
  { result, contests }: CountedMatch,
  members: MembersByPlayerId,
  firstTeamId: string,
): CupMatch {
  const getChance = ({ bet, entrants }: Contest): Chance | null => {
    if (result.isFinal || bet === null || result.kind !== 'matchPlay') return null;
    const chance = getBetChance(round, result, bet);
    const isFirstSide = listTeamIds(getItem(entrants, 0).playerIds, members).includes(firstTeamId);
    return isFirstSide ? chance : { win: chance.lose, halve: chance.halve, lose: chance.win };
  };
  return {
    finishedAt: getFinishTime(round, result),
    contests: contests.flatMap((contest) => {
      const outcome = getTeamOutcomes(contest, members).get(firstTeamId);
      return outcome === undefined ? [] : { outcome, isStarted: contest.isStarted, chance: getChance(contest) };
    }),
  };
}

/** Scores a started or planned round by the rules of `event`. Side matches are left out. */
export function scoreEventRound(event: GolfEvent, round: EventRound): EventRoundResult {
  const members = mapPlayersToMembers(event, round);
  const roundResult = scoreRound(round);
  const countedMatches = roundResult.matches
    .filter((result) => !result.match.isSide)
    .map((result) => ({ result, contests: listContests(round, result, event.nassauCounting) }));
  const matches = countedMatches.map(({ result }) => createEventMatch(round, result, members));
  const hasLiveMatch = matches.some((match) => match.state === 'live');
  return {
    courseName: round.courseName,
    date: round.date,
    isComplete: matches.length === 0 ? roundResult.status === 'final' : matches.every(({ state }) => state === 'final'),
    matches,
    cupMatches: isCupEvent(event)
      ? countedMatches.map((match) => createCupMatch(round, match, members, getItem(event.teams, 0).id))
      : [],
    finalTallies: tallyMatches(event, countedMatches, members, (result) => result.isFinal),
    projectedTallies: hasLiveMatch ? tallyMatches(event, countedMatches, members, () => true) : null,
  };
}
