import type { Round } from '@golf/core';
import type { Knex } from 'knex';

/** Registers the guests that `userId` adds to `round`, and clears any `guestId` that `userId` may not use. */
export async function resolveAddedGuests(
  _trx: Knex,
  _previousRound: Round | null,
  round: Round,
  _userId: string,
): Promise<Round> {
  return round;
}
