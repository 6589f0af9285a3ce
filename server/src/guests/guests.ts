import { ANONYMOUS_PLAYER_NAME } from '@golf/core';
import type { Knex } from 'knex';

export interface NewGuest {
  id: string;
  name: string;
  handicapIndex: number;
}

export interface Guest {
  id: string;
  /** Null for a deleted account, and once the host's account is deleted. */
  hostId: string | null;
  /** The account that has claimed the guest's history. */
  claimedBy: string | null;
}

/** Inside a transaction, the row lock makes a concurrent claim wait until the transaction ends. */
export function findGuest(db: Knex, guestId: string): Promise<Guest | undefined> {
  return db('guests')
    .where('id', guestId)
    .forKeyShare()
    .first<Guest | undefined>('id', 'host_id as hostId', 'claimed_by as claimedBy');
}

/**
 * Registers `guest` under `hostId`. Idempotent. Returns false when `guest.id` belongs to an
 * account, to another host's guest or to a claimed guest.
 */
export async function registerGuest(
  trx: Knex,
  hostId: string,
  { id, name, handicapIndex }: NewGuest,
): Promise<boolean> {
  await trx.raw(
    `insert into guests (id, host_id, name, handicap_index)
     select :id, :hostId, :name, :handicapIndex where not exists (select from users where id = :id)
     on conflict do nothing`,
    { id, hostId, name, handicapIndex },
  );
  const guest = await findGuest(trx, id);
  return guest?.hostId === hostId && guest.claimedBy === null;
}

/** Registers the guest that replaces a deleted account. It takes over the account's id, and has no host who could hand it on. */
export async function registerAnonymousGuest(trx: Knex, userId: string): Promise<void> {
  await trx('guests').insert({ id: userId, name: ANONYMOUS_PLAYER_NAME, handicap_index: 0 });
}

/** Erases the names of the host's guests who are in no round. Their ids stay reserved. */
export async function eraseUnusedGuests(trx: Knex, hostId: string): Promise<void> {
  await trx('guests')
    .where('host_id', hostId)
    .whereRaw('not exists (select from guest_rounds where guest_id = guests.id)')
    .update({ name: ANONYMOUS_PLAYER_NAME, handicap_index: 0 });
}
