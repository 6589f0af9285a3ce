import type { OpContext, SyncRequest } from '@golf/core';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';

/** Live scoring sends smaller batches, which are not counted and so cost no query. */
const MIN_COUNTED_OP_COUNT = 10;
const DAY_MINUTES = 24 * 60;

const NEW_ROUNDS_PER_SENDER: RateLimit = {
  name: 'newRound',
  maxCount: 2000,
  windowMinutes: DAY_MINUTES,
  message: 'That’s too many new rounds in a day. This one stays on your phone and is sent tomorrow.',
};
const OPS_PER_SENDER: RateLimit = {
  name: 'batchedOp',
  maxCount: 200_000,
  windowMinutes: DAY_MINUTES,
  message: 'That’s too many changes in a day. They stay on your phone and are sent tomorrow.',
};

/** Bounds what one account, or the guests of one round, can store. Call it outside the batch's transaction. */
export async function consumeBatchLimits(
  services: Services,
  { actor, roundId }: OpContext,
  ops: SyncRequest['ops'],
): Promise<void> {
  const senderId = actor.type === 'user' ? `user:${actor.userId}` : `round:${roundId}`;
  if (ops.some((op) => op.type === 'create')) await consumeRateLimit(services, NEW_ROUNDS_PER_SENDER, senderId);
  if (ops.length >= MIN_COUNTED_OP_COUNT) await consumeRateLimit(services, OPS_PER_SENDER, senderId, ops.length);
}
