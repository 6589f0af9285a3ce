import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  EVENT_LIMITS,
  eventSettingsSchema,
  isOrganizer,
  type EventDetail,
  type EventSettings,
} from '@golf/core';
import { hasSubscription, requireSubscription } from '../accounts/subscription';
import { deleteFollowCode, saveFollowCode } from '../follow/follow-codes';
import { createLinkToken } from '../http/link-token';
import { reauthorizeSockets } from '../realtime/publish';
import { getRoundChannel, saveRound } from '../rounds/save-round';
import { lockRound } from '../rounds/storage';
import { listOrganizerIds, requireEventMember } from './access';
import { requirePlanningAccess, type EventChange, type Requester } from './change-event';
import { getEventChannel } from './channel';
import { listJoinRequests, withdrawRequestNotifications } from './join-requests';
import { addAccountMember } from './members';
import { getEvent, listStartedRoundIds } from './storage';

export async function getEventDetail({ services, userId }: Requester, eventId: string): Promise<EventDetail> {
  const { db, clock } = services;
  const event = await getEvent(db, eventId, clock.now());
  const canOrganize = isOrganizer(requireEventMember(event, userId));
  const [invitationToken = null] = canOrganize
    ? await db('events').where('id', eventId).pluck<string[]>('invitation_token')
    : [];
  return {
    ...event,
    invitationToken,
    joinRequests: canOrganize ? await listJoinRequests(db, eventId) : [],
    hasSubscription: await hasSubscription(db, listOrganizerIds(event), clock.now()),
  };
}

/** Does nothing when `eventId` exists, so that a retry is safe. */
export function createEvent({ services, userId }: Requester, eventId: string, settings: EventSettings): Promise<void> {
  const now = services.clock.now();
  return services.db.transaction(async (trx) => {
    await requireSubscription(trx, [userId], now, 'Trips and seasons need Pro.');
    const insertedRows = await trx('events')
      .insert({ id: eventId, settings: JSON.stringify(settings), invitation_token: createLinkToken(), created_at: now })
      .onConflict('id')
      .ignore()
      .returning('id');
    if (insertedRows.length === 0) return;

    const ownedIds = await trx('event_members').where({ user_id: userId, role: 'owner' }).pluck('id');
    if (ownedIds.length >= EVENT_LIMITS.eventsPerOwner)
      throw new ApiError('conflict', `You can run at most ${EVENT_LIMITS.eventsPerOwner} events. Delete an old one.`);
    await addAccountMember({ services, trx, userId, event: await getEvent(trx, eventId, now) }, userId);
    await trx('event_members').where('event_id', eventId).update({ role: 'owner' });
    await saveFollowCode(trx, { type: 'event', id: eventId }, null, now);
  });
}

export async function saveSettings(change: EventChange, revision: number, settings: EventSettings): Promise<void> {
  await requirePlanningAccess(change);
  const { trx, event } = change;
  if (isDeepStrictEqual(eventSettingsSchema.parse(event), settings)) return;
  if (revision !== event.settingsRevision)
    throw new ApiError('conflict', 'Another organizer just changed these settings. Check them and save again.');
  await trx('events')
    .where('id', event.id)
    .update({ settings: JSON.stringify(settings), settings_revision: revision + 1 });
}

/** Deletes the plans, standings and expenses. Started rounds stay with their players as ordinary rounds. */
export async function deleteEvent(change: EventChange): Promise<void> {
  const { services, trx, event, userId } = change;
  if (requireEventMember(event, userId).role !== 'owner')
    throw new ApiError('forbidden', 'Only the event’s owner can delete it.');
  for (const roundId of listStartedRoundIds(event)) {
    const previous = await lockRound(trx, roundId);
    await saveRound(services, trx, previous, { ...previous.round, eventId: null });
    await reauthorizeSockets(trx, getRoundChannel(roundId));
  }
  for (const request of await listJoinRequests(trx, event.id)) await withdrawRequestNotifications(change, request.id);
  await deleteFollowCode(trx, { type: 'event', id: event.id });
  await trx('events').where('id', event.id).delete();
  await reauthorizeSockets(trx, getEventChannel(event.id));
}
