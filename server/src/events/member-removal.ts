import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError, isOrganizer, listCurrentMembers, removePlanMember, type EventMember } from '@golf/core';
import { createLinkToken } from '../http/link-token';
import { getUserChannel, reauthorizeSockets } from '../realtime/publish';
import { saveRound } from '../rounds/save-round';
import { lockRound } from '../rounds/storage';
import { requireEventMember, requireEventOrganizer } from './access';
import type { EventChange } from './change-event';
import { getCurrentMember, revokeRoundLinks } from './members';
import { writePlan } from './plans';
import { listStartedRoundIds } from './storage';

/** Makes `successor` the owner of the event and of its rounds. */
export async function transferOwnership({ services, trx, event }: EventChange, successor: EventMember): Promise<void> {
  await trx('event_members').where('id', successor.id).update({ role: 'owner' });
  for (const roundId of listStartedRoundIds(event)) {
    const previous = await lockRound(trx, roundId);
    await saveRound(services, trx, previous, { ...previous.round, ownerId: successor.userId });
  }
}

/** Takes the member out of the rounds still to be played. Their row stays, and with it their points and expenses. */
export async function markMemberLeft(change: EventChange, member: EventMember): Promise<void> {
  const { trx, event } = change;
  await trx('event_members').where('id', member.id).update({ has_left: true, role: 'player' });
  for (const plan of event.rounds.filter(({ roundStatus }) => roundStatus === null)) {
    const changedPlan = removePlanMember(plan, member.id, randomUUID);
    if (!isDeepStrictEqual(changedPlan, plan)) await writePlan(trx, event.id, changedPlan);
  }
  if (member.userId === null) return;
  if (isOrganizer(member)) await revokeRoundLinks(change);
  await trx('event_join_requests').where({ event_id: event.id, user_id: member.userId }).delete();
  await reauthorizeSockets(trx, getUserChannel(member.userId));
}

async function leaveEvent(change: EventChange, member: EventMember): Promise<void> {
  if (member.role === 'owner') {
    const successor = listCurrentMembers(change.event).find(({ role }) => role === 'organizer');
    if (!successor) throw new ApiError('conflict', 'Make someone else an organizer first, or delete the event.');
    await transferOwnership(change, successor);
  }
  await markMemberLeft(change, member);
}

/** Any member can leave, and an organizer can remove anyone but the owner. Neither needs the paid tier. */
export async function removeMember(change: EventChange, memberId: string): Promise<void> {
  const { trx, event, userId } = change;
  const ownMember = requireEventMember(event, userId);
  if (ownMember.id === memberId) return leaveEvent(change, ownMember);

  requireEventOrganizer(event, userId);
  const member = getCurrentMember(event, memberId);
  if (member.role === 'owner') throw new ApiError('forbidden', 'The event’s owner can’t be removed.');
  await markMemberLeft(change, member);
  // A removed account must not rejoin through the link that it already holds.
  if (member.userId !== null) await trx('events').where('id', event.id).update({ invitation_token: createLinkToken() });
}
