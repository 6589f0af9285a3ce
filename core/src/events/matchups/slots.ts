import { listMeetings, type Lineup, type Pair } from './figures';

/** Costs are in strokes of handicap gap. A repeat costs more than any likely gap, so repeats are settled first. */
export const REPEAT_COST = 100;
/** A repeated partner costs as much as this many repeated opponents. */
const PARTNER_REPEAT_WEIGHT = 2;

/** A member's running totals over all rounds. */
export interface Tally {
  index: number;
  /** By the other member's `index`. */
  partnerCounts: number[];
  opponentCounts: number[];
  /** Rounds played outnumbered or in two matches at once. */
  oddRoleCount: number;
}

/** One position in a round. The lineup of slots is fixed, and the optimizer moves occupants between slots. */
export interface Slot {
  occupant: { memberId: string; handicapIndex: number; tally: Tally };
  partners: Slot[];
  opponents: Slot[];
  matches: Pair<Slot[]>[];
  isOddRole: boolean;
  /** False while the occupant's meetings are left out of the tallies. */
  isCounted: boolean;
}

export function createSlot(occupant: Slot['occupant']): Slot {
  return { occupant, partners: [], opponents: [], matches: [], isOddRole: false, isCounted: false };
}

/** Links the slots of `lineup` to each other and adds their meetings to the tallies. */
export function linkSlots(lineup: Lineup<Slot>): void {
  const meetings = listMeetings(lineup);
  for (const relation of ['partners', 'opponents'] as const) {
    for (const [first, second] of meetings[relation]) {
      first[relation].push(second);
      second[relation].push(first);
    }
  }
  for (const [sideA = [], sideB = []] of lineup.matches) {
    const match: Pair<Slot[]> = [sideA, sideB];
    for (const slot of match.flat()) slot.matches.push(match);
  }
  for (const slot of lineup.groups.flat()) {
    slot.isOddRole = slot.matches.length > 0 && slot.opponents.length > slot.partners.length + 1;
    countMeetings(slot, 1);
  }
}

/**
 * Adds (`step` 1) or removes (`step` -1) the occupant's meetings with the counted slots, and returns the change
 * in cost. A pair's nth meeting costs n - 1 repeats, which spreads unavoidable repeats evenly.
 */
function countMeetings(slot: Slot, step: 1 | -1): number {
  const { tally } = slot.occupant;
  slot.isCounted = step === 1;
  let repeatCount =
    PARTNER_REPEAT_WEIGHT * updateCounts(tally, slot.partners, 'partnerCounts', step) +
    updateCounts(tally, slot.opponents, 'opponentCounts', step);
  if (slot.isOddRole) {
    tally.oddRoleCount += step;
    repeatCount += step === 1 ? tally.oddRoleCount - 1 : tally.oddRoleCount;
  }
  return step * repeatCount * REPEAT_COST;
}

/** Changes the counts between `tally` and `others` by `step`. Returns their total without these meetings. */
function updateCounts(tally: Tally, others: Slot[], key: 'partnerCounts' | 'opponentCounts', step: 1 | -1): number {
  const counts = tally[key];
  let total = 0;
  for (const other of others) {
    if (!other.isCounted) continue;
    const otherTally = other.occupant.tally;
    const count = (counts[otherTally.index] ?? 0) + step;
    counts[otherTally.index] = otherTally[key][tally.index] = count;
    total += step === 1 ? count - 1 : count;
  }
  return total;
}

function getSideHandicap(side: Slot[]): number {
  let total = 0;
  for (const slot of side) total += slot.occupant.handicapIndex;
  return total / side.length;
}

/** The squared term prefers two middling gaps to one even match and one lopsided match. */
function getGapCost(match: Pair<Slot[]>): number {
  const gap = Math.abs(getSideHandicap(match[0]) - getSideHandicap(match[1]));
  return gap + (gap * gap) / 20;
}

function sumGapCosts(first: Slot, second: Slot): number {
  let cost = 0;
  for (const match of first.matches) cost += getGapCost(match);
  for (const match of second.matches) if (!first.matches.includes(match)) cost += getGapCost(match);
  return cost;
}

/** Exchanges the occupants of two slots of one round, and returns the change in cost. Calling it again undoes it. */
export function swapOccupants(first: Slot, second: Slot): number {
  let costChange = countMeetings(first, -1) + countMeetings(second, -1) - sumGapCosts(first, second);
  const { occupant } = first;
  first.occupant = second.occupant;
  second.occupant = occupant;
  costChange += countMeetings(first, 1) + countMeetings(second, 1) + sumGapCosts(first, second);
  return costChange;
}
