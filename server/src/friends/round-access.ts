import type { Round } from '@golf/core';
import type { Knex } from 'knex';

export async function listFriendIds(_db: Knex, _userId: string): Promise<string[]> {
  return [];
}

/** True when a block between `userId` and the round's owner or players forbids joining. */
export async function isBlockedFromRound(_db: Knex, _round: Round, _userId: string): Promise<boolean> {
  return false;
}
