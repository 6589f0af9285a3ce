import { sumNumbers } from '../../collections';
import type { GolfEvent } from '../event';
import { hasSides } from '../event-formats';
import type { Matchup, RoundPlan } from '../planned-round';
import { getPlannedPerson } from '../round-setup';
import { getMeanHandicap } from '../team-balance';

export type Pair<Item> = [Item, Item];

interface Meetings<Item> {
  partners: Pair<Item>[];
  opponents: Pair<Item>[];
}

/** Who plays in a round, as member ids or as the generator's slots. */
export interface Lineup<Item> {
  groups: Item[][];
  /** The sides of each match. Empty in a game without sides. */
  matches: Item[][][];
}

interface MatchupFigures {
  /** Each time that two members are partners after their first time. */
  repeatedPartnerCount: number;
  repeatedOpponentCount: number;
  /** The most times that any two members are opponents. */
  maxMeetingCount: number;
  /** Null when no match has sides. */
  handicapGap: { mean: number; max: number } | null;
}

function listPairs<Item>(items: Item[]): Pair<Item>[] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): Pair<Item> => [first, second]));
}

/** In a game without sides, the members of a group count as opponents. */
export function listMeetings<Item>({ groups, matches }: Lineup<Item>): Meetings<Item> {
  if (matches.length === 0) return { partners: [], opponents: groups.flatMap(listPairs) };
  return {
    partners: matches.flat().flatMap(listPairs),
    opponents: matches
      .flatMap(listPairs)
      .flatMap(([sideA, sideB]) => sideA.flatMap((first) => sideB.map((second): Pair<Item> => [first, second]))),
  };
}

export function getPlanLineup(plan: RoundPlan): Lineup<string> {
  return {
    groups: plan.groups.map((group) => group.memberIds),
    matches: hasSides(plan.format) ? plan.matchups.map((matchup) => matchup.sides) : [],
  };
}

export function getPairKey([firstId, secondId]: Pair<string>): string {
  return firstId < secondId ? `${firstId} ${secondId}` : `${secondId} ${firstId}`;
}

/** Returns how often each distinct pair occurs. */
function countPairs(pairs: Pair<string>[]): number[] {
  const countsByKey = new Map<string, number>();
  for (const key of pairs.map(getPairKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return [...countsByKey.values()];
}

/** Returns the difference between the highest and the lowest of the sides' mean handicap indexes. */
function getHandicapGap(event: GolfEvent, plan: RoundPlan, matchup: Matchup): number {
  const means = matchup.sides.map((side) => getMeanHandicap(side.map((id) => getPlannedPerson(event, plan, id))));
  return Math.max(...means) - Math.min(...means);
}

/** Measures the matchups of all rounds that are not skipped. */
export function measureMatchups(event: GolfEvent): MatchupFigures {
  const plans = event.rounds.filter((plan) => !plan.isSkipped);
  const meetings = plans.map((plan) => listMeetings(getPlanLineup(plan)));
  const gaps = plans
    .filter((plan) => hasSides(plan.format))
    .flatMap((plan) => plan.matchups.map((matchup) => getHandicapGap(event, plan, matchup)));
  const partnerCounts = countPairs(meetings.flatMap(({ partners }) => partners));
  const opponentCounts = countPairs(meetings.flatMap(({ opponents }) => opponents));
  return {
    repeatedPartnerCount: sumNumbers(partnerCounts) - partnerCounts.length,
    repeatedOpponentCount: sumNumbers(opponentCounts) - opponentCounts.length,
    maxMeetingCount: Math.max(0, ...opponentCounts),
    handicapGap: gaps.length > 0 ? { mean: sumNumbers(gaps) / gaps.length, max: Math.max(...gaps) } : null,
  };
}
