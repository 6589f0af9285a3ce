import { ApiError, findUserMember, type JoinDecision, type JoinRequest } from '@golf/core';
import type { Knex } from 'knex';
import { getUser } from '../accounts/users';
import { hasBlock } from '../friends/blocks';
import { listFriendIds } from '../friends/round-access';
import { createNotifications, withdrawNotifications } from '../notifications/create-notification';
import { listOrganizerIds } from './access';
import type { EventChange } from './change-event';

function getNotificationKey(requestId: string): string {
  return `joinRequest:${requestId}`;
}

/** Lists the pending requests, oldest first. */
export function listJoinRequests(db: Knex, eventId: string): Promise<JoinRequest[]> {
  return db('event_join_requests as requests')
    .join('users', 'users.id', 'user_id')
    .where({ event_id: eventId, status: 'pending' })
    .orderBy('requests.created_at')
    .select<JoinRequest[]>('requests.id', 'display_name as name', 'username', 'handicap_index as handicapIndex');
}

/** Asking again, even after a decline, changes nothing and notifies nobody. */
export async function requestToJoin({ services, trx, event, userId }: EventChange): Promise<void> {
  if (findUserMember(event, userId)) return;
  const organizerIds = listOrganizerIds(event);
  const friendIds = await listFriendIds(trx, userId);
  if (!organizerIds.some((id) => friendIds.includes(id)) || (await hasBlock(trx, userId, organizerIds)))
    throw new ApiError('forbidden', 'You can’t ask to join that event. Ask an organizer for its invitation link.');

  const [request] = await trx('event_join_requests')
    .insert({ event_id: event.id, user_id: userId, status: 'pending', created_at: services.clock.now() })
    .onConflict(['event_id', 'user_id'])
    .ignore()
    .returning<{ id: string }[]>('id');
  if (!request) return;
  const { displayName } = await getUser(services, userId, trx);
  const notification = {
    key: getNotificationKey(request.id),
    title: 'Request to join',
    body: `${displayName} asks to join ${event.name}.`,
    path: `/event/${event.id}`,
    namedUserId: userId,
  };
  await createNotifications(
    services,
    trx,
    organizerIds.map((organizerId) => ({ ...notification, userId: organizerId })),
  );
}

export function withdrawRequestNotifications({ trx, event }: EventChange, requestId: string): Promise<void> {
  const key = getNotificationKey(requestId);
  return withdrawNotifications(
    trx,
    event.members.flatMap(({ userId }) => (userId === null ? [] : { userId, key })),
  );
}

/** Records the decision on the user's request, if they made one, and takes it out of the organizers' inboxes. */
export async function closeJoinRequest(change: EventChange, userId: string, status: JoinDecision): Promise<void> {
  const [request] = await change
    .trx('event_join_requests')
    .where({ event_id: change.event.id, user_id: userId })
    .update({ status })
    .returning<{ id: string }[]>('id');
  if (request) await withdrawRequestNotifications(change, request.id);
}
