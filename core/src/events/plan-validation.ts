import { hasDuplicates } from '../collections';
import { joinNames } from '../format-text';
import { isOneBallFormat } from '../rounds/match';
import { findSetupError } from '../sync/setup-ops';
import { getEventMember, listCurrentMembers, type EventMember, type GolfEvent } from './event';
import { hasSides } from './event-formats';
import { isAwaitingStart, listPlayingMemberIds, type Matchup, type RoundPlan } from './planned-round';
import { createPlannedRoundSetup } from './round-setup';

/** Returns a member whose matchups need them to play more than one ball. */
function findBallConflict(plan: RoundPlan): string | undefined {
  const listBalls = (memberId: string): string[] =>
    plan.matchups.flatMap(({ format, sides }) =>
      sides
        .filter((side) => side.includes(memberId))
        .map((side) => (isOneBallFormat(format) ? [...side].sort().join() : memberId)),
    );
  return listPlayingMemberIds(plan).find((memberId) => new Set(listBalls(memberId)).size > 1);
}

/** Returns the user-facing reason why `plan` cannot be saved, or null. A plan without groups is valid. */
export function findPlanError(event: GolfEvent, plan: RoundPlan): string | null {
  const currentIds = listCurrentMembers(event).map((member) => member.id);
  const listedIds = [...listPlayingMemberIds(plan), ...plan.absentMemberIds];
  const substitutedIds = plan.substitutes.map((substitute) => substitute.memberId);
  if ([...listedIds, ...substitutedIds].some((memberId) => !currentIds.includes(memberId)))
    return 'Everyone in a round must be a member of the event.';
  if (hasDuplicates(listedIds)) return 'A member is either in one group or absent.';
  if (hasDuplicates(substitutedIds)) return 'A member can have only one substitute.';
  if (!plan.tees.some((tee) => tee.id === plan.teeId)) return 'Pick a tee of this course.';
  const setupError = findSetupError(createPlannedRoundSetup(event, plan));
  if (setupError) return setupError;
  const conflictId = findBallConflict(plan);
  return conflictId
    ? `${getEventMember(event, conflictId).name} shares a ball in one match, so can’t play a different ball in another.`
    : null;
}

/** True when each side of `matchup` is from one team, and the teams differ. */
export function isTeamMatchup(event: GolfEvent, matchup: Matchup): boolean {
  const teamIds = matchup.sides.flatMap((side) => [
    ...new Set(side.map((memberId) => getEventMember(event, memberId).teamId)),
  ]);
  return teamIds.length === matchup.sides.length && !teamIds.includes(null) && !hasDuplicates(teamIds);
}

function describeMembers(members: EventMember[]): string {
  return members.length > 3 ? `${members.length} people` : joinNames(members.map((member) => member.name));
}

/** Returns a user-facing note when the people or teams have changed since the matchups were made, or null. */
export function findOutdatedMatchupsNote(event: GolfEvent): string | null {
  const plans = event.rounds.filter((plan) => isAwaitingStart(plan) && plan.groups.length > 0);
  const sidedMatchups = plans.filter((plan) => hasSides(plan.format)).flatMap((plan) => plan.matchups);
  if (event.scoringMode === 'teamMatch' && sidedMatchups.some((matchup) => !isTeamMatchup(event, matchup)))
    return 'Some matches aren’t one team against another.';

  const listedIds = new Set(plans.flatMap((plan) => [...listPlayingMemberIds(plan), ...plan.absentMemberIds]));
  const unlistedMembers = listCurrentMembers(event).filter((member) => !listedIds.has(member.id));
  const unassignedMembers = unlistedMembers.filter((member) => member.teamId === null);
  if (event.scoringMode === 'teamMatch' && unassignedMembers.length > 0)
    return `Not on a team, so left out: ${describeMembers(unassignedMembers)}.`;
  return plans.length > 0 && unlistedMembers.length > 0
    ? `In none of the coming rounds: ${describeMembers(unlistedMembers)}.`
    : null;
}
