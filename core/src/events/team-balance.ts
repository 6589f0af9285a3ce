import { getItem, sumNumbers } from '../collections';
import type { EventMember } from './event';

/** Improvements below this are floating-point noise. */
const MIN_IMPROVEMENT = 1e-9;

export function getMeanHandicap(people: readonly { handicapIndex: number }[]): number {
  return sumNumbers(people.map((person) => person.handicapIndex)) / people.length;
}

/** The members' total handicap is fixed, so this sum is lowest when the teams' means are equal. */
function getImbalance(teams: EventMember[][]): number {
  return sumNumbers(teams.map((team) => team.length * getMeanHandicap(team) ** 2));
}

/** Makes the first swap that brings the two teams' means closer. Returns false when there is none. */
function improveBalance(first: EventMember[], second: EventMember[]): boolean {
  const imbalance = getImbalance([first, second]);
  for (const [firstIndex, firstMember] of first.entries()) {
    for (const [secondIndex, secondMember] of second.entries()) {
      [first[firstIndex], second[secondIndex]] = [secondMember, firstMember];
      if (getImbalance([first, second]) < imbalance - MIN_IMPROVEMENT) return true;
      [first[firstIndex], second[secondIndex]] = [firstMember, secondMember];
    }
  }
  return false;
}

/** Splits `members` into `teamCount` teams whose sizes differ by at most one and whose mean handicaps are close. */
export function balanceTeams(members: readonly EventMember[], teamCount: number): EventMember[][] {
  const teams = Array.from({ length: teamCount }, (): EventMember[] => []);
  const rankedMembers = [...members].sort((left, right) => left.handicapIndex - right.handicapIndex);
  // A snake draft: the picking order reverses on every pass.
  for (const [pickIndex, member] of rankedMembers.entries()) {
    const position = pickIndex % (2 * teamCount);
    getItem(teams, Math.min(position, 2 * teamCount - 1 - position)).push(member);
  }
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = teams.some((first, index) => teams.slice(index + 1).some((second) => improveBalance(first, second)));
  }
  return teams;
}
