import { randomUUID } from 'node:crypto';
import type { Round, RoundPlayer } from '@golf/core';
import type { Knex } from 'knex';
import { listEventUserIds } from '../events/round-access';
import { listFriendIds } from '../friends/round-access';
import { listMemberIds } from '../rounds/members';
import { findGuest, registerGuest, type NewGuest } from './guests';

type Identity = Pick<RoundPlayer, 'userId' | 'guestId'>;

/** Returns the id of the guest that stands for `guest` in the rounds of `hostId`, creating it on first use. */
async function copyGuest(trx: Knex, hostId: string, guest: NewGuest): Promise<string> {
  const copyColumns = { host_id: hostId, copied_from_id: guest.id, claimed_by: null };
  const existingCopy = await trx('guests').where(copyColumns).forKeyShare().first<{ id: string } | undefined>('id');
  if (existingCopy) return existingCopy.id;
  const id = randomUUID();
  await trx('guests').insert({ ...copyColumns, id, name: guest.name, handicap_index: guest.handicapIndex });
  return id;
}

/** A guest id is kept only in rounds that its host can open, because the host's link gives access to all of them. */
async function resolveIdentity(trx: Knex, round: Round, addedGuest: NewGuest, userId: string): Promise<Identity> {
  if (await registerGuest(trx, userId, addedGuest)) return { userId: null, guestId: addedGuest.id };

  const guest = await findGuest(trx, addedGuest.id);
  const eventUserIds = round.eventId ? await listEventUserIds(trx, round.eventId) : [];
  if (guest?.claimedBy) {
    const addableIds = [userId, ...eventUserIds, ...(await listFriendIds(trx, userId))];
    if (addableIds.includes(guest.claimedBy)) return { userId: guest.claimedBy, guestId: null };
  } else if (guest?.hostId && [...listMemberIds(round), ...eventUserIds].includes(guest.hostId)) {
    return { userId: null, guestId: guest.id };
  }
  return { userId: null, guestId: await copyGuest(trx, userId, addedGuest) };
}

/** Registers the guests that `userId` adds to `round`, and replaces any `guestId` that `userId` may not use. */
export async function resolveAddedGuests(
  trx: Knex,
  previousRound: Round | null,
  round: Round,
  userId: string,
): Promise<Round> {
  const players = [...round.players];
  for (const [index, player] of round.players.entries()) {
    if (player.guestId === null || previousRound?.players.some(({ id }) => id === player.id)) continue;
    players[index] = { ...player, guestId: null };
    if (player.userId !== null) continue;

    const identity = await resolveIdentity(trx, round, { ...player, id: player.guestId }, userId);
    const isInRound = players.some((other) => other.userId === identity.userId && other.guestId === identity.guestId);
    if (!isInRound) players[index] = { ...player, ...identity };
  }
  return { ...round, players };
}
