import { randomUUID } from 'node:crypto';
import {
  ApiError,
  EVENT_LIMITS,
  findPlayedRound,
  getPlannedRoundTitle,
  MEMBER_LIMIT_MESSAGE,
  type EventMember,
  type GolfEvent,
  type MemberUpdate,
  type NewMember,
} from '@golf/core';
import { requireProfile } from '../accounts/users';
import { isUniqueViolation } from '../database/connection';
import { createLinkToken } from '../http/link-token';
import { createNotification } from '../notifications/create-notification';
import { reauthorizeSockets } from '../realtime/publish';
import { getRoundChannel } from '../rounds/save-round';
import { requireEventOrganizer } from './access';
import { requirePlanningAccess, type EventChange } from './change-event';
import { closeJoinRequest } from './join-requests';
import { authorizePeople } from './people';
import { listStartedRoundIds } from './storage';

export function getCurrentMember(event: GolfEvent, memberId: string): EventMember {
  const member = event.members.find(({ id, hasLeft }) => id === memberId && !hasLeft);
  if (!member) throw new ApiError('notFound', 'That person is no longer in the event.');
  return member;
}

/** Inserts a member, or brings back the former member with the same `identityColumn`, along with their history. */
async function upsertMember(
  { trx, event }: EventChange,
  identityColumn: 'user_id' | 'guest_id',
  columns: Record<string, string | number>,
): Promise<void> {
  await trx('event_members')
    .insert({ event_id: event.id, ...columns })
    .onConflict(['event_id', identityColumn])
    .merge({ has_left: false })
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? new ApiError('conflict', 'That member id is already in use.') : error;
    });
  const rows = await trx('event_members').where('event_id', event.id).select<{ has_left: boolean }[]>('has_left');
  if (rows.filter((row) => !row.has_left).length > EVENT_LIMITS.members)
    throw new ApiError('conflict', MEMBER_LIMIT_MESSAGE);
  if (rows.length > EVENT_LIMITS.membersEver)
    throw new ApiError(
      'conflict',
      `An event has at most ${EVENT_LIMITS.membersEver} members, counting those who left.`,
    );
}

/** Adds the account with no access check, and tells them unless they did it themselves. Idempotent. */
export async function addAccountMember(
  change: EventChange,
  userId: string,
  memberId: string = randomUUID(),
): Promise<void> {
  const { services, trx, event } = change;
  await requireProfile(services, userId, trx);
  await upsertMember(change, 'user_id', { id: memberId, user_id: userId });
  await closeJoinRequest(change, userId, 'approved');
  if (userId === change.userId) return;
  await createNotification(services, trx, {
    userId,
    key: `eventJoined:${event.id}`,
    title: 'You’re in',
    body: `You’re now a member of ${event.name}.`,
    path: `/event/${event.id}`,
  });
}

export async function addMembers(change: EventChange, members: NewMember[]): Promise<void> {
  await requirePlanningAccess(change);
  await authorizePeople(change, members);
  for (const { id, name, handicapIndex, userId, guestId } of members) {
    if (userId !== null) await addAccountMember(change, userId, id);
    if (guestId !== null)
      await upsertMember(change, 'guest_id', { id, guest_id: guestId, name, handicap_index: handicapIndex });
  }
}

/** Team points follow a member's team, so a transfer would rewrite the rounds that they have played. */
function requireTeamChangeAllowed(event: GolfEvent, member: EventMember, teamId: string | null): void {
  if (teamId !== null && !event.teams.some((team) => team.id === teamId))
    throw new ApiError('notFound', 'That team is no longer in the event.');
  if (event.scoringMode !== 'teamMatch' || member.teamId === null || member.teamId === teamId) return;
  const playedPlan = findPlayedRound(event, member.id);
  if (playedPlan) {
    const title = getPlannedRoundTitle(event, playedPlan.id);
    throw new ApiError('conflict', `${member.name} played for their team in ${title}, so can’t change teams.`);
  }
}

/** An organizer can read the links of every started round, so those links end with their role. */
export async function revokeRoundLinks({ trx, event }: EventChange): Promise<void> {
  for (const roundId of listStartedRoundIds(event)) {
    await trx('rounds').where('id', roundId).update({ invitation_token: createLinkToken() });
    await reauthorizeSockets(trx, getRoundChannel(roundId));
  }
}

async function updateMember(change: EventChange, update: MemberUpdate): Promise<void> {
  const { trx, event } = change;
  const { id, name, handicapIndex, role, teamId, teeName } = update;
  const member = getCurrentMember(event, id);
  if (role !== undefined && member.role === 'owner')
    throw new ApiError('forbidden', 'The event’s owner is always an organizer.');
  if (member.userId === null && (role === 'organizer' || handicapIndex === null))
    throw new ApiError('invalid', `${member.name} needs an account for that.`);
  if (teamId !== undefined) requireTeamChangeAllowed(event, member, teamId);
  // knex leaves out the columns whose value is undefined.
  await trx('event_members')
    .where({ id })
    .update({ id, name, handicap_index: handicapIndex, role, team_id: teamId, tee_name: teeName });
  if (role === 'player' && member.role === 'organizer') await revokeRoundLinks(change);
}

/** Roles can change without the paid tier, so that a subscriber can take over a lapsed event. */
export async function updateMembers(change: EventChange, updates: MemberUpdate[]): Promise<void> {
  const changesOnlyRoles = updates.every((update) => Object.keys(update).every((key) => ['id', 'role'].includes(key)));
  if (changesOnlyRoles) requireEventOrganizer(change.event, change.userId);
  else await requirePlanningAccess(change);
  for (const update of updates) await updateMember(change, update);
}
