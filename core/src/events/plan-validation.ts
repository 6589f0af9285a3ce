import { hasDuplicates } from '../collections';
import { isOneBallFormat } from '../rounds/match';
import { findSetupError } from '../sync/setup-ops';
import { getEventMember, listCurrentMembers, type GolfEvent } from './event';
import { listPlayingMemberIds, type Matchup, type RoundPlan } from './planned-round';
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
