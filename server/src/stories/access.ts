import { ApiError } from '@golf/core';
import type { Knex } from 'knex';

/**
 * Selects the `round_stories` rows that the paid tier opens to `userId`: those of event rounds, and those that existed
 * before the user's subscription ends or ended. It does not check that the user may open the round.
 */
export function selectUnlockedStories(db: Knex, userId: string): Knex.QueryBuilder {
  return db('round_stories').whereRaw(
    '(is_covered_by_event or first_final_at < (select pro_expires_at from users where id = ?))',
    [userId],
  );
}

export async function requireUnlockedStories(db: Knex, userId: string, roundId: string): Promise<void> {
  const row = await selectUnlockedStories(db, userId).where('round_id', roundId).first('round_id');
  if (!row) throw new ApiError('subscriptionRequired', 'Match stories come with Pro.');
}
