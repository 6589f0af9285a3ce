import {
  ApiError,
  findUserMember,
  findUserPlayer,
  listCurrentMembers,
  type EventInvitation,
  type EventMember,
  type GolfEvent,
  type JoinDecision,
} from '@golf/core';
import type { Knex } from 'knex';
import { requireProfile } from '../accounts/users';
import { hasBlock } from '../friends/blocks';
import { saveRound } from '../rounds/save-round';
import { lockRound } from '../rounds/storage';
import { listOrganizerIds, requireEventOrganizer } from './access';
import { changeEvent, type EventChange, type Requester } from './change-event';
import { getEventSummary } from './event-list';
import { closeJoinRequest } from './join-requests';
import { addAccountMember } from './members';
import { getEvent, listStartedRoundIds } from './storage';

/** The first decision stands: repeating it does nothing, and the opposite decision is refused. */
export async function decideJoinRequest(change: EventChange, requestId: string, status: JoinDecision): Promise<void> {
  const { trx, event, userId } = change;
  requireEventOrganizer(event, userId);
  const request = await trx('event_join_requests')
    .where({ id: requestId, event_id: event.id })
    .first<{ userId: string; status: string } | undefined>('user_id as userId', 'status');
  if (!request) throw new ApiError('notFound', 'That request no longer exists.');
  if (request.status === status) return;
  if (request.status !== 'pending') throw new ApiError('conflict', `That request was already ${request.status}.`);
  if (status === 'approved') await addAccountMember(change, request.userId);
  else await closeJoinRequest(change, request.userId, status);
}

async function getInvitedEvent(db: Knex, token: string, userId: string, now: Date): Promise<GolfEvent> {
  const [eventId] = await db('events').where('invitation_token', token).pluck<string[]>('id');
  const event = eventId === undefined ? null : await getEvent(db, eventId, now);
  if (!event || (!findUserMember(event, userId) && (await hasBlock(db, userId, listOrganizerIds(event)))))
    throw new ApiError('notFound', 'That invitation no longer works. Ask for a new link.');
  return event;
}

/** A former member returns to their own row, so they can take over nobody's. */
function listReplaceableGuests(event: GolfEvent, userId: string): EventMember[] {
  if (event.members.some((member) => member.userId === userId)) return [];
  return listCurrentMembers(event).filter((member) => member.userId === null);
}

export async function getEventInvitation({ services, userId }: Requester, token: string): Promise<EventInvitation> {
  const event = await getInvitedEvent(services.db, token, userId, services.clock.now());
  return {
    ...(await getEventSummary(services.db, event.id)),
    isJoined: findUserMember(event, userId) !== undefined,
    guests: listReplaceableGuests(event, userId).map(({ id, name }) => ({ id, name })),
  };
}

/** Links the account to the guest's member row, and to the guest's player in each started round of the event. */
async function replaceGuestMember(change: EventChange, memberId: string): Promise<void> {
  const { services, trx, event, userId } = change;
  const member = listReplaceableGuests(event, userId).find(({ id }) => id === memberId);
  if (!member) throw new ApiError('conflict', 'Someone else has already joined as that player.');
  await requireProfile(services, userId, trx);
  await trx('event_members').where('id', memberId).update({ user_id: userId, guest_id: null });
  await closeJoinRequest(change, userId, 'approved');

  for (const roundId of listStartedRoundIds(event)) {
    const previous = await lockRound(trx, roundId);
    const guestPlayer = previous.round.players.find(({ guestId }) => guestId !== null && guestId === member.guestId);
    if (!guestPlayer || findUserPlayer(previous.round, userId)) continue;
    const players = previous.round.players.map((player) =>
      player === guestPlayer ? { ...player, userId, guestId: null } : player,
    );
    await saveRound(services, trx, previous, { ...previous.round, players });
  }
}

/** Joins as the guest `memberId`, or as a new member when it is null. Idempotent. Returns the event's id. */
export async function acceptEventInvitation(
  requester: Requester,
  token: string,
  memberId: string | null,
): Promise<string> {
  const { services, userId } = requester;
  const { id } = await getInvitedEvent(services.db, token, userId, services.clock.now());
  await changeEvent(requester, id, async (change) => {
    // The token may have been replaced while this request waited for the lock.
    await getInvitedEvent(change.trx, token, userId, services.clock.now());
    if (findUserMember(change.event, userId)) return;
    await (memberId === null ? addAccountMember(change, userId) : replaceGuestMember(change, memberId));
  });
  return id;
}
