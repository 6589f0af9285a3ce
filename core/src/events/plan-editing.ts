import { PLAYERS_PER_GROUP } from '../limits';
import { createMatch, isRankedMatch } from '../rounds/match';
import type { PlayerCandidate } from '../rounds/new-player';
import { findPlayableFormat, hasSides } from './event-formats';
import { listPlayingMemberIds, type Matchup, type PlannedGroup, type RoundPlan } from './planned-round';

export type IdFactory = () => string;

/** Stableford and stroke play are one match for the whole field; skins and wolf are one match a group. */
function createSidelessMatchups(plan: RoundPlan, createId: IdFactory): Matchup[] {
  const lineups = isRankedMatch(createMatch('', plan.format, []))
    ? [listPlayingMemberIds(plan)]
    : plan.groups.map((group) => group.memberIds);
  return lineups.map((memberIds, index) => ({
    id: plan.matchups[index]?.id ?? createId(),
    format: plan.format,
    sides: [memberIds],
  }));
}

/** Drops empty groups and unplayable matchups, and gives each matchup the format that its sides can play. */
export function normalizePlan(plan: RoundPlan, createId: IdFactory): RoundPlan {
  const groups = plan.groups.filter((group) => group.memberIds.length > 0);
  const matchups = hasSides(plan.format) ? plan.matchups : createSidelessMatchups({ ...plan, groups }, createId);
  return {
    ...plan,
    groups,
    matchups: matchups.flatMap((matchup) => {
      const format = findPlayableFormat(plan.format, matchup.sides);
      return format ? { ...matchup, format } : [];
    }),
  };
}

function mapMemberIds(plan: RoundPlan, mapIds: (memberIds: string[]) => string[]): RoundPlan {
  return {
    ...plan,
    groups: plan.groups.map((group) => ({ ...group, memberIds: mapIds(group.memberIds) })),
    matchups: plan.matchups.map((matchup) => ({ ...matchup, sides: matchup.sides.map(mapIds) })),
  };
}

/** Exchanges two members' groups and matchups. Either may have a bye. */
export function swapPlanMembers(plan: RoundPlan, firstId: string, secondId: string): RoundPlan {
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return mapMemberIds(plan, (memberIds) => memberIds.map((memberId) => replacements[memberId] ?? memberId));
}

/** Gives all that `previousId` has in the plan to `memberId`, who must not be in it. */
export function replacePlanMember(plan: RoundPlan, previousId: string, memberId: string): RoundPlan {
  const replaceId = (id: string): string => (id === previousId ? memberId : id);
  return {
    ...mapMemberIds(plan, (memberIds) => memberIds.map(replaceId)),
    absentMemberIds: plan.absentMemberIds.map(replaceId),
    substitutes: plan.substitutes.map((substitute) => ({ ...substitute, memberId: replaceId(substitute.memberId) })),
  };
}

/** Takes the member and their substitute out of the round. An opponent who is left without a match keeps their group. */
export function removePlanMember(plan: RoundPlan, memberId: string, createId: IdFactory): RoundPlan {
  const omitMember = (memberIds: string[]): string[] => memberIds.filter((id) => id !== memberId);
  return normalizePlan(
    {
      ...mapMemberIds(plan, omitMember),
      absentMemberIds: omitMember(plan.absentMemberIds),
      substitutes: plan.substitutes.filter((substitute) => substitute.memberId !== memberId),
    },
    createId,
  );
}

export function markMemberAbsent(plan: RoundPlan, memberId: string, createId: IdFactory): RoundPlan {
  const planWithoutMember = removePlanMember(plan, memberId, createId);
  return { ...planWithoutMember, absentMemberIds: [...planWithoutMember.absentMemberIds, memberId] };
}

/** Lets `person` play for the member, or the member play again when it is null. Either way the member is not absent. */
export function setSubstitute(plan: RoundPlan, memberId: string, person: PlayerCandidate | null): RoundPlan {
  const otherSubstitutes = plan.substitutes.filter((substitute) => substitute.memberId !== memberId);
  return {
    ...plan,
    absentMemberIds: plan.absentMemberIds.filter((id) => id !== memberId),
    substitutes: person ? [...otherSubstitutes, { ...person, memberId }] : otherSubstitutes,
  };
}

/** Moves members into the group at `groupIndex`. An index past the last group opens a new group. */
export function moveToGroup(plan: RoundPlan, memberIds: string[], groupIndex: number, createId: IdFactory): RoundPlan {
  const newGroup: PlannedGroup = { teeTime: null, memberIds: [] };
  const targetIndex = Math.min(groupIndex, plan.groups.length);
  const groups = [...plan.groups, newGroup].map((group, index) => ({
    ...group,
    memberIds: [
      ...group.memberIds.filter((id) => !memberIds.includes(id)),
      ...(index === targetIndex ? memberIds : []),
    ],
  }));
  const absentMemberIds = plan.absentMemberIds.filter((id) => !memberIds.includes(id));
  return normalizePlan({ ...plan, groups, absentMemberIds }, createId);
}

/** Adds or replaces `matchup`. Its players who have no group yet join one together. */
export function putMatchup(plan: RoundPlan, matchup: Matchup, createId: IdFactory): RoundPlan {
  const isKnown = plan.matchups.some(({ id }) => id === matchup.id);
  const matchups = isKnown
    ? plan.matchups.map((other) => (other.id === matchup.id ? matchup : other))
    : [...plan.matchups, matchup];
  const groups = releaseUnmatchedMembers(plan, matchups);
  const matchupIds = matchup.sides.flat();
  const playingIds = listPlayingMemberIds({ groups });
  const ungroupedIds = matchupIds.filter((id) => !playingIds.includes(id));
  const openGroups = groups.filter((group) => group.memberIds.length + ungroupedIds.length <= PLAYERS_PER_GROUP);
  const group = openGroups.find(({ memberIds }) => memberIds.some((id) => matchupIds.includes(id))) ?? openGroups[0];
  return moveToGroup({ ...plan, groups, matchups }, ungroupedIds, group ? groups.indexOf(group) : Infinity, createId);
}

export function removeMatchup(plan: RoundPlan, matchupId: string, createId: IdFactory): RoundPlan {
  const matchups = plan.matchups.filter(({ id }) => id !== matchupId);
  return normalizePlan({ ...plan, matchups, groups: releaseUnmatchedMembers(plan, matchups) }, createId);
}

/** Returns the groups of `plan` without the members who had a matchup in it and have none in `newMatchups`. */
function releaseUnmatchedMembers(plan: RoundPlan, newMatchups: Matchup[]): PlannedGroup[] {
  const isMatched = (matchups: Matchup[], memberId: string): boolean =>
    matchups.some((matchup) => matchup.sides.flat().includes(memberId));
  return plan.groups.map((group) => ({
    ...group,
    memberIds: group.memberIds.filter((id) => isMatched(newMatchups, id) || !isMatched(plan.matchups, id)),
  }));
}
