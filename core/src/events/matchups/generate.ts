import { getItem, requireDefined, splitEvenly } from '../../collections';
import { isSamePerson } from '../../rounds/round';
import { getEventMember, listCurrentMembers, type GolfEvent } from '../event';
import { getSideSize, hasSides } from '../event-formats';
import { normalizePlan, type IdFactory } from '../plan-editing';
import type { RoundPlan } from '../planned-round';
import { getPlannedPerson } from '../round-setup';
import { getPlanLineup, listMeetings, type Lineup, type Pair } from './figures';
import { createSidedLineup, createSidelessLineup } from './lineup';
import { optimizeSlots } from './optimizer';
import { RoundRobin } from './round-robin';
import { createSlot, linkSlots, type Slot, type Tally } from './slots';

/** A first lineup, and the sets of members who may change positions in it. */
interface Draft {
  lineup: Lineup<string>;
  pools: string[][];
}

function mapLineup<From, To>({ groups, matches }: Lineup<From>, mapItem: (item: From) => To): Lineup<To> {
  return {
    groups: groups.map((group) => group.map(mapItem)),
    matches: matches.map((sides) => sides.map((side) => side.map(mapItem))),
  };
}

/** Returns the id that stands for the member in a round robin: their team's, or their own. */
function getEntrantId(event: GolfEvent, memberId: string): string {
  return event.scoringMode === 'teamMatch' ? (getEventMember(event, memberId).teamId ?? memberId) : memberId;
}

/** Leaves out members who are absent, who substitute for another member, or who lack a team in a team event. */
function listAvailableIds(event: GolfEvent, plan: RoundPlan): string[] {
  return listCurrentMembers(event)
    .filter((member) => !plan.absentMemberIds.includes(member.id))
    .filter((member) => !plan.substitutes.some((substitute) => isSamePerson(substitute, member)))
    .filter((member) => event.scoringMode !== 'teamMatch' || member.teamId !== null)
    .map((member) => member.id);
}

/** Teams meet in a round robin, and so do the members of a singles season. */
function usesRoundRobin(event: GolfEvent, plan: RoundPlan): boolean {
  if (event.scoringMode === 'teamMatch') return hasSides(plan.format);
  return event.type === 'season' && plan.format === 'singles';
}

function createRoundRobin(event: GolfEvent, keptPlans: RoundPlan[], seed: number): RoundRobin {
  const members = listCurrentMembers(event);
  const isTeamEvent = event.scoringMode === 'teamMatch';
  const entrants = isTeamEvent ? event.teams.filter(({ id }) => members.some(({ teamId }) => teamId === id)) : members;
  const roundRobin = new RoundRobin(
    entrants.map(({ id }) => id),
    seed,
  );
  for (const plan of keptPlans.filter((keptPlan) => usesRoundRobin(event, keptPlan))) {
    const { opponents } = listMeetings(getPlanLineup(plan));
    roundRobin.recordWeek(
      opponents.map(([first, second]): Pair<string> => [getEntrantId(event, first), getEntrantId(event, second)]),
    );
  }
  return roundRobin;
}

function createDraft(event: GolfEvent, plan: RoundPlan, roundRobin: RoundRobin): Draft {
  const memberIds = listAvailableIds(event, plan);
  if (!hasSides(plan.format))
    return { lineup: createSidelessLineup(memberIds, plan.format === 'wolf' ? 3 : 2), pools: [memberIds] };

  const sideSize = getSideSize(plan);
  if (!usesRoundRobin(event, plan))
    return { lineup: createSidedLineup([splitEvenly(memberIds, 2)], sideSize), pools: [memberIds] };

  const entrantIds = [...new Set(memberIds.map((memberId) => getEntrantId(event, memberId)))];
  const pairs = roundRobin.scheduleWeek(entrantIds);
  // Nobody has a bye on a trip: all teams share one fixture, in which neighbours are matched first.
  const entrantIdsByFixture = event.type === 'season' ? pairs : [[...new Set([...pairs.flat(), ...entrantIds])]];
  const fixtures = entrantIdsByFixture.map((fixtureIds) =>
    fixtureIds.map((entrantId) => memberIds.filter((memberId) => getEntrantId(event, memberId) === entrantId)),
  );
  return { lineup: createSidedLineup(fixtures, sideSize), pools: fixtures.flat() };
}

/** Puts the sides in the order of their teams, so that a team has the same side colour in every match. */
function sortSides(event: GolfEvent, sides: string[][]): string[][] {
  const getTeamIndex = (side: string[]): number =>
    event.teams.findIndex((team) => team.id === getEntrantId(event, getItem(side, 0)));
  return [...sides].sort((left, right) => getTeamIndex(left) - getTeamIndex(right));
}

/** Returns the user-facing reason why matchups cannot be generated yet, or null. */
export function findGenerationError(event: GolfEvent): string | null {
  const members = listCurrentMembers(event);
  if (members.length < 2) return 'Add at least two people first.';
  const teamCount = new Set(members.flatMap((member) => member.teamId ?? [])).size;
  return event.scoringMode === 'teamMatch' && teamCount < 2 ? 'Put people on at least two teams first.' : null;
}

/**
 * Returns the rounds with `planIds`, with new groups and matchups: as few repeated partners and opponents
 * as the search finds, counting the event's other rounds too, and then as close handicaps.
 * `seed` is a non-negative integer; the same event and seed give the same matchups.
 */
export function generateMatchups(event: GolfEvent, planIds: string[], seed: number, createId: IdFactory): RoundPlan[] {
  const createCounts = (): number[] => event.members.map(() => 0);
  const tallies = new Map(
    event.members.map(({ id }, index): [string, Tally] => [
      id,
      { index, partnerCounts: createCounts(), opponentCounts: createCounts(), oddRoleCount: 0 },
    ]),
  );
  const createSlots = (plan: RoundPlan, { lineup, pools }: Draft): { lineup: Lineup<Slot>; pools: Slot[][] } => {
    const slots = new Map(
      lineup.groups.flat().map((memberId): [string, Slot] => {
        const { handicapIndex } = getPlannedPerson(event, plan, memberId);
        return [
          memberId,
          createSlot({ memberId, handicapIndex, tally: requireDefined(tallies.get(memberId), 'tally') }),
        ];
      }),
    );
    const slotLineup = mapLineup(lineup, (memberId) => requireDefined(slots.get(memberId), 'the slot of memberId'));
    linkSlots(slotLineup);
    return { lineup: slotLineup, pools: pools.map((pool) => pool.flatMap((memberId) => slots.get(memberId) ?? [])) };
  };

  const keptPlans = event.rounds.filter((plan) => !plan.isSkipped && !planIds.includes(plan.id));
  for (const plan of keptPlans) createSlots(plan, { lineup: getPlanLineup(plan), pools: [] });
  const roundRobin = createRoundRobin(event, keptPlans, seed);
  const rounds = event.rounds
    .filter((plan) => planIds.includes(plan.id))
    .map((plan) => ({ plan, ...createSlots(plan, createDraft(event, plan, roundRobin)) }));
  optimizeSlots(
    rounds.flatMap(({ pools }) => pools),
    seed,
  );

  return rounds.map(({ plan, lineup }) => {
    const { groups, matches } = mapLineup(lineup, (slot) => slot.occupant.memberId);
    return normalizePlan(
      {
        ...plan,
        groups: groups.map((memberIds, index) => ({ teeTime: plan.groups[index]?.teeTime ?? null, memberIds })),
        matchups: matches.map((sides) => ({ id: createId(), format: plan.format, sides: sortSides(event, sides) })),
      },
      createId,
    );
  });
}
