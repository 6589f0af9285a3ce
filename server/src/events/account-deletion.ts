import { ANONYMOUS_PLAYER_NAME, findUserMember, listCurrentMembers } from '@golf/core';
import type { Knex } from 'knex';
import type { Services } from '../services';
import { changeEventInTransaction, type EventChange } from './change-event';
import { deleteEvent } from './events';
import { markMemberLeft, transferOwnership } from './member-removal';
import { listPersonEventIds, updateSubstitutes } from './person-events';

/** The event passes to a co-organizer, or else to its longest-standing account. With neither, it is deleted. */
async function anonymizeMember(change: EventChange): Promise<void> {
  const { trx, event, userId } = change;
  const member = findUserMember(event, userId);
  if (member?.role === 'owner') {
    const accounts = listCurrentMembers(event).filter((other) => other.userId !== null && other !== member);
    const successor = accounts.find(({ role }) => role === 'organizer') ?? accounts[0];
    if (!successor) return deleteEvent(change);
    await transferOwnership(change, successor);
  }
  if (member) await markMemberLeft(change, member);
  await trx('event_members')
    .whereIn('merged_into_id', trx('event_members').where({ event_id: event.id, user_id: userId }).select('id'))
    .update({ name: ANONYMOUS_PLAYER_NAME, handicap_index: null });
  await trx('event_members')
    .where({ event_id: event.id, user_id: userId })
    .update({ user_id: null, guest_id: userId, name: ANONYMOUS_PLAYER_NAME, handicap_index: null });
  await updateSubstitutes(change, { userId }, { userId: null, guestId: userId, name: ANONYMOUS_PLAYER_NAME });
}

export async function removeAccountFromEvents(
  services: Services,
  trx: Knex.Transaction,
  userId: string,
): Promise<void> {
  for (const eventId of await listPersonEventIds(trx, { userId }))
    await changeEventInTransaction({ services, userId }, trx, eventId, anonymizeMember);
}
