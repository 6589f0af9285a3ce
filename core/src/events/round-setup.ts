import type { PlayerCandidate } from '../rounds/new-player';
import { isSamePerson, type Round, type RoundPlayer, type RoundSetup } from '../rounds/round';
import { getCreditedMember, getEventMember, type EventMember, type GolfEvent } from './event';
import { createPlannedMatch, findSubstitute, listPlayingMemberIds, type RoundPlan } from './planned-round';

/** Returns who plays for the member with `memberId`: their substitute, or the member. */
export function getPlannedPerson(
  event: Pick<GolfEvent, 'members'>,
  plan: RoundPlan,
  memberId: string,
): PlayerCandidate {
  const { name, handicapIndex, userId, guestId } = findSubstitute(plan, memberId) ?? getEventMember(event, memberId);
  return { name, handicapIndex, userId, guestId };
}

/** Returns the player id under which the user plays in `plan`, as a member or as a substitute. */
export function findPlannedPlayerId(
  event: Pick<GolfEvent, 'members'>,
  plan: RoundPlan,
  userId: string,
): string | undefined {
  return listPlayingMemberIds(plan).find((memberId) => getPlannedPerson(event, plan, memberId).userId === userId);
}

/**
 * Returns the set-up that starts `plan`. Player ids are member ids and match ids are matchup ids,
 * so phones that start the round independently write to the same cells.
 */
export function createPlannedRoundSetup(event: Pick<GolfEvent, 'id' | 'members'>, plan: RoundPlan): RoundSetup {
  const { courseId, courseName, date, tees, holes } = plan;
  const players = plan.groups.flatMap((group, groupIndex) =>
    group.memberIds.map((memberId): RoundPlayer => {
      const { teeName } = getEventMember(event, memberId);
      return {
        ...getPlannedPerson(event, plan, memberId),
        id: memberId,
        teeId: tees.find((tee) => tee.name === teeName)?.id ?? plan.teeId,
        group: groupIndex + 1,
        isWithdrawn: false,
      };
    }),
  );
  const matches = plan.matchups.map((matchup) => createPlannedMatch(plan, matchup));
  return { courseId, courseName, date, tees, holes, eventId: event.id, players, matches, isStarted: true };
}

/**
 * Maps player ids to the members who get their points. A planned player, substitute or not, has the
 * member's id. A player added after the start counts for themselves, unless someone already plays for them.
 */
export function mapPlayersToMembers(
  event: Pick<GolfEvent, 'members'>,
  round: Pick<Round, 'players'>,
): Map<string, EventMember> {
  const playerIds = new Set(round.players.map((player) => player.id));
  const membersByPlayerId = new Map<string, EventMember>();
  for (const player of round.players) {
    const member =
      event.members.find(({ id }) => id === player.id) ??
      event.members.find((candidate) => !playerIds.has(candidate.id) && isSamePerson(candidate, player));
    if (member) membersByPlayerId.set(player.id, getCreditedMember(event, member));
  }
  return membersByPlayerId;
}
