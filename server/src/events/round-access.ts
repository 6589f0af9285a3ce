import { ApiError, type Round } from '@golf/core';
import type { Knex } from 'knex';

/** True when the round's event lets `userId`, who is not one of its players, open and score it. */
export async function canOpenEventRound(_db: Knex, _round: Round, _userId: string): Promise<boolean> {
  return false;
}

/** Lists the accounts that are members of the event. */
export async function listEventUserIds(_db: Knex, _eventId: string): Promise<string[]> {
  return [];
}

/** Authorizes the `create` op of a round with an `eventId`, including its players' account and guest links. Returns the round to store. */
export async function authorizeEventRound(_trx: Knex, _round: Round, _userId: string, _now: Date): Promise<Round> {
  throw new ApiError('forbidden', 'You’re not a member of that event.');
}
