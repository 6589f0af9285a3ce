import { ApiError, isSamePerson, listCurrentMembers, requireDefined, type Round, type Substitute } from '@golf/core';
import type { Knex } from 'knex';
import { resolveAddedGuests } from '../guests/round-access';
import { requireEventMember } from './access';
import { lockEvent } from './storage';

async function findRole(db: Knex, round: Round, userId: string): Promise<string | undefined> {
  if (round.eventId === null) return undefined;
  const [role] = await db('event_members')
    .where({ event_id: round.eventId, user_id: userId, has_left: false })
    .pluck<string[]>('role');
  return role;
}

/** True when `userId`, who is not one of the round's players, may watch it as a member of its event. */
export async function canOpenEventRound(db: Knex, round: Round, userId: string): Promise<boolean> {
  return (await findRole(db, round, userId)) !== undefined;
}

/** True when `userId`, who is not one of the round's players, may change it as an organizer of its event. */
export async function canScoreEventRound(db: Knex, round: Round, userId: string): Promise<boolean> {
  const role = await findRole(db, round, userId);
  return role !== undefined && role !== 'player';
}

/** Lists the accounts that are members of the event. */
export function listEventUserIds(db: Knex, eventId: string): Promise<string[]> {
  return db('event_members').where({ event_id: eventId, has_left: false }).whereNotNull('user_id').pluck('user_id');
}

/**
 * Turns a new round whose event no longer exists into an ordinary round, so that its scores are not refused.
 * Refuses an ordinary round under a planned round's id, which would keep the planned round from starting.
 */
export async function detachFromDeletedEvent(db: Knex, round: Round): Promise<Round> {
  if (round.eventId !== null && (await db('events').where('id', round.eventId).first('id'))) return round;
  if (await db('event_rounds').where('round_id', round.id).first('id'))
    throw new ApiError('forbidden', 'That round belongs to an event.');
  return { ...round, eventId: null };
}

/**
 * Authorizes the `create` op of a round with an `eventId`, and returns the round to store. The phone may have
 * started offline from an older plan. What it played stands: a plan that was skipped or removed meanwhile comes
 * back, and no subscription is needed. Only the links to accounts and guests are checked against the event.
 */
export async function authorizeEventRound(trx: Knex, round: Round, userId: string, now: Date): Promise<Round> {
  const event = await lockEvent(trx, requireDefined(round.eventId, 'round.eventId'), now);
  requireEventMember(event, userId);
  const [row] = await trx('event_rounds')
    .where({ event_id: event.id, round_id: round.id })
    .update({ is_skipped: false, is_removed: false })
    .returning<{ plan: { substitutes: Substitute[] } }[]>('plan');
  if (!row) throw new ApiError('forbidden', 'That round is not in the event’s plan.');

  const members = listCurrentMembers(event);
  const people = [...members, ...row.plan.substitutes];
  const players = round.players.map((player) =>
    people.some((person) => person.userId !== null && person.userId === player.userId)
      ? { ...player, guestId: null }
      : { ...player, userId: null },
  );
  const ownerId = members.find(({ role }) => role === 'owner')?.userId ?? userId;
  const eventRound = { ...round, ownerId, players };
  const plannedPlayers = players.filter((player) => people.some((person) => isSamePerson(person, player)));
  return resolveAddedGuests(trx, { ...eventRound, players: plannedPlayers }, eventRound, userId);
}
