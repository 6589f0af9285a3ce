import {
  ANONYMOUS_PLAYER_NAME,
  ApiError,
  findPlanError,
  findUserMember,
  listCurrentMembers,
  type Substitute,
} from '@golf/core';
import type { Knex } from 'knex';
import type { Services } from '../services';
import { changeEventInTransaction, type EventChange } from './change-event';
import { deleteEvent } from './events';
import { closeJoinRequest } from './join-requests';
import { markMemberLeft, transferOwnership } from './member-removal';
import { getEvent } from './storage';

type Identity = { userId: string } | { guestId: string };

function selectSubstitutePlans(trx: Knex, identity: Identity): Knex.QueryBuilder {
  return trx('event_rounds').whereRaw(`plan -> 'substitutes' @> ?`, [JSON.stringify([identity])]);
}

/** Lists, in lock order, the events in which `identity` is or was a member or is a substitute. */
async function listPersonEventIds(trx: Knex, identity: Identity): Promise<string[]> {
  const columns = 'userId' in identity ? { user_id: identity.userId } : { guest_id: identity.guestId };
  const memberEventIds = await trx('event_members').where(columns).pluck<string[]>('event_id');
  const substituteEventIds = await selectSubstitutePlans(trx, identity).pluck<string[]>('event_id');
  return [...new Set([...memberEventIds, ...substituteEventIds])].sort();
}

/** Merges `fields` into every substitute with `identity`, in the event's removed plans too. */
async function updateSubstitutes(
  { trx, event }: EventChange,
  identity: Identity,
  fields: Partial<Substitute>,
): Promise<void> {
  const plan = trx.raw(
    `jsonb_set(plan, '{substitutes}', (
       select jsonb_agg(case when substitute @> :identity then substitute || :fields else substitute end)
       from jsonb_array_elements(plan -> 'substitutes') substitute))`,
    { identity: JSON.stringify(identity), fields: JSON.stringify(fields) },
  );
  await selectSubstitutePlans(trx, identity)
    .where('event_id', event.id)
    .update({ plan, revision: trx.raw('revision + 1') });
}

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

/** An account that already has a member row keeps it; the guest's row then stays behind as a former member. */
async function transferGuestMember(change: EventChange, guestId: string): Promise<void> {
  const { services, trx, event, userId } = change;
  const guestMember = event.members.find((member) => member.guestId === guestId);
  if (guestMember && event.members.some((member) => member.userId === userId)) {
    await markMemberLeft(change, guestMember);
  } else if (guestMember) {
    await trx('event_members').where('id', guestMember.id).update({ user_id: userId, guest_id: null });
    if (!guestMember.hasLeft) await closeJoinRequest(change, userId, 'approved');
  }
  await updateSubstitutes(change, { guestId }, { userId, guestId: null });

  const changedEvent = await getEvent(trx, event.id, services.clock.now());
  if (changedEvent.rounds.some((plan) => plan.roundStatus === null && findPlanError(changedEvent, plan) !== null))
    throw new ApiError('conflict', `You and this guest are down for the same round of ${event.name}.`);
}

export async function transferGuestEvents(
  services: Services,
  trx: Knex.Transaction,
  guestId: string,
  userId: string,
): Promise<void> {
  for (const eventId of await listPersonEventIds(trx, { guestId }))
    await changeEventInTransaction({ services, userId }, trx, eventId, (change) =>
      transferGuestMember(change, guestId),
    );
}

export async function exportEventData({ db }: Services, userId: string): Promise<Record<string, unknown>> {
  return {
    events: await db('event_members as members')
      .join('events', 'events.id', 'members.event_id')
      .leftJoin('event_teams as teams', 'teams.id', 'team_id')
      .where('user_id', userId)
      .select('events.id', 'settings', 'role', 'teams.name as team', 'tee_name as teeName')
      .select('handicap_index as fixedHandicapIndex', 'has_left as hasLeft'),
    eventJoinRequests: await db('event_join_requests')
      .where('user_id', userId)
      .select('event_id as eventId', 'status', 'created_at as createdAt'),
  };
}
