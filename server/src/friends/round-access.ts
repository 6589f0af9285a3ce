import type { Round } from '@golf/core';
import type { Knex } from 'knex';
import { listMemberIds } from '../rounds/members';
import { hasBlock } from './blocks';

export async function listFriendIds(db: Knex, userId: string): Promise<string[]> {
  return db('relationships').where({ user_id: userId, relationship: 'friend' }).pluck('other_id');
}

/** True when a block between `userId` and the round's owner or players forbids joining. */
export async function isBlockedFromRound(db: Knex, round: Round, userId: string): Promise<boolean> {
  const memberIds = listMemberIds(round);
  return !memberIds.includes(userId) && hasBlock(db, userId, memberIds);
}
