import { createRange, getItem } from '../collections';
import type { RoundResult, RoundStatus } from '../formats/result';
import type { Match } from '../rounds/match';
import { isSamePerson, type Round } from '../rounds/round';
import type { GolfEvent } from './event';
import { findPlayableFormat, hasSides } from './event-formats';
import type { RoundPlan, Substitute } from './planned-round';
import { mapPlayersToMembers } from './round-setup';

/** For its event a round is final once the matches that count are, even if the card is incomplete. */
export function getEventRoundStatus({ status, matches }: RoundResult): RoundStatus {
  const countedResults = matches.filter((result) => !result.match.isSide);
  const isDecided = countedResults.length > 0 && countedResults.every((result) => result.isFinal);
  return status === 'live' && isDecided ? 'final' : status;
}

function getSides(match: Match): string[][] {
  return 'sides' in match ? match.sides : [match.playerIds];
}

/**
 * Returns `plan` with the course, groups, matchups and substitutes of its started `round`, which can differ after
 * an offline start or a change on the scorecard. Side matches and players who count for no member are left out.
 */
export function applyRoundToPlan(event: GolfEvent, plan: RoundPlan, round: Round): RoundPlan {
  const { courseId, courseName, tees, holes, players } = round;
  const membersByPlayerId = mapPlayersToMembers(event, round);
  const toMemberIds = (playerIds: string[]): string[] => playerIds.flatMap((id) => membersByPlayerId.get(id)?.id ?? []);

  const matchups = round.matches
    .filter((match) => !match.isSide)
    .map((match) => ({ id: match.id, format: match.format, sides: getSides(match).map(toMemberIds) }))
    .filter(({ sides }) => sides.every((side) => side.length > 0));
  const isFormatKept = matchups.some((matchup) => matchup.format === findPlayableFormat(plan.format, matchup.sides));
  const format = isFormatKept ? plan.format : (matchups[0]?.format ?? plan.format);

  // Empty groups stay, so that each group keeps its number and tee time.
  const groups = createRange(1, Math.max(0, ...players.map((player) => player.group))).map((groupNumber) => ({
    teeTime: plan.groups[groupNumber - 1]?.teeTime ?? null,
    memberIds: toMemberIds(players.filter((player) => player.group === groupNumber).map((player) => player.id)),
  }));
  const substitutes = players.flatMap((player): Substitute[] => {
    const { id, name, handicapIndex, userId, guestId } = player;
    const member = membersByPlayerId.get(id);
    const hasIdentity = (userId === null) !== (guestId === null);
    const isSubstitute = member && hasIdentity && !isSamePerson(member, player) && member.name !== name;
    return isSubstitute ? [{ memberId: member.id, name, handicapIndex, userId, guestId }] : [];
  });
  const playingIds = toMemberIds(players.map((player) => player.id));

  return {
    ...plan,
    courseId,
    courseName,
    tees,
    teeId: tees.some((tee) => tee.id === plan.teeId) ? plan.teeId : getItem(tees, 0).id,
    holes,
    format,
    groups,
    matchups: matchups.filter((matchup) => hasSides(matchup.format) === hasSides(format)),
    substitutes,
    absentMemberIds: plan.absentMemberIds.filter((id) => !playingIds.includes(id)),
  };
}
