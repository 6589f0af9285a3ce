import type { Knex } from 'knex';

/** True when `userId` has blocked, or is blocked by, at least one of `otherIds`. */
export async function hasBlock(db: Knex, userId: string, otherIds: readonly string[]): Promise<boolean> {
  const block = await db('blocks')
    .where((query) => query.where('blocker_id', userId).whereIn('blocked_id', otherIds))
    .orWhere((query) => query.where('blocked_id', userId).whereIn('blocker_id', otherIds))
    .first('blocker_id');
  return block !== undefined;
}

export async function unblockUser(db: Knex, userId: string, otherId: string): Promise<void> {
  await db('blocks').where({ blocker_id: userId, blocked_id: otherId }).delete();
}
