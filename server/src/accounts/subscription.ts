import { ApiError } from '@golf/core';
import type { Knex } from 'knex';

/** True when at least one of `userIds` has the paid tier at `now`. */
export async function hasSubscription(db: Knex, userIds: readonly string[], now: Date): Promise<boolean> {
  const subscriber = await db('users').whereIn('id', userIds).where('pro_expires_at', '>', now).first('id');
  return subscriber !== undefined;
}

/** Throws `subscriptionRequired`, on which the app opens the Paywall. `message` is shown to the user. */
export async function requireSubscription(
  db: Knex,
  userIds: readonly string[],
  now: Date,
  message: string,
): Promise<void> {
  if (!(await hasSubscription(db, userIds, now))) throw new ApiError('subscriptionRequired', message);
}
