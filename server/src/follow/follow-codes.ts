import { randomInt } from 'node:crypto';
import { ApiError, FOLLOW_CODE_ALPHABET, FOLLOW_CODE_LENGTH } from '@golf/core';
import { addHours } from 'date-fns/addHours';
import type { Knex } from 'knex';
import { checkRateLimit, consumeDistinctRateLimit, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';

const LIFETIME_AFTER_FINAL_HOURS = 7 * 24;

const MISSES_PER_ADDRESS: RateLimit = {
  name: 'followCodeMiss',
  maxCount: 200,
  windowMinutes: 10,
  message: 'Too many wrong codes from this network. Try again in 10 minutes.',
};

interface FollowTarget {
  type: 'round' | 'event';
  id: string;
}

export interface FollowCode {
  code: string;
  expiresAt: Date | null;
}

export function isFollowCodeValid(followCode: Pick<FollowCode, 'expiresAt'>, now: Date): boolean {
  return followCode.expiresAt === null || followCode.expiresAt > now;
}

function generateCode(): string {
  return Array.from(
    { length: FOLLOW_CODE_LENGTH },
    () => FOLLOW_CODE_ALPHABET[randomInt(FOLLOW_CODE_ALPHABET.length)],
  ).join('');
}

export async function deleteFollowCode(db: Knex, target: FollowTarget): Promise<void> {
  await db('follow_codes').where({ target_type: target.type, target_id: target.id }).delete();
}

/**
 * Sets the expiry of the target's code: seven days after `finalAt`, or never while `finalAt` is null.
 * A target without a valid code gets a new one, so that an expired code never works again.
 */
export async function saveFollowCode(
  trx: Knex.Transaction,
  target: FollowTarget,
  finalAt: Date | null,
  now: Date,
): Promise<FollowCode> {
  const targetColumns = { target_type: target.type, target_id: target.id };
  const expiresAt = finalAt && addHours(finalAt, LIFETIME_AFTER_FINAL_HOURS);
  const current = await trx('follow_codes')
    .where(targetColumns)
    .first<FollowCode | undefined>('code', 'expires_at as expiresAt');
  if (current && isFollowCodeValid(current, now)) {
    await trx('follow_codes').where(targetColumns).update({ expires_at: expiresAt });
    return { code: current.code, expiresAt };
  }

  if (current) await deleteFollowCode(trx, target);
  for (;;) {
    const code = generateCode();
    const insertedRows = await trx('follow_codes')
      .insert({ ...targetColumns, code, expires_at: expiresAt })
      .onConflict('code')
      .ignore()
      .returning('code');
    if (insertedRows.length > 0) return { code, expiresAt };
  }
}

export function createUnknownCodeError(): ApiError {
  return new ApiError(
    'notFound',
    'Nothing to follow with that code. Check it, or ask for a new one: codes expire a week after the round.',
    'code',
  );
}

/**
 * Counts misses against `clientAddress`, and refuses even valid codes once they are used up. A repeated miss counts
 * once, because a screen left open polls its expired code. The limit is read after the lookup, so that concurrent
 * guesses cannot all pass it before the first of them is counted.
 */
export async function resolveFollowCode(
  services: Services,
  code: string,
  clientAddress: string,
): Promise<FollowTarget & FollowCode> {
  const target = await services
    .db('follow_codes')
    .where('code', code.toUpperCase())
    .first<(FollowTarget & FollowCode) | undefined>(
      'code',
      'target_type as type',
      'target_id as id',
      'expires_at as expiresAt',
    );
  if (!target || !isFollowCodeValid(target, services.clock.now())) {
    await consumeDistinctRateLimit(services, MISSES_PER_ADDRESS, clientAddress, code.toUpperCase());
    throw createUnknownCodeError();
  }
  await checkRateLimit(services, MISSES_PER_ADDRESS, clientAddress);
  return target;
}
